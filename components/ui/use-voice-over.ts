import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export function useVoiceOver(): boolean {
  const [on, setOn] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then((enabled) => enabled && setOn(true));
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setOn);
    return () => changes.remove();
  }, []);
  return on;
}
