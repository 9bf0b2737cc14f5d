import { createStore } from 'zustand/vanilla';
import type { AudioPlayer } from '@/device/audioPlayer';
import type { SpeechSynthesizer, Voice } from '@/device/speechSynthesizer';
import { splitIntoChunks } from '@/text/splitIntoChunks';
import { runWithTimeout } from './runWithTimeout';
import { selectVoice } from './selectVoice';

/** Android rejects utterances longer than maxSpeechInputLength (4000). */
const MAX_UTTERANCE_LENGTH = 1_000;

// An engine can fail to report its end, so every step has a generous timeout.
const BASE_TIMEOUT_MS = 8_000;
const TIMEOUT_MS_PER_CHARACTER = 300;

export interface Utterance {
  text: string;
  language: string;
  /** Played if the device has no voice for `language`. */
  audioUrl?: string | null;
}

export type PlaybackOutcome = 'finished' | 'stopped' | 'noVoice' | 'failed';

export interface SpeechPlayerState {
  /** Null until the device has listed its voices. */
  voices: readonly Voice[] | null;
  utterance: Utterance | null;
}

/** Plays one utterance at a time. */
export class SpeechPlayer {
  readonly store = createStore<SpeechPlayerState>(() => ({
    voices: null,
    utterance: null,
  }));

  private controller = new AbortController();

  constructor(
    private readonly synthesizer: SpeechSynthesizer,
    private readonly audioPlayer: AudioPlayer,
  ) {}

  async refreshVoices(): Promise<readonly Voice[]> {
    const voices = await runWithTimeout(
      () => this.synthesizer.listVoices(),
      BASE_TIMEOUT_MS,
    ).catch(() => this.store.getState().voices ?? []);
    this.store.setState({ voices });
    return voices;
  }

  /** Replaces whatever is playing, and resolves when the utterance has ended. */
  async speak(utterance: Utterance, rate: number): Promise<PlaybackOutcome> {
    this.stop();
    this.controller = new AbortController();
    const { signal } = this.controller;
    this.store.setState({ utterance });
    try {
      return await this.play(utterance, rate, signal);
    } catch {
      return signal.aborted ? 'stopped' : 'failed';
    } finally {
      if (!signal.aborted) this.store.setState({ utterance: null });
    }
  }

  isPlaying({ text, language }: Utterance): boolean {
    const { utterance } = this.store.getState();
    return utterance?.text === text && utterance.language === language;
  }

  stop(): void {
    this.controller.abort();
    this.store.setState({ utterance: null });
  }

  private async play(
    { text, language, audioUrl }: Utterance,
    rate: number,
    signal: AbortSignal,
  ): Promise<PlaybackOutcome> {
    const voice =
      selectVoice(this.store.getState().voices ?? [], language) ??
      selectVoice(await this.refreshVoices(), language);

    if (voice) {
      for (const chunk of splitIntoChunks(text, MAX_UTTERANCE_LENGTH)) {
        await runWithTimeout(
          stepSignal =>
            this.synthesizer.speak({ text: chunk, voice, rate }, stepSignal),
          BASE_TIMEOUT_MS + (chunk.length * TIMEOUT_MS_PER_CHARACTER) / rate,
          signal,
        );
      }
    } else if (audioUrl) {
      await runWithTimeout(
        stepSignal => this.audioPlayer.play(audioUrl, stepSignal),
        BASE_TIMEOUT_MS,
        signal,
      );
    } else {
      return 'noVoice';
    }
    return 'finished';
  }
}
