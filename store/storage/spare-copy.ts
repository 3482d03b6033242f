// The automatic copy: the same keys and values in a second store, which no fault of the first can reach.

import attempt from 'lodash/attempt';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import isError from 'lodash/isError';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';

import { createCheckedStore, type CheckedStore } from './checked-store';
import type { KeyValueStore } from './key-value-store';
import { holdsRecords, isRootKey, parseKey } from './layout';
import { totalOf } from './page-index';
import { createQueue } from './queue';
import { readRoots } from './root';
import { SCHEMA_VERSION } from '../formats/version';
import { blankHeader } from '../logbook/header';
import type { Progress } from '../logbook/outcome';

/** In the copy while it is being written. */
const UNFINISHED = 'unfinished';

/** What is only typed changes with every key, and is not yet a record. */
const isCopied = (key: string) => parseKey(key).section !== 'draft';

function isJson(text: string): boolean {
  return !isError(attempt(JSON.parse, text));
}

/** `checked` makes the store through which all reads and writes go, the copy's own included. */
export function createSpareCopy(
  device: KeyValueStore,
  spare: KeyValueStore,
  checked: (store: KeyValueStore) => CheckedStore,
) {
  /** Written since they were last copied, in the order of their last write. */
  const changed = new Set<string>();
  /** Whether `changed` is all that the copy lacks. */
  let inStep = false;
  const inTurn = createQueue();
  let onChange = () => {};

  const main = checked({
    load: (key) => device.load(key),
    keys: () => device.keys(),
    async save(key, value) {
      await device.save(key, value);
      if (!isCopied(key)) return;
      changed.delete(key);
      changed.add(key);
      onChange();
    },
  });

  const keysInCopy = async () => without(await spare.keys(), UNFINISHED);
  const rootsIn = (store: Pick<KeyValueStore, 'load'>, keys: readonly string[]) =>
    Promise.all(keys.filter(isRootKey).map((key) => store.load(key).catch(() => null)));

  /** What is damaged or will not load never replaces what the copy has. */
  async function copy(key: string) {
    const text = await main.load(key).catch(() => undefined);
    if (text === null || (text && isJson(text))) await spare.save(key, text);
  }

  return {
    main,

    whenChanged: (listener: () => void) => (onChange = listener),

    /** Finds what the copy lacks from earlier runs. Gives the keys that have vanished from the main store. */
    compare: () =>
      inTurn(async (): Promise<string[]> => {
        const [inMain, inCopy] = [(await main.keys()).filter(isCopied), await spare.keys()];
        const sameRoot =
          compact(intersection(await rootsIn(main, inMain), await rootsIn(spare, inCopy))).length >
          0;
        const whole = sameRoot && !inCopy.includes(UNFINISHED);
        const onlyInCopy = difference(inCopy, inMain, [UNFINISHED], [...changed]);
        const due = whole
          ? difference(inMain, inCopy)
          : [...sortBy(inMain, isRootKey), ...onlyInCopy];
        due.forEach((key) => changed.add(key));
        inStep = true;
        return whole ? onlyInCopy.filter((key) => !isRootKey(key)) : [];
      }),

    /** Copies only the keys that changed, so its cost does not grow with the logbook. */
    update: (pause: () => Promise<void>) =>
      inTurn(async () => {
        if (!inStep || changed.size === 0) return;
        await spare.save(UNFINISHED, '');
        for (const key of changed) {
          changed.delete(key);
          await copy(key).catch((error: unknown) => {
            changed.add(key);
            throw error;
          });
          await pause();
        }
        await spare.save(UNFINISHED, null);
      }),

    /** Makes the main store the same as the copy: in these keys, or else in all. The roots go last, and commit it. */
    putBack: (only: string[] | undefined, progress: Progress) =>
      inTurn(async () => {
        const keys = sortBy(
          (await keysInCopy()).filter((key) => only?.includes(key) ?? true),
          isRootKey,
        );
        for (const [i, key] of keys.entries()) {
          const text = await spare.load(key);
          if (text !== null) await main.replace(key, text);
          changed.delete(key);
          await progress(i / keys.length);
        }
      }),

    keys: keysInCopy,

    remove() {
      changed.clear();
      return inTurn(async () => {
        for (const key of sortBy(await spare.keys(), (each) => !isRootKey(each)))
          await spare.save(key, null);
      });
    },
  };
}

/** What a copy holds, if that is anything which a new device does not. */
export async function describeCopy(spare: KeyValueStore) {
  const roots = await readRoots(createCheckedStore(spare, () => {}));
  const root = roots.ok ? roots.value.newest : undefined;
  if (root?.schemaVersion !== SCHEMA_VERSION) return null;
  const isBlank =
    isEqual(root.header, blankHeader(root.header.settings.language)) &&
    !(await spare.keys()).some(holdsRecords);
  return isBlank
    ? null
    : { heats: totalOf(root.tallies, {}), language: root.header.settings.language };
}
