/** Android cannot read a value longer than this, though it writes one. */
const READ_LIMIT = 2 * 2 ** 20;

/** Storage in memory, with the faults that real devices have. */
export function faultyStore(entries = []) {
  const data = new Map(entries);
  const store = {
    data,
    reads: [],
    writes: 0,
    /** Keys whose reads are rejected. */
    failingReads: new Set(),
    /** The size of the disk, in characters. */
    quota: Infinity,
    /** Awaited before each write. */
    delay: async () => {},
    /**
     * At write number `at`: `fail` rejects it; `cut` rejects it and all later ones, as if the power
     * went; `cutAfter` stores it first.
     */
    fault: null,

    async load(key) {
      store.reads.push(key);
      const value = data.get(key) ?? null;
      if (store.failingReads.has(key) || value?.length > READ_LIMIT) throw new Error('Row too big');
      return value;
    },

    async save(key, value) {
      await store.delay();
      const number = ++store.writes;
      const { kind, at } = store.fault ?? {};
      const refused = { fail: number === at, cut: number >= at, cutAfter: number > at }[kind];
      if (refused) throw new Error('Write failed');
      if (value === null) data.delete(key);
      else if (store.size() - (data.get(key)?.length ?? 0) + value.length > store.quota)
        throw new Error('Disk full');
      else data.set(key, value);
      if (number === at) throw new Error('Power lost');
    },

    keys: async () => [...data.keys()],
    size: () => [...data.values()].reduce((sum, value) => sum + value.length, 0),
    breakAt: (kind, nth) => (store.fault = { kind, at: store.writes + nth }),
  };
  return store;
}
