// Exports the release bundles, and checks their sources and their size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/(.*\/)?testing)\//;

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tolka-export-'));

async function readJson<Value>(relativePath: string): Promise<Value> {
  return JSON.parse(
    await readFile(path.join(outputDirectory, relativePath), 'utf8'),
  );
}

try {
  execFileSync(
    'expo',
    ['export', '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://tolka.example',
      },
    },
  );
  const { fileMetadata } = await readJson<{
    fileMetadata: Record<'android' | 'ios', { bundle: string }>;
  }>('metadata.json');

  for (const platform of ['android', 'ios'] as const) {
    const { bundle } = fileMetadata[platform];
    const { size } = await stat(path.join(outputDirectory, bundle));
    const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
    console.log(
      `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
    );

    assert(sources.includes('/index.ts'), `${platform} bundle lacks /index.ts`);
    assert.deepEqual(
      sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
      `${platform} bundle holds development code`,
    );
    assert(
      size < MAX_BUNDLE_BYTES,
      `${platform} bundle exceeds MAX_BUNDLE_BYTES`,
    );
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
