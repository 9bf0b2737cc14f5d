import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createChildEnvironment } from '../config';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export interface ServerProcess {
  url: string;
  processId: number;
  /** Every line that the server has written to stdout and stderr. */
  outputLines: string[];
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built server on a free loopback port, without a rate limit. */
export async function startServerProcess(
  environment: Record<string, string> = {},
  workingDirectory?: string,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [MAIN_PATH], {
    cwd: workingDirectory,
    env: createChildEnvironment({
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000000',
      MODELS_DIRECTORY: '/nonexistent',
      ...environment,
    }),
  });
  const exit = once(child, 'close');
  const outputLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        outputLines.push(line);
        const address = /listening at (http:[^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    child.once('close', exitCode => {
      reject(
        new Error(
          `server exited with code ${exitCode}:\n${outputLines.join('\n')}`,
        ),
      );
    });
  });

  return {
    url,
    processId: child.pid as number,
    outputLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
