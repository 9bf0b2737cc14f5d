import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureReason } from '@/services/ApiError';
import { useFeedback } from './useFeedback';

/** Shows the retry toast once for each `error` that is a timeout or a 429. */
export function useRetryToast(error: unknown, retry: () => void): void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const showRetryToast = useEffectEvent(() => {
    const action = { label: t('actions.retry'), onPress: retry };
    const reason = getFailureReason(error);
    if (reason === 'timeout' || reason === 'request_timeout')
      showToast(t('errors.timeout'), action);
    if (reason === 'rate_limited') showToast(t('errors.busy'), action);
  });
  useEffect(() => showRetryToast(), [error]);
}
