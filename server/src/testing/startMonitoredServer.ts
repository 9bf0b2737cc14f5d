import { readdirSync, readlinkSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listProcessesWithVariable, type ProcessInfo } from './processTree';
import { type ServerProcess, startServerProcess } from './startServerProcess';

export interface MonitoredServer extends ServerProcess {
  /** The server and every process that it caused, also after it has exited. */
  listProcesses(): ProcessInfo[];
  /** The files that they have written, and the unlinked ones that are open. */
  listFiles(): string[];
  /** Stops the server and removes its directory. */
  dispose(): Promise<void>;
}

function listOpenFiles(processId: number): string[] {
  const directory = `/proc/${processId}/fd`;
  try {
    return readdirSync(directory).map(descriptor =>
      readlinkSync(path.join(directory, descriptor)),
    );
  } catch (error) {
    // A descriptor or the process itself closed meanwhile.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}

/**
 * Starts the built server with an empty directory as its working, home and
 * temporary directory. Its processes are known by the TMPDIR that they inherit.
 */
export async function startMonitoredServer(
  environment: Record<string, string> = {},
): Promise<MonitoredServer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tolka-server-'));
  const server = await startServerProcess(
    { HOME: directory, TMPDIR: directory, ...environment },
    directory,
  );
  const listProcesses = (): ProcessInfo[] =>
    listProcessesWithVariable('TMPDIR', directory);

  return {
    ...server,
    listProcesses,
    listFiles: () => [
      ...readdirSync(directory),
      ...listProcesses()
        .flatMap(({ processId }) => listOpenFiles(processId))
        .filter(filePath => filePath.startsWith(directory)),
    ],
    async dispose() {
      await server.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
