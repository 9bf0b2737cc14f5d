import { onTestFinished } from 'vitest';
import { readConfig } from '../../../config';
import { createLlmEngine } from '../createLlmEngine';
import { type ChatHandler, startLlmServer } from './startLlmServer';

/** Connects an engine to a loopback server for the duration of one test. */
export async function startLlmEngine(
  handleChat?: ChatHandler,
  environment: Record<string, string> = {},
) {
  const server = await startLlmServer(handleChat);
  onTestFinished(server.close);
  const engine = createLlmEngine(
    readConfig({ LLM_BASE_URL: server.baseUrl, ...environment }),
  );
  const translateLines = (
    lines: string[],
    signal = new AbortController().signal,
  ) => engine.translateLines(lines, { source: 'en', target: 'de' }, signal);
  return { server, engine, translateLines };
}
