import { findLanguage } from '@tolka/contract';

/** ISO 15924 codes of the scripts that put no space between words. */
const UNSPACED_SCRIPTS: ReadonlySet<string | undefined> = new Set([
  'Hans',
  'Hant',
  'Jpan',
  'Khmr',
  'Laoo',
  'Mymr',
  'Thai',
  'Tibt',
]);

export function getWordSeparator(language: string): string {
  return UNSPACED_SCRIPTS.has(findLanguage(language)?.script) ? '' : ' ';
}
