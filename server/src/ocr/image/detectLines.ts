import { type Box, getMeanAngle } from '../geometry';
import type { PaddleOcr } from '../recognition/PaddleOcr';
import { sumBy } from '../statistics';
import { cropLine } from './cropLine';
import { findTextBoxes } from './findTextBoxes';
import { measureSkew } from './measureSkew';
import { resizeImage, type RgbImage, rotateClockwise } from './RgbImage';

const SIDE_MULTIPLE = 32;
/** Time and memory grow with the area, and most photos need no more than this. */
const COARSE_PIXEL_COUNT = 400_000;
const FINE_PIXEL_COUNT = 1_200_000;
/** The model misses or merges lines that are lower than this in its input. */
const MIN_RELIABLE_LINE_HEIGHT = 16;
const MAX_SMALL_TEXT_SHARE = 0.2;
/** Shorter lines have too little baseline to measure; longer ones are level already. */
const MIN_DESKEW_ASPECT_RATIO = 2.5;
const MAX_DESKEW_ASPECT_RATIO = 12;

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

/** In a sideways photo the model would take a column of prices for one line. */
async function detectSideways(
  image: RgbImage,
  scale: number,
  paddleOcr: PaddleOcr,
): Promise<Box[]> {
  const boxes = await detectAtScale(
    await rotateClockwise(image),
    scale,
    paddleOcr,
  );
  return boxes.map(({ center: [x, y], angle, ...size }) => ({
    ...size,
    center: [y, image.height - x],
    angle: angle - Math.PI / 2,
  }));
}

function hasLargeText(boxes: readonly Box[], scale: number): boolean {
  const smallBoxes = boxes.filter(
    box => box.height * scale < MIN_RELIABLE_LINE_HEIGHT,
  );
  return (
    sumBy(smallBoxes, box => box.width) <
    MAX_SMALL_TEXT_SHARE * sumBy(boxes, box => box.width)
  );
}

/** Ascenders and descenders tilt the box of a short line by a few degrees. */
function deskewBox(image: RgbImage, box: Box): Box {
  const aspectRatio = box.width / box.height;
  const isMeasurable =
    aspectRatio >= MIN_DESKEW_ASPECT_RATIO &&
    aspectRatio <= MAX_DESKEW_ASPECT_RATIO;
  const skew = isMeasurable ? measureSkew(cropLine(image, box)) : 0;
  return {
    ...box,
    angle: box.angle + skew,
  };
}

/** Detects at a low resolution, and once more if the text is small or sideways. */
export async function detectLines(
  image: RgbImage,
  paddleOcr: PaddleOcr,
): Promise<Box[]> {
  const coarseScale = getScale(image, COARSE_PIXEL_COUNT);
  let boxes = await detectAtScale(image, coarseScale, paddleOcr);

  const scale = hasLargeText(boxes, coarseScale)
    ? coarseScale
    : getScale(image, FINE_PIXEL_COUNT);
  if (Math.abs(getMeanAngle(boxes)) > Math.PI / 4) {
    boxes = await detectSideways(image, scale, paddleOcr);
  } else if (scale > coarseScale) {
    boxes = await detectAtScale(image, scale, paddleOcr);
  }
  return boxes.map(box => deskewBox(image, box));
}
