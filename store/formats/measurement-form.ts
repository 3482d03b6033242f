import mapValues from 'lodash/mapValues';

import { numberProblem, parseNumber, writeNumber, type NumberProblem } from './numbers';
import { readTime, shownTime } from './typed-time';
import { SOURCES, type Heat, type MeasurementEntry } from '../logbook/heat';
import { blownFields, blownOf, blownValue } from '../logbook/measurement';
import type { Language } from '../logbook/settings';
import { byField } from '../model/by-field';
import { additionsOf } from '../model/charge';
import { limitOf } from '../model/limits';
import { idsOf } from '../model/materials';
import { ALL_MEASURED, LAB, MEASURED } from '../model/quantities';

/** The fields of a heat's form that have been typed in. The others show what the heat holds. */
export type FormText = Partial<Record<string, string>>;

/** The text of each field and its problem, and the entry that they describe, or null. */
export function readMeasurementForm(typed: FormText, heat: Heat, language: Language, now: Date) {
  const earlier = heat.measurement ?? heat.pending;
  const fields = blownFields(heat);
  const held = {
    ...byField(ALL_MEASURED, (quantity) => earlier?.[quantity]),
    ...byField(fields, (field) => blownValue(blownOf(heat, earlier), field)),
  };
  const text: Record<string, string> = mapValues(
    held,
    (value, field) => typed[field] ?? (value === undefined ? '' : writeNumber(value, language)),
  );
  const values = mapValues(text, parseNumber);

  // A first entry may leave one value for later; a correction may not.
  const given = ALL_MEASURED.filter(
    (quantity) =>
      (heat.measurement && !LAB.some((each) => each === quantity)) || text[quantity].trim() !== '',
  );
  const problems: Partial<Record<string, NumberProblem | null>> = {
    ...byField(given, (quantity) => numberProblem(text[quantity], MEASURED[quantity].limits)),
    ...byField(fields, (field) =>
      numberProblem(
        text[field],
        limitOf(field, { ...values, hmMass: heat.hmMass }, heat.materials),
      ),
    ),
  };
  const time = readTime(typed, heat, now);
  const source = SOURCES.find((each) => each === typed.source) ?? earlier?.source ?? 'sublance';
  const form = {
    text,
    source,
    problems,
    taken: shownTime(typed, heat, now),
    timeTyped: 'time' in typed || 'date' in typed,
    timeProblem: time.ok ? null : time.refusal,
  };
  if (!time.ok || Object.values(problems).some(Boolean) || given.length === 0)
    return { ...form, entry: null };

  const asPlanned = fields.every((field) => values[field] === blownValue(heat, field));
  const additions = additionsOf(idsOf(heat.materials), (id) => values[id]);
  const entry: MeasurementEntry = {
    source,
    ...byField(given, (quantity) => values[quantity]),
    takenAt: time.value.toISOString(),
    asBlown: asPlanned ? undefined : { o2Volume: values.o2Volume, additions },
  };
  return { ...form, entry };
}

export type MeasurementForm = ReturnType<typeof readMeasurementForm>;
