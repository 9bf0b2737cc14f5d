import { countLetters } from '../scripts';

/** Currency signs, ISO 4217 codes, local abbreviations and the units of portions. */
const UNIT = [
  '\\p{Sc}',
  ...Intl.supportedValuesOf('currency'),
  ...'zł Kč kr Kr Ft lei TL Rs Rp RM руб грн лв บาท ريال درهم جنيه دينار تومان रु 円 元 원'.split(
    ' ',
  ),
  ...'g kg ml cl AM PM am pm'.split(' '),
].join('|');

const UNIT_PATTERN = new RegExp(
  `(?<!\\p{Letter})(?:${UNIT})(?!\\p{Letter})`,
  'gu',
);
const SINGLE_LETTER_PATTERN = /(?<![a-z])[a-z](?![a-z])/gi;
const PRICE_END_PATTERN = new RegExp(
  `\\p{Nd}(?:[.,]-)?(?: ?(?:${UNIT})\\.?)?$`,
  'u',
);

/** Tells whether `text` is a price, a time or a code such as `A1`, with no words. */
export function isNumeric(text: string): boolean {
  const remainder = text
    .replace(UNIT_PATTERN, '')
    .replace(SINGLE_LETTER_PATTERN, '');
  return /\p{Nd}/u.test(text) && countLetters(remainder) === 0;
}

export function endsWithPrice(text: string): boolean {
  return PRICE_END_PATTERN.test(text);
}
