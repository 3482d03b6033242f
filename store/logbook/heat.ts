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
  numbersIn,
  sampleFields,
} from './fields';
import { PLANT_NUMBER_LENGTH } from './plant-number';
import { practiceSchema } from './settings';
import { ladleSchema, tapSchema } from './tap-fields';
import { isOutlier } from '../learning/bias';
import { MODEL_IDS } from '../model/models';
import type { Plant } from '../model/plant';
import { byBath, type Bath } from '../model/quantities';
import { CHANGE_REASONS } from '../model/suggestions';
import { WARNINGS } from '../model/warnings';

const HIGHEST_HEAT_NUMBER = 99_999_999;

/** So that a page of heats stays readable on Android. */
export const LOG_LENGTH = { changes: 100, events: 60 };

export const SOURCES = ['sublance', 'lab'] as const;

const blownSchema = z.object({ o2Volume: amount, additions: additionsSchema });

/** What may turn out other than planned. */
export type Blown = z.infer<typeof blownSchema>;

const loggedValue = z.union([z.number(), z.enum(SOURCES), instant]).nullable();

export const changeSchema = z.object({
  at: instant,
  field: identifier,
  from: loggedValue,
  to: loggedValue,
  reason: z.enum([...CHANGE_REASONS, 'correction', 'update']),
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

const eventSchema = z.discriminatedUnion('kind', [
  /** The charge was updated. The heat holds the new prediction, and this the one before. */
  z.object({
    kind: z.literal('update'),
    at: instant,
    o2Volume: amount,
    predC: z.number(),
    predT: z.number(),
  }),
  /** An in-blow reading, or after the turndown a further sample. `counter` is the oxygen blown by then. */
  z.object({
    kind: z.literal('reading'),
    at: instant,
    ...sampleFields,
    counter: amount.optional(),
  }),
  /** What was added on a reading's advice; and a reblow or, with no oxygen, a cooling. */
  blownSchema.extend({ kind: z.enum(['followed', 'reblow']), at: instant }),
  /** The place of the measurement among the others. */
  z.object({ kind: z.literal('turndown') }),
  tapSchema.extend({ kind: z.literal('tap'), at: instant }),
  /** A later analysis of the ladle replaces an earlier one. */
  z.object({ kind: z.literal('ladle'), at: instant, analysis: ladleSchema }),
]);

export type HeatEvent = z.infer<typeof eventSchema>;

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

  /** In the order in which they happened, whatever their times say. */
  events: z.array(eventSchema).max(LOG_LENGTH.events + 1),
  /** It slopped, say, or its probe was bad, so it teaches nothing. */
  spoilt: z.boolean().optional(),
  /** On a converter's last heat of a shift: the bias in force as that shift ended. */
  closingBias: z.object(byBath(() => z.number())).optional(),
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

/** The measurement, or the half of it that there is. */
export const entryOf = ({ measurement, pending }: Heat): MeasurementEntry | undefined =>
  measurement ?? pending;

export const savedError = ({ errC, errT }: Measurement): Bath => ({ c: errC, t: errT });

export const STATUSES = ['predicted', 'measured', 'outlier', 'spoilt'] as const;

/** Calibration screens these itself, since the outlier limit would hide the offset that it seeks. */
export const TEACHING = ['measured', 'outlier'] as const;

export const WITH_MEASUREMENT = [...TEACHING, 'spoilt'] as const;

export type HeatStatus = (typeof STATUSES)[number];

export function statusOf({ measurement, spoilt }: Heat): HeatStatus {
  if (!measurement) return 'predicted';
  if (spoilt) return 'spoilt';
  return isOutlier(savedError(measurement)) ? 'outlier' : 'measured';
}

/** The bias that the heat was predicted with. */
export const biasOf = ({ biasC, biasT }: Heat): Bath => ({ c: biasC, t: biasT });

type Logged = Partial<Record<string, number | string>>;

/** Logs each value that differs. The log keeps its newest entries. */
export function withLogged(
  heat: Heat,
  before: Logged,
  after: Logged,
  reason: ChangeLogEntry['reason'],
  now: Date,
): Heat {
  const entries = Object.keys({ ...before, ...after })
    .filter((field) => before[field] !== after[field])
    .map((field) => ({
      at: now.toISOString(),
      field,
      from: before[field] ?? null,
      to: after[field] ?? null,
      reason,
    }));
  return { ...heat, changeLog: [...heat.changeLog, ...entries].slice(-LOG_LENGTH.changes) };
}
