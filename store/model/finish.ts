// What is left to do from a sample. It joins the model's curve at the sample's carbon and follows it
// from the sample's temperature. No bias applies: it estimates the very error that was just measured.

import maxBy from 'lodash/maxBy';

import { CARBON_FLOOR_PCT, oxygenFor } from './blow';
import { plus, steelYield, tonnesOf, type Additions, type Charge } from './charge';
import { ceilingOn, TRIM_DECIMALS, trimsFor } from './coolant';
import { gradeWindow } from './grades';
import { targetOf, type HeatPlan } from './heat-plan';
import { shareOf, withId } from './materials';
import { knows, modelOf, type ModelChoice } from './models';
import type { Plant } from './plant';
import { above, below, round, roundDown } from './precision';
import { bathAsShown, type Bath } from './quantities';
import { heldTo, widened } from './range';
import { solve } from './solve';
import { OVER_OXIDISED_PCT } from './warnings';

/** [°C] A correction counts as enough once it ends this far inside the window. Assumed. */
const INSIDE_BY = 3;

/** [°C] A reblow under the grade's carbon aims this far inside, and no further, since it burns iron. Assumed. */
const REBLOW_AIM_INSIDE = 12;

/** [t] Less ore than this is not worth its own trip of the conveyor. */
const LEAST_ORE = 0.1;

export interface Finish {
  /** By carbon and temperature alone. */
  verdict: 'tap' | 'blow' | 'cool';
  /** Extra oxygen [Nm³] and coolant [t]. */
  o2Volume: number;
  coolant: Additions;
  seconds: number;
  /** Where the heat then ends. */
  predC: number;
  predT: number;
  /** [kg] Carbon to put back in the ladle to reach the target, if the heat ends under the grade's. */
  recarburiseKg: number;
  /** [°C] How far over the window, or under it, the heat ends in spite of all that the vessel can do. */
  stillOffCelsius: number;
}

type Vessel = ModelChoice & { plant: Plant };

function joinedAt(charge: Charge, sample: Bath, choice: ModelChoice) {
  const model = modelOf(choice);
  const curveWith = (extra: Additions) =>
    model({ ...charge, additions: plus(charge.additions, extra) });
  const reachable = (carbonPct: number) =>
    Math.min(sample.c, Math.max(CARBON_FLOOR_PCT, carbonPct));
  const totalFor = (carbonPct: number, extra: Additions) =>
    oxygenFor(curveWith(extra), Math.max(CARBON_FLOOR_PCT, reachable(carbonPct)));
  const blownNm3 = totalFor(sample.c, {});
  const atSample = curveWith({})(blownNm3);

  return {
    /** [Nm³] Negative if the additions' own oxygen already takes carbon lower. */
    oxygenTo: (carbonPct: number, extra: Additions) => totalFor(carbonPct, extra) - blownNm3,

    after(o2Volume: number, extra: Additions): Bath {
      const blow = curveWith(extra)(blownNm3 + o2Volume);
      const c =
        o2Volume < 0 ? Math.max(CARBON_FLOOR_PCT, blow.carbonPct) : reachable(blow.carbonPct);
      return { c, t: sample.t + blow.celsius - atSample.celsius };
    },
  };
}

/** Where a sampled heat is expected to be after more oxygen and additions, or with negative oxygen where it was before. */
export const bathAfterMore = (
  charge: Charge,
  sample: Bath,
  choice: ModelChoice,
  o2Volume: number,
  additions: Additions,
): Bath => joinedAt(charge, sample, choice).after(o2Volume, additions);

/** Scrap may not fit, so of the fluxes that bring no oxygen it is the one that gives off most gas. */
function coolantWithoutOxygen({ materials }: Charge, vessel: Vessel): string {
  const fluxes = materials.filter(
    (material) => material.role === 'flux' && !material.analysis.oxideO && knows(vessel, material),
  );
  return maxBy(fluxes, (material) => shareOf(material, 'co2'))?.id ?? 'lime';
}

function correctionOf(plan: HeatPlan, sample: Bath, target: Bath, vessel: Vessel) {
  const { oxygenTo, after } = joinedAt(plan, sample, vessel);
  const { cMin, cMax, tMin, tMax } = plan.grade;
  const needsOxygen = above(sample.c, cMax);
  const oxygenWith = (extra: Additions) =>
    needsOxygen ? Math.max(0, oxygenTo(target.c, extra)) : 0;
  const endWith = (extra: Additions) => after(oxygenWith(extra), extra).t;
  const lowestInGrade = Math.max(cMin, OVER_OXIDISED_PCT.always);

  /** [Nm³] Within the grade's carbon if that is enough, and else below it. */
  function warming(): number {
    function oxygenToReach(celsius: number, lowestPct: number) {
      const [least, most] = [oxygenWith({}), oxygenTo(lowestPct, {})];
      return solve(
        (o2Volume) => after(o2Volume, {}).t - celsius,
        least,
        Math.max(least, most),
        0.01,
      );
    }
    const inGrade = oxygenToReach(target.t, lowestInGrade);
    if (after(inGrade, {}).t >= Math.min(target.t, tMin + INSIDE_BY) - 0.01) return inGrade;
    return oxygenToReach(Math.min(target.t, tMin + REBLOW_AIM_INSIDE), OVER_OXIDISED_PCT.always);
  }

  function cooling(): Additions {
    function added(id: string, before: Additions): Additions {
      const extra = (tonnes: number) => plus(before, { [id]: tonnes });
      const room =
        ceilingOn(plan, id, 'coolant') -
        (withId(plan.materials, id)?.role === 'flux' ? 0 : tonnesOf(plan, id));
      // Ore brings oxygen, so with the lance off it goes on lowering the carbon.
      const spareNm3 = (tonnes: number) =>
        oxygenTo(Math.min(target.c, lowestInGrade), extra(tonnes));
      const most = roundDown(
        spareNm3(room) >= -1e-3 ? room : solve(spareNm3, 0, room, 1e-3),
        TRIM_DECIMALS,
      );
      return extra(
        round(
          solve((tonnes) => endWith(extra(tonnes)) - target.t, 0, most, 0.01),
          TRIM_DECIMALS,
        ),
      );
    }
    const { coolant } = trimsFor(plan, vessel);
    const first = added(coolant, {});
    if (endWith(first) <= Math.max(target.t, tMax - INSIDE_BY) + 0.5) return first;
    return added(coolantWithoutOxygen(plan, vessel), first[coolant] >= LEAST_ORE ? first : {});
  }

  const margin = needsOxygen ? INSIDE_BY : 0;
  const coolant = above(endWith({}), tMax - margin) ? cooling() : {};
  const o2Volume = below(endWith({}), tMin + margin) ? warming() : oxygenWith(coolant);
  return { o2Volume, coolant, end: after(o2Volume, coolant) };
}

/** The plan's additions must be those that are in the vessel by now. */
export function finishBlow(plan: HeatPlan, sample: Bath, vessel: Vessel): Finish {
  const window = gradeWindow(plan.grade);
  const wanted = targetOf(plan);
  const target = {
    c: heldTo(Math.max(wanted.c, OVER_OXIDISED_PCT.always), window.c),
    t: heldTo(wanted.t, widened(window.t, -INSIDE_BY)),
  };
  const { o2Volume, coolant, end } = correctionOf(plan, sample, target, vessel);
  const shown = bathAsShown(end);
  return {
    verdict: o2Volume >= 0.5 ? 'blow' : Object.keys(coolant).length > 0 ? 'cool' : 'tap',
    o2Volume,
    coolant,
    seconds: (60 * o2Volume) / vessel.plant.o2Flow,
    predC: end.c,
    predT: end.t,
    recarburiseKg: below(shown.c, window.c.min) ? 10 * (target.c - shown.c) * steelYield(plan) : 0,
    stillOffCelsius: shown.t - heldTo(shown.t, window.t),
  };
}
