import { UNSPACED_SCRIPT } from '../../text/lineBreaks';
import {
  type Box,
  getEnclosingBox,
  getHeight,
  isSameLine,
  isSeparatedBySpace,
} from './Box';
import { joinWords, type PageLayout, type Word } from './parseLayout';
import { convertToLogicalOrder, isMostlyRightToLeft } from './textDirection';

/** A line whose box is mirrored on a right-to-left page, so it starts at `left`. */
export interface TextLine extends Box {
  /** In logical order. */
  text: string;
  /** The height of most of its text, which stands in for the font size. */
  fontHeight: number;
  /** The width of its first part that could have ended the line before. */
  firstWordWidth: number;
}

const UNSPACED_WORD_WIDTH_EM = 3;
const MAX_FONT_HEIGHT_RATIO = 1.2;

export function hasSameFontHeight(first: TextLine, second: TextLine): boolean {
  const ratio = first.fontHeight / second.fontHeight;
  return Math.max(ratio, 1 / ratio) <= MAX_FONT_HEIGHT_RATIO;
}

function mergeAdjacentWords(fragments: readonly Word[]): Word[] {
  const words: Word[] = [];
  for (const fragment of fragments) {
    const previous = words.at(-1);
    if (previous && !isSeparatedBySpace(previous, fragment)) {
      const text = previous.text + fragment.text;
      words[words.length - 1] = {
        ...getEnclosingBox([previous, fragment]),
        text,
      };
    } else {
      words.push(fragment);
    }
  }
  return words;
}

function createTextLine(fragments: Word[], isMirrored: boolean): TextLine[] {
  const words = mergeAdjacentWords(fragments);
  const firstWord = words.at(isMirrored ? -1 : 0);
  // The median is unaffected by a superscript or a word in another font.
  const medianFragment = fragments
    .toSorted((first, second) => getHeight(first) - getHeight(second))
    .at(fragments.length / 2);
  if (!firstWord || !medianFragment) return [];
  const { top, bottom } = medianFragment;
  const { left, right } = getEnclosingBox(words);
  const fontHeight = bottom - top;
  return [
    {
      text: convertToLogicalOrder(words.map(word => word.text).join(' ')),
      left: isMirrored ? -right : left,
      right: isMirrored ? -left : right,
      top,
      bottom,
      fontHeight,
      firstWordWidth: UNSPACED_SCRIPT.test(firstWord.text)
        ? UNSPACED_WORD_WIDTH_EM * fontHeight
        : firstWord.right - firstWord.left,
    },
  ];
}

/**
 * Poppler splits a line at a wide space (after a bullet, or in justified text),
 * and at a combining mark that is drawn back over earlier letters.
 */
function mergeSplitLines(lines: readonly Word[][]): Word[][] {
  const rows: { box: Box; words: Word[] }[][] = [];
  for (const words of lines) {
    const segment = { box: getEnclosingBox(words), words };
    const row = rows.at(-1);
    const previousSegment = row?.at(-1);
    const continuesLine =
      previousSegment &&
      (isSameLine(previousSegment.box, segment.box) ||
        /^\p{M}/u.test(words[0]?.text ?? ''));
    if (continuesLine) row?.push(segment);
    else rows.push([segment]);
  }
  return rows.map(segments =>
    segments
      .toSorted((first, second) => first.box.left - second.box.left)
      .reduce<Word[]>((words, segment) => words.concat(segment.words), []),
  );
}

export function listTextLines(page: PageLayout): TextLine[] {
  const isMirrored = isMostlyRightToLeft(joinWords(page));
  return mergeSplitLines(page.lines).flatMap(words =>
    createTextLine(words, isMirrored),
  );
}
