import type { Box } from '../geometry';
import type { PaddleOcr } from '../recognition/PaddleOcr';
import { resizeImage, type RgbImage } from './decodeImage';
import { findTextBoxes } from './findTextBoxes';

const SIDE_MULTIPLE = 32;
/** Time and memory grow with the area, and most photos need no more than this. */
const COARSE_PIXEL_COUNT = 400_000;
const FINE_PIXEL_COUNT = 1_200_000;
/** The model misses or merges lines that are lower than this in its input. */
const MIN_RELIABLE_LINE_HEIGHT = 16;
const MAX_SMALL_LINE_SHARE = 0.2;

function getScale(image: RgbImage, maxPixelCount: number): number {
  return Math.min(1, Math.sqrt(maxPixelCount / (image.width * image.height)));
}

async function detectAtScale(
  image: RgbImage,
  scale: number,
  paddleOcr: PaddleOcr,
): Promise<Box[]> {
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / SIDE_MULTIPLE)) * SIDE_MULTIPLE;
  const input = await resizeImage(image, {
    width: scaleSide(image.width),
    height: scaleSide(image.height),
  });
  return findTextBoxes(await paddleOcr.detectText(input), image);
}

/** Detects at a low resolution, and again at a higher one if the text is small. */
export async function detectLines(
  image: RgbImage,
  paddleOcr: PaddleOcr,
): Promise<Box[]> {
  const scale = getScale(image, COARSE_PIXEL_COUNT);
  const boxes = await detectAtScale(image, scale, paddleOcr);
  const smallBoxes = boxes.filter(
    box => box.height * scale < MIN_RELIABLE_LINE_HEIGHT,
  );
  const isReliable = smallBoxes.length < MAX_SMALL_LINE_SHARE * boxes.length;
  if (isReliable || scale === 1) return boxes;
  return detectAtScale(image, getScale(image, FINE_PIXEL_COUNT), paddleOcr);
}
