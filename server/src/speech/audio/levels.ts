import { ENGINE_SAMPLE_RATE } from '../SpeechEngine';

const FRAMES_PER_SECOND = 10;
const FRAME_LENGTH = ENGINE_SAMPLE_RATE / FRAMES_PER_SECOND;

const NOISE_QUANTILE = 0.1;
/** Speech exceeds the noise by 5 dB; steady noise varies by less. */
const MIN_SPEECH_TO_NOISE_RATIO = 1.8;
/** -60 dBFS. */
const MIN_SPEECH_AMPLITUDE = 32;
/** A single loud frame is a click. */
const MIN_SPEECH_FRAME_COUNT = 2;

/** How far a cut may move from its even position to find a gap. */
const CUT_SEARCH_FRAME_COUNT = 2 * FRAMES_PER_SECOND;

/** The RMS amplitude without any DC offset. */
function measureAmplitude(frame: Int16Array): number {
  let sum = 0;
  let squareSum = 0;
  for (const sample of frame) {
    sum += sample;
    squareSum += sample * sample;
  }
  return Math.sqrt(squareSum / frame.length - (sum / frame.length) ** 2);
}

function measureFrameAmplitudes(samples: Int16Array): number[] {
  const frameCount = Math.floor(samples.length / FRAME_LENGTH);
  return Array.from({ length: frameCount }, (_, index) =>
    measureAmplitude(
      samples.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
    ),
  );
}

function estimateNoiseAmplitude(amplitudes: readonly number[]): number {
  // A clip of less than a second can be one word from end to end.
  if (amplitudes.length < FRAMES_PER_SECOND) return 0;
  const ascending = amplitudes.toSorted((left, right) => left - right);
  return ascending[Math.floor(ascending.length * NOISE_QUANTILE)] ?? 0;
}

/** Tells whether any sound rises above the recording's own noise. */
export function detectSpeech(samples: Int16Array): boolean {
  const amplitudes = measureFrameAmplitudes(samples);
  const threshold = Math.max(
    estimateNoiseAmplitude(amplitudes) * MIN_SPEECH_TO_NOISE_RATIO,
    MIN_SPEECH_AMPLITUDE,
  );
  const speechFrames = amplitudes.filter(amplitude => amplitude > threshold);
  return speechFrames.length >= MIN_SPEECH_FRAME_COUNT;
}

/** Splits audio into parts of similar length, each cut at a quiet point. */
export function splitAtQuietPoints(
  samples: Int16Array,
  partCount: number,
): Int16Array[] {
  const amplitudes = measureFrameAmplitudes(samples);
  const cutOffsets = Array.from({ length: partCount - 1 }, (_, cutIndex) => {
    const even = Math.round((amplitudes.length * (cutIndex + 1)) / partCount);
    const start = Math.max(0, even - CUT_SEARCH_FRAME_COUNT);
    const candidates = amplitudes.slice(start, even + CUT_SEARCH_FRAME_COUNT);
    const frameIndex = start + candidates.indexOf(Math.min(...candidates));
    return frameIndex * FRAME_LENGTH + FRAME_LENGTH / 2;
  });
  return [0, ...cutOffsets].map((offset, partIndex) =>
    samples.subarray(offset, cutOffsets[partIndex]),
  );
}
