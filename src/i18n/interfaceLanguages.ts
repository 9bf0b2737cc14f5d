import { findLanguage } from '@tolka/contract';

// prettier-ignore
export const INTERFACE_LANGUAGES = [
  'en', 'es', 'fr', 'de', 'it', 'pt', 'nl', 'sv', 'da', 'nb', 'fi', 'pl', 'cs',
  'hu', 'ro', 'bg', 'el', 'ru', 'uk', 'tr', 'ar', 'he', 'fa', 'ur', 'hi', 'bn',
  'ta', 'te', 'sw', 'th', 'vi', 'id', 'ms', 'fil', 'zh-Hans', 'zh-Hant', 'ja',
  'ko',
] as const;

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export function isInterfaceLanguage(code?: string): code is InterfaceLanguage {
  return INTERFACE_LANGUAGES.some(language => language === code);
}

/** Returns the first of the device's locales that has a bundle, else English. */
export function matchInterfaceLanguage(
  preferredLocales: readonly string[],
): InterfaceLanguage {
  const codes = preferredLocales.map(tag => findLanguage(tag)?.code);
  return codes.find(isInterfaceLanguage) ?? 'en';
}
