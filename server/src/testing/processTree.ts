import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export interface ProcessInfo {
  processId: number;
  parentId: number;
  command: string;
}

/** Lists the children of a process, their children and so on. */
export function listDescendants(processId: number): ProcessInfo[] {
  const processes = execFileSync('ps', ['-eo', 'pid=,ppid=,args='])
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
  const collectChildren = (parentId: number): ProcessInfo[] =>
    processes
      .filter(info => info.parentId === parentId)
      .flatMap(info => [info, ...collectChildren(info.processId)]);
  return collectChildren(processId);
}

function readProportionalSetSizeKb(processId: number): number {
  try {
    const rollup = readFileSync(`/proc/${processId}/smaps_rollup`, 'utf8');
    return Number(/^Pss:\s+(\d+)/m.exec(rollup)?.[1] ?? 0);
  } catch {
    // The process exited after it was listed.
    return 0;
  }
}

/** Sums the proportional set size of a process and its descendants (Linux). */
export function measureTreeMemoryMb(processId: number): number {
  const descendantIds = listDescendants(processId).map(info => info.processId);
  const totalKb = [processId, ...descendantIds]
    .map(readProportionalSetSizeKb)
    .reduce((sum, sizeKb) => sum + sizeKb, 0);
  return totalKb / 1024;
}
