import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `message` when it appears or changes. `aria-live` works only on Android. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
