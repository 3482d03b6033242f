import { database, DATABASE_NAME } from './browser-database';
import { newId } from './ids';
import type { Device } from '../state/device';

let claim: Promise<void> | undefined;
let thisTab: string | undefined;

export const storage: Device['storage'] = {
  load: async (key) => (await (await database()).get('values', key)) ?? null,

  async save(key, value) {
    const db = await database();
    // Strict, so that "saved" means on the disk and not in the browser's buffer.
    const transaction = db.transaction(['values', 'writer'], 'readwrite', { durability: 'strict' });
    async function write() {
      if (thisTab && thisTab !== (await transaction.objectStore('writer').get('tab'))) {
        throw new Error('Another tab has taken the logbook over');
      }
      const values = transaction.objectStore('values');
      await (value === null ? values.delete(key) : values.put(value, key));
    }
    await Promise.all([write(), transaction.done]);
  },

  keys: async () => (await (await database()).getAllKeys('values')).map(String),
};

/** After a reload, the page before holds its lock a moment longer. */
const RELOAD_MS = 400;

/** Holds the lock until this tab closes. */
function lock(onWait: () => void): Promise<void> {
  const waiting = setTimeout(onWait, RELOAD_MS);
  return new Promise<void>((granted, failed) => {
    navigator.locks.request(DATABASE_NAME, () => new Promise(() => granted())).catch(failed);
  }).finally(() => clearTimeout(waiting));
}

export const claimStorage: Device['claimStorage'] = async (onWait) => {
  // Locks need https or localhost, and a plant may well serve the app over plain http.
  if (!window.isSecureContext) {
    thisTab = newId();
    await (await database()).put('writer', thisTab, 'tab');
    return;
  }
  // An installed app gets lasting storage without a prompt; a mere tab may be asked, so it is not.
  if (window.matchMedia('(display-mode: standalone)').matches) void navigator.storage.persist();
  await (claim ??= lock(onWait));
};
