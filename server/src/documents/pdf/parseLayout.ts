import type { Box } from './Box';

export interface Word extends Box {
  /** In visual order: right-to-left text is reversed. */
  text: string;
}

export interface PageLayout {
  pageNumber: number;
  /** In square points. */
  area: number;
  /** Lines in reading order, each with its words in visual order. */
  lines: Word[][];
}

/** level page_num par_num block_num line_num word_num left top width height conf text */
const ROW = /^(\d)(?:\t\d+){5}\t(\S+)\t(\S+)\t(\S+)\t(\S+)\t\S+\t([^\n]*)/gm;
const PAGE_LEVEL = '1';
const LINE_LEVEL = '4';
const WORD_LEVEL = '5';

/** Turns a box a quarter turn anticlockwise about the origin. */
function rotateWord({ text, left, top, right, bottom }: Word): Word {
  return { text, left: top, top: -right, right: bottom, bottom: -left };
}

/** Whether the lines, taken together, advance to the right. */
function isUpright(lines: readonly Word[][]): boolean {
  let horizontalAdvance = 0;
  let verticalAdvance = 0;
  for (const words of lines) {
    const first = words[0];
    const last = words.at(-1);
    if (!first || !last) continue;
    horizontalAdvance += last.left - first.left;
    verticalAdvance += last.top - first.top;
  }
  return horizontalAdvance >= Math.abs(verticalAdvance);
}

/** Rotates a sideways or upside-down page until its lines run left to right. */
function rotateUpright(lines: Word[][]): Word[][] {
  let rotated = lines;
  for (let turnCount = 0; turnCount < 3; turnCount += 1) {
    if (isUpright(rotated)) break;
    rotated = rotated.map(words => words.map(rotateWord));
  }
  return rotated;
}

function parseRow(row: RegExpMatchArray): Word {
  const left = Number(row[2]);
  const top = Number(row[3]);
  const right = left + Number(row[4]);
  const bottom = top + Number(row[5]);
  return { text: row[6] ?? '', left, top, right, bottom };
}

/** Parses the output of `pdftotext -tsv`. */
export function parseLayout(tsv: string): PageLayout[] {
  const pages: PageLayout[] = [];
  for (const row of tsv.matchAll(ROW)) {
    const level = row[1];
    const lines = pages.at(-1)?.lines;
    if (level === WORD_LEVEL) {
      lines?.at(-1)?.push(parseRow(row));
    } else if (level === LINE_LEVEL) {
      lines?.push([]);
    } else if (level === PAGE_LEVEL) {
      // Poppler leaves the position of the previous row in a page's row.
      const { left, top, right, bottom } = parseRow(row);
      pages.push({
        pageNumber: pages.length + 1,
        area: (right - left) * (bottom - top),
        lines: [],
      });
    }
  }
  return pages.map(page => ({ ...page, lines: rotateUpright(page.lines) }));
}

/** Returns the text of a page without its spaces. */
export function joinWords({ lines }: PageLayout): string {
  let text = '';
  for (const words of lines) {
    for (const word of words) text += word.text;
  }
  return text;
}

export function countCharacters(page: PageLayout): number {
  return joinWords(page).length;
}
