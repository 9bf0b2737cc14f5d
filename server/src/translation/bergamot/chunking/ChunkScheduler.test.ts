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
  const startRequest = async (chunks: string[]) => {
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
  return { tasks, startRequest, finishChunk, getStartedChunks };
}

describe('ChunkScheduler', () => {
  it('runs as many chunks at once as its concurrency', async () => {
    const { startRequest, getStartedChunks } = createScheduler(2);
    await startRequest(['a', 'b', 'c']);
    expect(getStartedChunks()).toEqual(['a', 'b']);
  });

  it('returns results in the order of the chunks', async () => {
    const { startRequest, finishChunk } = createScheduler(2);
    const { outcome } = await startRequest(['a', 'b']);
    await finishChunk('b');
    await finishChunk('a');
    expect(await outcome).toEqual(['A', 'B']);
  });

  it('runs a short request between the chunks of a long one', async () => {
    const { startRequest, finishChunk, getStartedChunks } = createScheduler(1);
    await startRequest(['a', 'b', 'c']);
    await startRequest(['short']);
    await finishChunk('a');
    expect(getStartedChunks()).toEqual(['a', 'short']);
  });

  it('refuses a request while it is full', async () => {
    const { startRequest } = createScheduler(1, 2);
    await startRequest(['a', 'b']);
    const { outcome } = await startRequest(['c']);
    expect(await outcome).toMatchObject({ code: 'rate_limited' });
  });

  it('admits a request after the one that filled it aborts', async () => {
    const { startRequest, getStartedChunks } = createScheduler(2, 1);
    const { controller, outcome } = await startRequest(['a']);
    controller.abort();
    await outcome;
    await startRequest(['b']);
    expect(getStartedChunks()).toContain('b');
  });

  it('starts no waiting chunk of an aborted request', async () => {
    const { startRequest, finishChunk, getStartedChunks } = createScheduler(1);
    await startRequest(['a']);
    const { controller } = await startRequest(['b']);
    controller.abort();
    await finishChunk('a');
    expect(getStartedChunks()).toEqual(['a']);
  });

  it('keeps the slot of an aborted chunk until its task ends', async () => {
    const { startRequest, getStartedChunks } = createScheduler(1);
    const { controller } = await startRequest(['a']);
    controller.abort();
    await startRequest(['b']);
    expect(getStartedChunks()).toEqual(['a']);
  });

  it('aborts the other chunks when one fails', async () => {
    const { startRequest, tasks } = createScheduler(2);
    const { outcome } = await startRequest(['a', 'b']);
    const error = new Error('chunk failed');
    tasks.get('a').reject(error);
    await outcome;
    expect(tasks.get('b').signal.reason).toBe(error);
  });
});
