import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../package.json';

/** Bundles the server, its workers and the contract, by default into server/dist/. */
export async function buildServer(outputDirectory = 'dist'): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['src/main.ts', 'src/**/*.worker.ts', 'src/**/*.cli.ts'],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    external: Object.keys(manifest.dependencies),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    logLevel: 'error',
  });
}
