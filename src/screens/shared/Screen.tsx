import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Dialog } from '@/components/Dialog';
import { Toast } from '@/components/Toast';
import { useAppRuntime } from '@/services/AppRuntime';
import { type ColorScheme, spacing, ThemeScope, useTheme } from '@/theme';

interface ScreenProps {
  /** Overrides the user's appearance, as the capture screens do. */
  scheme?: ColorScheme;
  /** The tab bar takes the bottom inset. */
  isTab?: boolean;
  /** Stays below the content and the toast. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Inside the screen, so that both take its colour scheme. */
function ToastAndDialog(): ReactElement {
  const { ui } = useAppRuntime();
  const toast = useStore(ui, state => state.toast);
  const dialog = useStore(ui, state => state.dialog);
  const dismissToast = useCallback(() => ui.setState({ toast: null }), [ui]);
  return (
    <>
      {toast && <Toast content={toast} onDismiss={dismissToast} />}
      {dialog && (
        <Dialog {...dialog} onClose={() => ui.setState({ dialog: null })} />
      )}
    </>
  );
}

function ScreenFrame({ isTab, footer, children }: ScreenProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFocused}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isFocused && <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />}
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingHorizontal: Math.max(insets.left, insets.right),
          },
        ]}
      >
        <View style={styles.fill}>
          {children}
          {isFocused && <ToastAndDialog />}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Keeps a screen clear of the system bars and the keyboard, and shows toasts. */
export function Screen(props: ScreenProps): ReactElement {
  return (
    <ThemeScope scheme={props.scheme}>
      <ScreenFrame {...props} />
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
