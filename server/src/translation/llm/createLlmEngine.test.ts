import { once } from 'node:events';
import { LANGUAGES } from '@tolka/contract';
import { describe, expect, it, vi } from 'vitest';
import { readConfig } from '../../config';
import {
  CHUNK_LIMITS,
  createLlmEngine,
  MAX_CONCURRENT_REQUEST_COUNT,
} from './createLlmEngine';
import { startLlmEngine } from './testing/startLlmEngine';
import { answerInUpperCase, createCompletion } from './testing/startLlmServer';

const LONG_LINE = Array.from(
  { length: 180 },
  (_, index) => `The train ${index} is late.`,
).join(' ');

describe('supported pairs', () => {
  it('names the variable to set when it is unconfigured', () => {
    expect(createLlmEngine(readConfig({})).status).toMatchObject({
      isAvailable: false,
      detail: expect.stringContaining('LLM_BASE_URL'),
    });
  });

  it('supports no pair when it is unconfigured', () => {
    const engine = createLlmEngine(readConfig({}));
    expect(engine.supportsPair({ source: 'en', target: 'de' })).toBe(false);
  });

  it('translates English to the 119 other languages', async () => {
    const { engine } = await startLlmEngine();
    const targets = LANGUAGES.filter(({ code }) =>
      engine.supportsPair({ source: 'en', target: code }),
    );
    expect(targets).toHaveLength(119);
  });

  it.each([
    ['de', 'ja', true],
    ['de', 'fr', false],
    ['fr', 'de', false],
  ])(
    'follows LLM_LANGUAGES: %s to %s is %s',
    async (source, target, isSupported) => {
      const { engine } = await startLlmEngine(undefined, {
        LLM_LANGUAGES: 'de,ja',
      });
      expect(engine.supportsPair({ source, target })).toBe(isSupported);
    },
  );
});

describe('requests', () => {
  it('sends one user message with a token limit and no sampling', async () => {
    const { server, translateLines } = await startLlmEngine(undefined, {
      LLM_MODEL: 'translategemma',
    });
    await translateLines(['Hello']);
    expect(server.requests[0].body).toMatchObject({
      model: 'translategemma',
      messages: [{ role: 'user' }],
      temperature: 0,
      max_tokens: expect.any(Number),
    });
  });

  it.each([
    ['secret', 'Bearer secret'],
    ['', undefined],
  ])('sends LLM_API_KEY "%s" as %s', async (apiKey, expectedHeader) => {
    const { server, translateLines } = await startLlmEngine(undefined, {
      LLM_API_KEY: apiKey,
    });
    await translateLines(['Hello']);
    expect(server.requests[0].authorization).toBe(expectedHeader);
  });

  it('sends short lines together', async () => {
    const { server, translateLines } = await startLlmEngine();
    await translateLines(['Soup', 'Bread']);
    expect(server.requests.map(({ text }) => text)).toEqual(['Soup\nBread']);
  });

  it('sends a long line in small chunks of whole sentences', async () => {
    const { server, translateLines } = await startLlmEngine();
    await translateLines([LONG_LINE]);
    const texts = server.requests.map(({ text }) => text);
    expect(texts.filter(text => !/^The .* late\.$/s.test(text))).toEqual([]);
    expect(texts.filter(text => text.length > CHUNK_LIMITS.maxLength)).toEqual(
      [],
    );
  });
});

describe('lines', () => {
  it('returns the lines of a long text in order', async () => {
    const { translateLines } = await startLlmEngine();
    const lines = ['Soup', LONG_LINE, '4.50', 'Tea'];
    expect(await translateLines(lines)).toEqual(
      lines.map(line => line.toUpperCase()),
    );
  });

  it('asks line by line when the model merges lines', async () => {
    const { translateLines } = await startLlmEngine(({ text }) =>
      createCompletion(text.toUpperCase().replaceAll('\n', ', ')),
    );
    expect(await translateLines(['Soup', 'Bread'])).toEqual(['SOUP', 'BREAD']);
  });

  it('joins a line whose sentences the model separates', async () => {
    const { translateLines } = await startLlmEngine(() =>
      createCompletion('Ja.\n\nDanke.'),
    );
    expect(await translateLines(['Yes. Thanks.'])).toEqual(['Ja. Danke.']);
  });
});

describe('a client that disconnects', () => {
  /** Starts a long translation on a server that answers only "Next". */
  async function startStalledTranslation() {
    const closings: Promise<unknown>[] = [];
    const { server, translateLines } = await startLlmEngine(
      (request, reply) => {
        if (request.text === 'Next') return answerInUpperCase(request, reply);
        closings.push(once(reply.raw, 'close'));
        return reply;
      },
    );
    const controller = new AbortController();
    const result = translateLines([LONG_LINE], controller.signal);
    await vi.waitUntil(() => closings.length === MAX_CONCURRENT_REQUEST_COUNT, {
      timeout: 30_000,
    });
    controller.abort(new Error('disconnected'));
    const error = await result.catch(reason => reason);
    return { server, translateLines, closings, error };
  }

  it('gets the reason of the abort', async () => {
    const { error } = await startStalledTranslation();
    expect(error.message).toBe('disconnected');
  });

  it('has its running requests closed', async () => {
    const { closings } = await startStalledTranslation();
    expect(await Promise.all(closings)).toHaveLength(
      MAX_CONCURRENT_REQUEST_COUNT,
    );
  });

  it('has none of its remaining chunks sent', async () => {
    const { server, translateLines } = await startStalledTranslation();
    await translateLines(['Next']);
    const laterRequests = server.requests.slice(MAX_CONCURRENT_REQUEST_COUNT);
    expect(laterRequests.map(({ text }) => text)).toEqual(['Next']);
  });
});
