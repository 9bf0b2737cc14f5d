import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/Button';
import { MicrophoneSlashIcon } from '@/components/icons';
import type { Notice } from '@/components/Notice';
import { useAppRuntime } from '@/services/AppRuntime';
import { useIsInForeground } from './useAppStatus';
import { usePermission } from './usePermission';

export interface MicrophoneAccess {
  isDenied: boolean;
  /** Resolves with true if the screen is still in front and may record. */
  request(): Promise<boolean>;
  describeDenial(typeInstead: Action['onPress']): Notice;
  dismissDenial(): void;
}

/**
 * The permission for a screen that records. A recording ends when the app goes
 * to the background, and is discarded when the screen is left.
 */
export function useMicrophoneAccess(): MicrophoneAccess {
  const { t } = useTranslation();
  const { device, dictation, speechPlayer } = useAppRuntime();
  const permission = usePermission(device.microphone.permission);
  const isInForeground = useIsInForeground();
  const isFocused = useIsFocused();
  const isFocusedRef = useRef(false);

  useEffect(() => {
    if (!isInForeground) dictation.stop();
  }, [dictation, isInForeground]);

  useEffect(() => {
    if (!isFocused) return;
    isFocusedRef.current = true;
    return () => {
      isFocusedRef.current = false;
      dictation.cancel();
    };
  }, [dictation, isFocused]);

  return {
    isDenied: permission.status === 'denied',
    dismissDenial: permission.dismissDenial,

    async request() {
      speechPlayer.stop();
      // A request can pause the app on Android, which would end the recording.
      const isGranted =
        permission.status === 'granted' || (await permission.request());
      return isGranted && isFocusedRef.current;
    },

    describeDenial: typeInstead => ({
      icon: MicrophoneSlashIcon,
      title: t('voice.permissionTitle'),
      message: t('voice.permissionMessage'),
      actions: [
        {
          label: t('actions.openSettings'),
          onPress: device.system.openSettings,
        },
        { label: t('actions.typeInstead'), onPress: typeInstead },
      ],
    }),
  };
}
