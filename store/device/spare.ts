import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { Device } from '../state/device';

/** iOS would send the documents to iCloud, and all data stays on the device. */
const folder = () => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'copy');

// No key has a point in it.
const fileOf = (key: string) => new File(folder(), key.replace(/\//g, '.'));

/** A file for each key. */
export const spare: Device['spare'] = {
  load: async (key) => (fileOf(key).exists ? fileOf(key).text() : null),

  async save(key, value) {
    const file = fileOf(key);
    if (value === null) return void (file.exists && file.delete());
    folder().create({ idempotent: true });
    const fresh = fileOf('half-written');
    fresh.write(value);
    await fresh.move(file, { overwrite: true });
  },

  keys: async () =>
    (folder().exists ? folder().list() : []).map(({ name }) => name.replace(/\./g, '/')),
};

export const freeBytes: Device['freeBytes'] = async () => Paths.availableDiskSpace ?? Infinity;
