import { LANGUAGES } from '@tolka/contract';

/** Names that are also common words ("may", "march", "polish") are left out. */
const CAPITALIZED_WORDS: ReadonlySet<string> = new Set([
  ...`i mr mrs ms dr monday tuesday wednesday thursday friday saturday sunday
      january february april june july august september october november
      december`.split(/\s+/),
  ...LANGUAGES.map(language => language.name.toLowerCase()).filter(
    name => name !== 'polish',
  ),
]);

const PERSONAL_PRONOUN = 'i|you|we|they|he|she';
const SUBJECT = `${PERSONAL_PRONOUN}|it|there|this|that|these|those|the|a|an|my|your|his|her|our|their|(some|any|every)(one|body|thing)`;

const QUESTION_PATTERNS = [
  // "where is it", but not "when i arrive" or "what a day".
  `(who|whose|what|when|where|which|why|how)\\b(?! (${PERSONAL_PRONOUN}|a|an)\\b)`,
  `(am|is|are|was|were|does|did|has|can|could|may|shall|should|will|would)(n't)? (${SUBJECT})\\b`,
  // "do you", but not the imperatives "do it" and "have a seat".
  `(do|don't|have|haven't|can't|won't) (${PERSONAL_PRONOUN})\\b`,
].map(pattern => new RegExp(`^(excuse me |sorry |hello |hi )?${pattern}`));

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Gives pocketsphinx's bare English words capitals and final punctuation, which
 * readers expect and which decide how engines translate a question.
 */
export function formatSentence(words: string): string {
  if (words === '') return '';
  const isQuestion = QUESTION_PATTERNS.some(pattern => pattern.test(words));
  const text = words
    // The dictionary spells letters with a full stop: "gate b.", "u.s.".
    .replace(/(?<!\S)([a-z]\.)+/g, letters =>
      letters.replaceAll('.', '').toUpperCase(),
    )
    .replaceAll('.', '')
    .replace(/[a-z]+/gi, word =>
      CAPITALIZED_WORDS.has(word) ? capitalize(word) : word,
    );
  return capitalize(text) + (isQuestion ? '?' : '.');
}
