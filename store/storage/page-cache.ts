import type { z } from 'zod';

import { UNREADABLE, type CheckedStore } from './checked-store';

interface Options<Value> {
  /** How many values stay in memory. */
  keep: number;
  mustExist?: (place: number) => Promise<boolean>;
  /** Gives the form that the schema reads. */
  pack?: (value: Value) => unknown;
}

/** Numbered values of one kind under one prefix, the most recently used kept in memory. */
export function createPageCache<Value>(
  store: CheckedStore,
  prefix: string,
  schema: z.ZodType<Value>,
  { keep, mustExist, pack = (value) => value }: Options<Value>,
) {
  const cache = new Map<number, ReturnType<typeof peek>>();
  const peek = (place: number) =>
    store.read(`${prefix}/${place}`, schema, mustExist && (() => mustExist(place)));

  function remember(place: number, value: ReturnType<typeof peek>) {
    cache.delete(place);
    cache.set(place, value);
    for (const oldest of cache.keys()) {
      if (cache.size <= keep) break;
      cache.delete(oldest);
    }
    return value;
  }

  return {
    async read(place: number) {
      const value = await remember(place, cache.get(place) ?? peek(place));
      // The fault may pass, so the next read tries again.
      if (value === UNREADABLE) cache.delete(place);
      return value;
    },

    async write(place: number, value: Value): Promise<void> {
      await store.writePage(`${prefix}/${place}`, pack(value));
      void remember(place, Promise.resolve(value));
    },
  };
}
