import { removeSpans } from './protectedSpans';
import { EMOJI } from './spanPatterns';

const BULLET = String.raw`(?<!\S)[-*•·–—>#]+(?=\s)`;
const GAP_PATTERN = new RegExp(
  String.raw`(?:[\s\x85]|${EMOJI}|${BULLET})+`,
  'gu',
);
const EMOJI_PATTERN = new RegExp(EMOJI, 'u');
const LINE_BREAK_OR_TAB = /[\t-\r\x85\u2028\u2029]/;
const SENTENCE_END = /\p{Sentence_Terminal}/u;

/** A text, taken apart into what engines translate and what lies between. */
export interface Layout {
  /** Each has words, and no line break, indentation, bullet or outer emoji. */
  lines: string[];
  /** Puts one translation in the position of each line. */
  assemble(translations: readonly string[]): string;
}

function hasWords(text: string): boolean {
  return /\p{L}/u.test(removeSpans(text));
}

/** Whether a run of whitespace, emoji and bullets lies outside any sentence. */
function isSeparator(gap: string, startIndex: number, text: string): boolean {
  return (
    startIndex === 0 ||
    startIndex + gap.length === text.length ||
    LINE_BREAK_OR_TAB.test(gap) ||
    (SENTENCE_END.test(text.charAt(startIndex - 1)) && EMOJI_PATTERN.test(gap))
  );
}

export function parseLayout(text: string): Layout {
  const parts: { content: string; separator: string }[] = [];
  let contentIndex = 0;
  for (const { 0: gap, index } of text.matchAll(GAP_PATTERN)) {
    if (!isSeparator(gap, index, text)) continue;
    parts.push({ content: text.slice(contentIndex, index), separator: gap });
    contentIndex = index + gap.length;
  }
  parts.push({ content: text.slice(contentIndex), separator: '' });

  const lines = [...new Set(parts.map(part => part.content))].filter(hasWords);
  return {
    lines,
    assemble(translations) {
      const translationsByLine = new Map(
        lines.map((line, index) => [line, translations[index]]),
      );
      return parts
        .map(
          ({ content, separator }) =>
            (translationsByLine.get(content) ?? content) + separator,
        )
        .join('');
    },
  };
}
