import { AUTO_DETECT } from '@tolka/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Playback } from '@/components/SpeakButton';
import { useAppRuntime } from '@/services/AppRuntime';
import { selectVoice } from '@/services/selectVoice';
import type { Utterance } from '@/services/SpeechPlayer';
import { useFeedback } from './useFeedback';
import { useServedLanguage } from './useServedLanguages';

/** Speaks at the chosen rate, and tells the user if that is not possible. */
function useSpeak(): (utterance: Utterance) => Promise<void> {
  const { t } = useTranslation();
  const { speechPlayer, settings } = useAppRuntime();
  const { showToast } = useFeedback();
  return async utterance => {
    const { speechRate } = settings.store.getState();
    const outcome = await speechPlayer.speak(utterance, speechRate);
    if (outcome === 'noVoice') showToast(t('toasts.noVoice'));
    if (outcome === 'failed') showToast(t('toasts.playbackFailed'));
  };
}

/** Speaks only while the user has auto-speak on. */
export function useAutoSpeak(): (utterance: Utterance) => Promise<void> {
  const { settings } = useAppRuntime();
  const speak = useSpeak();
  return async utterance => {
    if (settings.store.getState().autoSpeak) await speak(utterance);
  };
}

/** The state of one Speak button. Its speech stops when the button leaves the view. */
export function usePlayback(utterance: Utterance): Playback {
  const { text, language, audioUrl } = utterance;
  const { speechPlayer } = useAppRuntime();
  const speak = useSpeak();
  const isVoiceLikely = useServedLanguage(language)?.ttsAvailable ?? true;

  const isPlaying = useStore(speechPlayer.store, () =>
    speechPlayer.isPlaying(utterance),
  );
  const voices = useStore(speechPlayer.store, state => state.voices);
  const hasVoice = voices ? !!selectVoice(voices, language) : isVoiceLikely;

  useFocusEffect(
    useCallback(
      () => () => {
        if (speechPlayer.isPlaying({ text, language })) speechPlayer.stop();
      },
      [speechPlayer, text, language],
    ),
  );

  if (isPlaying)
    return { status: 'playing', toggle: () => speechPlayer.stop() };
  return {
    status:
      hasVoice || audioUrl || language === AUTO_DETECT ? 'ready' : 'noVoice',
    toggle: () => void speak(utterance),
  };
}
