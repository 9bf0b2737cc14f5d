import { stripVTControlCharacters } from 'node:util';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { computedMIMEType } from 'whatwg-mimetype';
import { ServiceError } from '../../ServiceError';
import { continuesSentence } from '../../text/lineBreaks';
import { assertRawTextLength } from '../formatParagraphs';

/** The encodings that jschardet and iconv-lite name differently. */
const ICONV_NAME_BY_ENCODING = new Map([
  ['utf-8-sig', 'utf-8'],
  ['euc_jis_2004', 'euc-jp'],
  ['shift_jis_2004', 'shift_jis'],
]);

/** The HTML of a web archive (MHTML) follows its preamble and two headers. */
const SNIFFED_SECTION_COUNT = 4;
const NON_TEXT_SUBTYPES = ['html', 'xml', 'pdf', 'octet-stream'];

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
/** Editors and mail programs wrap at 60 to 100 columns; other breaks are meant. */
const MIN_WRAPPED_LINE_LENGTH = 50;
const MAX_WRAPPED_LINE_LENGTH = 100;

/**
 * Both libraries trust file signatures that are also words: "BMW" is a bitmap
 * and "OTTO" a font. After an indent, they judge the content as a whole. Four
 * bytes keep the code units of UTF-16 and UTF-32 aligned.
 */
function indentLeadingWord(content: Buffer): Buffer {
  return /^[A-Za-z]{2}/.test(content.toString('latin1', 0, 2))
    ? Buffer.concat([Buffer.from('    '), content])
    : content;
}

function decodeText(file: Buffer): string {
  const { encoding } = chardet.detect(indentLeadingWord(file), {
    compatNames: false,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
  });
  if (encoding === null) {
    throw new ServiceError('unreadable_file', 'content is binary');
  }
  return iconv.decode(file, ICONV_NAME_BY_ENCODING.get(encoding) ?? encoding);
}

/** Markup is valid in any encoding, and binary data can pass for UTF-16. */
async function assertPlainText(text: string): Promise<void> {
  for (const section of text.trim().split(/\n\r?\n/, SNIFFED_SECTION_COUNT)) {
    const bytes = Buffer.from(section);
    const { subtype } = computedMIMEType(indentLeadingWord(bytes));
    const isRtf = (await fileTypeFromBuffer(bytes))?.ext === 'rtf';
    if (isRtf || NON_TEXT_SUBTYPES.includes(subtype)) {
      throw new ServiceError('unreadable_file', 'content is not plain text');
    }
  }
}

function* joinWrappedLines(lines: readonly string[]): Generator<string> {
  let paragraph = '';
  for (const [lineIndex, line] of lines.entries()) {
    paragraph += `${line} `;
    const isWrapped =
      line.length >= MIN_WRAPPED_LINE_LENGTH &&
      line.length <= MAX_WRAPPED_LINE_LENGTH &&
      continuesSentence(line.trim(), lines[lineIndex + 1]?.trim() ?? '');
    if (isWrapped) continue;
    yield paragraph;
    paragraph = '';
  }
}

export async function readTxt(file: Buffer): Promise<Iterable<string>> {
  const text = decodeText(file);
  await assertPlainText(text);
  assertRawTextLength(text);
  return joinWrappedLines(stripVTControlCharacters(text).split(LINE_BREAK));
}
