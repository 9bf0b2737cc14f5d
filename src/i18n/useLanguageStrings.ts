import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { createI18n } from './createI18n';
import { isInterfaceLanguage } from './interfaceLanguages';

/** The strings for someone who reads `language`, if it has a bundle. */
export function useLanguageStrings(language: string): TFunction | null {
  return useMemo(
    () => (isInterfaceLanguage(language) ? createI18n(language).t : null),
    [language],
  );
}
