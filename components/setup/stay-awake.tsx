import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(notify: () => void) {
  const changes = AppState.addEventListener('change', notify);
  return () => changes.remove();
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser drops the wake lock of a hidden page, so it is taken anew on each return. */
export function StayAwake() {
  const state = useSyncExternalStore(onAppStateChange, () => AppState.currentState);
  return state !== 'background' && <WakeLock />;
}
