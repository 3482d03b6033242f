import { z } from 'zod';

import { bathFields, chargeFields, inputFields } from './fields';
import type { Observation } from '../learning/observation';
import { CHARGE_FIELDS } from '../model/charge';
import { MODE_FIELDS } from '../model/heat-plan';

export const GRADE_NAME_LENGTH = 60;

/** A heat from the plant's own log. It feeds calibration and plant history, and nothing else. */
export const pastHeatSchema = z.object({
  grade: z.string().max(GRADE_NAME_LENGTH),
  ...chargeFields,
  ...inputFields(MODE_FIELDS.forecast),
  ...bathFields,
});

export const OBSERVED_FIELDS = [...CHARGE_FIELDS, 'o2Volume', 'c', 't'] as const;

export type ObservedField = (typeof OBSERVED_FIELDS)[number];

/** Logs number their heats in many ways, so a heat is known by its figures. */
export const fingerprint = (heat: Observation): string =>
  OBSERVED_FIELDS.map((field) => heat[field]).join(' ');
