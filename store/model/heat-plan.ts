import { byField, CHARGE_FIELDS, type Charge } from './charge';
import type { Bath, GradeCode } from './grades';
import type { InputField } from './limits';
import { windowMiddle } from './window';

/** What the operator enters for one heat. */
export type HeatPlan = Charge & { gradeCode: GradeCode } & (
    { mode: 'recipe'; targetC: number; targetT: number } | { mode: 'forecast'; o2Volume: number }
  );

export type Mode = HeatPlan['mode'];

export const MODES = ['recipe', 'forecast'] as const satisfies Mode[];

export const MODE_FIELDS = {
  recipe: ['targetC', 'targetT'],
  forecast: ['o2Volume'],
} as const satisfies Record<Mode, InputField[]>;

export const planFields = (mode: Mode): InputField[] => [...CHARGE_FIELDS, ...MODE_FIELDS[mode]];

/** A forecast has no target of its own, so it aims at the middle of the grade's window. */
export const targetOf = (plan: HeatPlan): Bath =>
  plan.mode === 'recipe' ? { c: plan.targetC, t: plan.targetT } : windowMiddle(plan.gradeCode);

/** Takes the charge, and those of the other values that the mode uses. */
export function planOf(
  gradeCode: GradeCode,
  mode: Mode,
  values: Record<InputField, number>,
): HeatPlan {
  const heat = { gradeCode, ...byField(CHARGE_FIELDS, (field) => values[field]) };
  return mode === 'recipe'
    ? { ...heat, mode, targetC: values.targetC, targetT: values.targetT }
    : { ...heat, mode, o2Volume: values.o2Volume };
}
