import { findLanguage } from '@tolka/contract';
import { Presets, SingleBar } from 'cli-progress';
import { PIVOT_LANGUAGE } from '../../routing';
import { formatDirection } from '../modelFiles';
import { fetchResource } from './fetchResource';
import { installModel, isModelInstalled } from './installModel';
import { type ReleasedModel, selectReleasedModels } from './modelIndex';

export interface DownloadOptions {
  indexUrl: string;
  /** Codes or aliases of the languages to translate to and from English. */
  languageTags: readonly string[] | 'all';
  modelsDirectory: string;
  signal: AbortSignal;
  printLine(line: string): void;
}

const BYTES_PER_MB = 1024 * 1024;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function getNonEnglishLanguage({ pair }: ReleasedModel): string {
  return pair.source === PIVOT_LANGUAGE ? pair.target : pair.source;
}

function filterByLanguages(
  models: ReleasedModel[],
  languageTags: readonly string[],
): ReleasedModel[] {
  const available = new Set(models.map(getNonEnglishLanguage));
  const requested = languageTags.map(tag => findLanguage(tag)?.code ?? tag);
  const missing = requested.filter(
    code => code !== PIVOT_LANGUAGE && !available.has(code),
  );
  const selected = models.filter(model =>
    requested.includes(getNonEnglishLanguage(model)),
  );
  if (missing.length > 0 || selected.length === 0) {
    throw new Error(
      `No released model between English and ${missing.join(', ') || 'itself'}. Available: ${[...available].sort().join(' ')}`,
    );
  }
  return selected;
}

/** Returns a description of the outcome. */
async function downloadModel(
  model: ReleasedModel,
  { modelsDirectory, signal }: DownloadOptions,
): Promise<string> {
  if (await isModelInstalled(model, modelsDirectory)) return 'already complete';

  const sizeMb = Math.ceil(model.weights.byteCount / BYTES_PER_MB);
  const progressBar = new SingleBar(
    {
      format: `${formatDirection(model.pair)} {bar} {percentage}% of ${sizeMb} MB`,
      clearOnComplete: true,
    },
    Presets.shades_classic,
  );
  progressBar.start(model.weights.byteCount, 0);
  try {
    const { source, translation } = await installModel(model, {
      modelsDirectory,
      signal,
      onProgress: byteCount => progressBar.increment(byteCount),
    });
    return `installed ("${source}" → "${translation}")`;
  } finally {
    progressBar.stop();
  }
}

/** A model that fails does not stop the others; the call rejects at the end. */
export async function downloadModels(options: DownloadOptions): Promise<void> {
  const { indexUrl, languageTags, signal, printLine } = options;
  const response = await fetchResource(indexUrl, signal);
  const releasedModels = selectReleasedModels(await response.json());
  const models =
    languageTags === 'all'
      ? releasedModels
      : filterByLanguages(releasedModels, languageTags);

  const failedDirections: string[] = [];
  for (const model of models) {
    signal.throwIfAborted();
    const direction = formatDirection(model.pair);
    try {
      printLine(`${direction}: ${await downloadModel(model, options)}`);
    } catch (error) {
      signal.throwIfAborted();
      printLine(`${direction}: failed (${getErrorMessage(error)})`);
      failedDirections.push(direction);
    }
  }
  if (failedDirections.length > 0) {
    throw new Error(`Not installed: ${failedDirections.join(', ')}`);
  }
}
