import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export interface ProcessInfo {
  processId: number;
  parentId: number;
  command: string;
}

function listProcesses(): ProcessInfo[] {
  return execFileSync('ps', ['-ewwo', 'pid=,ppid=,args='])
    .toString()
    .trim()
    .split('\n')
    .map(row => {
      const [id, parentId, ...command] = row.trim().split(/\s+/);
      return {
        processId: Number(id),
        parentId: Number(parentId),
        command: command.join(' '),
      };
    });
}

/** Returns an empty string if the process has exited since it was listed. */
function readProcessFile(processId: number, fileName: string): string {
  try {
    return readFileSync(`/proc/${processId}/${fileName}`, 'utf8');
  } catch {
    return '';
  }
}

/** Lists the children of a process, their children and so on. */
export function listDescendants(processId: number): ProcessInfo[] {
  const processes = listProcesses();
  const collectChildren = (parentId: number): ProcessInfo[] =>
    processes
      .filter(info => info.parentId === parentId)
      .flatMap(info => [info, ...collectChildren(info.processId)]);
  return collectChildren(processId);
}

/** Lists the processes that have the variable, orphans included (Linux). */
export function listProcessesWithVariable(
  name: string,
  value: string,
): ProcessInfo[] {
  return listProcesses().filter(({ processId }) =>
    readProcessFile(processId, 'environ')
      .split('\0')
      .includes(`${name}=${value}`),
  );
}

function readProportionalSetSizeKb(processId: number): number {
  const rollup = readProcessFile(processId, 'smaps_rollup');
  return Number(/^Pss:\s+(\d+)/m.exec(rollup)?.[1] ?? 0);
}

/** Sums the proportional set size of a process and its descendants (Linux). */
export function measureTreeMemoryMb(processId: number): number {
  const descendantIds = listDescendants(processId).map(info => info.processId);
  const totalKb = [processId, ...descendantIds]
    .map(readProportionalSetSizeKb)
    .reduce((sum, sizeKb) => sum + sizeKb, 0);
  return totalKb / 1024;
}
