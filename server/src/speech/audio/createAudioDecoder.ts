import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MAX_AUDIO_SECONDS } from '@tolka/contract';
import { resolveWorkerPath } from '../../paths';
import { BoundedQueue } from '../../runtime/BoundedQueue';
import { ServiceError } from '../../ServiceError';
import { ENGINE_SAMPLE_RATE } from '../SpeechEngine';
import { parseWav, type WavAudio } from './parseWav';

/** Resolves with the WAV file's audio in the format that engines take. */
type AudioDecoder = (wav: Buffer, signal: AbortSignal) => Promise<Int16Array>;

function isEngineFormat(audio: WavAudio): boolean {
  return (
    audio.encoding === 'int16' &&
    audio.channelCount === 1 &&
    audio.sampleRate === ENGINE_SAMPLE_RATE
  );
}

async function convertInWorker(
  audio: WavAudio,
  signal: AbortSignal,
): Promise<Int16Array> {
  const worker = new Worker(resolveWorkerPath('convertAudio'), {
    workerData: audio,
  });
  try {
    const [samples] = await once(worker, 'message', { signal });
    return samples;
  } catch {
    signal.throwIfAborted();
    throw new ServiceError('engine_failed', 'audio conversion worker failed');
  } finally {
    await worker.terminate();
  }
}

export function createAudioDecoder(): AudioDecoder {
  const queue = new BoundedQueue({
    name: 'audio conversion',
    concurrency: 2,
    maxWaitingCount: 4,
  });

  return async (wav, signal) => {
    const audio = parseWav(wav);
    const durationSeconds = audio.frameCount / audio.sampleRate;
    if (durationSeconds > MAX_AUDIO_SECONDS) {
      throw new ServiceError(
        'payload_too_large',
        `duration ${durationSeconds.toFixed(2)} s exceeds MAX_AUDIO_SECONDS (${MAX_AUDIO_SECONDS})`,
      );
    }
    // The copy aligns the samples, which can start at any offset of the upload.
    return isEngineFormat(audio)
      ? new Int16Array(new Uint8Array(audio.data).buffer)
      : queue.run(() => convertInWorker(audio, signal), signal);
  };
}
