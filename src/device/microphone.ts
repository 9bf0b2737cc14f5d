import {
  AudioModule,
  type AudioStream,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import type { AudioInput } from '@/audio/AudioInput';
import { resetSessionAfterRecording } from './audioSession';
import type { Permission } from './permission';

export interface Microphone extends AudioInput {
  permission: Permission;
  isOpen(): boolean;
}

export function createMicrophone(): Microphone {
  let stream: AudioStream | null = null;

  async function stop(): Promise<void> {
    const openStream = stream;
    stream = null;
    try {
      openStream?.stop();
    } finally {
      openStream?.removeAllListeners('audioStreamBuffer');
      openStream?.release();
      await resetSessionAfterRecording();
    }
  }

  return {
    permission: {
      get: getRecordingPermissionsAsync,
      request: requestRecordingPermissionsAsync,
    },
    isOpen: () => stream !== null,
    stop,
    async start(onBuffer) {
      stream = new AudioModule.AudioStream({
        sampleRate: 16_000,
        channels: 1,
        encoding: 'int16',
      });
      // A device that lacks 16 kHz delivers buffers at another rate.
      stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onBuffer({ samples: new Int16Array(data), sampleRate }),
      );
      try {
        await stream.start();
      } catch (error) {
        await stop();
        throw error;
      }
    },
  };
}
