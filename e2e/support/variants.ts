export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 0 },
};

/** The app takes its interface language from the device's `locale`. */
export const VARIANTS = {
  light: { ...LARGE_PHONE, locale: 'en', colorScheme: 'light' },
  dark: { ...LARGE_PHONE, locale: 'en', colorScheme: 'dark' },
  arabic: { ...LARGE_PHONE, locale: 'ar', colorScheme: 'light' },
  german: { ...SMALL_PHONE, locale: 'de', colorScheme: 'light' },
  tamil: { ...SMALL_PHONE, locale: 'ta', colorScheme: 'light' },
} as const;
