/** Underscores and plus signs are no punctuation: `c++` is not `c`. */
const EDGE_PUNCTUATION = /^[^\p{L}\p{N}_+]+|[^\p{L}\p{N}_+]+$/gu;
const WORD_SEPARATORS = /[ -]+/g;

/** Lower case, without accents, with ASCII apostrophes, hyphens and spaces. */
export function normalizeWord(word: string): string {
  return word
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replaceAll('æ', 'ae')
    .replaceAll('œ', 'oe')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ');
}

/** By rule alone, so the result can be another word: `four` gives `for`. */
export function convertToAmericanSpelling(word: string): string {
  return word
    .replace(/(?<=.)our/, 'or')
    .replace(/(?<=[bt])re$/, 'er')
    .replace(/(?<=[iy])s(?=(?:e|ed|ation)$)/, 'z')
    .replace(/ence$/, 'ense')
    .replace(/amme$/, 'am');
}

/** Lists the spellings under which `query` may be entered, closest first. */
export function listSpellings(query: string): string[] {
  const normalized = normalizeWord(query).trim();
  const word = normalized.replace(EDGE_PUNCTUATION, '');
  const spellings = [
    // The last full stop of `a.m.` belongs to the word; that of `no.` does not.
    word.includes('.') ? `${word}.` : word,
    word,
    normalized,
    `${word}.`,
    word.replace(/^(?:to|an?|the) /, ''),
    ...[' ', '-', ''].map(separator =>
      word.replace(WORD_SEPARATORS, separator),
    ),
    word.replace(/'s$/, ''),
    // A contraction typed without its apostrophe: `dont`, `theyre`.
    word.replace(/(?<=n)t$|(?:re|ve|ll|m)$/, "'$&"),
  ];
  return [...new Set(spellings)];
}
