// The automatic copy: the same keys and values in a second store, which no fault of the first can reach.

import compact from 'lodash/compact';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { z } from 'zod';

import { UNREADABLE, type CheckedStore } from './checked-store';
import type { KeyValueStore } from './key-value-store';
import { isRootKey, parseKey } from './layout';
import { notePageSchema } from './note-pages';
import { heatPageSchema } from './page-format';
import { blockSchema } from './page-index';
import { pastPageSchema } from './past-pages';
import { createQueue } from './queue';

/** In the copy while it is being written. */
const UNFINISHED = 'unfinished';

/** What is only typed changes with every key, and is not yet a record. */
const isCopied = (key: string) => parseKey(key).section !== 'draft';

const PAGE_SCHEMAS: Partial<Record<string, z.ZodType>> = {
  heats: heatPageSchema,
  index: blockSchema,
  past: pastPageSchema,
  notes: notePageSchema,
};

export const isPageKey = (key: string): boolean => parseKey(key).section in PAGE_SCHEMAS;

export async function holdsSoundPage(store: CheckedStore, key: string): Promise<boolean> {
  const schema = PAGE_SCHEMAS[parseKey(key).section];
  const page = schema && (await store.read(key, schema));
  return page !== undefined && page !== UNREADABLE;
}

/** `checked` makes the store through which all reads and writes go, the copy's own included. */
export function createSpareCopy(
  device: KeyValueStore,
  spare: KeyValueStore,
  checked: (store: KeyValueStore) => CheckedStore,
) {
  /** The keys that the copy lacks. One that this run has not written itself may be damaged. */
  const due = new Map<string, 'written' | 'removed' | 'found'>();
  let compared = false;
  let onChange = () => {};
  const inTurn = createQueue();

  const main = checked({
    load: (key) => device.load(key),
    keys: () => device.keys(),
    async save(key, value) {
      await device.save(key, value);
      if (!isCopied(key)) return;
      due.set(key, value === null ? 'removed' : 'written');
      onChange();
    },
  });

  const rootsIn = (store: Pick<KeyValueStore, 'load'>, keys: readonly string[]) =>
    Promise.all(keys.filter(isRootKey).map((key) => store.load(key).catch(() => null)));

  async function copy(key: string, why: ReturnType<typeof due.get>) {
    if (why === 'removed') return spare.save(key, null);
    const text = why && (await main.load(key).catch(() => null));
    const before = why === 'found' ? await spare.load(key) : null;
    if (!text || text === before) return;
    if (before === null || isRootKey(key) || (await holdsSoundPage(main, key)))
      await spare.save(key, text);
  }

  return {
    main,

    whenChanged: (listener: () => void) => (onChange = listener),

    /** Finds what the copy lacks from earlier runs. Gives the keys that have vanished from the main store. */
    compare: (isLive: (key: string) => boolean) =>
      inTurn(async (): Promise<string[]> => {
        const [inMain, inCopy] = [(await main.keys()).filter(isCopied), await spare.keys()];
        const sameRoot =
          compact(intersection(await rootsIn(main, inMain), await rootsIn(spare, inCopy))).length >
          0;
        const lacking =
          sameRoot && !inCopy.includes(UNFINISHED) ? difference(inMain, inCopy) : inMain;
        const [vanished, stale] = partition(
          difference(inCopy, inMain, [...due.keys(), UNFINISHED]),
          isLive,
        );
        difference(lacking, [...due.keys()]).forEach((key) => due.set(key, 'found'));
        stale.forEach((key) => due.set(key, 'removed'));
        compared = true;
        return vanished;
      }),

    /** Copies only the keys that changed, so its cost does not grow with the logbook. */
    update: (pause: () => Promise<void>) =>
      inTurn(async () => {
        if (!compared || due.size === 0) return;
        await spare.save(UNFINISHED, '');
        // Pages, then the roots that reach them, and only then what an older root needed.
        for (const key of sortBy([...due.keys()], (each) =>
          due.get(each) === 'removed' ? 2 : Number(isRootKey(each)),
        )) {
          const why = due.get(key);
          due.delete(key);
          await copy(key, why).catch((error: unknown) => {
            if (why && !due.has(key)) due.set(key, why);
            throw error;
          });
          await pause();
        }
        if (due.size === 0) await spare.save(UNFINISHED, null);
      }),

    remove() {
      due.clear();
      return inTurn(async () => {
        for (const key of sortBy(await spare.keys(), (each) => !isRootKey(each)))
          await spare.save(key, null);
      });
    },
  };
}
