import type { Display } from '@/device/display';
import type { TextDirection } from '@tolka/contract';
import type { ReactElement, ReactNode } from 'react';
import { AppRegistry, I18nManager, View } from 'react-native';

const DIRECTION_KEY = 'browser-layout-direction';

/** On a phone, a text field grows with its text and has no focus outline. */
const PHONE_LIKE_CSS = `
  textarea { field-sizing: content; }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
`;

/** Does what React Native does at start-up with the stored direction. */
function applyDirection(direction: TextDirection): void {
  Object.assign(I18nManager, { isRTL: direction === 'rtl' });
  // react-native-web resolves `start` and `end` from the `dir` prop.
  const directionProps = { dir: direction, style: { flex: 1 } };
  function DirectionRoot({ children }: { children: ReactNode }): ReactElement {
    return <View {...directionProps}>{children}</View>;
  }
  AppRegistry.setWrapperComponentProvider(() => DirectionRoot);
}

export function createBrowserDisplay(): Display {
  const layoutDirection =
    localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr';
  applyDirection(layoutDirection);
  const style = document.createElement('style');
  style.textContent = PHONE_LIKE_CSS;
  document.head.append(style);

  return {
    layoutDirection,
    async reloadInDirection(direction) {
      localStorage.setItem(DIRECTION_KEY, direction);
      location.assign('/');
      // As on a phone, nothing runs after the reload has begun.
      await new Promise(() => {});
    },
    keepAwake: () => () => {},
    setBackgroundColor(color) {
      document.body.style.backgroundColor = color;
    },
  };
}
