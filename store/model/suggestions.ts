import sortBy from 'lodash/sortBy';

import { fieldOf, withField } from './charge';
import { withCoolant, type CoolantLimit, type Cooled } from './coolant';
import { chargeFields, targetOf, type HeatPlan } from './heat-plan';
import type { Conditions } from './models';
import { below, roundUp } from './precision';
import { predict, predictedBath, type Prediction } from './prediction';
import { bathAsShown } from './quantities';
import { basicity, limeFor } from './slag';
import { overheats, warningsFor, type Warning } from './warnings';

export const CHANGE_REASONS = ['basicity', 'tooHot', 'tooCold', 'holdCarbon'] as const;

export interface Change {
  field: string;
  from: number;
  to: number;
  reason: (typeof CHANGE_REASONS)[number];
}

/** Changes to the charge, with where the heat ends once they are applied. */
export interface Suggestion {
  changes: Change[];
  after: Prediction;
  basicityAfter: number;
  /** Warnings that the heat would have then, and does not have now. */
  raises: Warning[];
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

export function suggest(
  plan: HeatPlan,
  prediction: Prediction,
  conditions: Conditions,
  scrapCharged: boolean,
): Suggestions {
  const { grade } = plan;
  const warnings = warningsFor(plan, prediction, conditions.plant);

  /** A forecast is steered only out of a warning, and one that is cold for lack of oxygen not at all. */
  function cool(from: HeatPlan): Cooled {
    const { c, t } = bathAsShown(
      predictedBath(from === plan ? prediction : predict(from, conditions)),
    );
    const wanted =
      plan.mode === 'recipe' ||
      (overheats(grade, prediction.predT) && t > targetOf(plan).t) ||
      (t < grade.tMin && c <= grade.cMax);
    return wanted ? withCoolant(from, conditions, scrapCharged) : { plan: from, limit: null };
  }

  function suggestionOf(changed: HeatPlan): Suggestion | null {
    const changes = sortBy(chargeFields(plan.materials), (field) => field !== 'lime').flatMap(
      (field): Change[] => {
        const [from, to] = [fieldOf(plan, field), fieldOf(changed, field)];
        const reason = field === 'lime' ? 'basicity' : to > from ? 'tooHot' : 'tooCold';
        return from === to ? [] : [{ field, from, to, reason }];
      },
    );
    if (changes.length === 0) return null;
    const after = predict(changed, conditions);
    if (plan.mode === 'forecast' && after.o2Volume !== plan.o2Volume) {
      changes.push({
        field: 'o2Volume',
        from: plan.o2Volume,
        to: after.o2Volume,
        reason: 'holdCarbon',
      });
    }
    const raises = warningsFor(changed, after, conditions.plant).filter(
      (each) => !warnings.includes(each),
    );
    return { changes, after, raises, basicityAfter: basicity(changed) };
  }

  const cooled = cool(plan);
  const coolant = suggestionOf(cooled.plan);
  if (!below(basicity(plan), grade.basicityTarget))
    return { lime: null, coolant, all: coolant, limit: cooled.limit };

  const limed = withField(plan, 'lime', roundUp(limeFor(grade.basicityTarget, plan), 1));
  const both = cool(limed);
  return { lime: suggestionOf(limed), coolant, all: suggestionOf(both.plan), limit: both.limit };
}
