import { z } from 'zod';
import { AUTO_DETECT } from './languages';
import { MAX_WORD_LENGTH } from './limits';

const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,8}([-_][a-z\d]{1,8})*$/i, 'must be a BCP-47 language tag');

export const translateRequestSchema = z.object({
  text: z.string().regex(/\S/, 'must not be blank'),
  /** A language tag or `AUTO_DETECT`. */
  source: languageTagSchema,
  target: languageTagSchema,
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const sttQuerySchema = z.object({ language: languageTagSchema });

export const ocrQuerySchema = z.object({
  language: languageTagSchema.default(AUTO_DETECT),
});

export const dictionaryQuerySchema = z.object({
  word: z.string().trim().min(1).max(MAX_WORD_LENGTH),
});
