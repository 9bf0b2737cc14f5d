import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DictionaryEntry } from '@tolka/contract';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppRuntime } from '@/services/AppRuntime';
import type { DictionaryLookup } from '@/storage/openRepositories';

const MAX_RECENT_LOOKUPS = 30;

function sortNewestFirst(
  lookups: ReadonlyMap<string, DictionaryLookup>,
): DictionaryLookup[] {
  return [...lookups.values()].sort(
    (left, right) => Date.parse(right.fetchedAt) - Date.parse(left.fetchedAt),
  );
}

export function useRecentLookups(): DictionaryLookup[] {
  return sortNewestFirst(useStore(useAppRuntime().lookups.store));
}

/** Looks a word up on the phone, then on the backend, and remembers it. */
export function useWordLookup(word: string): UseQueryResult<DictionaryEntry> {
  const { api, lookups, settings } = useAppRuntime();
  const { reportSaveFailure } = useFeedback();
  const isOnline = useIsOnline();
  const id = word.toLowerCase();
  const query = useQuery({
    queryKey: ['dictionary', id],
    queryFn: ({ signal }) => api.lookUpWord(word, signal),
    initialData: () => lookups.get(id)?.payload,
    enabled: isOnline,
  });

  const rememberLookup = useEffectEvent(async (payload: DictionaryEntry) => {
    if (!settings.store.getState().historyEnabled) return;
    const fetchedAt = new Date().toISOString();
    await lookups.set(id, { word: id, fetchedAt, payload });
    const recent = sortNewestFirst(lookups.store.getState());
    await lookups.remove(
      recent.slice(MAX_RECENT_LOOKUPS).map(lookup => lookup.word),
    );
  });
  useEffect(() => {
    if (query.data) rememberLookup(query.data).catch(reportSaveFailure);
  }, [query.data, reportSaveFailure]);

  return query;
}
