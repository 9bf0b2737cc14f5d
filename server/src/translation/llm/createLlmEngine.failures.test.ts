import { describe, expect, it } from 'vitest';
import { startLlmEngine } from './testing/startLlmEngine';
import { type ChatHandler, createCompletion } from './testing/startLlmServer';

const LINE = 'The train is late.';

async function getTranslationError(handleChat: ChatHandler) {
  const { translateLines } = await startLlmEngine(handleChat);
  return translateLines([LINE]).catch(error => error);
}

const createEngineFailure = (problem: string) => ({
  code: 'engine_failed',
  message: `LLM server ${problem}`,
});

describe('an unusable answer', () => {
  it.each([
    ['a truncated answer', createCompletion('Der Zug hat', 'length')],
    ['an empty answer', createCompletion(' \n')],
    ['an empty answer', createCompletion(null)],
    ['a looping answer', createCompletion('Der Zug, '.repeat(12))],
    [
      'more than a translation',
      createCompletion('Two options:\n1. Zu spät\n2. Verspätet'),
    ],
    ['a malformed response', { choices: [] }],
    ['a malformed response', { error: { message: LINE } }],
    ['a malformed response', '<html>Welcome</html>'],
  ])('is reported as %s: %j', async (problem, body) => {
    expect(await getTranslationError(() => body)).toMatchObject(
      createEngineFailure(`sent ${problem}`),
    );
  });

  it('fails the whole text', async () => {
    const { translateLines } = await startLlmEngine(({ text }) =>
      createCompletion(text.includes('Tea') ? '' : text),
    );
    const lines = [...Array(15).fill('Soup'), 'Tea'];
    await expect(translateLines(lines)).rejects.toThrow('empty answer');
  });
});

describe('an HTTP error', () => {
  const getErrorForStatus = (status: number) =>
    getTranslationError(({ text }, reply) =>
      reply.status(status).send({ error: { message: text } }),
    );

  it.each([429, 503])('%i asks the client to retry', async status => {
    expect(await getErrorForStatus(status)).toMatchObject({
      code: 'rate_limited',
    });
  });

  it.each([
    [400, 'answered HTTP 400: check LLM_MODEL and the context size'],
    [401, 'answered HTTP 401: check LLM_API_KEY'],
    [404, 'answered HTTP 404: check LLM_BASE_URL and LLM_MODEL'],
    [500, 'answered HTTP 500'],
  ])('%i is reported without the response body', async (status, problem) => {
    expect(await getErrorForStatus(status)).toMatchObject(
      createEngineFailure(problem),
    );
  });

  it('is not followed to another address', async () => {
    const { server: otherServer } = await startLlmEngine();
    const error = await getTranslationError((_, reply) =>
      reply.redirect(`${otherServer.baseUrl}/chat/completions`, 307),
    );
    expect(error).toMatchObject(createEngineFailure('answered HTTP 307'));
    expect(otherServer.requests).toEqual([]);
  });
});

describe('a connection failure', () => {
  it('is reported when the server is stopped', async () => {
    const { server, translateLines } = await startLlmEngine();
    await server.close();
    await expect(translateLines([LINE])).rejects.toMatchObject(
      createEngineFailure('at LLM_BASE_URL is unreachable'),
    );
  });

  it('is reported when the response breaks off', async () => {
    const error = await getTranslationError((_, reply) => {
      reply.hijack().raw.write('{"choices":', () => reply.raw.destroy());
    });
    expect(error).toMatchObject({ code: 'engine_failed' });
  });
});
