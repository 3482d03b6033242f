import { randomUUID } from 'node:crypto';

import type { Device } from '@/store/state/device';

/** A device with storage and nothing else, for running the app without its screens. */
export const headlessDevice = (storage: Device['storage']): Device => ({
  storage,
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
