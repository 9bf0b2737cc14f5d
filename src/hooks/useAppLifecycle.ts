import { useEffect } from 'react';
import { useAppRuntime } from '@/services/AppRuntime';
import { useTheme } from '@/theme';
import { useIsInForeground } from './useAppStatus';
import { usePhraseDownload } from './usePhraseDownload';
import { useServedLanguages } from './useServedLanguages';
import { useSetting } from './useSettings';

/** The background work that runs whichever screen is shown. */
export function useAppLifecycle(): void {
  const { connectivity, device, speechPlayer, ui } = useAppRuntime();
  const isInForeground = useIsInForeground();
  const { background } = useTheme().colors;

  useServedLanguages();
  usePhraseDownload(useSetting('targetLang'));

  useEffect(() => connectivity.start(), [connectivity]);

  useEffect(
    () =>
      device.system.subscribeToForeground(isNowInForeground =>
        ui.setState({ isInForeground: isNowInForeground }),
      ),
    [device, ui],
  );

  // The user may have installed a voice while the app was in the background.
  useEffect(() => {
    if (isInForeground) void speechPlayer.refreshVoices();
  }, [speechPlayer, isInForeground]);

  useEffect(
    () => device.display.setBackgroundColor(background),
    [device, background],
  );
}
