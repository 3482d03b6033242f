import { z } from 'zod';

import { ageFields } from './age';
import {
  additionsSchema,
  amount,
  bathFields,
  hotMetalFields,
  numberIn,
  sampleFields,
  shortText,
} from './fields';
import type { MeasuredHeat } from './heat';
import type { Settings } from './settings';
import { ladleSchema } from './tap-fields';
import type { Observation } from '../learning/observation';
import { hotMetalOf } from '../model/charge';
import { INPUT_LIMITS } from '../model/limits';

/** A heat from the plant's own log. It teaches, but never enters the list, the bias or the hit rate. */
export const pastHeatSchema = z.object({
  grade: shortText,
  ...ageFields,
  ...hotMetalFields,
  additions: additionsSchema,
  o2Volume: numberIn(INPUT_LIMITS.o2Volume),
  ...sampleFields,
  ...bathFields,
  tap: z
    .object({ weights: additionsSchema, ladle: ladleSchema, steelTonnes: amount.optional() })
    .optional(),
});

export type PastHeat = z.infer<typeof pastHeatSchema>;

/** A log has no analyses, so its heats take the plant's. */
export const observePast = (
  { grade, number, at, tap, ...heat }: PastHeat,
  { materials, alloys }: Pick<Settings, 'materials' | 'alloys'>,
): Observation => ({
  ...heat,
  materials,
  gradeName: grade,
  imported: true,
  ...(tap && { tap: { ...tap, alloys, before: { c: heat.c, mn: heat.mn } } }),
});

/** One of the device's own heats, as the plant's log would have it. */
export function asLogged(heat: MeasuredHeat): PastHeat {
  const { o2Volume, additions } = heat.measurement.asBlown ?? heat;
  const { c, t } = heat.measurement;
  return {
    grade: heat.grade.code,
    number: heat.plantNumber || undefined,
    at: heat.createdAt,
    ...hotMetalOf(heat),
    o2Volume,
    additions,
    c,
    t,
  };
}
