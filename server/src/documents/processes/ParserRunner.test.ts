import { afterEach, expect, it, vi } from 'vitest';
import { listDescendants } from '../../testing/processTree';
import { type ParserLimits, ParserRunner } from './ParserRunner';

const FILE = Buffer.from('content');
const HANGING_COMMAND = ['sleep', '60'];
const WAIT_TIMEOUT_MS = 30_000;

let runner: ParserRunner;

function createParser(
  limits: Partial<ParserLimits> = {},
  signal = new AbortController().signal,
) {
  runner = new ParserRunner({ timeoutMs: 60_000, ...limits });
  return runner.bindFile(FILE, signal);
}

function findProcesses(commandPattern: RegExp) {
  return listDescendants(process.pid).filter(({ command }) =>
    commandPattern.test(command),
  );
}

async function waitForProcessCount(
  commandPattern: RegExp,
  expectedCount: number,
) {
  await vi.waitFor(
    () => expect(findProcesses(commandPattern)).toHaveLength(expectedCount),
    WAIT_TIMEOUT_MS,
  );
}

afterEach(async () => {
  runner.close();
  await waitForProcessCount(/launcher\.worker/, 0);
});

it('gives the file to the command on stdin', async () => {
  expect((await createParser()(['cat'])).stdout).toEqual(FILE);
});

it('refuses the file of a parser that loops', async () => {
  await expect(
    createParser({ cpuSeconds: 1 })(['sh', '-c', 'while :; do :; done']),
  ).rejects.toMatchObject({ code: 'unreadable_file' });
});

it('does not blame the file for a parser that gets no CPU time', async () => {
  await expect(
    createParser({ timeoutMs: 100 })(HANGING_COMMAND),
  ).rejects.toMatchObject({ code: 'engine_failed' });
});

it('denies a parser more memory than the cap', async () => {
  const runParser = createParser();
  const allocateMemory = (sizeMb: number) =>
    runParser([process.execPath, '-e', `Buffer.alloc(${sizeMb} * 2 ** 20)`]);
  expect((await allocateMemory(16)).exitCode).toBe(0);
  expect((await allocateMemory(512)).exitCode).not.toBe(0);
});

it('refuses a file while the queue is full, and takes one afterwards', async () => {
  const runParser = createParser({ concurrency: 1, maxWaitingCount: 0 });
  const firstRun = runParser(['cat']);
  await expect(runParser(['cat'])).rejects.toMatchObject({
    code: 'rate_limited',
  });
  await firstRun;
  expect((await runParser(['cat'])).exitCode).toBe(0);
});

it('kills the parser of a request that is aborted', async () => {
  const controller = new AbortController();
  const run = createParser({}, controller.signal)(HANGING_COMMAND);
  await waitForProcessCount(/^sleep/, 1);
  controller.abort(new Error('client disconnected'));
  await expect(run).rejects.toThrow('client disconnected');
  await waitForProcessCount(/^sleep/, 0);
});

it('fails the request of a killed launcher, and starts another for the next', async () => {
  const runParser = createParser();
  const run = runParser(['sh', '-c', 'kill -KILL $PPID']);
  await expect(run).rejects.toMatchObject({ code: 'engine_failed' });
  expect((await runParser(['cat'])).stdout).toEqual(FILE);
});

it('fails the running request when it is closed', async () => {
  const run = createParser()(HANGING_COMMAND);
  await waitForProcessCount(/^sleep/, 1);
  runner.close();
  await expect(run).rejects.toMatchObject({ code: 'engine_failed' });
});
