import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeStream, encodeStream } from './streamFormat';

const SEED = 20_270_110;

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'^$[]\\/@<>{}~*#. aé中😀', '.[]', '[[', '\\\\'),
});

describe('the stream format', () => {
  it('decodes to the text that was encoded', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(decodeStream(encodeStream(text))).toBe(` ${text}`);
      }),
      { seed: SEED, numRuns: 1_000 },
    );
  });

  it('leaves no reserved character outside an escape or a blank', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const unescapedText = encodeStream(text)
          .replace(/\\./gu, '')
          .replace(/\[~*\]/g, '');
        expect(unescapedText).not.toMatch(/[\^$[\]\\/@<>{}~]/);
      }),
      { seed: SEED, numRuns: 1_000 },
    );
  });

  it('removes an added full stop that was parted from its blank', () => {
    expect(decodeStream('.[] casa. [~][]')).toBe(' casa ~');
  });

  it('replaces the characters that would end a frame or the input', () => {
    expect(encodeStream('a\0b\uFFFFc\u001Bd')).toContain('a b c d');
  });
});
