import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import {
  defineStyles,
  getInterfaceTextStyle,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/theme';
import { IconButton } from './IconButton';
import { MagnifyingGlassIcon, XIcon } from './icons';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({
  label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, language, direction, scheme } = useTheme();
  const { fontFamily, fontSize } = getInterfaceTextStyle('body', language);
  return (
    <View style={styles.field}>
      <MagnifyingGlassIcon size={20} color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={[
          styles.input,
          { fontFamily, fontSize, writingDirection: direction },
        ]}
      />
      {inputProps.value !== '' && (
        <IconButton
          label={t('actions.clearText')}
          icon={XIcon}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.text,
  },
}));
