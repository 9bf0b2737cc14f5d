import { findLanguage, type TextDirection } from '@tolka/contract';

const FIRST_LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const DIRECTION_MARKS = { ltr: '\u200e', rtl: '\u200f' };

function detectDirection(text: string): TextDirection {
  const firstLetter = FIRST_LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** The direction of `language`, or of the first letter if it is unknown. */
export function getTextDirection(language: string, text = ''): TextDirection {
  return findLanguage(language)?.direction ?? detectDirection(text);
}

/**
 * Android takes each line's direction from its first letter. This starts the
 * lines for which that would be wrong with an invisible mark of `direction`.
 */
export function markDirection(text: string, direction: TextDirection): string {
  return text.replace(/^.+$/gm, line =>
    detectDirection(line) === direction
      ? line
      : DIRECTION_MARKS[direction] + line,
  );
}
