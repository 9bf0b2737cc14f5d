import { expect, it } from 'vitest';
import { createSine, createWav } from '../testing/createWav';
import { createAudioDecoder } from './createAudioDecoder';

const decodeAudio = createAudioDecoder();
const { signal } = new AbortController();

/** Leaves out both ends, where the resampler's filter lacks input. */
function getMaxDifference(actual: Int16Array, expected: Int16Array): number {
  return expected
    .slice(200, -200)
    .reduce(
      (maximum, sample, index) =>
        Math.max(maximum, Math.abs(sample - actual[index + 200]!)),
      0,
    );
}

it('passes 16-bit mono at 16 kHz through unchanged', async () => {
  const samples = createSine(440);
  expect(await decodeAudio(createWav(samples), signal)).toEqual(samples);
});

it.each([
  { sampleRate: 8_000, channelCount: 1, encoding: 'int16', seconds: 1 },
  { sampleRate: 16_000, channelCount: 2, encoding: 'int24', seconds: 1 },
  { sampleRate: 48_000, channelCount: 2, encoding: 'float32', seconds: 1 },
  { sampleRate: 44_100, channelCount: 1, encoding: 'int16', seconds: 60 },
] as const)(
  'converts $seconds s of $channelCount × $encoding at $sampleRate Hz',
  async format => {
    const wav = createWav(createSine(440, format), format);
    const expected = createSine(440, { seconds: format.seconds });
    const actual = await decodeAudio(wav, signal);
    expect(getMaxDifference(actual, expected)).toBeLessThan(50);
  },
);

it('filters out frequencies that 16 kHz cannot hold', async () => {
  const format = { sampleRate: 48_000 };
  const wav = createWav(createSine(12_000, format), format);
  const actual = await decodeAudio(wav, signal);
  expect(getMaxDifference(actual, new Int16Array(16_000))).toBeLessThan(50);
});

it('refuses more than 60 seconds', async () => {
  const wav = createWav(new Int16Array(60 * 16_000 + 1));
  await expect(decodeAudio(wav, signal)).rejects.toMatchObject({
    code: 'payload_too_large',
  });
});
