import { getPriority } from 'node:os';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import type { OcrService } from '../services';
import { listDescendants } from '../testing/processTree';
import { startServerProcess } from '../testing/startServerProcess';
import { createOcrService } from './createOcrService';
import { listRunningGroupMembers } from './testing/processGroup';
import { renderImage, stackLines } from './testing/renderImage';

const WAIT_OPTIONS = { timeout: 30_000 };
const sign = await renderImage(stackLines(['Exit']), {
  width: 200,
  height: 140,
});

let service: OcrService;
beforeEach(async () => {
  service = await createOcrService();
});
afterEach(async () => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
  await service.close();
});

async function readSign(
  signal = new AbortController().signal,
  language = 'en',
): Promise<string> {
  return (await service.recognizeText(sign, language, signal)).text;
}

function findProcessId(command: string, ancestorId = process.pid): number {
  const match = listDescendants(ancestorId).find(info =>
    info.command.includes(command),
  );
  if (!match) throw new Error(`no ${command} process is running`);
  return match.processId;
}

/** Makes the next Tesseract process hang, and returns its ID. */
function suspendTesseract(ancestorId?: number): Promise<number> {
  return vi.waitFor(
    () => {
      const processId = findProcessId('tesseract stdin', ancestorId);
      process.kill(processId, 'SIGSTOP');
      return processId;
    },
    { ...WAIT_OPTIONS, interval: 1 },
  );
}

async function waitForGroupExit(workerId: number): Promise<void> {
  await expect
    .poll(() => listRunningGroupMembers(workerId), WAIT_OPTIONS)
    .toEqual([]);
}

describe('installation', () => {
  it('refuses a language whose script has no model', async () => {
    await expect(readSign(undefined, 'bo')).rejects.toMatchObject({
      code: 'unsupported_language',
      language: 'bo',
    });
  });

  it('names the packages to install if Tesseract is missing', async () => {
    vi.stubEnv('PATH', '/nonexistent');
    service = await createOcrService();
    expect(service.engineStatuses).toMatchObject([
      {
        isAvailable: false,
        detail: expect.stringContaining(
          'tesseract-ocr tesseract-ocr-script-latn',
        ),
      },
    ]);
  });

  it('is unavailable if Tesseract is missing', async () => {
    vi.stubEnv('PATH', '/nonexistent');
    service = await createOcrService();
    await expect(readSign()).rejects.toMatchObject({
      code: 'engine_unavailable',
    });
  });
});

describe('queue', () => {
  it('gives concurrent requests their own results', async () => {
    const otherSign = await renderImage(stackLines(['Hotel']));
    const otherResult = service.recognizeText(
      otherSign,
      'en',
      new AbortController().signal,
    );
    expect([await readSign(), (await otherResult).text]).toEqual([
      'Exit',
      'Hotel',
    ]);
  });

  it('refuses a request when it is full', async () => {
    Promise.allSettled(Array.from({ length: 7 }, () => readSign()));
    await expect(readSign()).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('refuses a request that waits too long to finish in time', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const results = Promise.allSettled([readSign(), readSign()]);
    await vi.runAllTimersAsync();
    expect(await results).toMatchObject([
      { value: 'Exit' },
      { reason: { code: 'rate_limited' } },
    ]);
  });
});

describe('worker', () => {
  it('runs at a lower priority than the server', async () => {
    await readSign();
    expect(getPriority(findProcessId('ocr.worker'))).toBeGreaterThan(
      getPriority(),
    );
  });

  it('fails only the running request if it is killed', async () => {
    const results = Promise.allSettled([readSign(), readSign()]);
    process.kill(findProcessId('ocr.worker'), 'SIGKILL');
    expect(await results).toMatchObject([
      { reason: { code: 'engine_failed' } },
      { value: 'Exit' },
    ]);
  });

  it('fails only the running request if Tesseract is killed', async () => {
    const results = Promise.allSettled([
      readSign(undefined, 'auto'),
      readSign(),
    ]);
    process.kill(await suspendTesseract(), 'SIGKILL');
    expect(await results).toMatchObject([
      { reason: { code: 'engine_failed' } },
      { value: 'Exit' },
    ]);
  });

  it('is replaced when a request that hangs is aborted', async () => {
    const controller = new AbortController();
    const results = Promise.allSettled([
      readSign(controller.signal),
      readSign(),
    ]);
    process.kill(findProcessId('ocr.worker'), 'SIGSTOP');
    controller.abort('timeout');
    expect(await results).toMatchObject([
      { reason: 'timeout' },
      { value: 'Exit' },
    ]);
  });

  it('ends with its Tesseract processes on abort', async () => {
    const controller = new AbortController();
    Promise.allSettled([readSign(controller.signal, 'auto')]);
    await suspendTesseract();
    const workerId = findProcessId('ocr.worker');
    controller.abort();
    await waitForGroupExit(workerId);
  });

  it('ends on close, and waiting requests start no other', async () => {
    const results = Promise.allSettled([readSign(), readSign()]);
    await service.close();
    await results;
    expect(() => findProcessId('ocr.worker')).toThrow('no ocr.worker process');
  });

  it('ends with its Tesseract processes if the server is killed', async () => {
    const server = await startServerProcess();
    onTestFinished(async () => void (await server.stop()));
    Promise.allSettled([
      fetch(`${server.url}/ocr`, {
        method: 'POST',
        headers: { 'content-type': 'image/png' },
        body: sign,
      }),
    ]);
    await suspendTesseract(server.processId);
    const workerId = findProcessId('ocr.worker', server.processId);
    process.kill(server.processId, 'SIGKILL');
    await waitForGroupExit(workerId);
  });
});
