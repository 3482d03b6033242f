// The phosphorus and sulphur that are left in the steel at turndown.

import sumBy from 'lodash/sumBy';

import { steelYield, type Charge, type HotMetal } from './charge';
import { targetOf, type HeatPlan } from './heat-plan';
import { inventoryOf } from './inventory';
import type { Conditions } from './models';
import { byBath, type Bath } from './quantities';
import { heldTo, type Range } from './range';
import { burnableIn, ironFor, slagOf, type Slag } from './slag';

/**
 * (P) / [P] at equilibrium. The coefficients are taken as given from a published correlation in
 * mass % and kelvin, and are checked here against one known answer.
 */
export const phosphorusPartition = (
  { cao, mgo, p2o5, mno, fe }: Omit<Slag, 'sio2' | 'tonnes'>,
  celsius: number,
): number =>
  10 **
    (0.068 * (cao + 0.42 * mgo + 1.16 * p2o5 + 0.2 * mno) + 11_570 / (celsius + 273.15) - 10.52) *
  fe ** 2.5;

/** Share of that ratio which a blow reaches. Fitted on one plant, with the iron below. */
const SHARE_OF_EQUILIBRIUM = 0.6;

/** [%] The slag's iron as phosphorus feels it: what burns in the last seconds has little time to act. */
const activeIronPct = (carbonPct: number) => Math.min(26, 12 + 0.25 / carbonPct);

/** [%] Past this the correlation would have more phosphorus in the charge leave less in the steel. */
const MOST_P2O5_PCT = 4;

const REFERENCE_CELSIUS = 1650;

/** What physics says, and the logarithms of two of its factors: the slag's, and the charge's phosphorus. */
export function physicalPhosphorus(charge: Charge, bath: Bath) {
  const inventory = inventoryOf(charge);
  const slag = slagOf(inventory, burnableIn(inventory), ironFor(activeIronPct(bath.c), inventory));
  slag.p2o5 = Math.min(slag.p2o5, MOST_P2O5_PCT);
  const steelTonnes = steelYield(charge);
  const shareLeftAt = (celsius: number) =>
    1 /
    (1 + (SHARE_OF_EQUILIBRIUM * phosphorusPartition(slag, celsius) * slag.tonnes) / steelTonnes);
  const inputPct = (100 * inventory.p) / steelTonnes;
  return {
    pct: inputPct * shareLeftAt(bath.t),
    slag: Math.log(shareLeftAt(REFERENCE_CELSIUS)),
    input: Math.log(inputPct),
  };
}

export const PHOSPHORUS_FACTORS = ['slag', 'input'] as const;

/** What the lab's results have taught. Each part is null until there are enough of them. */
export interface Chemistry {
  /** On the logarithm of the physical estimate. Beyond a factor's range, physics alone acts. */
  phosphorus:
    | ({ constant: number } & Record<
        (typeof PHOSPHORUS_FACTORS)[number],
        Range & { slope: number }
      >)
    | null;
  /** On the hot metal's sulphur. */
  sulphur: (Range & { constant: number; slope: number }) | null;
}

export const NO_CHEMISTRY: Chemistry = { phosphorus: null, sulphur: null };

export function endPhosphorusPct(
  charge: Charge,
  bath: Bath,
  { phosphorus: learned }: Chemistry,
): number {
  const physical = physicalPhosphorus(charge, bath);
  if (!learned) return physical.pct;
  const correction = sumBy(
    PHOSPHORUS_FACTORS,
    (factor) => learned[factor].slope * heldTo(physical[factor], learned[factor]),
  );
  return physical.pct * Math.exp(learned.constant + correction);
}

/** The shop's rule of thumb. */
const SULPHUR_LEFT_SHARE = 0.85;

export function endSulphurPct({ hmS }: HotMetal, { sulphur: learned }: Chemistry): number {
  if (!learned) return hmS * SULPHUR_LEFT_SHARE;
  const seen = Math.min(hmS, learned.max);
  return Math.max(0, learned.constant + learned.slope * seen + (hmS - seen) * SULPHUR_LEFT_SHARE);
}

/**
 * Share of a predicted miss that is still there at turndown, since blowers steer to the target on
 * the way. Fitted.
 */
const MISS_THAT_STAYS = 0.25;

/** [%] Null under the shop formula, which has no slag to estimate it from. */
export function predictedPhosphorus(
  plan: HeatPlan,
  predicted: Bath,
  { model, chemistry }: Conditions,
): number | null {
  if (model === 'linear') return null;
  const target = targetOf(plan);
  const share = chemistry.phosphorus ? MISS_THAT_STAYS : 1;
  return endPhosphorusPct(
    plan,
    byBath((quantity) => target[quantity] + share * (predicted[quantity] - target[quantity])),
    chemistry,
  );
}
