import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing } from '@/theme';

const BAR_WIDTH = 3;

interface LevelBarsProps {
  /** Between 0 and 1, oldest first. */
  levels: readonly number[];
  height: number;
}

export function LevelBars({ levels, height }: LevelBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(BAR_WIDTH, level * height) }]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
  bar: {
    width: BAR_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));
