import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { createTranslateRequest, sendRequest } from '../src/testing/httpClient';
import { type Sample, SAMPLE_FACTORIES } from '../src/testing/samples';
import {
  type MonitoredServer,
  startMonitoredServer,
} from '../src/testing/startMonitoredServer';
import {
  createProgramGates,
  type ProgramGates,
} from './testing/createProgramGates';
import { POLL_OPTIONS } from './testing/polling';

const SAMPLE_BY_PROGRAM = {
  // This pair's pipeline starts with its first request.
  'apertium-tagger': {
    request: createTranslateRequest('Mi hermana tiene un perro.', 'es', 'pt'),
    expectedText: 'irmã',
  },
  pocketsphinx_batch: await SAMPLE_FACTORIES.speech(0),
  tesseract: await SAMPLE_FACTORIES.photo(0),
  pdftotext: await SAMPLE_FACTORIES.pdf(0),
  'espeak-ng': await SAMPLE_FACTORIES.wordAudio(0),
} satisfies Record<string, Sample>;
type Program = keyof typeof SAMPLE_BY_PROGRAM;

let gates: ProgramGates;
let server: MonitoredServer;

beforeAll(async () => {
  gates = await createProgramGates(Object.keys(SAMPLE_BY_PROGRAM));
  server = await startMonitoredServer({ PATH: gates.searchPath });
  // The resident pipelines must have passed their gates before one closes.
  for (const kind of ['shortText', 'detectedText'] as const) {
    await sendRequest(server.url, (await SAMPLE_FACTORIES[kind](0)).request);
  }
});

afterAll(async () => {
  await server.dispose();
  await gates.remove();
});

function findWaitingProcess(program: Program) {
  const processes = server
    .listProcesses()
    .filter(({ command }) => gates.isWaiting(command, program));
  // A wrapper's child has the wrapper's command until it has become `sleep`.
  return processes.find(({ parentId }) =>
    processes.every(({ processId }) => processId !== parentId),
  );
}

/** Sends the program's sample, and resolves once its process is running. */
async function startHeldRequest(program: Program, signal?: AbortSignal) {
  await gates.close(program);
  onTestFinished(() => gates.open(program));
  const { request } = SAMPLE_BY_PROGRAM[program];
  const response = sendRequest(server.url, { ...request, signal });
  const processInfo = await vi.waitUntil(
    () => findWaitingProcess(program),
    POLL_OPTIONS,
  );
  return { response, ...processInfo };
}

async function expectNextRequestToWork(program: Program): Promise<void> {
  await gates.open(program);
  const { request, expectedText } = SAMPLE_BY_PROGRAM[program];
  const { bytes } = await sendRequest(server.url, request);
  expect(bytes.toString()).toContain(expectedText);
}

describe('a process that is killed during a request', () => {
  it.each(Object.keys(SAMPLE_BY_PROGRAM) as Program[])(
    'fails only that request: %s',
    async program => {
      const { response, processId } = await startHeldRequest(program);
      process.kill(processId, 'SIGKILL');
      expect((await response).errorCode).toBe('engine_failed');
      await expectNextRequestToWork(program);
    },
  );

  it.each<Program>(['tesseract', 'pdftotext'])(
    'fails only that request: the worker that runs %s',
    async program => {
      const { response, parentId } = await startHeldRequest(program);
      process.kill(parentId, 'SIGKILL');
      expect((await response).errorCode).toBe('engine_failed');
      await expectNextRequestToWork(program);
    },
  );
});

describe('a client that disconnects', () => {
  it.each<Program>([
    'pocketsphinx_batch',
    'tesseract',
    'pdftotext',
    'espeak-ng',
  ])('leaves no process or file of %s', async program => {
    const controller = new AbortController();
    const { response } = await startHeldRequest(program, controller.signal);
    controller.abort();
    await expect(response).rejects.toThrow('aborted');
    await expect
      .poll(() => findWaitingProcess(program), POLL_OPTIONS)
      .toBeUndefined();
    await expect.poll(() => server.listFiles(), POLL_OPTIONS).toEqual([]);
    await expectNextRequestToWork(program);
  });
});
