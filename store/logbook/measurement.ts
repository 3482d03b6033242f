import pick from 'lodash/pick';

import { timeRefusal, type TimeRefusal } from './clock';
import {
  LOG_LENGTH,
  type Blown,
  type ChangeLogEntry,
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
import { predictedBath } from '../model/prediction';
import { ALL_MEASURED, byBath, LAB, type Bath, type Sample } from '../model/quantities';

type AsBlown = Pick<MeasurementEntry, 'asBlown'>;

/** The oxygen and additions that really went in. */
export const blownOf = ({ o2Volume, additions }: Heat, entry: AsBlown | undefined): Blown =>
  entry?.asBlown ?? { o2Volume, additions };

export const blownFields = (heat: Heat): string[] => ['o2Volume', ...idsOf(heat.materials)];

export const blownValue = (blown: Blown, field: string): number =>
  field === 'o2Volume' ? blown.o2Volume : tonnesOf(blown, field);

export const observe = (heat: Heat, sample: Sample & Bath & AsBlown): Observation => ({
  gradeName: heat.grade.code,
  materials: heat.materials,
  ...hotMetalOf(heat),
  ...blownOf(heat, sample),
  ...pick(sample, LAB),
  ...byBath((quantity) => sample[quantity]),
});

/** Against the saved value before bias; or, if the blow left the plan, the heat's own model on it. */
export const modelErrorOf = (heat: Heat, sample: Bath & AsBlown): Bath =>
  sample.asBlown
    ? modelError(observe(heat, sample), heat)
    : errorOf(sample, { c: heat.modelC, t: heat.modelT });

/** Measured minus what the operator was shown. */
export const predictionError = (heat: MeasuredHeat): Bath =>
  errorOf(heat.measurement, predictedBath(heat));

function corrections(heat: Heat, from: Measurement, to: Measurement, at: string): ChangeLogEntry[] {
  const [before, after] = [from, to].map((entry): Record<string, number | string | null> => ({
    ...byField([...ALL_MEASURED, 'source', 'takenAt'] as const, (field) => entry[field] ?? null),
    ...byField(blownFields(heat), (field) => blownValue(blownOf(heat, entry), field)),
  }));
  return Object.keys(after)
    .filter((field) => before[field] !== after[field])
    .map((field) => ({
      at,
      field,
      from: before[field],
      to: after[field],
      reason: 'correction',
    }));
}

export type MeasurementRefusal = TimeRefusal | 'incomplete';

/** Records a heat's one measurement, or half of it, or its correction. */
export function measure(
  heat: Heat,
  entry: MeasurementEntry,
  now: Date,
): Outcome<Heat, MeasurementRefusal> {
  const earlier = heat.measurement;

  const badTime = timeRefusal(entry.takenAt, heat, now);
  if (badTime) return refused(badTime);

  const { c, t } = entry;
  if (c === undefined || t === undefined) {
    const canWait = !earlier && (c ?? t) !== undefined;
    return canWait ? accepted({ ...heat, pending: entry }) : refused('incomplete');
  }

  const at = now.toISOString();
  const error = modelErrorOf(heat, { ...entry, c, t });
  const enteredAt = earlier?.enteredAt ?? at;
  const measurement = { ...entry, c, t, enteredAt, errC: error.c, errT: error.t };
  const logged = earlier ? corrections(heat, earlier, measurement, at) : [];
  const changeLog = [...heat.changeLog, ...logged].slice(-LOG_LENGTH.changes);
  return accepted({ ...heat, pending: undefined, measurement, changeLog });
}
