// `npm run dev`: starts the backend and Metro, and stops both together.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { buildServer } from '../../server/scripts/buildServer';
import { readConfig } from '../../server/src/config';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const { values: options } = parseArgs({
  options: {
    localhost: { type: 'boolean', default: false },
    port: { type: 'string', default: '8081' },
    fake: { type: 'boolean', default: false },
    'delay-ms': { type: 'string', default: '300' },
    'rate-limited': { type: 'boolean', default: false },
    'empty-dictionary': { type: 'boolean', default: false },
  },
});
const backendPort = readConfig().port;

/** The origins from which the browser preview can be opened. */
function listPreviewOrigins(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap(entry => (entry?.family === 'IPv4' ? entry.address : []));
  return ['localhost', ...addresses].map(
    host => `http://${host}:${options.port}`,
  );
}

/** Prints the backend's messages, such as its engines, but not its requests. */
function printLogLine(line: string): void {
  const { msg: message } = line.startsWith('{')
    ? JSON.parse(line)
    : { msg: line };
  if (message) console.log(`[backend] ${message}`);
}

async function startBackend(): Promise<ChildProcess> {
  await buildServer();
  const backend = spawn(process.execPath, ['server/dist/main.js'], {
    cwd: ROOT_DIRECTORY,
    // Keeps Ctrl-C from it: a second signal would skip its graceful shutdown.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      HOST: options.localhost ? '127.0.0.1' : '0.0.0.0',
      CORS_ORIGINS: listPreviewOrigins().join(','),
    },
  });
  createInterface({ input: backend.stdout }).on('line', printLogLine);
  return backend;
}

function startMetro(): ChildProcess {
  const fakeModes = {
    delayMs: Number(options['delay-ms']),
    isRateLimited: options['rate-limited'],
    isDictionaryEmpty: options['empty-dictionary'],
  };
  const host = options.localhost ? '--localhost' : '--lan';
  return spawn(
    'expo',
    ['start', 'dev', '--dev-client', host, '--port', options.port],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_BACKEND_PORT: String(backendPort),
        EXPO_PUBLIC_FAKE_MODES: options.fake ? JSON.stringify(fakeModes) : '',
      },
    },
  );
}

const children = [
  ...(options.fake ? [] : [await startBackend()]),
  startMetro(),
];

function stopChildren(): void {
  for (const child of children) {
    if (!child.killed) child.kill('SIGTERM');
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}
const [exitCode] = await Promise.race(
  children.map(child => once(child, 'exit')),
);
stopChildren();
process.exitCode = exitCode ?? 0;
