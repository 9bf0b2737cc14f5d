import {
  continuesSentence,
  endsSentence,
  startsListItem,
} from '../../text/lineBreaks';
import { hasSameFontHeight, type TextLine } from './textLines';

// A PDF stores lines, not paragraphs. Lengths below are multiples of the font
// height (em), so they hold for any page and type size.

/** Double spacing stays under this. */
const MAX_LINE_PITCH_EM = 2.8;
const MAX_PITCH_RATIO = 1.25;
const MIN_INDENT_EM = 0.6;
const SPACE_WIDTH_EM = 0.5;
/** Narrower lines are list items, table cells or verse, not wrapped prose. */
const MIN_WRAPPED_WIDTH_EM = 10;
/** A line this wide is prose even where no neighbour confirms the margin. */
const MIN_PROSE_WIDTH_EM = 24;
/** The lines before and after a line that show its column's margin and pitch. */
const NEIGHBOR_COUNT = 3;

interface LinePair {
  line: TextLine;
  nextLine: TextLine;
  /** The lines around `line` in its column and font size, itself included. */
  column: TextLine[];
  isSameColumn: boolean;
}

function overlapsHorizontally(first: TextLine, second: TextLine): boolean {
  return first.left < second.right && second.left < first.right;
}

function isBelow(line: TextLine, nextLine: TextLine): boolean {
  return nextLine.top - line.top > line.fontHeight / 2;
}

/** Whether the next line is set off by a gap above it or by an indent. */
function startsNewBlock({ line, nextLine, column }: LinePair): boolean {
  const pitches = column.flatMap((current, index) => {
    const next = column[index + 1];
    return next && isBelow(current, next) ? next.top - current.top : [];
  });
  return (
    nextLine.top - line.top > MAX_PITCH_RATIO * Math.min(...pitches) ||
    nextLine.left - line.left > MIN_INDENT_EM * line.fontHeight
  );
}

/** Whether the next line's first word had no room at the end of the line. */
function isLineFull({ line, nextLine, column }: LinePair): boolean {
  const margin = Math.max(...column.map(({ right }) => right));
  const neededWidth =
    nextLine.firstWordWidth + SPACE_WIDTH_EM * line.fontHeight;
  const reachesMargin = ({ right }: TextLine): boolean =>
    right + neededWidth > margin;
  const isMarginConfirmed =
    line.right - line.left >= MIN_PROSE_WIDTH_EM * line.fontHeight ||
    column.filter(reachesMargin).length >= Math.max(2, column.length / 2);
  return reachesMargin(line) && isMarginConfirmed;
}

/** A row of a menu or a table of contents: it ends in a number, the next starts anew. */
function endsRow({ line, nextLine }: LinePair): boolean {
  return /\p{Nd}\s?\p{Sc}?$/u.test(line.text) && /^\p{Lu}/u.test(nextLine.text);
}

function continuesParagraph(pair: LinePair): boolean {
  const { line, nextLine, isSameColumn } = pair;
  const isNarrow =
    line.right - line.left < MIN_WRAPPED_WIDTH_EM * line.fontHeight;
  const isDistant =
    nextLine.top - line.top > MAX_LINE_PITCH_EM * line.fontHeight;
  if (isNarrow || (isSameColumn && isDistant)) return false;
  if (startsListItem(nextLine.text) || endsRow(pair)) return false;
  if (isSameColumn && continuesSentence(line.text, nextLine.text)) return true;
  if (!hasSameFontHeight(line, nextLine) || !isLineFull(pair)) return false;
  return !endsSentence(line.text) || (isSameColumn && !startsNewBlock(pair));
}

function isWrapped(
  pageLines: readonly TextLine[],
  lineIndex: number,
  nextPageLine: TextLine | undefined,
): boolean {
  const line = pageLines[lineIndex];
  const nextLineOnPage = pageLines[lineIndex + 1];
  const nextLine = nextLineOnPage ?? nextPageLine;
  if (!line || !nextLine) return false;

  const isSameColumn =
    nextLine === nextLineOnPage &&
    isBelow(line, nextLine) &&
    overlapsHorizontally(line, nextLine);
  // Text flows on at the top of the next column or page, never beside or below.
  const startsColumn = nextLine === nextPageLine || isBelow(nextLine, line);
  if (!isSameColumn && !startsColumn) return false;

  const column = pageLines
    .slice(
      Math.max(0, lineIndex - NEIGHBOR_COUNT),
      lineIndex + NEIGHBOR_COUNT + 1,
    )
    .filter(other => overlapsHorizontally(line, other))
    .filter(other => hasSameFontHeight(line, other));
  return continuesParagraph({ line, nextLine, column, isSameColumn });
}

/** Groups the lines of consecutive pages into paragraphs of line texts. */
export function groupParagraphs(pages: readonly TextLine[][]): string[][] {
  const paragraphs: string[][] = [];
  let paragraph: string[] = [];
  pages.forEach((pageLines, pageIndex) => {
    pageLines.forEach((line, lineIndex) => {
      paragraph.push(line.text);
      if (isWrapped(pageLines, lineIndex, pages[pageIndex + 1]?.[0])) return;
      paragraphs.push(paragraph);
      paragraph = [];
    });
  });
  return paragraphs;
}
