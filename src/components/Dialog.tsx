import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { defineStyles, radii, spacing, useTheme } from '@/theme';
import { AppText } from './AppText';
import { type Action, Button, type ButtonVariant } from './Button';
import type { Icon } from './icons';

export interface DialogContent {
  title: string;
  message?: string;
  /** Followed by Cancel; a dialog without actions has Close instead. */
  actions: (Action & { variant?: ButtonVariant; icon?: Icon })[];
}

interface DialogProps extends DialogContent {
  onClose(): void;
}

export function Dialog({
  title,
  message,
  actions,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { direction }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.body}>
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          {message && <AppText color="textSecondary">{message}</AppText>}
          <View style={styles.actions}>
            {actions.map(({ onPress, ...buttonProps }) => (
              <Button
                key={buttonProps.label}
                {...buttonProps}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
            <Button
              label={
                actions.length > 0 ? t('actions.cancel') : t('actions.close')
              }
              variant={actions.length > 0 ? 'plain' : 'primary'}
              onPress={onClose}
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
