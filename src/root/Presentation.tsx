import { LocaleProvider } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '@/i18n/createI18n';
import type { Settings } from '@/storage/SettingsRepository';
import { getTextDirection } from '@/text/direction';
import { ThemeScope } from '@/theme';

interface PresentationProps extends Pick<Settings, 'uiLang' | 'appearance'> {
  children: ReactNode;
}

/** Provides the strings, theme and direction of the interface. */
export function Presentation({
  uiLang,
  appearance,
  children,
}: PresentationProps): ReactElement {
  const i18n = useMemo(() => createI18n(uiLang), [uiLang]);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const direction = getTextDirection(uiLang);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeScope
        scheme={appearance === 'system' ? systemScheme : appearance}
        language={uiLang}
        direction={direction}
      >
        <LocaleProvider direction={direction}>
          <GestureHandlerRootView style={[styles.root, { direction }]}>
            {children}
          </GestureHandlerRootView>
        </LocaleProvider>
      </ThemeScope>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
