import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { LevelBars } from '@/components/LevelBars';
import { Skeleton } from '@/components/Skeleton';
import { UserText } from '@/components/UserText';
import { useAppRuntime } from '@/services/AppRuntime';
import { getWordSeparator } from '@/text/wordSeparator';
import { type UserTextSize, useTheme } from '@/theme';

interface LiveTranscriptProps {
  language: string;
  size: UserTextSize;
}

/** The words heard so far. Those that may still change are dimmed. */
export function LiveTranscript({
  language,
  size,
}: LiveTranscriptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store } = useAppRuntime().dictation;
  const confirmedText = useStore(store, state => state.confirmedText);
  const partialText = useStore(store, state => state.partialText);
  const isFinishing = useStore(store, state => state.status === 'finishing');

  if (!confirmedText && !partialText) {
    return isFinishing ? (
      <Skeleton
        label={t('voice.finishing')}
        lineWidths={['80%']}
        lineHeight={24}
      />
    ) : (
      <AppText variant="title" color="textSecondary">
        {t('voice.speakNow')}
      </AppText>
    );
  }
  const separator = confirmedText && partialText && getWordSeparator(language);
  return (
    <UserText text={confirmedText + separator} language={language} size={size}>
      <Text style={{ color: colors.textSecondary }}>{partialText}</Text>
    </UserText>
  );
}

export function LiveLevels({ height }: { height: number }): ReactElement {
  const { store } = useAppRuntime().dictation;
  return (
    <LevelBars
      levels={useStore(store, state => state.levels)}
      height={height}
    />
  );
}
