import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type Colors,
  getInterfaceTextStyle,
  type TextVariant,
  useTheme,
} from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
}

/** Text in the interface language. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, language, direction } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        getInterfaceTextStyle(variant, language),
        { color: colors[color], writingDirection: direction },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
