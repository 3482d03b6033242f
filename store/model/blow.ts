import type { Charge } from './charge';
import { clamp } from './precision';
import type { Bath } from './quantities';
import type { Slag } from './slag';
import { solve } from './solve';

export const TERMS = [
  'carbon',
  'silicon',
  'manganesePhosphorus',
  'iron',
  'constant',
  'scrap',
  'ore',
  'fluxes',
  'offGas',
  'losses',
  'calibration',
] as const;

export type Term = (typeof TERMS)[number];

/** What a blow's figures are made of. */
export interface Terms {
  /** [°C] These add up to the rise from the hot metal's temperature. */
  heat: Partial<Record<Term, number>>;
  /** [Nm³] These add up to the oxygen blown. */
  oxygen: Partial<Record<Term, number>>;
  slag: Slag;
}

/** The end of a blow, as a model sees it. */
export interface Blow {
  /** Not floored: it falls steadily with oxygen, and an overblow shows below `CARBON_FLOOR_PCT`. */
  carbonPct: number;
  celsius: number;
  slagTonnes: number;
  /** Worked out on demand, since solvers try hundreds of blows for each one shown. */
  terms: () => Terms;
}

/** One charge, blown with any volume of oxygen [Nm³]. */
export type BlowCurve = (o2Volume: number) => Blow;

/** The one forward function that every piece of advice is solved from. */
export type Model = (charge: Charge) => BlowCurve;

/** [%] A converter does not blow lower than this. */
export const CARBON_FLOOR_PCT = 0.02;

/** [Nm³] Well past the need of the largest valid charge. */
const SEARCH_LIMIT_NM3 = 60_000;

export const boundedCarbon = (carbonPct: number, charge: Charge): number =>
  clamp(carbonPct, CARBON_FLOOR_PCT, charge.hmC);

/** The model's own prediction, before any bias. */
export const bathAfter = (blow: Blow, charge: Charge): Bath => ({
  c: boundedCarbon(blow.carbonPct, charge),
  t: blow.celsius,
});

/** [Nm³] The oxygen that brings the charge down to that carbon, whatever the input limits say. */
export const oxygenFor = (curve: BlowCurve, carbonPct: number): number =>
  solve((o2Volume) => curve(o2Volume).carbonPct - carbonPct, 0, SEARCH_LIMIT_NM3, 1e-10);
