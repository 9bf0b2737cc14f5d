import {
  AUTO_DETECT,
  ENGINE_NAMES,
  type EngineName,
  MAX_CHUNK_LENGTH,
  type TranslateRequest,
  type TranslateResponse,
} from '@tolka/contract';
import { isTransientFailure } from '@/services/ApiError';
import type { TranslationApi } from '@/services/TranslationApi';
import type { LanguagePair } from '@/text/languagePair';
import { splitIntoChunks } from '@/text/splitIntoChunks';
import { getWordSeparator } from '@/text/wordSeparator';

/** The wait before each retry of a failed chunk. */
const RETRY_DELAYS_MS = [1_000, 3_000];

interface DocumentRequest {
  api: TranslationApi;
  text: string;
  pair: LanguagePair;
  signal: AbortSignal;
  onChunkStart(chunkIndex: number, chunkCount: number): void;
}

async function translateWithRetries(
  api: TranslationApi,
  request: TranslateRequest,
  signal: AbortSignal,
): Promise<TranslateResponse> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await api.translate(request, signal);
    } catch (error) {
      if (!isTransientFailure(error)) throw error;
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }
  return api.translate(request, signal);
}

/** The line breaks that end `chunk`, or else the target's space between words. */
function getChunkSeparator(chunk: string, target: string): string {
  const trailingWhitespace = chunk.slice(chunk.trimEnd().length);
  return trailingWhitespace.includes('\n')
    ? trailingWhitespace
    : getWordSeparator(target);
}

/**
 * Translates the chunks in order. The first detected language applies to all of
 * them; if that is the target, `text` is returned as it is.
 */
export async function translateDocument({
  api,
  text,
  pair: { source, target },
  signal,
  onChunkStart,
}: DocumentRequest): Promise<TranslateResponse> {
  const chunks = splitIntoChunks(text, MAX_CHUNK_LENGTH);
  const engines = new Set<EngineName | null>();
  let detectedLang: string | null = null;
  let result = '';

  for (const [chunkIndex, chunk] of chunks.entries()) {
    onChunkStart(chunkIndex, chunks.length);
    if (chunk.trim()) {
      const response = await translateWithRetries(
        api,
        { text: chunk.trimEnd(), source: detectedLang ?? source, target },
        signal,
      );
      if (source === AUTO_DETECT) detectedLang ??= response.detectedLang;
      if (detectedLang === target) {
        return { result: text, detectedLang, engine: null };
      }
      engines.add(response.engine);
      result += response.result;
    }
    result += getChunkSeparator(chunk, target);
  }
  const engine = ENGINE_NAMES.findLast(name => engines.has(name)) ?? null;
  return { result: result.trimEnd(), detectedLang, engine };
}
