import sortBy from 'lodash/sortBy';

import { chargeTonnes, fieldOf, steelYield, tonnesOf, YIELD } from './charge';
import { scrapRoom, withCoolant, type CoolantLimit, type Steering } from './coolant';
import { limeNeed, withFlux } from './flux';
import { chargeFields, targetOf, type HeatPlan } from './heat-plan';
import type { Conditions } from './models';
import { chargeForOrder } from './order';
import { above } from './precision';
import { predict, predictedBath, recharger, type Prediction } from './prediction';
import { bathAsShown } from './quantities';
import { overheats, warningsFor, type Warning } from './warnings';

export const CHANGE_REASONS = [
  'basicity',
  'tooBasic',
  'phosphorus',
  'mgO',
  'tooHot',
  'tooCold',
  'order',
  'holdCarbon',
] as const;

export interface Change {
  field: string;
  from: number;
  to: number;
  reason: (typeof CHANGE_REASONS)[number];
}

/** Changes to the charge, with where the heat ends once they are applied. */
export interface Suggestion {
  changes: Change[];
  plan: HeatPlan;
  after: Prediction;

  /** Warnings that the heat would have then, and does not have now. */
  raises: Warning[];
}

export type SuggestionKind = 'lime' | 'coolant' | 'all' | 'order';

/**
 * `lime` and `coolant` are each sized for the charge as entered. Flux cools, so `all` solves them
 * together. `order` also sets the hot metal, for a wanted weight of steel.
 */
export interface Suggestions extends Record<SuggestionKind, Suggestion | null> {
  /** Set if the temperature stays off target with the last of these applied. */
  limit: CoolantLimit | null;
}

export interface Wishes {
  /** Advice then leaves the scrap alone. */
  scrapCharged?: boolean;
  /** All that is entered is in the vessel, so advice only adds. */
  allCharged?: boolean;
  /** [t] */
  tapWeight?: number;
}

/** Each round leaves a fraction of the last one's change; three or four are usual. */
const MOST_ROUNDS = 10;

/** Repeats a step until it gives its plan back unchanged. */
function settled(start: HeatPlan, step: (plan: HeatPlan) => HeatPlan): HeatPlan {
  let plan = start;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const next = step(plan);
    if (next === plan) break;
    plan = next;
  }
  return plan;
}

function changesBetween(plan: HeatPlan, changed: HeatPlan, conditions: Conditions): Change[] {
  function reasonFor(field: string, more: boolean): Change['reason'] {
    if (field === 'dolomite') return 'mgO';
    if (field === 'lime') {
      if (more) return limeNeed(changed, conditions).setBy;
      return tonnesOf(changed, 'dolomite') > tonnesOf(plan, 'dolomite') ? 'mgO' : 'tooBasic';
    }
    if (field === 'hmMass' || (field === 'scrap' && changed.hmMass !== plan.hmMass)) return 'order';
    return more === (field === conditions.plant.fuel) ? 'tooCold' : 'tooHot';
  }

  const changes = sortBy(chargeFields(plan.materials), (field) => field !== 'lime').flatMap(
    (field): Change[] => {
      const [from, to] = [fieldOf(plan, field), fieldOf(changed, field)];
      return from === to ? [] : [{ field, from, to, reason: reasonFor(field, to > from) }];
    },
  );
  if (
    plan.mode === 'forecast' &&
    changed.mode === 'forecast' &&
    changed.o2Volume !== plan.o2Volume &&
    changes.length > 0
  ) {
    changes.push({
      field: 'o2Volume',
      from: plan.o2Volume,
      to: changed.o2Volume,
      reason: 'holdCarbon',
    });
  }
  return changes;
}

export function suggest(
  plan: HeatPlan,
  warnings: Warning[],
  conditions: Conditions,
  { allCharged = false, scrapCharged = allCharged, tapWeight }: Wishes,
): Suggestions {
  const { grade } = plan;
  const inVessel = allCharged ? plan.additions : {};
  const recharged = recharger(plan, conditions);

  function suggestionOf(changed: HeatPlan): Suggestion | null {
    const changes = changesBetween(plan, changed, conditions);
    if (changes.length === 0) return null;
    const after = predict(changed, conditions);
    const raises = warningsFor(changed, after, conditions).filter(
      (each) => !warnings.includes(each),
    );
    return { changes, plan: changed, after, raises };
  }

  function fluxed(from: HeatPlan): HeatPlan {
    const changed = withFlux(from, conditions, inVessel);
    return changed === from ? from : recharged(changed);
  }

  /** A forecast is steered only out of a warning, and one that is cold for lack of oxygen not at all. */
  function needsSteering(from: HeatPlan): boolean {
    if (plan.mode === 'recipe') return true;
    const { c, t } = bathAsShown(predictedBath(predict(from, conditions)));
    const hot = overheats(grade, t) || (warnings.includes('overheating') && t > targetOf(plan).t);
    return hot || (t < grade.tMin && c <= grade.cMax);
  }

  const asEntered = (from: HeatPlan): Steering => ({
    scrapRoom: scrapCharged ? null : scrapRoom(from, conditions.plant),
    follow: recharged,
  });
  const cooled = (from: HeatPlan, steering = asEntered(from)) =>
    needsSteering(from)
      ? withCoolant(from, conditions, steering, inVessel)
      : { plan: from, limit: null };

  function together(start: HeatPlan, steering?: Steering) {
    let limit: CoolantLimit | null = null;
    const solved = settled(start, (from) => ({ limit } = cooled(fluxed(from), steering)).plan);
    return { plan: solved, limit };
  }

  /** An order that the vessel cannot hold is cut down to what it can. */
  function ordered(steelTonnes: number, triesLeft = 3): ReturnType<typeof together> {
    const order = chargeForOrder(plan, steelTonnes, scrapCharged);
    const follow = (changed: HeatPlan) => recharged(order.withHotMetal(changed));
    const solved = together(follow(order.start), { scrapRoom: order.scrapRoom, follow });
    const excess = chargeTonnes(solved.plan) - conditions.plant.capacity;
    if (!above(excess, 0)) return solved;
    return triesLeft > 0
      ? ordered(steelYield(solved.plan) - Math.max(0.1, YIELD.scrap * excess), triesLeft - 1)
      : both;
  }

  const limed = settled(plan, fluxed);
  const both = together(limed);
  const order =
    tapWeight === undefined
      ? null
      : ordered(Math.min(tapWeight, conditions.plant.capacity * YIELD.scrap));
  const [lime, all] = [suggestionOf(limed), suggestionOf(both.plan)];
  return {
    lime,
    coolant: lime ? suggestionOf(cooled(plan).plan) : all,
    all,
    order: order && suggestionOf(order.plan),
    limit: (order ?? both).limit,
  };
}
