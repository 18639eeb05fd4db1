import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

const DEBOUNCE_MS = 600;

function announceMessage(message) {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver interrupts the label of the control that was just activated.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` once it has stopped changing. Live regions do nothing on iOS. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timeoutId = setTimeout(() => announceMessage(message), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);
}
