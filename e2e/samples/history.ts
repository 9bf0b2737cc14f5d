import { randomUUID } from 'node:crypto';
import type { ConversationSession, HistoryEntry } from '@/storage/historyEntry';
import { DIALOGUE, LEASE, LONG_MESSAGE } from './texts';

/** The time on the phone in every scene. */
export const SCENE_TIME = new Date('2026-05-14T09:41:00Z');

const HOUR_MS = 60 * 60_000;

function createEntry(
  ageHours: number,
  fields: Pick<HistoryEntry, 'sourceText' | 'resultText'> &
    Partial<HistoryEntry>,
): HistoryEntry {
  return {
    id: randomUUID(),
    mode: 'text',
    sourceLang: 'en',
    detectedLang: null,
    targetLang: 'es',
    engine: 'llm',
    fileName: null,
    conversation: null,
    starred: false,
    createdAt: new Date(+SCENE_TIME - ageHours * HOUR_MS).toISOString(),
    ...fields,
  };
}

function createConversation(): ConversationSession {
  const sessionId = randomUUID();
  return {
    id: sessionId,
    langA: 'en',
    langB: 'fr',
    createdAt: SCENE_TIME.toISOString(),
    savedAsTranslationId: null,
    turns: DIALOGUE.map((texts, order) => ({
      ...texts,
      id: randomUUID(),
      sessionId,
      order,
      ...(order % 2 === 0
        ? { side: 'A', sourceLang: 'en', targetLang: 'fr' }
        : { side: 'B', sourceLang: 'fr', targetLang: 'en' }),
    })),
  };
}

export const ENTRIES = {
  camera: createEntry(1, {
    mode: 'camera',
    sourceLang: 'auto',
    detectedLang: 'fr',
    targetLang: 'en',
    sourceText: 'Soupe à l’oignon',
    resultText: 'Onion soup',
    starred: true,
  }),
  voice: createEntry(2, {
    mode: 'voice',
    sourceText: 'Two tickets, please',
    resultText: 'Dos billetes, por favor',
  }),
  text: createEntry(3, {
    targetLang: 'ja',
    sourceText: 'Thank you for your help',
    resultText: '助けてくれてありがとう',
  }),
  document: createEntry(20, {
    mode: 'document',
    sourceLang: 'es',
    targetLang: 'en',
    sourceText: LEASE.spanish,
    resultText: LEASE.english,
    fileName: 'Contrato.docx',
    starred: true,
  }),
  conversation: createEntry(22, {
    mode: 'voice',
    targetLang: 'fr',
    sourceText: `${DIALOGUE[0].sourceText}\n${DIALOGUE[1].resultText}`,
    resultText: `${DIALOGUE[0].resultText}\n${DIALOGUE[1].sourceText}`,
    conversation: createConversation(),
  }),
  phrase: createEntry(70, {
    mode: 'phrase',
    targetLang: 'ar',
    sourceText: 'Where is the nearest pharmacy?',
    resultText: 'أين أقرب صيدلية؟',
  }),
  incoming: createEntry(72, {
    mode: 'incoming',
    sourceText: LONG_MESSAGE.english,
    resultText: LONG_MESSAGE.spanish,
  }),
};

/** Every mode over several days, newest first. */
export const HISTORY = Object.values(ENTRIES);
