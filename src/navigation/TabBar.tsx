import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import {
  BookOpenTextIcon,
  ChatsCircleIcon,
  ClockCounterClockwiseIcon,
  TranslateIcon,
} from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { defineStyles, radii, spacing, useTheme } from '@/theme';

const TABS = [
  { routeName: 'index', labelKey: 'translate', icon: TranslateIcon },
  {
    routeName: 'history',
    labelKey: 'history',
    icon: ClockCounterClockwiseIcon,
  },
  { routeName: 'dictionary', labelKey: 'dictionary', icon: BookOpenTextIcon },
  { routeName: 'phrasebook', labelKey: 'phrasebook', icon: ChatsCircleIcon },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon: TabIcon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(routeName)}
          >
            <View style={[styles.indicator, isSelected && styles.selected]}>
              <TabIcon
                size={22}
                color={isSelected ? colors.accent : colors.textSecondary}
                weight={isSelected ? 'fill' : 'regular'}
              />
            </View>
            <AppText
              variant="tab"
              color={isSelected ? 'accent' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${labelKey}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  indicator: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    // Android draws square corners on a background that is added later.
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.accentContainer },
}));
