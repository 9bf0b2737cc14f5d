import type { ServerConfig } from '../config';
import type { TranslationService } from '../services';
import { createApertiumEngine } from './apertium/createApertiumEngine';
import { createBergamotEngine } from './bergamot/createBergamotEngine';
import { createWorkerDetector } from './detection/createWorkerDetector';
import { createLlmEngine } from './llm/createLlmEngine';
import { PhraseTable } from './phrases/PhraseTable';
import { readPhraseTexts } from './phrases/readPhraseTexts';
import { findRoute } from './routing';
import { Translator } from './Translator';

/** The app's first pair and its swap, which should not wait for a pipeline. */
const DEFAULT_PAIRS = [
  { source: 'en', target: 'es' },
  { source: 'es', target: 'en' },
];

export async function createTranslationService(
  config: ServerConfig,
): Promise<TranslationService> {
  const detector = createWorkerDetector();
  const neuralEngines = [
    await createBergamotEngine(config),
    createLlmEngine(config),
  ];
  const apertium = createApertiumEngine({
    residentPairs: DEFAULT_PAIRS.filter(
      pair => !findRoute(neuralEngines, pair),
    ),
  });
  return new Translator({
    phraseTable: new PhraseTable(await readPhraseTexts()),
    engines: [...neuralEngines, apertium],
    detector,
  });
}
