import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listDescendants } from '../../testing/processTree';
import {
  type ApertiumOptions,
  createApertiumEngine,
} from './createApertiumEngine';
import { MODES_DIRECTORY } from './modes';

const TO_SPANISH = { source: 'en', target: 'es' };
const TO_ENGLISH = { source: 'es', target: 'en' };
const ENGINE_FAILED = { code: 'engine_failed' };
const POLL_OPTIONS = { timeout: 30_000 };

/** A file of one stage in each part of the `eng-spa` pipeline. */
const STAGE_FILES = ['eng-spa.automorf.bin', 'eng-spa.prob', 'eng-spa.t2x.bin'];

function startEngine(options?: ApertiumOptions) {
  const engine = createApertiumEngine(options);
  onTestFinished(() => engine.close());
  const translateLine = async (
    line: string,
    pair = TO_SPANISH,
    signal = new AbortController().signal,
  ) => (await engine.translateLines([line], pair, signal))[0];
  return { engine, translateLine };
}

function findStageIds(fileName: string): number[] {
  return listDescendants(process.pid)
    .filter(
      ({ command }) =>
        command.includes(fileName) && !command.startsWith('/bin/sh'),
    )
    .map(({ processId }) => processId);
}

function signalStage(fileName: string, signal: NodeJS.Signals): void {
  const [processId] = findStageIds(fileName);
  process.kill(processId, signal);
}

async function createModesDirectory(modes: string[]): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tolka-modes-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const fileName of modes.map(mode => `${mode}.mode`)) {
    await copyFile(
      path.join(MODES_DIRECTORY, fileName),
      path.join(directory, fileName),
    );
  }
  return directory;
}

describe('a failing pipeline', () => {
  it.each(STAGE_FILES)(
    'is replaced when the stage of %s is killed',
    async fileName => {
      const { translateLine } = startEngine();
      await translateLine('The house');
      signalStage(fileName, 'SIGSTOP');
      const translation = translateLine('The dog');

      signalStage(fileName, 'SIGKILL');

      await expect(translation).rejects.toMatchObject(ENGINE_FAILED);
      expect(await translateLine('The cat')).toBe('El gato');
    },
  );

  it('is replaced when it is stuck', async () => {
    const { translateLine } = startEngine({ stallTimeoutMs: 4_000 });
    await translateLine('The house');
    signalStage('eng-spa.t2x.bin', 'SIGSTOP');

    await expect(translateLine('The dog')).rejects.toMatchObject(ENGINE_FAILED);
    expect(await translateLine('The cat')).toBe('El gato');
  });

  it('does not hold up another pair', async () => {
    const { translateLine } = startEngine();
    await translateLine('The house');
    signalStage('eng-spa.t2x.bin', 'SIGSTOP');
    void Promise.allSettled(
      Array.from({ length: 100 }, () => translateLine('The dog')),
    );

    expect(await translateLine('El gato', TO_ENGLISH)).toBe('The cat');
  });
});

describe('the queue', () => {
  it('refuses the requests that it cannot hold', async () => {
    const { translateLine } = startEngine({ maxWaitingCount: 1 });

    const outcomes = await Promise.all(
      Array.from({ length: 30 }, () =>
        translateLine('The dog').catch(error => error.code),
      ),
    );

    expect(new Set(outcomes)).toEqual(new Set(['El perro', 'rate_limited']));
  });

  it('does not give the output of an aborted request to the next', async () => {
    const { translateLine } = startEngine();
    const controller = new AbortController();
    const translation = translateLine(
      'The dog. '.repeat(100).trim(),
      TO_SPANISH,
      controller.signal,
    );

    controller.abort(new Error('client disconnected'));

    await expect(translation).rejects.toThrow('client disconnected');
    expect(await translateLine('The cat')).toBe('El gato');
  });
});

describe('the processes', () => {
  it('stop when a pair is idle, unless it is resident', async () => {
    const { translateLine } = startEngine({
      residentPairs: [TO_SPANISH],
      idleTimeoutMs: 50,
    });

    await Promise.allSettled([
      translateLine('The dog'),
      translateLine('El perro', TO_ENGLISH),
    ]);

    await expect
      .poll(() => findStageIds('spa-eng.prob'), POLL_OPTIONS)
      .toEqual([]);
    expect(findStageIds('eng-spa.prob')).toHaveLength(1);
  });

  it('are renewed after maxSentenceCount sentences', async () => {
    const { translateLine } = startEngine({ maxSentenceCount: 1 });
    await translateLine('The dog');
    const [firstId] = findStageIds('eng-spa.automorf.bin');

    expect(await translateLine('The house')).toBe('La casa');

    await expect
      .poll(() => findStageIds('eng-spa.automorf.bin'), POLL_OPTIONS)
      .not.toContain(firstId);
  });

  it('are gone after close', async () => {
    const { engine, translateLine } = startEngine();
    await translateLine('The dog');
    const stageIds = findStageIds('apertium');

    await engine.close();

    expect(stageIds).not.toEqual([]);
    expect(stageIds.filter(id => existsSync(`/proc/${id}`))).toEqual([]);
  });
});

describe('an incomplete installation', () => {
  it('names the packages to install', async () => {
    const { engine } = startEngine({
      modesDirectory: await createModesDirectory([]),
      residentPairs: [TO_SPANISH],
    });

    expect(engine.status).toMatchObject({
      isAvailable: false,
      detail: expect.stringContaining('apt install apertium-eng-spa'),
    });
  });

  it('serves only the pairs whose modes are all installed', async () => {
    const { engine } = startEngine({
      modesDirectory: await createModesDirectory(['eng-spa']),
    });

    expect(engine.supportsPair(TO_SPANISH)).toBe(true);
    expect(engine.supportsPair({ source: 'en', target: 'it' })).toBe(false);
  });
});
