import { describe, expect, it } from 'vitest';
import { ServiceError } from '../ServiceError';
import { PhraseTable } from './phrases/PhraseTable';
import { createFakeEngine } from './testing/createFakeEngine';
import type { TranslationEngine } from './TranslationEngine';
import { Translator } from './Translator';

const phraseTable = new PhraseTable(
  new Map(
    Object.entries({
      en: { thanks: 'Thank you.' },
      es: { thanks: 'Gracias.' },
      ja: { thanks: 'ありがとう。' },
    }),
  ),
);

const bergamot = createFakeEngine('bergamot', [
  'en>es',
  'de>en',
  'en>de',
  'mt>en',
]);
const apertium = createFakeEngine('apertium', [
  'en>es',
  'es>en',
  'en>gl',
  'es>gl',
]);

function createTranslator(engines: TranslationEngine[] = [bergamot, apertium]) {
  const detector = { detectLanguage: async () => 'de', close: async () => {} };
  return new Translator({ phraseTable, engines, detector });
}

function translateText(
  text: string,
  source: string,
  target: string,
  translator = createTranslator(),
) {
  return translator.translate(
    { text, source, target },
    new AbortController().signal,
  );
}

describe('routing', () => {
  it('uses the first engine that has the pair', async () => {
    expect(await translateText('dog', 'en', 'es')).toEqual({
      result: '[bergamot es] dog',
      detectedLang: null,
      engine: 'bergamot',
    });
  });

  it('prefers one engine to a pivot', async () => {
    const { result } = await translateText('perro', 'es', 'gl');

    expect(result).toBe('[apertium gl] perro');
  });

  it('pivots through English and reports the weaker engine', async () => {
    expect(await translateText('perro', 'es', 'de')).toMatchObject({
      result: '[bergamot de] [apertium en] perro',
      engine: 'apertium',
    });
  });

  it("reports an engine's failure, and does not try a weaker one", async () => {
    const error = new ServiceError('engine_failed', 'worker exited');
    const failingEngine = {
      ...bergamot,
      translateLines: () => Promise.reject(error),
    };
    const translator = createTranslator([failingEngine, apertium]);

    await expect(translateText('dog', 'en', 'es', translator)).rejects.toBe(
      error,
    );
  });

  it.each([
    ['ja', 'en', 'ja'],
    ['es', 'ja', 'ja'],
    ['de', 'mt', 'mt'],
    ['gl', 'es', 'gl'],
  ])(
    'refuses free text from %s to %s because of %s',
    async (source, target, language) => {
      await expect(
        translateText('words', source, target),
      ).rejects.toMatchObject({
        code: 'unsupported_language',
        language,
      });
    },
  );

  it('returns a text without words as it is', async () => {
    expect(await translateText('12:30 🎉', 'auto', 'es')).toEqual({
      result: '12:30 🎉',
      detectedLang: null,
      engine: null,
    });
  });
});

describe('the phrase table', () => {
  it('comes before the engines', async () => {
    expect(await translateText('Thank you. 🙏', 'en', 'es')).toMatchObject({
      result: 'Gracias. 🙏',
      engine: 'phrase-table',
    });
  });

  it('answers its lines of a mixed text', async () => {
    expect(
      await translateText('dog\nThank you.\ncat', 'en', 'es'),
    ).toMatchObject({
      result: '[bergamot es] dog\nGracias.\n[bergamot es] cat',
      engine: 'bergamot',
    });
  });

  it('answers its sentences of a mixed line', async () => {
    const { result } = await translateText(
      'See a.org/?day=2 now. Thank you.',
      'en',
      'es',
    );

    expect(result).toBe('[bergamot es] See a.org/?day=2 now. Gracias.');
  });

  it('answers a line of several phrases without an engine', async () => {
    const { result } = await translateText('Gracias. Gracias.', 'es', 'ja');

    expect(result).toBe('ありがとう。ありがとう。');
  });

  it('leaves the sentences of a line without a phrase together', async () => {
    const { result } = await translateText('It rains. We stay.', 'en', 'es');

    expect(result).toBe('[bergamot es] It rains. We stay.');
  });

  it('takes a phrase through English to a target without a table', async () => {
    const { result } = await translateText('ありがとう。', 'ja', 'de');

    expect(result).toBe('[bergamot de] Thank you.');
  });
});

describe('Detect', () => {
  it('searches the phrase table first', async () => {
    const { detectedLang } = await translateText('gracias', 'auto', 'en');

    expect(detectedLang).toBe('es');
  });

  it('translates from the language that the detector names', async () => {
    expect(await translateText('Hund', 'auto', 'en')).toMatchObject({
      result: '[bergamot en] Hund',
      detectedLang: 'de',
    });
  });

  it('returns a text that is already in the target language', async () => {
    expect(await translateText('Hund', 'auto', 'de')).toEqual({
      result: 'Hund',
      detectedLang: 'de',
      engine: null,
    });
  });
});

describe('the language list', () => {
  it('marks the languages that no engine has', () => {
    const phrasebookLanguages = createTranslator().languages.filter(
      language => language.phrasebookOnly,
    );

    expect(phrasebookLanguages).toEqual([{ code: 'ja', phrasebookOnly: true }]);
  });

  it('includes a language that goes one way only', () => {
    expect(createTranslator().languages).toContainEqual({
      code: 'mt',
      phrasebookOnly: false,
    });
  });

  it("holds only the table's languages without an engine", () => {
    expect(createTranslator([]).languages).toEqual(
      ['en', 'es', 'ja'].map(code => ({ code, phrasebookOnly: true })),
    );
  });
});
