// A language's score is the natural logarithm of its fastText probability plus
// the terms below, so 1 weighs as much as a probability 2.7 times as high.

/** Keeps a language that fastText rules out within reach of eld's verdict. */
const PROBABILITY_SMOOTHING = 0.001;
/** Multiplies the distance from eld's best score, which is between 0 and 1. */
const ELD_WEIGHT = 120;
/** eld scores 0 for a word that its n-grams miss, which is weak evidence. */
const MAX_ELD_DISTANCE = 0.1;
/** From this length, the detectors count in full against the bonuses. */
const RELIABLE_TEXT_LENGTH = 30;
const PREFERRED_LANGUAGE_BONUS = 1.5;
/** A word that gives the detectors little to go on is most often English. */
const ENGLISH_BONUS = 1;

export type Scores = ReadonlyMap<string, number>;

export interface Evidence {
  textLength: number;
  fastTextProbabilities: Scores;
  eldScores: Scores;
  /** The languages that eld knows. */
  eldLanguages: ReadonlySet<string>;
  preferredLanguages: readonly string[];
}

function getEldTerm(language: string, evidence: Evidence): number {
  const { eldScores, eldLanguages, textLength } = evidence;
  const reliability = Math.min(1, textLength / RELIABLE_TEXT_LENGTH);
  // The languages that eld lacks are rare in fastText's training data too, so
  // they get from -1 for a single letter to 1 for a sentence.
  if (!eldLanguages.has(language)) return 2 * reliability - 1;
  const bestScore = Math.max(0, ...eldScores.values());
  const distance = bestScore - (eldScores.get(language) ?? 0);
  return -ELD_WEIGHT * reliability * Math.min(distance, MAX_ELD_DISTANCE);
}

function getScore(language: string, evidence: Evidence): number {
  const { fastTextProbabilities, eldScores, preferredLanguages } = evidence;
  const probability = fastTextProbabilities.get(language) ?? 0;
  if (probability === 0 && !eldScores.has(language)) return -Number.MAX_VALUE;
  return (
    Math.log(probability + PROBABILITY_SMOOTHING) +
    getEldTerm(language, evidence) +
    (preferredLanguages.includes(language) ? PREFERRED_LANGUAGE_BONUS : 0) +
    (language === 'en' ? ENGLISH_BONUS : 0)
  );
}

export function chooseLanguage(
  candidates: readonly string[],
  evidence: Evidence,
): string | undefined {
  const [best] = candidates
    .map(language => ({ language, score: getScore(language, evidence) }))
    .sort((left, right) => right.score - left.score);
  return best?.language;
}
