import type { Display } from '@/device/display';
import { getTextDirection } from '@/text/direction';
import type { TextDirection } from '@tolka/contract';
import { I18nManager } from 'react-native';

const DIRECTION_KEY = 'browser-layout-direction';

/** On a phone, a text field grows with its text, and focus draws no outline. */
const PHONE_LIKE_CSS = `
  textarea { field-sizing: content; }
  input, textarea, [tabindex="-1"] { outline: none; }
  * { scrollbar-width: none; }
`;

/** As on a phone, the device's language decides until the app forces a direction. */
function readDirection(): TextDirection {
  const forcedDirection = localStorage.getItem(DIRECTION_KEY);
  return forcedDirection === 'ltr' || forcedDirection === 'rtl'
    ? forcedDirection
    : getTextDirection(navigator.language);
}

export function createBrowserDisplay(): Display {
  const layoutDirection = readDirection();
  // React Native sets this at start-up; react-native-web leaves it undefined.
  Object.assign(I18nManager, { isRTL: layoutDirection === 'rtl' });
  const style = document.createElement('style');
  style.textContent = PHONE_LIKE_CSS;
  document.head.append(style);

  return {
    layoutDirection,
    reload: async () => location.reload(),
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
