import chunk from 'lodash/chunk';

import type { CheckedStore } from './checked-store';
import { parseKey } from './layout';
import type { Root } from './root';
import type { Progress } from '../logbook/outcome';

const KEYS_AT_ONCE = 25;

/** Removes what the root does not reach: other generations, and imports that it does not list. */
export async function sweep(store: CheckedStore, root: Root, progress: Progress): Promise<void> {
  const imports = new Set(root.header.facts.imports.map(({ id }) => id));
  const stale = (await store.keys()).filter((key) => {
    const { generation, section, name } = parseKey(key);
    if (Number.isNaN(generation) || root.leftBehind.includes(key)) return false;
    return generation !== root.generation || (section === 'past' && !imports.has(name));
  });
  await discardAll(store, stale, progress);
}

export async function discardAll(
  store: CheckedStore,
  stale: string[],
  progress: Progress,
): Promise<void> {
  for (const [i, keys] of chunk(stale, KEYS_AT_ONCE).entries()) {
    await Promise.all(keys.map(store.discard));
    await progress((i * KEYS_AT_ONCE) / stale.length);
  }
}
