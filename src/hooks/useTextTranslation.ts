import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppRuntime } from '@/services/AppRuntime';
import type { Translation, TranslationMode } from '@/storage/historyEntry';
import type { LanguagePair } from '@/text/languagePair';
import { useIsOnline } from './useAppStatus';
import {
  type SavedTranslation,
  useSavedTranslation,
} from './useSavedTranslation';

export type TranslationOutcome =
  | { status: 'idle' | 'offline' | 'loading' }
  | { status: 'sameLanguage' }
  | { status: 'failed'; error: unknown }
  | {
      status: 'translated';
      translation: Translation;
      /** It is the previous request's, shown while the current one loads. */
      isOutdated: boolean;
    };

export interface TextTranslation {
  outcome: TranslationOutcome;
  /** The translation of the current request, once there is one. */
  translation: Translation | null;
  detectedLang: string | null;
  historyLink: SavedTranslation;
  retry(): void;
}

interface TextTranslationOptions {
  text: string;
  pair: LanguagePair;
  mode: TranslationMode;
  /** The text is final, so its translation goes into the history. */
  shouldSave: boolean;
}

/** False while the screen is covered and another one has changed its languages. */
function useIsPairCurrent({ source, target }: LanguagePair): boolean {
  const pairKey = `${source}/${target}`;
  const [focusedPairKey, setFocusedPairKey] = useState(pairKey);
  if (useIsFocused() && focusedPairKey !== pairKey) setFocusedPairKey(pairKey);
  return focusedPairKey === pairKey;
}

function useTranslationOutcome({
  text,
  pair: { source, target },
  mode,
}: TextTranslationOptions): [TranslationOutcome, retry: () => void] {
  const { api } = useAppRuntime();
  const isOnline = useIsOnline();
  const isPairCurrent = useIsPairCurrent({ source, target });
  const request = { text: text.trim(), source, target };
  const isBlank = request.text === '';

  // The key holds the request, so a slow response cannot replace a newer one.
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: ['translation', mode, request],
    async queryFn({ signal }): Promise<Translation> {
      const response = await api.translate(request, signal);
      return {
        mode,
        sourceLang: source,
        detectedLang: response.detectedLang,
        targetLang: target,
        sourceText: request.text,
        resultText: response.result,
        engine: response.engine,
        fileName: null,
        conversation: null,
      };
    },
    enabled: isOnline && isPairCurrent && !isBlank,
    placeholderData: keepPreviousData,
  });

  function getOutcome(): TranslationOutcome {
    if (isBlank) return { status: 'idle' };
    if (data && !isPlaceholderData) {
      return data.detectedLang === target
        ? { status: 'sameLanguage' }
        : { status: 'translated', translation: data, isOutdated: false };
    }
    if (!isOnline) return { status: 'offline' };
    if (error) return { status: 'failed', error };
    return data && isEditOf(data, request)
      ? { status: 'translated', translation: data, isOutdated: true }
      : { status: 'loading' };
  }

  return [getOutcome(), () => void refetch()];
}

/** Whether the request is the previous one with more or less typed at its end. */
function isEditOf(
  { sourceText, sourceLang, detectedLang, targetLang }: Translation,
  { text, source, target }: LanguagePair & { text: string },
): boolean {
  return (
    sourceLang === source &&
    targetLang === target &&
    detectedLang !== target &&
    (text.startsWith(sourceText) || sourceText.startsWith(text))
  );
}

/** Translates a text whenever it or its languages change. */
export function useTextTranslation(
  options: TextTranslationOptions,
): TextTranslation {
  const { pair, shouldSave } = options;
  const [outcome, retry] = useTranslationOutcome(options);
  const shown = outcome.status === 'translated' ? outcome : null;
  const translation = shown && !shown.isOutdated ? shown.translation : null;
  const historyLink = useSavedTranslation(shown?.translation ?? null);

  const saveTranslation = useEffectEvent(historyLink.saveOnce);
  useEffect(() => {
    if (translation && shouldSave) saveTranslation();
  }, [translation, shouldSave]);

  const detectedLang =
    outcome.status === 'sameLanguage'
      ? pair.target
      : (shown?.translation.detectedLang ?? null);
  return { outcome, translation, detectedLang, historyLink, retry };
}
