import { CARDINAL_NUMBER, PROTECTED_SPAN } from './spanPatterns';

/**
 * Engines copy a short code, as they would a flight number. The pattern also
 * accepts two changes that neural engines make: lower case and an added space.
 */
const PLACEHOLDER_PREFIX = 'ZX';
const PLACEHOLDER = String.raw`[Zz][Xx] ?\d+`;

/** Text that looks like a placeholder would be taken for one on the way back. */
const SPAN = `${PROTECTED_SPAN}|${PLACEHOLDER}`;
const SPANS_PATTERN = new RegExp(`((?:${SPAN})+)`, 'u');
const SPANS_AND_NUMBERS_PATTERN = new RegExp(
  `((?:${SPAN}|${CARDINAL_NUMBER})+)`,
  'u',
);
const PLACEHOLDER_PATTERN = new RegExp(PLACEHOLDER, 'g');
const WORD_AT_START = /^[\p{L}\p{M}\p{N}]/u;
const WORD_AT_END = /[\p{L}\p{M}\p{N}]$/u;

/** A line as `fragments[0] + spans[0] + fragments[1] + …`, ending in a fragment. */
export interface DividedLine {
  fragments: string[];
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
    fragments: parts.filter((_part, index) => index % 2 === 0),
    spans: parts.filter((_part, index) => index % 2 === 1),
  };
}

export function removeSpans(line: string): string {
  return divideLine(line).fragments.join(' ');
}

/** Reverses `divideLine`, adding a space where a span would touch a word. */
export function joinLine({ fragments, spans }: DividedLine): string {
  return fragments
    .map((fragment, index) => {
      const span = spans[index];
      const spaceBefore = index > 0 && WORD_AT_START.test(fragment) ? ' ' : '';
      const spaceAfter = span && WORD_AT_END.test(fragment) ? ' ' : '';
      return spaceBefore + fragment + spaceAfter + (span ?? '');
    })
    .join('');
}

/** Returns the line with a numbered placeholder for each span. */
export function insertPlaceholders({ fragments, spans }: DividedLine): string {
  const placeholders = spans.map(
    (_span, index) => `${PLACEHOLDER_PREFIX}${index + 1}`,
  );
  return joinLine({ fragments, spans: placeholders });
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
