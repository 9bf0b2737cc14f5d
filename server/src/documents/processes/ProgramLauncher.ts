import { fork } from 'node:child_process';
import { createChildEnvironment } from '../../config';
import { resolveWorkerPath } from '../../paths';
import type { ProgramResult } from '../../runtime/programs';
import { ServiceError } from '../../ServiceError';
import type {
  LauncherMessage,
  LauncherReply,
  LaunchRequest,
} from './launcherProtocol';

/**
 * Runs programs from a small helper process. Starting one from the server
 * copies the server's page tables, which blocks its event loop for longer than
 * `pdftotext` takes on a short file.
 */
export class ProgramLauncher {
  private readonly child = fork(resolveWorkerPath('launcher'), {
    env: createChildEnvironment(),
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  private readonly settleByJobId = new Map<
    number,
    (result: ProgramResult | null) => void
  >();
  private nextJobId = 0;

  constructor() {
    this.child.on('message', ({ jobId, result }: LauncherReply) => {
      this.settleByJobId.get(jobId)?.(result);
    });
    for (const event of ['disconnect', 'error']) {
      this.child.on(event, () => this.stop());
    }
  }

  get isRunning(): boolean {
    return this.child.connected;
  }

  /** An abort kills the program and rejects with the signal's reason. */
  async run(
    request: LaunchRequest,
    signal: AbortSignal,
  ): Promise<ProgramResult> {
    signal.throwIfAborted();
    const jobId = this.nextJobId++;
    const abortJob = (): void => {
      this.sendMessage({ type: 'abort', jobId });
      this.settleByJobId.get(jobId)?.(null);
    };
    signal.addEventListener('abort', abortJob);
    const result = await new Promise<ProgramResult | null>(settle => {
      this.settleByJobId.set(jobId, settle);
      this.sendMessage({ type: 'run', jobId, request });
    });
    signal.removeEventListener('abort', abortJob);
    this.settleByJobId.delete(jobId);

    signal.throwIfAborted();
    if (!result)
      throw new ServiceError('engine_failed', 'document parser gave no result');
    return result;
  }

  /** The helper kills its programs and exits when its channel closes. */
  stop(): void {
    if (this.isRunning) this.child.disconnect();
    for (const settle of this.settleByJobId.values()) settle(null);
  }

  private sendMessage(message: LauncherMessage): void {
    this.child.send(message);
  }
}
