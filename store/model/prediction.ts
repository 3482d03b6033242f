import {
  bathAfter,
  boundedCarbon,
  CARBON_FLOOR_PCT,
  oxygenFor,
  type Blow,
  type BlowCurve,
} from './blow';
import type { Charge } from './charge';
import type { HeatPlan } from './heat-plan';
import { INPUT_LIMITS } from './limits';
import { modelOf, type Conditions } from './models';
import { clamp } from './precision';
import type { Bath } from './quantities';

export interface Prediction {
  o2Volume: number;
  /** With the bias, as shown. */
  predC: number;
  predT: number;
  beforeBias: Bath;
  blow: Blow;
}

export const predictedBath = ({ predC, predT }: Pick<Prediction, 'predC' | 'predT'>): Bath => ({
  c: predC,
  t: predT,
});

/** [Nm³] Solves for the target less the bias, so that a forecast on this oxygen shows the target. */
export function recipeOxygen(curve: BlowCurve, targetC: number, bias: Bath): number {
  const aim = Math.max(targetC, CARBON_FLOOR_PCT) - bias.c;
  return oxygenFor(curve, Math.max(aim, CARBON_FLOOR_PCT));
}

export function biased(blow: Blow, charge: Charge, bias: Bath): Bath {
  const { c, t } = bathAfter(blow, charge);
  return { c: boundedCarbon(c + bias.c, charge), t: t + bias.t };
}

/** Where the charge as entered ends: on the recipe's oxygen, or on the oxygen given. */
export function predict(plan: HeatPlan, conditions: Conditions): Prediction {
  const { bias } = conditions;
  const { min, max } = INPUT_LIMITS.o2Volume;
  const curve = modelOf(conditions)(plan);
  const o2Volume =
    plan.mode === 'recipe'
      ? clamp(recipeOxygen(curve, plan.targetC, bias), min, max)
      : plan.o2Volume;
  const blow = curve(o2Volume);
  const { c, t } = biased(blow, plan, bias);
  return { o2Volume, predC: c, predT: t, beforeBias: bathAfter(blow, plan), blow };
}

/** The plan with other additions. Ore brings oxygen, so a forecast's follows them, and its carbon holds. */
export function recharger(plan: HeatPlan, conditions: Conditions): (changed: HeatPlan) => HeatPlan {
  if (plan.mode === 'recipe') return (changed) => changed;
  const model = modelOf(conditions);
  const carbonPct = Math.max(model(plan)(plan.o2Volume).carbonPct, CARBON_FLOOR_PCT);
  const overblowNm3 = plan.o2Volume - oxygenFor(model(plan), carbonPct);
  const { min, max } = INPUT_LIMITS.o2Volume;
  return (changed) => ({
    ...changed,
    o2Volume: clamp(Math.round(oxygenFor(model(changed), carbonPct) + overblowNm3), min, max),
  });
}
