import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { findInstalledModels } from '../modelFiles';
import { startModelRegistry } from '../testing/startModelRegistry';
import {
  createModelsDirectory,
  type ModelsDirectory,
  QUANTIZED_MODEL_FILES,
  TEST_MODEL_OUTPUT,
} from '../testing/testModels';
import { downloadModels, type DownloadOptions } from './downloadModels';

const WEIGHTS_FILE = 'model.intgemm.alphas.bin';

let registry: Awaited<ReturnType<typeof startModelRegistry>>;
let models: ModelsDirectory;
let outputLines: string[];

beforeEach(async () => {
  registry = await startModelRegistry(['de-en', 'en-de', 'en-zh']);
  models = await createModelsDirectory();
  outputLines = [];
});

afterEach(async () => {
  await registry.close();
  await models.remove();
});

function downloadLanguages(
  languageTags: DownloadOptions['languageTags'],
  options: Partial<DownloadOptions> = {},
) {
  return downloadModels({
    indexUrl: registry.indexUrl,
    languageTags,
    modelsDirectory: models.path,
    signal: new AbortController().signal,
    printLine: line => outputLines.push(line),
    ...options,
  });
}

const listInstalledDirections = async () => [
  ...(await findInstalledModels(models.path)).keys(),
];
const getChinesePath = (fileName: string) =>
  path.join(models.path, 'en-zh-Hans', fileName);
const hasIntactWeights = async () =>
  QUANTIZED_MODEL_FILES[WEIGHTS_FILE].equals(
    await readFile(getChinesePath(WEIGHTS_FILE)),
  );

describe('downloadModels', () => {
  it('installs both directions of a language', async () => {
    await downloadLanguages(['de']);
    expect(await listInstalledDirections()).toEqual(['de-en', 'en-de']);
  });

  it('installs every released model for "all"', async () => {
    await downloadLanguages('all');
    expect(await listInstalledDirections()).toEqual([
      'de-en',
      'en-de',
      'en-zh-Hans',
    ]);
  });

  it("prints each model's translation of a sample", async () => {
    await downloadLanguages(['zh']);
    expect(outputLines).toEqual([expect.stringContaining(TEST_MODEL_OUTPUT)]);
  });

  it('lists the available languages when one has no model', async () => {
    await expect(downloadLanguages(['de', 'haw'])).rejects.toThrow(
      'No released model between English and haw. Available: de zh-Hans',
    );
  });

  it('names an index address that does not answer', async () => {
    await registry.close();
    await expect(downloadLanguages('all')).rejects.toThrow(
      `${registry.indexUrl} is unreachable`,
    );
  });

  it('downloads nothing more after an abort', async () => {
    const controller = new AbortController();
    const result = downloadLanguages('all', {
      signal: controller.signal,
      printLine: () => controller.abort(new Error('Interrupted')),
    });
    await expect(result).rejects.toThrow('Interrupted');
    expect(await readdir(models.path)).toEqual(['de-en']);
  });
});

describe('an installed model', () => {
  beforeEach(() => models.addModel('en-zh-Hans', QUANTIZED_MODEL_FILES));

  it('is skipped', async () => {
    await downloadLanguages(['zh']);
    expect(registry.requestedPaths).toEqual([]);
  });

  it('is replaced if its weights differ from the index', async () => {
    await writeFile(getChinesePath(WEIGHTS_FILE), 'corrupt');
    await downloadLanguages(['zh']);
    expect(await hasIntactWeights()).toBe(true);
  });

  it('is replaced if a file is missing', async () => {
    await rm(getChinesePath('vocab.spm'));
    await downloadLanguages(['zh']);
    expect(await listInstalledDirections()).toEqual(['en-zh-Hans']);
  });

  it('stays when its update fails', async () => {
    registry.publishModel('en-zh', Buffer.from('not a Marian model'));
    await expect(downloadLanguages(['zh'])).rejects.toThrow();
    expect(await hasIntactWeights()).toBe(true);
  });
});

describe('a failed download', () => {
  const truncatedGzip = gzipSync('vocabulary').subarray(0, -8);

  it.each([
    [
      'SHA-256',
      () => registry.files.set(`/en-zh/${WEIGHTS_FILE}.gz`, gzipSync('other')),
    ],
    [
      'unexpected end of file',
      () => registry.files.set('/en-zh/vocab.spm.gz', truncatedGzip),
    ],
    ['HTTP 404', () => registry.files.delete('/en-zh/vocab.spm.gz')],
    [
      'cannot be loaded',
      () => registry.publishModel('en-zh', Buffer.from('not a Marian model')),
    ],
  ])('reports "%s" and leaves no file', async (problem, breakRegistry) => {
    breakRegistry();
    await expect(downloadLanguages(['zh'])).rejects.toThrow(
      'Not installed: en-zh-Hans',
    );
    expect(outputLines).toEqual([expect.stringContaining(problem)]);
    expect(await readdir(models.path)).toEqual([]);
  });

  it('does not stop the other models', async () => {
    registry.files.delete('/de-en/vocab.spm.gz');
    await expect(downloadLanguages(['de'])).rejects.toThrow();
    expect(await listInstalledDirections()).toEqual(['en-de']);
  });
});
