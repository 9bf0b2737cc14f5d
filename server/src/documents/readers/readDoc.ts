import CFB from 'cfb';
import WordExtractor from 'word-extractor';
import { ServiceError } from '../../ServiceError';

// @types/word-extractor lacks this option.
declare module 'word-extractor' {
  interface Document {
    getBody(options: { filterUnicode: boolean }): string;
    getFootnotes(options: { filterUnicode: boolean }): string;
    getEndnotes(options: { filterUnicode: boolean }): string;
  }
}

/** FibBase.fEncrypted, in the WordDocument stream ([MS-DOC] 2.5.2). */
const FIB_FLAGS_OFFSET = 0x0a;
const ENCRYPTED_FLAG = 0x0100;

/** An encrypted DOCX is a compound file too, with an EncryptedPackage stream. */
function isEncrypted(file: Buffer): boolean {
  const container = CFB.parse(file);
  if (CFB.find(container, '/EncryptedPackage')) return true;
  const stream = CFB.find(container, '/WordDocument');
  if (!stream) return false;
  const flags = Buffer.from(stream.content).readUInt16LE(FIB_FLAGS_OFFSET);
  return (flags & ENCRYPTED_FLAG) !== 0;
}

/** word-extractor ends each table cell with a tab, the last of a row included. */
function splitTableRow(line: string): string[] {
  return line.endsWith('\t') ? line.split('\t') : [line];
}

export async function readDoc(file: Buffer): Promise<string[]> {
  if (isEncrypted(file)) {
    throw new ServiceError('password_protected', 'Word file is encrypted');
  }
  const document = await new WordExtractor().extract(file);
  // By default, word-extractor turns dashes into hyphens and straightens quotes.
  const options = { filterUnicode: false };
  const parts = [
    document.getBody(options),
    document.getTextboxes({ ...options, includeHeadersAndFooters: false }),
    document.getFootnotes(options),
    document.getEndnotes(options),
  ];
  const marginParts = [
    document.getHeaders({ ...options, includeFooters: true }),
    document.getTextboxes({ ...options, includeBody: false }),
  ];
  const splitParagraphs = (part: string): string[] =>
    part.split('\n').flatMap(splitTableRow);
  return [
    ...parts.flatMap(splitParagraphs),
    ...new Set(marginParts.flatMap(splitParagraphs)),
  ];
}
