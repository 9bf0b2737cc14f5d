import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeWav } from './encodeWav';

it('writes the canonical header of 16-bit mono PCM', () => {
  const wav = encodeWav({ samples: Int16Array.of(1, -2), sampleRate: 16_000 });
  expect(Buffer.from(wav).toString('hex')).toBe(
    '524946462800000057415645' +
      '666d74201000000001000100803e0000007d000002001000' +
      '64617461040000000100feff',
  );
});

it('stores any samples at any rate', () => {
  const sampleRates = fc.integer({ min: 8_000, max: 192_000 });
  fc.assert(
    fc.property(fc.int16Array(), sampleRates, (samples, sampleRate) => {
      const wav = Buffer.from(encodeWav({ samples, sampleRate }));
      const storedSamples = Int16Array.from(
        { length: wav.readUInt32LE(40) / 2 },
        (_, index) => wav.readInt16LE(44 + index * 2),
      );
      expect(wav.readUInt32LE(4)).toBe(wav.length - 8);
      expect(wav.readUInt32LE(24)).toBe(sampleRate);
      expect(storedSamples).toEqual(samples);
    }),
    { seed: 1 },
  );
});
