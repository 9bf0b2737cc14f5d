import { languagesResponseSchema, PHRASES } from '@tolka/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { startServerProcess } from '../testing/startServerProcess';
import { postTranslation } from './testing/postTranslation';

// The whole server, without configuration: the phrase table and Apertium.
const server = await startServerProcess();
afterAll(() => server.stop());

describe('GET /languages', () => {
  it("offers free text in Apertium's languages and phrases in the rest", async () => {
    const response = await fetch(`${server.url}/languages`);
    const languages = languagesResponseSchema.parse(await response.json());

    expect(languages).toHaveLength(41);
    expect(
      languages
        .filter(language => !language.phrasebookOnly)
        .map(({ code }) => code),
    ).toEqual(['ca', 'en', 'eo', 'es', 'fr', 'gl', 'it', 'pt']);
  });
});

describe('free text', () => {
  it('is translated by Apertium', async () => {
    expect(await postTranslation(server, 'The red house is big.')).toEqual({
      status: 200,
      result: 'La casa roja es grande.',
      detectedLang: null,
      engine: 'apertium',
    });
  });

  it.each([
    ['line breaks', 'Soup\nBread\n\nTea', 'Sopa\nPan\n\nTé'],
    [
      'CRLF and indentation',
      '  Soup\r\n\t- Bread\r\n',
      '  Sopa\r\n\t- Pan\r\n',
    ],
    [
      'emoji',
      'We arrived. 🎉 The house is small. 👍🏽',
      'Llegamos. 🎉 La casa es pequeña. 👍🏽',
    ],
    [
      'digits and codes',
      'The price is 447,75 € and the code is K7770031',
      'El precio es 447,75 € y el código es K7770031',
    ],
    [
      'links',
      'See https://example.org/red-house?day=2',
      'Ve https://example.org/red-house?day=2',
    ],
    [
      'e-mail addresses',
      'The dog of red@house.org',
      'El perro de red@house.org',
    ],
    [
      'symbols',
      'Dog 5*3 [a] {b} <c> ^ $ @ / \\',
      'Perro 5*3 [a] {b} <c> ^ $ @ / \\',
    ],
  ])('keeps its %s', async (_name, text, expectedText) => {
    expect((await postTranslation(server, text)).result).toBe(expectedText);
  });

  it('is translated after a request of reserved symbols', async () => {
    await postTranslation(server, 'dog [ ^ \0 \\');

    expect((await postTranslation(server, 'The cat')).result).toBe('El gato');
  });

  it('is translated up to the length limit', async () => {
    const { result } = await postTranslation(server, 'The dogs. '.repeat(500));

    expect(result).toBe('Los perros. '.repeat(500));
  });
});

describe('phrases', () => {
  it.each([
    ['de', /Erdn(üsse|uss)/],
    ['ja', /ピーナッツ.*アレルギー/],
    ['ar', /حساسية.*الفول السوداني/],
  ])('tell of a peanut allergy in %s', async (target, expectedText) => {
    const reply = await postTranslation(
      server,
      'I am allergic to peanuts.',
      'auto',
      target,
    );

    expect(reply).toMatchObject({
      result: expect.stringMatching(expectedText),
      detectedLang: 'en',
      engine: 'phrase-table',
    });
  });

  it('are translated as a batch of lines', async () => {
    const text = PHRASES.map(phrase => phrase.englishText).join('\n');

    const { result, engine } = await postTranslation(server, text, 'en', 'ko');

    expect(engine).toBe('phrase-table');
    expect(result?.split('\n')).toHaveLength(PHRASES.length);
  });

  it.each([
    ['zh', 'zh-Hans'],
    ['zh-CN', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['iw', 'he'],
    ['no', 'nb'],
    ['pt-BR', 'pt'],
  ])('reach the target %s as %s', async (alias, code) => {
    const { result } = await postTranslation(server, 'Thank you.', 'en', code);

    expect(
      await postTranslation(server, 'Thank you.', 'en', alias),
    ).toMatchObject({
      status: 200,
      result,
    });
  });
});

describe('Detect', () => {
  it('takes "nice jacket" for English', async () => {
    const { detectedLang } = await postTranslation(
      server,
      'nice jacket',
      'auto',
    );

    expect(detectedLang).toBe('en');
  });

  it('translates Italian that holds an English word', async () => {
    const reply = await postTranslation(
      server,
      'Il mio computer è lento',
      'auto',
      'en',
    );

    expect(reply).toMatchObject({
      result: 'My computer is slow',
      detectedLang: 'it',
    });
  });

  it('ignores the words of a link', async () => {
    const text =
      'Mira esta casa https://example.org/the-house-with-the-red-door';

    const { detectedLang } = await postTranslation(server, text, 'auto', 'en');

    expect(detectedLang).toBe('es');
  });

  it('names German, which has no engine', async () => {
    const reply = await postTranslation(
      server,
      'Der Zug fährt heute nicht',
      'auto',
      'en',
    );

    expect(reply).toMatchObject({
      status: 422,
      error: { code: 'unsupported_language', language: 'de' },
    });
  });
});
