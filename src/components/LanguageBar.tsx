import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  defineStyles,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  useTheme,
} from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowsLeftRightIcon, CaretDownIcon } from './icons';
import { Touchable } from './Touchable';

const LONG_NAME_LENGTH = 9;

interface LanguageButtonProps {
  side: 'from' | 'to';
  name: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function LanguageButton({
  side,
  name,
  style,
  ...touchableProps
}: LanguageButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-label={t(`languages.${side}Value`, { language: name })}
      style={[styles.button, style]}
    >
      <AppText
        variant={name.length > LONG_NAME_LENGTH ? 'buttonSmall' : 'button'}
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {name}
      </AppText>
      <CaretDownIcon size={14} weight="bold" color={colors.text} />
    </Touchable>
  );
}

interface LanguageBarProps {
  sourceName: string;
  targetName: string;
  isDisabled?: boolean;
  onPressSource(): void;
  onPressTarget(): void;
  /** Null while the languages cannot be swapped. */
  onSwap: (() => void) | null;
}

export function LanguageBar({
  sourceName,
  targetName,
  isDisabled = false,
  onPressSource,
  onPressTarget,
  onSwap,
}: LanguageBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <LanguageButton
        side="from"
        name={sourceName}
        isDisabled={isDisabled}
        style={styles.barButton}
        onPress={onPressSource}
      />
      <IconButton
        label={t('languages.swap')}
        icon={ArrowsLeftRightIcon}
        isDisabled={isDisabled || !onSwap}
        onPress={() => onSwap?.()}
      />
      <LanguageButton
        side="to"
        name={targetName}
        isDisabled={isDisabled}
        style={styles.barButton}
        onPress={onPressTarget}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  barButton: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
