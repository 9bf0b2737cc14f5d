import type { Point } from '@tolka/contract';
import { type Box, enclosePoints, flipBox } from '../geometry';
import { sumBy } from '../statistics';
import type { Size } from './RgbImage';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_REGION_PROBABILITY = 0.6;
const MIN_REGION_SIDE = 3;
/** The model marks a shrunken core of each line; this ratio restores its size. */
const UNCLIP_RATIO = 1.8;
/** The shape of a less elongated region does not show its direction. */
const MIN_DIRECTED_ASPECT_RATIO = 2.5;

/** The probability that each pixel belongs to a line of text, row by row. */
export interface ProbabilityMap extends Size {
  probabilities: Float32Array;
}

/** Finds the 4-connected regions of probable text by flood fill. */
function findRegions({
  probabilities,
  width,
  height,
}: ProbabilityMap): Point[][] {
  const isVisited = new Uint8Array(width * height);
  const visitPixel = (x: number, y: number, region: Point[]): void => {
    const index = y * width + x;
    if (x < 0 || x >= width || y < 0 || y >= height || isVisited[index]) return;
    isVisited[index] = 1;
    if (probabilities[index]! > MIN_PIXEL_PROBABILITY) region.push([x, y]);
  };

  const regions: Point[][] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (isVisited[index] || probabilities[index]! <= MIN_PIXEL_PROBABILITY)
      continue;
    const region: Point[] = [];
    visitPixel(index % width, Math.floor(index / width), region);
    // The loop also reaches the pixels that it appends.
    for (const [x, y] of region) {
      visitPixel(x - 1, y, region);
      visitPixel(x + 1, y, region);
      visitPixel(x, y - 1, region);
      visitPixel(x, y + 1, region);
    }
    const probabilitySum = sumBy(
      region,
      ([x, y]) => probabilities[y * width + x]!,
    );
    if (probabilitySum / region.length >= MIN_REGION_PROBABILITY)
      regions.push(region);
  }
  return regions;
}

/** Returns the angle of the principal axis, from the second moments. */
function getPrincipalAngle(points: readonly Point[]): number {
  const meanX = sumBy(points, ([x]) => x) / points.length;
  const meanY = sumBy(points, ([, y]) => y) / points.length;
  const covariance = sumBy(points, ([x, y]) => (x - meanX) * (y - meanY));
  const varianceDifference = sumBy(
    points,
    ([x, y]) => (x - meanX) ** 2 - (y - meanY) ** 2,
  );
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** Averages directions modulo 180 degrees, by doubling their angles. */
function getDominantAngle(boxes: readonly Box[]): number {
  const sine = sumBy(boxes, box => box.width * Math.sin(2 * box.angle));
  const cosine = sumBy(boxes, box => box.width * Math.cos(2 * box.angle));
  return Math.atan2(sine, cosine) / 2;
}

function hasDirection(box: Box): boolean {
  return box.width >= MIN_DIRECTED_ASPECT_RATIO * box.height;
}

function unclipBox(box: Box): Box {
  const width = box.width + 1;
  const height = box.height + 1;
  const margin = (UNCLIP_RATIO * width * height) / (2 * (width + height));
  return { ...box, width: width + 2 * margin, height: height + 2 * margin };
}

/**
 * Returns a box around each line, in the pixels of an image of `imageSize`.
 * The boxes agree in direction, but may all be upside down.
 */
export function findTextBoxes(map: ProbabilityMap, imageSize: Size): Box[] {
  const scaleX = imageSize.width / map.width;
  const scaleY = imageSize.height / map.height;
  const regions = findRegions(map)
    .map(region =>
      region.map(([x, y]): Point => [(x + 0.5) * scaleX, (y + 0.5) * scaleY]),
    )
    .map(points => ({
      points,
      box: enclosePoints(points, getPrincipalAngle(points)),
    }))
    .filter(({ box }) => box.height / scaleY + 1 >= MIN_REGION_SIDE);
  const pageAngle = getDominantAngle(
    regions.map(({ box }) => box).filter(hasDirection),
  );
  return regions.map(({ points, box }) => {
    if (!hasDirection(box)) return unclipBox(enclosePoints(points, pageAngle));
    return unclipBox(Math.cos(box.angle - pageAngle) < 0 ? flipBox(box) : box);
  });
}
