import { database } from './browser-database';
import { inLargePieces } from '../formats/file';
import type { Device, Folder } from '../state/device';

/** Only Chromium has these, so TypeScript's library lacks them. */
type Handle = FileSystemDirectoryHandle & {
  queryPermission: (options: typeof TO_WRITE) => Promise<PermissionState>;
};
const browser = window as { showDirectoryPicker?: (options: typeof TO_WRITE) => Promise<Handle> };

const TO_WRITE = { mode: 'readwrite' };

const folderAt = (handle: Handle): Folder => ({
  async write(name, content) {
    const file = await (await handle.getFileHandle(name, { create: true })).createWritable();
    // A failed write fails the close too, and only the close puts the file in place.
    await inLargePieces(content)((text) => void file.write(new Blob([text])).catch(() => {}));
    await file.close();
  },
});

export const folders: Device['folders'] = browser.showDirectoryPicker
  ? {
      async pick() {
        // It rejects when the user picks none.
        const handle = await browser.showDirectoryPicker?.(TO_WRITE).catch(() => null);
        if (!handle) return null;
        await database()
          .then((db) => db.put('writer', handle, 'folder'))
          .catch(() => {});
        return folderAt(handle);
      },

      async remembered() {
        const handle = (await database()
          .then((db) => db.get('writer', 'folder'))
          .catch(() => {})) as Handle | undefined;
        return handle && (await handle.queryPermission(TO_WRITE)) === 'granted'
          ? folderAt(handle)
          : null;
      },

      forget: async () => (await database()).delete('writer', 'folder'),
    }
  : null;
