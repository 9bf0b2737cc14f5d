import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ServiceError } from '../../ServiceError';
import { createWav } from '../testing/createWav';
import { parseWav } from './parseWav';
import { SAMPLE_READERS, type SampleEncoding } from './sampleReaders';

const DATA_SIZE_OFFSET = 40;

const wavOptions = fc.record({
  encoding: fc.constantFrom(
    ...(Object.keys(SAMPLE_READERS) as SampleEncoding[]),
  ),
  channelCount: fc.integer({ min: 1, max: 8 }),
  sampleRate: fc.integer({ min: 8_000, max: 192_000 }),
  isExtensible: fc.boolean(),
  metadata: fc.option(fc.uint8Array(), { nil: undefined }),
});

describe('for generated files', () => {
  it('reads the format that was written', () => {
    fc.assert(
      fc.property(fc.int16Array(), wavOptions, (samples, options) => {
        expect(parseWav(createWav(samples, options))).toMatchObject({
          encoding: options.encoding,
          channelCount: options.channelCount,
          sampleRate: options.sampleRate,
          frameCount: samples.length,
        });
      }),
      { seed: 1 },
    );
  });

  it('reads each sample to the precision of its encoding', () => {
    const samples = fc.int16Array({ minLength: 1, maxLength: 1 });
    fc.assert(
      fc.property(samples, wavOptions, (expected, options) => {
        const { data, encoding } = parseWav(createWav(expected, options));
        const view = new DataView(data.buffer, data.byteOffset);
        const actual = SAMPLE_READERS[encoding](view, 0) * 2 ** 15;
        const tolerance = encoding === 'int8' ? 255 : 0;
        expect(Math.abs(actual - expected[0]!)).toBeLessThanOrEqual(tolerance);
      }),
      { seed: 1 },
    );
  });

  it('gives whole frames or unreadable_file after any damage', () => {
    const edits = fc.array(fc.tuple(fc.nat(80), fc.nat(255)), { maxLength: 3 });
    const damagedWav = fc
      .tuple(fc.int16Array(), wavOptions, edits, fc.nat(200))
      .map(([samples, options, byteEdits, length]) => {
        const wav = createWav(samples, options).subarray(0, length);
        for (const [offset, value] of byteEdits) wav[offset] = value;
        return wav;
      });
    fc.assert(
      fc.property(damagedWav, wav => {
        try {
          const { data, frameCount, channelCount, bytesPerSample } =
            parseWav(wav);
          return data.length === frameCount * channelCount * bytesPerSample;
        } catch (error) {
          return (
            error instanceof ServiceError && error.code === 'unreadable_file'
          );
        }
      }),
      { seed: 1, numRuns: 5_000 },
    );
  });
});

it.each([0, 0xffffffff])('reads a stream whose data size is %i', dataSize => {
  const wav = createWav(new Int16Array(5));
  wav.writeUInt32LE(dataSize, DATA_SIZE_OFFSET);
  expect(parseWav(wav).frameCount).toBe(5);
});

it('does not read a chunk after the samples as audio', () => {
  const wav = Buffer.concat([
    createWav(new Int16Array(5)),
    Buffer.from('LIST\x04\0\0\0INFO'),
  ]);
  expect(parseWav(wav).frameCount).toBe(5);
});

it.each([
  ['a compressed format', 20, 85, 'format tag 85'],
  ['no channels', 22, 0, 'channel count 0'],
  ['a sample rate of 1', 24, 1, 'sample rate 1'],
])('names the fault of %s', (_name, offset, value, expectedMessage) => {
  const wav = createWav(new Int16Array(5));
  wav.writeUInt16LE(value, offset);
  expect(() => parseWav(wav)).toThrow(expectedMessage);
});
