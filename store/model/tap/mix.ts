import pick from 'lodash/pick';
import { solve as optimise, type Constraint } from 'yalps';

import type { LadleAims } from './aims';
import { LADLE_ELEMENTS, type Alloy, type AlloyWeights, type LadleElement } from './alloys';
import { ladleAnalysis, responseOf, type Recoveries, type Tapped } from './ladle';
import { byField } from '../by-field';
import { additionsOf } from '../charge';
import { idsOf } from '../materials';
import { round } from '../precision';
import { widened, within } from '../range';

export interface MixRequest {
  steel: Tapped;
  aims: LadleAims;
  alloys: Alloy[];
  recoveries: Recoveries;
  /** Weights that the operator has set. The rest is solved around them. */
  fixed?: AlloyWeights;
}

export interface Mix {
  weights: AlloyWeights;
  ladle: Record<LadleElement, number>;
  /** The elements that even this, the nearest mix, leaves outside their limits. */
  misses: LadleElement[];
}

/** The programme counts contents in 0.001 %, which keeps its coefficients near 1. */
const UNITS_PER_PCT = 1000;

/** [%] Half of the last digit shown. */
const UNSEEN_PCT = 0.0005;

/** An alloy with no price counts as the dearest, so with no prices at all the lightest mix wins. */
function costsOf(alloys: Alloy[]): Record<string, number> {
  const dearest = Math.max(0, ...alloys.map(({ price }) => price ?? 0)) || 1;
  return Object.fromEntries(alloys.map(({ id, price }) => [id, (price ?? dearest) / dearest]));
}

/** First as near to the aims as can be, then as cheap. Null if the limits are to hold and cannot. */
function solveMix(
  { steel, aims, alloys, recoveries, fixed = {} }: MixRequest,
  withinLimits: boolean,
): AlloyWeights | null {
  const free = alloys.filter(({ id, outOfStock }) => !outOfStock && !(id in fixed));

  const costs = costsOf(alloys);
  const constraints: Record<string, Constraint> = {};
  const variables = byField(idsOf(free), (id): Record<string, number> => ({ cost: costs[id] }));

  for (const element of LADLE_ELEMENTS) {
    const { min = 0, aim = min, max = 100 } = aims[element] ?? {};
    const { perKg, contentWith } = responseOf(element, steel, recoveries);
    const gapTo = (pct: number) =>
      pct > 0 ? (pct - contentWith(alloys, fixed)) * UNITS_PER_PCT : undefined;
    const [toAim, toLimits] = [`${element} aim`, `${element} limits`];
    constraints[toAim] = { min: gapTo(aim) };
    constraints[toLimits] = { min: withinLimits ? gapTo(min) : undefined, max: gapTo(max) };
    variables[`${element} short`] = { [toAim]: 1, miss: 1 };
    if (!withinLimits) variables[`${element} over`] = { [toLimits]: -1, miss: 1 };

    for (const alloy of free) {
      variables[alloy.id][toAim] = variables[alloy.id][toLimits] = perKg(alloy) * UNITS_PER_PCT;
    }
  }

  const nearest = optimise({ direction: 'minimize', objective: 'miss', constraints, variables });
  if (nearest.status !== 'optimal') return null;
  constraints.miss = { max: nearest.result + 1e-4 };
  const cheapest = optimise({ direction: 'minimize', objective: 'cost', constraints, variables });
  const solved = cheapest.status === 'optimal' ? cheapest : nearest;
  return { ...pick(Object.fromEntries(solved.variables), idsOf(free)), ...fixed };
}

/** The cheapest whole kilograms that reach every aim and pass no limit, or else the nearest. */
export function alloyMix(request: MixRequest): Mix {
  const { steel, aims, alloys, recoveries } = request;
  const exact = solveMix(request, true) ?? solveMix(request, false) ?? {};
  const weights = additionsOf(idsOf(alloys), (id) => round(exact[id] ?? 0, 0));
  const ladle = ladleAnalysis(steel, alloys, weights, recoveries);
  const unrounded = ladleAnalysis(steel, alloys, exact, recoveries);
  const misses = LADLE_ELEMENTS.filter((element) => {
    const { min = 0, max = 100 } = aims[element] ?? {};
    return !within(unrounded[element], widened({ min, max }, UNSEEN_PCT));
  });
  return { weights, ladle, misses };
}
