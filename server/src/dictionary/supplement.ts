import { PARTS_OF_SPEECH } from '@tolka/contract';
import { z } from 'zod';
import { readDataTable } from './readDataTable';
import type { Sense } from './Sense';
import { normalizeWord } from './spelling';

const FILE_NAMES = ['function-words', 'contractions', 'modern-words'];

const textSchema = z.string().min(1);
const rowSchema = z
  .tuple([
    textSchema,
    z.string(),
    z.enum(PARTS_OF_SPEECH),
    textSchema,
    textSchema,
    z.string().optional(),
  ])
  .transform(
    ([word, phonetic, partOfSpeech, definition, example, synonyms]): Sense => ({
      word,
      phonetic: phonetic || undefined,
      partOfSpeech,
      definition,
      example,
      synonyms: synonyms?.split(', ') ?? [],
      frequency: Infinity,
    }),
  );

/** The model-written senses of words that WordNet lacks or misleads on, by normalized word. */
export type Supplement = ReadonlyMap<string, Sense[]>;

export async function loadSupplement(): Promise<Supplement> {
  const supplement = new Map<string, Sense[]>();
  for (const fileName of FILE_NAMES) {
    for (const sense of await readDataTable(fileName, rowSchema)) {
      const key = normalizeWord(sense.word);
      supplement.set(key, [...(supplement.get(key) ?? []), sense]);
    }
  }
  return supplement;
}
