// NFKC has already turned full-width marks and the Greek question mark to ASCII.
const FINAL_MARKS = /(?<![\s.!?;؟。।۔])[\s.!?;؟。।۔]+$/;
const FINAL_FULL_STOP = /[.。।۔]$/;

const ENGLISH_CONTRACTIONS: [RegExp, string][] = [
  [/\bcan(?:'t| not)\b/g, 'cannot'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'s\b/g, ' is'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
];

/** In fewer words an accent can decide: Vietnamese "vâng" is yes, "vàng" gold. */
const MIN_WORD_COUNT_WITHOUT_ACCENTS = 3;

export function isQuestion(text: string): boolean {
  const normalizedText = text.normalize('NFKC');
  const finalMarks = FINAL_MARKS.exec(normalizedText)?.[0] ?? '';
  return (
    normalizedText.startsWith('¿') ||
    /[?؟]/.test(finalMarks) ||
    (finalMarks.includes(';') && /\p{Script=Greek}/u.test(normalizedText))
  );
}

/** Upper case first, which unites ß with ss, ς with σ and Turkish ı with i. */
function foldCase(text: string): string {
  return text.toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');
}

function expandContractions(text: string): string {
  return ENGLISH_CONTRACTIONS.reduce(
    (expanded, [contraction, words]) => expanded.replace(contraction, words),
    text,
  );
}

function removeLatinAccents(text: string): string {
  return text.normalize('NFD').replace(/(?<=[a-z])\p{M}+/gu, '');
}

/** Returns the words of `text`, without what varies in how a phrase is typed. */
export function normalizeWording(text: string): string {
  const wording = expandContractions(
    foldCase(text.normalize('NFKC'))
      .replace(FINAL_MARKS, '')
      .replace(/[¿¡]/g, '')
      .replace(/[’‘ʼ]/g, "'")
      .replace(/\s+/g, ' '),
  );
  return wording.split(' ').length >= MIN_WORD_COUNT_WITHOUT_ACCENTS
    ? removeLatinAccents(wording)
    : wording;
}

/** Drops the full stop of `translation` if `line` was typed without a mark. */
export function matchFinalMark(translation: string, line: string): string {
  return FINAL_MARKS.test(line.normalize('NFKC'))
    ? translation
    : translation.replace(FINAL_FULL_STOP, '');
}
