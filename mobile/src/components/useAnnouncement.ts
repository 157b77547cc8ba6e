import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` to the screen reader on mount and whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (!message) return;
    if (Platform.OS === 'ios') {
      // Without `queue`, a toast and a banner that appear together interrupt each other.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
