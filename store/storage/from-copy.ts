import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import { createCheckedStore, type CheckedStore } from './checked-store';
import type { KeyValueStore } from './key-value-store';
import { holdsRecords, parseKey, rootKey } from './layout';
import { totalOf } from './page-index';
import { recoverRoot } from './recover';
import { COPIES, readRoots, type Root } from './root';
import { holdsSoundPage, isPageKey } from './spare-copy';
import { SCHEMA_VERSION } from '../formats/version';
import { blankHeader, withFacts } from '../logbook/header';
import type { Progress } from '../logbook/outcome';

// Bringing the automatic copy back.

async function rootOf(spare: KeyValueStore): Promise<Root | null> {
  const roots = await readRoots(createCheckedStore(spare, () => {}));
  return roots.ok && roots.value.newest?.schemaVersion === SCHEMA_VERSION
    ? roots.value.newest
    : null;
}

/** What a copy holds, if that is anything which a new device does not. */
export async function describeCopy(spare: KeyValueStore) {
  const root = await rootOf(spare);
  if (!root) return null;
  const { language } = root.header.settings;
  const isBlank =
    isEqual(root.header, blankHeader(language)) && !(await spare.keys()).some(holdsRecords);
  return isBlank ? null : { heats: totalOf(root.tallies, {}), language };
}

/** A sound page is never written over, since it may be the newer. Tells whether one such differs. */
export async function putBack(
  store: CheckedStore,
  spare: KeyValueStore,
  keys: readonly string[],
  progress: Progress,
): Promise<boolean> {
  let differs = false;
  for (const [i, key] of keys.entries()) {
    const text = await spare.load(key);
    if (await holdsSoundPage(store, key)) differs ||= text !== (await store.load(key));
    else if (text !== null) await store.replace(key, text);
    await progress(i / keys.length);
  }
  return differs;
}

/** For storage that has no root. The roots go last, so a restore that is cut off is offered again. */
export async function restoreWhole(
  store: CheckedStore,
  spare: KeyValueStore,
  now: Date,
  progress: Progress,
): Promise<void> {
  let root = await rootOf(spare);
  if (!root) return;
  const { generation, header } = root;
  const pages = union(await spare.keys(), await store.keys()).filter(
    (key) => isPageKey(key) && parseKey(key).generation === generation,
  );
  if (await putBack(store, spare, pages, progress)) {
    const found = await recoverRoot(store, generation, header, now);
    root = {
      ...root,
      tallies: found.tallies,
      journal: [],
      header: withFacts(header, { lastNumber: found.header.facts.lastNumber }),
    };
  }
  for (let slot = 0; slot < COPIES; slot++)
    await store.replace(rootKey(slot), JSON.stringify(root));
}
