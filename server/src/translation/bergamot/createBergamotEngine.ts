import type { ServerConfig } from '../../config';
import { ServiceError } from '../../ServiceError';
import type { EngineStatus } from '../../services';
import {
  assembleLines,
  groupIntoChunks,
  listTranslatableSegments,
} from '../chunking/chunks';
import { ChunkScheduler } from '../chunking/ChunkScheduler';
import { splitIntoSentences, splitLongSentence } from '../chunking/sentences';
import { PIVOT_LANGUAGE } from '../routing';
import type { LanguagePair, TranslationEngine } from '../TranslationEngine';
import { BergamotPool } from './BergamotPool';
import {
  findInstalledModels,
  formatDirection,
  type ModelFiles,
} from './modelFiles';

/** About half a second of a worker's time with a base model. */
const MAX_CHUNK_LENGTH = 500;

/** What a worker finishes well within a request's deadline. */
const MAX_CHUNK_COUNT_PER_WORKER = 12;

/** Returns the models to apply in turn, or undefined if one is not installed. */
function findModelRoute(
  models: ReadonlyMap<string, ModelFiles>,
  { source, target }: LanguagePair,
): ModelFiles[] | undefined {
  if (source === target) return undefined;
  const route = [
    { source, target: PIVOT_LANGUAGE },
    { source: PIVOT_LANGUAGE, target },
  ]
    .filter(step => step.source !== step.target)
    .map(step => models.get(formatDirection(step)));
  return route.every(model => model !== undefined) ? route : undefined;
}

function getStatus(directions: string[]): EngineStatus {
  const isAvailable = directions.length > 0;
  const detail = isAvailable
    ? directions.join(', ')
    : 'run `npm run models:download -- de ja`, with the languages that you need';
  return { name: 'Bergamot', isAvailable, detail };
}

/** Serves the models that are in `MODELS_DIRECTORY` at start-up. */
export async function createBergamotEngine(
  config: ServerConfig,
): Promise<TranslationEngine> {
  const models = await findInstalledModels(config.modelsDirectory);
  const pool = new BergamotPool(config.bergamotWorkerCount);
  const scheduler = new ChunkScheduler({
    name: 'Bergamot',
    concurrency: config.bergamotWorkerCount,
    maxChunkCount: config.bergamotWorkerCount * MAX_CHUNK_COUNT_PER_WORKER,
  });

  async function translateChunk(
    chunk: string[],
    route: ModelFiles[],
    signal: AbortSignal,
  ): Promise<string[]> {
    let sentences = chunk;
    for (const model of route) {
      signal.throwIfAborted();
      sentences = await pool.translateSentences(sentences, model);
    }
    return sentences;
  }

  return {
    name: 'bergamot',
    status: getStatus([...models.keys()]),
    supportsPair: pair => findModelRoute(models, pair) !== undefined,
    async translateLines(lines, pair, signal) {
      const route = findModelRoute(models, pair);
      if (!route) {
        const message = `no Bergamot models for ${formatDirection(pair)}`;
        throw new ServiceError('engine_unavailable', message);
      }
      const sentencesByLine = lines.map(line =>
        splitIntoSentences(line, pair.source).flatMap(sentence =>
          splitLongSentence(sentence, MAX_CHUNK_LENGTH),
        ),
      );
      const translations = await scheduler.mapChunks(
        groupIntoChunks(listTranslatableSegments(sentencesByLine), {
          maxLength: MAX_CHUNK_LENGTH,
        }),
        (chunk, chunkSignal) => translateChunk(chunk, route, chunkSignal),
        signal,
      );
      return assembleLines(sentencesByLine, translations.flat(), pair.target);
    },
    close: () => pool.close(),
  };
}
