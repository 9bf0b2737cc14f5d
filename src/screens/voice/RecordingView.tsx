import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/AppText';
import { useAppRuntime } from '@/services/AppRuntime';
import { spacing } from '@/theme';
import { LiveLevels, LiveTranscript } from '../shared/LiveTranscript';

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function RecordingView({
  language,
}: {
  language: string;
}): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const {
    device,
    dictation: { store },
  } = useAppRuntime();
  useEffect(() => device.display.keepAwake('voice'), [device]);
  const isFinishing = useStore(store, state => state.status === 'finishing');
  const seconds = useStore(store, state => Math.floor(state.elapsedMs / 1_000));
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        focusable
        contentContainerStyle={styles.transcript}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      >
        <LiveTranscript language={language} size="extraLarge" />
      </ScrollView>
      {!isFinishing && (
        <>
          {' '}
          <LiveLevels height={56} />
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.time}
          >
            {t('voice.listening', { time: formatDuration(seconds) })}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  transcript: { padding: spacing.xxl },
  time: { marginTop: spacing.md },
});
