import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAppRuntime } from '@/services/AppRuntime';
import type { DraftName } from '@/services/uiState';

/** Sets the text of a tab's input field, from any screen. */
function useSetDraft(name: DraftName): (text: string) => void {
  const { ui } = useAppRuntime();
  return useCallback(
    text =>
      ui.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: text } })),
    [ui, name],
  );
}

/** The text of a tab's input field, which survives a change of direction. */
export function useDraft(name: DraftName): [string, (text: string) => void] {
  const text = useStore(useAppRuntime().ui, state => state.drafts[name] ?? '');
  return [text, useSetDraft(name)];
}

/** Puts a word in the dictionary's search field and has it looked up. */
export function useShowWord(): (word: string) => void {
  const setQuery = useSetDraft('dictionary');
  const setWord = useSetDraft('dictionaryWord');
  return word => {
    setQuery(word);
    setWord(word.trim());
  };
}

/** Puts a text in Home's input field and has it translated. */
export function useSubmitHomeText(): (text: string) => void {
  const setText = useSetDraft('home');
  const setSubmittedText = useSetDraft('homeSubmitted');
  return text => {
    setText(text);
    setSubmittedText(text);
  };
}
