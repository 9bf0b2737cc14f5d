import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { getTextDirection, markDirection } from '@/text/direction';
import {
  type Colors,
  getUserTextStyle,
  type UserTextSize,
  useTheme,
} from '@/theme';

interface UserTextProps extends TextProps {
  text: string;
  language: string;
  size?: UserTextSize;
  color?: keyof Colors;
  isBold?: boolean;
  /** Lines up with the other rows of a list, whichever way the text runs. */
  isAlignedToLayout?: boolean;
  /** Nested text that follows `text`. */
  children?: ReactNode;
}

/** Users' text and translations, which run in their own language's direction. */
export function UserText({
  text,
  language,
  size = 'regular',
  color = 'text',
  isBold = false,
  isAlignedToLayout = false,
  style,
  children,
  ...textProps
}: UserTextProps): ReactElement {
  const { colors } = useTheme();
  const direction = getTextDirection(language, text);
  return (
    <Text
      {...textProps}
      accessibilityLanguage={language}
      style={[
        getUserTextStyle(size, language),
        // Android aligns by `direction`, and iOS by `writingDirection`.
        { color: colors[color], direction, writingDirection: direction },
        isBold && styles.bold,
        isAlignedToLayout && styles.alignedToLayout,
        style,
      ]}
    >
      {markDirection(text, direction)}
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  alignedToLayout: { alignSelf: 'flex-start', maxWidth: '100%' },
});
