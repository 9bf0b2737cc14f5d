import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { readConfig } from '../../config';
import { MAX_LOADED_MODEL_COUNT } from './bergamot.worker';
import { createBergamotEngine } from './createBergamotEngine';
import {
  createModelsDirectory,
  type ModelsDirectory,
  QUANTIZED_MODEL_FILES,
  TEST_MODEL_BYTES,
  TEST_MODEL_OUTPUT as OUTPUT,
  TEST_VOCABULARY_BYTES,
} from './testing/testModels';

const CORRUPT_MODEL = {
  'model.bin': Buffer.from('not a Marian model'),
  'vocab.spm': TEST_VOCABULARY_BYTES,
};

let models: ModelsDirectory;
beforeEach(async () => {
  models = await createModelsDirectory();
});
afterEach(() => models.remove());

async function startEngine(directions: string[], workerCount = 1) {
  for (const direction of directions) await models.addModel(direction);
  const engine = await createBergamotEngine(
    readConfig({
      MODELS_DIRECTORY: models.path,
      BERGAMOT_WORKERS: String(workerCount),
    }),
  );
  onTestFinished(() => engine.close());
  const translateLines = (
    lines: string[],
    source: string,
    target: string,
    signal = new AbortController().signal,
  ) => engine.translateLines(lines, { source, target }, signal);
  return { engine, translateLines };
}

const repeatOutput = (count: number) => Array(count).fill(OUTPUT).join(' ');

describe('supported pairs', () => {
  it('names the download command when there is no model', async () => {
    const { engine } = await startEngine([]);
    expect(engine.status).toMatchObject({
      isAvailable: false,
      detail: expect.stringContaining('npm run models:download'),
    });
  });

  it.each([
    ['en', 'de', true],
    ['fr', 'de', true],
    ['de', 'en', false],
    ['fr', 'fr', false],
    ['en', 'en', false],
  ])('reports %s to %s as %s', async (source, target, isSupported) => {
    const { engine } = await startEngine(['en-de', 'en-fr', 'fr-en']);
    expect(engine.supportsPair({ source, target })).toBe(isSupported);
  });
});

describe('translation', () => {
  it('returns one line for each line', async () => {
    const { translateLines } = await startEngine(['en-es']);
    expect(await translateLines(['Soup', 'Sit. Eat.'], 'en', 'es')).toEqual([
      OUTPUT,
      repeatOutput(2),
    ]);
  });

  it('pivots through English', async () => {
    const { translateLines } = await startEngine(['de-en', 'en-es']);
    expect(await translateLines(['Hallo'], 'de', 'es')).toEqual([OUTPUT]);
  });

  it.each([
    ['ja', '駅はどこですか？切符を買いたいです。ありがとう。'],
    ['hi', 'स्टेशन कहाँ है? मुझे टिकट चाहिए। धन्यवाद।'],
  ])('translates each sentence of %s text', async (source, line) => {
    const { translateLines } = await startEngine([`${source}-en`]);
    expect(await translateLines([line], source, 'en')).toEqual([
      repeatOutput(3),
    ]);
  });

  it('translates a sentence with an abbreviation as one', async () => {
    const { translateLines } = await startEngine(['en-es']);
    expect(await translateLines(['Ask Dr. Lee now.'], 'en', 'es')).toEqual([
      OUTPUT,
    ]);
  });

  it('copies a sentence that has no letters', async () => {
    const { translateLines } = await startEngine(['en-es']);
    expect(await translateLines(['We arrived! 🎉'], 'en', 'es')).toEqual([
      `${OUTPUT} 🎉`,
    ]);
  });

  it('alternates between loaded models', async () => {
    const { translateLines } = await startEngine(['en-de', 'en-es']);
    for (const target of ['de', 'es', 'de', 'es']) {
      expect(await translateLines(['Hello'], 'en', target)).toEqual([OUTPUT]);
    }
  });

  it('loads an int8 model with a shortlist', async () => {
    await models.addModel('en-es', QUANTIZED_MODEL_FILES);
    const { translateLines } = await startEngine([]);
    expect(await translateLines(['Hello'], 'en', 'es')).toEqual([OUTPUT]);
  });

  it('loads a model with a vocabulary for each language', async () => {
    await models.addModel('en-ko', {
      'model.enko.bin': TEST_MODEL_BYTES,
      'srcvocab.enko.spm': TEST_VOCABULARY_BYTES,
      'trgvocab.enko.spm': TEST_VOCABULARY_BYTES,
    });
    const { translateLines } = await startEngine([]);
    expect(await translateLines(['Hello'], 'en', 'ko')).toEqual([OUTPUT]);
  });

  it('keeps the lines of a long text in order across workers', async () => {
    const { translateLines } = await startEngine(['en-es'], 2);
    const sentenceCounts = [30, 1, 45, 2, 7];
    const lines = sentenceCounts.map(count =>
      'The train is late. '.repeat(count),
    );
    expect(await translateLines(lines, 'en', 'es')).toEqual(
      sentenceCounts.map(repeatOutput),
    );
  });

  it('rejects with the reason of an abort', async () => {
    const { translateLines } = await startEngine(['en-es']);
    const controller = new AbortController();
    const result = translateLines(['Hello'], 'en', 'es', controller.signal);
    controller.abort(new Error('disconnected'));
    await expect(result).rejects.toThrow('disconnected');
  });
});

describe('eviction', () => {
  const targets = ['de', 'es', 'fr', 'it', 'nl', 'pl'].slice(
    0,
    MAX_LOADED_MODEL_COUNT + 1,
  );
  const directions = targets.map(target => `en-${target}`);

  /** Without its files, a model translates only while it is loaded. */
  async function useModelsAndDeleteFiles(usedTargets: string[]) {
    const { translateLines } = await startEngine(directions);
    for (const target of usedTargets)
      await translateLines(['Hi'], 'en', target);
    for (const direction of directions) {
      await rm(path.join(models.path, direction), { recursive: true });
    }
    return translateLines;
  }

  it('unloads the least recently used model', async () => {
    const translateLines = await useModelsAndDeleteFiles(targets);
    await expect(translateLines(['Hi'], 'en', 'de')).rejects.toThrow('en-de');
  });

  it('keeps a recently used model loaded', async () => {
    const translateLines = await useModelsAndDeleteFiles(
      targets.toSpliced(-1, 0, 'de'),
    );
    expect(await translateLines(['Hi'], 'en', 'de')).toEqual([OUTPUT]);
  });

  it('loads an unloaded model again', async () => {
    const { translateLines } = await startEngine(directions);
    for (const target of targets) await translateLines(['Hi'], 'en', target);
    expect(await translateLines(['Hi'], 'en', 'de')).toEqual([OUTPUT]);
  });
});

describe('a corrupt model', () => {
  it.each([
    ['model', CORRUPT_MODEL],
    [
      'truncated model',
      { ...CORRUPT_MODEL, 'model.bin': TEST_MODEL_BYTES.subarray(0, 200_000) },
    ],
    [
      'vocabulary',
      { 'model.bin': TEST_MODEL_BYTES, 'vocab.spm': Buffer.from('?') },
    ],
  ])('is named in the error for a bad %s file', async (_, files) => {
    await models.addModel('en-de', files);
    const { translateLines } = await startEngine([]);
    await expect(translateLines(['Hello'], 'en', 'de')).rejects.toMatchObject({
      code: 'engine_failed',
      message: expect.stringContaining('model en-de cannot be loaded'),
    });
  });

  it.each([
    ['de-en', 'en-es'],
    ['en-es', 'de-en'],
  ])('fails a pivot when it is %s', async (corruptDirection, direction) => {
    await models.addModel(corruptDirection, CORRUPT_MODEL);
    const { translateLines } = await startEngine([direction]);
    await expect(translateLines(['Hallo'], 'de', 'es')).rejects.toThrow(
      corruptDirection,
    );
  });

  it('leaves the other models working', async () => {
    await models.addModel('en-de', CORRUPT_MODEL);
    const { translateLines } = await startEngine(['en-es']);
    await expect(translateLines(['Hello'], 'en', 'de')).rejects.toThrow();
    expect(await translateLines(['Hello'], 'en', 'es')).toEqual([OUTPUT]);
  });
});
