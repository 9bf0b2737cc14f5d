import { type Box, flipBox } from '../geometry';
import { cropLine, type LineImage } from '../image/cropLine';
import { eraseDotLeaders } from '../image/eraseDotLeaders';
import type { RgbImage } from '../image/RgbImage';
import { EMPTY_READING, type Reading } from './Reading';

const SAMPLE_COUNT = 3;
/** About fifteen Latin letters; a longer sample adds time but no certainty. */
const MAX_SAMPLE_ASPECT_RATIO = 6;

export interface TextLine {
  box: Box;
  image: LineImage;
  /** The best reading of the Tesseract models that were tried. */
  tesseractReading: Reading;
  /** Only lines on which Tesseract is uncertain have one. */
  paddleReading?: Reading;
}

export function createTextLine(photo: RgbImage, box: Box): TextLine {
  return {
    box,
    image: eraseDotLeaders(cropLine(photo, box)),
    tesseractReading: EMPTY_READING,
  };
}

/** Turns the line by 180 degrees, which discards its readings. */
export function flipTextLine({ box, image }: TextLine): TextLine {
  return {
    box: flipBox(box),
    image: eraseDotLeaders({ ...image, pixels: image.pixels.toReversed() }),
    tesseractReading: EMPTY_READING,
  };
}

function cutLineImage({ pixels, width, height }: LineImage): LineImage {
  const cutWidth = Math.min(width, MAX_SAMPLE_ASPECT_RATIO * height);
  const cutPixels = new Uint8Array(cutWidth * height);
  for (let y = 0; y < height; y++) {
    cutPixels.set(
      pixels.subarray(y * width, y * width + cutWidth),
      y * cutWidth,
    );
  }
  return { pixels: cutPixels, width: cutWidth, height };
}

/** Returns the left parts of the longest lines, to find script and orientation. */
export function selectSamples(lines: readonly TextLine[]): TextLine[] {
  return lines
    .toSorted((left, right) => right.box.width - left.box.width)
    .slice(0, SAMPLE_COUNT)
    .map(line => ({ ...line, image: cutLineImage(line.image) }));
}
