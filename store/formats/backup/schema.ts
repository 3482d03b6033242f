import { z } from 'zod';

import { coverSchema } from '../../logbook/cover';
import { calibrationSchema, count, identifier, instant } from '../../logbook/fields';
import { changeSchema, heatSchemaWith, measurementSchema } from '../../logbook/heat';
import { pastHeatSchema } from '../../logbook/past-heat';
import { noteSchema } from '../../logbook/shift';
import { byField } from '../../model/charge';

export const BACKUP_FORMAT = 'turndown-backup';

/** Of backups and of storage alike. */
export const SCHEMA_VERSION = 1;

/** About three times what a full logbook exports. */
export const BACKUP_LIMIT_MEGABYTES = 1000;

/** One record of each of a backup's lists. */
export const RECORDS = {
  /** `calibration` is a position in `calibrations`. */
  heats: heatSchemaWith({
    calibration: count.nullable(),
    status: z.enum(['predicted', 'measured']),
  }),
  measurements: measurementSchema.extend({ heatId: identifier }),
  changeLog: changeSchema.extend({ heatId: identifier }),
  calibrations: calibrationSchema,
  pastHeats: pastHeatSchema.extend({ importId: identifier }),
  notes: noteSchema,
};

export type Collection = keyof typeof RECORDS;

export type Collections = { [Name in Collection]: z.infer<(typeof RECORDS)[Name]>[] };

export const COLLECTIONS = Object.keys(RECORDS) as Collection[];

/** A backup with its lists emptied, which is how the streaming reader leaves it. */
export const frameSchema = coverSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: instant,
  ...byField(COLLECTIONS, () => z.array(z.unknown())),
});
