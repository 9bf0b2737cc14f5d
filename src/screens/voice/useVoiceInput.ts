import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DictationResult } from '@/audio/createDictation';
import { useRetryToast } from '@/hooks/useFailureFeedback';
import { useFeedback } from '@/hooks/useFeedback';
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

export function useVoiceInput(language: string): VoiceInput {
  const { t } = useTranslation();
  const { dictation } = useAppRuntime();
  const { showToast } = useFeedback();
  const [textByLanguage, setTextByLanguage] = useState<Record<string, string>>(
    {},
  );
  const setText = (text: string): void =>
    setTextByLanguage({ [language]: text });
  const [error, setError] = useState<unknown>(null);

  function handleResult(result: DictationResult): void {
    if (result.type === 'cancelled') return;
    setError(result.type === 'transcriptionFailed' ? result.error : null);
    if (result.type === 'transcript') setText(result.text);
    if (result.type === 'silence' || result.type === 'microphoneFailed') {
      showToast(t(`voice.${result.type}`));
    }
  }

  const retry = (): Promise<void> => dictation.retry().then(handleResult);
  useRetryToast(error, retry);

  return {
    text: textByLanguage[language] ?? '',
    error,
    setText,
    retry,
    record: () => dictation.record(language).then(handleResult),
  };
}
