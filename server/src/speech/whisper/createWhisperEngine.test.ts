import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createSine, createWav } from '../testing/createWav';
import { startWhisperStub } from '../testing/startWhisperStub';
import { createWhisperEngine } from './createWhisperEngine';

const SAMPLES = createSine(440);
const { signal } = new AbortController();

function sendText(response: ServerResponse): void {
  response.end(JSON.stringify({ text: ' [Music] Hello.\n' }));
}

function transcribeAt(url: string, language = 'en'): Promise<string> {
  return createWhisperEngine(url).transcribe(SAMPLES, language, signal);
}

it('returns the spoken words', async () => {
  const { url } = await startWhisperStub(sendText);
  expect(await transcribeAt(url)).toBe('Hello.');
});

it('uploads any samples as a canonical WAV file', async () => {
  const { url, forms } = await startWhisperStub(sendText);
  const engine = createWhisperEngine(url);
  await fc.assert(
    fc.asyncProperty(fc.int16Array(), async samples => {
      await engine.transcribe(samples, 'en', signal);
      const file = forms.at(-1)?.get('file') as File;
      expect(Buffer.from(await file.arrayBuffer())).toEqual(createWav(samples));
    }),
    { seed: 1, numRuns: 25 },
  );
});

it.each([
  ['fr', 'fr'],
  ['zh-Hant', 'zh'],
  ['nb', 'no'],
  ['fil', 'tl'],
  ['jv', 'jw'],
])('sends %s as %s', async (language, expectedCode) => {
  const { url, forms } = await startWhisperStub(sendText);
  await transcribeAt(url, language);
  expect(forms[0]?.get('language')).toBe(expectedCode);
});

it.each([
  ['an error inside HTTP 200', 200, '{"error":"secret"}'],
  ['an error beside a text', 200, '{"error":"secret","text":"secret"}'],
  ['a body that is not JSON', 200, 'secret'],
  ['HTTP 500', 500, '{"text":"secret"}'],
])('fails on %s without quoting it', async (_name, statusCode, body) => {
  const { url } = await startWhisperStub(response =>
    response.writeHead(statusCode).end(body),
  );
  await expect(transcribeAt(url)).rejects.toMatchObject({
    code: 'engine_failed',
    message: expect.not.stringContaining('secret'),
  });
});

it('fails when the connection drops', async () => {
  const { url } = await startWhisperStub(response => response.destroy());
  await expect(transcribeAt(url)).rejects.toMatchObject({
    code: 'engine_failed',
  });
});

it('follows no redirect', async () => {
  const target = await startWhisperStub(sendText);
  const { url } = await startWhisperStub(response =>
    response.writeHead(307, { location: target.url }).end(),
  );
  await expect(transcribeAt(url)).rejects.toThrow('returned 307');
  expect(target.forms).toEqual([]);
});

it('closes the connection on abort', async () => {
  const controller = new AbortController();
  const handleClose = vi.fn();
  const { url } = await startWhisperStub(response => {
    void once(response, 'close').then(handleClose);
    controller.abort();
  });
  await expect(
    createWhisperEngine(url).transcribe(SAMPLES, 'en', controller.signal),
  ).rejects.toMatchObject({ name: 'AbortError' });
  await vi.waitFor(() => expect(handleClose).toHaveBeenCalled(), 30_000);
});
