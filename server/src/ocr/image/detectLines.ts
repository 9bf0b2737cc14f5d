import { type Box, getMeanAngle } from '../geometry';
import type { PaddleOcr } from '../recognition/PaddleOcr';
import { sumBy } from '../statistics';
import { findTextBoxes, type ProbabilityMap } from './findTextBoxes';
import { refineBox } from './refineBox';
import { resizeImage, type RgbImage, rotateClockwise } from './RgbImage';

const SIDE_MULTIPLE = 32;
/** Time grows with the area, and most photos need no more than this. */
const COARSE_PIXEL_COUNT = 400_000;
const FINE_PIXEL_COUNT = 1_200_000;
const MAX_BAND_PIXEL_COUNT = 450_000;
const BAND_OVERLAP = SIDE_MULTIPLE;
/** The model misses or merges lines that are lower than this in its input. */
const MIN_RELIABLE_LINE_HEIGHT = 20;
const MAX_SMALL_TEXT_SHARE = 0.2;

function getScale(image: RgbImage, maxPixelCount: number): number {
  return Math.min(1, Math.sqrt(maxPixelCount / (image.width * image.height)));
}

/** The model's memory grows with its input, so a large image is cut into bands. */
async function detectInBands(
  image: RgbImage,
  paddleOcr: PaddleOcr,
): Promise<ProbabilityMap> {
  const { pixels, width, height } = image;
  const bandCount = Math.ceil((width * height) / MAX_BAND_PIXEL_COUNT);
  const bandHeight =
    Math.ceil(height / bandCount / SIDE_MULTIPLE) * SIDE_MULTIPLE;
  const probabilities = new Float32Array(width * height);
  for (let top = 0; top < height; top += bandHeight) {
    const inputTop = Math.max(0, top - BAND_OVERLAP);
    const inputBottom = Math.min(height, top + bandHeight + BAND_OVERLAP);
    const bandProbabilities = await paddleOcr.detectText({
      pixels: pixels.subarray(3 * inputTop * width, 3 * inputBottom * width),
      width,
      height: inputBottom - inputTop,
    });
    // The next band overwrites this band's lower overlap.
    probabilities.set(
      bandProbabilities.subarray((top - inputTop) * width),
      top * width,
    );
  }
  return { probabilities, width, height };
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
  return findTextBoxes(await detectInBands(input, paddleOcr), image);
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

/** Detects at a low resolution, and again if the text is sideways or small. */
export async function detectLines(
  image: RgbImage,
  paddleOcr: PaddleOcr,
): Promise<Box[]> {
  const coarseScale = getScale(image, COARSE_PIXEL_COUNT);
  let boxes = await detectAtScale(image, coarseScale, paddleOcr);

  const isSideways = Math.abs(getMeanAngle(boxes)) > Math.PI / 4;
  if (isSideways) boxes = await detectSideways(image, coarseScale, paddleOcr);

  if (coarseScale < 1 && !hasLargeText(boxes, coarseScale)) {
    const detectBoxes = isSideways ? detectSideways : detectAtScale;
    boxes = await detectBoxes(
      image,
      getScale(image, FINE_PIXEL_COUNT),
      paddleOcr,
    );
  }
  return boxes.map(box => refineBox(image, box));
}
