import yauzl, { type Entry } from 'yauzl';
import { ServiceError } from '../../ServiceError';
import { parseWordXml } from './parseWordXml';

// word-extractor also reads DOCX, but it decodes the XML in separate blocks of
// 4,096 bytes and so corrupts each multi-byte character that spans two of them.

const BODY_PART = /^word\/document\d*\.xml$/;
const NOTE_PARTS = /^word\/(?:foot|end)notes\.xml$/;
const MARGIN_PARTS = /^word\/(?:header|footer)\d*\.xml$/;

/** yauzl stops an entry that inflates past its declared size. */
const MAX_XML_BYTES = 32 * 1024 * 1024;

export async function readDocx(file: Buffer): Promise<string[]> {
  const archive = await yauzl.fromBufferPromise(file, { lazyEntries: true });
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) entries.push(entry);
  if (!entries.some(entry => BODY_PART.test(entry.fileName))) {
    throw new ServiceError('unreadable_file', 'archive has no Word document');
  }

  let xmlBytes = 0;
  async function readParts(namePattern: RegExp): Promise<string[]> {
    const parts: string[][] = [];
    for (const entry of entries) {
      if (!namePattern.test(entry.fileName)) continue;
      xmlBytes += entry.uncompressedSize;
      if (xmlBytes > MAX_XML_BYTES) {
        const message = `XML size exceeds MAX_XML_BYTES (${MAX_XML_BYTES})`;
        throw new ServiceError('payload_too_large', message);
      }
      const stream = await archive.openReadStreamPromise(entry);
      parts.push(await parseWordXml(stream.setEncoding('utf8')));
    }
    return parts.flat();
  }

  return [
    ...(await readParts(BODY_PART)),
    ...(await readParts(NOTE_PARTS)),
    ...new Set(await readParts(MARGIN_PARTS)),
  ];
}
