import {
  PHRASE_CATEGORIES,
  type PhraseCategory,
  PHRASES,
} from '@tolka/contract';
import type { PhraseBatch } from '@/storage/openRepositories';
import type { PersistentMap } from '@/storage/PersistentMap';
import { ApiError } from './ApiError';
import type { TranslationApi } from './TranslationApi';

export const PHRASE_LANGUAGE = 'en';

/** After this time a batch is fetched again, to pick up corrections. */
const MAX_BATCH_AGE_MS = 30 * 24 * 60 * 60_000;

/** Emergencies come first, in case the connection is lost on the way. */
const DOWNLOAD_ORDER = new Set<PhraseCategory>([
  'emergencies',
  'health',
  ...PHRASE_CATEGORIES,
]);

export function getBatchId(target: string, category: PhraseCategory): string {
  return `${target}/${category}`;
}

/** Translates and stores each category that is missing or old, one request each. */
export async function downloadPhrases(
  api: TranslationApi,
  batches: PersistentMap<PhraseBatch>,
  target: string,
  signal: AbortSignal,
): Promise<void> {
  for (const category of DOWNLOAD_ORDER) {
    const batchId = getBatchId(target, category);
    const stored = batches.get(batchId);
    const phrases = PHRASES.filter(phrase => phrase.category === category);
    const isCurrent =
      stored &&
      Date.now() - Date.parse(stored.fetchedAt) < MAX_BATCH_AGE_MS &&
      phrases.every(phrase => phrase.id in stored.textByPhraseId);
    if (isCurrent) continue;

    const text = phrases.map(phrase => phrase.englishText).join('\n');
    const { result, engine } = await api.translate(
      { text, source: PHRASE_LANGUAGE, target },
      signal,
    );
    const lines = result.split('\n');
    if (lines.length !== phrases.length) {
      throw new ApiError({ type: 'invalidResponse' });
    }
    await batches.set(batchId, {
      engine,
      fetchedAt: new Date().toISOString(),
      textByPhraseId: Object.fromEntries(
        phrases.map((phrase, index) => [phrase.id, lines[index] as string]),
      ),
    });
  }
}
