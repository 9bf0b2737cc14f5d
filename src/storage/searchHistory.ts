import { normalizeForSearch } from '../text/normalizeForSearch';
import type { HistoryEntry } from './historyEntry';

/** Entries are immutable, so each one is normalized only once. */
const searchTextByEntry = new WeakMap<HistoryEntry, string>();

function getSearchText(entry: HistoryEntry): string {
  const { sourceText, resultText, fileName } = entry;
  const searchText =
    searchTextByEntry.get(entry) ??
    normalizeForSearch(`${sourceText}\n${resultText}\n${fileName ?? ''}`);
  searchTextByEntry.set(entry, searchText);
  return searchText;
}

/** Normalizes the entries ahead of time, so that the first search is fast too. */
export function indexHistory(entries: readonly HistoryEntry[]): void {
  entries.forEach(getSearchText);
}

/** Keeps the entries that hold every word of `query`. */
export function searchHistory(
  entries: readonly HistoryEntry[],
  query: string,
): readonly HistoryEntry[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(entry => {
    const searchText = getSearchText(entry);
    return words.every(word => searchText.includes(word));
  });
}
