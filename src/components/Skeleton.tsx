import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { defineStyles, radii, spacing } from '@/theme';
import { usePulse } from './usePulse';

interface SkeletonProps {
  /** What screen readers say is loading. */
  label: string;
  lineWidths: readonly `${number}%`[];
  lineHeight?: number;
}

export function Skeleton({
  label,
  lineWidths,
  lineHeight = 16,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const pulse = usePulse();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() / 2 }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.lines, pulseStyle]}
    >
      {lineWidths.map((width, lineIndex) => (
        <View
          key={lineIndex}
          style={[styles.line, { width, height: lineHeight }]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = defineStyles(colors => ({
  lines: { gap: spacing.md },
  line: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
}));
