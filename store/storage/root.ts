// The root is the one key whose write commits a change. It is kept twice, so that damage to one
// copy loses nothing; an unreadable copy is left alone and the next slot takes its place.

import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import { rootKey } from './layout';
import { talliesSchema } from './page-index';
import { UNREADABLE, type Vault } from './vault';
import { SCHEMA_VERSION } from '../formats/backup/schema';
import { coverSchema, type Cover } from '../logbook/cover';
import { count } from '../logbook/fields';
import { heatSchema } from '../logbook/heat';
import { accepted, refused } from '../logbook/outcome';

export const COPIES = 2;
const SLOTS = 6;

const rootSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Rises with each commit; the highest copy is the truth. */
  sequence: count,
  generation: count,
  cover: coverSchema,
  tallies: talliesSchema,
  /** Heats that changed (null: were deleted) and may not have reached their page yet. */
  journal: z.array(z.object({ number: count, heat: heatSchema.nullable() })),
});

export type Root = z.infer<typeof rootSchema>;

const anyRootSchema = z.union([
  z.object({ schemaVersion: z.number().gt(SCHEMA_VERSION) }).transform(() => 'newer' as const),
  rootSchema,
]);

export const blankRoot = (cover: Cover, generation: number, sequence: number): Root => ({
  schemaVersion: SCHEMA_VERSION,
  sequence,
  generation,
  cover,
  tallies: {},
  journal: [],
});

export async function readRoots(vault: Vault) {
  const slots = await Promise.all(
    Array.from({ length: SLOTS }, async (_, slot) => {
      const key = rootKey(slot);
      return { key, copy: await vault.read(key, anyRootSchema) };
    }),
  );
  if (slots.some(({ copy }) => copy === 'newer')) return refused('newerVersion');

  const keysWhere = (test: (copy: unknown) => boolean) =>
    slots.filter(({ copy }) => test(copy)).map(({ key }) => key);
  const held = keysWhere((copy) => typeof copy === 'object');
  const free = keysWhere((copy) => copy === undefined);
  /** Where the root is written from now on. */
  const keys = [...held, ...free].slice(0, Math.max(COPIES, held.length));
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
