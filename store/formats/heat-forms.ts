// The forms that add to a saved heat. Each gives its fields' texts and problems, and what they describe.

import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sum from 'lodash/sum';

import { numberProblem, parseNumber, writeNumber, type NumberProblem } from './numbers';
import { readTime, shownTime } from './typed-time';
import { courseOf } from '../logbook/course';
import { entryOf, SOURCES, type Blown, type Heat, type MeasurementEntry } from '../logbook/heat';
import { blownFields, blownInputs, blownValue } from '../logbook/measurement';
import type { Language } from '../logbook/settings';
import { tapOf } from '../logbook/tap';
import { ALLOY_KG_LIMITS, LADLE_LIMITS } from '../logbook/tap-fields';
import { byField } from '../model/by-field';
import { additionsOf } from '../model/charge';
import { inputsOf, planOf } from '../model/heat-plan';
import { limitOf, type Inputs } from '../model/limits';
import { idsOf } from '../model/materials';
import { round } from '../model/precision';
import { ALL_MEASURED, BATH, LAB, type Sample } from '../model/quantities';
import type { Range } from '../model/range';
import { LADLE_ELEMENTS, type Alloy, type Analysis, type LadleElement } from '../model/tap/alloys';
import { alloyMix, type MixRequest } from '../model/tap/mix';

/** The fields that have been typed in. The others show what the heat holds. */
export type FormText = Record<string, string>;

export interface Fields {
  text: Record<string, string>;
  problems: Partial<Record<string, NumberProblem>>;
}

interface Rules {
  /** Each field, with its value until it is typed in. */
  held: Inputs;
  limitOf: (field: string, values: Inputs) => Range;
  mayBeEmpty?: (field: string) => boolean;
}

function readFields(typed: FormText, language: Language, { held, limitOf, mayBeEmpty }: Rules) {
  const text = mapValues(
    held,
    (value, field) => typed[field] ?? (value === undefined ? '' : writeNumber(value, language)),
  ) as FormText;
  const given = Object.keys(text).filter(
    (field) => text[field].trim() !== '' || !mayBeEmpty?.(field),
  );
  const values = byField(given, (field) => parseNumber(text[field]));
  const problems = pickBy(
    byField(given, (field) => numberProblem(text[field], limitOf(field, values)) ?? undefined),
  );
  return { text, problems, values, valid: Object.keys(problems).length === 0 };
}

const sampleIn = (values: Inputs): Sample => pick(values, ALL_MEASURED);

const blownIn = (values: Record<string, number>, heat: Heat): Blown => ({
  o2Volume: values.o2Volume,
  additions: additionsOf(idsOf(heat.materials), (id) => values[id]),
});

const limitsOn =
  (heat: Heat): Rules['limitOf'] =>
  (field, values) =>
    limitOf(field, { hmMass: heat.hmMass, ...values }, heat.materials);

export function readMeasurementForm(typed: FormText, heat: Heat, language: Language, now: Date) {
  const earlier = entryOf(heat);
  // A first entry may leave carbon or temperature for later; a correction may not.
  const optional: string[] = heat.measurement ? LAB : ALL_MEASURED;
  const { values, valid, ...fields } = readFields(typed, language, {
    held: {
      ...byField(ALL_MEASURED, (quantity) => earlier?.[quantity]),
      ...blownInputs(heat, courseOf(heat).atTurndown),
    },
    limitOf: limitsOn(heat),
    mayBeEmpty: (field) => optional.includes(field),
  });
  const time = readTime(typed, heat, now);
  const source = SOURCES.find((each) => each === typed.source) ?? earlier?.source ?? 'sublance';
  const asPlanned = blownFields(heat).every((field) => values[field] === blownValue(heat, field));
  const entry: MeasurementEntry | null =
    valid && time.ok && BATH.some((quantity) => quantity in values)
      ? {
          source,
          ...sampleIn(values),
          takenAt: time.value.toISOString(),
          asBlown: asPlanned ? undefined : blownIn(values, heat),
        }
      : null;
  return {
    ...fields,
    source,
    entry,
    taken: shownTime(typed, heat, now),
    timeTyped: 'time' in typed || 'date' in typed,
    timeProblem: time.ok ? null : time.refusal,
  };
}

export type MeasurementForm = ReturnType<typeof readMeasurementForm>;

/** During the blow a reading may have the oxygen counter, and after it the lab's values. */
export const readingFields = (heat: Heat): string[] => [
  ...BATH,
  ...(entryOf(heat) ? LAB : ['counter']),
];

export function readReadingForm(typed: FormText, heat: Heat, language: Language) {
  const held = byField(readingFields(heat), () => undefined);
  const { values, valid, ...fields } = readFields(typed, language, {
    held,
    limitOf: limitsOn(heat),
    mayBeEmpty: () => true,
  });
  const enough = entryOf(heat) ? Object.keys(values).length > 0 : 't' in values;
  return {
    ...fields,
    reading: valid && enough ? { ...sampleIn(values), ...pick(values, 'counter') } : null,
  };
}

export function readReblowForm(typed: FormText, heat: Heat, language: Language, advised: Blown) {
  const inVessel = blownInputs(heat, courseOf(heat).total);
  const { values, valid, ...fields } = readFields(typed, language, {
    held: blownInputs(heat, advised),
    limitOf: (field) => ({
      min: 0,
      max:
        field === 'o2Volume'
          ? heat.o2Volume
          : Math.max(0, limitsOn(heat)(field, inVessel).max - inVessel[field]),
    }),
  });
  return {
    ...fields,
    amounts: valid && sum(Object.values(values)) > 0 ? blownIn(values, heat) : null,
  };
}

export function readChargeForm(typed: FormText, heat: Heat, language: Language) {
  const held = inputsOf(heat);
  const { values, valid, ...fields } = readFields(typed, language, {
    held,
    limitOf: limitsOn(heat),
  });
  return {
    ...fields,
    changed: !isEqual(values, held),
    plan: valid ? planOf(heat.grade, heat.mode, heat.materials, values) : null,
  };
}

/** Of the estimate. A weight of steel outside this is a slip. */
const STEEL_SHARE = { min: 0.4, max: 1.2 };

export const tapFields = (alloys: Alloy[]): string[] => ['steelYield', ...idsOf(alloys)];

/** A weight that is typed stands, and the others are solved around it. An emptied field is solved again. */
export function readTapForm(typed: FormText, language: Language, asked: MixRequest) {
  const { values, valid, ...fields } = readFields(typed, language, {
    held: byField(tapFields(asked.alloys), () => undefined),
    limitOf: (field) =>
      field === 'steelYield'
        ? mapValues(STEEL_SHARE, (share) => round(share * asked.steel.steelTonnes, 0))
        : ALLOY_KG_LIMITS,
    mayBeEmpty: () => true,
  });
  const { steelYield: steelTonnes = asked.steel.steelTonnes, ...fixed } = values;
  const request = { ...asked, steel: { ...asked.steel, steelTonnes }, fixed };
  const mix = valid ? alloyMix(request) : null;
  return {
    ...fields,
    request,
    advice: mix && { mix, tap: tapOf(request, mix, 'steelYield' in values) },
  };
}

/** A correction starts from the analysis on record. */
export function readLadleForm(typed: FormText, heat: Heat, language: Language) {
  const { values, valid, ...fields } = readFields(typed, language, {
    held: byField(ladleFields(heat), (element) => courseOf(heat).ladle?.[element]),
    limitOf: () => LADLE_LIMITS,
    mayBeEmpty: () => true,
  });
  const analysis: Analysis = pickBy(values);
  return { ...fields, analysis: valid && !isEmpty(analysis) ? analysis : null };
}

export const ladleFields = (heat: Heat): LadleElement[] =>
  LADLE_ELEMENTS.filter((element) => courseOf(heat).tap?.expected[element] !== undefined);
