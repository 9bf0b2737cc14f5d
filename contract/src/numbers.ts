/** Code points of the digit zero in the scripts of the catalogue. */
const ZERO_CODE_POINTS = [
  0x0030, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6,
  0x0c66, 0x0ce6, 0x0d66, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

/** Digits, with the separators that locales put inside a number or a time. */
export const NUMBER_PATTERN = /\p{Nd}+(?:[.,:'’٫٬\u00a0\u202f]\p{Nd}+)*/gu;

/** A number whose thousands are separated by ordinary spaces: `1 200,50`. */
const SPACED_NUMBER_PATTERN =
  /(?<!\p{Nd})\p{Nd}{1,3}(?: \p{Nd}{3}(?!\p{Nd}))+(?:[.,]\p{Nd}+)?/gu;

/** The French way to write a time: `10 h 30` or `10h30`. */
const HOUR_SEPARATOR_PATTERN = /(?<=\d)\s?h\s?(?=\d\d(?!\d))/g;

function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? digit : String(codePoint - zero);
}

/**
 * Removes the differences between locales: `١٬٢٠٠٫٥` and `1.200,5` both give
 * `1200.5`. A decimal mark is kept, so `1.5` and `15` stay different.
 */
function normalizeNumber(number: string): string {
  return number
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(/(?<!^0)\D(?=(?:\d\d\D)*\d{3}(?!\d))/g, '')
    .replace(/\D/g, '.')
    .replace(/^0(?=\d\.)/, '');
}

function listNumbers(text: string): string[] {
  return text.match(NUMBER_PATTERN) ?? [];
}

/** Lists the numbers of `sourceText` that `resultText` holds in no locale's form. */
export function findMissingNumbers(
  sourceText: string,
  resultText: string,
): string[] {
  const resultNumbers = new Set(
    [
      ...listNumbers(resultText),
      ...listNumbers(resultText.replace(HOUR_SEPARATOR_PATTERN, ':')),
      ...(resultText.match(SPACED_NUMBER_PATTERN) ?? []),
    ].map(normalizeNumber),
  );
  const isInResult = (number: string): boolean =>
    resultNumbers.has(normalizeNumber(number));

  // `5 100` is one number if the result has it, and otherwise two.
  const remainingText = sourceText
    .replace(HOUR_SEPARATOR_PATTERN, ':')
    .replace(SPACED_NUMBER_PATTERN, number =>
      isInResult(number) ? '' : number,
    );
  return [...new Set(listNumbers(remainingText))].filter(
    number => !isInResult(number),
  );
}
