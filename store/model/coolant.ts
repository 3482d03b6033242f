import { basicity, limeFor } from './basicity';
import {
  chargeTonnes,
  roleTonnes,
  tonnesOf,
  withField,
  type Additions,
  type Charge,
} from './charge';
import { targetOf, type HeatPlan } from './heat-plan';
import { MAX_SHARE, maxScrapTonnes } from './limits';
import { withId } from './materials';
import { knows, type Conditions } from './models';
import type { Plant } from './plant';
import { clamp, round, roundDown, roundUp } from './precision';
import { predict } from './prediction';
import type { Range } from './range';
import { solve } from './solve';

/** [°C] Nearer than this to the target, the charge is left alone. */
export const ON_TARGET_CELSIUS = 3;

/** Of hot metal plus scrap. More makes the vessel slop. Assumed. */
const MOST_SHARE = { coolant: 0.05, fuel: 0.015 };

/** Scrap is weighed to 100 kg, and coolant and fuel to 10 kg. */
const SCRAP_DECIMALS = 1;
export const TRIM_DECIMALS = 2;

/** What keeps a heat from its temperature, with the scrap free or already charged. */
export type CoolantLimit =
  'coolantFull' | 'oreFull' | 'noCoolantLeft' | 'noOreLeft' | 'fuelFull' | 'allCharged';

/** [t] The most that advice may bring an addition to; never less than the charge already holds. */
export const ceilingOn = (charge: Charge, id: string, use: keyof typeof MOST_SHARE): number =>
  Math.max(tonnesOf(charge, id), roundDown(MOST_SHARE[use] * chargeTonnes(charge), TRIM_DECIMALS));

/** The plant's choices, as far as this heat has those materials and its model knows them. */
export function trimsFor({ materials }: Charge, conditions: Pick<Conditions, 'model' | 'plant'>) {
  const usable = (id: string | null) =>
    withId(
      materials.filter((material) => knows(conditions, material)),
      id,
    )?.id;
  return {
    coolant: usable(conditions.plant.coolant) ?? 'ore',
    fuel: usable(conditions.plant.fuel),
  };
}

export const otherScrapTonnes = (charge: Charge): number =>
  roleTonnes(charge, 'scrap') - tonnesOf(charge, 'scrap');

/** [t] How far scrap may go beside the hot metal as entered. */
export function scrapRoom(charge: Charge, { capacity }: Plant): Range {
  const most =
    Math.min(maxScrapTonnes(charge.hmMass), capacity - charge.hmMass) - otherScrapTonnes(charge);
  // A smaller charge must not put another addition over its limit.
  const largest = Math.max(
    ...charge.materials.map(({ id, role }) => (role === 'scrap' ? 0 : tonnesOf(charge, id))),
  );
  const least = largest / MAX_SHARE.addition - charge.hmMass - otherScrapTonnes(charge);
  return { min: Math.max(0, least), max: most };
}

export interface Steering {
  /** Null if the scrap is charged. */
  scrapRoom: Range | null;
  /** Makes the rest of a plan follow a changed addition. */
  follow: (plan: HeatPlan) => HeatPlan;
}

/** Hot: takes out fuel, then adds scrap, then coolant. Cold: takes out coolant, then scrap, then adds fuel. */
export function withCoolant(
  start: HeatPlan,
  conditions: Conditions,
  { scrapRoom: room, follow }: Steering,
  inVessel: Additions,
): { plan: HeatPlan; limit: CoolantLimit | null } {
  const { coolant, fuel } = trimsFor(start, conditions);
  const excessOf = (plan: HeatPlan) => predict(plan, conditions).predT - targetOf(start).t;

  let plan = start;
  let excess = excessOf(plan);
  const hot = excess > 0;
  const stillOff = () => (hot ? excess : -excess) > ON_TARGET_CELSIUS;

  /** A fuel's silica needs lime, which takes back much of its heat. */
  function planWith(id: string, tonnes: number) {
    const changed = withField(plan, id, tonnes);
    if (id !== fuel || hot) return follow(changed);
    const held = Math.min(plan.grade.basicityTarget, basicity(plan, conditions.plant));
    return follow(
      withField(
        changed,
        'lime',
        Math.max(tonnesOf(plan, 'lime'), roundUp(limeFor(held, changed, conditions.plant), 1)),
      ),
    );
  }

  function move(id: string, limit: number, decimals = TRIM_DECIMALS) {
    const towards = Math.max(limit, inVessel[id] ?? 0);
    const from = tonnesOf(plan, id);
    if (!stillOff() || from === towards) return;
    const exact = solve(
      (tonnes) => excessOf(planWith(id, tonnes)),
      from,
      towards,
      id === fuel ? 1.5 : 0.2,
    );
    if (exact === from) return;
    plan = planWith(
      id,
      clamp(round(exact, decimals), Math.min(from, towards), Math.max(from, towards)),
    );
    excess = excessOf(plan);
  }

  const scrap = tonnesOf(start, 'scrap');
  if (hot) {
    if (fuel) move(fuel, 0);
    if (room) move('scrap', Math.max(scrap, roundDown(room.max, SCRAP_DECIMALS)), SCRAP_DECIMALS);
    move(coolant, ceilingOn(plan, coolant, 'coolant'));
  } else {
    move(coolant, 0);
    for (const { id, role } of start.materials) if (role === 'coolant') move(id, 0);
    if (room) move('scrap', Math.min(scrap, roundUp(room.min, SCRAP_DECIMALS)), SCRAP_DECIMALS);
    if (fuel) move(fuel, ceilingOn(plan, fuel, 'fuel'));
  }

  if (!stillOff()) return { plan, limit: null };
  if (hot) return { plan, limit: room ? 'coolantFull' : 'oreFull' };
  if (!fuel && inVessel[coolant]) return { plan, limit: 'allCharged' };
  if (fuel) return { plan, limit: 'fuelFull' };
  return { plan, limit: !room && scrap > 0 ? 'noOreLeft' : 'noCoolantLeft' };
}
