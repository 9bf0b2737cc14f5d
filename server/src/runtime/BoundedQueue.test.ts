import { describe, expect, it, vi } from 'vitest';
import { BoundedQueue } from './BoundedQueue';

const { signal } = new AbortController();

function createBusyQueue() {
  const queue = new BoundedQueue({
    name: 'test',
    concurrency: 1,
    maxWaitingCount: 1,
  });
  let finishTask;
  queue.run(() => new Promise(resolve => (finishTask = resolve)), signal);
  return { queue, finishTask };
}

describe('BoundedQueue', () => {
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
