import { jest } from '@jest/globals';
import type { PcmBuffer } from '../AudioInput';
import { createDictation } from '../createDictation';
import { MIN_OPEN_MS } from '../openMicrophone';

const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_MS = 32;

interface TranscriptionRequest {
  wav: Uint8Array;
  durationMs: number;
  language: string;
  signal: AbortSignal;
  resolve(text: string): Promise<void>;
  reject(error: Error): Promise<void>;
}

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * A dictation whose microphone and requests the test controls. It needs fake
 * timers. Requests ignore their signal, so an aborted one can answer late.
 */
export function createTestDictation() {
  const requests: TranscriptionRequest[] = [];
  let deliverBuffer: (buffer: PcmBuffer) => void;
  const input = {
    start: jest.fn(async (onBuffer: typeof deliverBuffer) => {
      deliverBuffer = onBuffer;
    }),
    stop: jest.fn(async () => {}),
  };
  const dictation = createDictation({
    input,
    transcribe: (wav, language, signal) =>
      new Promise((resolve, reject) => {
        requests.push({
          wav,
          durationMs: (wav.length - WAV_HEADER_BYTES) / WAV_BYTES_PER_MS,
          language,
          signal,
          resolve: text => {
            resolve(text);
            return flushPromises();
          },
          reject: error => {
            reject(error);
            return flushPromises();
          },
        });
      }),
  });

  return {
    dictation,
    input,
    requests,
    getState: dictation.store.getState,
    getLastRequest: () => requests.at(-1)!,
    /** Starts recording and waits until the microphone can be stopped. */
    async startRecording(language = 'en') {
      const result = dictation.record(language);
      await jest.advanceTimersByTimeAsync(MIN_OPEN_MS);
      return { result };
    },
    async stopRecording() {
      dictation.stop();
      await flushPromises();
    },
    emitAudio(...signals: PcmBuffer[][]) {
      signals.flat().forEach(buffer => deliverBuffer(buffer));
    },
  };
}
