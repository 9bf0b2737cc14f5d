import * as Speech from 'expo-speech';
import { enablePlayback } from './audioSession';

export interface Voice {
  identifier: string;
  /** A BCP-47 tag such as `pt-BR`. */
  language: string;
}

export interface SpeechSynthesizer {
  listVoices(): Promise<Voice[]>;
  /** Resolves when the utterance ends or `signal` stops it. */
  speak(
    utterance: { text: string; voice: Voice; rate: number },
    signal: AbortSignal,
  ): Promise<void>;
}

export const speechSynthesizer: SpeechSynthesizer = {
  listVoices: Speech.getAvailableVoicesAsync,

  async speak({ text, voice, rate }, signal) {
    await enablePlayback();
    if (signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => {
        Speech.stop().then(resolve, reject);
      });
      Speech.speak(text, {
        // Android uses the device language if it is given no identifier.
        voice: voice.identifier,
        language: voice.language,
        rate,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    });
  },
};
