import { router, type Href } from 'expo-router';
import { Platform } from 'react-native';

/** Back, or to `parent` on a screen that was opened by its address. */
export function goBack(parent: Href): void {
  if (!router.canGoBack()) router.replace(parent);
  // The router would change the screen before the address, and a reload then reopens the old one.
  else if (Platform.OS === 'web') window.history.back();
  else router.back();
}
