import pick from 'lodash/pick';

import { byField } from './by-field';
import { additionsOf, fieldOf, HOT_METAL_FIELDS, type Charge } from './charge';
import { windowMiddle, type Grade } from './grades';
import type { Inputs } from './limits';
import { idsOf, type Material } from './materials';
import type { Bath } from './quantities';

/** What the operator enters for one heat. */
export type HeatPlan = Charge & { grade: Grade } & (
    { mode: 'recipe'; targetC: number; targetT: number } | { mode: 'forecast'; o2Volume: number }
  );

export type Mode = HeatPlan['mode'];

export const MODES = ['recipe', 'forecast'] as const satisfies Mode[];

export const MODE_FIELDS = {
  recipe: ['targetC', 'targetT'],
  forecast: ['o2Volume'],
} as const satisfies Record<Mode, string[]>;

export const chargeFields = (materials: Material[]): string[] => [
  ...HOT_METAL_FIELDS,
  ...idsOf(materials),
];

export const planFields = (mode: Mode, materials: Material[]): string[] => [
  ...chargeFields(materials),
  ...MODE_FIELDS[mode],
];

/** A forecast has no target of its own, so it aims at the middle of the grade's window. */
export const targetOf = (plan: HeatPlan): Bath =>
  plan.mode === 'recipe' ? { c: plan.targetC, t: plan.targetT } : windowMiddle(plan.grade);

/** Takes the charge, and those of the other inputs that the mode uses. */
export function planOf(grade: Grade, mode: Mode, materials: Material[], inputs: Inputs): HeatPlan {
  const valueOf = (field: string) => inputs[field] ?? 0;
  const additions = additionsOf(idsOf(materials), valueOf);
  const heat = { grade, materials, additions, ...byField(HOT_METAL_FIELDS, valueOf) };
  return mode === 'recipe'
    ? { ...heat, mode, ...byField(MODE_FIELDS[mode], valueOf) }
    : { ...heat, mode, ...byField(MODE_FIELDS[mode], valueOf) };
}

/** The reverse of `planOf`. */
export const inputsOf = (plan: HeatPlan): Record<string, number> => ({
  ...byField(chargeFields(plan.materials), (field) => fieldOf(plan, field)),
  ...(plan.mode === 'recipe' ? pick(plan, MODE_FIELDS.recipe) : pick(plan, MODE_FIELDS.forecast)),
});
