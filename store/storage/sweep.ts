import chunk from 'lodash/chunk';

import { parseKey } from './layout';
import type { Root } from './root';
import type { Vault } from './vault';
import type { Progress } from '../logbook/outcome';

const KEYS_AT_ONCE = 25;

/** Removes what the root does not reach: other generations, and imports that it does not list. */
export async function sweep(vault: Vault, root: Root, progress: Progress): Promise<void> {
  const imports = new Set(root.cover.imports.map(({ id }) => id));
  const stale = (await vault.keys()).filter((key) => {
    const { generation, section, name } = parseKey(key);
    if (Number.isNaN(generation)) return false;
    return generation !== root.generation || (section === 'past' && !imports.has(name));
  });
  for (const [i, keys] of chunk(stale, KEYS_AT_ONCE).entries()) {
    await Promise.all(keys.map(vault.discard));
    await progress((i * KEYS_AT_ONCE) / stale.length);
  }
}
