import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';

export interface PhotoTask {
  isRunning: boolean;
  runTask(task: () => Promise<void>): void;
}

/** Runs a step that opens or edits the photo, and reports its failure. */
export function usePhotoTask(): PhotoTask {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { isPending, mutate } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    networkMode: 'always',
    onError: () => showToast(t('camera.photoFailed')),
  });
  return { isRunning: isPending, runTask: mutate };
}
