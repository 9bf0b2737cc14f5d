/** Hangul, kana and Han characters, which are as wide as they are high. */
const FULL_WIDTH_PATTERN = /[\u2e80-\u9fff\uac00-\ud7af\uff00-\uff60]/g;
const AVERAGE_LETTER_WIDTH = 0.58;

/** The width of bold system text on one line, in multiples of its font size. */
export function estimateTextWidth(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  return fullWidthCount + (text.length - fullWidthCount) * AVERAGE_LETTER_WIDTH;
}
