import type { Device } from '../state/device';

const PREFIX = '/copy/';

/** Apart from IndexedDB, which a browser deletes whole when it finds it corrupt. Plain http has none. */
const cache = async () => (window.isSecureContext ? caches.open('turndown-copy') : undefined);

export const spare: Device['spare'] = {
  load: async (key) => (await (await cache())?.match(PREFIX + key))?.text() ?? null,

  async save(key, value) {
    const opened = await cache();
    await (value === null
      ? opened?.delete(PREFIX + key)
      : opened?.put(PREFIX + key, new Response(value)));
  },

  keys: async () =>
    ((await (await cache())?.keys()) ?? []).map(({ url }) =>
      new URL(url).pathname.slice(PREFIX.length),
    ),
};

export const freeBytes: Device['freeBytes'] = async () => {
  const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate?.()) ?? {};
  return quota - usage;
};
