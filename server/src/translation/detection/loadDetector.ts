import { findLanguage } from '@tolka/contract';
import { eld } from 'eld/medium';
import { getLIDModel } from 'fasttext.wasm.js';
import { isMistakenGalician } from './galician';
import type { DetectionRequest } from './LanguageDetector';
import { detectChineseVariant, listLanguagesByScript } from './scripts';

const MAX_SAMPLE_LENGTH = 1_000;
const MIN_FASTTEXT_PROBABILITY = 0.0001;

// A language's score is the natural logarithm of its fastText probability plus
// the terms below, so 1 weighs as much as a probability 2.7 times as high.
/** Keeps a language that fastText rules out within reach of eld's verdict. */
const PROBABILITY_SMOOTHING = 0.001;
/** Multiplies the distance from eld's best score, which is between 0 and 1. */
const ELD_WEIGHT = 60;
/** For languages that eld lacks, which are rare in fastText's training data. */
const RARE_LANGUAGE_BONUS = 1;
const PREFERRED_LANGUAGE_BONUS = 1.5;

type Scores = Map<string, number>;

/** Keys `scores` by catalogue code; of two aliases, the higher score counts. */
function convertToScores(scores: [tag: string, score: number][]): Scores {
  const ascendingScores = scores.toSorted(
    ([, left], [, right]) => left - right,
  );
  return new Map(
    ascendingScores.flatMap(([tag, score]) => {
      const language = findLanguage(tag);
      return language ? [[language.code, score]] : [];
    }),
  );
}

/** Both detectors do best on lower-case words without punctuation. */
function extractWords(text: string): string {
  return text
    .slice(0, MAX_SAMPLE_LENGTH)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}'’·-]+/gu, ' ')
    .trim();
}

/** Combines eld, the better on short text, with fastText, which knows more languages. */
export async function loadDetector(): Promise<
  (request: DetectionRequest) => string | undefined
> {
  const fastText = await (await getLIDModel()).load();
  const eldLanguages = new Set(
    Object.values(eld.info().Languages).map(tag => findLanguage(tag)?.code),
  );

  function predictWithFastText(words: string): Scores {
    const predictions = fastText.predict(words, -1, MIN_FASTTEXT_PROBABILITY);
    const scores = Array.from(
      { length: predictions.size() },
      (_item, index): [string, number] => {
        const [probability, label] = predictions.get(index);
        return [label.replace('__label__', ''), probability];
      },
    );
    // The vector lives in WebAssembly memory, which is not garbage-collected.
    predictions.delete();
    return convertToScores(scores);
  }

  function createScorer(words: string): (language: string) => number {
    const probabilities = predictWithFastText(words);
    const eldScores = convertToScores(
      Object.entries(eld.detect(words).getScores()),
    );
    const bestEldScore = Math.max(0, ...eldScores.values());
    return language => {
      const probability = probabilities.get(language);
      const eldScore = eldScores.get(language);
      if (probability === undefined && eldScore === undefined) return -Infinity;
      const eldTerm = eldLanguages.has(language)
        ? ELD_WEIGHT * ((eldScore ?? 0) - bestEldScore)
        : RARE_LANGUAGE_BONUS;
      return Math.log((probability ?? 0) + PROBABILITY_SMOOTHING) + eldTerm;
    };
  }

  return ({ text, preferredLanguages, allowedLanguages }) => {
    const words = extractWords(text);
    const getScore = createScorer(words);
    const [best] = (allowedLanguages ?? listLanguagesByScript(words))
      .map(language => ({
        language,
        score:
          getScore(language) +
          (preferredLanguages.includes(language)
            ? PREFERRED_LANGUAGE_BONUS
            : 0),
      }))
      .sort((left, right) => right.score - left.score);

    if (!best || allowedLanguages) return best?.language;
    if (best.language.startsWith('zh-')) return detectChineseVariant(words);
    return isMistakenGalician(best.language, words) ? 'gl' : best.language;
  };
}
