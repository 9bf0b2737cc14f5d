const INVERTED_MARKS: Record<string, string> = { '?': '¿', '!': '¡' };

export function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ').trim();
}

/** Spells `line` as Apertium's dictionaries do. */
export function normalizeSource(line: string, source: string): string {
  const text = collapseSpaces(line.normalize('NFC')).replace(
    /(?<=\p{L})’(?=\p{L})/gu,
    "'",
  );
  return source === 'en' ? text.replace(/(?<!\S)i(?=[ '])/g, 'I') : text;
}

/** Apertium drops the capital along with a subject pronoun that it omits. */
function restoreInitialCapital(translation: string, original: string): string {
  if (!/^[^\p{L}\p{N}]*\p{Lu}/u.test(original)) return translation;
  return translation.replace(/[\p{L}\p{N}]/u, initial => initial.toUpperCase());
}

/** Apertium keeps the capitals of only some words of a sign: "Closed ON MONDAYS". */
function restoreAllCapitals(translation: string, original: string): string {
  const isInCapitals =
    /\p{Lu}{2}(?!\d)/u.test(original) && !/\p{Ll}/u.test(original);
  return isInCapitals ? translation.toUpperCase() : translation;
}

/** After an opening name that it does not know, Apertium adds a capital. */
function removeCapitalAfterName(translation: string, original: string): string {
  return translation.replace(
    /^((?:\p{Lu}\p{L}* )+)(\p{Lu}\p{Ll}*)(?!\p{L})/u,
    (opening, name: string, word: string) => {
      const isAdded =
        original.startsWith(name) &&
        /^\p{Ll}/u.test(original.slice(name.length)) &&
        !original.includes(` ${word}`) &&
        word !== 'I';
      return isAdded ? name + word.toLowerCase() : opening;
    },
  );
}

/** Opens a Spanish question or exclamation, inside its quotation if it has one. */
function addInvertedMark(sentence: string): string {
  const ending = /([?!])[?!]*(["”»)])?(?![\p{L}\p{N}])/u.exec(sentence);
  if (!ending || /[¿¡]/.test(sentence)) return sentence;
  const [, mark = '', closingQuote] = ending;
  const clause = sentence.slice(0, ending.index);
  const startIndex = closingQuote
    ? Math.max(0, clause.search(/(?<=["“«(])[^"“«(]*$/))
    : 0;
  const opening = sentence
    .slice(startIndex)
    .replace(/["“«]?[\p{L}\p{N}]/u, `${INVERTED_MARKS[mark]}$&`);
  return sentence.slice(0, startIndex) + opening;
}

/** French uses guillemets, and a no-break space inside them and before ?!;: */
function applyFrenchPunctuation(sentence: string): string {
  return sentence
    .replace(/["“]\s?([^"“”]+?)\s?["”]/g, '«\u00A0$1\u00A0»')
    .replace(/(?<=[\p{L}\p{N}»)])[?!;:]+(?=\s|$)/gu, '\u00A0$&');
}

/** Applies the capitals and punctuation of `target` to a translated sentence. */
export function applyTypography(
  translation: string,
  original: string,
  target: string,
): string {
  const capitalized = restoreInitialCapital(translation, original);
  const sentence = restoreAllCapitals(
    removeCapitalAfterName(capitalized, original),
    original,
  ).replace(/\s(?=[.,;:?!](?: |$))/g, '');
  if (target === 'es') return addInvertedMark(sentence);
  const withoutInvertedMarks = sentence.replace(/[¿¡]/g, '');
  return target === 'fr'
    ? applyFrenchPunctuation(withoutInvertedMarks)
    : withoutInvertedMarks;
}
