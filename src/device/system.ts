import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState, Share } from 'react-native';

/** Small services of the operating system. */
export interface System {
  appVersion: string;
  /** BCP-47 tags in the user's order of preference. */
  getPreferredLocales(): string[];
  copyText(text: string): Promise<unknown>;
  readClipboard(): Promise<string>;
  shareText(text: string): Promise<unknown>;
  openSettings(): Promise<void>;
  playHaptic(): void;
  /** Returns the unsubscriber. */
  subscribeToForeground(
    listener: (isInForeground: boolean) => void,
  ): () => void;
}

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getPreferredLocales: () => getLocales().map(locale => locale.languageTag),
  copyText: text => Clipboard.setStringAsync(text),
  readClipboard: () => Clipboard.getStringAsync(),
  shareText: message => Share.share({ message }),
  openSettings,
  playHaptic: () => void selectionAsync(),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS is 'inactive' under a permission prompt, which is not leaving.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
