import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

const DEBOUNCE_MS = 600;

/** Has the screen reader speak `message` once it has stopped changing. Live regions do nothing on iOS. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeoutId = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);
}
