import { MAX_AUDIO_SECONDS } from '@tolka/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AudioInput, PcmBuffer } from './AudioInput';
import {
  createLiveTranscript,
  type LiveTranscript,
  type Transcribe,
  type TranscriptTexts,
} from './createLiveTranscript';
import { openMicrophone } from './openMicrophone';
import { getDurationMs, measureMeterLevel } from './pcm';

export const LEVEL_COUNT = 40;
const MAX_DURATION_MS = MAX_AUDIO_SECONDS * 1_000;

export interface DictationState extends TranscriptTexts {
  status: 'idle' | 'starting' | 'recording' | 'finishing';
  /** The latest `LEVEL_COUNT` levels between 0 and 1, oldest first. */
  levels: readonly number[];
  elapsedMs: number;
}

export type DictationResult =
  | { type: 'transcript'; text: string }
  | { type: 'silence' }
  | { type: 'cancelled' }
  | { type: 'microphoneFailed' }
  | { type: 'transcriptionFailed'; error: unknown };

export interface Dictation {
  store: StoreApi<DictationState>;
  /**
   * Resolves, and never rejects, once the recording has ended, the microphone
   * is released and the status is idle again. While the status is not idle, it
   * resolves with `cancelled` and changes nothing.
   */
  record(language: string): Promise<DictationResult>;
  /** After `transcriptionFailed`: sends the audio again, without recording. */
  retry(): Promise<DictationResult>;
  stop(): void;
  cancel(): void;
}

interface Session {
  transcript: LiveTranscript;
  stopController: AbortController;
  cancelController: AbortController;
}

const IDLE_STATE: DictationState = {
  status: 'idle',
  confirmedText: '',
  partialText: '',
  levels: new Array<number>(LEVEL_COUNT).fill(0),
  elapsedMs: 0,
};

function waitForAbort({ signal }: AbortController): Promise<void> {
  return new Promise(resolve => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}

async function finishTranscript({
  transcript,
  cancelController,
}: Session): Promise<DictationResult> {
  if (cancelController.signal.aborted) return { type: 'cancelled' };
  try {
    const text = await Promise.race([
      transcript.finish(),
      waitForAbort(cancelController),
    ]);
    return text ? { type: 'transcript', text } : { type: 'silence' };
  } catch (error) {
    return { type: 'transcriptionFailed', error };
  }
}

/** The state machine that turns one microphone's audio into text. */
export function createDictation({
  input,
  transcribe,
}: {
  input: AudioInput;
  transcribe: Transcribe;
}): Dictation {
  const store = createStore<DictationState>(() => IDLE_STATE);
  let activeSession: Session | undefined;
  let failedSession: Session | undefined;

  function createSession(language: string): Session {
    const cancelController = new AbortController();
    const transcript = createLiveTranscript({
      language,
      transcribe,
      onChange: texts => store.setState(texts),
      signal: cancelController.signal,
    });
    const stopController = new AbortController();
    return { transcript, stopController, cancelController };
  }

  function handleBuffer(session: Session, buffer: PcmBuffer): void {
    if (session.stopController.signal.aborted) return;
    if (buffer.samples.length === 0) return;
    session.transcript.addBuffer(buffer);
    store.setState(({ levels, elapsedMs }) => ({
      levels: [...levels.slice(1), measureMeterLevel(buffer)],
      elapsedMs: elapsedMs + getDurationMs(buffer),
    }));
    if (store.getState().elapsedMs >= MAX_DURATION_MS) stop();
  }

  async function recordSession(session: Session): Promise<DictationResult> {
    store.setState({ status: 'starting' });
    const releaseMicrophone = await openMicrophone(input, buffer =>
      handleBuffer(session, buffer),
    );
    if (!releaseMicrophone) return { type: 'microphoneFailed' };

    if (!session.stopController.signal.aborted) {
      store.setState({ status: 'recording' });
      // An interruption, such as a phone call, ends the buffers without notice.
      const limitTimer = setTimeout(stop, MAX_DURATION_MS);
      await waitForAbort(session.stopController);
      clearTimeout(limitTimer);
    }
    const [result] = await Promise.all([
      finishTranscript(session),
      releaseMicrophone(),
    ]);
    return result;
  }

  function resendSession(session: Session): Promise<DictationResult> {
    store.setState({ status: 'finishing', ...session.transcript.getTexts() });
    return finishTranscript(session);
  }

  async function runSession(
    session: Session | undefined,
    task: (session: Session) => Promise<DictationResult>,
  ): Promise<DictationResult> {
    if (activeSession || !session) return { type: 'cancelled' };
    activeSession = session;
    const taskResult = await task(session);
    const result: DictationResult = session.cancelController.signal.aborted
      ? { type: 'cancelled' }
      : taskResult;

    session.stopController.abort();
    failedSession = result.type === 'transcriptionFailed' ? session : undefined;
    activeSession = undefined;
    store.setState(IDLE_STATE);
    return result;
  }

  function stop(): void {
    if (!activeSession) return;
    activeSession.stopController.abort();
    store.setState({ status: 'finishing' });
  }

  function cancel(): void {
    activeSession?.cancelController.abort();
    stop();
  }

  return {
    store,
    record: language => runSession(createSession(language), recordSession),
    retry: () => runSession(failedSession, resendSession),
    stop,
    cancel,
  };
}
