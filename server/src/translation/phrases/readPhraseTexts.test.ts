import { findLanguage, PHRASES } from '@tolka/contract';
import { describe, expect, it } from 'vitest';
import { parseLayout } from '../protection/layout';
import { PhraseTable } from './PhraseTable';
import { isQuestion } from './phraseText';
import { readPhraseTexts } from './readPhraseTexts';

const textsByLanguage = await readPhraseTexts();
const table = new PhraseTable(textsByLanguage);

/** Thai marks a question with a word, and Japanese with the particle か. */
const UNMARKED_QUESTION_PATTERNS: Record<string, RegExp> = {
  th: /ไหม|ไหน|อะไร|อย่างไร|เท่าไ|เมื่อไ|กี่|หรือ/,
  ja: /か。$/,
};

it('has tables for the 38 interface languages and for ca, gl and eo', () => {
  expect(textsByLanguage.size).toBe(41);
});

describe.each([...textsByLanguage])('the %s table', (language, texts) => {
  it('is named by a canonical code', () => {
    expect(findLanguage(language)?.code).toBe(language);
  });

  it('has exactly the phrases of the phrasebook', () => {
    expect(Object.keys(texts).sort()).toEqual(
      PHRASES.map(({ id }) => id).sort(),
    );
  });

  it('has one line of words for each phrase', () => {
    const phrases = Object.values(texts);

    expect(phrases.flatMap(text => parseLayout(text).lines)).toEqual(phrases);
  });

  it('keeps questions as questions, and statements as statements', () => {
    const changedPhrases = PHRASES.filter(({ id, englishText }) =>
      isQuestion(englishText)
        ? !isQuestion(texts[id]) &&
          !UNMARKED_QUESTION_PATTERNS[language]?.test(texts[id])
        : isQuestion(texts[id]),
    );

    expect(changedPhrases.map(({ id }) => texts[id])).toEqual([]);
  });

  it('finds each of its own phrases', () => {
    const unmatchedTexts = Object.values(texts).filter(
      text => table.translate(text, language, language) !== text,
    );

    expect(unmatchedTexts).toEqual([]);
  });
});
