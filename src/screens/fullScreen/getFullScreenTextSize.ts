import { estimateTextWidth } from '@/text/estimateTextWidth';
import { USER_TEXT_SIZES, type UserTextSize } from '@/theme';

const SIZE_STEPS = [
  { size: 'poster', maxTextLength: 70 },
  { size: 'huge', maxTextLength: 160 },
  { size: 'extraLarge', maxTextLength: 300 },
] as const;

/** Words of the scripts that have spaces; the others break anywhere. */
const WORD_PATTERN = /[^\s\u0e00-\u109f\u1780-\u17ff\u2e80-\u9fff]+/g;

/** The largest size that suits the text's length and splits none of its words. */
export function getFullScreenTextSize(
  text: string,
  lineWidth: number,
): UserTextSize {
  const words = text.match(WORD_PATTERN) ?? [];
  const step = SIZE_STEPS.find(
    ({ size, maxTextLength }) =>
      text.length <= maxTextLength &&
      words.every(
        word =>
          estimateTextWidth(word) * USER_TEXT_SIZES[size].fontSize <= lineWidth,
      ),
  );
  return step?.size ?? 'large';
}
