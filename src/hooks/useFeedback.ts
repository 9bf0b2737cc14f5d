import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import type { DialogContent } from '@/components/Dialog';
import { useAppRuntime } from '@/services/AppRuntime';

export interface Feedback {
  showToast(message: string, action?: Action): void;
  showDialog(dialog: DialogContent): void;
  /** The rejection handler for every write to the phone's storage. */
  reportSaveFailure(): void;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { ui } = useAppRuntime();
  return useMemo(
    () => ({
      showToast: (message, action) =>
        ui.setState({ toast: { message, action } }),
      showDialog: dialog => ui.setState({ dialog }),
      reportSaveFailure: () =>
        ui.setState({ toast: { message: t('toasts.saveFailed') } }),
    }),
    [t, ui],
  );
}
