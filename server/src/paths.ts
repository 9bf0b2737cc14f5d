import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these paths hold for the source and the build.

/** Resolves a file or directory in server/data/. */
export function resolveDataPath(relativePath: string): string {
  return fileURLToPath(new URL(`../data/${relativePath}`, import.meta.url));
}

/** Resolves the build of `<workerName>.worker.ts`, for a thread or a process. */
export function resolveWorkerPath(workerName: string): string {
  return fileURLToPath(
    new URL(`../dist/${workerName}.worker.js`, import.meta.url),
  );
}
