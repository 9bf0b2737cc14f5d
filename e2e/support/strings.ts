import { readFileSync } from 'node:fs';
import path from 'node:path';
import type englishBundle from '@/i18n/locales/en.json';
import { createInstance, type ParseKeys } from 'i18next';
import { I18N_DIRECTORY } from './paths';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishBundle };
  }
}

export type StringKey = ParseKeys;
export type StringValues = Record<string, string | number>;

/** The app's own strings in one interface language. */
export interface Strings {
  format(key: StringKey, values?: StringValues): string;
  getLanguageName(code: string): string;
}

function readBundle(directoryName: string, language: string) {
  const bundlePath = path.join(I18N_DIRECTORY, directoryName, language);
  return JSON.parse(readFileSync(`${bundlePath}.json`, 'utf8'));
}

export function loadStrings(language: string): Strings {
  const languageNames = readBundle('languageNames', language);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: readBundle('locales', language) } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return {
    format: i18n.t as Strings['format'],
    getLanguageName: code => languageNames[code],
  };
}
