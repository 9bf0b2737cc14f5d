import { type Box, flipBox } from '../geometry';
import { cropLine, type LineImage } from '../image/cropLine';
import type { RgbImage } from '../image/decodeImage';
import type { Reading } from './Reading';

const SAMPLE_COUNT = 3;
/** About fifteen Latin letters; a longer sample adds time but no certainty. */
const MAX_SAMPLE_ASPECT_RATIO = 8;

/** A detected line with its best reading so far. */
export interface TextLine extends Reading {
  box: Box;
  image: LineImage;
}

export function createTextLine(photo: RgbImage, box: Box): TextLine {
  return { box, image: cropLine(photo, box), text: '', confidence: 0 };
}

/** Turns the line by 180 degrees, which discards its reading. */
export function flipTextLine({ box, image }: TextLine): TextLine {
  const flippedImage = { ...image, pixels: image.pixels.toReversed() };
  return { box: flipBox(box), image: flippedImage, text: '', confidence: 0 };
}

/** Returns the middle parts of the longest lines, to find script and orientation. */
export function selectSamples(
  photo: RgbImage,
  lines: readonly TextLine[],
): TextLine[] {
  return lines
    .toSorted((left, right) => right.box.width - left.box.width)
    .slice(0, SAMPLE_COUNT)
    .map(({ box }) => {
      const width = Math.min(box.width, MAX_SAMPLE_ASPECT_RATIO * box.height);
      return createTextLine(photo, { ...box, width });
    });
}
