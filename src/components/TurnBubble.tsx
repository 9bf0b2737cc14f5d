import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, radii, spacing, ThemeScope } from '@/theme';

interface TurnBubbleProps {
  side: 'A' | 'B';
  children: ReactNode;
  /** A button at the end of the bubble. */
  action?: ReactNode;
}

function Bubble({ side, children, action }: TurnBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, side === 'A' ? styles.sideA : styles.sideB]}>
      <View style={styles.content}>{children}</View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

/** One turn of a conversation: side A at the start, side B in blue at the end. */
export function TurnBubble(props: TurnBubbleProps): ReactElement {
  return (
    <ThemeScope scheme={props.side === 'B' ? 'result' : undefined}>
      <Bubble {...props} />
    </ThemeScope>
  );
}

const useStyles = defineStyles(colors => ({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: '55%',
    maxWidth: '90%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  sideA: { alignSelf: 'flex-start', borderBottomStartRadius: spacing.sm },
  sideB: { alignSelf: 'flex-end', borderBottomEndRadius: spacing.sm },
  content: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  action: { marginStart: spacing.xs, marginEnd: -spacing.sm },
}));
