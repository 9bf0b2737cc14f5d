import { LANGUAGES } from '@tolka/contract';
import { BUNDLE_LOADERS } from './bundleLoaders';
import { createI18n } from './createI18n';
import {
  INTERFACE_LANGUAGES,
  matchInterfaceLanguage,
} from './interfaceLanguages';

function flattenBundle(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenBundle(value, `${prefix}${key}.`),
  );
}

function readStrings(language) {
  return new Map<string, string>(flattenBundle(BUNDLE_LOADERS[language]()[0]));
}

/** A plural form may spell its count out, as the Arabic dual does. */
function listPlaceholders(text) {
  return (text.match(/{{(?!count).*?}}/g) ?? []).sort();
}

const english = readStrings('en');

it('has 38 interface languages', () => {
  expect(new Set(INTERFACE_LANGUAGES).size).toBe(38);
});

describe.each(INTERFACE_LANGUAGES.filter(language => language !== 'en'))(
  'the %s bundle',
  language => {
    const strings = readStrings(language);

    it("has English's keys, with its own plural forms", () => {
      const { pluralCategories } = new Intl.PluralRules(
        language,
      ).resolvedOptions();
      const expectedKeys = [...english.keys()].flatMap(key => {
        const [baseKey, category] = key.split('_');
        return category
          ? pluralCategories.map(form => `${baseKey}_${form}`)
          : key;
      });
      expect(new Set(strings.keys())).toEqual(new Set(expectedKeys));
    });

    it("has English's placeholders", () => {
      for (const [key, text] of strings) {
        const englishText = english.get(key.replace(/_\w+$/, '_other'));
        expect([key, listPlaceholders(text)]).toEqual([
          key,
          listPlaceholders(englishText),
        ]);
      }
    });

    it('leaves no sentence in English', () => {
      const untranslated = [...strings].filter(
        ([key, text]) =>
          text === english.get(key) && /[a-z]+ [a-z]+ [a-z]+/i.test(text),
      );
      expect(untranslated).toEqual([]);
    });

    it('names all 120 languages', () => {
      expect(Object.keys(BUNDLE_LOADERS[language]()[1])).toEqual(
        LANGUAGES.map(({ code }) => code),
      );
    });
  },
);

describe('createI18n', () => {
  it.each([
    [21, 'one'],
    [3, 'few'],
    [5, 'many'],
  ])(
    'takes the Russian form for %i without native plural rules',
    (count, category) => {
      const template = readStrings('ru').get(`history.turnCount_${category}`);
      expect(createI18n('ru').t('history.turnCount', { count })).toBe(
        template.replace('{{count, number}}', count),
      );
    },
  );

  it('formats numbers in the interface language', () => {
    expect(
      createI18n('de').t('home.counter', { length: 0, limit: 5_000 }),
    ).toBe('0 / 5.000');
  });

  it('evaluates only the active bundle', () => {
    const loadEnglish = jest.spyOn(BUNDLE_LOADERS, 'en');
    createI18n('ja').t('actions.back');
    expect(loadEnglish).not.toHaveBeenCalled();
  });
});

describe('matchInterfaceLanguage', () => {
  it.each([
    [['iw-IL'], 'he'],
    [['no-NO'], 'nb'],
    [['zh-TW'], 'zh-Hant'],
    [['pt-BR'], 'pt'],
    [['tl-PH'], 'fil'],
    [['is-IS', 'da-DK'], 'da'],
    [['is-IS'], 'en'],
  ])('gives %j the bundle %s', (locales, expectedLanguage) => {
    expect(matchInterfaceLanguage(locales)).toBe(expectedLanguage);
  });
});
