// Copies a generation in format version 1 into the next one. It writes no root and removes nothing
// of the old data, so until its caller commits the root that it gives, nothing has changed.

import { z } from 'zod';

import { UNREADABLE, type CheckedStore } from './checked-store';
import { createHeatPages, entriesOn, pagesIn, withJournal } from './heat-pages';
import { pageOf, parseKey, sectionKey } from './layout';
import type { Opening } from './open';
import { recoverRoot } from './recover';
import { blankRoot, type Root } from './root';
import { discardAll } from './sweep';
import { typedFormsSlot } from './typed-forms';
import { SCHEMA_VERSION } from '../formats/version';
import { V1, type Version1 } from '../formats/version-1/schemas';
import {
  upgradeCalibration,
  upgradeDraft,
  upgradeHeader,
  upgradeHeat,
  upgradePastHeat,
} from '../formats/version-1/upgrade';
import { count } from '../logbook/fields';
import type { Progress } from '../logbook/outcome';

/** What is known of the old data. Without a readable root, that is only where it lies. */
type Old = Pick<Version1<'root'>, 'generation'> & Partial<Version1<'root'>>;

const keysIn = async (store: CheckedStore, generation: number) =>
  (await store.keys()).filter((key) => parseKey(key).generation === generation);

const anyPage = z
  .unknown()
  .transform((page) => z.object({ version: count }).safeParse(page).data?.version ?? 1);

/** Only the pages of version 1 do not say their version. */
export async function holdsVersion1(store: CheckedStore, generation: number): Promise<boolean> {
  for (const key of await keysIn(store, generation)) {
    if ((await store.read(key, anyPage)) === SCHEMA_VERSION) return false;
  }
  return (await keysIn(store, generation)).length > 0;
}

const oldHeatPage = V1.heatPage.transform(({ heats, calibrations }) => {
  const upgraded = calibrations.map(upgradeCalibration);
  return heats.map((heat) =>
    upgradeHeat({ ...heat, calibration: null }, upgraded[heat.calibration ?? -1] ?? null),
  );
});

/** The pages that keep their names and their places. */
const OLD_PAGES: Partial<Record<string, z.ZodType>> = {
  past: V1.pastPage.transform((heats) => heats.map(upgradePastHeat)),
  notes: V1.notePage,
};

/** Storage turned a read down. Unlike damage, that may pass. */
export class NoAnswer extends Error {}

async function copy(store: CheckedStore, old: Old, insist: boolean, progress: Progress) {
  const generation = old.generation + 1;
  const keys = await keysIn(store, old.generation);
  const keysOf = (section: string) =>
    keys.filter((key) => parseKey(key).section === section).sort();
  const leftBehind: string[] = [];

  async function read<Value>(key: string, schema: z.ZodType<Value>) {
    const value = await store.read(key, schema, async () => true);
    if (value !== UNREADABLE) return value;
    if (!insist && !(await store.answers(key))) throw new NoAnswer(key);
    if (parseKey(key).section !== 'index') leftBehind.push(key);
    return undefined;
  }

  const journal = (old.journal ?? []).map(({ number, heat }) => ({
    number,
    heat: heat && upgradeHeat(heat, heat.calibration && upgradeCalibration(heat.calibration)),
  }));
  // The index knows of a page that has vanished, which is then reported like a damaged one.
  const stored = new Set(keysOf('heats').map((key) => Number(parseKey(key).name)));
  for (const key of keysOf('index')) {
    const index = (await read(key, V1.indexPage)) ?? [];
    pagesIn(Number(parseKey(key).name)).forEach((page, i) => index[i] && stored.add(page));
  }

  async function heatsFor(page: number) {
    const heats = stored.has(page)
      ? await read(`${sectionKey(old.generation, 'heats')}/${page}`, oldHeatPage)
      : [];
    return withJournal(heats ?? [], entriesOn(page, journal));
  }
  const pages = [...stored, ...journal.map(({ number }) => pageOf(number))];
  const tallies = await createHeatPages(store, generation).fill(pages, heatsFor, (done) =>
    progress(0.9 * done),
  );

  for (const [i, key] of keys.entries()) {
    const schema = OLD_PAGES[parseKey(key).section];
    const content = schema && (await read(key, schema));
    if (content) await store.writePage(key.replace(/^\d+/, String(generation)), content);
    await progress(0.9 + (0.1 * i) / keys.length);
  }
  for (const key of keysOf('draft').reverse()) {
    const draft = await read(key, V1.draft.nullable());
    if (draft) await typedFormsSlot(store, generation).write(upgradeDraft(draft));
  }
  return { generation, tallies, leftBehind };
}

export async function upgradeStorage(
  store: CheckedStore,
  old: Old,
  { blank, now, insist, progress }: Opening,
): Promise<Root> {
  const clear = async (keys: readonly string[]) =>
    discardAll(
      store,
      keys.filter((key) => parseKey(key).generation === old.generation + 1),
      () => {},
    );
  await clear(await store.keys());
  try {
    const copied = await copy(store, old, insist, progress);
    const root = old.cover
      ? blankRoot(upgradeHeader(old.cover), copied.generation, old.sequence ?? 0)
      : await recoverRoot(store, copied.generation, blank, now);
    return { ...root, ...copied };
  } catch (error) {
    // A full disk gets its room back. If this fails too, the next attempt starts with it.
    await store
      .keys()
      .then(clear)
      .catch(() => {});
    throw error;
  }
}
