import { z } from 'zod';

import {
  bathFields,
  calibrationSchema,
  chargeFields,
  identifier,
  inputFields,
  instant,
  numberIn,
} from './fields';
import { PLANT_NUMBER_LENGTH } from './plant-number';
import { plantSchema } from './settings';
import { isOutlier } from '../learning/bias';
import { ADDITIONS } from '../model/charge';
import { GRADE_CODES, type Bath } from '../model/grades';
import { MODE_FIELDS } from '../model/heat-plan';
import { MODEL_IDS } from '../model/models';
import { WARNINGS } from '../model/warnings';

const HIGHEST_HEAT_NUMBER = 99_999_999;

/** Each log keeps its newest entries, so that a page of heats stays readable on Android. */
export const LOG_LENGTH = { changes: 100, blow: 20 };

export const SOURCES = ['sublance', 'lab'] as const;

export type Source = (typeof SOURCES)[number];

/** What may turn out other than planned. */
export const BLOWN_FIELDS = ['o2Volume', ...ADDITIONS] as const;

export type BlownField = (typeof BLOWN_FIELDS)[number];

export const CORRECTABLE_FIELDS = ['c', 't', 'source', 'takenAt', ...BLOWN_FIELDS] as const;

const loggedValue = z.union([z.number(), z.enum(SOURCES), instant]);

export const changeSchema = z.object({
  at: instant,
  field: z.enum(CORRECTABLE_FIELDS),
  from: loggedValue,
  to: loggedValue,
  reason: z.enum(['basicity', 'tooHot', 'tooCold', 'correction']),
});

export type ChangeLogEntry = z.infer<typeof changeSchema>;

/** A measurement as entered, which may still lack its carbon or its temperature. */
const entrySchema = z.object({
  source: z.enum(SOURCES),
  c: bathFields.c.optional(),
  t: bathFields.t.optional(),
  takenAt: instant,
  /** Only where it differs from the plan. */
  asBlown: z.object(inputFields(BLOWN_FIELDS)).optional(),
});

export type MeasurementEntry = z.infer<typeof entrySchema>;

export const measurementSchema = entrySchema.extend({
  ...bathFields,
  /** When it was first complete; a correction does not move it. */
  enteredAt: instant,
  /** Model error: measured minus the model's value before bias, on what was blown. */
  errC: z.number(),
  errT: z.number(),
});

export type Measurement = z.infer<typeof measurementSchema>;

export const REBLOW_LIMITS = { o2Volume: { min: 0, max: 20_000 }, ore: { min: 0, max: 50 } };

const blowEventSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('reading'), at: instant, ...bathFields }),
  z.object({
    kind: z.literal('reblow'),
    at: instant,
    o2Volume: numberIn(REBLOW_LIMITS.o2Volume),
    ore: numberIn(REBLOW_LIMITS.ore),
  }),
]);

/** An in-blow reading or a reblow. Neither teaches. */
export type BlowEvent = z.infer<typeof blowEventSchema>;

const range = z.tuple([z.number(), z.number()]);

const heatFields = {
  id: identifier,
  number: z.int().min(1).max(HIGHEST_HEAT_NUMBER),
  plantNumber: z.string().max(PLANT_NUMBER_LENGTH).regex(/^.*$/),
  createdAt: instant,
  gradeCode: z.enum(GRADE_CODES),
  ...chargeFields,
  ...inputFields(MODE_FIELDS.forecast),
  predC: z.number(),
  predT: z.number(),
  basicity: z.number(),
  blowTimeMin: z.number(),
  slagMass: z.number(),
  warnings: z.array(z.enum(WARNINGS)).max(WARNINGS.length),
  biasC: z.number(),
  biasT: z.number(),
  /** The prediction before bias. */
  modelC: z.number(),
  modelT: z.number(),
  model: z.enum(MODEL_IDS),
  plant: plantSchema,
  secondOpinion: z
    .object({ likelyC: z.number(), likelyT: z.number(), rangeC: range, rangeT: range })
    .optional(),
  /** A half-filled measurement that waits for its other value. */
  pending: entrySchema.optional(),
  blowLog: z.array(blowEventSchema).max(LOG_LENGTH.blow),
};

/** A heat in either mode. Storage and backups differ only in the fields passed in. */
export const heatSchemaWith = <Fields extends z.ZodRawShape>(fields: Fields) =>
  z.discriminatedUnion('mode', [
    z.object({
      ...heatFields,
      ...fields,
      ...inputFields(MODE_FIELDS.recipe),
      mode: z.literal('recipe'),
    }),
    z.object({ ...heatFields, ...fields, mode: z.literal('forecast') }),
  ]);

/** A page keeps these inside their heat, and a backup in lists of their own. */
export const OWN_RECORDS = {
  measurement: measurementSchema.optional(),
  changeLog: z.array(changeSchema).max(LOG_LENGTH.changes),
};

export const heatSchema = heatSchemaWith({
  ...OWN_RECORDS,
  calibration: calibrationSchema.nullable(),
});

export type Heat = z.infer<typeof heatSchema>;

export type MeasuredHeat = Heat & { measurement: Measurement };

export const isMeasured = (heat: Heat): heat is MeasuredHeat => heat.measurement !== undefined;

export const savedError = ({ errC, errT }: Measurement): Bath => ({ c: errC, t: errT });

/** A heat is `predicted` until it is measured, and is then either `sound` or an `outlier`. */
export const STANDINGS = ['predicted', 'sound', 'outlier'] as const;

export type Standing = (typeof STANDINGS)[number];

export function standingOf({ measurement }: Heat): Standing {
  if (!measurement) return 'predicted';
  return isOutlier(savedError(measurement)) ? 'outlier' : 'sound';
}
