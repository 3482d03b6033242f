import dayjs from 'dayjs';

import {
  BLOWN_FIELDS,
  CORRECTABLE_FIELDS,
  LOG_LENGTH,
  type ChangeLogEntry,
  type Heat,
  type MeasuredHeat,
  type Measurement,
  type MeasurementEntry,
} from './heat';
import { accepted, refused, type Outcome } from './outcome';
import { errorOf, modelError, type Observation } from '../learning/observation';
import { byField, HOT_METAL_FIELDS } from '../model/charge';
import type { Bath } from '../model/grades';

const CORRECTION_HOURS = 24;

type AsBlown = Pick<MeasurementEntry, 'asBlown'>;

/** The oxygen and additions that really went in. */
export const blownOf = (heat: Heat, entry: AsBlown | undefined) =>
  entry?.asBlown ?? byField(BLOWN_FIELDS, (field) => heat[field]);

export const observe = (heat: Heat, sample: Bath & AsBlown): Observation => ({
  grade: heat.gradeCode,
  ...byField(HOT_METAL_FIELDS, (field) => heat[field]),
  ...blownOf(heat, sample),
  c: sample.c,
  t: sample.t,
});

/** Against the saved value before bias; or, if the blow left the plan, the heat's own model on it. */
export const modelErrorOf = (heat: Heat, sample: Bath & AsBlown): Bath =>
  sample.asBlown
    ? modelError(observe(heat, sample), heat)
    : errorOf(sample, { c: heat.modelC, t: heat.modelT });

export const predictionOf = (heat: Heat): Bath => ({ c: heat.predC, t: heat.predT });

/** Measured minus what the operator was shown. */
export const predictionError = (heat: MeasuredHeat): Bath =>
  errorOf(heat.measurement, predictionOf(heat));

export const correctableUntil = ({ enteredAt }: Measurement): Date =>
  dayjs(enteredAt).add(CORRECTION_HOURS, 'hour').toDate();

/** True once its measurement can no longer be corrected. */
export const isClosed = ({ measurement }: Heat, now: Date): boolean =>
  measurement !== undefined && now > correctableUntil(measurement);

export type TimeRefusal = 'beforeHeat' | 'inFuture';

/** Times are typed to the minute, so that is how they are compared. */
const minuteOf = (time: Date | string) => Math.floor(dayjs(time).unix() / 60);

export function timeRefusal(takenAt: Date | string, heat: Heat, now: Date): TimeRefusal | null {
  if (minuteOf(takenAt) < minuteOf(heat.createdAt)) return 'beforeHeat';
  return minuteOf(takenAt) > minuteOf(now) ? 'inFuture' : null;
}

function corrections(heat: Heat, from: Measurement, to: Measurement, at: string): ChangeLogEntry[] {
  const before = { ...from, ...blownOf(heat, from) };
  const after = { ...to, ...blownOf(heat, to) };
  return CORRECTABLE_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    at,
    field,
    from: before[field],
    to: after[field],
    reason: 'correction',
  }));
}

export type MeasurementRefusal = TimeRefusal | 'incomplete' | 'tooLate';

/** Records a heat's one measurement, or half of it, or its correction. */
export function measure(
  heat: Heat,
  entry: MeasurementEntry,
  now: Date,
): Outcome<Heat, MeasurementRefusal> {
  const earlier = heat.measurement;
  if (isClosed(heat, now)) return refused('tooLate');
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
