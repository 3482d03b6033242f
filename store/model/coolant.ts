import { chargeTonnes, roleTonnes, tonnesOf, withField, type Charge } from './charge';
import { targetOf, type HeatPlan } from './heat-plan';
import { maxScrapTonnes } from './limits';
import type { Conditions } from './models';
import { clamp, round, roundDown } from './precision';
import { predict, recharger } from './prediction';
import { solve } from './solve';

/** [°C] Nearer than this to the target, the charge is left alone. */
const ON_TARGET_CELSIUS = 3;

/** Of hot metal plus scrap. More ore than this makes the vessel slop. */
const MAX_ORE_SHARE = 0.05;

/** Scrap is weighed to 100 kg, and ore to 10 kg. */
export const COOLANT_DECIMALS = { scrap: 1, ore: 2 };

type Coolant = keyof typeof COOLANT_DECIMALS;

/** What keeps coolant from bringing a heat to its temperature. */
export type CoolantLimit = 'coolantFull' | 'oreFull' | 'noCoolantLeft' | 'noOreLeft';

export interface Cooled {
  plan: HeatPlan;
  limit: CoolantLimit | null;
}

/** [t] The most ore that advice may bring the charge to; never less than it already holds. */
export const oreCeiling = (charge: Charge): number =>
  Math.max(
    tonnesOf(charge, 'ore'),
    roundDown(MAX_ORE_SHARE * chargeTonnes(charge), COOLANT_DECIMALS.ore),
  );

function scrapCeiling(charge: Charge, capacity: number): number {
  const { hmMass } = charge;
  const scrap = tonnesOf(charge, 'scrap');
  const room =
    Math.min(maxScrapTonnes(hmMass), capacity - hmMass) - (roleTonnes(charge, 'scrap') - scrap);
  return Math.max(scrap, roundDown(room, COOLANT_DECIMALS.scrap));
}

/** Brings a heat to its temperature. Hot: adds scrap, then ore. Cold: takes out ore, then scrap. */
export function withCoolant(
  start: HeatPlan,
  conditions: Conditions,
  scrapCharged: boolean,
): Cooled {
  const target = targetOf(start).t;
  const excessOf = (plan: HeatPlan) => predict(plan, conditions).predT - target;

  const recharged = recharger(start, conditions);
  let plan = start;
  let excess = excessOf(plan);
  const hot = excess > 0;
  const stillOff = () => (hot ? excess : -excess) > ON_TARGET_CELSIUS;

  function move(coolant: Coolant, towards: number) {
    const from = tonnesOf(plan, coolant);
    if (!stillOff() || from === towards || (coolant === 'scrap' && scrapCharged)) return;
    const exact = solve(
      (tonnes) => excessOf(recharged(withField(plan, coolant, tonnes))),
      from,
      towards,
      0.01,
    );
    if (exact === from) return;
    const weighed = round(exact, COOLANT_DECIMALS[coolant]);
    plan = recharged(
      withField(plan, coolant, clamp(weighed, Math.min(from, towards), Math.max(from, towards))),
    );
    excess = excessOf(plan);
  }

  if (hot) {
    move('scrap', scrapCeiling(plan, conditions.plant.capacity));
    move('ore', oreCeiling(plan));
  } else {
    move('ore', 0);
    move('scrap', 0);
  }

  if (!stillOff()) return { plan, limit: null };
  if (hot) return { plan, limit: scrapCharged ? 'oreFull' : 'coolantFull' };
  return {
    plan,
    limit: scrapCharged && tonnesOf(plan, 'scrap') > 0 ? 'noOreLeft' : 'noCoolantLeft',
  };
}
