import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { numberProblem, parseNumber, writeNumber } from './numbers';
import { identifier, shortText } from '../logbook/fields';
import { changeSchema, LOG_LENGTH, type Heat } from '../logbook/heat';
import { nextPlantNumber } from '../logbook/plant-number';
import {
  gradeNamed,
  materialsInUse,
  shownGrades,
  type Language,
  type Settings,
} from '../logbook/settings';
import { byField } from '../model/by-field';
import { fieldOf, type Charge } from '../model/charge';
import { gradeWindow, windowMiddle, type Grade } from '../model/grades';
import { chargeFields, MODES, planFields, planOf, targetOf, type Mode } from '../model/heat-plan';
import { invalidFields, limitOf } from '../model/limits';
import { withId } from '../model/materials';
import type { Conditions } from '../model/models';
import type { Bath } from '../model/quantities';
import type { Change, SuggestionKind } from '../model/suggestions';
import { TYPICAL_GRADE, typicalHeat } from '../model/typical-heat';

/** The setup form. Numbers stay as they were typed. */
export const draftSchema = z.object({
  /** Becomes the heat's id, which is how saving one draft twice makes one heat. */
  id: identifier,
  /** Until it is, the draft follows the last heat and is not stored. */
  edited: z.boolean(),
  gradeCode: shortText,
  mode: z.enum(MODES),
  text: z.record(identifier, z.string()),
  /** The oxygen is the operator's own, so no recipe replaces it. */
  oxygenTyped: z.boolean(),
  plantNumber: z.string(),
  scrapCharged: z.boolean(),
  /** Where the starting values came from, and those that are still untouched. */
  origin: z.enum(['lastHeat', 'typical']),
  carried: z.array(identifier),
  changeLog: z.array(changeSchema),
});

export type Draft = z.infer<typeof draftSchema>;

/** No order is given until one is typed. A material that was switched on after the draft began has none. */
export const textIn = (draft: Draft, field: string): string =>
  draft.text[field] ?? (field === 'tapWeight' ? '' : '0');

export const draftGrade = ({ gradeCode }: Pick<Draft, 'gradeCode'>, settings: Settings): Grade =>
  gradeNamed(settings, gradeCode) ?? shownGrades(settings)[0];

const targetTexts = ({ c, t }: Bath, language: Language) => ({
  targetC: writeNumber(c, language),
  targetT: writeNumber(t, language),
});

/** Starts from the converter's last heat, without what was added to trim that one's temperature. */
export function newDraft(
  id: string,
  last: Heat | undefined,
  settings: Settings,
  conditions: Conditions,
  usual?: Omit<Charge, 'materials'>,
): Draft {
  const materials = materialsInUse(settings);
  const grades = shownGrades(settings);
  const wanted = last?.grade.code ?? settings.ownGrades.at(0)?.code ?? TYPICAL_GRADE;
  const grade = grades.find(({ code }) => code === wanted) ?? grades[0];
  const start = last ?? typicalHeat(grade, materials, conditions, usual);
  const trims = (field: string) =>
    withId(materials, field)?.role === 'coolant' || field === settings.practice.fuel;
  const values = {
    ...byField(chargeFields(materials), (field) => (trims(field) ? 0 : fieldOf(start, field))),
    o2Volume: start.o2Volume,
  };
  const target = isEqual(gradeWindow(grade), gradeWindow(start.grade))
    ? targetOf(start)
    : windowMiddle(grade);
  return {
    id,
    edited: false,
    gradeCode: grade.code,
    mode: start.mode,
    text: {
      ...mapValues(values, (value) => writeNumber(value, settings.language)),
      ...targetTexts(target, settings.language),
    },
    oxygenTyped: false,
    plantNumber: nextPlantNumber(last?.plantNumber ?? ''),
    scrapCharged: false,
    origin: last ? 'lastHeat' : 'typical',
    carried: Object.keys(pickBy(values)),
    changeLog: [],
  };
}

export type DraftEdit =
  | { type: 'text'; field: string; edit: (text: string) => string }
  | { type: 'plantNumber'; plantNumber: string }
  | { type: 'scrapCharged'; scrapCharged: boolean }
  | { type: 'grade'; grade: Grade }
  | { type: 'mode'; mode: Mode; oxygenOf: (draft: Draft) => number | undefined }
  | { type: 'apply'; kind: SuggestionKind; changes: Change[]; at: string };

const withText = (draft: Draft, field: string, text: string): Draft => ({
  ...draft,
  text: { ...draft.text, [field]: text },
  carried: draft.carried.filter((carried) => carried !== field),
});

export function draftReducer(before: Draft, edit: DraftEdit, language: Language): Draft {
  const draft = { ...before, edited: true };
  switch (edit.type) {
    case 'text':
      return {
        ...withText(draft, edit.field, edit.edit(textIn(draft, edit.field))),
        oxygenTyped: draft.oxygenTyped || edit.field === 'o2Volume',
        // Advice that is typed over was not followed.
        changeLog: draft.changeLog.filter(({ field }) => field !== edit.field),
      };
    case 'plantNumber':
      return { ...draft, plantNumber: edit.plantNumber };
    case 'scrapCharged':
      return { ...draft, scrapCharged: edit.scrapCharged };
    case 'grade': {
      if (edit.grade.code === draft.gradeCode) return draft;
      const text = { ...draft.text, ...targetTexts(windowMiddle(edit.grade), language) };
      return { ...draft, gradeCode: edit.grade.code, text };
    }
    case 'mode': {
      const carries = edit.mode === 'forecast' && draft.mode === 'recipe' && !draft.oxygenTyped;
      const volume = carries && edit.oxygenOf(draft);
      return {
        ...(volume ? withText(draft, 'o2Volume', writeNumber(volume, language, 0)) : draft),
        mode: edit.mode,
      };
    }
    case 'apply': {
      // An order is met once. Left standing, it would undo the true weight when that is typed.
      const start = edit.kind === 'order' ? withText(draft, 'tapWeight', '') : draft;
      const logged = edit.changes.map((change) => ({ ...change, at: edit.at }));
      return edit.changes.reduce(
        (changed, { field, to }) => withText(changed, field, writeNumber(to, language)),
        { ...start, changeLog: [...draft.changeLog, ...logged].slice(-LOG_LENGTH.changes) },
      );
    }
  }
}

/** The plan that the form describes, or else what is wrong with the fields in its way. */
export function readDraft(draft: Draft, settings: Settings) {
  const materials = materialsInUse(settings);
  const ordered = draft.mode === 'recipe' && textIn(draft, 'tapWeight').trim() !== '';
  const fields = [...planFields(draft.mode, materials), ...(ordered ? ['tapWeight'] : [])];
  const inputs = byField(fields, (field) => parseNumber(textIn(draft, field)));
  const invalid = invalidFields(inputs, fields, materials);
  return {
    plan:
      invalid.length > 0
        ? null
        : planOf(draftGrade(draft, settings), draft.mode, materials, inputs),
    wishes: { scrapCharged: draft.scrapCharged, tapWeight: ordered ? inputs.tapWeight : undefined },
    problems: byField(invalid, (field) =>
      numberProblem(textIn(draft, field), limitOf(field, inputs, materials)),
    ),
  };
}
