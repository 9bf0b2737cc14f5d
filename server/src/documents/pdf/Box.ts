/** In points, with the y axis pointing down. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Poppler also splits words where the font changes, but leaves no gap there. */
const MIN_SPACE_WIDTH_EM = 0.07;

/** Wider gaps separate table cells or columns. */
const MAX_SPACE_WIDTH_EM = 2.5;

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

export function getEnclosingBox(boxes: readonly Box[]): Box {
  const enclosing = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { left, top, right, bottom } of boxes) {
    enclosing.left = Math.min(enclosing.left, left);
    enclosing.top = Math.min(enclosing.top, top);
    enclosing.right = Math.max(enclosing.right, right);
    enclosing.bottom = Math.max(enclosing.bottom, bottom);
  }
  return enclosing;
}

/** Measures in both directions, since a page can hold rotated lines. */
export function isSeparatedBySpace(first: Box, second: Box): boolean {
  const gap = Math.max(
    second.left - first.right,
    first.left - second.right,
    second.top - first.bottom,
    first.top - second.bottom,
  );
  const height = Math.min(getHeight(first), getHeight(second));
  return gap > MIN_SPACE_WIDTH_EM * height;
}

export function isSameLine(first: Box, second: Box): boolean {
  const height = Math.min(getHeight(first), getHeight(second));
  const sharedHeight =
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  const gap = Math.max(second.left - first.right, first.left - second.right);
  return (
    sharedHeight > height / 2 && gap > 0 && gap < MAX_SPACE_WIDTH_EM * height
  );
}
