import { z } from 'zod';

export const servedLanguageSchema = z.object({
  code: z.string(),
  name: z.string(),
  nativeName: z.string(),
  /** A hint only: the device's own voice list decides. */
  ttsAvailable: z.boolean(),
  sttAvailable: z.boolean(),
  /** Only phrasebook phrases can be translated to and from this language. */
  phrasebookOnly: z.boolean(),
});
export type ServedLanguage = z.infer<typeof servedLanguageSchema>;

export const languagesResponseSchema = z.array(servedLanguageSchema);

/** Ordered from the strongest engine to the weakest. */
export const ENGINE_NAMES = [
  'phrase-table',
  'bergamot',
  'llm',
  'apertium',
] as const;
export type EngineName = (typeof ENGINE_NAMES)[number];

export const translateResponseSchema = z.object({
  /** Has the same lines as the request's `text`, in the same order. */
  result: z.string(),
  /** Null when the request named its source or the text has no words. */
  detectedLang: z.string().nullable(),
  /** The weakest engine used; null when nothing was translated. */
  engine: z.enum(ENGINE_NAMES).nullable(),
});
export type TranslateResponse = z.infer<typeof translateResponseSchema>;

/** The response of `/stt` and `/extract`. */
export const textResponseSchema = z.object({ text: z.string() });
export type TextResponse = z.infer<typeof textResponseSchema>;

const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

const ocrBlockSchema = z.object({
  text: z.string(),
  /**
   * Corners in pixels of the EXIF-oriented image, clockwise from the corner
   * that is at the top left when the text is held upright.
   */
  polygon: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
});
export type OcrBlock = z.infer<typeof ocrBlockSchema>;

export const ocrResponseSchema = z.object({
  text: z.string(),
  /** One block for each line of `text`. */
  blocks: z.array(ocrBlockSchema),
  width: z.number(),
  height: z.number(),
});
export type OcrResponse = z.infer<typeof ocrResponseSchema>;

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'interjection',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

const meaningSchema = z.object({
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  definitions: z.array(
    z.object({ definition: z.string(), example: z.string().nullable() }),
  ),
  synonyms: z.array(z.string()),
});
export type Meaning = z.infer<typeof meaningSchema>;

export const dictionaryEntrySchema = z.object({
  /** The headword: `go` for a lookup of `went`. */
  word: z.string(),
  phonetic: z.string().nullable(),
  /** Relative to the backend's address; null without a speech synthesizer. */
  audioUrl: z.string().nullable(),
  meanings: z.array(meaningSchema),
});
export type DictionaryEntry = z.infer<typeof dictionaryEntrySchema>;
