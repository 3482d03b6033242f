import { withCoolant, type Cooled, type CoolantLimit } from './coolant';
import { GRADES } from './grades';
import { targetOf, type HeatPlan } from './heat-plan';
import type { Conditions } from './models';
import { below, roundCarbon, roundTemperature, roundUp } from './precision';
import { predict, type Prediction } from './prediction';
import { basicity, limeFor } from './slag';
import { overheats } from './warnings';

const ADVISED_FIELDS = ['lime', 'scrap', 'ore', 'o2Volume'] as const;

export interface Change {
  field: (typeof ADVISED_FIELDS)[number];
  from: number;
  to: number;
}

/** Changes to the charge, with where the heat ends once they are applied. */
export interface Suggestion {
  changes: Change[];
  after: Prediction;
  basicityAfter: number;
}

export interface Suggestions {
  /** Each of these two is sized for the charge as entered. */
  lime: Suggestion | null;
  coolant: Suggestion | null;
  /** Lime cools, so this is the lime with the coolant solved on top of it. */
  all: Suggestion | null;
  /** Set if even `all` leaves the temperature off target. */
  limit: CoolantLimit | null;
}

export type SuggestionKind = 'lime' | 'coolant' | 'all';

function withLime(plan: HeatPlan, { plant }: Conditions): HeatPlan {
  const { basicityTarget } = GRADES[plan.gradeCode];
  if (!below(basicity(plan, plant), basicityTarget)) return plan;
  return { ...plan, lime: roundUp(limeFor(basicityTarget, plan, plant), 1) };
}

export function suggest(
  plan: HeatPlan,
  prediction: Prediction,
  conditions: Conditions,
  scrapCharged: boolean,
): Suggestions {
  /** A forecast is steered only out of a warning, and one that is cold for lack of oxygen not at all. */
  function cool(from: HeatPlan): Cooled {
    const { cMax, tMin } = GRADES[plan.gradeCode];
    const { predC, predT } = from === plan ? prediction : predict(from, conditions);
    const wanted =
      plan.mode === 'recipe' ||
      (overheats(plan.gradeCode, prediction.predT) && predT > targetOf(plan).t) ||
      (roundTemperature(predT) < tMin && roundCarbon(predC) <= cMax);
    return wanted ? withCoolant(from, conditions, scrapCharged) : { plan: from, limit: null };
  }

  function suggestionOf(changed: HeatPlan): Suggestion | null {
    const changes = ADVISED_FIELDS.map((field) => ({
      field,
      from: { o2Volume: 0, ...plan }[field],
      to: { o2Volume: 0, ...changed }[field],
    })).filter(({ from, to }) => from !== to);
    if (changes.length === 0) return null;
    return {
      changes,
      after: predict(changed, conditions),
      basicityAfter: basicity(changed, conditions.plant),
    };
  }

  const cooled = cool(plan);
  const coolant = suggestionOf(cooled.plan);
  const limed = withLime(plan, conditions);
  if (limed === plan) return { lime: null, coolant, all: coolant, limit: cooled.limit };

  const both = cool(limed);
  return { lime: suggestionOf(limed), coolant, all: suggestionOf(both.plan), limit: both.limit };
}
