import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `message`. A live region misses its first content. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
