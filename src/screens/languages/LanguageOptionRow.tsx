import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CheckIcon } from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { UserText } from '@/components/UserText';
import { defineStyles, radii, spacing, useTheme } from '@/theme';
import type { LanguageOption } from './searchLanguageOptions';

interface LanguageOptionRowProps {
  option: LanguageOption;
  isSelected: boolean;
  onPress(): void;
}

export function LanguageOptionRow({
  option: { code, name, nativeName, tag },
  isSelected,
  onPress,
}: LanguageOptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      onPress={onPress}
    >
      <View style={styles.names}>
        <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
          {name}
        </AppText>
        {nativeName !== '' && nativeName !== name && (
          <UserText
            text={nativeName}
            language={code}
            size="small"
            color="textSecondary"
          />
        )}
      </View>
      {tag && (
        <View style={styles.tag}>
          <AppText variant="footnote" color="textSecondary" isCentered>
            {t(`languages.${tag}`)}
          </AppText>
        </View>
      )}
      {isSelected && (
        <CheckIcon size={20} weight="bold" color={colors.accent} />
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.accentContainer },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  tag: {
    maxWidth: '40%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.iconTile,
    backgroundColor: colors.surfaceMuted,
  },
}));
