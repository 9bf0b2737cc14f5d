import { type Box, rotatePoint } from '../geometry';
import { maxBy } from '../statistics';
import { cropLine, LINE_HEIGHT, type LineImage } from './cropLine';
import type { RgbImage } from './RgbImage';

/** Ink profiles need few columns, so a long line is squeezed to this width. */
const MAX_PROFILE_WIDTH = 384;
const STRIP_WIDTH = 8;

const MAX_SKEW_DEGREES = 5;
const SKEW_STEP_DEGREES = 0.25;
/** Shorter lines have too little baseline to measure; longer ones are level already. */
const MIN_DESKEW_ASPECT_RATIO = 2.5;
const MAX_DESKEW_ASPECT_RATIO = 12;

/** In a shorter line, one descender has as much ink as an adjacent line. */
const MIN_TRIM_ASPECT_RATIO = 6;
const EDGE_ROW_COUNT = 2;
const MAX_TRIMMED_ROW_COUNT = LINE_HEIGHT / 3;
/** Relative to the darkest row; accents and vowel marks have less ink than this. */
const MIN_FOREIGN_INK = 0.15;

/** Sums the ink of each row, for each vertical strip of the line. */
function getStripProfiles({
  pixels,
  width,
  height,
}: LineImage): Float32Array[] {
  const stripCount = Math.ceil(width / STRIP_WIDTH);
  const profiles = Array.from(
    { length: stripCount },
    () => new Float32Array(height),
  );
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      profiles[Math.floor(x / STRIP_WIDTH)]![y]! +=
        255 - pixels[y * width + x]!;
    }
  }
  return profiles;
}

/** Adds up the strips along a slope that descends by `drop` rows over the whole line. */
function projectInk(strips: readonly Float32Array[], drop: number): number[] {
  const profile = new Array<number>(LINE_HEIGHT).fill(0);
  for (const [index, strip] of strips.entries()) {
    const offset = ((index + 0.5) / strips.length - 0.5) * drop;
    const rowOffset = Math.floor(offset);
    const fraction = offset - rowOffset;
    for (let y = 0; y < LINE_HEIGHT; y++) {
      profile[y]! +=
        (strip[y + rowOffset] ?? 0) * (1 - fraction) +
        (strip[y + rowOffset + 1] ?? 0) * fraction;
    }
  }
  return profile;
}

/** A level baseline shows as a step in the profile. */
function getSharpness(profile: readonly number[]): number {
  return profile.reduce(
    (sum, ink, y) => sum + (ink - (profile[y - 1] ?? 0)) ** 2,
    0,
  );
}

function listSkewCandidates(aspectRatio: number): number[] {
  if (
    aspectRatio < MIN_DESKEW_ASPECT_RATIO ||
    aspectRatio > MAX_DESKEW_ASPECT_RATIO
  )
    return [0];
  const stepCount = MAX_SKEW_DEGREES / SKEW_STEP_DEGREES;
  // The half step leaves out 0, which no interpolation blurs and so would always win.
  return Array.from(
    { length: 2 * stepCount },
    (_, index) =>
      ((index - stepCount + 0.5) * SKEW_STEP_DEGREES * Math.PI) / 180,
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

/**
 * Fits a detected box to its text. Ascenders and descenders tilt the box of a
 * short line by a few degrees, and the box of small text overlaps its neighbors.
 */
export function refineBox(image: RgbImage, box: Box): Box {
  const aspectRatio = box.width / box.height;
  const strips = getStripProfiles(cropLine(image, box, MAX_PROFILE_WIDTH));
  const getProfile = (angle: number): number[] =>
    projectInk(strips, angle * aspectRatio * LINE_HEIGHT);
  const skew =
    maxBy(listSkewCandidates(aspectRatio), angle =>
      getSharpness(getProfile(angle)),
    ) ?? 0;

  if (aspectRatio < MIN_TRIM_ASPECT_RATIO)
    return { ...box, angle: box.angle + skew };

  const profile = getProfile(skew);
  const topTrim = (countForeignRows(profile) * box.height) / LINE_HEIGHT;
  const bottomTrim =
    (countForeignRows(profile.toReversed()) * box.height) / LINE_HEIGHT;
  const [shiftX, shiftY] = rotatePoint(
    [0, (topTrim - bottomTrim) / 2],
    box.angle,
  );
  return {
    center: [box.center[0] + shiftX, box.center[1] + shiftY],
    angle: box.angle + skew,
    width: box.width,
    height: box.height - topTrim - bottomTrim,
  };
}
