import PQueue from 'p-queue';
import { ServiceError } from '../ServiceError';

export interface BoundedQueueOptions {
  name: string;
  concurrency: number;
  maxWaitingCount: number;
}

/** Runs tasks with limited concurrency and refuses new ones when it is full. */
export class BoundedQueue {
  private readonly queue: PQueue;

  constructor(private readonly options: BoundedQueueOptions) {
    this.queue = new PQueue({ concurrency: options.concurrency });
  }

  /**
   * Rejects with `rate_limited` if the queue is full. An abort rejects at once
   * and frees the task's slot, so a running task must stop on `signal` too.
   */
  async run<Result>(
    task: () => Promise<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const { name, concurrency, maxWaitingCount } = this.options;
    if (this.queue.size + this.queue.pending >= concurrency + maxWaitingCount) {
      throw new ServiceError(
        'rate_limited',
        `${name} queue is full (${maxWaitingCount} waiting)`,
      );
    }
    return this.queue.add(task, { signal });
  }
}
