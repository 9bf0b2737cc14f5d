import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OcrResponse } from '@tolka/contract';
import { useIsOnline } from '@/hooks/useAppStatus';
import { useAppRuntime } from '@/services/AppRuntime';

/** An upload can keep failing while /health answers; then the user retries. */
const MAX_AUTOMATIC_ATTEMPTS = 2;

export function usePhotoRecognition(
  photoUri: string,
  language: string,
): UseQueryResult<OcrResponse> {
  const { api, device } = useAppRuntime();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['ocr', photoUri, language],
    queryFn: async ({ signal }) =>
      api.recognizeText(
        await device.files.readBytes(photoUri),
        language,
        signal,
      ),
    enabled: ({ state }) =>
      isOnline && state.errorUpdateCount < MAX_AUTOMATIC_ATTEMPTS,
  });
}
