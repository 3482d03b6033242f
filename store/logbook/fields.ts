// Stored records are checked for their shape. Today's input limits judge only what is typed today.

import { z } from 'zod';

import { byField } from '../model/by-field';
import type { Calibration } from '../model/calibration';
import { HOT_METAL_FIELDS } from '../model/charge';
import type { Grade } from '../model/grades';
import { INPUT_LIMITS } from '../model/limits';
import { COMPONENTS, ROLES, shareOf, withId, type Material } from '../model/materials';
import { ALL_MEASURED, byBath, MEASURED } from '../model/quantities';
import type { Range } from '../model/range';

/** No typed number is larger, and the models stay finite up to it. */
export const LARGEST_NUMBER = 1e9;

export const NAME_LENGTH = 60;

export const numberIn = ({ min, max }: Range) => z.number().min(min).max(max);

export const numbersIn = <Field extends string>(limits: Record<Field, Range>) =>
  byField(Object.keys(limits) as Field[], (field) => numberIn(limits[field]));

export const amount = numberIn({ min: 0, max: LARGEST_NUMBER });

/** An ISO 8601 time. The app writes UTC; a tool that rewrites a backup may not. */
export const instant = z.iso.datetime({ offset: true });

export const count = z.int().min(0);

/** Part of storage keys, hence the few characters. */
export const identifier = z.string().regex(/^[\w-]{1,64}$/);

export const shortText = z.string().max(NAME_LENGTH);

export const additionsSchema = z.record(identifier, amount);

export const hotMetalFields = byField(HOT_METAL_FIELDS, (field) => numberIn(INPUT_LIMITS[field]));

export const bathFields = byBath((quantity) => numberIn(MEASURED[quantity].limits));

export const sampleFields = byField(ALL_MEASURED, (quantity) =>
  numberIn(MEASURED[quantity].limits).optional(),
);

export const gradeSchema = z.object({
  code: shortText.min(1),
  ...byField(['cMin', 'cMax', 'tMin', 'tMax', 'pMax', 'sMax', 'basicityTarget'], () => amount),
  ladleDesulphurised: z.boolean().optional(),
}) satisfies z.ZodType<Grade>;

export const materialsSchema = z
  .array(
    z.object({
      id: identifier,
      name: shortText.optional(),
      role: z.enum(ROLES),
      analysis: z.partialRecord(z.enum(COMPONENTS), numberIn({ min: 0, max: 100 })),
    }),
  )
  .refine((materials) => shareOf(withId(materials, 'lime'), 'cao') > 0) satisfies z.ZodType<
  Material[]
>;

const correction = { oxygen: z.number(), heat: z.number() };

export const calibrationSchema = z.object({
  constant: z.object(correction),
  slopes: z.record(identifier, z.object({ min: z.number(), max: z.number(), ...correction })),
}) satisfies z.ZodType<Calibration>;
