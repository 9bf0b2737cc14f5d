import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BergamotPool, TASK_TIMEOUT_MS } from './BergamotPool';

const WORKER_PATH = fileURLToPath(
  new URL('testing/faultyWorker.mjs', import.meta.url),
);
const MODEL = { direction: 'en-de', modelPath: '', vocabularyPaths: [] };

let pool: BergamotPool;
const translateSentence = (sentence: string) =>
  pool.translateSentences([sentence], MODEL);

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  pool = new BergamotPool(1, WORKER_PATH);
  // A task reaches a running worker at once, without waiting in the queue.
  await translateSentence('start');
});

afterEach(async () => {
  vi.useRealTimers();
  await pool.close();
});

function getTaskError(fault: string) {
  const error = translateSentence(fault).catch(reason => reason);
  if (fault === 'hang') vi.advanceTimersByTime(TASK_TIMEOUT_MS);
  return error;
}

describe('BergamotPool', () => {
  it.each([
    ['exit', 'lost its worker thread'],
    ['hang', `returned nothing within ${TASK_TIMEOUT_MS} ms`],
    ['empty', 'returned no text'],
    ['loop', 'returned looping text'],
  ])('reports the fault "%s"', async (fault, problem) => {
    expect(await getTaskError(fault)).toMatchObject({
      code: 'engine_failed',
      message: `Bergamot model en-de ${problem}`,
    });
  });

  it.each(['exit', 'hang'])('replaces a worker after "%s"', async fault => {
    await getTaskError(fault);
    expect(await translateSentence('hello')).toEqual(['HELLO']);
  });
});
