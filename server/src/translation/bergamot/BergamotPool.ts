import { Piscina } from 'piscina';
import { resolveWorkerPath } from '../../paths';
import { ServiceError } from '../../ServiceError';
import { isLooping } from '../chunking/isLooping';
import type { BergamotTask } from './bergamot.worker';
import type { ModelFiles } from './modelFiles';

/** Covers starting a worker, loading a model and translating one chunk. */
export const TASK_TIMEOUT_MS = 12_000;

/** A WASM heap never shrinks, so only ending a worker returns its memory. */
const WORKER_IDLE_TIMEOUT_MS = 15 * 60_000;

function createModelError(model: ModelFiles, problem: string): ServiceError {
  const message = `Bergamot model ${model.direction} ${problem}`;
  return new ServiceError('engine_failed', message);
}

/** Worker threads that start on demand and are replaced if they die or hang. */
export class BergamotPool {
  private readonly workers: Piscina<BergamotTask, string[] | null>;

  constructor(workerCount: number, workerPath = resolveWorkerPath('bergamot')) {
    this.workers = new Piscina({
      filename: workerPath,
      minThreads: 0,
      maxThreads: workerCount,
      idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    });
    // Piscina has already removed an idle worker whose error it emits.
    this.workers.on('error', () => {});
  }

  /**
   * Takes no signal: stopping a task means ending its worker, and reloading the
   * worker's models costs more than finishing a chunk.
   */
  async translateSentences(
    sentences: string[],
    model: ModelFiles,
  ): Promise<string[]> {
    const translations = await this.runTask({ sentences, model });
    if (!translations) {
      throw createModelError(
        model,
        'cannot be loaded: its files are missing, corrupt or incompatible',
      );
    }
    for (const [sentenceIndex, sentence] of sentences.entries()) {
      const translation = translations[sentenceIndex];
      if (!translation) throw createModelError(model, 'returned no text');
      if (isLooping(translation, sentence)) {
        throw createModelError(model, 'returned looping text');
      }
    }
    return translations;
  }

  close(): Promise<void> {
    return this.workers.destroy();
  }

  private async runTask(task: BergamotTask): Promise<string[] | null> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TASK_TIMEOUT_MS);
    try {
      return await this.workers.run(task, { signal: controller.signal });
    } catch {
      throw createModelError(
        task.model,
        controller.signal.aborted
          ? `returned nothing within ${TASK_TIMEOUT_MS} ms`
          : 'lost its worker thread',
      );
    } finally {
      clearTimeout(timer);
    }
  }
}
