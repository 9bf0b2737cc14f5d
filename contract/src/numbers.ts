/** Code points of the digit zero in the scripts of the catalogue. */
const ZERO_CODE_POINTS = [
  0x0030, 0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6,
  0x0c66, 0x0ce6, 0x0d66, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x17e0, 0xff10,
];

/** Digits, with the separators that locales put inside a number or a time. */
export const NUMBER_PATTERN = /\p{Nd}+(?:[.,:'’٫٬\u00a0\u202f]\p{Nd}+)*/gu;

/** Returns the ASCII digits of `number`: `١٬٢٠٠` and `1,200` both give `1200`. */
export function extractDigits(number: string): string {
  return Array.from(number, character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      candidate => codePoint >= candidate && codePoint <= candidate + 9,
    );
    return zero === undefined ? '' : codePoint - zero;
  }).join('');
}

/** Lists the numbers of `sourceText` whose digits `resultText` does not hold. */
export function findMissingNumbers(
  sourceText: string,
  resultText: string,
): string[] {
  const withoutGroupSpaces = resultText.replace(
    /(\p{Nd}) (?=\p{Nd}{3}(?!\p{Nd}))/gu,
    '$1',
  );
  const resultDigits = new Set(
    [resultText, withoutGroupSpaces]
      .flatMap(text => text.match(NUMBER_PATTERN) ?? [])
      .map(extractDigits),
  );
  const sourceNumbers = new Set(sourceText.match(NUMBER_PATTERN));
  return [...sourceNumbers].filter(
    number => !resultDigits.has(extractDigits(number)),
  );
}
