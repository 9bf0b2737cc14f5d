import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, MIN_TARGET_SIZE, radii, useTheme } from '@/theme';
import { BUTTON_COLORS, type ButtonVariant } from './Button';
import type { Icon } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends TouchableProps {
  label: string;
  icon: Icon;
  variant?: ButtonVariant;
  color?: keyof Colors;
  size?: number;
  isFilled?: boolean;
  /** The icon points along the layout, so it mirrors in right-to-left. */
  isDirectional?: boolean;
}

export function IconButton({
  label,
  icon: ButtonIcon,
  variant = 'plain',
  color,
  size = MIN_TARGET_SIZE,
  isFilled = false,
  isDirectional = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors, direction } = useTheme();
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      <ButtonIcon
        size={24}
        color={colors[color ?? content]}
        weight={isFilled ? 'fill' : 'regular'}
        mirrored={isDirectional && direction === 'rtl'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
