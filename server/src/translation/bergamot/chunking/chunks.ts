import { joinSentences } from './sentences';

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
    chunkLength += text.length;
    if (chunk && chunk.length < maxCount && chunkLength <= maxLength) {
      chunk.push(text);
    } else {
      chunks.push([text]);
      chunkLength = text.length;
    }
  }
  return chunks;
}

/** Rebuilds the lines from the translations of `segmentsByLine.flat()`. */
export function assembleLines(
  segmentsByLine: readonly string[][],
  translations: readonly string[],
  targetLanguage: string,
): string[] {
  const remaining = [...translations];
  return segmentsByLine.map(segments =>
    joinSentences(remaining.splice(0, segments.length), targetLanguage),
  );
}
