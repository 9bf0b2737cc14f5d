import { randomUUID } from 'node:crypto';
import { closeSync, openSync, unlinkSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Calls `task` with a path to `content` that child processes can open too
 * (Linux). The file loses its name before it is written, so the kernel removes
 * it even if the server is killed.
 */
export async function withUnlinkedFile<Result>(
  content: string | Int16Array,
  task: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = path.join(tmpdir(), `tolka-${randomUUID()}`);
  // Synchronous, so that the name does not last while other requests run.
  const descriptor = openSync(temporaryPath, 'wx', 0o600);
  try {
    unlinkSync(temporaryPath);
    const filePath = `/proc/${process.pid}/fd/${descriptor}`;
    await writeFile(filePath, content);
    return await task(filePath);
  } finally {
    closeSync(descriptor);
  }
}
