import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SpeakIconButton } from '@/components/SpeakButton';
import { StarButton } from '@/components/StarButton';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { useHistoryActions } from '@/hooks/useHistory';
import { usePlayback } from '@/hooks/usePlayback';
import { useShowFullScreen } from '@/hooks/useResultActions';
import { useAppRuntime } from '@/services/AppRuntime';
import type { Translation } from '@/storage/historyEntry';
import { spacing } from '@/theme';

export function PhraseRow({
  translation,
}: {
  translation: Translation;
}): ReactElement {
  const { t } = useTranslation();
  const { record, saveAndStar, setStarred } = useHistoryActions();
  const showFullScreen = useShowFullScreen();
  const { sourceText, sourceLang, resultText, targetLang } = translation;
  const playback = usePlayback({ text: resultText, language: targetLang });
  const starredEntry = useStore(useAppRuntime().history.store, ({ entries }) =>
    entries.find(
      entry =>
        entry.starred &&
        entry.mode === 'phrase' &&
        entry.sourceText === sourceText &&
        entry.targetLang === targetLang,
    ),
  );

  function toggleStar(): void {
    if (starredEntry) setStarred(starredEntry, false);
    else saveAndStar(() => record(translation));
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('actions.fullScreen')}
        style={styles.texts}
        onPress={() => showFullScreen(translation)}
      >
        <UserText
          text={sourceText}
          language={sourceLang}
          size="small"
          color="textSecondary"
        />
        <UserText
          text={resultText}
          language={targetLang}
          size="medium"
          isBold
        />
      </Touchable>
      <SpeakIconButton
        label={t('actions.speak')}
        color={playback.status === 'noVoice' ? 'textSecondary' : 'accent'}
        playback={playback}
      />
      <StarButton isStarred={!!starredEntry} onPress={toggleStar} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  texts: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
});
