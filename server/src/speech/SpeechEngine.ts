import type { EngineStatus } from '../services';

/** Both engines' models are trained on audio at this rate. */
export const ENGINE_SAMPLE_RATE = 16_000;

export interface SpeechEngine {
  readonly status: EngineStatus;
  supportsLanguage(language: string): boolean;
  /**
   * Takes mono audio at `ENGINE_SAMPLE_RATE`. Resolves with one line of text,
   * which is empty if no words were spoken. Rejects with `ServiceError`.
   */
  transcribe(
    samples: Int16Array,
    language: string,
    signal: AbortSignal,
  ): Promise<string>;
}
