import { z } from 'zod';

import { TRAITS } from '../model/calibration';
import { byField, CHARGE_FIELDS } from '../model/charge';
import { INPUT_LIMITS, SAMPLE_LIMITS, type InputField, type Range } from '../model/limits';

/** No typed number is larger, and the models stay finite up to it. */
export const LARGEST_NUMBER = 1e9;

export const numberIn = ({ min, max }: Range) =>
  z.number().min(min).max(Math.min(max, LARGEST_NUMBER));

export const inputFields = <Field extends InputField>(fields: readonly Field[]) =>
  byField(fields, (field) => numberIn(INPUT_LIMITS[field]));

/** An ISO 8601 time. The app writes UTC; a tool that rewrites a backup may not. */
export const instant = z.iso.datetime({ offset: true });

export const count = z.int().min(0);

/** Part of storage keys, hence the few characters. */
export const identifier = z.string().regex(/^[\w-]{1,64}$/);

export const chargeFields = inputFields(CHARGE_FIELDS);

export const bathFields = { c: numberIn(SAMPLE_LIMITS.c), t: numberIn(SAMPLE_LIMITS.t) };

const perTrait = z.array(z.number()).length(TRAITS.length);
const plane = z.object({ constant: z.number(), slopes: perTrait });

export const calibrationSchema = z.object({
  low: perTrait,
  high: perTrait,
  oxygen: plane,
  heat: plane,
});
