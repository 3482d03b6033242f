import type { Terms } from './blow';
import { steelYield } from './charge';
import type { CoolantLimit } from './coolant';
import { targetOf, type HeatPlan } from './heat-plan';
import { INPUT_LIMITS } from './limits';
import { modelOf, type Conditions } from './models';
import { predict, recipeOxygen, type Prediction } from './prediction';
import type { Bath } from './quantities';
import { basicity } from './slag';
import { suggest, type Suggestions } from './suggestions';
import { warningsFor, type Warning } from './warnings';

/** A target that cannot be reached: the limit in the way, and the nearest value that can. */
export interface Shortfall {
  quantity: keyof Bath;
  limit: CoolantLimit | 'carbonFloor' | 'mostOxygen' | 'leastOxygen';
  nearest: number;
}

/** A forecast on oxygen far from any real blow, with about what the grade needs. */
export interface OddBlow {
  kind: 'tooShort' | 'tooLong';
  neededNm3: number;
}

/** All that is said about one heat. The figures are for the charge as entered, unrounded. */
export interface Advice extends Omit<Prediction, 'blow'> {
  basicity: number;
  blowTimeMin: number;
  slagMass: number;
  steelYield: number;
  warnings: Warning[];
  suggestions: Suggestions;
  shortfalls: Shortfall[];
  oddBlow: OddBlow | null;
  terms: Terms;
}

/** [%] Half of the last digit shown. */
const CARBON_REACHED_PCT = 0.0005;

/** Share of the needed oxygen. Real blows stray about 4 % from it. */
const ODD_BLOW_SHARE = 0.2;

function carbonLimit(o2Volume: number): Shortfall['limit'] {
  if (o2Volume === INPUT_LIMITS.o2Volume.max) return 'mostOxygen';
  return o2Volume === INPUT_LIMITS.o2Volume.min ? 'leastOxygen' : 'carbonFloor';
}

/** Judged once all advice is followed, so that "reachable" means the advice gets there. */
function shortfallsOf(targetC: number, asEntered: Prediction, { all, limit }: Suggestions) {
  const { o2Volume, predC, predT } = all?.after ?? asEntered;
  const shortfalls: Shortfall[] = [];
  if (Math.abs(predC - targetC) > CARBON_REACHED_PCT) {
    shortfalls.push({ quantity: 'c', limit: carbonLimit(o2Volume), nearest: predC });
  }
  if (limit) shortfalls.push({ quantity: 't', limit, nearest: predT });
  return shortfalls;
}

function oddBlowOf(plan: HeatPlan, o2Volume: number, conditions: Conditions): OddBlow | null {
  const neededNm3 = recipeOxygen(modelOf(conditions)(plan), targetOf(plan).c, conditions.bias);
  if (Math.abs(o2Volume - neededNm3) <= ODD_BLOW_SHARE * neededNm3) return null;
  return { kind: o2Volume < neededNm3 ? 'tooShort' : 'tooLong', neededNm3 };
}

/** The plan must be within the input limits. With `scrapCharged`, advice leaves the scrap alone. */
export function advise(plan: HeatPlan, conditions: Conditions, scrapCharged = false): Advice {
  const { plant } = conditions;
  const prediction = predict(plan, conditions);
  const { blow, ...figures } = prediction;
  const suggestions = suggest(plan, prediction, conditions, scrapCharged);
  return {
    ...figures,
    basicity: basicity(plan),
    blowTimeMin: prediction.o2Volume / plant.o2Flow,
    slagMass: blow.slagTonnes,
    steelYield: steelYield(plan),
    warnings: warningsFor(plan, prediction, plant),
    suggestions,
    shortfalls: plan.mode === 'recipe' ? shortfallsOf(plan.targetC, prediction, suggestions) : [],
    oddBlow: plan.mode === 'forecast' ? oddBlowOf(plan, plan.o2Volume, conditions) : null,
    terms: blow.terms(),
  };
}
