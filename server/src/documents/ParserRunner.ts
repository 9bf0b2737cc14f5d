import { BoundedQueue } from '../runtime/BoundedQueue';
import { type ProgramResult, runProgram } from '../runtime/programs';
import { ServiceError } from '../ServiceError';

export interface ParserLimits {
  timeoutMs: number;
  memoryMb: number;
  concurrency: number;
  maxWaitingCount: number;
}

const DEFAULT_LIMITS: ParserLimits = {
  timeoutMs: 5_000,
  memoryMb: 384,
  concurrency: 3,
  maxWaitingCount: 13,
};

/** Node cannot set a child's resource limits. A core dump would hold the file. */
const LIMITED_EXEC_SCRIPT = 'ulimit -c 0; ulimit -d "$1"; shift; exec "$@"';

/** Runs a command (a program and its arguments) with one file on its stdin. */
export type RunParser = (
  command: readonly string[],
  maxOutputBytes?: number,
) => Promise<ProgramResult>;

/** Runs parsers of untrusted files as processes with capped time and memory. */
export class ParserRunner {
  private readonly limits: ParserLimits;
  private readonly queue: BoundedQueue;
  private readonly runningParsers = new Set<AbortController>();

  constructor(limits: Partial<ParserLimits> = {}) {
    this.limits = { ...DEFAULT_LIMITS, ...limits };
    this.queue = new BoundedQueue({ name: 'document', ...this.limits });
  }

  /** The function rejects with `unreadable_file` if its parser times out. */
  bindFile(file: Buffer, signal: AbortSignal): RunParser {
    return (command, maxOutputBytes) =>
      this.queue.run(
        () => this.runLimited(command, file, signal, maxOutputBytes),
        signal,
      );
  }

  close(): void {
    for (const controller of this.runningParsers) {
      controller.abort(new ServiceError('engine_failed', 'server is stopping'));
    }
  }

  private async runLimited(
    command: readonly string[],
    input: Buffer,
    requestSignal: AbortSignal,
    maxOutputBytes?: number,
  ): Promise<ProgramResult> {
    const { timeoutMs, memoryMb } = this.limits;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const message = `parser did not finish within ${timeoutMs} ms`;
      controller.abort(new ServiceError('unreadable_file', message));
    }, timeoutMs);
    const signal = AbortSignal.any([requestSignal, controller.signal]);
    const memoryKb = String(memoryMb * 1024);

    this.runningParsers.add(controller);
    try {
      return await runProgram(
        'sh',
        ['-c', LIMITED_EXEC_SCRIPT, 'sh', memoryKb, ...command],
        { input, signal, maxOutputBytes },
      );
    } finally {
      clearTimeout(timer);
      this.runningParsers.delete(controller);
    }
  }
}
