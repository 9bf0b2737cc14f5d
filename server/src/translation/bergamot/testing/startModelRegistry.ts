import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { QUANTIZED_MODEL_FILES } from './testModels';

const WEIGHTS = QUANTIZED_MODEL_FILES['model.intgemm.alphas.bin'];

/** An entry as Mozilla's index has it, with its files under `directory`. */
export function createIndexEntry(
  directory: string,
  releaseStatus: string | null = 'Release',
  weights: Buffer = WEIGHTS,
) {
  return {
    releaseStatus,
    files: {
      model: {
        path: `${directory}/model.intgemm.alphas.bin.gz`,
        uncompressedSize: weights.length,
        uncompressedHash: createHash('sha256').update(weights).digest('hex'),
      },
      lexicalShortlist: { path: `${directory}/lex.s2t.bin.gz` },
      vocab: { path: `${directory}/vocab.spm.gz` },
    },
  };
}

/** Serves an index and the test model for `directions` on loopback. */
export async function startModelRegistry(directions: readonly string[]) {
  const entries: Record<string, object[]> = {};
  const files = new Map<string, Buffer>();
  const requestedPaths: string[] = [];

  const publishModel = (direction: string, weights: Buffer = WEIGHTS) => {
    entries[direction] = [createIndexEntry(direction, 'Release', weights)];
    const modelFiles = {
      ...QUANTIZED_MODEL_FILES,
      'model.intgemm.alphas.bin': weights,
    };
    for (const [fileName, bytes] of Object.entries(modelFiles)) {
      files.set(`/${direction}/${fileName}.gz`, gzipSync(bytes));
    }
  };
  for (const direction of directions) publishModel(direction);

  const server = Fastify({ forceCloseConnections: true });
  server.get('/models.json', () => ({
    baseUrl: server.listeningOrigin,
    models: entries,
  }));
  server.get('/*', ({ url }, reply) => {
    requestedPaths.push(url);
    reply.status(files.has(url) ? 200 : 404).send(files.get(url));
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    indexUrl: `${origin}/models.json`,
    /** Response bodies by path, which a test may replace or delete. */
    files,
    requestedPaths,
    publishModel,
    close: () => server.close(),
  };
}
