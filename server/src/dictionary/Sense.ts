import type { PartOfSpeech } from '@tolka/contract';

/** For each part of speech of an entry. */
export const MAX_SENSE_COUNT = 10;

export interface Sense {
  /** As written in this sense: `Turkey` or `turkey`. */
  word: string;
  partOfSpeech: PartOfSpeech;
  /** A sentence. */
  definition: string;
  example: string | null;
  synonyms: string[];
  /** Occurrences in WordNet's tagged corpus; infinite for the supplement. */
  frequency: number;
  phonetic?: string;
}

export function sumFrequencies(senses: readonly Sense[]): number {
  return senses.reduce((sum, sense) => sum + sense.frequency, 0);
}
