import pMap from 'p-map';
import PQueue from 'p-queue';
import { ServiceError } from '../../ServiceError';

export interface ChunkSchedulerOptions {
  name: string;
  concurrency: number;
  /** A request is refused while the admitted ones hold this many chunks. */
  maxChunkCount: number;
}

/**
 * Shares an engine between requests. A request queues only `concurrency` of its
 * chunks at a time, so a short text does not wait for the whole of a long one.
 */
export class ChunkScheduler {
  private readonly queue: PQueue;
  private chunkCount = 0;

  constructor(private readonly options: ChunkSchedulerOptions) {
    this.queue = new PQueue({ concurrency: options.concurrency });
  }

  /**
   * Returns the results in the order of `chunks`. An abort or a failed chunk
   * rejects at once, aborts the signal of running tasks and starts no others.
   */
  async mapChunks<Chunk, Result>(
    chunks: readonly Chunk[],
    task: (chunk: Chunk, signal: AbortSignal) => Promise<Result>,
    requestSignal: AbortSignal,
  ): Promise<Result[]> {
    const { name, concurrency, maxChunkCount } = this.options;
    requestSignal.throwIfAborted();
    if (this.chunkCount >= maxChunkCount) {
      const message = `${name} queue is full (${this.chunkCount} chunks)`;
      throw new ServiceError('rate_limited', message);
    }

    const controller = new AbortController();
    const signal = AbortSignal.any([requestSignal, controller.signal]);
    // PQueue is not given the signal: it would free the slot of a running task.
    const enqueueChunk = (chunk: Chunk): Promise<Result> =>
      this.queue.add(async () => {
        try {
          signal.throwIfAborted();
          return await task(chunk, signal);
        } catch (error) {
          controller.abort(error);
          throw error;
        }
      });

    this.chunkCount += chunks.length;
    try {
      return await pMap(chunks, enqueueChunk, { concurrency, signal });
    } finally {
      this.chunkCount -= chunks.length;
    }
  }
}
