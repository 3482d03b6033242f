import { dayNear, instantsAt, parseDateNear, parseTimeOfDay, writeDate, writeTime } from './times';
import { timeRefusal, type TimeRefusal } from '../logbook/clock';
import { entryOf, type Heat } from '../logbook/heat';
import { accepted, refused, type Outcome } from '../logbook/outcome';

/** A measurement's time, as far as it has been typed. */
export interface TypedTime {
  time?: string;
  date?: string;
}

export type TimeProblem = TimeRefusal | 'notADate' | 'notATime' | 'skippedByClockChange';

const defaultTime = (heat: Heat, now: Date) => new Date(entryOf(heat)?.takenAt ?? now);

/** The time is that of the earlier entry, or now. The date follows the time. */
export function shownTime(typed: TypedTime, heat: Heat, now: Date): Required<TypedTime> {
  const usual = defaultTime(heat, now);
  const { time = writeTime(usual) } = typed;
  const timeOfDay = parseTimeOfDay(time);
  return { time, date: typed.date ?? writeDate(timeOfDay ? dayNear(timeOfDay, usual) : usual) };
}

function instantsOf(typed: TypedTime, heat: Heat, now: Date): Outcome<Date[], TimeProblem> {
  if ((typed.time ?? typed.date) === undefined) return accepted([defaultTime(heat, now)]);
  const shown = shownTime(typed, heat, now);
  const date = parseDateNear(shown.date, now);
  const time = parseTimeOfDay(shown.time);
  if (!date) return refused('notADate');
  if (!time) return refused('notATime');
  const instants = instantsAt(date, time);
  return instants.length > 0 ? accepted(instants) : refused('skippedByClockChange');
}

/** Of an hour that the clock shows twice, takes the first that the heat can have been sampled in. */
export function readTime(typed: TypedTime, heat: Heat, now: Date): Outcome<Date, TimeProblem> {
  const instants = instantsOf(typed, heat, now);
  if (!instants.ok) return instants;
  const time = instants.value.find((each) => !timeRefusal(each, heat, now)) ?? instants.value[0];
  const refusal = timeRefusal(time, heat, now);
  return refusal ? refused(refusal) : accepted(time);
}
