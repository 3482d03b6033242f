import { basicity } from './basicity';
import type { Terms } from './blow';
import { steelYield } from './charge';
import type { CoolantLimit } from './coolant';
import { limeNeed, wouldSlop, type LimeNeed } from './flux';
import { targetOf, type HeatPlan } from './heat-plan';
import { INPUT_LIMITS } from './limits';
import { modelOf, type Conditions } from './models';
import { predict, predictedBath, recipeOxygen, type Prediction } from './prediction';
import type { Bath } from './quantities';
import { endSulphurPct, predictedPhosphorus } from './residuals';
import { suggest, type Suggestion, type Suggestions, type Wishes } from './suggestions';
import { warningsFor, type Warning } from './warnings';

/** A target that cannot be reached: the limit in the way, and the nearest value that can. */
export interface Shortfall {
  quantity: keyof Bath | 'steelYield';
  limit: CoolantLimit | 'carbonFloor' | 'mostOxygen' | 'leastOxygen' | 'vessel';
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
  /** [%] */
  endP: number | null;
  endS: number;
  lime: LimeNeed;
  /** What the slag cannot do, even with all advice followed. */
  slagLimit: 'phosphorus' | 'slopping' | null;
  warnings: Warning[];
  suggestions: Suggestions;
  shortfalls: Shortfall[];
  oddBlow: OddBlow | null;
  terms: Terms;
}

/** [%] Half of the last digit shown. */
const CARBON_REACHED_PCT = 0.0005;

/** [t] Hot metal is weighed to 100 kg. */
const ORDER_MET_TONNES = 0.2;

/** Share of the needed oxygen. Real blows stray about 4 % from it. */
const ODD_BLOW_SHARE = 0.2;

function carbonLimit(o2Volume: number): Shortfall['limit'] {
  if (o2Volume === INPUT_LIMITS.o2Volume.max) return 'mostOxygen';
  return o2Volume === INPUT_LIMITS.o2Volume.min ? 'leastOxygen' : 'carbonFloor';
}

/** Judged once all advice is followed, so that "reachable" means the advice gets there. */
function shortfallsOf(
  { plan, after }: Pick<Suggestion, 'plan' | 'after'>,
  limit: CoolantLimit | null,
  { tapWeight }: Wishes,
) {
  if (plan.mode !== 'recipe') return [];
  const { o2Volume, predC, predT } = after;
  const shortfalls: Shortfall[] = [];
  if (Math.abs(predC - plan.targetC) > CARBON_REACHED_PCT) {
    shortfalls.push({ quantity: 'c', limit: carbonLimit(o2Volume), nearest: predC });
  }
  if (limit) shortfalls.push({ quantity: 't', limit, nearest: predT });
  if (tapWeight !== undefined && Math.abs(steelYield(plan) - tapWeight) > ORDER_MET_TONNES) {
    shortfalls.push({ quantity: 'steelYield', limit: 'vessel', nearest: steelYield(plan) });
  }
  return shortfalls;
}

function oddBlowOf(plan: HeatPlan, o2Volume: number, conditions: Conditions): OddBlow | null {
  const neededNm3 = recipeOxygen(modelOf(conditions)(plan), targetOf(plan).c, conditions.bias);
  if (Math.abs(o2Volume - neededNm3) <= ODD_BLOW_SHARE * neededNm3) return null;
  return { kind: o2Volume < neededNm3 ? 'tooShort' : 'tooLong', neededNm3 };
}

/** The plan must be within the input limits.  */
export function advise(plan: HeatPlan, conditions: Conditions, wishes: Wishes = {}): Advice {
  const { plant } = conditions;
  const prediction = predict(plan, conditions);
  const { blow, ...figures } = prediction;
  const warnings = warningsFor(plan, prediction, conditions);
  const suggestions = suggest(plan, warnings, conditions, wishes);
  const followed = suggestions.order ?? suggestions.all ?? { plan, after: prediction };
  const slops = wouldSlop(followed.plan, followed.after.blow.slagTonnes);
  const oddBlow = plan.mode === 'forecast' ? oddBlowOf(plan, plan.o2Volume, conditions) : null;
  return {
    ...figures,
    basicity: basicity(plan, plant),
    blowTimeMin: prediction.o2Volume / plant.o2Flow,
    slagMass: blow.slagTonnes,
    steelYield: steelYield(plan),
    endP: predictedPhosphorus(plan, predictedBath(prediction), conditions),
    endS: endSulphurPct(plan, conditions.chemistry),
    lime: limeNeed(plan, conditions),
    slagLimit: limeNeed(followed.plan, conditions).fallsShort
      ? 'phosphorus'
      : slops && !oddBlow
        ? 'slopping'
        : null,
    warnings,
    suggestions,
    shortfalls: shortfallsOf(followed, suggestions.limit, wishes),
    oddBlow,
    terms: blow.terms(),
  };
}
