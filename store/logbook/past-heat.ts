import { z } from 'zod';

import {
  additionsSchema,
  bathFields,
  hotMetalFields,
  numberIn,
  sampleFields,
  shortText,
} from './fields';
import type { Observation } from '../learning/observation';
import { INPUT_LIMITS } from '../model/limits';
import type { Material } from '../model/materials';

/** A heat from the plant's own log. It teaches, but never enters the list, the bias or the hit rate. */
export const pastHeatSchema = z.object({
  grade: shortText,
  ...hotMetalFields,
  additions: additionsSchema,
  o2Volume: numberIn(INPUT_LIMITS.o2Volume),
  ...sampleFields,
  ...bathFields,
});

export type PastHeat = z.infer<typeof pastHeatSchema>;

/** A log has no analyses, so its heats take the plant's. */
export const observePast = ({ grade, ...heat }: PastHeat, materials: Material[]): Observation => ({
  ...heat,
  materials,
  gradeName: grade,
  imported: true,
});

/** Logs number their heats in many ways, so a heat is known by its figures. */
export const fingerprint = (heat: Omit<PastHeat, 'grade'>): string =>
  [heat.hmMass, heat.o2Volume, heat.c, heat.t].join(' ');
