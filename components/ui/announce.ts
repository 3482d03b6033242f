import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader say the text as it changes. iOS has no live regions, so there it is announced. */
export function useLiveRegion(text: string | false | undefined, urgency: 'polite' | 'assertive') {
  useEffect(() => {
    if (!text || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: urgency === 'polite' });
  }, [text, urgency]);
  return { 'aria-live': urgency };
}
