import { findLanguage } from '@tolka/contract';

const UNSPACED_SCRIPTS = new Set(['Hans', 'Hant', 'Jpan']);

// Intl.Segmenter ends a sentence at every full stop before a capital letter.
const ABBREVIATION_AT_END =
  /(?<![\p{L}\p{N}])(?:\p{Lu}|Mrs?|Ms|Dra?|Prof|St|Mt|Sra?|Srta|Sta|Sig|Dott|Mme|Mlle|Av|Gen|Gov|Nr|vs|e\.g|i\.e|bzw|ca|ул|г)\.\s*$/u;
const GERMAN_ORDINAL_AT_END = /(?<![\p{N}.,:])\d{1,2}\.\s*$/u;
/** No space follows the question mark of a link, or the full stop of a code. */
const UNSPACED_MARK_AT_END = /[.!?]$/;
const NUMBER_SIGN_AT_END = /\bNo\.\s*$/;
const QUOTATION_AT_END = /["”»)]\s*$/;

// Intl.Segmenter attaches an opening quotation mark to the sentence before it,
// unless a space separates them.
const OPENING_QUOTE_AFTER_SENTENCE = /(?<=[。！？])(?=[“‘「『（])/gu;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

function endsInsideSentence(
  segment: string,
  nextCharacter: string,
  language: string,
): boolean {
  return (
    ABBREVIATION_AT_END.test(segment) ||
    (language === 'de' && GERMAN_ORDINAL_AT_END.test(segment)) ||
    (UNSPACED_MARK_AT_END.test(segment) && /[!-~]/.test(nextCharacter)) ||
    (NUMBER_SIGN_AT_END.test(segment) && /\d/.test(nextCharacter)) ||
    (QUOTATION_AT_END.test(segment) && /\p{Ll}/u.test(nextCharacter))
  );
}

export function splitIntoSentences(line: string, language: string): string[] {
  const sentences: string[] = [];
  const spacedLine = line.replace(OPENING_QUOTE_AFTER_SENTENCE, ' ');
  let sentence = '';
  for (const { segment, index } of sentenceSegmenter.segment(spacedLine)) {
    sentence += segment;
    const nextCharacter = spacedLine.charAt(index + segment.length);
    if (endsInsideSentence(segment, nextCharacter, language)) continue;
    sentences.push(sentence);
    sentence = '';
  }
  return [...sentences, sentence].map(text => text.trim()).filter(Boolean);
}

/** Prefers the end of a clause, then a space, then any word boundary. */
function findCutIndex(text: string, maxLength: number): number {
  const head = text.slice(0, maxLength);
  for (const pattern of [/^.*(?:[,;:،]\s|[、，；])/su, /^.*\s/su]) {
    const cutIndex = pattern.exec(head)?.[0].length ?? 0;
    if (cutIndex > maxLength / 2) return cutIndex;
  }
  const wordIndex = wordSegmenter.segment(text).containing(maxLength)?.index;
  if (wordIndex) return wordIndex;
  // A single word exceeds maxLength: only a surrogate pair must stay whole.
  return head.replace(/\p{Surrogate}$/u, '').length;
}

export function splitLongSentence(
  sentence: string,
  maxLength: number,
): string[] {
  const fragments: string[] = [];
  let remainder = sentence;
  while (remainder.length > maxLength) {
    const cutIndex = findCutIndex(remainder, maxLength);
    fragments.push(remainder.slice(0, cutIndex).trimEnd());
    remainder = remainder.slice(cutIndex).trimStart();
  }
  return [...fragments, remainder];
}

/** Joins with a space, except in Chinese and Japanese. */
export function joinSentences(
  sentences: readonly string[],
  language: string,
): string {
  const script = findLanguage(language)?.script ?? '';
  return sentences.join(UNSPACED_SCRIPTS.has(script) ? '' : ' ');
}
