import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing, useTheme } from '@/theme';

interface DayHeadingProps {
  date: Date;
  isFirst: boolean;
}

export function DayHeading({ date, isFirst }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useTheme();

  function formatDay(): string {
    const today = new Date();
    const yesterday = new Date(today);
    yesterday.setDate(today.getDate() - 1);
    const day = date.toDateString();
    if (day === today.toDateString()) return t('history.today');
    if (day === yesterday.toDateString()) return t('history.yesterday');
    const isThisYear = date.getFullYear() === today.getFullYear();
    return date.toLocaleDateString(language, {
      day: 'numeric',
      month: 'long',
      ...(isThisYear ? { weekday: 'long' } : { year: 'numeric' }),
    });
  }

  return (
    <View style={!isFirst && styles.spaced}>
      <SectionTitle title={formatDay()} />
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: spacing.md } });
