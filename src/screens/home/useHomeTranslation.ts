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

/** Typing over a full selection, or deleting it, changes both ends at once. */
function isReplacement(text: string, newText: string): boolean {
  return (
    text.length > 1 && newText[0] !== text[0] && newText.at(-1) !== text.at(-1)
  );
}

/** Translates while the user types, and saves only text that they finished. */
export function useHomeTranslation(pair: LanguagePair): HomeTranslation {
  const [text, setText] = useDraft('home');
  const pausedText = usePausedText(text);
  const limitLength = useLengthLimit();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [submittedText, setSubmittedText] = useDraft('homeSubmitted');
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
  const { outcome, translation, historyLink, retry } = textTranslation;
  const isTranslated = translation?.sourceText === text.trim();

  function changeText(newText: string): void {
    setText(limitLength(newText));
    setSubmittedText('');
    setBlurredText(null);
  }

  return {
    text,
    textTranslation,
    isSubmitted,
    leaveField: () => setBlurredText(text),

    editText(newText) {
      if (isTranslated && isReplacement(text, newText)) historyLink.saveOnce();
      changeText(newText);
    },

    clearText() {
      if (isTranslated) historyLink.saveOnce();
      changeText('');
    },

    submitText(newText) {
      const limitedText = limitLength(newText);
      setText(limitedText);
      setSubmittedText(limitedText);
      if (limitedText !== text) return;
      if (isTranslated) historyLink.saveAgain();
      else if (outcome.status === 'failed') retry();
    },
  };
}
