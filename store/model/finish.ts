import { CARBON_FLOOR_PCT, oxygenFor } from './blow';
import { tonnesOf, withField } from './charge';
import { ceilingOn, TRIM_DECIMALS } from './coolant';
import { targetOf, type HeatPlan } from './heat-plan';
import { modelOf, type ModelChoice } from './models';
import type { Plant } from './plant';
import { round, roundDown } from './precision';
import type { Bath } from './quantities';
import { solve } from './solve';
import { OVER_OXIDISED_PCT } from './warnings';

/** [°C] About what a dip thermocouple can tell apart. */
const ON_TARGET_CELSIUS = 5;

/** What is left to do from a sample, and where the heat then ends. */
export interface Finish {
  /** Extra oxygen [Nm³] and ore [t]. Both are 0 for a heat on target. */
  o2Volume: number;
  ore: number;
  seconds: number;
  predC: number;
  predT: number;
  /** Set if the temperature stays off target: carbon or ore is at its limit. */
  shortfall: 'stillCold' | 'stillHot' | null;
}

type Step = Omit<Finish, 'seconds' | 'shortfall'>;

/** [%] How far carbon may be brought down for the sake of the temperature. */
export const lowestFinishCarbon = (plan: HeatPlan): number =>
  Math.max(plan.grade.cMin, OVER_OXIDISED_PCT.always);

/**
 * Joins the model's curve where it has the sample's carbon, and follows it from the sample's
 * temperature. No bias applies: it estimates the very error that the sample has just measured.
 */
export function finishBlow(
  plan: HeatPlan,
  sample: Bath,
  conditions: ModelChoice & { plant: Plant },
): Finish {
  const model = modelOf(conditions);
  const target = targetOf(plan);
  const curveWith = (ore: number) => model(withField(plan, 'ore', tonnesOf(plan, 'ore') + ore));
  const oxygenTo = (carbonPct: number, ore: number) =>
    oxygenFor(curveWith(ore), Math.max(CARBON_FLOOR_PCT, Math.min(carbonPct, sample.c)));

  const blownNm3 = oxygenTo(sample.c, 0);
  const atSample = curveWith(0)(blownNm3);

  function step(o2Volume: number, ore: number): Step {
    const blow = curveWith(ore)(blownNm3 + o2Volume);
    return {
      o2Volume,
      ore,
      predC: Math.min(sample.c, Math.max(CARBON_FLOOR_PCT, blow.carbonPct)),
      predT: sample.t + (blow.celsius - atSample.celsius),
    };
  }
  const blowTo = (carbonPct: number, ore: number) =>
    step(Math.max(0, oxygenTo(carbonPct, ore) - blownNm3), ore);

  function cooled(): Step {
    const room = roundDown(
      ceilingOn(plan, 'ore', 'coolant') - tonnesOf(plan, 'ore'),
      TRIM_DECIMALS,
    );
    // Ore brings oxygen, so with the lance off it goes on lowering the carbon.
    const lowest = Math.min(target.c, lowestFinishCarbon(plan));
    const spareNm3 = (tonnes: number) => oxygenTo(lowest, tonnes) - blownNm3;
    const most = spareNm3(room) >= 0 ? room : solve(spareNm3, 0, room, 1e-3);
    const ore = solve((tonnes) => blowTo(target.c, tonnes).predT - target.t, 0, most, 0.01);
    return blowTo(target.c, Math.min(round(ore, TRIM_DECIMALS), roundDown(most, TRIM_DECIMALS)));
  }

  function heated(leastNm3: number): Step {
    const mostNm3 = Math.max(leastNm3, blowTo(lowestFinishCarbon(plan), 0).o2Volume);
    const o2Volume = solve((volume) => step(volume, 0).predT - target.t, leastNm3, mostNm3, 0.01);
    return step(o2Volume, 0);
  }

  function shortfallOf({ predT }: Step): Finish['shortfall'] {
    if (Math.abs(predT - target.t) <= ON_TARGET_CELSIUS) return null;
    return predT < target.t ? 'stillCold' : 'stillHot';
  }

  let end = blowTo(target.c, 0);
  const off = shortfallOf(end);
  if (off) end = off === 'stillHot' ? cooled() : heated(end.o2Volume);
  return {
    ...end,
    seconds: (60 * end.o2Volume) / conditions.plant.o2Flow,
    shortfall: shortfallOf(end),
  };
}
