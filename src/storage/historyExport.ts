import { unparse } from 'papaparse';
import { z } from 'zod';
import {
  getSourceLanguage,
  type HistoryEntry,
  historyEntrySchema,
} from './historyEntry';

const BACKUP_FORMAT = 'tolka-backup';
const BACKUP_VERSION = 1;

/** A backup cannot be larger than the database; see plugins/withStorageSize.js. */
export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

/** Excel reads a CSV as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});
const backupSchema = z.object({ entries: z.array(historyEntrySchema) });

export type BackupParseResult =
  | { type: 'valid'; entries: HistoryEntry[] }
  | { type: 'invalid' | 'newerVersion' };

/**
 * One row for each translation or conversation turn: source, result, their
 * languages and the time. Anki would import a header row as a note.
 */
export function formatHistoryCsv(entries: readonly HistoryEntry[]): string {
  const rows = entries.flatMap(entry => {
    const translations = entry.conversation?.turns ?? [
      { ...entry, sourceLang: getSourceLanguage(entry) },
    ];
    return translations.map(translation => [
      translation.sourceText,
      translation.resultText,
      translation.sourceLang,
      translation.targetLang,
      entry.createdAt,
    ]);
  });
  const csv = unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}

export function formatBackup(entries: readonly HistoryEntry[]): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    entries,
  });
}

export function parseBackup(bytes: Uint8Array): BackupParseResult {
  try {
    const json = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    const backup: unknown = JSON.parse(json);
    if (backupHeaderSchema.parse(backup).version > BACKUP_VERSION) {
      return { type: 'newerVersion' };
    }
    return { type: 'valid', entries: backupSchema.parse(backup).entries };
  } catch {
    return { type: 'invalid' };
  }
}
