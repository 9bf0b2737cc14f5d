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

/** Opens a Spanish question or exclamation, inside its quotation if it has one. */
function addInvertedMark(sentence: string): string {
  const ending = /([?!])[?!]*(["”»)])?(?![\p{L}\p{N}])/u.exec(sentence);
  if (!ending || /[¿¡]/.test(sentence)) return sentence;
  const [, mark = '', closingQuote] = ending;
  const clause = sentence.slice(0, ending.index);
  const quoteEnd = closingQuote ? clause.search(/[^"“«(]*$/) : 0;
  const opening = sentence
    .slice(quoteEnd)
    .replace(/["“«]?[\p{L}\p{N}]/u, `${INVERTED_MARKS[mark]}$&`);
  return sentence.slice(0, quoteEnd) + opening;
}

/** Applies the capitals and punctuation of `target` to a translated sentence. */
export function applyTypography(
  translation: string,
  original: string,
  target: string,
): string {
  const strayWhitespace =
    target === 'fr' ? /\s(?=[.,](?: |$))/g : /\s(?=[.,;:?!](?: |$))/g;
  const sentence = restoreInitialCapital(translation, original).replace(
    strayWhitespace,
    '',
  );
  return target === 'es'
    ? addInvertedMark(sentence)
    : sentence.replace(/[¿¡]/g, '');
}
