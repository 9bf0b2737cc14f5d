import { mergeBoxes } from '../geometry';
import { countLetters, isRightToLeft } from '../scripts';
import { isNumeric } from './prices';
import {
  areParallel,
  getHorizontalOverlap,
  getPairBounds,
  getVerticalOverlap,
  type TextBox,
} from './TextBox';

/** Distances are in line heights. */
const MAX_WORD_GAP = 0.7;
const MIN_VERTICAL_OVERLAP = 0.5;

/** The dots of a leader that the boxes of a dish and its price still hold. */
const LEADER_REMAINDER = /(?:[.…]+ | )[.…][.… ]*(?=\p{Sc}?\p{Nd})/gu;

interface Neighbor {
  item: TextBox;
  /** In line heights. */
  gap: number;
  isOnLeft: boolean;
}

/** Lists the items in the same row as `item`, nearest first. */
function listNeighbors(item: TextBox, items: readonly TextBox[]): Neighbor[] {
  return items
    .filter(other => other !== item && areParallel(item.box, other.box))
    .flatMap(other => {
      const [bounds, otherBounds] = getPairBounds(item.box, other.box);
      const height = Math.min(item.box.height, other.box.height);
      if (
        getVerticalOverlap(bounds, otherBounds) <
        MIN_VERTICAL_OVERLAP * height
      )
        return [];
      const gap = -getHorizontalOverlap(bounds, otherBounds) / height;
      return { item: other, gap, isOnLeft: otherBounds.left < bounds.left };
    })
    .toSorted((left, right) => left.gap - right.gap);
}

/** Lists the neighbors that belong to the same line of text as `item`. */
function findRowPartners(
  item: TextBox,
  items: readonly TextBox[],
  isPageRightToLeft: boolean,
): TextBox[] {
  const neighbors = listNeighbors(item, items);
  const partners = neighbors.filter(({ gap }) => gap <= MAX_WORD_GAP);
  if (
    isNumeric(item.text) &&
    partners.every(partner => isNumeric(partner.item.text))
  ) {
    // A price belongs to the text before it, however far away that is.
    const previous = neighbors.find(
      ({ isOnLeft }) => isOnLeft !== isPageRightToLeft,
    );
    partners.push(...(previous ? [previous] : neighbors.slice(0, 1)));
  }
  return partners.map(partner => partner.item);
}

function mergeRow(
  items: readonly TextBox[],
  isPageRightToLeft: boolean,
): TextBox {
  const allText = items.map(item => item.text).join(' ');
  const isReversed =
    countLetters(allText) > 0 ? isRightToLeft(allText) : isPageRightToLeft;
  const leftToRight = items.toSorted((first, second) => {
    const [firstBounds, secondBounds] = getPairBounds(first.box, second.box);
    return firstBounds.left - secondBounds.left;
  });
  const ordered = isReversed ? leftToRight.toReversed() : leftToRight;
  return {
    text: ordered
      .map(item => item.text)
      .join(' ')
      .replace(LEADER_REMAINDER, ' '),
    box: mergeBoxes(items.map(item => item.box)),
  };
}

/** Joins the fragments of each line, and each menu item with its price. */
export function joinRows(
  items: readonly TextBox[],
  isPageRightToLeft: boolean,
): TextBox[] {
  let rows = items.map(item => [item]);
  for (const item of items) {
    const members = [item, ...findRowPartners(item, items, isPageRightToLeft)];
    const linkedRows = rows.filter(row =>
      row.some(member => members.includes(member)),
    );
    rows = [
      ...rows.filter(row => !linkedRows.includes(row)),
      linkedRows.flat(),
    ];
  }
  return rows.map(row => mergeRow(row, isPageRightToLeft));
}
