const SENTENCE_END = /[\p{Sentence_Terminal}:…]["'\p{Pf}\p{Pe}]*$/u;
const LOWERCASE_START = /^["'(\p{Pi}]?\p{Ll}/u;
/** A bullet, also from a symbol font, or a label such as `2.`, `b)` or `(iv)`. */
const LIST_MARKER =
  /^(?:[•‣⁃▪■□●○◦➢✓・\p{Co}]|(?:[-–*·]|\(?(?:\d{1,2}|[a-z]|[ivx]{2,4})[.)])\s)/u;

/** A line of these scripts wraps between any two characters or unspaced words. */
export const UNSPACED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\uff01-\uff60]/u;

export function endsSentence(line: string): boolean {
  return SENTENCE_END.test(line);
}

export function startsListItem(line: string): boolean {
  return LIST_MARKER.test(line);
}

/** Always false for a script without letter case. */
export function continuesSentence(line: string, nextLine: string): boolean {
  return (
    !endsSentence(line) &&
    LOWERCASE_START.test(nextLine) &&
    !startsListItem(nextLine)
  );
}
