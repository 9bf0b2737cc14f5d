import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { defineStyles, durationsMs, radii, spacing, useTheme } from '@/theme';

const TRACK_WIDTH = 52;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;

/** The picture of a switch; the row that holds it is the control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const { direction } = useTheme();
  const onOffset = direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const offset = isOn ? onOffset : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(offset, { duration: durationsMs.transition }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  thumbOn: { backgroundColor: colors.textInverse },
}));
