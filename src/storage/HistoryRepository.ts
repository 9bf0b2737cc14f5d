import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { Collection } from './Collection';
import {
  getSourceLanguage,
  type HistoryEntry,
  historyEntrySchema,
  type Translation,
} from './historyEntry';
import type { KeyValueStorage } from './KeyValueStorage';

/** A repeat of a translation within this time updates its entry. */
const REPEAT_WINDOW_MS = 60_000;

export interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  entries: readonly HistoryEntry[];
}

function sortNewestFirst(entries: HistoryEntry[]): HistoryEntry[] {
  return entries.sort(({ createdAt: left }, { createdAt: right }) => {
    if (left === right) return 0;
    return left > right ? -1 : 1;
  });
}

/** A phrase keeps one entry for good; a conversation one for each session. */
function isRepeatOf(entry: HistoryEntry, translation: Translation): boolean {
  if (entry.conversation || translation.conversation) {
    return entry.conversation?.id === translation.conversation?.id;
  }
  const isPhrase = translation.mode === 'phrase';
  return (
    entry.sourceText === translation.sourceText &&
    entry.targetLang === translation.targetLang &&
    getSourceLanguage(entry) === getSourceLanguage(translation) &&
    (entry.mode === 'phrase') === isPhrase &&
    (isPhrase || Date.now() - Date.parse(entry.createdAt) <= REPEAT_WINDOW_MS)
  );
}

/** Runs changes in order; `store` shows each once it has been written. */
export class HistoryRepository {
  readonly store = createStore<HistoryState>(() => ({
    status: 'loading',
    entries: [],
  }));

  private readonly collection: Collection<HistoryEntry>;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.collection = new Collection(storage, 'history', historyEntrySchema);
  }

  load(): Promise<void> {
    return this.enqueue(async () => {
      try {
        const entriesById = await this.collection.readAll();
        const entries = sortNewestFirst([...entriesById.values()]);
        this.store.setState({ status: 'ready', entries });
      } catch {
        this.store.setState({ status: 'failed' });
      }
    });
  }

  /** Adds the translation, or updates the entry that it repeats. */
  record(translation: Translation): Promise<HistoryEntry> {
    return this.enqueue(async entries => {
      const repeated = entries.find(entry => isRepeatOf(entry, translation));
      const id = repeated?.id ?? createUuid();
      const { conversation } = translation;
      const entry: HistoryEntry = {
        ...translation,
        id,
        starred: repeated?.starred ?? false,
        createdAt: new Date().toISOString(),
        conversation: conversation && {
          ...conversation,
          savedAsTranslationId: id,
        },
      };
      await this.writeEntries([entry]);
      return entry;
    });
  }

  setStarred(id: string, starred: boolean): Promise<void> {
    return this.enqueue(async entries => {
      const entry = entries.find(candidate => candidate.id === id);
      if (entry) await this.writeEntries([{ ...entry, starred }]);
    });
  }

  /** Adds the entries whose ids are new, and returns their count. */
  merge(candidates: readonly HistoryEntry[]): Promise<number> {
    return this.enqueue(async entries => {
      const newEntries = new Map(candidates.map(entry => [entry.id, entry]));
      for (const { id } of entries) newEntries.delete(id);
      await this.writeEntries([...newEntries.values()]);
      return newEntries.size;
    });
  }

  /** Returns the removed entries, which `merge` can restore. */
  remove(predicate: (entry: HistoryEntry) => boolean): Promise<HistoryEntry[]> {
    return this.enqueue(async entries => {
      const removed = entries.filter(predicate);
      await this.collection.remove(removed.map(entry => entry.id));
      this.store.setState({
        entries: entries.filter(entry => !predicate(entry)),
      });
      return removed;
    });
  }

  private async writeEntries(changed: HistoryEntry[]): Promise<void> {
    const changedById = new Map(changed.map(entry => [entry.id, entry]));
    await this.collection.write([...changedById]);
    const unchanged = this.store
      .getState()
      .entries.filter(entry => !changedById.has(entry.id));
    this.store.setState({
      entries: sortNewestFirst([...changed, ...unchanged]),
    });
  }

  private enqueue<Result>(
    operation: (entries: readonly HistoryEntry[]) => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(() =>
      operation(this.store.getState().entries),
    );
    // The caller handles the failure; the next operation still has to run.
    this.lastOperation = result.catch(() => {});
    return result;
  }
}
