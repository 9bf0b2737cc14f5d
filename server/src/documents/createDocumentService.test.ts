import { MAX_DOCUMENT_TEXT_LENGTH, MAX_UPLOAD_BYTES } from '@tolka/contract';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createCompoundFile, createDoc } from './testing/createDoc';
import {
  createDocx,
  createDocxFromXml,
  createParagraphXml,
  createPartXml,
} from './testing/createDocx';
import { createExtractor } from './testing/createExtractor';

const { extractText } = await createExtractor();

async function getErrorCode(file: Buffer | string) {
  return extractText(file).then(
    () => undefined,
    error => error.code,
  );
}

describe('a text file', () => {
  it.each([
    ['UTF-8', 'Mañana habrá café', 'utf-8', false],
    ['UTF-8 with a BOM', 'Mañana habrá café', 'utf-8', true],
    ['UTF-16', 'Mañana habrá café', 'utf-16le', true],
    ['UTF-16BE', 'Mañana habrá café', 'utf-16be', true],
    ['Windows-1252', 'Mañana habrá café', 'windows-1252', false],
    [
      'Windows-1252 after "BM"',
      'BMW: mañana habrá café',
      'windows-1252',
      false,
    ],
    ['Windows-1251', 'Привет, как дела?', 'windows-1251', false],
    ['EUC-JP', '駅まで歩いて行きましょう。', 'euc-jp', false],
  ])('is decoded from %s', async (_name, text, encoding, addBOM) => {
    expect(await extractText(iconv.encode(text, encoding, { addBOM }))).toBe(
      text,
    );
  });

  it('keeps short lines apart, with any line ending', async () => {
    expect(await extractText('soup\r\nbread\r\n\r\ntea\rmilk\n')).toBe(
      'soup\nbread\ntea\nmilk',
    );
  });

  it('has its hard-wrapped sentences rejoined', async () => {
    const lines = [
      'The night train leaves from the last platform, which is',
      'behind the ticket office.',
    ];
    expect(await extractText(lines.join('\n'))).toBe(lines.join(' '));
  });

  it.each([
    'GIFT SHOP',
    'BMW service is due.',
    'MZ motorcycles',
    'OTTO Versand',
    'ID3 tags',
    'Write <b> for bold, or to <a.smith@example.org>',
  ])('is not mistaken for another type: %s', async text => {
    expect(await extractText(text)).toBe(text);
  });

  it('loses its terminal colour codes', async () => {
    expect(await extractText('Estación: \u001b[32mabierta\u001b[0m')).toBe(
      'Estación: abierta',
    );
  });

  it('may be empty', async () => {
    expect(await extractText('')).toBe('');
  });
});

describe('a DOCX file', () => {
  it('gives one line for each paragraph of each page', async () => {
    const file = createDocx([['One.', 'Two & <three>.'], ['Four.'], ['Five.']]);
    expect(await extractText(file)).toBe('One.\nTwo & <three>.\nFour.\nFive.');
  });

  it('keeps multi-byte characters whole in a long text', async () => {
    const text = '東京🎉é'.repeat(3_500);
    expect(await extractText(createDocx([[text]]))).toBe(text);
  });

  it('gives notes after the body, then each header once', async () => {
    const header = createPartXml('hdr', createParagraphXml('Header'));
    const file = createDocxFromXml(createParagraphXml('Body'), {
      'word/header1.xml': header,
      'word/header2.xml': header,
      'word/footnotes.xml': createPartXml(
        'footnotes',
        `<w:footnote>${createParagraphXml('Note')}</w:footnote>`,
      ),
    });
    expect(await extractText(file)).toBe('Body\nNote\nHeader');
  });

  it('gives an empty text if it has none', async () => {
    expect(await extractText(createDocx([[]]))).toBe('');
  });
});

describe('a DOC file', () => {
  it('gives its paragraphs with their punctuation', async () => {
    const paragraphs = ['“Mañana”—she said.', 'Привет'];
    expect(await extractText(createDoc(paragraphs))).toBe(
      paragraphs.join('\n'),
    );
  });
});

describe('the length limit', () => {
  it('allows MAX_DOCUMENT_TEXT_LENGTH characters', async () => {
    const text = `${'a'.repeat(MAX_DOCUMENT_TEXT_LENGTH - 2)}\nb`;
    expect(await extractText(text)).toBe(text);
  });

  it('refuses a text file of the largest upload size', async () => {
    const text = 'word '.repeat(MAX_UPLOAD_BYTES / 5);
    expect(await getErrorCode(text)).toBe('text_too_long');
  });

  it('refuses a text that is one character longer', async () => {
    const text = `${'a'.repeat(MAX_DOCUMENT_TEXT_LENGTH - 1)}\nb`;
    expect(await getErrorCode(text)).toBe('text_too_long');
  });
});

describe('password_protected', () => {
  it.each([
    ['a DOC', createDoc(['Secret'], { isEncrypted: true })],
    ['a DOCX', createCompoundFile({ EncryptedPackage: Buffer.alloc(64) })],
  ])('is the answer to %s with a password', async (_name, file) => {
    expect(await getErrorCode(file)).toBe('password_protected');
  });
});

describe('unreadable_file', async () => {
  const image = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
  const html = '<html><body>Hello</body></html>';

  it.each([
    ['RTF', '{\\rtf1\\ansi Hello}'],
    ['HTML', `\n<!DOCTYPE html>\n${html}`],
    ['HTML in UTF-16', iconv.encode(html, 'utf-16')],
    [
      'a web archive',
      `MIME-Version: 1.0\r\n\r\n--part\r\nContent-Type: text/html\r\n\r\n${html}`,
    ],
    ['Word 2003 XML', createPartXml('wordDocument', '')],
    ['an image', image],
    [
      'a white bitmap',
      Buffer.concat([
        Buffer.from('BM'),
        Buffer.alloc(52),
        Buffer.alloc(30_000, 0xff),
      ]),
    ],
    [
      'binary data',
      Buffer.from(Array.from({ length: 512 }, (_, index) => index)),
    ],
    [
      'another ZIP archive',
      Buffer.from(zipSync({ 'notes.txt': strToU8('Hello') })),
    ],
    [
      'another compound file',
      createCompoundFile({ Workbook: Buffer.alloc(64) }),
    ],
    ['a truncated DOCX', createDocx([['Hello']]).subarray(0, 100)],
    ['a truncated DOC', createDoc(['Hello']).subarray(0, 600)],
    ['a corrupt PDF', '%PDF-1.7\nHello'],
  ])('is the answer to %s', async (_name, file) => {
    expect(await getErrorCode(file)).toBe('unreadable_file');
  });
});

describe('a ZIP bomb', () => {
  const bomb = createDocxFromXml(' '.repeat(40 * 1024 * 1024));

  it('is refused for its declared size', async () => {
    expect(await getErrorCode(bomb)).toBe('payload_too_large');
  });

  it('is refused if it understates its size', async () => {
    const file = Buffer.from(bomb);
    // In the central directory, an entry's size is 22 bytes before its name.
    file.writeUInt32LE(1_000, file.lastIndexOf('word/document.xml') - 22);
    expect(await getErrorCode(file)).toBe('unreadable_file');
  });
});

describe('a DOC file whose sector chain is a loop', () => {
  it('is refused, and the next file is read', async () => {
    const file = createDoc(['Hello'.repeat(1_000)]);
    const firstFatSector = file.readUInt32LE(0x4c);
    const fatOffset = 512 * (firstFatSector + 1);
    for (let sector = 0; sector < 128; sector += 1) {
      file.writeUInt32LE((sector + 1) % 2, fatOffset + 4 * sector);
    }
    expect(await getErrorCode(file)).toBe('unreadable_file');
    expect(await extractText(createDoc(['Hello']))).toBe('Hello');
  });
});
