import { NUMBER_PATTERN } from '@tolka/contract';

/** One emoji with its modifiers. ©, ® and ™ count only in their emoji form. */
export const EMOJI = String.raw`(?:[#*\d]\uFE0F?\u20E3|(?![©®™](?!\uFE0F))[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}][\uFE0E\uFE0F\u200D\u{E0020}-\u{E007F}]*)`;

/** Latin only, because Chinese and Thai put no space before a code. */
const WORD_CHARACTER = String.raw`[\p{Script=Latin}\d_]`;
const WORD_START = `(?<!${WORD_CHARACTER})`;

const URL_CHARACTER = String.raw`[^\s<>"“”«»()\u3000-\u303F\uFF00-\uFFEF]`;
/** Takes balanced parentheses, and leaves the punctuation of the sentence. */
const URL_REMAINDER = String.raw`(?:${URL_CHARACTER}|\(${URL_CHARACTER}*\))*(?<![.,;:!?'’])`;

const URL = String.raw`${WORD_START}[A-Za-z]{2,16}://${URL_REMAINDER}`;
const EMAIL_ADDRESS = String.raw`${WORD_START}(?:${WORD_CHARACTER}|[.%+-]){1,64}@${WORD_CHARACTER}(?:[.-]?${WORD_CHARACTER})*`;
const HOST_OR_FILE_NAME = String.raw`(?<!${WORD_CHARACTER}|[.-])\w[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}(?!${WORD_CHARACTER})(?:/${URL_REMAINDER})?`;
const HANDLE_OR_HASHTAG = String.raw`${WORD_START}[@#]\p{Script=Latin}${WORD_CHARACTER}*`;
const INLINE_CODE = '`[^`]+`';
/** K7770031, 12A, AB-123 and user_id, but not 4th, 10km or 3pm. */
const CODE = String.raw`${WORD_START}(?=[A-Z]+-\d|\w*(?:[A-Za-z]\d|\d[A-Z]|\w_\w))${WORD_CHARACTER}+(?:-[A-Z\d]+(?!${WORD_CHARACTER}))*`;
/** Telephone numbers and dates, whose groups must stay in order. */
const DIGIT_GROUPS = String.raw`\+\d+(?:[ -]\d+)+|(?<!\d)\d+(?:[-/]\d+){2,}`;

/**
 * Engines copy a short code, as they would a flight number. The pattern also
 * accepts two changes that neural engines make: lower case and an added space.
 */
const PLACEHOLDER_PREFIX = 'ZX';
const PLACEHOLDER = String.raw`[Zz][Xx] ?\d+`;

const SPAN = [
  URL,
  EMAIL_ADDRESS,
  HOST_OR_FILE_NAME,
  HANDLE_OR_HASHTAG,
  INLINE_CODE,
  CODE,
  DIGIT_GROUPS,
  EMOJI,
  // Text that looks like a placeholder would be taken for one on the way back.
  PLACEHOLDER,
].join('|');

const SPANS_PATTERN = new RegExp(`((?:${SPAN})+)`, 'u');
const SPANS_AND_NUMBERS_PATTERN = new RegExp(
  `((?:${SPAN}|${NUMBER_PATTERN.source})+)`,
  'u',
);
const PLACEHOLDER_PATTERN = new RegExp(PLACEHOLDER, 'g');

/** A line as `words[0] + spans[0] + words[1] + … + words[spans.length]`. */
export interface DividedLine {
  words: string[];
  /** Text that must reach the result unchanged. */
  spans: string[];
}

export function divideLine(
  line: string,
  { protectNumbers = false } = {},
): DividedLine {
  const parts = line.split(
    protectNumbers ? SPANS_AND_NUMBERS_PATTERN : SPANS_PATTERN,
  );
  return {
    words: parts.filter((_part, index) => index % 2 === 0),
    spans: parts.filter((_part, index) => index % 2 === 1),
  };
}

export function removeSpans(line: string): string {
  return divideLine(line).words.join(' ');
}

/** Returns the line with a numbered placeholder, a word of its own, for each span. */
export function insertPlaceholders({ words }: DividedLine): string {
  return words.reduce((line, nextWords, index) => {
    const spaceBefore = /[\p{L}\p{M}\p{N}]$/u.test(line) ? ' ' : '';
    const spaceAfter = /^[\p{L}\p{M}\p{N}]/u.test(nextWords) ? ' ' : '';
    const placeholder = `${PLACEHOLDER_PREFIX}${index}`;
    return line + spaceBefore + placeholder + spaceAfter + nextWords;
  });
}

/** Returns undefined unless `translation` holds each placeholder exactly once. */
export function restoreSpans(
  translation: string,
  { spans }: DividedLine,
): string | undefined {
  if (spans.length === 0) return translation;
  const getSpanIndex = (placeholder: string): number =>
    Number(placeholder.slice(PLACEHOLDER_PREFIX.length)) - 1;

  const indexes = (translation.match(PLACEHOLDER_PATTERN) ?? []).map(
    getSpanIndex,
  );
  const isIntact =
    indexes.length === spans.length &&
    spans.every((_span, index) => indexes.includes(index));
  if (!isIntact) return undefined;
  return translation.replace(
    PLACEHOLDER_PATTERN,
    placeholder => spans[getSpanIndex(placeholder)] ?? '',
  );
}
