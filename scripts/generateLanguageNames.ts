// Hermes has no Intl.DisplayNames, so the names come from Node's CLDR data.
import { writeFile } from 'node:fs/promises';
import { LANGUAGES } from '@tolka/contract';
import { INTERFACE_LANGUAGES } from '../src/i18n/interfaceLanguages';

/** CLDR calls `nb` "Norwegian Bokmål"; the catalogue has one Norwegian. */
const DISPLAY_CODES: Record<string, string> = { nb: 'no' };

for (const locale of INTERFACE_LANGUAGES) {
  const displayNames = new Intl.DisplayNames(locale, {
    type: 'language',
    languageDisplay: 'standard',
    fallback: 'none',
  });
  const names = LANGUAGES.map(({ code, name, nativeName }) => {
    const localName =
      displayNames.of(DISPLAY_CODES[code] ?? code) ?? nativeName;
    const capitalizedName = localName.replace(/^./u, letter =>
      letter.toLocaleUpperCase(locale),
    );
    return [code, locale === 'en' ? name : capitalizedName];
  });
  await writeFile(
    new URL(`../src/i18n/languageNames/${locale}.json`, import.meta.url),
    `${JSON.stringify(Object.fromEntries(names), null, 2)}\n`,
  );
}
