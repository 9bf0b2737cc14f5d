import { BoundedQueue } from '../../runtime/BoundedQueue';
import type { ProgramResult } from '../../runtime/programs';
import { ServiceError } from '../../ServiceError';
import type { LaunchRequest } from './launcherProtocol';
import { ProgramLauncher } from './ProgramLauncher';

export interface ParserLimits {
  /** A parser that passes this is at fault, so its file is unreadable. */
  cpuSeconds: number;
  /** A busy machine can pass this with any file, so the engine has failed. */
  timeoutMs: number;
  memoryMb: number;
  concurrency: number;
  maxWaitingCount: number;
}

const DEFAULT_LIMITS: ParserLimits = {
  cpuSeconds: 5,
  timeoutMs: 12_000,
  memoryMb: 384,
  concurrency: 3,
  maxWaitingCount: 13,
};

/**
 * Node cannot set a child's resource limits. A core dump would hold the file,
 * and the limit on CPU seconds also ends a parser whose launcher was killed.
 */
const LIMITED_EXEC_SCRIPT =
  'ulimit -c 0; ulimit -S -t "$1"; ulimit -d "$2"; shift 2; exec "$@"';

/** Runs a command (a program and its arguments) with one file on its stdin. */
export type RunParser = (
  command: readonly string[],
  maxOutputBytes?: number,
) => Promise<ProgramResult>;

/** Runs parsers of untrusted files as processes with capped time and memory. */
export class ParserRunner {
  private readonly limits: ParserLimits;
  private readonly queue: BoundedQueue;
  private launcher?: ProgramLauncher;
  private isClosed = false;

  constructor(limits: Partial<ParserLimits> = {}) {
    this.limits = { ...DEFAULT_LIMITS, ...limits };
    this.queue = new BoundedQueue({ name: 'document', ...this.limits });
  }

  /** The function rejects with `unreadable_file` if its parser loops. */
  bindFile(file: Buffer, signal: AbortSignal): RunParser {
    const memoryKb = String(this.limits.memoryMb * 1024);
    return (command, maxOutputBytes) => {
      const request: LaunchRequest = {
        program: 'sh',
        programArguments: [
          '-c',
          LIMITED_EXEC_SCRIPT,
          'sh',
          String(this.limits.cpuSeconds),
          memoryKb,
          ...command,
        ],
        input: file,
        maxOutputBytes,
      };
      return this.queue.run(() => this.runWithTimeout(request, signal), signal);
    };
  }

  close(): void {
    this.isClosed = true;
    this.launcher?.stop();
  }

  private getLauncher(): ProgramLauncher {
    if (this.isClosed) {
      throw new ServiceError(
        'engine_unavailable',
        'document service is closed',
      );
    }
    if (!this.launcher?.isRunning) this.launcher = new ProgramLauncher();
    return this.launcher;
  }

  private async runWithTimeout(
    request: LaunchRequest,
    requestSignal: AbortSignal,
  ): Promise<ProgramResult> {
    const { cpuSeconds, timeoutMs } = this.limits;
    const controller = new AbortController();
    const timer = setTimeout(() => {
      const message = `parser did not finish within ${timeoutMs} ms`;
      controller.abort(new ServiceError('engine_failed', message));
    }, timeoutMs);
    try {
      const signal = AbortSignal.any([requestSignal, controller.signal]);
      const result = await this.getLauncher().run(request, signal);
      if (result.exitSignal === 'SIGXCPU') {
        const message = `parser did not finish within ${cpuSeconds} s of CPU time`;
        throw new ServiceError('unreadable_file', message);
      }
      return result;
    } finally {
      clearTimeout(timer);
    }
  }
}
