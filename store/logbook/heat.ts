import { z } from 'zod';

import { VESSEL_LIMITS } from './converter';
import {
  additionsSchema,
  amount,
  bathFields,
  calibrationSchema,
  gradeSchema,
  hotMetalFields,
  identifier,
  instant,
  materialsSchema,
  numberIn,
  numbersIn,
  sampleFields,
} from './fields';
import { PLANT_NUMBER_LENGTH } from './plant-number';
import { practiceSchema } from './settings';
import { isOutlier } from '../learning/bias';
import { MODEL_IDS } from '../model/models';
import type { Plant } from '../model/plant';
import type { Bath } from '../model/quantities';
import { CHANGE_REASONS } from '../model/suggestions';
import { WARNINGS } from '../model/warnings';

const HIGHEST_HEAT_NUMBER = 99_999_999;

/** Each log keeps its newest entries, so that a page of heats stays readable on Android. */
export const LOG_LENGTH = { changes: 100, blow: 20 };

export const SOURCES = ['sublance', 'lab'] as const;

export type Source = (typeof SOURCES)[number];

const blownSchema = z.object({ o2Volume: amount, additions: additionsSchema });

/** What may turn out other than planned. */
export type Blown = z.infer<typeof blownSchema>;

const loggedValue = z.union([z.number(), z.enum(SOURCES), instant]).nullable();

export const changeSchema = z.object({
  at: instant,
  field: identifier,
  from: loggedValue,
  to: loggedValue,
  reason: z.enum([...CHANGE_REASONS, 'correction']),
});

export type ChangeLogEntry = z.infer<typeof changeSchema>;

/** A measurement as entered, which may still lack its carbon or its temperature. */
export const entrySchema = z.object({
  source: z.enum(SOURCES),
  ...sampleFields,
  takenAt: instant,
  /** Only where it differs from the plan. */
  asBlown: blownSchema.optional(),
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
  converterId: identifier,
  ...hotMetalFields,
  o2Volume: amount,
  predC: z.number(),
  predT: z.number(),
  basicity: z.number(),
  blowTimeMin: z.number(),
  slagMass: z.number(),
  warnings: z.array(z.enum(WARNINGS)).max(WARNINGS.length),
  /** Those of them that part of the model's range would not have raised. */
  quiet: z.array(z.enum(WARNINGS)).max(WARNINGS.length).optional(),
  endP: amount.optional(),
  endS: amount,
  biasC: z.number(),
  biasT: z.number(),
  /** The prediction before bias. */
  modelC: z.number(),
  modelT: z.number(),
  model: z.enum(MODEL_IDS),

  secondOpinion: z
    .object({ likelyC: z.number(), likelyT: z.number(), rangeC: range, rangeT: range })
    .optional(),

  blowLog: z.array(blowEventSchema).max(LOG_LENGTH.blow),
};

/** A heat in either mode. Storage and backups differ only in the fields passed in. */
export const heatSchemaWith = <Fields extends z.ZodRawShape>(fields: Fields) =>
  z.discriminatedUnion('mode', [
    z.object({
      ...heatFields,
      ...fields,
      targetC: amount,
      targetT: amount,
      mode: z.literal('recipe'),
    }),
    z.object({ ...heatFields, ...fields, mode: z.literal('forecast') }),
  ]);

/** A backup has these in another form. */
export const OWN_RECORDS = {
  measurement: measurementSchema.optional(),
  /** A half-filled measurement that waits for its other value. */
  pending: entrySchema.optional(),
  changeLog: z.array(changeSchema).max(LOG_LENGTH.changes),
};

export const plantSchema = practiceSchema.extend(
  numbersIn(VESSEL_LIMITS),
) satisfies z.ZodType<Plant>;

/** A heat keeps the grade, analyses and settings that it was made with, so no edit rewrites it. */
export const heatSchema = heatSchemaWith({
  ...OWN_RECORDS,
  additions: additionsSchema,
  grade: gradeSchema,
  materials: materialsSchema,
  plant: plantSchema,
  calibration: calibrationSchema.nullable(),
});

export type Heat = z.infer<typeof heatSchema>;

export type MeasuredHeat = Heat & { measurement: Measurement };

export const isMeasured = (heat: Heat): heat is MeasuredHeat => heat.measurement !== undefined;

export const savedError = ({ errC, errT }: Measurement): Bath => ({ c: errC, t: errT });

export const STATUSES = ['predicted', 'measured', 'outlier'] as const;

export const WITH_MEASUREMENT = ['measured', 'outlier'] as const;

export type HeatStatus = (typeof STATUSES)[number];

export function statusOf({ measurement }: Heat): HeatStatus {
  if (!measurement) return 'predicted';
  return isOutlier(savedError(measurement)) ? 'outlier' : 'measured';
}
