import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MicrophoneIcon, StopIcon } from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { usePulse } from '@/components/usePulse';
import { defineStyles, radii, spacing, useTheme } from '@/theme';

const BUTTON_SIZE = 96;
const HALO_SIZE = 124;

function Halo(): ReactElement {
  const styles = useStyles();
  const pulse = usePulse();
  const scale = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - pulse.get() * 0.15 }],
  }));
  return <Animated.View style={[styles.halo, scale]} />;
}

interface MicrophoneButtonProps {
  label: string;
  isRecording: boolean;
  /** Leaves the height of the screen to a result. */
  isCompact: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function MicrophoneButton({
  label,
  isRecording,
  isCompact,
  ...touchableProps
}: MicrophoneButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (isCompact) {
    return (
      <Button
        {...touchableProps}
        label={label}
        icon={MicrophoneIcon}
        size="large"
      />
    );
  }
  const ButtonIcon = isRecording ? StopIcon : MicrophoneIcon;
  return (
    <Touchable {...touchableProps} style={styles.control}>
      <View style={styles.haloArea}>
        {isRecording && <Halo />}
        <View style={[styles.button, isRecording && styles.recording]}>
          <ButtonIcon size={36} weight="fill" color={colors.textInverse} />
        </View>
      </View>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  control: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
  haloArea: { padding: (HALO_SIZE - BUTTON_SIZE) / 2 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
    opacity: 0.2,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  recording: { backgroundColor: colors.danger },
}));
