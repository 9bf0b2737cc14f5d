import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createShortlist, quantizeModel } from './quantizedModel';

/** The test model is a float32 Marian model that gives this for any sentence. */
export const TEST_MODEL_OUTPUT = 'buenos días';

export const TEST_MODEL_BYTES = await readFile(
  new URL('marian-constant.bin', import.meta.url),
);
export const TEST_VOCABULARY_BYTES = await readFile(
  new URL('marian-constant.spm', import.meta.url),
);

const TEST_VOCABULARY_SIZE = 256;

/** The test model in the form in which Mozilla releases its models. */
export const QUANTIZED_MODEL_FILES = {
  'model.intgemm.alphas.bin': quantizeModel(TEST_MODEL_BYTES),
  'lex.s2t.bin': createShortlist(TEST_VOCABULARY_SIZE),
  'vocab.spm': TEST_VOCABULARY_BYTES,
};

export interface ModelsDirectory {
  path: string;
  /** Writes the test model, or `files`, as the model for `direction`. */
  addModel(direction: string, files?: Record<string, Buffer>): Promise<void>;
  remove(): Promise<void>;
}

/** Creates a temporary `MODELS_DIRECTORY` with the test model in `directions`. */
export async function createModelsDirectory(
  directions: readonly string[] = [],
): Promise<ModelsDirectory> {
  const directory = await mkdtemp(path.join(tmpdir(), 'tolka-models-'));
  const addModel: ModelsDirectory['addModel'] = async (
    direction,
    files = {
      'model.bin': TEST_MODEL_BYTES,
      'vocab.spm': TEST_VOCABULARY_BYTES,
    },
  ) => {
    await mkdir(path.join(directory, direction), { recursive: true });
    for (const [fileName, bytes] of Object.entries(files)) {
      await writeFile(path.join(directory, direction, fileName), bytes);
    }
  };
  for (const direction of directions) await addModel(direction);
  return {
    path: directory,
    addModel,
    remove: () => rm(directory, { recursive: true }),
  };
}
