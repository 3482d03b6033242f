import type { Heat } from './heat';
import type { Learned } from '../learning/learn';
import { outlookFor, type Outlook } from '../learning/outlook';
import type { SecondOpinion } from '../learning/plant-history';
import { advise, type Advice } from '../model/advice';
import type { HeatPlan } from '../model/heat-plan';
import type { Conditions } from '../model/models';
import { round } from '../model/precision';
import { asShown } from '../model/quantities';
import type { Wishes } from '../model/suggestions';
import { alarmsAmong, type Warning } from '../model/warnings';

/** A plan with all that was said about it. */
export interface Assessment {
  plan: HeatPlan;
  conditions: Conditions;
  advice: Advice;
  outlook: Outlook;
  /** The warnings that are no alarms. */
  quiet: Warning[];
}

export function assessPlan(
  plan: HeatPlan,
  conditions: Conditions,
  learned?: Learned,
  wishes: Wishes = {},
): Assessment {
  const advice = advise(plan, conditions, wishes);
  const outlook = outlookFor(plan, advice, conditions, learned);
  const alarms = alarmsAmong(advice.warnings, plan, conditions, outlook.range);
  return {
    plan,
    conditions,
    advice,
    outlook,
    quiet: advice.warnings.filter((each) => !alarms.includes(each)),
  };
}

type Identity = Pick<
  Heat,
  'id' | 'number' | 'plantNumber' | 'converterId' | 'createdAt' | 'changeLog'
>;

const opinionAsShown = ({ likelyC, likelyT, rangeC, rangeT }: SecondOpinion): SecondOpinion => ({
  likelyC: asShown('c', likelyC),
  likelyT: asShown('t', likelyT),
  rangeC: [asShown('c', rangeC[0]), asShown('c', rangeC[1])],
  rangeT: [asShown('t', rangeT[0]), asShown('t', rangeT[1])],
});

/** The snapshot that Save stores: the charge as entered and its own prediction, never the target. */
export function newHeat(
  identity: Identity,
  { plan, conditions, advice, quiet, outlook: { opinion } }: Assessment,
): Heat {
  const predC = asShown('c', advice.predC);
  const predT = asShown('t', advice.predT);
  return {
    ...identity,
    ...plan,
    o2Volume: round(advice.o2Volume, 0),
    predC,
    predT,
    basicity: round(advice.basicity, 4),
    blowTimeMin: round(advice.blowTimeMin, 4),
    slagMass: round(advice.slagMass, 4),
    warnings: advice.warnings,
    ...(quiet.length > 0 && { quiet }),
    ...(advice.endP !== null && { endP: round(advice.endP, 4) }),
    endS: round(advice.endS, 6),
    biasC: conditions.bias.c,
    biasT: conditions.bias.t,
    // Taken back from the rounded prediction, so that model value and bias add up to it.
    modelC: asShown('c', predC - asShown('c', advice.predC - advice.beforeBias.c)),
    modelT: predT - asShown('t', conditions.bias.t),
    model: conditions.model,
    calibration: conditions.calibration,
    plant: conditions.plant,
    ...(opinion && !opinion.unlike && { secondOpinion: opinionAsShown(opinion) }),
    events: [],
  };
}
