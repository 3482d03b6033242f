import { z } from 'zod';

import { numberProblem, parseNumber, writeNumber } from './numbers';
import { identifier } from '../logbook/fields';
import { changeSchema, LOG_LENGTH, type ChangeLogEntry, type Heat } from '../logbook/heat';
import { nextPlantNumber } from '../logbook/plant-number';
import type { Language, Settings } from '../logbook/settings';
import { byField, CHARGE_FIELDS } from '../model/charge';
import { GRADE_CODES, type GradeCode } from '../model/grades';
import { MODE_FIELDS, MODES, planFields, planOf, type HeatPlan } from '../model/heat-plan';
import { invalidFields, limitOf, type InputField } from '../model/limits';
import type { Change } from '../model/suggestions';
import { typicalHeat } from '../model/typical-heat';
import { windowMiddle } from '../model/window';

const CARRIED_FIELDS = [...CHARGE_FIELDS, ...MODE_FIELDS.forecast] as const;
const FIELDS = [...CARRIED_FIELDS, ...MODE_FIELDS.recipe] as const;

/** The setup form. Numbers stay as they were typed. */
export const draftSchema = z.object({
  /** Becomes the heat's id, which is how saving one draft twice makes one heat. */
  id: identifier,
  gradeCode: z.enum(GRADE_CODES),
  mode: z.enum(MODES),
  text: z.record(z.enum(FIELDS), z.string()),
  plantNumber: z.string(),
  scrapCharged: z.boolean(),
  /** Where the starting values came from, and those that are still untouched. */
  origin: z.enum(['lastHeat', 'typical']),
  carried: z.array(z.enum(FIELDS)),
  changeLog: z.array(changeSchema),
});

export type Draft = z.infer<typeof draftSchema>;

function targetsFor(code: GradeCode, language: Language) {
  const { c, t } = windowMiddle(code);
  return { targetC: writeNumber(c, language), targetT: writeNumber(t, language) };
}

export function newDraft(id: string, last: Heat | undefined, settings: Settings): Draft {
  const start = { ...(last ?? typicalHeat(settings)), ore: 0 };
  return {
    id,
    gradeCode: start.gradeCode,
    mode: start.mode,
    text: {
      ...byField(CARRIED_FIELDS, (field) => writeNumber(start[field], settings.language)),
      ...targetsFor(start.gradeCode, settings.language),
    },
    plantNumber: nextPlantNumber(last?.plantNumber ?? ''),
    scrapCharged: false,
    origin: last ? 'lastHeat' : 'typical',
    carried: CARRIED_FIELDS.filter((field) => start[field] !== 0),
    changeLog: [],
  };
}

export const withText = (draft: Draft, field: InputField, text: string): Draft => ({
  ...draft,
  text: { ...draft.text, [field]: text },
  carried: draft.carried.filter((carried) => carried !== field),
});

export const withGrade = (draft: Draft, gradeCode: GradeCode, language: Language): Draft =>
  gradeCode === draft.gradeCode
    ? draft
    : { ...draft, gradeCode, text: { ...draft.text, ...targetsFor(gradeCode, language) } };

function reasonFor({ field, from, to }: Change): ChangeLogEntry['reason'] {
  if (field === 'lime') return 'basicity';
  return to > from ? 'tooHot' : 'tooCold';
}

export const loggedChanges = (changes: Change[], at: string): ChangeLogEntry[] =>
  changes.map((change) => ({ ...change, at, reason: reasonFor(change) }));

export function withChanges(
  draft: Draft,
  changes: Change[],
  at: string,
  language: Language,
): Draft {
  const logged = loggedChanges(changes, at);
  return changes.reduce(
    (changed, { field, to }) => withText(changed, field, writeNumber(to, language)),
    { ...draft, changeLog: [...draft.changeLog, ...logged].slice(-LOG_LENGTH.changes) },
  );
}

export const inputProblem = (field: InputField, text: string, hmMassText: string) =>
  numberProblem(text, limitOf(field, parseNumber(hmMassText)));

/** The plan that the form describes, or the fields that stand in its way. */
export function readDraft(draft: Draft): { plan: HeatPlan | null; invalid: InputField[] } {
  const values = byField(FIELDS, (field) => parseNumber(draft.text[field]));
  const invalid = invalidFields(values, planFields(draft.mode));
  return { plan: invalid.length > 0 ? null : planOf(draft.gradeCode, draft.mode, values), invalid };
}
