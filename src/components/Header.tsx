import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeftIcon, XIcon } from './icons';

interface HeaderProps {
  title: string;
  /** The action at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText
        variant="display"
        role="heading"
        maxFontSizeMultiplier={1.3}
        style={styles.tabTitle}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

interface StackHeaderProps extends Partial<HeaderProps> {
  leaveAction?: 'back' | 'close';
  onLeave(): void;
}

export function StackHeader({
  title,
  leaveAction = 'back',
  onLeave,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        label={t(`actions.${leaveAction}`)}
        icon={leaveAction === 'back' ? ArrowLeftIcon : XIcon}
        isDirectional
        onPress={onLeave}
      />
      {title && (
        <AppText variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  tabHeader: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingStart: spacing.xl,
    alignContent: 'center',
    minHeight: 60,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
  },
  tabTitle: { flexShrink: 1 },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE },
});
