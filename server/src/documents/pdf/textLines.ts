import {
  type Box,
  getEnclosingBox,
  getHeight,
  isSameLine,
  isSeparatedBySpace,
} from './Box';
import type { PageLayout, Word } from './parseLayout';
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

/** A line of these scripts wraps between any two characters or unspaced words. */
export const UNSPACED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\uff01-\uff60]/u;
const UNSPACED_WORD_WIDTH_EM = 3;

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

/** Poppler splits a line at a wide space: after a bullet, or in justified text. */
function mergeSplitLines(lines: readonly Word[][]): Word[][] {
  const mergedLines: Word[][] = [];
  for (const words of lines) {
    const previousWords = mergedLines.at(-1);
    if (
      previousWords &&
      isSameLine(getEnclosingBox(previousWords), getEnclosingBox(words))
    ) {
      previousWords.push(...words);
      previousWords.sort((first, second) => first.left - second.left);
    } else {
      mergedLines.push([...words]);
    }
  }
  return mergedLines;
}

/** Lists the lines of a page, without the page number above or below them. */
export function listTextLines({ lines, pageNumber }: PageLayout): TextLine[] {
  const isMirrored = isMostlyRightToLeft(
    lines.flatMap(words => words.map(word => word.text)).join(''),
  );
  const textLines = mergeSplitLines(lines).flatMap(words =>
    createTextLine(words, isMirrored),
  );
  const isAloneAtEdge = (line: TextLine): boolean => {
    const others = textLines.filter(other => other !== line);
    return (
      others.length > 0 &&
      (others.every(other => other.bottom + line.fontHeight < line.top) ||
        others.every(other => other.top - line.fontHeight > line.bottom))
    );
  };
  return textLines.filter(
    line => line.text !== `${pageNumber}` || !isAloneAtEdge(line),
  );
}
