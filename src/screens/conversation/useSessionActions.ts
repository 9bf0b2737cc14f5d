import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useHistoryActions } from '@/hooks/useHistory';
import { useAppRuntime } from '@/services/AppRuntime';
import type { ConversationSession } from '@/storage/historyEntry';
import {
  appendTurn,
  belongsToSession,
  type CompletedTurn,
  convertToTranslation,
} from './conversationSession';

export interface SessionActions {
  /** A turn in other languages saves the session and starts a new one. */
  addTurn(turn: CompletedTurn): void;
  saveSession(session: ConversationSession): void;
  clearSession(session: ConversationSession): void;
  /** An unsaved session stays, so that going back by mistake loses no turn. */
  closeSavedSession(): void;
}

export function useSessionActions(): SessionActions {
  const { t } = useTranslation();
  const { ui } = useAppRuntime();
  const { showToast } = useFeedback();
  const { record, requireHistory } = useHistoryActions();
  const getSession = (): ConversationSession | null =>
    ui.getState().conversation;
  const setSession = (conversation: ConversationSession | null): void =>
    ui.setState({ conversation });

  function addTurn(turn: CompletedTurn): void {
    const session = getSession();
    if (session && !belongsToSession(session, turn)) {
      void record(convertToTranslation(session));
      setSession(null);
    }
    setSession(appendTurn(getSession(), turn));
  }

  return {
    addTurn,

    saveSession: session =>
      requireHistory(async () => {
        const entry = await record(convertToTranslation(session));
        if (!entry) return;
        if (getSession() === session) setSession(entry.conversation);
        showToast(t('toasts.saved'));
      }),

    clearSession(session) {
      setSession(null);
      showToast(t('conversation.cleared'), {
        label: t('actions.undo'),
        onPress() {
          const newerTurns = getSession()?.turns ?? [];
          setSession(session);
          newerTurns.forEach(addTurn);
        },
      });
    },

    closeSavedSession() {
      if (getSession()?.savedAsTranslationId) setSession(null);
    },
  };
}
