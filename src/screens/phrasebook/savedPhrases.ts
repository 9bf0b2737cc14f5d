import {
  type Phrase,
  PHRASE_CATEGORIES,
  type PhraseCategory,
  PHRASES,
} from '@tolka/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '@/services/AppRuntime';
import { getBatchId, PHRASE_LANGUAGE } from '@/services/downloadPhrases';
import type { Translation } from '@/storage/historyEntry';
import { normalizeForSearch } from '@/text/normalizeForSearch';

export interface TranslatedPhrase extends Phrase {
  translation: Translation;
}

export interface SavedPhrases {
  phrases: TranslatedPhrase[];
  savedCategoryCount: number;
}

/** The phrases whose translation into `target` is on the phone. */
export function useSavedPhrases(target: string): SavedPhrases {
  const batches = useStore(useAppRuntime().phraseBatches.store);
  return useMemo(() => {
    const phrases = PHRASES.flatMap(phrase => {
      const batch = batches.get(getBatchId(target, phrase.category));
      const resultText = batch?.textByPhraseId[phrase.id];
      if (!batch || !resultText) return [];
      const translation: Translation = {
        mode: 'phrase',
        sourceLang: PHRASE_LANGUAGE,
        detectedLang: null,
        targetLang: target,
        sourceText: phrase.englishText,
        resultText,
        engine: batch.engine,
        fileName: null,
        conversation: null,
      };
      return { ...phrase, translation };
    });
    const savedCategories = PHRASE_CATEGORIES.filter(category =>
      batches.has(getBatchId(target, category)),
    );
    return { phrases, savedCategoryCount: savedCategories.length };
  }, [batches, target]);
}

/** A search covers every category and both languages. */
export function filterPhrases(
  phrases: readonly TranslatedPhrase[],
  category: PhraseCategory,
  query: string,
): TranslatedPhrase[] {
  const normalizedQuery = normalizeForSearch(query.trim());
  if (!normalizedQuery) {
    return phrases.filter(phrase => phrase.category === category);
  }
  return phrases.filter(({ translation: { sourceText, resultText } }) =>
    normalizeForSearch(`${sourceText}\n${resultText}`).includes(
      normalizedQuery,
    ),
  );
}
