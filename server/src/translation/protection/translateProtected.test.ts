import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { translateProtected } from './translateProtected';

const SEED = 20_270_110;

type TranslateLine = (line: string) => string;

function translateWith(translateLine: TranslateLine, lines: string[]) {
  return translateProtected(lines, async batch => batch.map(translateLine));
}

const wordsArbitrary = fc.constantFrom('the house', 'see,', 'дом', 'it is 5');
const spanArbitrary = fc.oneof(
  fc
    .webUrl({ withQueryParameters: true })
    .map(url => `${url.replace(/[()]/g, '')}/end`),
  fc.stringMatching(/^[a-z]{1,8}@[a-z]{2,8}\.org$/),
  fc.stringMatching(/^[A-Z]{1,3}\d{1,7}$/),
  fc.constantFrom('👍🏽', '👩‍👩‍👧', '🇪🇸', 'ZX1', 'zx 2'),
);
const linesArbitrary = fc.array(
  fc.array(fc.tuple(wordsArbitrary, spanArbitrary), { minLength: 1 }),
  { maxLength: 4 },
);

const ENGINES: [string, TranslateLine][] = [
  ['changes the case', line => line.toLowerCase()],
  ['reverses the words', line => line.split(' ').reverse().join(' ')],
  ['drops the last word', line => line.replace(/ \S+$/, '')],
  ['repeats itself', line => `${line} ${line}`],
  ['changes digits', line => line.replace(/\d/g, '1')],
  ['ignores its input', () => 'buenos días'],
];

describe('translateProtected', () => {
  it.each(ENGINES)(
    'keeps every span with an engine that %s',
    async (_name, translateLine) => {
      await fc.assert(
        fc.asyncProperty(linesArbitrary, async lines => {
          const translations = await translateWith(
            translateLine,
            lines.map(parts => parts.flat().join(' ')),
          );

          for (const [lineIndex, parts] of lines.entries()) {
            for (const [, span] of parts) {
              expect(translations[lineIndex]).toContain(span);
            }
          }
        }),
        { seed: SEED },
      );
    },
  );

  it('lets the engine move a span', async () => {
    const translations = await translateWith(
      () => 'ZX1 を見て',
      ['See example.org'],
    );

    expect(translations).toEqual(['example.org を見て']);
  });

  it('translates around the spans of a line whose placeholder is lost', async () => {
    const translations = await translateWith(
      () => 'hola',
      ['See example.org, then go'],
    );

    expect(translations).toEqual(['hola example.org hola']);
  });

  it('restores a number that the engine changed', async () => {
    const translations = await translateWith(
      line => line.replace('Gate', 'Puerta').replace('14', '41'),
      ['Gate 14', 'Gate 7'],
    );

    expect(translations).toEqual(['Puerta 14', 'Puerta 7']);
  });

  it('accepts a number in the format of the target language', async () => {
    const translations = await translateWith(
      () => '1.200,50 Euro',
      ['1,200.50 euros'],
    );

    expect(translations).toEqual(['1.200,50 Euro']);
  });

  it('keeps the first translation if a number cannot be restored', async () => {
    const translations = await translateWith(
      line => (line.includes('14') ? 'Puerta catorce' : 'Puerta'),
      ['Gate 14'],
    );

    expect(translations).toEqual(['Puerta catorce']);
  });
});
