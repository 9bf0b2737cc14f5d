import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { listDescendants } from '../../testing/processTree';
import { createSine } from '../testing/createWav';
import { readRecording } from '../testing/recordings';
import { createPocketsphinxEngine } from './createPocketsphinxEngine';

const engine = createPocketsphinxEngine();
const { samples: speech } = readRecording('ten of clubs');
const { signal } = new AbortController();

afterEach(() => vi.unstubAllEnvs());

function listDecoderIds(): number[] {
  return listDescendants(process.pid)
    .filter(({ command }) => command.startsWith('pocketsphinx_batch'))
    .map(({ processId }) => processId);
}

/** Starts a long request, which is aborted when the test ends. */
async function startDecoding() {
  const controller = new AbortController();
  const samples = new Int16Array(20 * 16_000).map(
    (_, index) => speech[index % speech.length]!,
  );
  const result = engine
    .transcribe(samples, 'en', controller.signal)
    .catch((error: unknown) => error);
  const abortRequest = async () => {
    controller.abort();
    await vi.waitUntil(() => listDecoderIds().length === 0, 30_000);
  };
  onTestFinished(abortRequest);
  const processId = await vi.waitUntil(() => listDecoderIds()[0], 30_000);
  return { result, processId, abortRequest };
}

it('recognizes a recording', async () => {
  expect(await engine.transcribe(speech, 'en', signal)).toBe('Ten of clubs.');
});

it('joins the parts of a long recording in order', async () => {
  const samples = new Int16Array(60 * 16_000);
  samples.set(speech);
  samples.set(readRecording('five five').samples, 58 * 16_000);
  expect(await engine.transcribe(samples, 'en', signal)).toBe(
    'Ten of clubs five five.',
  );
});

it('gives empty text for a short beep', async () => {
  const samples = new Int16Array(32_000);
  samples.set(createSine(3_000, { seconds: 0.05 }), 16_000);
  expect(await engine.transcribe(samples, 'en', signal)).toBe('');
});

it('has no named file while it decodes', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'tolka-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  vi.stubEnv('TMPDIR', directory);
  await startDecoding();
  expect(readdirSync(directory)).toEqual([]);
});

it('ends the process on abort', async () => {
  const { result, abortRequest } = await startDecoding();
  await abortRequest();
  expect(await result).toMatchObject({ name: 'AbortError' });
});

it('fails the request when the process is killed', async () => {
  const { result, processId } = await startDecoding();
  process.kill(processId, 'SIGKILL');
  expect(await result).toMatchObject({ code: 'engine_failed' });
});

it('refuses requests beyond its queue', async () => {
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  const requests = Array.from({ length: 10 }, () =>
    engine.transcribe(speech, 'en', controller.signal),
  );
  await expect(Promise.race(requests)).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
