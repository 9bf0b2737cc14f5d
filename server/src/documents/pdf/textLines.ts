import bidiFactory from 'bidi-js';
import type { Box, PageLayout, Word } from './parseLayout';

/** A line whose box is mirrored on a right-to-left page, so it starts at `left`. */
export interface TextLine extends Box {
  /** In logical order. */
  text: string;
  /** The height of most of its text, which stands in for the font size. */
  fontHeight: number;
  /** The width of its first part that could have ended the line before. */
  firstWordWidth: number;
}

/** Poppler also splits words where the font changes, but leaves no gap there. */
const MIN_SPACE_WIDTH_EM = 0.07;

const RIGHT_TO_LEFT_LETTERS =
  /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}]/gu;
/** A line of these scripts wraps between any two characters or unspaced words. */
export const UNSPACED_SCRIPT =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\uff01-\uff60]/u;
const UNSPACED_WORD_WIDTH_EM = 3;

const bidi = bidiFactory();

function isMostlyRightToLeft(text: string): boolean {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_LETTERS)?.length ?? 0;
  if (rightToLeftCount === 0) return false;
  return rightToLeftCount * 2 > (text.match(/\p{L}/gu)?.length ?? 0);
}

/** The bidirectional algorithm, applied to its own output, undoes itself. */
function convertToLogicalOrder(visualText: string): string {
  if (!visualText.match(RIGHT_TO_LEFT_LETTERS)) return visualText;
  const direction = isMostlyRightToLeft(visualText) ? 'rtl' : 'ltr';
  const levels = bidi.getEmbeddingLevels(visualText, direction);
  return bidi
    .getReorderedIndices(visualText, levels)
    .map(index => visualText[index])
    .join('');
}

function getEnclosingBox(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map(box => box.left)),
    top: Math.min(...boxes.map(box => box.top)),
    right: Math.max(...boxes.map(box => box.right)),
    bottom: Math.max(...boxes.map(box => box.bottom)),
  };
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

/** Measures in both directions, since a page can hold rotated lines. */
function isSeparatedBySpace(first: Box, second: Box): boolean {
  const gap = Math.max(
    second.left - first.right,
    first.left - second.right,
    second.top - first.bottom,
    first.top - second.bottom,
  );
  const height = Math.min(first.bottom - first.top, second.bottom - second.top);
  return gap > MIN_SPACE_WIDTH_EM * height;
}

function createTextLine(fragments: Word[], isMirrored: boolean): TextLine[] {
  const words = mergeAdjacentWords(fragments);
  const firstWord = words.at(isMirrored ? -1 : 0);
  if (!firstWord) return [];
  const longestFragment = fragments.reduce((longest, fragment) =>
    fragment.text.length > longest.text.length ? fragment : longest,
  );
  const { top, bottom } = longestFragment;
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

/** Lists the lines of a page, without the page number above or below them. */
export function listTextLines({ lines, pageNumber }: PageLayout): TextLine[] {
  const isMirrored = isMostlyRightToLeft(
    lines.flatMap(words => words.map(word => word.text)).join(''),
  );
  const textLines = lines.flatMap(words => createTextLine(words, isMirrored));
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
