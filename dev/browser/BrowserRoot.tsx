import type { PropsWithChildren, ReactElement } from 'react';
import { I18nManager, View } from 'react-native';

/** react-native-web resolves `start` and `end` only from an ancestor's `dir`. */
export function BrowserRoot({ children }: PropsWithChildren): ReactElement {
  const props = { dir: I18nManager.isRTL ? 'rtl' : 'ltr', style: { flex: 1 } };
  return <View {...props}>{children}</View>;
}
