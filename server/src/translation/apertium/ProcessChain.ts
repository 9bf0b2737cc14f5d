import { type ChildProcess, spawn } from 'node:child_process';
import { createChildEnvironment } from '../../config';
import { ServiceError } from '../../ServiceError';
import { createFrameSplitter, decodeFrame, encodeFrame } from './framing';

/** The number of the empty frame with which a stage acknowledges a signal. */
export const SIGNAL_SEQUENCE_NUMBER = -1;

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
 * A shell starts the stages, because each fork of the server would block its
 * event loop. When a stage exits, the later ones reach the end of their input,
 * and `kill 0` then ends the earlier ones. The traps keep the shells alive
 * until they have reaped their children.
 */
function createScript(commands: readonly string[]): string {
  const lastStage = `{ trap : TERM USR1; ${commands.at(-1)}; kill 0; }`;
  return `trap : TERM USR1; ${commands.with(-1, lastStage).join(' | ')}`;
}

/**
 * Long-lived shell commands, each reading the output of the one before. Frames
 * are answered in order, and several can be in different stages at once. Any
 * failure ends all the processes and rejects the pending frames.
 */
export class ProcessChain {
  private readonly shell: ChildProcess;
  private readonly exit: Promise<unknown>;
  private readonly pendingFrames: PendingFrame[] = [];
  private nextSequenceNumber = 0;
  private stallTimer?: NodeJS.Timeout;
  private failure?: ServiceError;

  constructor(
    commands: readonly string[],
    private readonly options: ProcessChainOptions,
  ) {
    const { onDiagnostics } = options;
    this.shell = spawn('/bin/sh', ['-c', createScript(commands)], {
      env: createChildEnvironment(),
      stdio: ['pipe', 'pipe', onDiagnostics ? 'pipe' : 'ignore'],
      // In a process group of their own, the stages can be signalled together.
      // They cannot outlive the server: each exits at the end of its input.
      detached: true,
    });
    this.exit = new Promise(resolve => this.shell.once('close', resolve));
    this.shell.on('error', () => this.fail('could not start'));
    this.shell.on('exit', () => this.fail('exited'));
    // EPIPE means that the first stage exited; the exit event reports that.
    this.shell.stdin?.on('error', () => {});

    const splitFrames = createFrameSplitter();
    this.shell.stdout?.setEncoding('utf8').on('data', (chunk: string) => {
      for (const frame of splitFrames(chunk)) this.receiveFrame(frame);
    });
    if (onDiagnostics) {
      this.shell.stderr?.setEncoding('utf8').on('data', onDiagnostics);
    }
  }

  get isRunning(): boolean {
    return this.failure === undefined;
  }

  /** `payload` is in Apertium's stream format and holds no NUL. */
  async process(payload: string): Promise<string> {
    if (this.failure) throw this.failure;
    const sequenceNumber = this.nextSequenceNumber++;
    this.shell.stdin?.write(encodeFrame(payload, sequenceNumber));
    return this.waitForFrame(sequenceNumber);
  }

  /** Sends SIGUSR1, and waits for the frame `SIGNAL_SEQUENCE_NUMBER`. */
  async interrupt(): Promise<void> {
    if (this.failure) throw this.failure;
    this.signalGroup('SIGUSR1');
    await this.waitForFrame(SIGNAL_SEQUENCE_NUMBER);
  }

  async close(): Promise<void> {
    this.fail('was closed');
    await this.exit;
  }

  private waitForFrame(sequenceNumber: number): Promise<string> {
    return new Promise((resolve, reject) => {
      this.pendingFrames.push({ sequenceNumber, resolve, reject });
      if (this.pendingFrames.length === 1) this.resetStallTimer();
    });
  }

  private receiveFrame(frame: string): void {
    const [pending] = this.pendingFrames;
    const payload = pending && decodeFrame(frame, pending.sequenceNumber);
    if (!pending || payload === undefined) {
      this.fail('gave output that is truncated or out of sequence');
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
      this.fail(`gave no output for ${stallTimeoutMs} ms`);
    }, stallTimeoutMs);
  }

  private signalGroup(signal: NodeJS.Signals): void {
    const { pid, exitCode, signalCode } = this.shell;
    if (pid && exitCode === null && signalCode === null)
      process.kill(-pid, signal);
  }

  private fail(reason: string): void {
    if (this.failure) return;
    this.failure = new ServiceError(
      'engine_failed',
      `Apertium pipeline ${reason}`,
    );
    clearTimeout(this.stallTimer);
    this.shell.stdin?.destroy();
    this.signalGroup('SIGTERM');
    // A stopped process receives SIGTERM only when it continues.
    this.signalGroup('SIGCONT');
    for (const { reject } of this.pendingFrames.splice(0)) reject(this.failure);
  }
}
