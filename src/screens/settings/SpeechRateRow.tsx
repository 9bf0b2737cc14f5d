import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GaugeIcon } from '@/components/icons';
import { RowContent } from '@/components/MenuRow';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@/storage/SettingsRepository';
import { MIN_TARGET_SIZE, spacing, useTheme } from '@/theme';

/** Android reports single-precision values, such as 0.699999988. */
function roundRate(rate: number): number {
  return Math.round(rate * 10) / 10;
}

export function SpeechRateRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const updateSettings = useUpdateSettings();
  const rate = useSetting('speechRate');
  // Feeding the value back during a drag makes the native thumb jump.
  const [initialRate] = useState(rate);
  const valueLabel = t('settings.speechRateValue', { rate });
  return (
    <View>
      <RowContent
        icon={GaugeIcon}
        label={t('settings.speechRate')}
        value={valueLabel}
      />
      <Slider
        accessibilityLabel={t('settings.speechRate')}
        aria-valuemin={MIN_SPEECH_RATE * 100}
        aria-valuemax={MAX_SPEECH_RATE * 100}
        aria-valuenow={Math.round(rate * 100)}
        aria-valuetext={valueLabel}
        value={initialRate}
        minimumValue={MIN_SPEECH_RATE}
        maximumValue={MAX_SPEECH_RATE}
        step={0.1}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
        onValueChange={value =>
          updateSettings({ speechRate: roundRate(value) })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TARGET_SIZE,
    marginTop: -spacing.lg,
    marginStart: 64,
    marginEnd: spacing.lg,
  },
});
