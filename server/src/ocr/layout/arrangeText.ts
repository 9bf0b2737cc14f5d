import { isRightToLeft } from '../scripts';
import { joinParagraphs } from './joinParagraphs';
import { joinRows } from './joinRows';
import { orderRows } from './orderRows';
import { smoothAngles } from './smoothAngles';
import type { TextBox } from './TextBox';

/** Turns upright lines in any order into units of translation in reading order. */
export function arrangeText(lines: readonly TextBox[]): TextBox[] {
  const isPageRightToLeft = isRightToLeft(
    lines.map(line => line.text).join(' '),
  );
  const rows = joinRows(smoothAngles(lines), isPageRightToLeft);
  return joinParagraphs(orderRows(rows, isPageRightToLeft));
}
