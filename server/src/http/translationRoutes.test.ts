import { MAX_TEXT_LENGTH } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import {
  createJsonRequest,
  createTranslateRequest,
  type HttpRequest,
  sendRequest,
} from '../testing/httpClient';
import { MAX_JSON_BODY_BYTES } from './HttpLimits';
import { startHttpServer } from './testing/startHttpServer';

async function requestFromNewServer(request: HttpRequest) {
  const { url } = await startHttpServer();
  return sendRequest(url, request);
}

describe('GET /languages', () => {
  it('lists only the served languages, with their abilities', async () => {
    const response = await requestFromNewServer({ path: '/languages' });
    expect(response.body).toEqual([
      {
        code: 'en',
        name: 'English',
        nativeName: 'English',
        ttsAvailable: true,
        sttAvailable: true,
        phrasebookOnly: false,
      },
      {
        code: 'eo',
        name: 'Esperanto',
        nativeName: 'Esperanto',
        ttsAvailable: false,
        sttAvailable: false,
        phrasebookOnly: true,
      },
    ]);
  });
});

describe('POST /translate', () => {
  it("answers with the service's translation of the unchanged text", async () => {
    const response = await requestFromNewServer(
      createTranslateRequest(' Hello 👋\n'),
    );
    expect(response.body).toEqual({
      result: '[en>es]  Hello 👋\n',
      detectedLang: null,
      engine: 'apertium',
    });
  });

  it.each([
    ['AUTO', 'ES', 'auto>es'],
    ['zh', 'zh-TW', 'zh-Hans>zh-Hant'],
    ['iw', 'no', 'he>nb'],
    ['pt-BR', 'tl', 'pt>fil'],
  ])('resolves %s and %s to %s', async (source, target, expectedPair) => {
    const response = await requestFromNewServer(
      createTranslateRequest('Hello', source, target),
    );
    expect(response.body.result).toBe(`[${expectedPair}] Hello`);
  });

  it('accepts MAX_TEXT_LENGTH characters that are all escaped', async () => {
    const text = '\\u4f60'.repeat(MAX_TEXT_LENGTH);
    const response = await requestFromNewServer({
      ...createTranslateRequest(''),
      body: `{"text":"${text}","source":"zh","target":"en"}`,
    });
    expect(response.statusCode).toBe(200);
  });

  it.each([
    [MAX_TEXT_LENGTH + 1, 'text_too_long'],
    [MAX_JSON_BODY_BYTES, 'payload_too_large'],
  ])('refuses %i characters with %s', async (length, errorCode) => {
    const response = await requestFromNewServer(
      createTranslateRequest('a'.repeat(length)),
    );
    expect(response).toMatchObject({ statusCode: 413, errorCode });
  });

  it.each([
    ['xx', 'es', 'xx'],
    ['en', 'auto', 'auto'],
  ])(
    'names the unknown language of %s to %s',
    async (source, target, language) => {
      const response = await requestFromNewServer(
        createTranslateRequest('Hello', source, target),
      );
      expect(response).toMatchObject({
        statusCode: 422,
        body: { error: { code: 'unsupported_language', language } },
      });
    },
  );

  const validRequest = createTranslateRequest('Hello');
  it.each<[string, HttpRequest]>([
    ['blank text', createTranslateRequest(' \n\t')],
    ['equal languages', createTranslateRequest('Olá', 'pt-BR', 'pt')],
    ['a malformed tag', createTranslateRequest('Hello', '../en')],
    ['a missing field', createJsonRequest('/translate', { text: 'Hello' })],
    ['a body that is no object', createJsonRequest('/translate', null)],
    ['malformed JSON', { ...validRequest, body: '{"text":' }],
    ['an empty body', { ...validRequest, body: '' }],
    ['no content type', { ...validRequest, headers: {} }],
  ])('refuses %s as invalid_request', async (_case, request) => {
    expect(await requestFromNewServer(request)).toMatchObject({
      statusCode: 400,
      errorCode: 'invalid_request',
    });
  });
});
