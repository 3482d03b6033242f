import { z } from 'zod';

import { factsSchema } from '../../logbook/facts';
import { additionsSchema, amount, identifier, instant } from '../../logbook/fields';
import { headerSchema } from '../../logbook/header';
import {
  changeSchema,
  entrySchema,
  heatSchemaWith,
  measurementSchema,
  plantSchema,
} from '../../logbook/heat';
import { pastHeatSchema } from '../../logbook/past-heat';
import { settingsSchema } from '../../logbook/settings';
import { noteSchema } from '../../logbook/shift';
import { byField } from '../../model/by-field';
import type { Additions } from '../../model/charge';
import { PLACES, SHARED_LISTS } from '../shared-records';

export const BACKUP_FORMAT = 'turndown-backup';

/** About three times what a full logbook exports. */
export const BACKUP_LIMIT_MEGABYTES = 1000;

/** These stand among a heat's own fields. Any other material is under `moreAdditions`. */
const FLAT_ADDITIONS = [
  'scrap',
  'lime',
  'dolomite',
  'ore',
  'limestone',
  'rawDolomite',
  'coal',
] as const;

const flatFields = {
  ...byField(FLAT_ADDITIONS, () => amount),
  moreAdditions: additionsSchema.optional(),
};

type Flat = z.infer<z.ZodObject<typeof flatFields>>;

export function flattened<Record extends { additions: Additions }>({
  additions,
  ...record
}: Record) {
  const {
    scrap = 0,
    lime = 0,
    dolomite = 0,
    ore = 0,
    limestone = 0,
    rawDolomite = 0,
    coal = 0,
    ...more
  } = additions;
  const moreAdditions = Object.keys(more).length > 0 ? more : undefined;
  return { ...record, scrap, lime, dolomite, ore, limestone, rawDolomite, coal, moreAdditions };
}

/** Keeps the kinds of a union apart, which `Omit` alone does not. */
type Without<Union, Key extends PropertyKey> = Union extends unknown ? Omit<Union, Key> : never;

export function nested<Record extends Flat>(flat: Record) {
  const { scrap, lime, dolomite, ore, limestone, rawDolomite, coal, moreAdditions, ...record } =
    flat;
  const given = FLAT_ADDITIONS.filter((id) => flat[id] > 0);
  const additions: Additions = { ...byField(given, (id): number => flat[id]), ...moreAdditions };
  return { ...(record as Without<Record, keyof Flat>), additions };
}

const asBlown = z
  .object({ o2Volume: amount, ...flatFields })
  .transform(nested)
  .optional();

/** One record of each of a backup's lists. */
export const RECORDS = {
  heats: heatSchemaWith({
    ...flatFields,
    ...PLACES,
    plant: plantSchema,
    pending: entrySchema.extend({ asBlown }).optional(),
    status: z.enum(['predicted', 'measured']),
  }),
  measurements: measurementSchema.extend({ heatId: identifier, asBlown }),
  changeLog: changeSchema.extend({ heatId: identifier }),
  ...SHARED_LISTS,
  pastHeats: pastHeatSchema
    .omit({ additions: true })
    .extend({ ...flatFields, importId: identifier }),
  notes: noteSchema,
};

export type Collection = keyof typeof RECORDS;

/** All but the lists. */
export const frameSchema = factsSchema.extend({
  exportedAt: instant,
  settings: settingsSchema,
  converters: headerSchema.shape.converters,
});
