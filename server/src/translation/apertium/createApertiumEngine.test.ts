import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { createApertiumEngine } from './createApertiumEngine';
import { APERTIUM_LANGUAGES } from './modes';

const SEED = 20_270_110;

const SENTENCES: Record<string, string> = {
  en: 'The dog is black.',
  es: 'El perro es negro.',
  fr: 'Le chien est noir.',
  pt: 'O cão é negro.',
  it: 'Il cane è nero.',
  ca: 'El gos és negre.',
  gl: 'O can é negro.',
  eo: 'La hundo estas nigra.',
};

const WORDS_FOR_DOG: Record<string, RegExp> = {
  en: /\bdog\b/,
  es: /\b(perro|can)\b/,
  fr: /\bchien\b/,
  pt: /\b(cão|cachorro)\b/,
  it: /\bcane\b/,
  ca: /\b(gos|ca)\b/,
  gl: /\bcan\b/,
  eo: /\bhundo\b/,
};

const engine = createApertiumEngine();
afterAll(() => engine.close());

function translateLines(lines: string[], source = 'en', target = 'es') {
  const { signal } = new AbortController();
  return engine.translateLines(lines, { source, target }, signal);
}

function listSymbols(text: string): string[] {
  return (text.match(/[^\p{L}\s\0]/gu) ?? []).sort();
}

describe('the Apertium engine', () => {
  const pairs = APERTIUM_LANGUAGES.flatMap(source =>
    APERTIUM_LANGUAGES.filter(target => target !== source).map(target => ({
      source,
      target,
    })),
  );

  it.each(pairs)(
    'translates $source to $target',
    async ({ source, target }) => {
      const [translation] = await translateLines(
        [SENTENCES[source]],
        source,
        target,
      );

      expect(translation).toMatch(WORDS_FOR_DOG[target]);
    },
  );

  it('has no pair with a language outside its eight', () => {
    expect(engine.supportsPair({ source: 'en', target: 'de' })).toBe(false);
  });

  it('returns one translation for each line', async () => {
    const translations = await translateLines(['The dog. The cat.', 'Bread']);

    expect(translations).toEqual(['El perro. El gato.', 'Pan']);
  });

  it('leaves an unknown word unmarked', async () => {
    expect(await translateLines(['The blorf'])).toEqual(['El blorf']);
  });

  it('reads "para" as a preposition', async () => {
    const [translation] = await translateLines(
      ['Es para mujeres.'],
      'es',
      'it',
    );

    expect(translation).toContain(' per ');
  });

  it('keeps every symbol of a line', async () => {
    const lineArbitrary = fc
      .string({
        unit: fc.constantFrom(...'^$[]\\/@<>{}~*#+| \0', ' house ', ' the '),
      })
      .map(text => `dog ${text}`);

    await fc.assert(
      fc.asyncProperty(lineArbitrary, async line => {
        const [translation] = await translateLines([line]);

        expect(listSymbols(translation)).toEqual(listSymbols(line));
      }),
      { seed: SEED, numRuns: 300 },
    );
  });

  it('translates a sentence the same after one that modifies the tagger', async () => {
    const lines = ['Zorblat Uthappa made the innings highest score.'];
    const expectedTranslations = await translateLines(lines);

    await translateLines(['It is known that a lot of people live near Rob.']);

    expect(await translateLines(lines)).toEqual(expectedTranslations);
  });

  it('gives each concurrent request its own text', async () => {
    const counts = Array.from({ length: 60 }, (_item, index) => index + 2);

    const translations = await Promise.all(
      counts.map(count => translateLines([`${count} dogs`, `${count} cats`])),
    );

    expect(translations).toEqual(
      counts.map(count => [`${count} perros`, `${count} gatos`]),
    );
  });
});
