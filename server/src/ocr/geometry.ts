import type { OcrBlock, Point } from '@tolka/contract';
import { sumBy } from './statistics';

/** A rotated rectangle in image coordinates, where y grows downwards. */
export interface Box {
  center: Point;
  /** The direction of the text's x axis, in radians clockwise. */
  angle: number;
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function rotatePoint([x, y]: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Lists the corners clockwise from the text's top left. */
export function getCorners(box: Box): OcrBlock['polygon'] {
  const getCorner = (signX: number, signY: number): Point => {
    const offset: Point = [(signX * box.width) / 2, (signY * box.height) / 2];
    const [x, y] = rotatePoint(offset, box.angle);
    return [box.center[0] + x, box.center[1] + y];
  };
  return [
    getCorner(-1, -1),
    getCorner(1, -1),
    getCorner(1, 1),
    getCorner(-1, 1),
  ];
}

/** Measures `points` in a coordinate system whose x axis points along `angle`. */
export function getBounds(points: readonly Point[], angle: number): Bounds {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const point of points) {
    const [x, y] = rotatePoint(point, -angle);
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Returns the smallest box at `angle` that holds `points`. */
export function enclosePoints(points: readonly Point[], angle: number): Box {
  const { left, top, right, bottom } = getBounds(points, angle);
  return {
    center: rotatePoint([(left + right) / 2, (top + bottom) / 2], angle),
    angle,
    width: right - left,
    height: bottom - top,
  };
}

/** Long boxes weigh most, because their angles are the most precise. */
export function getMeanAngle(boxes: readonly Box[]): number {
  return Math.atan2(
    sumBy(boxes, box => box.width ** 2 * Math.sin(box.angle)),
    sumBy(boxes, box => box.width ** 2 * Math.cos(box.angle)),
  );
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return enclosePoints(boxes.flatMap(getCorners), getMeanAngle(boxes));
}

/** Turns the box by 180 degrees; it covers the same pixels. */
export function flipBox(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI };
}
