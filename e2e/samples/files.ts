import { createDocx } from '../../server/src/documents/testing/createDocx';
import type { FileContent } from '../support/App';

export function createDocxFile(
  name: string,
  pages: readonly (readonly string[])[],
): FileContent {
  const mimeType =
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
  return { name, mimeType, buffer: createDocx(pages) };
}

export function createOversizedPdf(): FileContent {
  const buffer = Buffer.alloc(12 * 1024 * 1024, ' ');
  buffer.write('%PDF-1.7\n');
  return { name: 'Annual report.pdf', mimeType: 'application/pdf', buffer };
}

export function createBackupFile(backup: unknown): FileContent {
  const buffer = Buffer.from(JSON.stringify(backup));
  return { name: 'backup.json', mimeType: 'application/json', buffer };
}
