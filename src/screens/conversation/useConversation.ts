import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRetryToast } from '@/hooks/useFailureFeedback';
import { useFeedback } from '@/hooks/useFeedback';
import { useSpeak } from '@/hooks/usePlayback';
import { useAppRuntime } from '@/services/AppRuntime';
import type { ConversationTurn } from '@/storage/historyEntry';
import { appendTurn } from './conversationSession';
import {
  createTurnRunner,
  type TurnRunner,
  type TurnState,
} from './createTurnRunner';

export interface Conversation {
  runner: TurnRunner;
  state: TurnState;
  turns: readonly ConversationTurn[];
}

/** The session outlives the screen, so going back by mistake loses no turn. */
export function useConversation(): Conversation {
  const { t } = useTranslation();
  const { api, dictation, settings, ui } = useAppRuntime();
  const { showToast } = useFeedback();
  const speak = useSpeak();
  const session = useStore(ui, uiState => uiState.conversation);

  const [runner] = useState(() =>
    createTurnRunner({
      api,
      dictation,
      async speak(utterance) {
        if (settings.store.getState().autoSpeak) await speak(utterance);
      },
      onTurn: turn =>
        ui.setState(({ conversation }) => ({
          conversation: appendTurn(conversation, turn),
        })),
      onNothingRecorded: reason => showToast(t(`voice.${reason}`)),
    }),
  );
  const state = useStore(runner.store);
  useRetryToast(
    state.phase === 'failed' ? state.error : null,
    runner.retryTurn,
  );
  useEffect(() => runner.cancelTurn, [runner]);

  return { runner, state, turns: session?.turns ?? [] };
}
