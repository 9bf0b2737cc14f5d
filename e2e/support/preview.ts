import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { DEV_DIRECTORY, EXPORT_DIRECTORY } from './paths';

/**
 * The export inlines this port. Nothing listens on it: BackendRouter sends its
 * requests to a backend on a free port.
 */
export const INLINED_BACKEND_PORT = 18_787;

/**
 * Exports the development entry for the browser into `EXPORT_DIRECTORY`.
 * Minifying would take most of the time of an export without a cache.
 */
export async function exportPreview(): Promise<void> {
  // Metro caches inlined variables under TMPDIR and does not notice a change.
  const cacheDirectory = path.join(tmpdir(), 'tolka-preview-export');
  await mkdir(cacheDirectory, { recursive: true });
  await promisify(execFile)(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      EXPORT_DIRECTORY,
    ],
    {
      cwd: DEV_DIRECTORY,
      env: {
        ...process.env,
        TMPDIR: cacheDirectory,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_BACKEND_PORT: String(INLINED_BACKEND_PORT),
        EXPO_PUBLIC_FAKE_MODES: '',
      },
    },
  );
}
