import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import PQueue from 'p-queue';
import { ServiceError } from '../ServiceError';

/** A task that starts later might miss its deadline, so it is refused as busy. */
const DEFAULT_MAX_WAIT_MS = REQUEST_TIMEOUT_MS / 2;

export interface BoundedQueueOptions {
  name: string;
  concurrency: number;
  maxWaitingCount: number;
  maxWaitMs?: number;
}

/** Runs tasks with limited concurrency and refuses new ones when it is full. */
export class BoundedQueue {
  private readonly queue: PQueue;

  constructor(private readonly options: BoundedQueueOptions) {
    this.queue = new PQueue({ concurrency: options.concurrency });
  }

  /**
   * Rejects with `rate_limited` if the queue is full or the task waits for
   * `maxWaitMs`. An abort rejects at once and frees the task's slot, so a
   * running task must stop on `signal` too.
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

    const { maxWaitMs = DEFAULT_MAX_WAIT_MS } = this.options;
    const waitController = new AbortController();
    const waitTimer = setTimeout(() => {
      const message = `${name} queue had no free slot for ${maxWaitMs} ms`;
      waitController.abort(new ServiceError('rate_limited', message));
    }, maxWaitMs);
    const startTask = (): Promise<Result> => {
      clearTimeout(waitTimer);
      return task();
    };
    return this.queue
      .add(startTask, {
        signal: AbortSignal.any([signal, waitController.signal]),
      })
      .finally(() => clearTimeout(waitTimer));
  }
}
