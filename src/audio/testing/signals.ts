import type { PcmBuffer } from '../AudioInput';

const BUFFER_MS = 100;
const TONE_HERTZ = 200;

/** Returns 100 ms buffers of a tone whose RMS level is `rmsDbfs`. */
export function createTone(
  durationMs: number,
  rmsDbfs: number,
  sampleRate = 16_000,
): PcmBuffer[] {
  const amplitude = Math.SQRT2 * 32_768 * 10 ** (rmsDbfs / 20);
  const samples = Int16Array.from(
    { length: (sampleRate * BUFFER_MS) / 1_000 },
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * TONE_HERTZ * index) / sampleRate),
  );
  return Array.from({ length: durationMs / BUFFER_MS }, () => ({
    samples,
    sampleRate,
  }));
}

export function createSpeech(durationMs: number): PcmBuffer[] {
  return createTone(durationMs, -18);
}

export function createSilence(durationMs: number): PcmBuffer[] {
  return createTone(durationMs, -70);
}
