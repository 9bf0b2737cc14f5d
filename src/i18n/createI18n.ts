// Hermes has no Intl.PluralRules, without which i18next picks wrong plurals.
import 'intl-pluralrules';
import { type BackendModule, createInstance, type i18n } from 'i18next';
import { BUNDLE_LOADERS } from './bundleLoaders';
import { isInterfaceLanguage } from './interfaceLanguages';
import type englishBundle from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof englishBundle;
      languageNames: Record<string, string>;
    };
  }
}

const bundleBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language, namespace, callback) {
    const [translation, languageNames] = isInterfaceLanguage(language)
      ? BUNDLE_LOADERS[language]()
      : [];
    callback(null, namespace === 'translation' ? translation : languageNames);
  },
};

/** Returns an instance that is ready, having evaluated one language's bundle. */
export function createI18n(language: string): i18n {
  const instance = createInstance();
  void instance.use(bundleBackend).init({
    lng: language,
    ns: ['translation', 'languageNames'],
    load: 'currentOnly',
    // A test holds every bundle to the English keys.
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
