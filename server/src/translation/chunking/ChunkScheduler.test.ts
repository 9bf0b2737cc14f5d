import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { ChunkScheduler } from './ChunkScheduler';

/** A scheduler whose tasks run until the test settles them. */
function createScheduler(concurrency: number, maxChunkCount = 10) {
  const scheduler = new ChunkScheduler({
    name: 'test',
    concurrency,
    maxChunkCount,
  });
  const tasks = new Map();
  const submitChunks = async (chunks: string[]) => {
    const controller = new AbortController();
    const result = scheduler.mapChunks(
      chunks,
      (chunk, signal) =>
        new Promise((resolve, reject) =>
          tasks.set(chunk, { resolve, reject, signal }),
        ),
      controller.signal,
    );
    const outcome = result.catch(error => error);
    await setImmediate();
    return { outcome, controller };
  };
  const finishChunk = async (chunk: string) => {
    tasks.get(chunk).resolve(chunk.toUpperCase());
    await setImmediate();
  };
  const getStartedChunks = () => [...tasks.keys()];
  return { tasks, submitChunks, finishChunk, getStartedChunks };
}

describe('ChunkScheduler', () => {
  it('runs as many chunks at once as its concurrency', async () => {
    const { submitChunks, getStartedChunks } = createScheduler(2);
    await submitChunks(['a', 'b', 'c']);
    expect(getStartedChunks()).toEqual(['a', 'b']);
  });

  it('returns results in the order of the chunks', async () => {
    const { submitChunks, finishChunk } = createScheduler(2);
    const { outcome } = await submitChunks(['a', 'b']);
    await finishChunk('b');
    await finishChunk('a');
    expect(await outcome).toEqual(['A', 'B']);
  });

  it('runs a short request between the chunks of a long one', async () => {
    const { submitChunks, finishChunk, getStartedChunks } = createScheduler(1);
    await submitChunks(['a', 'b', 'c']);
    await submitChunks(['short']);
    await finishChunk('a');
    expect(getStartedChunks()).toEqual(['a', 'short']);
  });

  it('refuses a request while it is full', async () => {
    const { submitChunks } = createScheduler(1, 2);
    await submitChunks(['a', 'b']);
    const { outcome } = await submitChunks(['c']);
    expect(await outcome).toMatchObject({ code: 'rate_limited' });
  });

  it('admits a request after the one that filled it aborts', async () => {
    const { submitChunks, getStartedChunks } = createScheduler(2, 1);
    const { controller, outcome } = await submitChunks(['a']);
    controller.abort();
    await outcome;
    await submitChunks(['b']);
    expect(getStartedChunks()).toContain('b');
  });

  it('starts no waiting chunk of an aborted request', async () => {
    const { submitChunks, finishChunk, getStartedChunks } = createScheduler(1);
    await submitChunks(['a']);
    const { controller } = await submitChunks(['b']);
    controller.abort();
    await finishChunk('a');
    expect(getStartedChunks()).toEqual(['a']);
  });

  it('keeps the slot of an aborted chunk until its task ends', async () => {
    const { submitChunks, getStartedChunks } = createScheduler(1);
    const { controller } = await submitChunks(['a']);
    controller.abort();
    await submitChunks(['b']);
    expect(getStartedChunks()).toEqual(['a']);
  });

  it('aborts the other chunks when one fails', async () => {
    const { submitChunks, tasks } = createScheduler(2);
    const { outcome } = await submitChunks(['a', 'b']);
    const error = new Error('chunk failed');
    tasks.get('a').reject(error);
    await outcome;
    expect(tasks.get('b').signal.reason).toBe(error);
  });
});
