import { encodeWav } from '@tolka/contract';
import { readRecording } from '../../server/src/speech/testing/recordings';

const SAMPLE_RATE = 16_000;
const PAUSE_SECONDS = 1;

const RECORDED_SENTENCE = 'he was not an ill disposed young man';

/** A person reading `RECORDED_SENTENCE`, then a pause. Chromium loops the file. */
export function createMicrophoneInput(): Uint8Array {
  const speech = readRecording(RECORDED_SENTENCE).samples;
  const samples = new Int16Array(speech.length + PAUSE_SECONDS * SAMPLE_RATE);
  samples.set(speech);
  return encodeWav({ samples, sampleRate: SAMPLE_RATE });
}
