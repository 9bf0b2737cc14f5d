import bidiFactory from 'bidi-js';

const RIGHT_TO_LEFT_LETTERS =
  /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/gu;

const bidi = bidiFactory();

export function isMostlyRightToLeft(text: string): boolean {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0;
  if (rightToLeftCount === 0) return false;
  return rightToLeftCount * 2 > (text.match(/\p{L}/gu)?.length ?? 0);
}

/** The bidirectional algorithm, applied to its own output, undoes itself. */
export function convertToLogicalOrder(visualText: string): string {
  if (!visualText.match(RIGHT_TO_LEFT_LETTERS)) return visualText;
  const direction = isMostlyRightToLeft(visualText) ? 'rtl' : 'ltr';
  const levels = bidi.getEmbeddingLevels(visualText, direction);
  return bidi
    .getReorderedIndices(visualText, levels)
    .map(index => visualText[index])
    .join('');
}
