import meanBy from 'lodash/meanBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { followDrift } from './drift';
import { likelyManganese, type LabHistory } from './lab-estimates';
import type { Observation } from './observation';
import { evaluate, fitLinear } from './regression';
import { median, recencyWeights } from './statistics';
import type { Steps } from './steps';
import { byField } from '../model/by-field';
import { steelYield } from '../model/charge';
import { idsOf } from '../model/materials';
import { heldTo, within, type Range } from '../model/range';
import { AIMED_ELEMENTS, elementIn, type LadleElement } from '../model/tap/alloys';
import {
  extraOxygenPct,
  recoveryAt,
  recoveryBounds,
  STARTING_RECOVERIES,
  type Recoveries,
  type Recovery,
} from '../model/tap/ladle';

/** Fitted. */
const HALF_LIFE_TAPS = 40;
const WINDOW_TAPS = 150;

/** The starting recovery counts as this many taps, so that one mistyped analysis does not set it. */
const STARTING_TAPS = 1;

/** Below this, the ladle's offset from the last sample cannot be told from a recovery. */
const FEWEST_OFFSET_TAPS = 30;

/** How far one alloy's recovery is expected to lie from its element's. Fitted. */
const ALLOY_SPREAD = 0.2;

/** [%] Less than this of an element says nothing of its recovery. */
const LEAST_ADDED_PCT = 0.005;

/** A weight further than this from the yield formula is a part cast, or a slip. */
const YIELD_BOUNDS: Range = { min: 0.88, max: 1.1 };

export interface Tapping {
  recoveries: Recoveries;
  /** How many taps each rests on. */
  taps: Partial<Record<LadleElement, number>>;
  /** Weighed steel over the yield formula's. */
  yieldFactor: number;
}

export const NO_TAPPING: Tapping = { recoveries: STARTING_RECOVERIES, taps: {}, yieldFactor: 1 };

interface Gain {
  grade: string;
  carbonPct: number;
  /** [%] The element before and after, and all that the alloys held of it. */
  before: number;
  after: number;
  added: number;
  addedBy: Record<string, number>;
}

function* fitRecovery(element: LadleElement, gains: Gain[]): Steps<Recovery> {
  const start = STARTING_RECOVERIES[element];
  const recency = recencyWeights(gains.length, HALF_LIFE_TAPS);
  const usual = meanBy(gains, 'added');
  const { constant, slopes } = yield* fitLinear({
    rows: gains.map(({ carbonPct }) => [extraOxygenPct(carbonPct)]),
    values: gains.map(
      ({ carbonPct, before, after, added }) =>
        (after - before) / added - recoveryAt(element, start, carbonPct),
    ),
    weights: gains.map(({ added }, i) => (recency[i] * added) / usual),
    priors: [{ min: 2 * start.perOxygen, max: -0.8 * start.perOxygen, spread: -start.perOxygen }],
    leastNoise: 0.03,
  });
  const trust = gains.length / (gains.length + STARTING_TAPS);
  const recovery = {
    ...start,
    share:
      start.share + trust * (heldTo(start.share + constant, recoveryBounds(element)) - start.share),
    perOxygen: start.perOxygen + trust * slopes[0],
  };
  if (gains.length < FEWEST_OFFSET_TAPS) return recovery;

  // A turndown sample is noisy, so the ladle follows it only in part.
  const ids = uniq(gains.flatMap(({ addedBy }) => Object.keys(addedBy)));
  const { min, max } = recoveryBounds(element);
  const alloyPrior = { min: min - recovery.share, max: max - recovery.share, spread: ALLOY_SPREAD };
  const rows = gains.map(({ before, addedBy }) => [before, ...ids.map((id) => addedBy[id] ?? 0)]);
  const values = gains.map(
    ({ carbonPct, before, after, added }) =>
      after - before - added * recoveryAt(element, recovery, carbonPct),
  );
  const offset = yield* fitLinear({
    rows,
    values,
    weights: recency,
    priors: [{ min: -0.5, max: 0, spread: 0.3 }, ...ids.map(() => alloyPrior)],
    leastNoise: 0.005,
  });
  const grades = gains.map(({ grade }) => grade);
  const { offsetFor } = followDrift(
    values.map((value, i) => value - evaluate(offset, rows[i])),
    grades,
  );
  return {
    ...recovery,
    byAlloy: byField(ids, (_, i) => offset.slopes[i + 1]),
    ofSample: 1 + offset.slopes[0],
    pickUp: offset.constant,
    byGrade: uniq(grades).map((code) => ({ code, pickUp: offsetFor(code) })),
  };
}

/** From heats given oldest first. */
export function* learnTapping(heats: Observation[], lab: LabHistory): Steps<Tapping> {
  const tapped = heats
    .flatMap((heat) => (heat.tap ? { heat, ...heat.tap } : []))
    .slice(-WINDOW_TAPS);
  const factors = tapped.map(({ heat, steelTonnes = NaN }) => steelTonnes / steelYield(heat));
  const yieldFactor = median([1, ...factors.filter((factor) => within(factor, YIELD_BOUNDS))]);
  const learned: Tapping = { recoveries: { ...STARTING_RECOVERIES }, taps: {}, yieldFactor };

  for (const element of AIMED_ELEMENTS) {
    const gains = tapped.flatMap(({ heat, alloys, weights, before, ladle }, i) => {
      const after = ladle[element];
      if (after === undefined) return [];
      const steelTonnes =
        steelYield(heat) * (within(factors[i], YIELD_BOUNDS) ? factors[i] : yieldFactor);
      const carriers = alloys.filter(({ id, analysis }) => weights[id] && analysis[element]);
      const addedBy = byField(
        idsOf(carriers),
        (_, n) => elementIn([carriers[n]], weights, element) / (10 * steelTonnes),
      );
      const added = sum(Object.values(addedBy));
      const sampled = before[element] ?? (element === 'mn' ? likelyManganese(heat, lab) : 0);
      return added < LEAST_ADDED_PCT
        ? []
        : { grade: heat.gradeName, carbonPct: before.c, before: sampled, after, added, addedBy };
    });
    if (gains.length === 0) continue;
    learned.recoveries[element] = yield* fitRecovery(element, gains);
    learned.taps[element] = gains.length;
  }
  return learned;
}
