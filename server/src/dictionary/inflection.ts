import lemmatizer from 'wink-lemmatizer';

export const INFLECTED_CLASSES = ['noun', 'verb', 'adjective'] as const;
export type InflectedClass = (typeof INFLECTED_CLASSES)[number];

/** `hop` would double its consonant, so `hoping` has lost an e; so has `bathing`. */
const STEM_WITHOUT_SILENT_E =
  /^(.*(?:(?<![aeiou])[aeiou][^aeiouwxy]|th))(?:ed|ing)$/;

const REGULAR_ENDINGS: Record<InflectedClass, [RegExp, string][]> = {
  noun: [
    [/s$/, ''],
    [/es$/, ''],
    [/ies$/, 'y'],
  ],
  verb: [
    [/s$/, ''],
    [/(?:es|ed|ing)$/, ''],
    [/(?:ed|ing)$/, 'e'],
    [/(.)\1(?:ed|ing)$/, '$1'],
  ],
  adjective: [],
};

function listLemmas(word: string, wordClass: InflectedClass): string[] {
  const lemma = lemmatizer[wordClass](word);
  if (lemma === word) return [];
  const stem = STEM_WITHOUT_SILENT_E.exec(word)?.[1];
  return wordClass === 'verb' && lemma === stem ? [`${stem}e`, lemma] : [lemma];
}

/**
 * A verb inflects its first word, and an adjective its last. A noun can inflect
 * either: `ice creams`, `mothers-in-law`.
 */
const HEAD_WORDS: Record<InflectedClass, RegExp[]> = {
  noun: [/[^ ]+$/, /^[^ -]+(?=[ -])/],
  verb: [/^[^ ]+/],
  adjective: [/[^ ]+$/],
};

function mapHeadWord(
  phrase: string,
  wordClass: InflectedClass,
  listForms: (word: string) => string[],
): string[] {
  return HEAD_WORDS[wordClass].flatMap(headWord =>
    listForms(headWord.exec(phrase)?.[0] ?? '').map(form =>
      phrase.replace(headWord, () => form),
    ),
  );
}

/** Lists what `phrase` may be a form of among WordNet's words, likeliest first. */
export function listBaseForms(
  phrase: string,
  wordClass: InflectedClass,
): string[] {
  return mapHeadWord(phrase, wordClass, word => listLemmas(word, wordClass));
}

/** Removes regular endings, for words that the lemmatizer does not know. */
export function listRegularStems(
  phrase: string,
  wordClass: InflectedClass,
): string[] {
  return mapHeadWord(phrase, wordClass, word =>
    REGULAR_ENDINGS[wordClass]
      .filter(([ending]) => ending.test(word))
      .map(([ending, replacement]) => word.replace(ending, replacement)),
  );
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
}

/** Whether `sentence` holds each word of `phrase`, in any inflected form. */
export function containsWord(sentence: string, phrase: string): boolean {
  const tokens = splitWords(sentence);
  const isFormOf = (token: string, word: string): boolean =>
    INFLECTED_CLASSES.some(wordClass =>
      listLemmas(token, wordClass).includes(word),
    );
  return splitWords(phrase).every(
    word =>
      tokens.includes(word) || tokens.some(token => isFormOf(token, word)),
  );
}
