import { execFileSync } from 'node:child_process';

/** Lists the commands of a process group, even if orphaned. Zombies do not count. */
export function listRunningGroupMembers(groupId: number): string[] {
  return execFileSync('ps', ['-eo', 'pgid=,state=,comm='])
    .toString()
    .split('\n')
    .map(row => row.trim().split(/\s+/))
    .filter(([id, state]) => Number(id) === groupId && state !== 'Z')
    .map(([, , command = '']) => command);
}
