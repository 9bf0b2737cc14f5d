import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** Each matches the end of a unit of text, from the largest to the smallest. */
const BOUNDARY_PATTERNS = [
  /\n+/g,
  /[.!?…؟۔।]["'”’»)]*\s+|[。！？][」』”）]*/g,
  /\s+/g,
];

function findCutIndex(text: string, maxChunkLength: number): number {
  // A character boundary depends on the next code point, of up to two units.
  const window = text.slice(0, maxChunkLength + 2);
  const characterBoundaries = Array.from(
    graphemeSegments(window),
    ({ index }) => index,
  ).filter(index => index > 0 && index <= maxChunkLength);
  const validIndexes = new Set(characterBoundaries);

  for (const pattern of BOUNDARY_PATTERNS) {
    const cutIndex = Array.from(
      window.matchAll(pattern),
      match => match.index + match[0].length,
    ).findLast(index => validIndexes.has(index));
    if (cutIndex) return cutIndex;
  }
  return characterBoundaries.at(-1) ?? maxChunkLength;
}

/**
 * Splits `text` after paragraphs, else sentences, else words, else characters.
 * The chunks join to `text`.
 */
export function splitIntoChunks(
  text: string,
  maxChunkLength: number,
): string[] {
  const chunks: string[] = [];
  let remainder = text;
  while (remainder.length > maxChunkLength) {
    const cutIndex = findCutIndex(remainder, maxChunkLength);
    chunks.push(remainder.slice(0, cutIndex));
    remainder = remainder.slice(cutIndex);
  }
  return remainder ? [...chunks, remainder] : chunks;
}
