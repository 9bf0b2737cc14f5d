import { type Box, rotatePoint } from '../geometry';
import { maxBy } from '../statistics';
import { LINE_HEIGHT } from './cropLine';
import { getInkProfile, getStripProfiles, projectInk } from './inkProfile';
import type { RgbImage } from './RgbImage';

/** From -5 to 5 degrees. It leaves out 0, which no interpolation blurs and so would always win. */
const SKEW_CANDIDATES = Array.from(
  { length: 40 },
  (_, index) => ((index - 19.5) / 4) * (Math.PI / 180),
);
/** Shorter lines have too little baseline to measure; longer ones are level already. */
const MIN_DESKEW_ASPECT_RATIO = 2.5;
const MAX_DESKEW_ASPECT_RATIO = 12;

/** In a shorter line, one descender has as much ink as an adjacent line. */
const MIN_TRIM_ASPECT_RATIO = 6;
const EDGE_ROW_COUNT = 2;
const MAX_TRIMMED_ROW_COUNT = LINE_HEIGHT / 3;
/** Relative to the darkest row; accents and vowel marks have less ink than this. */
const MIN_FOREIGN_INK = 0.15;

const MARGIN_ROW_COUNT = 8;
/** Relative to the darkest row. */
const MIN_MARK_INK = 0.04;
const MAX_MARK_INK = 0.4;

/** A level baseline shows as a step in the profile. */
function getSharpness(profile: readonly number[]): number {
  return profile.reduce(
    (sum, ink, y) => sum + (ink - (profile[y - 1] ?? 0)) ** 2,
    0,
  );
}

/** Counts the rows at the start of `profile` that hold a frame or an adjacent line. */
function countForeignRows(profile: readonly number[]): number {
  const margin = profile.slice(0, MAX_TRIMMED_ROW_COUNT);
  const gapIndex = margin.indexOf(Math.min(...margin));
  const edgeInk = Math.max(...margin.slice(0, EDGE_ROW_COUNT));
  const isForeign =
    edgeInk >= MIN_FOREIGN_INK * Math.max(...profile) &&
    margin[gapIndex]! < edgeInk / 2;
  return isForeign ? gapIndex : 0;
}

/** Counts the rows of the margin at the start of `profile` that hold the line's own marks. */
function countMarkRows(profile: readonly number[]): number {
  const maxInk = Math.max(...profile);
  const margin = profile.slice(0, MARGIN_ROW_COUNT);
  const firstInkIndex = margin.findIndex(ink => ink > MIN_MARK_INK * maxInk);
  // An adjacent line reaches the outer edge, and a frame is as dark as the text.
  const hasMarks =
    firstInkIndex > 0 && Math.max(...margin) < MAX_MARK_INK * maxInk;
  return hasMarks ? MARGIN_ROW_COUNT - firstInkIndex + 1 : 0;
}

/** Moves the top and bottom edges outwards, or inwards for a negative distance. */
function moveEdges(box: Box, topDistance: number, bottomDistance: number): Box {
  const [shiftX, shiftY] = rotatePoint(
    [0, (bottomDistance - topDistance) / 2],
    box.angle,
  );
  return {
    ...box,
    center: [box.center[0] + shiftX, box.center[1] + shiftY],
    height: box.height + topDistance + bottomDistance,
  };
}

/** Ascenders and descenders tilt the box of a short line by a few degrees. */
function levelBox(image: RgbImage, box: Box): Box {
  const aspectRatio = box.width / box.height;
  if (
    aspectRatio < MIN_DESKEW_ASPECT_RATIO ||
    aspectRatio > MAX_DESKEW_ASPECT_RATIO
  )
    return box;
  const strips = getStripProfiles(image, box);
  const skew = maxBy(SKEW_CANDIDATES, angle =>
    getSharpness(projectInk(strips, angle * aspectRatio * LINE_HEIGHT)),
  );
  return { ...box, angle: box.angle + (skew ?? 0) };
}

/** The box of small text overlaps the adjacent lines. */
function trimBox(image: RgbImage, box: Box): Box {
  if (box.width < MIN_TRIM_ASPECT_RATIO * box.height) return box;
  const profile = getInkProfile(image, box);
  const rowHeight = box.height / LINE_HEIGHT;
  return moveEdges(
    box,
    -countForeignRows(profile) * rowHeight,
    -countForeignRows(profile.toReversed()) * rowHeight,
  );
}

/** The box of large text cuts off accents, dots and vowel marks. */
function growBox(image: RgbImage, box: Box): Box {
  const rowHeight = box.height / (LINE_HEIGHT - 2 * MARGIN_ROW_COUNT);
  const profile = getInkProfile(image, {
    ...box,
    height: LINE_HEIGHT * rowHeight,
  });
  return moveEdges(
    box,
    countMarkRows(profile) * rowHeight,
    countMarkRows(profile.toReversed()) * rowHeight,
  );
}

/** Fits a detected box to the ink of its line. */
export function refineBox(image: RgbImage, box: Box): Box {
  return trimBox(image, growBox(image, levelBox(image, box)));
}
