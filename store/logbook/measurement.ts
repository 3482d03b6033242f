import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { timeRefusal, type TimeRefusal } from './clock';
import { courseOf } from './course';
import {
  entryOf,
  savedError,
  withLogged,
  type Blown,
  type Heat,
  type MeasuredHeat,
  type Measurement,
  type MeasurementEntry,
} from './heat';
import { accepted, refused, type Outcome } from './outcome';
import { errorOf, modelError, type Observation } from '../learning/observation';
import { byField } from '../model/by-field';
import { hotMetalOf, tonnesOf } from '../model/charge';
import { idsOf } from '../model/materials';
import type { ModelChoice } from '../model/models';
import { predictedBath } from '../model/prediction';
import {
  ALL_MEASURED,
  BATH,
  byBath,
  hasBath,
  LAB,
  type Bath,
  type Sample,
} from '../model/quantities';

type AsBlown = Pick<MeasurementEntry, 'asBlown'>;

export const blownFields = (heat: Heat): string[] => ['o2Volume', ...idsOf(heat.materials)];

export const blownValue = (blown: Blown, field: string): number =>
  field === 'o2Volume' ? blown.o2Volume : tonnesOf(blown, field);

export const blownInputs = (heat: Heat, blown: Blown) =>
  byField(blownFields(heat), (field) => blownValue(blown, field));

export const observe = (heat: Heat, sample: Sample & Bath & AsBlown): Observation => ({
  gradeName: heat.grade.code,
  materials: heat.materials,
  ...hotMetalOf(heat),
  o2Volume: (sample.asBlown ?? heat).o2Volume,
  additions: (sample.asBlown ?? heat).additions,
  ...byField(LAB, (quantity) => sample[quantity]),
  ...byBath((quantity) => sample[quantity]),
});

/**
 * Against the saved value before bias; or, under another model or if the blow left the plan, that
 * model's value on what was blown. A value that is still to come counts as no error.
 */
export function modelErrorOf(
  heat: Heat,
  sample: Sample & AsBlown,
  choice: ModelChoice = heat,
): Bath {
  const saved = { c: heat.modelC, t: heat.modelT };
  const asSaved =
    !sample.asBlown && heat.model === choice.model && isEqual(heat.calibration, choice.calibration);
  const whole = byBath((quantity) => sample[quantity] ?? saved[quantity]);
  const error = asSaved
    ? errorOf(whole, saved)
    : modelError(observe(heat, { ...sample, ...whole }), choice);
  return byBath((quantity) => (sample[quantity] === undefined ? 0 : error[quantity]));
}

/** Measured minus what the operator was shown. */
export const predictionError = (heat: MeasuredHeat): Bath =>
  errorOf(heat.measurement, predictedBath(heat));

/** All of a heat that the bias and calibration learn from. The lab's values are no part of it. */
export const taughtBy = (heat: Heat | null) =>
  heat?.measurement && !heat.spoilt ? pick(heat.measurement, 'c', 't', 'errC', 'errT') : null;

export type MeasurementRefusal = TimeRefusal | 'incomplete';

/** Records a heat's one measurement, or half of it, or its correction. */
export function measure(
  heat: Heat,
  entry: MeasurementEntry,
  now: Date,
): Outcome<Heat, MeasurementRefusal> {
  const badTime = timeRefusal(entry.takenAt, heat, now);
  if (badTime) return refused(badTime);
  if (!hasBath(entry) && (heat.measurement || (entry.c ?? entry.t) === undefined))
    return refused('incomplete');

  function complete(whole: MeasurementEntry & Bath): Measurement {
    const { measurement: before } = heat;
    const same =
      before &&
      isEqual(before.asBlown, whole.asBlown) &&
      BATH.every((quantity) => before[quantity] === whole[quantity]);
    const { c, t } = same ? savedError(before) : modelErrorOf(heat, whole);
    return { ...whole, enteredAt: before?.enteredAt ?? now.toISOString(), errC: c, errT: t };
  }
  const measured = hasBath(entry)
    ? { ...heat, pending: undefined, measurement: complete(entry) }
    : { ...heat, pending: entry };

  const earlier = entryOf(heat);
  if (!earlier) return accepted({ ...measured, events: [...heat.events, { kind: 'turndown' }] });
  // A value that arrives later changes nothing, so it is not logged.
  const known = ALL_MEASURED.filter((quantity) => earlier[quantity] !== undefined);
  const [before, after] = [earlier, entry].map((each) => ({
    ...byField([...known, 'source', 'takenAt'] as const, (field) => each[field]),
    ...blownInputs(heat, each.asBlown ?? heat),
  }));
  return accepted(withLogged(measured, before, after, 'correction', now));
}

export function observeMeasured(heat: MeasuredHeat): Observation {
  const observed = observe(heat, heat.measurement);
  const { tap, ladle, sample, expected } = courseOf(heat);
  if (!tap || !ladle) return observed;
  const { alloys, weights, weighed, steelTonnes } = tap;
  return {
    ...observed,
    tap: {
      alloys,
      weights,
      ladle,
      before: { c: sample.c ?? expected.c, mn: sample.mn },
      ...(weighed && { steelTonnes }),
    },
  };
}
