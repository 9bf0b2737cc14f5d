import { needsPaddleReading, pickTesseractReading } from './compareReadings';
import type { PaddleOcr } from './PaddleOcr';
import { readWithTesseract } from './tesseract';
import type { TesseractModel } from './tesseractModels';
import type { TextLine } from './TextLine';

/** PP-OCR is several times slower than Tesseract: this bounds it on a dense page. */
const MAX_PADDLE_WIDTH = 10_000;

/** Reads the lines with `model`, then the least certain ones with PP-OCR. */
export async function readLines(
  lines: readonly TextLine[],
  model: TesseractModel,
  paddleOcr: PaddleOcr,
): Promise<TextLine[]> {
  const readings = await readWithTesseract(
    lines.map(line => line.image),
    model,
  );
  const results = lines.map((line, index): TextLine => {
    const reading = pickTesseractReading(
      line.tesseractReading,
      readings[index]!,
    );
    return reading === line.tesseractReading
      ? { ...line }
      : { box: line.box, image: line.image, tesseractReading: reading };
  });

  const uncertainLines = results
    .filter(
      line =>
        !line.paddleReading &&
        needsPaddleReading(line.tesseractReading, model.script),
    )
    .toSorted(
      (left, right) =>
        left.tesseractReading.confidence - right.tesseractReading.confidence,
    );
  let paddleWidth = 0;
  for (const line of uncertainLines) {
    if (paddleWidth > MAX_PADDLE_WIDTH) break;
    paddleWidth += line.image.width;
    line.paddleReading = await paddleOcr.readLine(line.image);
  }
  return results;
}
