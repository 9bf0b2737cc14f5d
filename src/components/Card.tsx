import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { defineStyles, MIN_TARGET_SIZE, radii, spacing } from '@/theme';
import { AppText } from './AppText';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyles().card, style]} />;
}

interface CardHeaderProps {
  label: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({ label, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const useCardStyles = defineStyles(colors => ({
  card: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));

const styles = StyleSheet.create({
  // The margins put the icon of a 48-point button on the card's padding.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginTop: -spacing.md,
    marginEnd: -spacing.md,
  },
  label: { flex: 1 },
});
