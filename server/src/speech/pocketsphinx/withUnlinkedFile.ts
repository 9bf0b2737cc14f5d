import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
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
  const file = await open(temporaryPath, 'wx', 0o600);
  try {
    await unlink(temporaryPath);
    await writeFile(file, content);
    return await task(`/proc/${process.pid}/fd/${file.fd}`);
  } finally {
    await file.close();
  }
}
