import { NotStored, type CheckedStore } from './checked-store';
import { createLogbook, type Logbook } from './logbook';
import { oldestGeneration, recoverRoot } from './recover';
import { COPIES, readRoots } from './root';
import { holdsVersion1, NoAnswer, upgradeStorage } from './upgrade';
import { SCHEMA_VERSION } from '../formats/version';
import type { Header } from '../logbook/header';
import { accepted, refused, type Outcome, type Progress } from '../logbook/outcome';

export interface Opening {
  /** For a device that has none. */
  blank: Header;
  now: Date;
  /** Carry on without a key that does not answer. That loses what it held, so it is the user's choice. */
  insist: boolean;
  /** Asked where storage has no readable root. */
  hasCopy: () => Promise<boolean>;
  /** Called only if the data has to be upgraded. */
  progress: Progress;
}

export type OpenRefusal =
  | 'newerVersion'
  | 'copyFound'
  | 'storageFailed'
  | 'rootSilent'
  | 'upgradeUnread'
  | 'upgradeUnwritten';

/** Opening writes nothing, unless the data is of an earlier version. */
export async function openLogbook(
  store: CheckedStore,
  opening: Opening,
): Promise<Outcome<Logbook, OpenRefusal>> {
  const roots = await readRoots(store);
  if (!roots.ok) return roots;
  const { newest: found, ...copies } = roots.value;
  if (found?.schemaVersion === SCHEMA_VERSION) return accepted(createLogbook(store, found, copies));

  // An old root that was unreadable during the upgrade outlasts its data, and must not be believed.
  const generation = await oldestGeneration(store);
  const outlasted = found && generation > found.generation && copies.retiredKeys.length >= COPIES;
  const newest = outlasted ? undefined : found;

  if (!newest && (await opening.hasCopy())) return refused('copyFound');
  const silent = (await Promise.all(copies.retiredKeys.map(store.answers))).includes(false);
  if (!newest && silent && !opening.insist) return refused('rootSilent');
  const old = newest ?? { generation };
  if (!newest && !(await holdsVersion1(store, old.generation))) {
    const root = await recoverRoot(store, old.generation, opening.blank, opening.now);
    return accepted(createLogbook(store, root, copies));
  }

  try {
    const upgraded = await upgradeStorage(store, old, opening);
    const root = { ...upgraded, sequence: upgraded.sequence + 1 };
    for (const key of copies.keys) await store.write(key, root);
    return accepted(createLogbook(store, root, { ...copies, agreed: true }));
  } catch (error) {
    if (error instanceof NotStored) return refused('upgradeUnwritten');
    if (error instanceof NoAnswer) return refused('upgradeUnread');
    throw error;
  }
}
