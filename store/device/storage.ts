import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '../state/device';

export const storage: Device['storage'] = {
  load: (key) => AsyncStorage.getItem(key),
  save: (key, value) =>
    value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value),
  keys: () => AsyncStorage.getAllKeys(),
};

/** A phone runs one copy of the app. */
export const claimStorage: Device['claimStorage'] = async () => {};
