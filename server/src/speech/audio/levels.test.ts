import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSine } from '../testing/createWav';
import { readRecording } from '../testing/recordings';
import { detectSpeech, splitAtQuietPoints } from './levels';

const { samples: speech } = readRecording('seven of clubs');

function createNoise(length: number, amplitude: number): Int16Array {
  const values = fc.noBias(fc.integer({ min: -amplitude, max: amplitude }));
  return Int16Array.from(fc.sample(values, { seed: 1, numRuns: length }));
}

describe('detectSpeech', () => {
  const noise = createNoise(speech.length, 4_000);

  it.each([
    ['a normal voice', speech],
    ['a quiet voice', speech.map(sample => sample / 40)],
    [
      'a voice in noise',
      speech.map((sample, index) => sample / 2 + noise[index]! / 2),
    ],
    ['one word without a margin', speech.subarray(4_800, 8_800)],
  ])('hears %s', (_name, samples) => {
    expect(detectSpeech(samples)).toBe(true);
  });

  it.each([
    ['no audio', new Int16Array(0)],
    ['digital silence', new Int16Array(48_000)],
    ['a DC offset', new Int16Array(8_000).fill(5_000)],
    ['steady noise', noise],
    ['mains hum', createSine(50, { seconds: 3 })],
    ['a click', new Int16Array(48_000).fill(20_000, 8_100, 8_200)],
  ])('ignores %s', (_name, samples) => {
    expect(detectSpeech(samples)).toBe(false);
  });
});

describe('splitAtQuietPoints', () => {
  it('cuts in the gaps near the even positions', () => {
    const samples = createSine(200, { seconds: 60 })
      .fill(0, 19 * 16_000, 19.1 * 16_000)
      .fill(0, 41 * 16_000, 41.1 * 16_000);
    const parts = splitAtQuietPoints(samples, 3);
    expect(parts.map(part => part.length / 16_000)).toEqual([19.05, 22, 18.95]);
  });

  it('keeps a single part whole', () => {
    expect(splitAtQuietPoints(speech, 1)).toEqual([speech]);
  });
});
