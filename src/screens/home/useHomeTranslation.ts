import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useIsInForeground } from '@/hooks/useAppStatus';
import { useDraft } from '@/hooks/useDraft';
import { useLengthLimit } from '@/hooks/useLengthLimit';
import {
  type TextTranslation,
  useTextTranslation,
} from '@/hooks/useTextTranslation';
import type { LanguagePair } from '@/text/languagePair';

export const TYPING_PAUSE_MS = 400;

export interface HomeTranslation {
  text: string;
  textTranslation: TextTranslation;
  /** The user has asked for the translation of the current text. */
  isSubmitted: boolean;
  editText(text: string): void;
  /** Replaces the text and translates it at once. */
  submitText(text: string): void;
  clearText(): void;
  leaveField(): void;
}

/** Follows `text` after a pause in typing, and at once when it is emptied. */
function usePausedText(text: string): string {
  const [pausedText, setPausedText] = useState(text);
  useEffect(() => {
    const delayMs = text === '' ? 0 : TYPING_PAUSE_MS;
    const timer = setTimeout(() => setPausedText(text), delayMs);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? text : pausedText;
}

/** Translates while the user types, and saves only text that they finished. */
export function useHomeTranslation(pair: LanguagePair): HomeTranslation {
  const [text, setText] = useDraft('home');
  const pausedText = usePausedText(text);
  const limitLength = useLengthLimit();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [blurredText, setBlurredText] = useState<string | null>(null);

  const isSubmitted = submittedText === text;
  const isFinished =
    isSubmitted || blurredText === text || !isFocused || !isInForeground;
  const textTranslation = useTextTranslation({
    text: isFinished ? text : pausedText,
    pair,
    mode: 'text',
    shouldSave: isFinished,
  });
  const { outcome, translation, saved, retry } = textTranslation;
  const isTranslated = translation?.sourceText === text.trim();

  function replaceText(newText: string): void {
    setText(newText);
    setSubmittedText(null);
    setBlurredText(null);
  }

  function clearText(): void {
    if (isTranslated) saved.saveOnce();
    replaceText('');
  }

  return {
    text,
    textTranslation,
    isSubmitted,
    clearText,
    leaveField: () => setBlurredText(text),

    editText(newText) {
      // Deleting a selection clears the field; deleting a last letter does not.
      if (newText === '' && text.length > 1) clearText();
      else replaceText(limitLength(newText));
    },

    submitText(newText) {
      const limitedText = limitLength(newText);
      setText(limitedText);
      setSubmittedText(limitedText);
      if (limitedText !== text) return;
      if (isTranslated) saved.saveAgain();
      else if (outcome.status === 'failed') retry();
    },
  };
}
