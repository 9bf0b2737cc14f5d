import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { ArrowsClockwiseIcon } from '@/components/icons';
import { SpeakButton } from '@/components/SpeakButton';
import { UserText } from '@/components/UserText';
import { usePlayback } from '@/hooks/usePlayback';
import { goBack } from '@/navigation/actions';
import { HomeRedirect } from '@/navigation/HomeRedirect';
import { useAppRuntime } from '@/services/AppRuntime';
import type { FullScreenContent } from '@/services/uiState';
import { spacing } from '@/theme';
import { Screen } from '../shared/Screen';
import { getFullScreenTextSize } from './getFullScreenTextSize';

function FullScreenView(content: FullScreenContent): ReactElement {
  const { t } = useTranslation();
  const { display } = useAppRuntime().device;
  const { width, fontScale } = useWindowDimensions();
  const [isTurned, setIsTurned] = useState(false);
  const result = { text: content.resultText, language: content.targetLang };
  const playback = usePlayback(result);
  const lineWidth = (width - 2 * spacing.xxl) / fontScale;

  useEffect(() => display.keepAwake('full-screen'), [display]);

  return (
    <Screen
      scheme="result"
      footer={
        <View style={styles.actions}>
          <SpeakButton playback={playback} size="large" style={styles.fill} />
          <IconButton
            label={t('result.turn')}
            icon={ArrowsClockwiseIcon}
            variant="secondary"
            size={56}
            onPress={() => setIsTurned(!isTurned)}
          />
        </View>
      }
    >
      <StackHeader leaveAction="close" onLeave={goBack} />
      <ScrollView
        focusable
        style={isTurned && styles.turned}
        contentContainerStyle={styles.content}
      >
        <UserText
          {...result}
          isBold
          size={getFullScreenTextSize(result.text, lineWidth)}
        />
        <UserText
          text={content.sourceText}
          language={content.sourceLang}
          size="medium"
          color="textSecondary"
        />
      </ScrollView>
    </Screen>
  );
}

/** One translation, large enough to show to another person. */
export function FullScreenScreen(): ReactElement {
  const content = useStore(
    useAppRuntime().ui,
    state => state.fullScreenContent,
  );
  return content ? <FullScreenView {...content} /> : <HomeRedirect />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  turned: { transform: [{ rotate: '180deg' }] },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  fill: { flex: 1 },
});
