import { readFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import type {
  AlignedMemory,
  BergamotModule,
  BlockingService,
  NativeObject,
} from './loadBergamotModule';
import type { ModelFiles } from './modelFiles';

/** A base model takes about 350 MB of a WASM heap that cannot exceed 2 GB. */
export const MAX_LOADED_MODEL_COUNT = 4;

const MODEL_ALIGNMENT_BYTES = 256;
const DATA_ALIGNMENT_BYTES = 64;

/** Firefox's decoder options, except where noted. */
const MARIAN_OPTIONS = {
  alignment: 'soft',
  'beam-size': 1,
  'cpu-threads': 0,
  'max-length-break': 128,
  // Marian's default. Firefox's 2 allows a one-token text only four tokens.
  'max-length-factor': 3,
  'mini-batch-words': 1024,
  normalize: 1,
  quiet: true,
  'quiet-translation': true,
  'skip-cost': true,
  // The input is already split into sentences.
  'ssplit-mode': 'sentence',
  'word-penalty': 0,
  workspace: 128,
};

/** A model's file name states how its weights are quantized. */
function getGemmPrecision(modelPath: string): string {
  if (modelPath.endsWith('.intgemm.alphas.bin')) return 'int8shiftAlphaAll';
  if (modelPath.endsWith('.intgemm8.bin')) return 'int8shiftAll';
  return 'float32';
}

/**
 * One WASM instance and its loaded models. Calls block the thread. After one
 * throws, the heap is in an unknown state and the instance must be discarded.
 */
export class BergamotTranslator {
  private readonly service: BlockingService;
  private readonly models = new LRUCache<string, NativeObject>({
    max: MAX_LOADED_MODEL_COUNT,
    dispose: model => model.delete(),
  });

  constructor(private readonly bergamot: BergamotModule) {
    this.service = new bergamot.BlockingService({ cacheSize: 0 });
  }

  translateSentences(sentences: string[], files: ModelFiles): string[] {
    const model = this.models.get(files.modelPath) ?? this.loadModel(files);
    const texts = new this.bergamot.VectorString();
    const options = new this.bergamot.VectorResponseOptions();
    for (const sentence of sentences) {
      texts.push_back(sentence);
      options.push_back({
        alignment: false,
        html: false,
        qualityScores: false,
      });
    }

    const responses = this.service.translate(model, texts, options);
    const translations = sentences.map((_, sentenceIndex) => {
      // get() returns a copy, which deleting the vector does not free.
      const response = responses.get(sentenceIndex);
      const translation = response.getTranslatedText();
      response.delete();
      return translation.trim();
    });
    for (const vector of [texts, options, responses]) vector.delete();
    return translations;
  }

  private loadModel(files: ModelFiles): NativeObject {
    // Evicting first lets the new model reuse the memory: the heap never shrinks.
    if (this.models.size === MAX_LOADED_MODEL_COUNT) this.models.pop();

    const weights = this.copyToHeap(files.modelPath, MODEL_ALIGNMENT_BYTES);
    const shortlist = files.shortlistPath
      ? this.copyToHeap(files.shortlistPath, DATA_ALIGNMENT_BYTES)
      : new this.bergamot.AlignedMemory(0, DATA_ALIGNMENT_BYTES);
    const vocabularies = files.vocabularyPaths.map(vocabularyPath =>
      this.copyToHeap(vocabularyPath, DATA_ALIGNMENT_BYTES),
    );
    const vocabularyList = new this.bergamot.AlignedMemoryList();
    for (const vocabulary of vocabularies) vocabularyList.push_back(vocabulary);

    // JSON is valid YAML.
    const yamlConfig = JSON.stringify({
      ...MARIAN_OPTIONS,
      'gemm-precision': getGemmPrecision(files.modelPath),
    });
    const model = new this.bergamot.TranslationModel(
      yamlConfig,
      weights,
      shortlist,
      vocabularyList,
      null,
    );
    // The model has moved the bytes out of these objects.
    for (const object of [
      weights,
      shortlist,
      vocabularyList,
      ...vocabularies,
    ]) {
      object.delete();
    }
    this.models.set(files.modelPath, model);
    return model;
  }

  private copyToHeap(filePath: string, alignment: number): AlignedMemory {
    const bytes = readFileSync(filePath);
    const memory = new this.bergamot.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  }
}
