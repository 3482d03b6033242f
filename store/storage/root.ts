// The root is the one key whose write commits a change. It is kept twice, so that damage to one
// copy loses nothing; an unreadable copy is left alone and the next slot takes its place.

import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import { UNREADABLE, type CheckedStore } from './checked-store';
import { rootKey } from './layout';
import { talliesSchema } from './page-index';
import { SCHEMA_VERSION } from '../formats/version';
import { V1 } from '../formats/version-1/schemas';
import { count } from '../logbook/fields';
import { headerSchema, type Header } from '../logbook/header';
import { heatSchema } from '../logbook/heat';
import { accepted, refused } from '../logbook/outcome';

export const COPIES = 2;
const SLOTS = 6;

const rootSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Rises with each commit; the highest copy is the truth. */
  sequence: count,
  generation: count,
  header: headerSchema,
  tallies: talliesSchema,
  /** Heats that changed (null: were deleted) and may not have reached their page yet. */
  journal: z.array(z.object({ number: count, heat: heatSchema.nullable() })),
  /** Keys of an earlier format that its upgrade could not read. They stay as they are. */
  leftBehind: z.array(z.string()),
});

export type Root = z.infer<typeof rootSchema>;

const anyRootSchema = z.union([
  z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) }).transform(() => 'newer' as const),
  rootSchema,
  z.lazy(() => V1.root),
]);

export const blankRoot = (header: Header, generation: number, sequence: number): Root => ({
  schemaVersion: SCHEMA_VERSION,
  sequence,
  generation,
  header,
  tallies: {},
  journal: [],
  leftBehind: [],
});

export async function readRoots(store: CheckedStore) {
  const slots = await Promise.all(
    Array.from({ length: SLOTS }, async (_, slot) => {
      const key = rootKey(slot);
      return { key, copy: await store.read(key, anyRootSchema) };
    }),
  );
  if (slots.some(({ copy }) => copy === 'newer')) return refused('newerVersion');

  const keysWhere = (test: (copy: unknown) => boolean) =>
    slots.filter(({ copy }) => test(copy)).map(({ key }) => key);
  const held = keysWhere((copy) => typeof copy === 'object');
  const free = keysWhere((copy) => copy === undefined);
  /** Where the root is written from now on. */
  const keys = [...held, ...free].slice(0, Math.max(COPIES, held.length));
  if (keys.length === 0) store.forgetFailures();
  if (keys.length < COPIES) return refused('storageFailed');

  const roots = slots.map(({ copy }) => copy).filter((copy) => typeof copy === 'object');
  // Of equals, a later slot has stood in for an earlier one, and so was written last.
  const newest = maxBy(roots.reverse(), 'sequence');
  return accepted({
    newest,
    keys,
    retiredKeys: keysWhere((copy) => copy === UNREADABLE),
    agreed: roots.length >= COPIES && roots.every(({ sequence }) => sequence === newest?.sequence),
  });
}
