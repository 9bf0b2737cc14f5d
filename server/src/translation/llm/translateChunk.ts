import { isLooping } from '../chunking/isLooping';
import { joinSentences, splitIntoSentences } from '../chunking/sentences';
import type { LanguagePair } from '../TranslationEngine';
import { createLlmError, type LlmClient } from './LlmClient';
import { buildPrompt, parseAnswerLines } from './prompt';

// Scripts such as Burmese and Tibetan take several tokens for each character.
const MAX_TOKENS_PER_CHARACTER = 4;
const BASE_TOKEN_COUNT = 64;

export interface ChunkContext {
  client: LlmClient;
  pair: LanguagePair;
  signal: AbortSignal;
}

async function requestAnswerLines(
  lines: readonly string[],
  { client, pair, signal }: ChunkContext,
): Promise<string[]> {
  const text = lines.join('\n');
  const request = {
    prompt: buildPrompt(lines, pair),
    maxTokenCount: BASE_TOKEN_COUNT + text.length * MAX_TOKENS_PER_CHARACTER,
  };
  const answer = await client.requestCompletion(request, signal);
  const answerLines = parseAnswerLines(answer);
  if (answerLines.length === 0) throw createLlmError('sent an empty answer');
  if (isLooping(answer, text)) throw createLlmError('sent a looping answer');
  return answerLines;
}

async function translateLine(
  line: string,
  context: ChunkContext,
): Promise<string> {
  const { source, target } = context.pair;
  const answerLines = await requestAnswerLines([line], context);
  // A model may put each sentence on its own line. Any further line is
  // commentary, or its reply to an instruction in the text.
  if (answerLines.length > splitIntoSentences(line, source).length) {
    throw createLlmError('sent more than a translation');
  }
  return joinSentences(answerLines, target);
}

/** Returns one translation for each line, in order. */
export async function translateChunk(
  lines: readonly string[],
  context: ChunkContext,
): Promise<string[]> {
  if (lines.length > 1) {
    const answerLines = await requestAnswerLines(lines, context);
    if (answerLines.length === lines.length) return answerLines;
  }
  // Lines that the model merges or splits can be aligned only one at a time.
  const translations: string[] = [];
  for (const line of lines) {
    translations.push(await translateLine(line, context));
  }
  return translations;
}
