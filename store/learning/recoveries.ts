import meanBy from 'lodash/meanBy';
import pick from 'lodash/pick';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { followDrift } from './drift';
import { likelyManganese, type LabHistory } from './lab-estimates';
import type { Observation } from './observation';
import { onceEach } from './once-each';
import { evaluate, fitLinear } from './regression';
import { median, recencyWeights } from './statistics';
import { mapInSteps, type Steps } from './steps';
import { byField } from '../model/by-field';
import { additionsOf, steelYield } from '../model/charge';
import { heldTo, widened, within, type Range } from '../model/range';
import {
  AIMED_ELEMENTS,
  elementIn,
  type AlloyWeights,
  type LadleElement,
} from '../model/tap/alloys';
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
const WINDOW_TAPS = 300;

/** The starting recovery counts as this many taps, so that one mistyped analysis does not set it. */
const STARTING_TAPS = 1;

/** Below this, the ladle's offset from the last sample cannot be told from a recovery. */
const FEWEST_OFFSET_TAPS = 30;

/** How far one alloy's recovery is expected to lie from its element's. Fitted. */
const ALLOY_SPREAD = 0.5;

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
  /** Of the element, by alloy. */
  kilograms: AlloyWeights;
  pctPerKg: number;
}

/** [%] How far two analyses of one steel may disagree. Assumed. */
const ANALYSIS_SLACK_PCT = 0.1;

/** A ladle that no recovery explains was mistyped. */
const isPossible = (element: LadleElement, { before, after, added }: Gain) =>
  within((after - before) / added, widened(recoveryBounds(element), ANALYSIS_SLACK_PCT / added));

function* fitShare(element: LadleElement, gains: Gain[]): Steps<Recovery> {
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
  return {
    ...start,
    share:
      start.share + trust * (heldTo(start.share + constant, recoveryBounds(element)) - start.share),
    perOxygen: start.perOxygen + trust * slopes[0],
  };
}

/** What the share leaves unexplained. A turndown sample is noisy, so the ladle follows it only in part. */
function* fitOffsets(element: LadleElement, gains: Gain[], recovery: Recovery): Steps<Recovery> {
  const ids = Object.keys(
    Object.assign({}, ...gains.map(({ kilograms }) => kilograms)) as AlloyWeights,
  );
  const { min, max } = recoveryBounds(element);
  const alloyPrior = { min: min - recovery.share, max: max - recovery.share, spread: ALLOY_SPREAD };
  const rows = gains.map(({ before, kilograms, pctPerKg }) => [
    before,
    ...ids.map((id) => pctPerKg * (kilograms[id] ?? 0)),
  ]);
  const values = gains.map(
    ({ carbonPct, before, after, added }) =>
      after - before - added * recoveryAt(element, recovery, carbonPct),
  );
  const offset = yield* fitLinear({
    rows,
    values,
    weights: recencyWeights(gains.length, HALF_LIFE_TAPS),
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

/** Its yield by the formula [t], and each element's kilograms by the alloy that brought them. */
const broughtTo = onceEach((heat: Observation) => {
  const { alloys = [], weights = {} } = heat.tap ?? {};
  const kilograms = byField(AIMED_ELEMENTS, (element) =>
    additionsOf(Object.keys(weights), (id) => elementIn(alloys, { [id]: weights[id] }, element)),
  );
  return { formulaTonnes: steelYield(heat), kilograms };
});

/** From heats given oldest first. */
export function* learnTapping(heats: Observation[], lab: LabHistory): Steps<Tapping> {
  const tapped = heats.filter(({ tap }) => tap).slice(-WINDOW_TAPS);
  const brought = yield* mapInSteps(tapped, broughtTo);
  const factors = tapped.map(({ tap }, i) => (tap?.steelTonnes ?? NaN) / brought[i].formulaTonnes);
  const yieldFactor = median([1, ...factors.filter((factor) => within(factor, YIELD_BOUNDS))]);
  const learned: Tapping = { recoveries: { ...STARTING_RECOVERIES }, taps: {}, yieldFactor };

  for (const element of AIMED_ELEMENTS) {
    const gains: Gain[] = [];
    tapped.forEach((heat, i) => {
      const [after, kilograms] = [heat.tap?.ladle[element], brought[i].kilograms[element]];
      if (!heat.tap || after === undefined) return;
      const pctPerKg =
        0.1 /
        brought[i].formulaTonnes /
        (within(factors[i], YIELD_BOUNDS) ? factors[i] : yieldFactor);
      const before =
        heat.tap.before[element] ?? (element === 'mn' ? likelyManganese(heat, lab) : 0);
      gains.push({
        grade: heat.gradeName,
        carbonPct: heat.tap.before.c,
        before,
        after,
        added: pctPerKg * sum(Object.values(kilograms)),
        kilograms,
        pctPerKg,
      });
    });
    const telling = gains.filter(
      (gain) => gain.added >= LEAST_ADDED_PCT && isPossible(element, gain),
    );
    if (telling.length === 0) continue;
    const recovery = yield* fitShare(element, telling);
    learned.recoveries[element] =
      telling.length < FEWEST_OFFSET_TAPS ? recovery : yield* fitOffsets(element, gains, recovery);
    learned.taps[element] = telling.length;
  }
  return learned;
}

/** After a restart, an element's earlier recovery stands in until this many new taps have taught it. */
const FEWEST_FRESH_TAPS = 5;

export function standingIn(earlier: Tapping, fresh: Tapping): Tapping {
  const taught = AIMED_ELEMENTS.filter(
    (element) =>
      (fresh.taps[element] ?? 0) >= Math.min(FEWEST_FRESH_TAPS, earlier.taps[element] ?? 1),
  );
  return {
    recoveries: { ...earlier.recoveries, ...pick(fresh.recoveries, taught) },
    taps: { ...earlier.taps, ...pick(fresh.taps, taught) },
    yieldFactor: (taught.length > 0 ? fresh : earlier).yieldFactor,
  };
}
