import { LRUCache } from 'lru-cache';
import { type LoadedModel, loadModel } from './loadModel';
import type { ModelFiles } from './modelFiles';

export interface BergamotTask {
  sentences: string[];
  model: ModelFiles;
}

/** A conversation between two languages other than English uses four models. */
export const MAX_LOADED_MODEL_COUNT = 4;

const loadedModels = new LRUCache<string, LoadedModel>({
  max: MAX_LOADED_MODEL_COUNT,
});

/** Returns null if the model cannot be loaded or run. */
export default async function runBergamotTask({
  sentences,
  model,
}: BergamotTask): Promise<string[] | null> {
  try {
    const loadedModel =
      loadedModels.get(model.modelPath) ?? (await loadModel(model));
    loadedModels.set(model.modelPath, loadedModel);
    return loadedModel.translateSentences(sentences);
  } catch {
    // The error can quote the text, so it does not leave the worker.
    loadedModels.delete(model.modelPath);
    return null;
  }
}
