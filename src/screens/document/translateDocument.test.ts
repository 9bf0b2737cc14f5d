import { createRefusal } from '@/testing/apiFailures';
import { createFakeTranslationApi } from '../../../dev/createFakeTranslationApi';
import { translateDocument } from './translateDocument';

const TWO_CHUNKS = `${'a'.repeat(4_000)}\n\n${'b'.repeat(4_000)}`;

let api;
let translate;

beforeEach(() => {
  jest.useFakeTimers();
  api = createFakeTranslationApi();
  translate = jest.spyOn(api, 'translate');
});

async function runTranslation(text, target = 'es') {
  const response = translateDocument({
    api,
    text,
    pair: { source: 'auto', target },
    signal: new AbortController().signal,
    onChunkStart() {},
  }).catch(error => error);
  await jest.runAllTimersAsync();
  return response;
}

describe('translateDocument', () => {
  it('keeps the line breaks between chunks', async () => {
    const { result } = await runTranslation(TWO_CHUNKS);
    expect(result).toBe(TWO_CHUNKS.replace(/^(?=.)/gm, '[es] '));
  });

  it('puts a space between the chunks of one Chinese paragraph', async () => {
    translate.mockResolvedValue({
      result: 'Hola.',
      detectedLang: 'zh-Hans',
      engine: 'llm',
    });
    expect((await runTranslation('你好。'.repeat(2_000))).result).toBe(
      'Hola. Hola.',
    );
  });

  it('detects the source language once', async () => {
    await runTranslation(TWO_CHUNKS);
    expect(translate.mock.calls.map(([request]) => request.source)).toEqual([
      'auto',
      'en',
    ]);
  });

  it('stops when the document is already in the target language', async () => {
    expect(await runTranslation(TWO_CHUNKS, 'en')).toMatchObject({
      detectedLang: 'en',
    });
    expect(translate).toHaveBeenCalledTimes(1);
  });

  it('succeeds if the second retry of a chunk does', async () => {
    const failure = createRefusal('engine_failed');
    translate.mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);
    expect((await runTranslation('Hello')).result).toBe('[es] Hello');
  });

  it.each([
    ['engine_failed', 3],
    ['unsupported_language', 1],
  ])('gives up on %s after %i attempts', async (code, expectedCount) => {
    translate.mockRejectedValue(createRefusal(code));
    expect(await runTranslation('Hello')).toMatchObject({ failure: { code } });
    expect(translate).toHaveBeenCalledTimes(expectedCount);
  });
});
