import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, useIsCompactScreen } from '@/theme';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Card } from './Card';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { useAnnouncement } from './useAnnouncement';

/** An empty or error state: what happened, and the next step. */
export interface Notice {
  icon: Icon;
  title: string;
  message: string;
  /** The first is the primary one. */
  actions?: (Action & { isDisabled?: boolean })[];
}

/** A notice that fills the screen. */
export function NoticeView({
  icon,
  title,
  message,
  actions = [],
  children,
}: Notice & { children?: ReactNode }): ReactElement {
  const isCompact = useIsCompactScreen();
  const gap = isCompact ? spacing.xs : spacing.lg;
  useAnnouncement(title);
  return (
    <ScrollView
      contentContainerStyle={styles.page}
      keyboardShouldPersistTaps="handled"
    >
      <IconTile icon={icon} size={isCompact ? 'medium' : 'large'} />
      <AppText
        variant={isCompact ? 'title' : 'headline'}
        role="heading"
        isCentered
        style={[styles.title, { marginTop: gap }]}
      >
        {title}
      </AppText>
      <AppText
        color="textSecondary"
        isCentered
        style={[styles.message, { marginBottom: gap }]}
      >
        {message}
      </AppText>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'plain'}
        />
      ))}
      {children}
    </ScrollView>
  );
}

/** A notice in the position of the content that it replaces. */
export function NoticeCard({
  icon,
  title,
  message,
  actions = [],
}: Notice): ReactElement {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.cardRow}>
        <IconTile icon={icon} />
        <View style={styles.cardText}>
          <AppText variant="title">{title}</AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.cardActions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? 'primary' : 'secondary'}
              style={styles.cardAction}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
  title: { maxWidth: '100%' },
  message: { maxWidth: 320 },
  card: { gap: spacing.lg },
  cardRow: { flexDirection: 'row', gap: spacing.md },
  cardText: { flex: 1, gap: spacing.xs },
  cardActions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cardAction: { flexGrow: 1 },
});
