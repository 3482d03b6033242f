import type { Heat } from './heat';
import type { SecondOpinion } from '../learning/plant-history';
import type { Advice } from '../model/advice';
import type { HeatPlan } from '../model/heat-plan';
import type { Conditions } from '../model/models';
import { round, roundCarbon, roundTemperature } from '../model/precision';

/** A plan with all that was said about it. */
export interface Assessment {
  plan: HeatPlan;
  conditions: Conditions;
  advice: Advice;
  /** Null until there is enough history. */
  opinion: SecondOpinion | 'unlike' | null;
}

type Identity = Pick<Heat, 'id' | 'number' | 'plantNumber' | 'createdAt' | 'changeLog'>;

const asShown = ({ likelyC, likelyT, rangeC, rangeT }: SecondOpinion): SecondOpinion => ({
  likelyC: roundCarbon(likelyC),
  likelyT: roundTemperature(likelyT),
  rangeC: [roundCarbon(rangeC[0]), roundCarbon(rangeC[1])],
  rangeT: [roundTemperature(rangeT[0]), roundTemperature(rangeT[1])],
});

/** The snapshot that Save stores: the charge as entered and its own prediction, never the target. */
export function newHeat(
  identity: Identity,
  { plan, conditions, advice, opinion }: Assessment,
): Heat {
  const predC = roundCarbon(advice.predC);
  const predT = roundTemperature(advice.predT);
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
    biasC: conditions.bias.c,
    biasT: conditions.bias.t,
    // Taken back from the rounded prediction, so that model value and bias add up to it.
    modelC: roundCarbon(predC - roundCarbon(advice.predC - advice.beforeBias.c)),
    modelT: predT - roundTemperature(conditions.bias.t),
    model: conditions.model,
    calibration: conditions.calibration,
    plant: conditions.plant,
    ...(opinion && opinion !== 'unlike' && { secondOpinion: asShown(opinion) }),
    blowLog: [],
  };
}
