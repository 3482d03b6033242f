import { randomUUID } from 'node:crypto';

import type { Device } from '@/store/state/device';
import type { KeyValueStore } from '@/store/storage/key-value-store';

/** A device with storage and nothing else, for running the app without its screens. */
export const headlessDevice = (storage: Device['storage']): Device => ({
  storage,
  spare: memoryStore(),
  freeBytes: async () => Infinity,
  folders: null,
  hosting: null,
  claimStorage: async () => {},
  now: () => new Date(),
  newId: randomUUID,
  language: () => 'en',
  pause: async () => {},
  giveWay: async () => {},
  idle: async () => {},
  pickFile: async () => null,
  shareFile: async () => {},
  sharePdf: async () => {},
  forgetFiles: () => {},
});

export function memoryStore(data = new Map<string, string>()): KeyValueStore {
  return {
    load: async (key) => data.get(key) ?? null,
    save: async (key, value) => void (value === null ? data.delete(key) : data.set(key, value)),
    keys: async () => [...data.keys()],
  };
}
