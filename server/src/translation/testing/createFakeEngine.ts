import type { EngineName } from '@tolka/contract';
import type { TranslationEngine } from '../TranslationEngine';

/** Serves `pairs`, written as `en>es`, by tagging each line with its step. */
export function createFakeEngine(
  name: EngineName,
  pairs: readonly string[],
): TranslationEngine {
  return {
    name,
    status: { name, isAvailable: true, detail: pairs.join(', ') },
    supportsPair: ({ source, target }) => pairs.includes(`${source}>${target}`),
    translateLines: async (lines, { target }) =>
      lines.map(line => `[${name} ${target}] ${line}`),
    close: async () => {},
  };
}
