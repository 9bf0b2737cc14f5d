import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ResultActions } from '@/components/ResultCard';
import { useAppRuntime } from '@/services/AppRuntime';
import type { FullScreenContent } from '@/services/uiState';
import { getSourceLanguage, type Translation } from '@/storage/historyEntry';
import { useFeedback } from './useFeedback';
import { usePlayback } from './usePlayback';
import type { HistoryLink } from './useSavedTranslation';

export function useShowFullScreen(): (content: FullScreenContent) => void {
  const { ui } = useAppRuntime();
  return fullScreenContent => {
    Keyboard.dismiss();
    ui.setState({ fullScreenContent });
    router.navigate('/full-screen');
  };
}

/** The actions of a result card. Each of them also saves the translation. */
export function useResultActions(
  translation: Translation,
  historyLink: HistoryLink,
): ResultActions {
  const { t } = useTranslation();
  const { system } = useAppRuntime().device;
  const { showToast } = useFeedback();
  const showFullScreen = useShowFullScreen();
  const { resultText, targetLang } = translation;
  const playback = usePlayback({ text: resultText, language: targetLang });

  const withSave = (action: () => unknown) => (): void => {
    historyLink.saveOnce();
    action();
  };

  return {
    isStarred: historyLink.isStarred,
    toggleStar: historyLink.toggleStar,
    playback: { ...playback, toggle: withSave(playback.toggle) },
    copy: withSave(() =>
      system.copyText(resultText).then(() => showToast(t('toasts.copied'))),
    ),
    share: withSave(() =>
      system
        .shareText(resultText)
        .catch(() => showToast(t('toasts.shareFailed'))),
    ),
    showFullScreen: withSave(() =>
      showFullScreen({
        ...translation,
        sourceLang: getSourceLanguage(translation),
      }),
    ),
  };
}
