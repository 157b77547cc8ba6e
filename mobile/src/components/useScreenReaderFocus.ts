import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';

/** Moves screen reader focus to the returned ref, `delayMs` after `enabled` becomes true. */
export function useScreenReaderFocus({ enabled, delayMs }: { enabled: boolean; delayMs: number }) {
  const ref = useRef<Text>(null);
  useEffect(() => {
    // react-native-web does not implement sendAccessibilityEvent.
    if (!enabled || Platform.OS === 'web') return;
    const timer = setTimeout(() => {
      if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
    }, delayMs);
    return () => clearTimeout(timer);
  }, [enabled, delayMs]);
  return ref;
}
