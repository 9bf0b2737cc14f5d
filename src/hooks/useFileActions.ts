import { useTranslation } from 'react-i18next';
import type { TextFile } from '@/device/files';
import { useAppRuntime } from '@/services/AppRuntime';
import { useFeedback } from './useFeedback';

/** Each action tells the user of its own failure, and never rejects. */
export interface FileActions {
  saveFile(file: TextFile): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const { files } = useAppRuntime().device;
  const { showToast, reportSaveFailure } = useFeedback();
  return {
    saveFile: file =>
      files.save(file).then(isSaved => {
        if (isSaved) showToast(t('toasts.saved'));
      }, reportSaveFailure),
    shareFile: file =>
      files.share(file).catch(() => showToast(t('toasts.shareFailed'))),
  };
}
