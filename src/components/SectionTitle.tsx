import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      role="heading"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
