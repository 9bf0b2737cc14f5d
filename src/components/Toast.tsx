import { type ReactElement, useEffect } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { defineStyles, durationsMs, radii, spacing } from '@/theme';
import { Banner } from './Banner';
import type { Action } from './Button';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;

export interface ToastContent {
  message: string;
  action?: Action;
}

interface ToastProps {
  content: ToastContent;
  onDismiss(): void;
}

/** Floats at the bottom of its parent, and dismisses itself. */
export function Toast({ content, onDismiss }: ToastProps): ReactElement {
  const { message, action } = content;
  const styles = useStyles();

  useEffect(() => {
    const durationMs = content.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.transition)}
      style={[styles.toast, !action && styles.passThrough]}
    >
      <Banner
        message={message}
        action={action && { label: action.label, onPress: runAction }}
      />
    </Animated.View>
  );
}

const useStyles = defineStyles(colors => ({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: spacing.md,
    // Sets the toast off from a button of the same colour below it.
    padding: 1,
    borderRadius: radii.banner + 1,
    backgroundColor: colors.background,
  },
  passThrough: { pointerEvents: 'none' },
}));
