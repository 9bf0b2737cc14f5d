import fc from 'fast-check';
import { decodeIncomingPayload } from './incomingPayload';

const SEEDED_RUNS = { seed: 64, numRuns: 500 };

describe('decodeIncomingPayload', () => {
  it('returns any text that was encoded as base64url', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        const payload = Buffer.from(text).toString('base64url');
        expect(decodeIncomingPayload(payload)).toBe(text.trim() || null);
      }),
      SEEDED_RUNS,
    );
  });

  it('never throws, whatever the parameter holds', () => {
    fc.assert(
      fc.property(fc.anything(), payload => {
        expect(() => decodeIncomingPayload(payload)).not.toThrow();
      }),
      SEEDED_RUNS,
    );
  });

  it('rejects bytes that are not UTF-8', () => {
    expect(
      decodeIncomingPayload(Buffer.from([0xff, 0xfe]).toString('base64url')),
    ).toBeNull();
  });
});
