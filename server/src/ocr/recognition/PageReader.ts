import type { Box } from '../geometry';

import type { RgbImage } from '../image/RgbImage';
import {
  getBestReading,
  isOpenToScript,
  needsPaddleReading,
  pickTesseractReading,
} from './compareReadings';
import type { PaddleOcr } from './PaddleOcr';
import type { Reading } from './Reading';
import { readWithTesseract } from './tesseract';
import type { TesseractModel } from './tesseractModels';
import { createTextLine, flipTextLine, type TextLine } from './TextLine';

/** Bounds the time of a second reading on a dense page, in pixels of line width. */
const MAX_REREAD_WIDTH = 10_000;
const MAX_RETRY_CONFIDENCE = 0.75;
/** Narrower boxes that stay unread are mostly icons. */
const MIN_RETRY_ASPECT_RATIO = 1.5;
/** In line heights. */
const RETRY_PADDING = 0.3;

/** Returns the least certain of `lines`, up to `MAX_REREAD_WIDTH`. */
function selectForRereading(lines: readonly TextLine[]): TextLine[] {
  let totalWidth = 0;
  return lines
    .toSorted(
      (left, right) =>
        left.tesseractReading.confidence - right.tesseractReading.confidence,
    )
    .filter(line => (totalWidth += line.image.width) <= MAX_REREAD_WIDTH);
}

function padBox(box: Box): Box {
  const padding = RETRY_PADDING * box.height;
  return { ...box, width: box.width + padding, height: box.height + padding };
}

function updateReadings(
  lines: readonly TextLine[],
  readings: readonly Reading[],
): void {
  for (const [index, line] of lines.entries()) {
    line.tesseractReading = pickTesseractReading(
      line.tesseractReading,
      readings[index]!,
    );
  }
}

/** Holds the lines of one photo, and improves their readings step by step. */
export class PageReader {
  lines: readonly TextLine[];
  readonly usedModels: TesseractModel[] = [];

  constructor(
    private readonly photo: RgbImage,
    boxes: readonly Box[],
    private readonly paddleOcr: PaddleOcr,
  ) {
    this.lines = boxes.map(box => createTextLine(photo, box));
  }

  /** Turns every line by 180 degrees and starts over. */
  flipLines(): void {
    this.lines = this.lines.map(flipTextLine);
    this.usedModels.length = 0;
  }

  /** Reads with `model` what an earlier model left open, then the doubtful lines with PP-OCR. */
  async readLines(model: TesseractModel): Promise<void> {
    this.usedModels.push(model);
    const openLines = this.lines.filter(line =>
      isOpenToScript(line, model.script),
    );
    updateReadings(
      openLines,
      await readWithTesseract(
        openLines.map(line => line.image),
        model,
      ),
    );

    const doubtfulLines = openLines.filter(
      line =>
        !line.paddleReading &&
        needsPaddleReading(line.tesseractReading, model.script),
    );
    for (const line of selectForRereading(doubtfulLines)) {
      line.paddleReading = await this.paddleOcr.readLine(line.image);
    }
  }

  /** A larger crop restores marks that the box cut off, and Tesseract fits a new baseline. */
  async retryDoubtfulLines(): Promise<void> {
    const model = this.usedModels.at(-1);
    if (!model) return;
    const doubtfulLines = selectForRereading(
      this.lines.filter(
        line =>
          getBestReading(line).confidence < MAX_RETRY_CONFIDENCE &&
          line.box.width >= MIN_RETRY_ASPECT_RATIO * line.box.height,
      ),
    );
    const images = doubtfulLines.map(
      ({ box }) => createTextLine(this.photo, padBox(box)).image,
    );
    updateReadings(doubtfulLines, await readWithTesseract(images, model));
  }
}
