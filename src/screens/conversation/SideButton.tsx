import { findLanguage } from '@tolka/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { KeyboardIcon, MicrophoneIcon, StopIcon } from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { usePulse } from '@/components/usePulse';
import { useLanguageName } from '@/i18n/useLanguageName';
import { useLanguageStrings } from '@/i18n/useLanguageStrings';
import { getTextDirection } from '@/text/direction';
import { defineStyles, radii, spacing, ThemeScope, useTheme } from '@/theme';

const ICON_SIZE = 30;

export interface SideControl {
  language: string;
  /** `type` takes the microphone's position if the language has no recognition. */
  mode: 'speak' | 'type' | 'recording';
  /** It is this side's turn. */
  isActive: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function PulsingStopIcon(): ReactElement {
  const { colors } = useTheme();
  const pulse = usePulse();
  const scale = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pulse.get() * 0.2 }],
  }));
  return (
    <Animated.View style={scale}>
      <StopIcon size={ICON_SIZE} weight="fill" color={colors.textInverse} />
    </Animated.View>
  );
}

/** The label is for the person who taps the button, so it is in their language. */
function useSideLabel({ language, mode, isActive }: SideControl): string {
  const t = useLanguageStrings(language);
  const nativeName = findLanguage(language)?.nativeName ?? language;
  if (!t || !isActive) return nativeName;
  return mode === 'recording'
    ? t('actions.stop')
    : `${t('conversation.yourTurn')} · ${nativeName}`;
}

export function SideButton(control: SideControl): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { language, mode, isActive, isDisabled, onPress } = control;
  const label = useSideLabel(control);
  const languageName = useLanguageName()(language);
  const isRecording = mode === 'recording';
  const actionName = isRecording
    ? t('voice.stop')
    : t(`conversation.${mode}In`, { language: languageName });
  const InputIcon = mode === 'type' ? KeyboardIcon : MicrophoneIcon;

  return (
    <View
      style={[
        styles.ring,
        isActive && !isRecording && !isDisabled && styles.activeRing,
      ]}
    >
      <Touchable
        // Voice control addresses a button by the words that it shows.
        aria-label={`${label}, ${actionName}`}
        accessibilityHint={isActive ? t('conversation.yourTurn') : undefined}
        isDisabled={isDisabled}
        style={[
          styles.button,
          isActive && styles.active,
          isRecording && styles.recording,
        ]}
        onPress={onPress}
      >
        {isRecording ? (
          <PulsingStopIcon />
        ) : (
          <InputIcon
            size={ICON_SIZE}
            weight={isActive ? 'fill' : 'regular'}
            color={colors.text}
          />
        )}
        <ThemeScope language={language} direction={getTextDirection(language)}>
          <AppText
            variant="button"
            color={isRecording ? 'textInverse' : 'text'}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </ThemeScope>
      </Touchable>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  ring: {
    flex: 1,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.sheet,
    borderColor: colors.background,
  },
  activeRing: { borderColor: colors.accent },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 96,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  active: { backgroundColor: colors.resultBackground },
  recording: { backgroundColor: colors.danger },
}));
