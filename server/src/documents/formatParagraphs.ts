import { MAX_DOCUMENT_TEXT_LENGTH } from '@tolka/contract';
import { ServiceError } from '../ServiceError';

/** Ligatures and Arabic glyph shapes. NFKC on all text would turn m² into m2. */
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\ufefc]+/g;
/** Controls other than whitespace, soft hyphens, bidi marks and BOMs. */
const INVISIBLE_CHARACTERS = /(?!\s)\p{Cc}|[\u00ad\ufeff\p{Bidi_Control}]/gu;
/** Word's bullets are private-use characters of a symbol font. */
const SYMBOL_FONT_BULLET = /^\s*\p{Co}(?=\s)/u;
/** Tabs separate fields and no-break spaces join words, so both are kept. */
const COLLAPSIBLE_WHITESPACE = /[^\S\t\u00a0\u202f]+/g;

/** Leaves room for the whitespace that formatting removes. */
const MAX_RAW_TEXT_LENGTH = 10 * MAX_DOCUMENT_TEXT_LENGTH;

export function createTextTooLongError(): ServiceError {
  return new ServiceError(
    'text_too_long',
    `text length exceeds MAX_DOCUMENT_TEXT_LENGTH (${MAX_DOCUMENT_TEXT_LENGTH})`,
  );
}

/** Refuses, without the cost of formatting, text far over the limit. */
export function assertRawTextLength(rawText: string): void {
  if (rawText.length > MAX_RAW_TEXT_LENGTH) throw createTextTooLongError();
}

function formatParagraph(paragraph: string): string {
  return paragraph
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SYMBOL_FONT_BULLET, '•')
    .replace(PRESENTATION_FORMS, forms => forms.normalize('NFKC'))
    .normalize('NFC')
    .replace(COLLAPSIBLE_WHITESPACE, ' ')
    .trim();
}

/**
 * Makes each paragraph one line and drops the blank ones. Throws as soon as the
 * lines, joined by line breaks, exceed `MAX_DOCUMENT_TEXT_LENGTH`.
 */
export function formatParagraphs(paragraphs: Iterable<string>): string[] {
  const lines: string[] = [];
  let characterCount = 0;
  for (const paragraph of paragraphs) {
    assertRawTextLength(paragraph);
    const line = formatParagraph(paragraph);
    if (line === '') continue;
    lines.push(line);
    characterCount += line.length;
    const lineBreakCount = lines.length - 1;
    if (characterCount + lineBreakCount > MAX_DOCUMENT_TEXT_LENGTH) {
      throw createTextTooLongError();
    }
  }
  return lines;
}
