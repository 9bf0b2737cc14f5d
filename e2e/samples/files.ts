import { createDocx } from '../../server/src/documents/testing/createDocx';
import type { PickedFile } from '../support/App';

export function createDocxFile(
  name: string,
  pages: readonly (readonly string[])[],
): PickedFile {
  const mimeType =
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
  return { name, mimeType, buffer: createDocx(pages) };
}

export function createOversizedPdf(): PickedFile {
  const buffer = Buffer.alloc(12 * 1024 * 1024, ' ');
  buffer.write('%PDF-1.7\n');
  return { name: 'Annual report.pdf', mimeType: 'application/pdf', buffer };
}

export function createBackupFile(backup: unknown): PickedFile {
  const buffer = Buffer.from(JSON.stringify(backup));
  return { name: 'backup.json', mimeType: 'application/json', buffer };
}
