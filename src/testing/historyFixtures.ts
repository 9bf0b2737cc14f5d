import { v4 as createUuid } from 'uuid';
import type { HistoryEntry, Translation } from '@/storage/historyEntry';

export function createTranslation(
  overrides: Partial<Translation> = {},
): Translation {
  return {
    mode: 'text',
    sourceLang: 'en',
    detectedLang: null,
    targetLang: 'es',
    sourceText: 'Good morning',
    resultText: 'Buenos días',
    engine: 'bergamot',
    fileName: null,
    conversation: null,
    ...overrides,
  };
}

export function createEntry(
  overrides: Partial<HistoryEntry> = {},
): HistoryEntry {
  return {
    ...createTranslation(),
    id: createUuid(),
    starred: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
