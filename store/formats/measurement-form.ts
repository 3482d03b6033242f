import { numberProblem, parseNumber, writeNumber } from './numbers';
import { instantsAt, parseDate, parseTimeOfDay, writeDate, writeTime } from './times';
import {
  BLOWN_FIELDS,
  type BlownField,
  type Heat,
  type MeasurementEntry,
  type Source,
} from '../logbook/heat';
import { blownOf, timeRefusal, type TimeRefusal } from '../logbook/measurement';
import { accepted, refused, type Outcome } from '../logbook/outcome';
import type { Language } from '../logbook/settings';
import { byField } from '../model/charge';
import type { Bath } from '../model/grades';
import { limitOf, SAMPLE_LIMITS } from '../model/limits';

interface TypedTime {
  date: string;
  time: string;
}

/** The measurement form, as typed. */
export interface MeasurementForm extends Record<keyof Bath | BlownField, string> {
  source: Source;
  /** Null until it is edited: the time is then that of the earlier entry, or now. */
  taken: TypedTime | null;
}

export type TimeProblem = TimeRefusal | 'notADate' | 'notATime' | 'skippedByClockChange';

const earlierEntry = (heat: Heat) => heat.measurement ?? heat.pending;

export function measurementFormFor(heat: Heat, language: Language): MeasurementForm {
  const entry = earlierEntry(heat);
  const blown = blownOf(heat, entry);
  const write = (value?: number) => (value === undefined ? '' : writeNumber(value, language));
  return {
    source: entry?.source ?? 'sublance',
    c: write(entry?.c),
    t: write(entry?.t),
    taken: null,
    ...byField(BLOWN_FIELDS, (field) => write(blown[field])),
  };
}

const defaultTime = (heat: Heat, now: Date) => new Date(earlierEntry(heat)?.takenAt ?? now);

export function shownTime(form: MeasurementForm, heat: Heat, now: Date): TypedTime {
  const time = defaultTime(heat, now);
  return form.taken ?? { date: writeDate(time), time: writeTime(time) };
}

function instantsOf(taken: TypedTime): Outcome<Date[], TimeProblem> {
  const date = parseDate(taken.date);
  const time = parseTimeOfDay(taken.time);
  if (!date) return refused('notADate');
  if (!time) return refused('notATime');
  const instants = instantsAt(date, time);
  return instants.length > 0 ? accepted(instants) : refused('skippedByClockChange');
}

/** Of an hour that the clock shows twice, takes the first that the heat can have been sampled in. */
function readTime({ taken }: MeasurementForm, heat: Heat, now: Date): Outcome<Date, TimeProblem> {
  const instants = taken ? instantsOf(taken) : accepted([defaultTime(heat, now)]);
  if (!instants.ok) return instants;
  const time = instants.value.find((each) => !timeRefusal(each, heat, now)) ?? instants.value[0];
  const refusal = timeRefusal(time, heat, now);
  return refusal ? refused(refusal) : accepted(time);
}

export const blownProblem = (field: BlownField, text: string, heat: Heat) =>
  numberProblem(text, limitOf(field, heat.hmMass));

/** The entry that the form describes, or null, with each field's problem. */
export function readMeasurementForm(form: MeasurementForm, heat: Heat, now: Date) {
  // A first entry may leave one value for later; a correction may not.
  const left = (quantity: keyof Bath) => !heat.measurement && form[quantity].trim() === '';
  const problems = {
    ...byField(['c', 't'], (field) =>
      left(field) ? null : numberProblem(form[field], SAMPLE_LIMITS[field]),
    ),
    ...byField(BLOWN_FIELDS, (field) => blownProblem(field, form[field], heat)),
  };
  const time = readTime(form, heat, now);
  const timeProblem = time.ok ? null : time.refusal;
  if (!time.ok || Object.values(problems).some(Boolean) || (left('c') && left('t'))) {
    return { problems, timeProblem, entry: null };
  }

  const blown = byField(BLOWN_FIELDS, (field) => parseNumber(form[field]));
  const entry: MeasurementEntry = {
    source: form.source,
    c: left('c') ? undefined : parseNumber(form.c),
    t: left('t') ? undefined : parseNumber(form.t),
    takenAt: time.value.toISOString(),
    asBlown: BLOWN_FIELDS.some((field) => blown[field] !== heat[field]) ? blown : undefined,
  };
  return { problems, timeProblem, entry };
}
