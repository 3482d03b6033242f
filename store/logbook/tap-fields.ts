import { z } from 'zod';

import { additionsSchema, amount, count, identifier, numberIn, shortText } from './fields';
import type { Tapping } from '../learning/recoveries';
import { byField } from '../model/by-field';
import type { Range } from '../model/range';
import type { LadleAims } from '../model/tap/aims';
import { LADLE_ELEMENTS, type Alloy } from '../model/tap/alloys';

/** [%] Of any element in the ladle. */
export const LADLE_LIMITS = { min: 0, max: 5 };

/** [kg] Of one alloy in one heat. */
export const ALLOY_KG_LIMITS = { min: 0, max: 20_000 };

export const PRICE_LIMITS = { min: 0.01, max: 10_000_000 };

const analysisIn = (limits: Range) => z.partialRecord(z.enum(LADLE_ELEMENTS), numberIn(limits));

export const ladleSchema = analysisIn(LADLE_LIMITS);

export const alloysSchema = z.array(
  z.object({
    id: identifier,
    name: shortText.optional(),
    analysis: analysisIn({ min: 0, max: 100 }),
    price: numberIn(PRICE_LIMITS).optional(),
    outOfStock: z.boolean().optional(),
  }),
) satisfies z.ZodType<Alloy[]>;

export const aimsSchema = z.partialRecord(
  z.enum(LADLE_ELEMENTS),
  z.object(byField(['min', 'aim', 'max'] as const, () => numberIn(LADLE_LIMITS).optional())),
) satisfies z.ZodType<LadleAims>;

export const tappingSchema = z.object({
  recoveries: z.record(
    z.enum(LADLE_ELEMENTS),
    z.object({
      ...byField(['share', 'perOxygen', 'ofSample', 'pickUp'] as const, () => z.number()),
      byAlloy: z.record(identifier, z.number()),
      byGrade: z.array(z.object({ code: shortText, pickUp: z.number() })),
    }),
  ),
  taps: z.partialRecord(z.enum(LADLE_ELEMENTS), count),
  yieldFactor: z.number().positive(),
}) satisfies z.ZodType<Tapping>;

/** What went into the ladle, with the analyses that its alloys had. */
export const tapSchema = z.object({
  alloys: alloysSchema,
  weights: additionsSchema,
  steelTonnes: amount,
  /** The steel's weight is the operator's, and no estimate. */
  weighed: z.boolean(),
  expected: z.partialRecord(z.enum(LADLE_ELEMENTS), amount),
});

export type Tap = z.infer<typeof tapSchema>;
