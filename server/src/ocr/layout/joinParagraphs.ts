import {
  endsSentence,
  startsListItem,
  UNSPACED_SCRIPT,
} from '../../text/lineBreaks';
import { mergeBoxes } from '../geometry';
import { endsWithPrice } from './prices';
import {
  areParallel,
  getHorizontalOverlap,
  getPairBounds,
  getVerticalOverlap,
  type TextBox,
} from './TextBox';

/** Distances are in line heights. */
const MAX_LINE_GAP = 0.8;
const MAX_HEIGHT_RATIO = 1.5;
/** Lines of running text are longer than menu items and the lines of a sign. */
const MIN_PROSE_WIDTH = 12;
const MAX_SIGN_ROW_COUNT = 4;

/** Unlike `endsSentence`, not a colon: that ends a heading above a list. */
const SENTENCE_END = /\p{Sentence_Terminal}["'”’»)」]?$/u;
const UNFINISHED_END =
  /(?:[,，、،&]|\p{Letter}-|\b(?:the|of|to|and|or|for|with))$/iu;
/** Thai has no punctuation, but its sentences are long runs of letters. */
const PROSE_MARK = /\p{Terminal_Punctuation}(?!\p{Nd})|\p{Script=Thai}{30}/u;
/** One or two words with a capital, as in `Green salad`. */
const LIST_ITEM = /^\p{Uppercase_Letter}\p{Lowercase_Letter}\S*(?: \S+)?$/u;
const LOWERCASE_START = /^\p{Lowercase_Letter}/u;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

function isDirectlyBelow(upper: TextBox, lower: TextBox): boolean {
  const [upperBounds, lowerBounds] = getPairBounds(upper.box, lower.box);
  const minHeight = Math.min(upper.box.height, lower.box.height);
  const maxHeight = Math.max(upper.box.height, lower.box.height);
  return (
    areParallel(upper.box, lower.box) &&
    maxHeight <= MAX_HEIGHT_RATIO * minHeight &&
    lowerBounds.bottom > upperBounds.bottom &&
    getHorizontalOverlap(upperBounds, lowerBounds) > 0 &&
    -getVerticalOverlap(upperBounds, lowerBounds) <= MAX_LINE_GAP * maxHeight
  );
}

/** Splits `rows` before each row that does not continue the one before it. */
function groupConsecutive(
  rows: readonly TextBox[],
  isContinuation: (
    previous: TextBox,
    row: TextBox,
    rowIndex: number,
  ) => boolean,
): TextBox[][] {
  const groups: TextBox[][] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const previous = rows[rowIndex - 1];
    if (!previous || !isContinuation(previous, row, rowIndex)) groups.push([]);
    groups.at(-1)?.push(row);
  }
  return groups;
}

/** Tells whether the first word of `next` would not have fitted after `row`. */
function isFull(row: TextBox, next: TextBox, columnWidth: number): boolean {
  const [firstWord] = wordSegmenter.segment(next.text);
  const characterWidth = next.box.width / next.text.length;
  // One character for the space, and two for an indent or narrow letters.
  const requiredWidth = ((firstWord?.segment.length ?? 0) + 3) * characterWidth;
  return row.box.width + requiredWidth > columnWidth;
}

/** Running text has punctuation and mostly long, full rows. */
function isProse(
  rows: readonly TextBox[],
  fullRows: readonly TextBox[],
): boolean {
  const longFullRows = fullRows.filter(
    ({ box }) => box.width >= MIN_PROSE_WIDTH * box.height,
  );
  return (
    longFullRows.length >= Math.max(2, rows.length / 2) &&
    rows.some(({ text }) => PROSE_MARK.test(text)) &&
    rows.filter(({ text }) => endsWithPrice(text)).length < rows.length / 3
  );
}

/** Tells whether a sentence fills the first of `rows` and ends a few rows later. */
function startsWrappedSentence(
  rows: readonly TextBox[],
  fullRows: readonly TextBox[],
): boolean {
  const lastIndex = rows.findIndex(({ text }) => SENTENCE_END.test(text));
  const wrappedRows = rows.slice(0, lastIndex);
  return (
    lastIndex > 0 &&
    lastIndex < MAX_SIGN_ROW_COUNT &&
    wrappedRows.every(
      row => fullRows.includes(row) && !LIST_ITEM.test(row.text),
    )
  );
}

/** Splits a stack of adjacent rows into sentences, paragraphs and list items. */
function splitStack(rows: readonly TextBox[]): TextBox[][] {
  const columnWidth = Math.max(...rows.map(row => row.box.width));
  const fullRows = rows.filter((row, index) => {
    const next = rows[index + 1];
    return next && isFull(row, next, columnWidth);
  });
  const isRunningText = isProse(rows, fullRows);
  const isLowercaseList = rows.every(row => LOWERCASE_START.test(row.text));

  return groupConsecutive(rows, (previous, row, rowIndex) => {
    if (startsListItem(row.text)) return false;
    if (isRunningText && fullRows.includes(previous)) return true;
    if (endsWithPrice(previous.text) || endsSentence(previous.text))
      return false;
    if (UNFINISHED_END.test(previous.text)) return true;
    if (LOWERCASE_START.test(row.text) && !isLowercaseList) return true;
    return startsWrappedSentence(rows.slice(rowIndex - 1), fullRows);
  });
}

function joinTexts(text: string, nextText: string): string {
  if (/\p{Letter}-$/u.test(text)) {
    return (
      (LOWERCASE_START.test(nextText) ? text.slice(0, -1) : text) + nextText
    );
  }
  const isUnspaced =
    UNSPACED_SCRIPT.test(text.slice(-1)) &&
    UNSPACED_SCRIPT.test(nextText.charAt(0));
  return isUnspaced ? text + nextText : `${text} ${nextText}`;
}

/** Joins wrapped text into one item. `rows` must be in reading order. */
export function joinParagraphs(rows: readonly TextBox[]): TextBox[] {
  return groupConsecutive(rows, isDirectlyBelow)
    .flatMap(splitStack)
    .map(paragraph => ({
      text: paragraph.map(row => row.text).reduce(joinTexts),
      box: mergeBoxes(paragraph.map(row => row.box)),
    }));
}
