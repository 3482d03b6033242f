import { z } from 'zod';

import {
  additionsSchema,
  calibrationSchema,
  count,
  hotMetalFields,
  identifier,
  instant,
  numbersIn,
  shortText,
} from './fields';
import { tappingSchema } from './tap-fields';
import { MODEL_IDS } from '../model/models';
import { DEFAULT_VESSEL } from '../model/plant';
import { NO_CHEMISTRY, type Chemistry } from '../model/residuals';

export const VESSEL_LIMITS = { capacity: { min: 50, max: 650 }, o2Flow: { min: 100, max: 2000 } };

export const MOST_CONVERTERS = 6;

/** It has to fit the rail. */
export const CONVERTER_NAME_LENGTH = 12;

const MOST_RESETS = 500;

/** A line drawn under the heats saved so far. */
const markerSchema = z.object({ at: instant, afterNumber: count });

export type Marker = z.infer<typeof markerSchema>;

const fitSchema = z.object({
  fit: calibrationSchema,
  fittedAt: instant,
  heats: count,
  typical: z.object({ ...hotMetalFields, additions: additionsSchema }),
  /** Measurements until the next fit. */
  refitIn: count,
});

const slopeSchema = z.object({ min: z.number(), max: z.number(), slope: z.number() });

/** One vessel, with all that has been learned about it. */
export const converterSchema = z.object({
  id: identifier,
  name: shortText,
  ...numbersIn(VESSEL_LIMITS),
  /** Resets of the bias memory, oldest first. */
  resets: z.array(markerSchema).max(MOST_RESETS),
  /** Calibration and plant history learn only from what came after this. */
  restart: markerSchema.nullable(),
  /** Each model keeps its own, so that a look at the other one loses nothing. */
  calibrations: z.partialRecord(z.enum(MODEL_IDS), fitSchema),
  chemistry: z.object({
    phosphorus: z
      .object({ constant: z.number(), slag: slopeSchema, input: slopeSchema })
      .nullable(),
    sulphur: slopeSchema.extend({ constant: z.number() }).nullable(),
  }) satisfies z.ZodType<Chemistry>,
  /** Null until a ladle has been analysed. */
  tapping: tappingSchema.nullable(),
});

export type Converter = z.infer<typeof converterSchema>;

export const FIRST_CONVERTER: Converter = {
  id: 'first',
  name: 'LD1',
  ...DEFAULT_VESSEL,
  resets: [],
  restart: null,
  calibrations: {},
  chemistry: NO_CHEMISTRY,
  tapping: null,
};

export const withMemoryReset = (converter: Converter, marker: Marker): Converter => ({
  ...converter,
  resets: [...converter.resets, marker].slice(-MOST_RESETS),
});

/** "LD 2", "BOF-02" and "2" are one converter. */
export const converterKey = (name: string): string =>
  name
    .toUpperCase()
    .replace(/[\s#._-]/g, '')
    .replace(/^(LD|BOF|CONV(ERTER)?|VESSEL|FURNACE|ΜΕΤΑΛΛ[ΑΆ]ΚΤΗΣ)?(NO)?0*(?=.)/, '');
