import { type ChildProcess, spawn } from 'node:child_process';
import type { Readable, Writable } from 'node:stream';
import { createChildEnvironment } from '../../config';
import { ServiceError } from '../../ServiceError';
import { createFrameSplitter, decodeFrame, encodeFrame } from './framing';

export interface Command {
  program: string;
  programArguments: readonly string[];
}

export interface ProcessChainOptions {
  /** How long the chain may hold a frame without answering any. */
  stallTimeoutMs: number;
  /** Receives stderr, which quotes user text. Without it, stderr is dropped. */
  onDiagnostics?: (text: string) => void;
}

interface PendingFrame {
  sequenceNumber: number;
  resolve(payload: string): void;
  reject(error: ServiceError): void;
}

/**
 * Long-lived processes, each reading the output of the one before. Frames are
 * answered in order, and several can be in different stages at once. Any
 * failure ends all the processes and rejects the pending frames.
 */
export class ProcessChain {
  private readonly children: ChildProcess[] = [];
  private readonly exits: Promise<unknown>[] = [];
  private readonly pendingFrames: PendingFrame[] = [];
  private readonly input?: Writable | null;
  private nextSequenceNumber = 0;
  private stallTimer?: NodeJS.Timeout;
  private failure?: ServiceError;

  constructor(
    commands: readonly Command[],
    private readonly options: ProcessChainOptions,
  ) {
    let output: Readable | null | undefined;
    for (const command of commands) {
      const child = this.spawnStage(command, output ?? 'pipe');
      // The child has its own copy of the descriptor.
      output?.destroy();
      output = child.stdout;
    }
    // EPIPE means that the first stage exited; its exit event reports that.
    this.input = this.children[0]?.stdin?.on('error', () => {});

    const splitFrames = createFrameSplitter();
    output?.setEncoding('utf8').on('data', (chunk: string) => {
      for (const frame of splitFrames(chunk)) this.receiveFrame(frame);
    });
  }

  get isRunning(): boolean {
    return this.failure === undefined;
  }

  /** `payload` is in Apertium's stream format and holds no NUL. */
  process(payload: string): Promise<string> {
    if (this.failure) return Promise.reject(this.failure);
    return new Promise((resolve, reject) => {
      const sequenceNumber = this.nextSequenceNumber++;
      this.pendingFrames.push({ sequenceNumber, resolve, reject });
      if (this.pendingFrames.length === 1) this.resetStallTimer();
      this.input?.write(encodeFrame(payload, sequenceNumber));
    });
  }

  async close(): Promise<void> {
    this.fail('pipeline was closed');
    await Promise.all(this.exits);
  }

  private spawnStage(
    { program, programArguments }: Command,
    stdin: Readable | 'pipe',
  ): ChildProcess {
    const { onDiagnostics } = this.options;
    const child = spawn(program, programArguments, {
      env: createChildEnvironment(),
      stdio: [stdin, 'pipe', onDiagnostics ? 'pipe' : 'ignore'],
      // Ctrl-C must not reach the stages while the server finishes its requests.
      // They cannot outlive the server: each exits at the end of its input.
      detached: true,
    });
    child.on('error', () => this.fail(`${program} could not start`));
    child.on('exit', (exitCode, signal) => {
      this.fail(`${program} exited with ${signal ?? `code ${exitCode}`}`);
    });
    if (onDiagnostics) {
      child.stderr?.setEncoding('utf8').on('data', onDiagnostics);
    }
    this.children.push(child);
    this.exits.push(new Promise(resolve => child.once('close', resolve)));
    return child;
  }

  private receiveFrame(frame: string): void {
    const [pending] = this.pendingFrames;
    const payload = pending && decodeFrame(frame, pending.sequenceNumber);
    if (!pending || payload === undefined) {
      this.fail('pipeline output is truncated or out of sequence');
      return;
    }
    this.pendingFrames.shift();
    this.resetStallTimer();
    pending.resolve(payload);
  }

  private resetStallTimer(): void {
    clearTimeout(this.stallTimer);
    if (this.pendingFrames.length === 0) return;
    const { stallTimeoutMs } = this.options;
    this.stallTimer = setTimeout(() => {
      this.fail(`pipeline gave no output for ${stallTimeoutMs} ms`);
    }, stallTimeoutMs);
  }

  private fail(reason: string): void {
    if (this.failure) return;
    this.failure = new ServiceError('engine_failed', `Apertium: ${reason}`);
    clearTimeout(this.stallTimer);
    for (const child of this.children) child.kill('SIGKILL');
    for (const { reject } of this.pendingFrames.splice(0)) reject(this.failure);
  }
}
