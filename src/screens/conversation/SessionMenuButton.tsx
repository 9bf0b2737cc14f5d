import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { DotsThreeVerticalIcon } from '@/components/icons';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppRuntime } from '@/services/AppRuntime';
import { useSessionActions } from './useSessionActions';

/** Offers Save and Clear, once there is a turn. */
export function SessionMenuButton({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { saveSession, clearSession } = useSessionActions();
  const session = useStore(useAppRuntime().ui, state => state.conversation);
  if (!session) return null;

  const showMenu = (): void =>
    showDialog({
      title: t('modes.conversation'),
      actions: [
        { label: t('conversation.save'), onPress: () => saveSession(session) },
        {
          label: t('conversation.clear'),
          variant: 'secondary',
          onPress: () => clearSession(session),
        },
      ],
    });

  return (
    <IconButton
      label={t('actions.moreOptions')}
      icon={DotsThreeVerticalIcon}
      isDisabled={isDisabled}
      onPress={showMenu}
    />
  );
}
