import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import {
  CameraIcon,
  ChatsCircleIcon,
  FileTextIcon,
  MicrophoneIcon,
  ShareNetworkIcon,
  TextAaIcon,
  UsersIcon,
} from '@/components/icons';
import { IconTile } from '@/components/IconTile';
import { StarButton } from '@/components/StarButton';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { useHistoryActions } from '@/hooks/useHistory';
import { useLanguageName } from '@/i18n/useLanguageName';
import { getSourceLanguage, type HistoryEntry } from '@/storage/historyEntry';
import { truncateText } from '@/text/truncateText';
import { spacing, useTheme } from '@/theme';

const MAX_SNIPPET_LENGTH = 120;

const MODE_ICONS = {
  text: TextAaIcon,
  voice: MicrophoneIcon,
  conversation: UsersIcon,
  camera: CameraIcon,
  document: FileTextIcon,
  incoming: ShareNetworkIcon,
  phrase: ChatsCircleIcon,
};

/** A saved conversation has the mode `voice`, but its own icon and name. */
export function getDisplayMode(entry: HistoryEntry): keyof typeof MODE_ICONS {
  return entry.conversation ? 'conversation' : entry.mode;
}

function createSnippet(text: string): string {
  return truncateText(text, MAX_SNIPPET_LENGTH).replace(/\s*\n[^]*/, '');
}

export const HistoryRow = memo(function HistoryRow({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const getLanguageName = useLanguageName();
  const { setStarred, deleteEntry } = useHistoryActions();
  const { conversation, fileName, targetLang } = entry;
  const sourceLang = getSourceLanguage(entry);
  const forwardArrow = direction === 'rtl' ? '←' : '→';
  const pairLabel = [sourceLang, targetLang]
    .map(code => getLanguageName(code))
    .join(conversation ? ' ⇄ ' : ` ${forwardArrow} `);
  const note = conversation
    ? t('history.turnCount', { count: conversation.turns.length })
    : fileName;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t(`modes.${getDisplayMode(entry)}`)}
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={() => deleteEntry(entry)}
        style={styles.link}
        onPress={() => router.navigate(`/entry/${entry.id}`)}
      >
        <IconTile icon={MODE_ICONS[getDisplayMode(entry)]} />
        <View style={styles.texts}>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {pairLabel}
          </AppText>
          <UserText
            text={createSnippet(
              conversation ? entry.sourceText : entry.resultText,
            )}
            language={conversation ? sourceLang : targetLang}
            isBold
            isAlignedToLayout
            numberOfLines={1}
          />
          {note ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {note}
            </AppText>
          ) : (
            <UserText
              text={createSnippet(entry.sourceText)}
              language={sourceLang}
              size="small"
              color="textSecondary"
              isAlignedToLayout
              numberOfLines={1}
            />
          )}
        </View>
      </Touchable>
      <StarButton
        isStarred={entry.starred}
        onPress={() => setStarred(entry, !entry.starred)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
  },
  texts: { flex: 1 },
});
