import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BoundedQueue } from './BoundedQueue';

const MAX_WAIT_MS = 1_000;
const { signal } = new AbortController();

function createBusyQueue() {
  const queue = new BoundedQueue({
    name: 'test',
    concurrency: 1,
    maxWaitingCount: 1,
    maxWaitMs: MAX_WAIT_MS,
  });
  let finishTask;
  const runningTask = queue.run(
    () => new Promise(resolve => (finishTask = resolve)),
    signal,
  );
  return { queue, runningTask, finishTask };
}

describe('BoundedQueue', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  it('runs a waiting task when a slot frees', async () => {
    const { queue, finishTask } = createBusyQueue();
    const result = queue.run(async () => 'second', signal);
    finishTask();
    await expect(result).resolves.toBe('second');
  });

  it('refuses a task when the waiting list is full', async () => {
    const { queue } = createBusyQueue();
    queue.run(async () => {}, signal);
    await expect(queue.run(async () => {}, signal)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  it('refuses a task that has waited for maxWaitMs', async () => {
    const { queue } = createBusyQueue();
    const result = queue.run(async () => {}, signal);
    vi.advanceTimersByTime(MAX_WAIT_MS);
    await expect(result).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('lets a task run for longer than maxWaitMs', async () => {
    const { runningTask, finishTask } = createBusyQueue();
    vi.advanceTimersByTime(MAX_WAIT_MS);
    finishTask('result');
    await expect(runningTask).resolves.toBe('result');
  });

  it('drops a waiting task whose signal aborts', async () => {
    const { queue } = createBusyQueue();
    const controller = new AbortController();
    const task = vi.fn();
    const result = queue.run(task, controller.signal);
    controller.abort(new Error('disconnected'));
    await expect(result).rejects.toThrow('disconnected');
    expect(task).not.toHaveBeenCalled();
  });
});
