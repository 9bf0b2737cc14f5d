import { findMissingNumbers } from '@tolka/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguageName } from '@/i18n/useLanguageName';
import { getResultTextSize, spacing, ThemeScope, useTheme } from '@/theme';
import { AppText } from './AppText';
import { Card, CardHeader } from './Card';
import { IconButton } from './IconButton';
import {
  ArrowsOutSimpleIcon,
  CopyIcon,
  ShareNetworkIcon,
  WarningCircleIcon,
} from './icons';
import { Skeleton } from './Skeleton';
import { type Playback, SpeakButton } from './SpeakButton';
import { StarButton } from './StarButton';
import { UserText } from './UserText';

/** Past this length the actions come first, so that they need no scrolling. */
const LONG_RESULT_LENGTH = 400;

export interface ResultContent {
  sourceText: string;
  resultText: string;
  targetLang: string;
  engine: string | null;
}

export interface ResultActions {
  playback: Playback;
  isStarred: boolean;
  copy(): void;
  share(): void;
  toggleStar(): void;
  showFullScreen(): void;
}

export function ResultActionRow({
  actions,
}: {
  actions: ResultActions;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actionRow}>
      <SpeakButton playback={actions.playback} />
      <View style={styles.iconButtons}>
        <IconButton
          label={t('actions.copy')}
          icon={CopyIcon}
          variant="secondary"
          onPress={actions.copy}
        />
        <IconButton
          label={t('actions.share')}
          icon={ShareNetworkIcon}
          variant="secondary"
          onPress={actions.share}
        />
        <StarButton
          variant="secondary"
          isStarred={actions.isStarred}
          onPress={actions.toggleStar}
        />
      </View>
    </View>
  );
}

/** Names the numbers of the source that the result lacks, if there are any. */
export function NumberWarning({
  sourceText,
  resultText,
}: Pick<ResultContent, 'sourceText' | 'resultText'>): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const numbers = findMissingNumbers(sourceText, resultText).join(' · ');
  if (!numbers) return null;
  return (
    <View style={styles.warning}>
      <WarningCircleIcon size={20} weight="fill" color={colors.starred} />
      <AppText variant="label" style={styles.warningText}>
        {t('result.checkNumbers', { numbers })}
      </AppText>
    </View>
  );
}

/** The target language, with a label if the basic engine translated. */
export function ResultHeader({
  content,
  children,
}: {
  content: ResultContent;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const languageName = useLanguageName()(content.targetLang);
  const isBasic = content.engine === 'apertium';
  return (
    <CardHeader
      label={isBasic ? `${languageName} · ${t('result.basic')}` : languageName}
    >
      {children}
    </CardHeader>
  );
}

interface ResultCardProps {
  content: ResultContent;
  actions: ResultActions;
}

export function ResultCard({
  content,
  actions,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { resultText, targetLang } = content;
  const isLong = resultText.length > LONG_RESULT_LENGTH;
  return (
    <ThemeScope scheme="result">
      <Card style={!isLong && styles.cardEndingInActions}>
        <ResultHeader content={content}>
          <IconButton
            label={t('actions.fullScreen')}
            icon={ArrowsOutSimpleIcon}
            onPress={actions.showFullScreen}
          />
        </ResultHeader>
        <View style={[styles.body, isLong && styles.reversed]}>
          <UserText
            selectable
            text={resultText}
            language={targetLang}
            size={getResultTextSize(resultText)}
          />
          <NumberWarning {...content} />
          <ResultActionRow actions={actions} />
        </View>
      </Card>
    </ThemeScope>
  );
}

export function ResultCardSkeleton({ label }: { label: string }): ReactElement {
  return (
    <ThemeScope scheme="result">
      <Card>
        <CardHeader label={label} />
        <Skeleton label={label} lineWidths={['90%', '60%']} lineHeight={24} />
      </Card>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  cardEndingInActions: { paddingBottom: spacing.md },
  body: { gap: spacing.md },
  reversed: { flexDirection: 'column-reverse' },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  iconButtons: { flexDirection: 'row', gap: spacing.sm },
  warning: { flexDirection: 'row', gap: spacing.sm },
  warningText: { flex: 1 },
});
