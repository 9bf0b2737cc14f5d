import type { TextDirection } from '@tolka/contract';
import { reloadAppAsync } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { I18nManager } from 'react-native';

export interface Display {
  /** The direction of native views, which is fixed until a reload. */
  layoutDirection: TextDirection;
  reload(): Promise<void>;
  reloadInDirection(direction: TextDirection): Promise<void>;
  /** Returns the function that lets the screen sleep again. */
  keepAwake(tag: string): () => void;
  /** Colours the window, which shows during transitions and rotation. */
  setBackgroundColor(color: string): void;
}

export const display: Display = {
  layoutDirection: I18nManager.isRTL ? 'rtl' : 'ltr',

  reload: () => reloadAppAsync(),

  async reloadInDirection(direction) {
    // Without allowRTL(false), a right-to-left device keeps its own direction.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync();
  },

  keepAwake(tag) {
    const activation = activateKeepAwakeAsync(tag);
    // Either call rejects if the window is gone, which releases the lock too.
    return () =>
      void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  },

  setBackgroundColor: color => void setBackgroundColorAsync(color),
};
