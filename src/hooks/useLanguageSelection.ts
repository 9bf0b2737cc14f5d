import { AUTO_DETECT } from '@tolka/contract';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { useAppRuntime } from '@/services/AppRuntime';
import type { LanguageRequest } from '@/services/uiState';
import {
  changeSource,
  changeTarget,
  getCounterpartLanguage,
  type LanguagePair,
} from '@/text/languagePair';
import { useSetting, useUpdateSettings } from './useSettings';

export interface LanguageSelection {
  pair: LanguagePair;
  setPair(pair: LanguagePair): void;
  chooseSource(): void;
  chooseTarget(): void;
}

export interface SpokenLanguageSelection extends LanguageSelection {
  /** False while `pair.source` is only a suggestion. */
  isSourceChosen: boolean;
}

export function useLanguagePicker(): (request: LanguageRequest) => void {
  const { ui } = useAppRuntime();
  return languageRequest => {
    Keyboard.dismiss();
    ui.setState({ languageRequest });
    router.navigate('/languages');
  };
}

/** Adds the actions that open the picker to a pair that the caller holds. */
export function useLanguageSelection(
  pair: LanguagePair,
  setPair: (pair: LanguagePair) => void,
  sourceRole: LanguageRequest['role'] = 'source',
): LanguageSelection {
  const openPicker = useLanguagePicker();
  return {
    pair,
    setPair,
    chooseSource: () =>
      openPicker({
        role: sourceRole,
        selectedCode: pair.source,
        onSelect: code => setPair(changeSource(pair, code)),
      }),
    chooseTarget: () =>
      openPicker({
        role: sourceRole === 'conversation' ? sourceRole : 'target',
        selectedCode: pair.target,
        onSelect: code => setPair(changeTarget(pair, code)),
      }),
  };
}

/** The remembered pair, for text, photos and documents. */
export function useWrittenLanguages(): LanguageSelection {
  const updateSettings = useUpdateSettings();
  return useLanguageSelection(
    { source: useSetting('sourceLang'), target: useSetting('targetLang') },
    ({ source, target }) =>
      updateSettings({ sourceLang: source, targetLang: target }),
  );
}

/**
 * The remembered pair for speech, which cannot be detected. While the source is
 * Detect, the spoken language takes its position, and Detect stays selected.
 */
export function useSpokenLanguages(
  role: 'spoken' | 'conversation',
): SpokenLanguageSelection {
  const updateSettings = useUpdateSettings();
  const sourceLang = useSetting('sourceLang');
  const spokenLang = useSetting('spokenLang');
  const uiLang = useSetting('uiLang');
  const target = useSetting('targetLang');

  const isDetecting = sourceLang === AUTO_DETECT;
  const chosenSource = isDetecting ? spokenLang : sourceLang;
  const source =
    [chosenSource, uiLang].find(code => code && code !== target) ??
    getCounterpartLanguage(target);

  const selection = useLanguageSelection(
    { source, target },
    pair =>
      updateSettings({
        spokenLang: pair.source,
        sourceLang: isDetecting ? AUTO_DETECT : pair.source,
        targetLang: pair.target,
      }),
    role,
  );
  return { ...selection, isSourceChosen: source === chosenSource };
}
