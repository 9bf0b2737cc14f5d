import { spawn } from 'node:child_process';
import which from 'which';
import { createChildEnvironment } from '../config';
import { ServiceError } from '../ServiceError';

const DEFAULT_MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const MAX_STDERR_LENGTH = 64 * 1024;
const EXTERNAL_SIGNALS = new Set<string | null>([
  'SIGINT',
  'SIGKILL',
  'SIGTERM',
]);

export interface ProgramOptions {
  signal: AbortSignal;
  input?: Buffer | string;
  environment?: Record<string, string>;
  maxOutputBytes?: number;
  /**
   * Starts a new session. Linux's autogroup scheduling divides the CPU between
   * sessions, so a long job otherwise takes its time from the server's share.
   */
  isDetached?: boolean;
}

export interface ProgramResult {
  /** Null if the program crashed or its output was truncated. */
  exitCode: number | null;
  exitSignal: NodeJS.Signals | null;
  stdout: Buffer;
  /** May quote user content: never log it or put it in an error message. */
  stderr: string;
  /** The program was killed for writing more than `maxOutputBytes`. */
  isTruncated: boolean;
}

export function isProgramInstalled(program: string): boolean {
  return which.sync(program, { nothrow: true }) !== null;
}

/** Runs a program without a shell. An abort kills it and rejects. */
export function runProgram(
  program: string,
  programArguments: readonly string[],
  options: ProgramOptions,
): Promise<ProgramResult> {
  const { signal, maxOutputBytes = DEFAULT_MAX_OUTPUT_BYTES } = options;
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const child = spawn(program, programArguments, {
      env: createChildEnvironment(options.environment),
      detached: options.isDetached,
      killSignal: 'SIGKILL',
      signal,
    });
    const outputChunks: Buffer[] = [];
    let outputBytes = 0;
    let stderr = '';

    child.stdout.on('data', (chunk: Buffer) => {
      outputChunks.push(chunk);
      outputBytes += chunk.length;
      if (outputBytes > maxOutputBytes) child.kill('SIGKILL');
    });
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
      stderr = (stderr + text).slice(-MAX_STDERR_LENGTH);
    });
    // EPIPE means that the program exited early; its exit code reports that.
    child.stdin.on('error', () => {}).end(options.input);

    child.on('error', () => {
      reject(
        signal.aborted
          ? signal.reason
          : new ServiceError('engine_failed', `${program} could not start`),
      );
    });
    child.on('close', (exitCode, exitSignal) => {
      // An operator or the OOM killer sent it: the input is not at fault.
      if (!child.killed && EXTERNAL_SIGNALS.has(exitSignal)) {
        const message = `${program} was ended by ${exitSignal}`;
        reject(new ServiceError('engine_failed', message));
        return;
      }
      resolve({
        exitCode,
        exitSignal,
        stdout: Buffer.concat(outputChunks),
        stderr,
        isTruncated: outputBytes > maxOutputBytes,
      });
    });
  });
}
