import { type Bounds, getBounds, getCorners, getMeanAngle } from '../geometry';
import type { TextBox } from './TextBox';

/** A box has a margin around its letters, and those of adjacent lines overlap. */
const CORE_HEIGHT_FRACTION = 0.5;

interface PlacedRow extends Bounds {
  row: TextBox;
}

/** Splits the rows wherever a straight gap runs through all of them. */
function splitAtGaps(
  rows: readonly PlacedRow[],
  start: 'left' | 'top',
  end: 'right' | 'bottom',
): PlacedRow[][] {
  const groups: PlacedRow[][] = [];
  let groupEnd = -Infinity;
  for (const row of rows.toSorted(
    (first, second) => first[start] - second[start],
  )) {
    if (row[start] > groupEnd) groups.push([]);
    groups.at(-1)?.push(row);
    groupEnd = Math.max(groupEnd, row[end]);
  }
  return groups;
}

function splitIntoColumns(rows: readonly PlacedRow[]): PlacedRow[][] {
  return splitAtGaps(rows, 'left', 'right');
}

/** Splits from top to bottom, but keeps together the rows that share a gutter. */
function splitIntoSections(rows: readonly PlacedRow[]): PlacedRow[][] {
  const sections: PlacedRow[][] = [];
  for (const band of splitAtGaps(rows, 'top', 'bottom')) {
    const section = sections.at(-1) ?? [];
    const continuesColumns =
      splitIntoColumns(section).length > 1 &&
      splitIntoColumns([...section, ...band]).length > 1;
    if (continuesColumns) section.push(...band);
    else sections.push(band);
  }
  return sections;
}

/** Recursive XY cut. */
function orderPlacedRows(
  rows: readonly PlacedRow[],
  isRightToLeft: boolean,
): PlacedRow[] {
  const columns = splitIntoColumns(rows);
  const parts =
    columns.length > 1
      ? isRightToLeft
        ? columns.toReversed()
        : columns
      : splitIntoSections(rows);
  if (parts.length > 1)
    return parts.flatMap(part => orderPlacedRows(part, isRightToLeft));
  return rows.toSorted(
    (first, second) => first.top + first.bottom - (second.top + second.bottom),
  );
}

/** Sorts rows into reading order: column by column, each from top to bottom. */
export function orderRows(
  rows: readonly TextBox[],
  isRightToLeft: boolean,
): TextBox[] {
  const pageAngle = getMeanAngle(rows.map(row => row.box));
  const placedRows = rows.map(row => {
    const core = { ...row.box, height: row.box.height * CORE_HEIGHT_FRACTION };
    return { row, ...getBounds(getCorners(core), pageAngle) };
  });
  return orderPlacedRows(placedRows, isRightToLeft).map(({ row }) => row);
}
