import sumBy from 'lodash/sumBy';

import {
  LADLE_ELEMENTS,
  type Alloy,
  type AlloyWeights,
  type Analysis,
  type LadleElement,
} from './alloys';
import { byField } from '../by-field';
import { heldTo, type Range } from '../range';

/** The share of an added element that stays in the steel. */
export interface Recovery {
  /** At `USUAL_CARBON_PCT`. */
  share: number;
  /** [per % of dissolved oxygen] Never positive: a softer blow leaves more oxygen to burn the alloy. */
  perOxygen: number;
  /** How far each alloy's own share lies from that, its analysis being only nominal. */
  byAlloy: Record<string, number>;
  /** Of what the last sample showed, the share that the ladle's analysis bears out; and [%] what it adds to that. */
  ofSample: number;
  pickUp: number;
  /** [%] What a grade's own ladle practice adds to that. */
  byGrade: { code: string; pickUp: number }[];
}

export type Recoveries = Record<LadleElement, Recovery>;

export const USUAL_CARBON_PCT = 0.08;

const starting = (share: number, perOxygen: number): Recovery => ({
  share,
  perOxygen,
  byAlloy: {},
  ofSample: 1,
  pickUp: 0,
  byGrade: [],
});

/** Assumed. */
export const STARTING_RECOVERIES: Recoveries = {
  c: starting(0.92, -0.5),
  si: starting(0.82, -1.07),
  mn: starting(0.9, -0.5),
  al: starting(0.3, -2.4),
  cr: starting(0.95, -0.3),
  nb: starting(0.95, -0.1),
  v: starting(0.95, -0.1),
  ti: starting(0.6, -1.5),
  p: starting(1, 0),
};

export const recoveryBounds = (element: LadleElement): Range => {
  const { share } = STARTING_RECOVERIES[element];
  return { min: share / 2, max: Math.min(1, 2 * share) };
};

/** [%] Beyond that of a usual turndown. Carbon and oxygen are assumed to multiply to 0.003. */
export const extraOxygenPct = (carbonPct: number): number =>
  0.003 / Math.max(carbonPct, 0.03) - 0.003 / USUAL_CARBON_PCT;

export const recoveryAt = (
  element: LadleElement,
  { share, perOxygen, byAlloy }: Recovery,
  carbonPct: number,
  alloyId = '',
): number =>
  heldTo(
    share + (byAlloy[alloyId] ?? 0) + perOxygen * extraOxygenPct(carbonPct),
    recoveryBounds(element),
  );

/** The steel as it leaves the converter. */
export interface Tapped {
  gradeCode: string;
  steelTonnes: number;
  analysis: Analysis & { c: number };
}

/** [%] What each kilogram of an alloy adds, and what a mix comes to. That is below zero while oxygen is left to burn the element. */
export function responseOf(
  element: LadleElement,
  { gradeCode, steelTonnes, analysis }: Tapped,
  recoveries: Recoveries,
) {
  const recovery = recoveries[element];
  const pickUp =
    recovery.pickUp + (recovery.byGrade.find(({ code }) => code === gradeCode)?.pickUp ?? 0);
  const perKg = (alloy: Alloy) =>
    (recoveryAt(element, recovery, analysis.c, alloy.id) * (alloy.analysis[element] ?? 0)) /
    (1000 * steelTonnes);
  return {
    perKg,
    contentWith: (alloys: Alloy[], weights: AlloyWeights) =>
      recovery.ofSample * (analysis[element] ?? 0) +
      pickUp +
      sumBy(alloys, (alloy) => perKg(alloy) * (weights[alloy.id] ?? 0)),
  };
}

export const ladleAnalysis = (
  steel: Tapped,
  alloys: Alloy[],
  weights: AlloyWeights,
  recoveries: Recoveries,
): Record<LadleElement, number> =>
  byField(LADLE_ELEMENTS, (element) => {
    const { contentWith } = responseOf(element, steel, recoveries);
    return Math.max(0, contentWith(alloys, weights));
  });
