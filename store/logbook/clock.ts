// The rules that rest on the time. An offline tablet's clock drifts and gets corrected, so a stored
// time that lies in the future blocks nothing.

import dayjs from 'dayjs';
import partition from 'lodash/partition';

import { entryOf, isMeasured, type Heat, type MeasuredHeat } from './heat';

export type TimeRefusal = 'beforeHeat' | 'inFuture';

/** Times are typed to the minute, so that is how they are compared. */
const minuteOf = (time: Date | string) => Math.floor(dayjs(time).unix() / 60);

export function timeRefusal(takenAt: Date | string, heat: Heat, now: Date): TimeRefusal | null {
  const stored = entryOf(heat)?.takenAt;
  const [taken, created, present] = [takenAt, heat.createdAt, now].map(minuteOf);
  if (stored && taken === minuteOf(stored)) return null;
  if (taken > present) return 'inFuture';
  return taken < created && created <= present ? 'beforeHeat' : null;
}

export const CORRECTION_HOURS = 24;

/** [h] No working converter's tablet lies unused for a month. Assumed. */
const LONGEST_REST_HOURS = 30 * 24;

/**
 * If the clock leapt forward after a measurement, it had been behind, and the hours run from the leap.
 * Among the `latest` heats, newest first, that shows as a month with none, or as an earlier one of a later date.
 */
export function correctableUntil(
  { number, measurement }: MeasuredHeat,
  latest: Heat[],
  now: Date,
): Date {
  const entered = dayjs(measurement.enteredAt);
  const daysLater = (heat: Heat) => dayjs(heat.createdAt).diff(entered, 'hour') > CORRECTION_HOURS;
  const [earlier, later] = partition(latest.filter(daysLater), (heat) => heat.number <= number);
  const next = dayjs(later.at(-1)?.createdAt ?? now);
  const leapt =
    latest.some((heat) => heat.number === number) &&
    (next.diff(entered, 'hour') > LONGEST_REST_HOURS ||
      earlier.some((heat) => !next.isBefore(heat.createdAt)));
  const from = leapt ? next : entered;
  return (from.isAfter(now) ? dayjs(now) : from).add(CORRECTION_HOURS, 'hour').toDate();
}

/** True once its record can no longer be changed. */
export const isClosed = (heat: Heat, latest: Heat[], now: Date): boolean =>
  isMeasured(heat) && now > correctableUntil(heat, latest, now);
