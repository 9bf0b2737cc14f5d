import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DictationResult } from '@/audio/createDictation';
import { useFeedback } from '@/hooks/useFeedback';
import { useRetryToast } from '@/hooks/useRetryToast';
import { useAppRuntime } from '@/services/AppRuntime';

export interface VoiceInput {
  /** The last transcript in this language, or the user's correction of it. */
  text: string;
  /** Why the last recording could not be transcribed. */
  error: unknown;
  setText(text: string): void;
  record(): Promise<void>;
  retry(): Promise<void>;
}

const NO_INPUT: Pick<VoiceInput, 'text' | 'error'> = { text: '', error: null };

export function useVoiceInput(language: string): VoiceInput {
  const { t } = useTranslation();
  const { dictation } = useAppRuntime();
  const { showToast } = useFeedback();
  const [input, setInput] = useState({ language, ...NO_INPUT });
  const { text, error } = input.language === language ? input : NO_INPUT;
  const setText = (newText: string): void =>
    setInput({ language, text: newText, error: null });

  function handleResult(result: DictationResult): void {
    if (result.type === 'transcript') setText(result.text);
    if (result.type === 'transcriptionFailed')
      setInput({ language, text, error: result.error });
    if (result.type === 'silence' || result.type === 'microphoneFailed') {
      setText(text);
      showToast(t(`voice.${result.type}`));
    }
  }

  const retry = (): Promise<void> => dictation.retry().then(handleResult);
  useRetryToast(error, retry);

  return {
    text,
    error,
    setText,
    retry,
    record: () => dictation.record(language).then(handleResult),
  };
}
