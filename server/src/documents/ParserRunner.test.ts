import { expect, it, vi } from 'vitest';
import { listDescendants } from '../testing/processTree';
import { ParserRunner } from './ParserRunner';

const FILE = Buffer.from('content');
const HANGING_COMMAND = ['sleep', '600'];
const { signal } = new AbortController();

function countHangingParsers() {
  return listDescendants(process.pid).filter(
    ({ command }) => command === HANGING_COMMAND.join(' '),
  ).length;
}

it('gives the file to the command on stdin', async () => {
  const { stdout } = await new ParserRunner().bindFile(FILE, signal)(['cat']);
  expect(stdout).toEqual(FILE);
});

it('kills a parser that hangs and refuses its file', async () => {
  const runParser = new ParserRunner({ timeoutMs: 100 }).bindFile(FILE, signal);
  await expect(runParser(HANGING_COMMAND)).rejects.toMatchObject({
    code: 'unreadable_file',
  });
  await vi.waitFor(() => expect(countHangingParsers()).toBe(0), 30_000);
});

it('denies a parser more memory than the cap', async () => {
  const runParser = new ParserRunner({ timeoutMs: 30_000 }).bindFile(
    FILE,
    signal,
  );
  const allocate = (sizeMb: number) =>
    runParser([process.execPath, '-e', `Buffer.alloc(${sizeMb} * 2 ** 20)`]);
  expect((await allocate(16)).exitCode).toBe(0);
  expect((await allocate(512)).exitCode).not.toBe(0);
});

it('refuses a file while the queue is full, and takes one afterwards', async () => {
  const runner = new ParserRunner({ concurrency: 1, maxWaitingCount: 0 });
  const runParser = runner.bindFile(FILE, signal);
  const firstRun = runParser(['cat']);
  await expect(runParser(['cat'])).rejects.toMatchObject({
    code: 'rate_limited',
  });
  await firstRun;
  expect((await runParser(['cat'])).exitCode).toBe(0);
});

it('kills the parser of a request that is aborted', async () => {
  const controller = new AbortController();
  const runner = new ParserRunner({ timeoutMs: 600_000 });
  const run = runner.bindFile(FILE, controller.signal)(HANGING_COMMAND);
  await vi.waitFor(() => expect(countHangingParsers()).toBe(1), 30_000);
  controller.abort(new Error('client disconnected'));
  await expect(run).rejects.toThrow('client disconnected');
  await vi.waitFor(() => expect(countHangingParsers()).toBe(0), 30_000);
});

it('ends its parsers when it is closed', async () => {
  const runner = new ParserRunner();
  const run = runner.bindFile(FILE, signal)(HANGING_COMMAND);
  runner.close();
  await expect(run).rejects.toMatchObject({ code: 'engine_failed' });
});
