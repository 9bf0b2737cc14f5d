import bidiFactory from 'bidi-js';

const RIGHT_TO_LEFT_LETTERS =
  /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/gu;

const bidi = bidiFactory();

export function isMostlyRightToLeft(text: string): boolean {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0;
  if (rightToLeftCount === 0) return false;
  return rightToLeftCount * 2 > (text.match(/\p{L}/gu)?.length ?? 0);
}

/**
 * Reordering also swaps the two letters of a lam-alef ligature. That shows only
 * where the result is no Arabic: two alefs in a row, or the article on its own.
 */
function repairLamAlef(text: string): string {
  return text
    .replace(/\u0627([\u0622\u0623\u0625\u0627])\u0644/g, '\u0627\u0644$1')
    .replace(/(?<= )\u0627\u0644(?= \p{sc=Arabic})/gu, '\u0644\u0627');
}

/** The bidirectional algorithm, applied to its own output, undoes itself. */
export function convertToLogicalOrder(visualText: string): string {
  if (!visualText.match(RIGHT_TO_LEFT_LETTERS)) return visualText;
  const direction = isMostlyRightToLeft(visualText) ? 'rtl' : 'ltr';
  const levels = bidi.getEmbeddingLevels(visualText, direction);
  const logicalText = bidi
    .getReorderedIndices(visualText, levels)
    .map(index => visualText[index])
    .join('');
  return repairLamAlef(logicalText);
}
