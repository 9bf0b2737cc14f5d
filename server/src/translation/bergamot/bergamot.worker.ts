import { BergamotTranslator } from './BergamotTranslator';
import { loadBergamotModule } from './loadBergamotModule';
import type { ModelFiles } from './modelFiles';

export interface BergamotTask {
  sentences: string[];
  model: ModelFiles;
}

let translator: BergamotTranslator | undefined;

/** Returns null if the model cannot be loaded or run. */
export default async function runBergamotTask({
  sentences,
  model,
}: BergamotTask): Promise<string[] | null> {
  translator ??= new BergamotTranslator(await loadBergamotModule());
  try {
    return translator.translateSentences(sentences, model);
  } catch {
    // The error can quote the text, so it does not leave the worker.
    translator = undefined;
    return null;
  }
}
