import { type Box, getCorners } from '../geometry';
import type { RgbImage, Size } from './RgbImage';

/** The input height of PP-OCR's recognition and orientation models. */
export const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 4_800;
const MAX_SAMPLES_PER_AXIS = 3;

/** An upright line of dark text on a light background, one byte a pixel. */
export interface LineImage extends Size {
  pixels: Uint8Array;
}

/** Interpolates bilinearly; a position outside the image takes the edge's value. */
function sampleLuminance(image: RgbImage, x: number, y: number): number {
  const { pixels, width, height } = image;
  const clampedX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const clampedY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const fractionX = clampedX - column;
  const fractionY = clampedY - row;
  const topLeft = (row * width + column) * 3;
  const bottomLeft = fractionY > 0 ? topLeft + width * 3 : topLeft;
  const rightStep = fractionX > 0 ? 3 : 0;
  const top =
    getLuminance(pixels, topLeft) * (1 - fractionX) +
    getLuminance(pixels, topLeft + rightStep) * fractionX;
  const bottom =
    getLuminance(pixels, bottomLeft) * (1 - fractionX) +
    getLuminance(pixels, bottomLeft + rightStep) * fractionX;
  return top * (1 - fractionY) + bottom * fractionY;
}

function getLuminance(pixels: Uint8Array, offset: number): number {
  return (
    0.299 * pixels[offset]! +
    0.587 * pixels[offset + 1]! +
    0.114 * pixels[offset + 2]!
  );
}

/** Resamples the box upright, averaging several samples a pixel when it shrinks. */
function rectifyBox(image: RgbImage, box: Box, width: number): Uint8Array {
  const [[originX, originY]] = getCorners(box);
  const sampleCount = Math.min(
    Math.ceil(box.height / LINE_HEIGHT),
    MAX_SAMPLES_PER_AXIS,
  );
  const columnStep = box.width / (width * sampleCount);
  const rowStep = box.height / (LINE_HEIGHT * sampleCount);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  const sums = new Float32Array(width * LINE_HEIGHT);
  for (let row = 0; row < LINE_HEIGHT * sampleCount; row++) {
    const offsetY = (row + 0.5) * rowStep;
    const rowStart = Math.floor(row / sampleCount) * width;
    for (let column = 0; column < width * sampleCount; column++) {
      const offsetX = (column + 0.5) * columnStep;
      const x = originX + offsetX * cosine - offsetY * sine;
      const y = originY + offsetX * sine + offsetY * cosine;
      sums[rowStart + Math.floor(column / sampleCount)]! +=
        sampleLuminance(image, x, y) / sampleCount ** 2;
    }
  }
  return new Uint8Array(sums);
}

function getQuantile(sortedValues: Uint8Array, fraction: number): number {
  return sortedValues[Math.floor(fraction * sortedValues.length)]!;
}

/** Maps the background to white and the text to black, whichever was lighter. */
function normalizeContrast(pixels: Uint8Array): Uint8Array {
  const sortedPixels = pixels.toSorted();
  const darkLevel = getQuantile(sortedPixels, 0.02);
  const lightLevel = getQuantile(sortedPixels, 0.98);
  // The background covers most of a line, so it holds the median.
  const backgroundLevel = getQuantile(sortedPixels, 0.5);
  const isTextDark =
    backgroundLevel - darkLevel >= lightLevel - backgroundLevel;
  const textLevel = isTextDark ? darkLevel : lightLevel;
  const gain = 255 / (backgroundLevel - textLevel || 1);
  const levels = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => (level - textLevel) * gain,
  );
  return pixels.map(level => levels[level]!);
}

/** A line that is wider than `maxWidth` is squeezed. */
export function cropLine(
  image: RgbImage,
  box: Box,
  maxWidth = MAX_LINE_WIDTH,
): LineImage {
  const scaledWidth = Math.ceil((box.width * LINE_HEIGHT) / box.height);
  const width = Math.min(scaledWidth, maxWidth);
  const pixels = normalizeContrast(rectifyBox(image, box, width));
  return { pixels, width, height: LINE_HEIGHT };
}
