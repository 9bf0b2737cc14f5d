import {
  dictionaryEntrySchema,
  ENGINE_NAMES,
  languagesResponseSchema,
  type ServedLanguage,
} from '@tolka/contract';
import { z } from 'zod';
import { Collection } from './Collection';
import { conversationSessionSchema } from './historyEntry';
import { HistoryRepository } from './HistoryRepository';
import type { KeyValueStorage } from './KeyValueStorage';
import { PersistentMap } from './PersistentMap';
import { ensureSchemaVersion } from './schemaVersion';
import { SettingsRepository } from './SettingsRepository';

const dictionaryLookupSchema = z.object({
  word: z.string(),
  fetchedAt: z.iso.datetime(),
  payload: dictionaryEntrySchema,
});
export type DictionaryLookup = z.infer<typeof dictionaryLookupSchema>;

const phraseBatchSchema = z.object({
  fetchedAt: z.iso.datetime(),
  engine: z.enum(ENGINE_NAMES).nullable(),
  textByPhraseId: z.record(z.string(), z.string()),
});
export type PhraseBatch = z.infer<typeof phraseBatchSchema>;

const reloadSnapshotSchema = z.object({
  drafts: z.record(z.string(), z.string()),
  conversation: conversationSessionSchema.nullable(),
  shouldReopenSettings: z.boolean(),
});
type ReloadSnapshot = z.infer<typeof reloadSnapshotSchema>;

export interface Repositories {
  settings: SettingsRepository;
  history: HistoryRepository;
  /** By the word that was searched for. */
  lookups: PersistentMap<DictionaryLookup>;
  /** By `<targetLang>/<category>`. */
  phraseBatches: PersistentMap<PhraseBatch>;
  /** The backend's last language list, under `served`. */
  languages: PersistentMap<ServedLanguage[]>;
  /** What is only in memory, under `pending`, while the app reloads. */
  reloadSnapshots: PersistentMap<ReloadSnapshot>;
}

/** Resolves once all but the history, which can be large, has been read. */
export async function openRepositories(
  storage: KeyValueStorage,
  preferredLocales: readonly string[],
): Promise<Repositories> {
  const openMap = <Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): Promise<PersistentMap<Value>> =>
    PersistentMap.open(new Collection(storage, name, schema));

  await ensureSchemaVersion(storage);
  const [settings, lookups, phraseBatches, languages, reloadSnapshots] =
    await Promise.all([
      SettingsRepository.open(storage, preferredLocales),
      openMap('lookup', dictionaryLookupSchema),
      openMap('phrases', phraseBatchSchema),
      openMap('languages', languagesResponseSchema),
      openMap('reload', reloadSnapshotSchema),
    ]);
  const history = new HistoryRepository(storage);
  void history.load();
  return {
    settings,
    history,
    lookups,
    phraseBatches,
    languages,
    reloadSnapshots,
  };
}
