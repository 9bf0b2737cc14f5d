// `npm run package:server`: writes the files from which the backend is installed.
import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildServer } from './buildServer';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** `npm ci` checks the lock file against the manifest of every workspace. */
const COPIED_PATHS = [
  '.npmrc',
  'package.json',
  'package-lock.json',
  'contract/package.json',
  'server/package.json',
  'server/data',
  'deploy',
];

const [, , directoryArgument] = process.argv;
if (!directoryArgument) {
  console.error('Usage: npm run package:server -- NEW_DIRECTORY');
  process.exit(2);
}

const outputDirectory = path.resolve(directoryArgument);
// Fails if the directory exists, so that no running release is overwritten.
await mkdir(outputDirectory);
await buildServer(path.join(outputDirectory, 'server/dist'));
for (const relativePath of COPIED_PATHS) {
  await cp(
    path.join(ROOT_DIRECTORY, relativePath),
    path.join(outputDirectory, relativePath),
    { recursive: true },
  );
}
console.log(`In ${outputDirectory}, run:
  npm ci --omit=dev --workspace server
  node server/dist/main.js`);
