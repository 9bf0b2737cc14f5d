import { type ChildProcess, fork } from 'node:child_process';
import { setPriority } from 'node:os';
import type { OcrResponse } from '@tolka/contract';
import { createChildEnvironment } from '../config';
import { resolveWorkerPath } from '../paths';
import { ServiceError } from '../ServiceError';
import type { OcrJob, OcrJobResult } from './workerProtocol';

/** A third of translation's CPU share; with less, jobs time out on a busy server. */
const NICE_VALUE = 5;

/** Make glibc return freed image buffers to the system instead of keeping them. */
const MALLOC_SETTINGS = {
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: '1048576',
};

function killProcessGroup(leaderId: number): void {
  try {
    process.kill(-leaderId, 'SIGKILL');
  } catch {
    // ESRCH: every process of the group has already exited.
  }
}

/**
 * A child process that runs one job at a time. It leads a process group, so
 * that one signal ends it together with the Tesseract processes that it runs.
 */
export class OcrWorker {
  isStopped = false;
  private readonly child: ChildProcess;
  private readonly exit: Promise<unknown>;
  private settleJob?: (result: OcrJobResult) => void;

  constructor() {
    this.child = fork(resolveWorkerPath('ocr'), {
      detached: true,
      env: createChildEnvironment(MALLOC_SETTINGS),
      execArgv: [],
      serialization: 'advanced',
      // A crash report could quote the recognised text.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    if (this.child.pid) setPriority(this.child.pid, NICE_VALUE);
    this.child.on('message', (result: OcrJobResult) =>
      this.settleJob?.(result),
    );
    this.exit = new Promise(resolve => {
      this.child.on('exit', resolve).on('error', resolve);
    });
    this.exit.then(() => this.stop());
  }

  /** An abort stops the worker, because a running model cannot be interrupted. */
  async runJob(job: OcrJob, signal: AbortSignal): Promise<OcrResponse> {
    const stopWorker = (): Promise<void> => this.stop();
    signal.addEventListener('abort', stopWorker);
    const result = await new Promise<OcrJobResult>(resolve => {
      this.settleJob = resolve;
      this.child.send(job);
    });
    signal.removeEventListener('abort', stopWorker);
    this.settleJob = undefined;

    if ('response' in result) return result.response;
    throw new ServiceError(result.error.code, result.error.message);
  }

  /** Fails the running job, and resolves when the process has exited. */
  async stop(): Promise<void> {
    if (!this.isStopped && this.child.pid) killProcessGroup(this.child.pid);
    this.isStopped = true;
    this.settleJob?.({
      error: { code: 'engine_failed', message: 'OCR worker exited' },
    });
    await this.exit;
  }
}
