import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getTextDirection } from '@/text/direction';
import { getUserTextStyle, type UserTextSize, useTheme } from '@/theme';

interface UserTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  language: string;
  size: UserTextSize;
}

/** A multi-line field that runs in the direction of its text. */
export function UserTextInput({
  label,
  value,
  language,
  size,
  style,
  ...inputProps
}: UserTextInputProps): ReactElement {
  const theme = useTheme();
  const direction = value ? getTextDirection(language, value) : theme.direction;
  return (
    <TextInput
      multiline
      aria-label={label}
      value={value}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.scheme === 'light' ? 'light' : 'dark'}
      {...inputProps}
      style={[
        styles.input,
        getUserTextStyle(size, value ? language : theme.language),
        { color: theme.colors.text, direction, writingDirection: direction },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, textAlignVertical: 'top' },
});
