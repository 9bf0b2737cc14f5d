import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Cuts `text` to at most `maxLength` code units without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let cutIndex = 0;
  // A boundary depends on the code point after it, which can take two units.
  for (const { index } of graphemeSegments(text.slice(0, maxLength + 2))) {
    if (index <= maxLength) cutIndex = index;
  }
  return text.slice(0, cutIndex);
}
