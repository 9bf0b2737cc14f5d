import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseLayout } from './layout';

const SEED = 20_270_110;

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'ab1.- \t\n\r\u2028•🎉', '\r\n', '👍🏽', 'K7'),
  maxLength: 40,
});

function convertToUpperCase(text: string): string {
  const { lines, assemble } = parseLayout(text);
  return assemble(lines.map(line => line.toUpperCase()));
}

describe('parseLayout', () => {
  it.each([
    ['line breaks', 'soup\r\nbread\n\ntea\n', ['soup', 'bread', 'tea']],
    ['indentation and columns', '  soup\t4.50', ['soup']],
    ['bullets', '- soup\n  • tea', ['soup', 'tea']],
    ['emoji between sentences', '🎉 here. 👍🏽 good 🇪🇸', ['here.', 'good']],
    ['lines without words', 'soup\n12,50 €\nhttps://example.org', ['soup']],
  ])('keeps %s from the engines', (_name, text, expectedLines) => {
    expect(parseLayout(text).lines).toEqual(expectedLines);
  });

  it.each(['I ❤️ you', 'soup - hot', '-5 degrees'])(
    'keeps "%s" in one line',
    text => {
      expect(parseLayout(text).lines).toEqual([text]);
    },
  );

  it('lists a repeated line once, and translates it everywhere', () => {
    expect(parseLayout('tea\ntea').lines).toEqual(['tea']);
    expect(convertToUpperCase('tea\ntea')).toBe('TEA\nTEA');
  });

  it('changes nothing but the words', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(convertToUpperCase(text).toLowerCase()).toBe(text.toLowerCase());
      }),
      { seed: SEED, numRuns: 1_000 },
    );
  });

  it('gives the engines no blank line and no line break', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        for (const line of parseLayout(text).lines) {
          expect(line).toMatch(/^\S(.*\S)?$/);
        }
      }),
      { seed: SEED, numRuns: 1_000 },
    );
  });
});
