import { z } from 'zod';
import type { LanguagePair } from '../../TranslationEngine';
import { formatDirection, parseDirection } from '../modelFiles';

export const MOZILLA_INDEX_URL =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

/** In order of preference. Where they differ, Android has the smaller model. */
const RELEASE_STATUSES = ['Release Desktop', 'Release', 'Release Android'];

/** The catalogue resolves `nn` to `nb`, but a Nynorsk model is not for Bokmål. */
const EXCLUDED_DIRECTIONS = new Set(['en-nn', 'nn-en']);

// The format is written by db/updater.py in mozilla/translations.
const indexSchema = z.object({
  baseUrl: z.url({ protocol: /^https?$/ }),
  models: z.record(
    z.string(),
    z.array(z.looseObject({ releaseStatus: z.string().nullish() })),
  ),
});
const fileSchema = z.object({ path: z.string() });
const releasedEntrySchema = z.object({
  files: z.object({
    model: fileSchema.extend({
      uncompressedSize: z.number(),
      uncompressedHash: z.string(),
    }),
    lexicalShortlist: fileSchema.optional(),
    vocab: fileSchema.optional(),
    srcVocab: fileSchema.optional(),
    trgVocab: fileSchema.optional(),
  }),
});

export interface RemoteFile {
  /** The address of the gzip-compressed content. */
  url: string;
  fileName: string;
}

export interface ReleasedModel {
  pair: LanguagePair;
  /** The index has a size and a SHA-256 hash for the weights only. */
  weights: RemoteFile & { byteCount: number; sha256: string };
  /** The vocabularies and the lexical shortlist. */
  dataFiles: RemoteFile[];
}

function parseReleasedModel(
  entry: unknown,
  pair: LanguagePair,
  baseUrl: string,
): ReleasedModel {
  const { files } = releasedEntrySchema.parse(entry);
  // Local names are fixed, so the index cannot choose where a file is written.
  const dataFiles = Object.entries({
    'lex.s2t.bin': files.lexicalShortlist,
    'vocab.spm': files.vocab,
    'srcvocab.spm': files.srcVocab,
    'trgvocab.spm': files.trgVocab,
  }).flatMap(([fileName, file]) =>
    file ? { fileName, url: `${baseUrl}/${file.path}` } : [],
  );
  const weights = {
    // The index lists no other kind of weights.
    fileName: 'model.intgemm.alphas.bin',
    url: `${baseUrl}/${files.model.path}`,
    byteCount: files.model.uncompressedSize,
    sha256: files.model.uncompressedHash,
  };
  return { pair, weights, dataFiles };
}

/** Chooses one released model for each direction between catalogue languages. */
export function selectReleasedModels(index: unknown): ReleasedModel[] {
  const { baseUrl, models } = indexSchema.parse(index);
  const modelsByDirection = new Map<string, ReleasedModel>();
  for (const [indexDirection, entries] of Object.entries(models)) {
    const pair = parseDirection(indexDirection);
    const [entry] = RELEASE_STATUSES.flatMap(status =>
      entries.filter(({ releaseStatus }) => releaseStatus === status),
    );
    if (!pair || !entry || EXCLUDED_DIRECTIONS.has(indexDirection)) continue;

    // The catalogue's own code wins over an alias: `nb` over `no`.
    const direction = formatDirection(pair);
    if (direction === indexDirection || !modelsByDirection.has(direction)) {
      modelsByDirection.set(
        direction,
        parseReleasedModel(entry, pair, baseUrl),
      );
    }
  }
  return [...modelsByDirection.values()];
}
