import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Dictation, DictationResult } from '@/audio/createDictation';
import type { Utterance } from '@/services/SpeechPlayer';
import type { TranslationApi } from '@/services/TranslationApi';
import type { ConversationSide } from '@/storage/historyEntry';
import type { CompletedTurn } from './conversationSession';

export interface PendingTurn {
  side: ConversationSide;
  sourceLang: string;
  targetLang: string;
  /** Absent until the speech has been transcribed. */
  sourceText?: string;
}

export type TurnState = { activeSide: ConversationSide } & (
  | { phase: 'idle' | 'speaking' }
  | { phase: 'recording' | 'translating'; turn: PendingTurn }
  | { phase: 'failed'; turn: PendingTurn; error: unknown }
);

export interface TurnRunner {
  store: StoreApi<TurnState>;
  /** Records the turn, unless it has typed text. Ignored during another turn. */
  startTurn(turn: PendingTurn): Promise<void>;
  /** Sends the failed turn's audio or text again. */
  retryTurn(): Promise<void>;
  /** Abandons the running or failed turn. */
  cancelTurn(): void;
}

interface TurnRunnerDependencies {
  api: TranslationApi;
  dictation: Dictation;
  /** Resolves when the speech has ended, has failed or has timed out. */
  speak(utterance: Utterance): Promise<void>;
  onTurn(turn: CompletedTurn): void;
  onNothingRecorded(reason: 'silence' | 'microphoneFailed'): void;
}

export function isTurnRunning({ phase }: TurnState): boolean {
  return phase !== 'idle' && phase !== 'failed';
}

/** The state machine that takes one turn at a time from speech to speech. */
export function createTurnRunner({
  api,
  dictation,
  speak,
  onTurn,
  onNothingRecorded,
}: TurnRunnerDependencies): TurnRunner {
  const store = createStore<TurnState>(() => ({
    phase: 'idle',
    activeSide: 'A',
  }));
  let controller = new AbortController();

  async function runTurn(
    pendingTurn: PendingTurn,
    transcribe: () => Promise<DictationResult>,
  ): Promise<void> {
    if (isTurnRunning(store.getState())) return;
    controller = new AbortController();
    const { signal } = controller;
    const { side: activeSide, sourceLang, targetLang } = pendingTurn;
    let turn = pendingTurn;

    function setState(state: TurnState): void {
      if (!signal.aborted) store.setState(state, true);
    }

    try {
      let { sourceText } = turn;
      if (sourceText === undefined) {
        setState({ phase: 'recording', activeSide, turn });
        const result = await transcribe();
        if (result.type === 'transcriptionFailed') throw result.error;
        if (result.type !== 'transcript') {
          if (result.type !== 'cancelled') onNothingRecorded(result.type);
          return setState({ phase: 'idle', activeSide });
        }
        sourceText = result.text;
        turn = { ...turn, sourceText };
      }

      setState({ phase: 'translating', activeSide, turn });
      const { result: resultText } = await api.translate(
        { text: sourceText, source: sourceLang, target: targetLang },
        signal,
      );
      onTurn({ ...turn, sourceText, resultText });

      setState({ phase: 'speaking', activeSide });
      await speak({ text: resultText, language: targetLang });
      setState({ phase: 'idle', activeSide: activeSide === 'A' ? 'B' : 'A' });
    } catch (error) {
      setState({ phase: 'failed', activeSide, turn, error });
    }
  }

  return {
    store,

    startTurn: turn => runTurn(turn, () => dictation.record(turn.sourceLang)),

    async retryTurn() {
      const state = store.getState();
      if (state.phase === 'failed') await runTurn(state.turn, dictation.retry);
    },

    cancelTurn() {
      controller.abort();
      dictation.cancel();
      const { activeSide } = store.getState();
      store.setState({ phase: 'idle', activeSide }, true);
    },
  };
}
