import { createAudioPlayer } from 'expo-audio';
import { enablePlayback } from './audioSession';

export interface AudioPlayer {
  /** Resolves when the clip ends or `signal` stops it. */
  play(url: string, signal: AbortSignal): Promise<void>;
}

export const audioPlayer: AudioPlayer = {
  async play(url, signal) {
    await enablePlayback();
    if (signal.aborted) return;
    const player = createAudioPlayer(url);
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => resolve());
        player.addListener('playbackStatusUpdate', status => {
          if (status.error) reject(new Error('audio playback failed'));
          if (status.didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      // A player that is removed while it plays keeps sounding.
      player.pause();
      player.remove();
    }
  },
};
