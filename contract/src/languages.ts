import catalogue from './languages.json';

export type TextDirection = 'ltr' | 'rtl';

export interface Language {
  /** Canonical BCP-47 code. */
  code: string;
  /** English name. */
  name: string;
  nativeName: string;
  /** ISO 15924 code of the script in which the language is usually written. */
  script: string;
  direction: TextDirection;
  aliases: string[];
}

/** The `source` value that asks the server to detect the language. */
export const AUTO_DETECT = 'auto';

export const LANGUAGES = catalogue as readonly Language[];

const languagesByLowerCaseTag = new Map(
  LANGUAGES.flatMap(language =>
    [language.code, ...language.aliases].map(
      tag => [tag.toLowerCase(), language] as const,
    ),
  ),
);

/**
 * Finds the catalogue entry for a BCP-47 tag or alias in any letter case.
 * Unknown trailing subtags are dropped (RFC 4647 lookup): `pt-BR` gives `pt`.
 */
export function findLanguage(tag: string): Language | undefined {
  const subtags = tag.toLowerCase().split(/[-_]/);
  for (let subtagCount = subtags.length; subtagCount > 0; subtagCount--) {
    const prefix = subtags.slice(0, subtagCount).join('-');
    const language = languagesByLowerCaseTag.get(prefix);
    if (language) return language;
  }
  return undefined;
}
