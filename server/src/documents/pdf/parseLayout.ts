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
  for (const [first, ...rest] of lines) {
    const last = rest.at(-1);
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

/** Parses the output of `pdftotext -tsv`. */
export function parseLayout(tsv: string): PageLayout[] {
  const pages: PageLayout[] = [];
  for (const row of tsv.split('\n')) {
    // level page_num par_num block_num line_num word_num left top width height conf text
    const fields = row.split('\t');
    const [left = 0, top = 0, width = 0, height = 0] = fields
      .slice(6, 10)
      .map(Number);
    const lines = pages.at(-1)?.lines;
    switch (fields[0]) {
      case PAGE_LEVEL:
        pages.push({
          pageNumber: pages.length + 1,
          area: width * height,
          lines: [],
        });
        break;
      case LINE_LEVEL:
        lines?.push([]);
        break;
      case WORD_LEVEL:
        lines?.at(-1)?.push({
          text: fields.slice(11).join(' '),
          left,
          top,
          right: left + width,
          bottom: top + height,
        });
    }
  }
  return pages.map(page => ({ ...page, lines: rotateUpright(page.lines) }));
}

/** Spaces are not counted. */
export function countCharacters({ lines }: PageLayout): number {
  return lines.flat().reduce((sum, word) => sum + word.text.length, 0);
}
