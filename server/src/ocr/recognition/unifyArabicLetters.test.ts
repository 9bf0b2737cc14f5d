import { describe, expect, it } from 'vitest';
import { createColumn } from '../testing/createTextBox';
import { unifyArabicLetters } from './unifyArabicLetters';

// The two spellings of "big" look the same.
const ARABIC_SPELLING = '\u0643\u0628\u064a\u0631';
const PERSIAN_SPELLING = '\u06a9\u0628\u06cc\u0631';

function unifyFirstLine(lines: string[], language: string): string | undefined {
  return unifyArabicLetters(createColumn(lines), language)[0]?.text;
}

describe('unifyArabicLetters', () => {
  it('writes Arabic with Arabic letters', () => {
    expect(unifyFirstLine([PERSIAN_SPELLING], 'ar')).toBe(ARABIC_SPELLING);
  });

  it('writes Persian with Persian letters', () => {
    expect(unifyFirstLine([ARABIC_SPELLING], 'fa')).toBe(PERSIAN_SPELLING);
  });

  it('assumes Arabic when the language is not given', () => {
    expect(unifyFirstLine([PERSIAN_SPELLING], 'auto')).toBe(ARABIC_SPELLING);
  });

  it('leaves the text alone if any line has a letter that Arabic lacks', () => {
    expect(unifyFirstLine([PERSIAN_SPELLING, 'پلو'], 'auto')).toBe(
      PERSIAN_SPELLING,
    );
  });
});
