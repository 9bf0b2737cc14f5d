import { findLanguage, LANGUAGES } from '@tolka/contract';
import { normalizeForSearch } from '@/text/normalizeForSearch';

export interface LanguageOption {
  code: string;
  /** In the interface language. */
  name: string;
  nativeName: string;
  tag: 'phrasebookOnly' | 'typingOnly' | null;
}

const englishNamesByCode = new Map(
  LANGUAGES.map(({ code, name }) => [code, name]),
);

/** Lower is better; null if the option does not match. */
function rankOption(option: LanguageOption, query: string): number | null {
  const names = [
    option.name,
    option.nativeName,
    englishNamesByCode.get(option.code) ?? '',
  ].map(normalizeForSearch);
  if (findLanguage(query)?.code === option.code) return 0;
  if (names.some(name => name.startsWith(query))) return 1;
  const isPartialMatch =
    names.some(name => name.includes(query)) ||
    option.code.toLowerCase().startsWith(query);
  return isPartialMatch ? 2 : null;
}

/** Matches any of a language's names or its code, best matches first. */
export function searchLanguageOptions(
  options: readonly LanguageOption[],
  query: string,
): LanguageOption[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  return options
    .flatMap(option => {
      const rank = rankOption(option, normalizedQuery);
      return rank === null ? [] : { option, rank };
    })
    .sort((left, right) => left.rank - right.rank)
    .map(({ option }) => option);
}
