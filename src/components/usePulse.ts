import { useEffect } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const HALF_PERIOD_MS = 800;

/** Swings between 0 and 1 for as long as the component is mounted. */
export function usePulse(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: HALF_PERIOD_MS }), -1, true),
    );
  }, [progress]);
  return progress;
}
