import { ENGINE_NAMES } from '@tolka/contract';
import { z } from 'zod';

const conversationTurnSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  order: z.number(),
  side: z.enum(['A', 'B']),
  // Stored for each turn, since the sides can swap languages during a session.
  sourceLang: z.string(),
  targetLang: z.string(),
  sourceText: z.string(),
  resultText: z.string(),
});
export type ConversationTurn = z.infer<typeof conversationTurnSchema>;
export type ConversationSide = ConversationTurn['side'];

export const conversationSessionSchema = z.object({
  id: z.string(),
  langA: z.string(),
  langB: z.string(),
  createdAt: z.iso.datetime(),
  savedAsTranslationId: z.string().nullable(),
  turns: z.array(conversationTurnSchema),
});
export type ConversationSession = z.infer<typeof conversationSessionSchema>;

export const historyEntrySchema = z.object({
  id: z.uuid(),
  mode: z.enum(['text', 'voice', 'camera', 'document', 'incoming', 'phrase']),
  sourceLang: z.string(),
  detectedLang: z.string().nullable(),
  targetLang: z.string(),
  sourceText: z.string(),
  resultText: z.string(),
  engine: z.enum(ENGINE_NAMES).nullable(),
  fileName: z.string().nullable(),
  /** Inside the entry, because AsyncStorage has no transactions. */
  conversation: conversationSessionSchema.nullable(),
  starred: z.boolean(),
  /** UTC with milliseconds, so that the strings sort by time. */
  createdAt: z.iso.datetime({ precision: 3 }),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type TranslationMode = HistoryEntry['mode'];

/** A finished translation, whether or not it is in the history. */
export type Translation = Omit<HistoryEntry, 'id' | 'starred' | 'createdAt'>;

/** The language that the source text is in, if it is known. */
export function getSourceLanguage(translation: Translation): string {
  return translation.detectedLang ?? translation.sourceLang;
}
