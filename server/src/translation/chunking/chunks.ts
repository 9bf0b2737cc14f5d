import { joinSentences } from './sentences';

/** A space or a line break will join the texts of a chunk. */
const SEPARATOR_LENGTH = 1;

export interface ChunkLimits {
  maxLength: number;
  maxCount?: number;
}

/** Groups consecutive texts. A text over `maxLength` is a chunk of its own. */
export function groupIntoChunks(
  texts: readonly string[],
  { maxLength, maxCount = Infinity }: ChunkLimits,
): string[][] {
  const chunks: string[][] = [];
  let chunkLength = 0;
  for (const text of texts) {
    const chunk = chunks.at(-1);
    chunkLength += SEPARATOR_LENGTH + text.length;
    if (chunk && chunk.length < maxCount && chunkLength <= maxLength) {
      chunk.push(text);
    } else {
      chunks.push([text]);
      chunkLength = text.length;
    }
  }
  return chunks;
}

/** Given only digits or symbols, a model invents words or returns nothing. */
function isTranslatable(segment: string): boolean {
  return /\p{L}/u.test(segment);
}

export function listTranslatableSegments(
  segmentsByLine: readonly string[][],
): string[] {
  return segmentsByLine.flat().filter(isTranslatable);
}

/** Rebuilds the lines from the translations of `listTranslatableSegments`. */
export function assembleLines(
  segmentsByLine: readonly string[][],
  translations: readonly string[],
  targetLanguage: string,
): string[] {
  const remaining = [...translations];
  return segmentsByLine.map(segments => {
    const translatedSegments = segments.flatMap(segment =>
      isTranslatable(segment) ? remaining.splice(0, 1) : segment,
    );
    return joinSentences(translatedSegments, targetLanguage);
  });
}
