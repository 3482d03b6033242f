import chunk from 'lodash/chunk';

import type { CheckedStore } from './checked-store';
import { parseKey } from './layout';
import type { Root } from './root';
import type { Progress } from '../logbook/outcome';
import { withId } from '../model/materials';

const KEYS_AT_ONCE = 25;

/** Whether the root does not reach a key: it is of another generation, or of an import that is not listed. */
export function isStale(key: string, root: Root): boolean {
  const { generation, section, name } = parseKey(key);
  if (Number.isNaN(generation) || root.leftBehind.includes(key)) return false;
  return (
    generation !== root.generation ||
    (section === 'past' && !withId(root.header.facts.imports, name))
  );
}

export async function sweep(store: CheckedStore, root: Root, progress: Progress): Promise<void> {
  await discardAll(
    store,
    (await store.keys()).filter((key) => isStale(key, root)),
    progress,
  );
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
