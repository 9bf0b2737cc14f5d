import type { ServerConfig } from '../../config';
import { ServiceError } from '../../ServiceError';
import {
  assembleLines,
  groupIntoChunks,
  listTranslatableSegments,
} from '../chunking/chunks';
import { ChunkScheduler } from '../chunking/ChunkScheduler';
import {
  joinSentences,
  splitIntoSentences,
  splitLongSentence,
} from '../chunking/sentences';
import type { TranslationEngine } from '../TranslationEngine';
import { LlmClient } from './LlmClient';
import { translateChunk } from './translateChunk';

/** A prompt and its longest answer fit Ollama's default 4,096-token context. */
export const CHUNK_LIMITS = { maxLength: 400, maxCount: 10 };
export const MAX_CONCURRENT_REQUEST_COUNT = 4;
const MAX_CHUNK_COUNT = 32;

/** Cuts a line that exceeds a chunk into runs of whole sentences. */
function splitIntoPassages(line: string, language: string): string[] {
  const { maxLength } = CHUNK_LIMITS;
  if (line.length <= maxLength) return [line];
  const sentences = splitIntoSentences(line, language).flatMap(sentence =>
    splitLongSentence(sentence, maxLength),
  );
  return groupIntoChunks(sentences, { maxLength }).map(passage =>
    joinSentences(passage, language),
  );
}

/** Translates on the operator's OpenAI-compatible server at `LLM_BASE_URL`. */
export function createLlmEngine({ llm }: ServerConfig): TranslationEngine {
  const client = llm && new LlmClient(llm);
  const languages = new Set(llm?.languages);
  const scheduler = new ChunkScheduler({
    name: 'LLM',
    concurrency: MAX_CONCURRENT_REQUEST_COUNT,
    maxChunkCount: MAX_CHUNK_COUNT,
  });

  return {
    name: 'llm',
    status: {
      name: 'LLM server',
      isAvailable: llm !== undefined,
      detail: llm
        ? `${languages.size} languages at ${new URL(llm.baseUrl).host}`
        : 'set LLM_BASE_URL and LLM_MODEL for all 120 languages',
    },
    supportsPair: ({ source, target }) =>
      source !== target && languages.has(source) && languages.has(target),
    async translateLines(lines, pair, signal) {
      if (!client) {
        throw new ServiceError('engine_unavailable', 'LLM_BASE_URL is not set');
      }
      const passagesByLine = lines.map(line =>
        splitIntoPassages(line, pair.source),
      );
      const translations = await scheduler.mapChunks(
        groupIntoChunks(listTranslatableSegments(passagesByLine), CHUNK_LIMITS),
        (chunk, chunkSignal) =>
          translateChunk(chunk, { client, pair, signal: chunkSignal }),
        signal,
      );
      return assembleLines(passagesByLine, translations.flat(), pair.target);
    },
    close: async () => {},
  };
}
