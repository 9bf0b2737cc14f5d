import type { ResourceLanguage } from 'i18next';
import type { InterfaceLanguage } from './interfaceLanguages';

/** Metro evaluates a module at its first require, so unused bundles cost nothing. */
export const BUNDLE_LOADERS: Record<
  InterfaceLanguage,
  () => [translation: ResourceLanguage, languageNames: ResourceLanguage]
> = {
  en: () => [require('./locales/en.json'), require('./languageNames/en.json')],
  es: () => [require('./locales/es.json'), require('./languageNames/es.json')],
  fr: () => [require('./locales/fr.json'), require('./languageNames/fr.json')],
  de: () => [require('./locales/de.json'), require('./languageNames/de.json')],
  it: () => [require('./locales/it.json'), require('./languageNames/it.json')],
  pt: () => [require('./locales/pt.json'), require('./languageNames/pt.json')],
  nl: () => [require('./locales/nl.json'), require('./languageNames/nl.json')],
  sv: () => [require('./locales/sv.json'), require('./languageNames/sv.json')],
  da: () => [require('./locales/da.json'), require('./languageNames/da.json')],
  nb: () => [require('./locales/nb.json'), require('./languageNames/nb.json')],
  fi: () => [require('./locales/fi.json'), require('./languageNames/fi.json')],
  pl: () => [require('./locales/pl.json'), require('./languageNames/pl.json')],
  cs: () => [require('./locales/cs.json'), require('./languageNames/cs.json')],
  hu: () => [require('./locales/hu.json'), require('./languageNames/hu.json')],
  ro: () => [require('./locales/ro.json'), require('./languageNames/ro.json')],
  bg: () => [require('./locales/bg.json'), require('./languageNames/bg.json')],
  el: () => [require('./locales/el.json'), require('./languageNames/el.json')],
  ru: () => [require('./locales/ru.json'), require('./languageNames/ru.json')],
  uk: () => [require('./locales/uk.json'), require('./languageNames/uk.json')],
  tr: () => [require('./locales/tr.json'), require('./languageNames/tr.json')],
  ar: () => [require('./locales/ar.json'), require('./languageNames/ar.json')],
  he: () => [require('./locales/he.json'), require('./languageNames/he.json')],
  fa: () => [require('./locales/fa.json'), require('./languageNames/fa.json')],
  ur: () => [require('./locales/ur.json'), require('./languageNames/ur.json')],
  hi: () => [require('./locales/hi.json'), require('./languageNames/hi.json')],
  bn: () => [require('./locales/bn.json'), require('./languageNames/bn.json')],
  ta: () => [require('./locales/ta.json'), require('./languageNames/ta.json')],
  te: () => [require('./locales/te.json'), require('./languageNames/te.json')],
  sw: () => [require('./locales/sw.json'), require('./languageNames/sw.json')],
  th: () => [require('./locales/th.json'), require('./languageNames/th.json')],
  vi: () => [require('./locales/vi.json'), require('./languageNames/vi.json')],
  id: () => [require('./locales/id.json'), require('./languageNames/id.json')],
  ms: () => [require('./locales/ms.json'), require('./languageNames/ms.json')],
  fil: () => [
    require('./locales/fil.json'),
    require('./languageNames/fil.json'),
  ],
  'zh-Hans': () => [
    require('./locales/zh-Hans.json'),
    require('./languageNames/zh-Hans.json'),
  ],
  'zh-Hant': () => [
    require('./locales/zh-Hant.json'),
    require('./languageNames/zh-Hant.json'),
  ],
  ja: () => [require('./locales/ja.json'), require('./languageNames/ja.json')],
  ko: () => [require('./locales/ko.json'), require('./languageNames/ko.json')],
};
