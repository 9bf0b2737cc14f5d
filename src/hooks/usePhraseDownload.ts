import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isTransientFailure } from '@/services/ApiError';
import { useAppRuntime } from '@/services/AppRuntime';
import { downloadPhrases, PHRASE_LANGUAGE } from '@/services/downloadPhrases';
import { useIsOnline } from './useAppStatus';

const MAX_RETRY_COUNT = 2;

/** Saves the whole phrasebook in `target` on the phone, while it is online. */
export function usePhraseDownload(target: string): UseQueryResult<null> {
  const { api, phraseBatches } = useAppRuntime();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['phrases', target],
    async queryFn({ signal }) {
      await downloadPhrases(api, phraseBatches, target, signal);
      return null;
    },
    enabled: isOnline && target !== PHRASE_LANGUAGE,
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && isTransientFailure(error),
  });
}
