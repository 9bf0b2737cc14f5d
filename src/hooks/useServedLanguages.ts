import { useQuery } from '@tanstack/react-query';
import { LANGUAGES, type ServedLanguage } from '@tolka/contract';
import { useAppRuntime } from '@/services/AppRuntime';
import { useIsInForeground, useIsOnline } from './useAppStatus';

const STORAGE_ID = 'served';
const REFRESH_INTERVAL_MS = 5 * 60_000;

/** Stands in until the backend has been reached for the first time. */
const BUNDLED_LANGUAGES: ServedLanguage[] = LANGUAGES.map(
  ({ code, name, nativeName }) => ({
    code,
    name,
    nativeName,
    ttsAvailable: true,
    sttAvailable: true,
    phrasebookOnly: false,
  }),
);

export function useServedLanguages(): readonly ServedLanguage[] {
  const { api, languages } = useAppRuntime();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const { data } = useQuery({
    queryKey: ['languages'],
    async queryFn({ signal }) {
      const servedLanguages = await api.listLanguages(signal);
      // The stored list is only a cache, so a failed write loses nothing.
      await languages.set(STORAGE_ID, servedLanguages).catch(() => {});
      return servedLanguages;
    },
    enabled: isOnline && isInForeground,
    staleTime: REFRESH_INTERVAL_MS,
  });
  return data ?? languages.get(STORAGE_ID) ?? BUNDLED_LANGUAGES;
}

export function useServedLanguage(
  code: string | null | undefined,
): ServedLanguage | undefined {
  return useServedLanguages().find(language => language.code === code);
}
