import { useTranslation } from 'react-i18next';
import type { TextFile } from '@/device/files';
import { useAppRuntime } from '@/services/AppRuntime';
import { useFeedback } from './useFeedback';

/** Saves a file where the user chooses, and confirms it or reports the failure. */
export function useSaveFile(): (file: TextFile) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useAppRuntime().device;
  const { showToast, reportSaveFailure } = useFeedback();
  return async file => {
    try {
      if (await files.save(file)) showToast(t('toasts.saved'));
    } catch {
      reportSaveFailure();
    }
  };
}
