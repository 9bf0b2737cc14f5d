import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/theme';
import { AppText } from './AppText';
import type { Icon } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

export const BUTTON_COLORS = {
  primary: { fill: 'text', content: 'textInverse' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  danger: { fill: 'danger', content: 'textInverse' },
  plain: { fill: null, content: 'text' },
} satisfies Record<
  string,
  { fill: keyof Colors | null; content: keyof Colors }
>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

/** A labelled action that another component renders as a button. */
export interface Action {
  label: string;
  onPress(): void;
}

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: Icon;
  variant?: ButtonVariant;
  size?: 'small' | 'regular' | 'large';
}

export function Button({
  label,
  icon: ButtonIcon,
  variant = 'primary',
  size = 'regular',
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {ButtonIcon && (
        <ButtonIcon
          size={size === 'small' ? 18 : 20}
          color={colors[content]}
          weight={variant === 'primary' ? 'fill' : 'regular'}
        />
      )}
      <AppText
        variant={size === 'small' ? 'buttonSmall' : 'button'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  regular: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.xl },
  large: { minHeight: 56, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
