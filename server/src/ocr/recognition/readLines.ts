import { countLetters } from '../scripts';
import type { PaddleOcr } from './PaddleOcr';
import type { Reading } from './Reading';
import { readWithTesseract } from './tesseract';
import type { TesseractModel } from './tesseractModels';
import type { TextLine } from './TextLine';

const TRUSTED_CONFIDENCE = 0.88;
/** From here on, Tesseract's accents and non-Latin letters are probably real. */
const PLAUSIBLE_CONFIDENCE = 0.6;
/** PP-OCR is several times slower than Tesseract: this bounds it on a dense page. */
const MAX_REREAD_WIDTH = 12_000;

/** PP-OCR reads Simplified Chinese better than Tesseract, and damaged ASCII too. */
function isWorthRereading(
  { text, confidence }: Reading,
  script: string,
): boolean {
  const hasOnlyAsciiLetters = countLetters(text.replace(/[a-z]/gi, '')) === 0;
  if (hasOnlyAsciiLetters) return confidence < TRUSTED_CONFIDENCE;
  return script === 'Hans' || confidence < PLAUSIBLE_CONFIDENCE;
}

function keepBetterReading(line: TextLine, reading: Reading): TextLine {
  return reading.confidence > line.confidence ? { ...line, ...reading } : line;
}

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
  const linesByConfidence = lines
    .map((line, index) => keepBetterReading(line, readings[index]!))
    .toSorted((left, right) => left.confidence - right.confidence);

  const results: TextLine[] = [];
  let rereadWidth = 0;
  for (const line of linesByConfidence) {
    if (
      rereadWidth < MAX_REREAD_WIDTH &&
      isWorthRereading(line, model.script)
    ) {
      rereadWidth += line.image.width;
      results.push(
        keepBetterReading(line, await paddleOcr.readLine(line.image)),
      );
    } else {
      results.push(line);
    }
  }
  return results;
}
