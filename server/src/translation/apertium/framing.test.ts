import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFrameSplitter, decodeFrame, encodeFrame } from './framing';
import { encodeStream } from './streamFormat';

const SEED = 20_270_110;

const payloadArbitrary = fc
  .string({ unit: fc.constantFrom(...'ab \0[]\\', '[frame:0]', '[frame:1]') })
  .map(encodeStream);

function cutIntoChunks(stream: string, chunkLength: number): string[] {
  return stream.match(new RegExp(`.{1,${chunkLength}}`, 'gs')) ?? [];
}

describe('framing', () => {
  it('recovers each payload from any chunking, with any extra NULs', () => {
    fc.assert(
      fc.property(
        fc.array(payloadArbitrary),
        fc.integer({ min: 1, max: 50 }),
        fc.nat(3),
        (payloads, chunkLength, extraNulCount) => {
          const stream = payloads
            .map(encodeFrame)
            .join('\0'.repeat(extraNulCount));

          const frames = cutIntoChunks(stream, chunkLength).flatMap(
            createFrameSplitter(),
          );

          expect(frames.map(decodeFrame)).toEqual(payloads);
        },
      ),
      { seed: SEED },
    );
  });

  it('rejects a truncated frame, even if the text imitates a marker', () => {
    fc.assert(
      fc.property(payloadArbitrary, fc.nat(), (payload, offset) => {
        const frame = encodeFrame(payload, 0).slice(0, -1);
        const truncatedFrame = frame.slice(0, offset % frame.length);

        expect(decodeFrame(truncatedFrame, 0)).toBeUndefined();
      }),
      { seed: SEED, numRuns: 1_000 },
    );
  });

  it('rejects the frame of another request', () => {
    const frame = encodeFrame('hello', 11).slice(0, -1);

    expect(decodeFrame(frame, 1)).toBeUndefined();
  });
});
