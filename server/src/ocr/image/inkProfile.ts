import type { Box } from '../geometry';
import { cropLine, LINE_HEIGHT } from './cropLine';
import type { RgbImage } from './RgbImage';

/** Profiles need few columns, so a long line is squeezed to this width. */
const MAX_PROFILE_WIDTH = 384;
const STRIP_WIDTH = 8;

/** Sums the ink of each row, for each vertical strip of the line. */
export function getStripProfiles(image: RgbImage, box: Box): Float32Array[] {
  const { pixels, width, height } = cropLine(image, box, MAX_PROFILE_WIDTH);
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
export function projectInk(
  strips: readonly Float32Array[],
  drop: number,
): number[] {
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

/** Sums the ink of each of the `LINE_HEIGHT` rows of the box. */
export function getInkProfile(image: RgbImage, box: Box): number[] {
  return projectInk(getStripProfiles(image, box), 0);
}
