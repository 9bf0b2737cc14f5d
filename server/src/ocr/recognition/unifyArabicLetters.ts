import { AUTO_DETECT } from '@tolka/contract';
import type { TextBox } from '../layout/TextBox';

const ARABIC_KAF = '\u0643';
const ARABIC_YEH = '\u064a';
const ALEF_MAKSURA = '\u0649';
const PERSIAN_KAF = '\u06a9';
const PERSIAN_YEH = '\u06cc';

/** Letters of Persian, Urdu, Pashto, Kurdish and Uyghur that Arabic lacks. */
const NON_ARABIC_LETTER = /[پچژگٹڈڑںھہےټډړښږڼۍېڕڵۆێەۇۈ]/u;

function convertToArabic(text: string): string {
  return text
    .replaceAll(PERSIAN_KAF, ARABIC_KAF)
    .replace(new RegExp(`${PERSIAN_YEH}(?=\\p{Letter})`, 'gu'), ARABIC_YEH)
    .replaceAll(PERSIAN_YEH, ALEF_MAKSURA);
}

function convertToPersian(text: string): string {
  return text
    .replaceAll(ARABIC_KAF, PERSIAN_KAF)
    .replaceAll(ARABIC_YEH, PERSIAN_YEH)
    .replaceAll(ALEF_MAKSURA, PERSIAN_YEH);
}

/**
 * Arabic and Persian encode kaf and yeh differently, but the glyphs are mostly
 * the same, so the model mixes them. Translation engines expect one spelling.
 */
export function unifyArabicLetters(
  lines: readonly TextBox[],
  language: string,
): readonly TextBox[] {
  const isArabic =
    language === 'ar' ||
    (language === AUTO_DETECT &&
      !lines.some(({ text }) => NON_ARABIC_LETTER.test(text)));
  const isPersianOrUrdu = language === 'fa' || language === 'ur';
  if (!isArabic && !isPersianOrUrdu) return lines;
  const convertText = isArabic ? convertToArabic : convertToPersian;
  return lines.map(line => ({ ...line, text: convertText(line.text) }));
}
