import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { chargeTonnes, hotMetalOf, type Charge } from './charge';
import { withFlux } from './flux';
import { windowMiddle, type Grade } from './grades';
import { planOf, type HeatPlan } from './heat-plan';
import { INPUT_LIMITS, MAX_SHARE } from './limits';
import { idsOf, type Material } from './materials';
import type { Conditions } from './models';
import { clamp, round, roundDown } from './precision';
import { predict } from './prediction';
import { solve } from './solve';

// All assumed: a starting point for a converter's very first heat, and nothing more.
export const TYPICAL_GRADE = 'S235JR';
const HOT_METAL = { hmTemp: 1340, hmC: 4.5, hmSi: 0.5, hmMn: 0.3, hmP: 0.08, hmS: 0.015 };
const SHARE_OF_CAPACITY = 0.97;

/** [t] A larger charge would need more than the limit on oxygen. */
const LARGEST_CHARGE = 420;

/** A common heat that fits the vessel, with the share of scrap that brings it to temperature. It is like the plant's `usual`, if that is known. */
export function typicalHeat(
  grade: Grade,
  materials: Material[],
  inForce: Conditions,
  usual?: Omit<Charge, 'materials'>,
): HeatPlan & { o2Volume: number } {
  // The plain shop formula would ask for scrap enough to freeze it.
  const conditions: Conditions = inForce.calibration ? inForce : { ...inForce, model: 'balance' };
  const { min: leastHotMetal } = INPUT_LIMITS.hmMass;
  const total = clamp(
    Math.round(
      Math.min(
        conditions.plant.capacity * SHARE_OF_CAPACITY,
        usual ? chargeTonnes({ ...usual, materials }) : Infinity,
      ),
    ),
    leastHotMetal,
    LARGEST_CHARGE,
  );
  const { c: targetC, t: targetT } = windowMiddle(grade);

  const fluxes = idsOf(materials.filter(({ role }) => role === 'flux'));
  const given = usual
    ? mapValues({ ...hotMetalOf(usual), ...pick(usual.additions, fluxes) }, (value) =>
        Number(value.toPrecision(value > 1000 ? 4 : 2)),
      )
    : HOT_METAL;

  function planWith(scrap: number) {
    const inputs = { ...given, hmMass: round(total - scrap, 6), scrap, targetC, targetT };
    const plan = planOf(grade, 'recipe', materials, inputs);
    return withFlux(plan, conditions);
  }

  const least = Math.max(0, total - INPUT_LIMITS.hmMass.max);
  const most = Math.min(total * MAX_SHARE.scrap, total - leastHotMetal);
  const scrap = solve(
    (tonnes) => predict(planWith(tonnes), conditions).predT - targetT,
    least,
    most,
    1,
  );
  const plan = planWith(roundDown(scrap, 1));
  return { ...plan, o2Volume: round(predict(plan, conditions).o2Volume, 0) };
}
