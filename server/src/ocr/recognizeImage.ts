import type { OcrBlock, OcrResponse } from '@tolka/contract';
import { getCorners } from './geometry';
import { decodeImage } from './image/decodeImage';
import { detectLines } from './image/detectLines';
import { arrangeText } from './layout/arrangeText';
import type { PaddleOcr } from './recognition/PaddleOcr';
import { recognizeLines } from './recognition/recognizeLines';
import { unifyArabicLetters } from './recognition/unifyArabicLetters';
import type { OcrJob } from './workerProtocol';

/** The whole pipeline. It blocks the event loop, so only the worker calls it. */
export async function recognizeImage(
  { file, language, models }: OcrJob,
  paddleOcr: PaddleOcr,
): Promise<OcrResponse> {
  const { image, originalSize } = await decodeImage(file);
  const boxes = await detectLines(image, paddleOcr);
  const lines = await recognizeLines(image, boxes, models, paddleOcr);

  const blocks = arrangeText(unifyArabicLetters(lines, language)).map(
    ({ text, box }) => {
      const polygon = getCorners(box).map(([x, y]) => [
        Math.round((x * originalSize.width) / image.width),
        Math.round((y * originalSize.height) / image.height),
      ]);
      return { text, polygon } as OcrBlock;
    },
  );
  const text = blocks.map(block => block.text).join('\n');
  return { text, blocks, ...originalSize };
}
