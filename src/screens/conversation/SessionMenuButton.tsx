import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { DotsThreeVerticalIcon } from '@/components/icons';
import { useFeedback } from '@/hooks/useFeedback';
import { useHistoryActions } from '@/hooks/useHistory';
import { useAppRuntime } from '@/services/AppRuntime';
import { appendTurn, convertToTranslation } from './conversationSession';

/** Offers Save and Clear, once there is a turn. */
export function SessionMenuButton({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { ui } = useAppRuntime();
  const { showDialog, showToast } = useFeedback();
  const { record, requireHistory } = useHistoryActions();
  const session = useStore(ui, state => state.conversation);
  if (!session) return null;

  const saveSession = async (): Promise<void> => {
    if (await record(convertToTranslation(session))) {
      showToast(t('toasts.saved'));
    }
  };

  const clearSession = (): void => {
    ui.setState({ conversation: null });
    showToast(t('conversation.cleared'), {
      label: t('actions.undo'),
      onPress: () => {
        const newTurns = ui.getState().conversation?.turns ?? [];
        ui.setState({ conversation: newTurns.reduce(appendTurn, session) });
      },
    });
  };

  return (
    <IconButton
      label={t('actions.moreOptions')}
      icon={DotsThreeVerticalIcon}
      isDisabled={isDisabled}
      onPress={() =>
        showDialog({
          title: t('modes.conversation'),
          actions: [
            {
              label: t('conversation.save'),
              onPress: () => requireHistory(saveSession),
            },
            {
              label: t('conversation.clear'),
              variant: 'secondary',
              onPress: clearSession,
            },
          ],
        })
      }
    />
  );
}
