import {
  type Bounds,
  type Box,
  getBounds,
  getCorners,
  getMeanAngle,
} from '../geometry';

export interface TextBox {
  text: string;
  box: Box;
}

/** Measures two boxes along their own direction, which perspective varies. */
export function getPairBounds(first: Box, second: Box): [Bounds, Bounds] {
  const angle = getMeanAngle([first, second]);
  return [
    getBounds(getCorners({ ...first, angle }), angle),
    getBounds(getCorners({ ...second, angle }), angle),
  ];
}

/** Returns a negative value, the gap, if the bounds do not overlap. */
export function getHorizontalOverlap(first: Bounds, second: Bounds): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

/** Returns a negative value, the gap, if the bounds do not overlap. */
export function getVerticalOverlap(first: Bounds, second: Bounds): number {
  return (
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
  );
}

const MAX_ANGLE_DIFFERENCE = Math.PI / 9;

export function areParallel(first: Box, second: Box): boolean {
  return Math.cos(first.angle - second.angle) > Math.cos(MAX_ANGLE_DIFFERENCE);
}
