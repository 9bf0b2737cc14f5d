import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { PIVOT_LANGUAGE } from '../../routing';
import { BergamotPool } from '../BergamotPool';
import { findModelFiles, formatDirection } from '../modelFiles';
import { fetchResource } from './fetchResource';
import type { ReleasedModel, RemoteFile } from './modelIndex';

export interface InstallOptions {
  modelsDirectory: string;
  signal: AbortSignal;
  /** Receives the size of each decompressed part of the weights. */
  onProgress(byteCount: number): void;
}

export interface SampleTranslation {
  source: string;
  translation: string;
}

async function hasExpectedWeights(
  { weights }: ReleasedModel,
  directory: string,
): Promise<boolean> {
  const hash = createHash('sha256');
  await pipeline(
    createReadStream(path.join(directory, weights.fileName)),
    hash,
  );
  return hash.digest('hex') === weights.sha256;
}

export async function isModelInstalled(
  model: ReleasedModel,
  modelsDirectory: string,
): Promise<boolean> {
  const directory = path.join(modelsDirectory, formatDirection(model.pair));
  const hasAllFiles = [model.weights, ...model.dataFiles].every(file =>
    existsSync(path.join(directory, file.fileName)),
  );
  return hasAllFiles && hasExpectedWeights(model, directory);
}

/** Decompression checks gzip's CRC-32, which covers the files without a hash. */
async function downloadFile(
  file: RemoteFile,
  directory: string,
  signal: AbortSignal,
  onProgress?: InstallOptions['onProgress'],
): Promise<void> {
  const { body } = await fetchResource(file.url, signal);
  await pipeline(
    body ?? [],
    createGunzip().on('data', (bytes: Buffer) => onProgress?.(bytes.length)),
    createWriteStream(path.join(directory, file.fileName), { flush: true }),
    { signal },
  );
}

/** A date written out in full is real text that `Intl` has in every language. */
function getSampleText(language: string): string {
  if (language === PIVOT_LANGUAGE) return 'The train leaves in ten minutes.';
  return new Date().toLocaleDateString(language, { dateStyle: 'full' });
}

/** Mozilla does not promise that its current models run on this WASM build. */
async function translateSample(
  { pair }: ReleasedModel,
  directory: string,
): Promise<SampleTranslation> {
  const files = await findModelFiles(directory, pair);
  if (!files) throw new Error('the index lists no complete vocabulary');
  const source = getSampleText(pair.source);
  const pool = new BergamotPool(1);
  try {
    const [translation = ''] = await pool.translateSentences([source], files);
    return { source, translation };
  } finally {
    await pool.close();
  }
}

/**
 * Downloads, verifies and tries a model in a staging directory, then renames it
 * into place. After a failure, an earlier version of the model is untouched.
 */
export async function installModel(
  model: ReleasedModel,
  { modelsDirectory, signal, onProgress }: InstallOptions,
): Promise<SampleTranslation> {
  await mkdir(modelsDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(
    path.join(modelsDirectory, '.staging-'),
  );
  const newDirectory = path.join(stagingDirectory, 'new');
  const finalDirectory = path.join(
    modelsDirectory,
    formatDirection(model.pair),
  );
  try {
    await mkdir(newDirectory);
    await downloadFile(model.weights, newDirectory, signal, onProgress);
    if (!(await hasExpectedWeights(model, newDirectory))) {
      throw new Error(`SHA-256 of the weights is not ${model.weights.sha256}`);
    }
    for (const file of model.dataFiles) {
      await downloadFile(file, newDirectory, signal);
    }
    const sample = await translateSample(model, newDirectory);

    if (existsSync(finalDirectory)) {
      await rename(finalDirectory, path.join(stagingDirectory, 'old'));
    }
    await rename(newDirectory, finalDirectory);
    return sample;
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
