import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

export interface ProgramGates {
  /** The value for the server's PATH. */
  searchPath: string;
  /** Makes new processes of `program` wait before they run it. */
  close(program: string): Promise<void>;
  open(program: string): Promise<void>;
  /** Whether `command` is that of a process that is still in its wrapper. */
  isWaiting(command: string, program: string): boolean;
  remove(): Promise<void>;
}

/**
 * Wraps real programs so that a test can hold them at their start. Most of them
 * would otherwise finish before the test has found their process.
 */
export async function createProgramGates(
  programs: readonly string[],
): Promise<ProgramGates> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tolka-gates-'));
  const getWrapperPath = (program: string) => path.join(directory, program);
  const getLockPath = (program: string) => `${getWrapperPath(program)}.lock`;

  for (const program of programs) {
    const script = `#!/bin/sh
      while [ -e '${getLockPath(program)}' ]; do sleep 0.05; done
      exec '${await which(program)}' "$@"`;
    await writeFile(getWrapperPath(program), script, { mode: 0o755 });
  }
  return {
    searchPath: `${directory}${path.delimiter}${process.env.PATH}`,
    close: program => writeFile(getLockPath(program), ''),
    open: program => rm(getLockPath(program), { force: true }),
    isWaiting: (command, program) =>
      command.startsWith(`/bin/sh ${getWrapperPath(program)}`),
    remove: () => rm(directory, { recursive: true }),
  };
}
