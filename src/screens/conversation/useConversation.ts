import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFeedback } from '@/hooks/useFeedback';
import { useAutoSpeak } from '@/hooks/usePlayback';
import { useRetryToast } from '@/hooks/useRetryToast';
import { useAppRuntime } from '@/services/AppRuntime';
import type { ConversationTurn } from '@/storage/historyEntry';
import {
  createTurnRunner,
  type TurnRunner,
  type TurnState,
} from './createTurnRunner';
import { useSessionActions } from './useSessionActions';

export interface Conversation {
  runner: TurnRunner;
  state: TurnState;
  turns: readonly ConversationTurn[];
}

export function useConversation(): Conversation {
  const { t } = useTranslation();
  const { api, dictation, speechPlayer, ui } = useAppRuntime();
  const { showToast } = useFeedback();
  const speak = useAutoSpeak();
  const { addTurn, closeSavedSession } = useSessionActions();
  const session = useStore(ui, uiState => uiState.conversation);

  const [runner] = useState(() =>
    createTurnRunner({
      api,
      dictation,
      speak,
      onTurn: addTurn,
      onNothingRecorded: reason => showToast(t(`voice.${reason}`)),
    }),
  );
  const state = useStore(runner.store);
  useRetryToast(
    state.phase === 'failed' ? state.error : null,
    runner.retryTurn,
  );

  const leaveScreen = useEffectEvent(() => {
    runner.cancelTurn();
    speechPlayer.stop();
    closeSavedSession();
  });
  useEffect(() => () => leaveScreen(), []);

  return { runner, state, turns: session?.turns ?? [] };
}
