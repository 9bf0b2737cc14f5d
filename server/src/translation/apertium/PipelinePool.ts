import { REQUEST_TIMEOUT_MS } from '@tolka/contract';
import { ServiceError } from '../../ServiceError';
import type { ModeStages } from './modeFile';
import { Pipeline } from './Pipeline';

export interface PipelinePoolOptions {
  stagesByMode: ReadonlyMap<string, ModeStages>;
  /** Started at once and never stopped for being idle. */
  residentModes: readonly string[];
  /** Must exceed the duration of a request, which keeps its pipelines. */
  idleTimeoutMs: number;
  stallTimeoutMs: number;
  /** `lrx-proc` leaks memory with each sentence, so a pipeline is then renewed. */
  maxSentenceCount: number;
}

/** Holds at most one pipeline for each mode, from its first use until it idles. */
export class PipelinePool {
  private readonly pipelines = new Map<string, Pipeline>();
  private readonly idleTimers = new Map<string, NodeJS.Timeout>();
  private readonly drainTimers = new Map<Pipeline, NodeJS.Timeout>();
  private isClosed = false;

  constructor(private readonly options: PipelinePoolOptions) {
    for (const mode of options.residentModes) this.acquire(mode);
  }

  /** Returns the mode's pipeline, after replacing it if it has failed or is too old. */
  acquire(mode: string): Pipeline {
    this.drainIfExhausted(mode);
    const current = this.pipelines.get(mode);
    const pipeline = current?.isRunning ? current : this.start(mode);
    if (!this.options.residentModes.includes(mode)) this.resetIdleTimer(mode);
    return pipeline;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([
      ...[...this.pipelines.keys()].map(mode => this.stop(mode)),
      ...[...this.drainTimers.keys()].map(pipeline =>
        this.stopDraining(pipeline),
      ),
    ]);
  }

  private start(mode: string): Pipeline {
    const stages = this.options.stagesByMode.get(mode);
    if (!stages || this.isClosed) {
      const message = `Apertium mode ${mode} is not available`;
      throw new ServiceError('engine_unavailable', message);
    }
    void this.stop(mode);
    const pipeline = new Pipeline(stages, this.options.stallTimeoutMs);
    this.pipelines.set(mode, pipeline);
    return pipeline;
  }

  private async stop(mode: string): Promise<void> {
    clearTimeout(this.idleTimers.get(mode));
    const pipeline = this.pipelines.get(mode);
    this.pipelines.delete(mode);
    await pipeline?.close();
  }

  /** Takes the pipeline out of use, but lets its running requests finish. */
  private drainIfExhausted(mode: string): void {
    const pipeline = this.pipelines.get(mode);
    if (!pipeline || pipeline.sentenceCount < this.options.maxSentenceCount)
      return;
    this.pipelines.delete(mode);
    const timer = setTimeout(
      () => this.stopDraining(pipeline),
      REQUEST_TIMEOUT_MS,
    );
    this.drainTimers.set(pipeline, timer);
  }

  private async stopDraining(pipeline: Pipeline): Promise<void> {
    clearTimeout(this.drainTimers.get(pipeline));
    this.drainTimers.delete(pipeline);
    await pipeline.close();
  }

  private resetIdleTimer(mode: string): void {
    clearTimeout(this.idleTimers.get(mode));
    const timer = setTimeout(() => this.stop(mode), this.options.idleTimeoutMs);
    this.idleTimers.set(mode, timer);
  }
}
