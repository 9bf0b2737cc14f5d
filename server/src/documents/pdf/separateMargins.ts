import { hasSameFontHeight, type TextLine } from './textLines';

/** A header or footer lies further from the body than its lines do from each other. */
const MIN_MARGIN_PITCH_EM = 2;
/** `2`, `- 2 -`, `2/7` and `Page 2 of 7`. */
const PAGE_NUMBER = /^(?:Page |- )?(\d+)(?: -| ?\/ ?\d+| of \d+)?$/;

export interface SeparatedPages {
  /** The lines of each page, without page numbers, headers and footers. */
  bodies: TextLine[][];
  /** Each running header and footer, once. */
  marginTexts: string[];
}

/** The lines level with the first of `sortedLines`, if a gap or their size sets them apart. */
function listOutermostLines(sortedLines: readonly TextLine[]): TextLine[] {
  const [first] = sortedLines;
  if (!first) return [];
  const getDistanceEm = (line: TextLine): number =>
    Math.abs(line.top - first.top) / first.fontHeight;
  const row = sortedLines.filter(line => getDistanceEm(line) < 0.5);
  const neighbor = sortedLines[row.length];
  if (!neighbor) return [];
  const isApart =
    getDistanceEm(neighbor) > MIN_MARGIN_PITCH_EM ||
    !hasSameFontHeight(first, neighbor);
  return isApart ? row : [];
}

function listMarginLines(lines: readonly TextLine[]): TextLine[] {
  const topDown = lines.toSorted((first, second) => first.top - second.top);
  return [topDown, topDown.toReversed()].flatMap(listOutermostLines);
}

/** Takes out the lines that would interrupt a sentence at a page break. */
export function separateMargins(pages: readonly TextLine[][]): SeparatedPages {
  const margins = pages.map(listMarginLines);
  const pageCountByText = new Map<string, number>();
  for (const lines of margins) {
    for (const text of new Set(lines.map(line => line.text))) {
      pageCountByText.set(text, (pageCountByText.get(text) ?? 0) + 1);
    }
  }
  const marginTexts = [...pageCountByText]
    .filter(([, pageCount]) => pageCount > Math.max(1, pages.length / 2))
    .map(([text]) => text);

  const bodies = pages.map((lines, pageIndex) => {
    const isSeparated = (line: TextLine): boolean =>
      marginTexts.includes(line.text) ||
      PAGE_NUMBER.exec(line.text)?.[1] === `${pageIndex + 1}`;
    const separatedLines = margins[pageIndex]?.filter(isSeparated) ?? [];
    return lines.filter(line => !separatedLines.includes(line));
  });
  return { bodies, marginTexts };
}
