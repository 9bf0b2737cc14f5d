import { readFileSync } from 'node:fs';
import {
  type AlignedMemory,
  type BergamotModule,
  loadBergamotModule,
  type NativeObject,
} from './loadBergamotModule';
import type { ModelFiles } from './modelFiles';

export interface LoadedModel {
  /** Blocks the thread. If it throws, the model must be discarded. */
  translateSentences(sentences: string[]): string[];
}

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

function createTranslationModel(
  bergamot: BergamotModule,
  files: ModelFiles,
): NativeObject {
  const copyToHeap = (
    filePath: string | undefined,
    alignment: number,
  ): AlignedMemory => {
    const bytes = filePath ? readFileSync(filePath) : Buffer.alloc(0);
    const memory = new bergamot.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  };

  const vocabularies = new bergamot.AlignedMemoryList();
  for (const vocabularyPath of files.vocabularyPaths) {
    vocabularies.push_back(copyToHeap(vocabularyPath, DATA_ALIGNMENT_BYTES));
  }
  // JSON is valid YAML.
  const yamlConfig = JSON.stringify({
    ...MARIAN_OPTIONS,
    'gemm-precision': getGemmPrecision(files.modelPath),
  });
  return new bergamot.TranslationModel(
    yamlConfig,
    copyToHeap(files.modelPath, MODEL_ALIGNMENT_BYTES),
    copyToHeap(files.shortlistPath, DATA_ALIGNMENT_BYTES),
    vocabularies,
    null,
  );
}

/**
 * Gives the model a WASM instance of its own, which the garbage collector frees
 * with it. In a shared instance, loading and deleting models fragments the
 * 2 GB heap until a load fails, and one corrupt model aborts them all.
 */
export async function loadModel(files: ModelFiles): Promise<LoadedModel> {
  const bergamot = await loadBergamotModule();
  const service = new bergamot.BlockingService({ cacheSize: 0 });
  const model = createTranslationModel(bergamot, files);

  return {
    translateSentences(sentences) {
      const texts = new bergamot.VectorString();
      const options = new bergamot.VectorResponseOptions();
      for (const sentence of sentences) {
        texts.push_back(sentence);
        options.push_back({
          alignment: false,
          html: false,
          qualityScores: false,
        });
      }

      const responses = service.translate(model, texts, options);
      const translations = sentences.map((_, sentenceIndex) => {
        // get() returns a copy, which deleting the vector does not free.
        const response = responses.get(sentenceIndex);
        const translation = response.getTranslatedText();
        response.delete();
        return translation.trim();
      });
      for (const vector of [texts, options, responses]) vector.delete();
      return translations;
    },
  };
}
