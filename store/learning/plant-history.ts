// "Where did heats run like this one end?" Its slopes are free, and as flat as the operators'
// corrections make them, so it predicts a log well and must never drive advice.

import { followDrift, type Drift } from './drift';
import { refitInterval } from './fit-calibration';
import type { Observation } from './observation';
import { fitPlane } from './regression';
import { columnsOf, quantile, recencyWeights, spanOf, standardDeviation } from './statistics';
import { mapInSteps, type Steps } from './steps';
import { balance } from '../model/balance/balance';
import { bathAfter } from '../model/blow';
import { heightAt, heldWithin, traitsOf, type Plane, type Span } from '../model/calibration';
import { ADDITIONS } from '../model/charge';
import type { Bath } from '../model/grades';

const FEWEST_HISTORY_HEATS = 30;
export const HISTORY_WINDOW = 600;

/** Fitted. */
const HALF_LIFE_HEATS = 400;

/** The correlation that any one input is expected to have with the outcome. Fitted. */
const PRIOR_CORRELATION = 0.15;

/** The ends of an 80 % range. */
const RANGE_SHARES = [0.1, 0.9];

/** About how many slopes the ridge leaves free; errors inside the fit run smaller by that much. */
const FREE_SLOPES = 6;

/** Carbon scatters in proportion to its level, so it is fitted on its logarithm. */
const CARBON_OFFSET_PCT = 0.002;
const SCALES = {
  c: {
    to: (c: number) => Math.log(c + CARBON_OFFSET_PCT),
    from: (value: number) => Math.max(0, Math.exp(value) - CARBON_OFFSET_PCT),
    leastNoise: 0.02,
  },
  t: { to: (t: number) => t, from: (value: number) => value, leastNoise: 1 },
};

type Run = Omit<Observation, keyof Bath>;

/** The charge's traits, its oxygen per tonne, and where the heat balance says that it ends. */
function computeInputs(run: Run): number[] {
  const { c, t } = bathAfter(balance(run)(run.o2Volume), run);
  return [...traitsOf(run), run.o2Volume / run.hmMass, t, c, Math.log(c)];
}

/** How far past the history's range each of those inputs may lie in a heat "like these". Assumed. */
const ALIKE_WITHIN = [
  ...[10, 40, 0.4, 0.25, 0.3, 0.05],
  ...ADDITIONS.map((addition) => (addition === 'scrap' ? 0.06 : 0.02)),
  ...[4, 60, 0.2, Infinity],
];

const inputsByRun = new WeakMap<Run, number[]>();

function inputsOf(run: Run): number[] {
  const inputs = inputsByRun.get(run) ?? computeInputs(run);
  inputsByRun.set(run, inputs);
  return inputs;
}

const gradeKey = ({ grade }: Run) => grade.toUpperCase();

interface Outcome {
  plane: Plane;
  drift: Drift;
  /** From the likely value to each end of its range, on the fitted scale. */
  reach: number[];
}

export interface PlantHistory extends Record<keyof Bath, Outcome> {
  span: Span;
  /** Heats until the slopes are fitted again. */
  refitIn: number;
}

function* fitFreely(rows: number[][], values: number[], leastNoise: number): Steps<Plane> {
  const reach = PRIOR_CORRELATION * standardDeviation(values);
  const priors = columnsOf(rows)
    .map(standardDeviation)
    .map((spread) => ({
      min: -Infinity,
      max: Infinity,
      spread: spread > 1e-9 ? reach / spread : 0,
    }));
  const weights = recencyWeights(rows.length, HALF_LIFE_HEATS);
  return yield* fitPlane({ rows, values, weights, priors, leastNoise });
}

/**
 * Learns from heats given oldest first. Pass what was learned one heat ago as `previous`, and its
 * slopes are kept until they are due.
 */
export function* learnHistory(
  observations: Observation[],
  previous: PlantHistory | null,
): Steps<PlantHistory | null> {
  const heats = observations.slice(-HISTORY_WINDOW);
  if (heats.length < FEWEST_HISTORY_HEATS) return null;

  const kept = previous && previous.refitIn > 1 ? previous : null;
  const inputs = yield* mapInSteps(heats, inputsOf);
  const span = kept?.span ?? spanOf(inputs);
  const rows = yield* mapInSteps(inputs, (row) => heldWithin(span, row));
  const grades = heats.map(gradeKey);
  const widening = Math.sqrt((heats.length + FREE_SLOPES) / (heats.length - FREE_SLOPES));

  function* outcomeOf(quantity: keyof Bath): Steps<Outcome> {
    const { to, leastNoise } = SCALES[quantity];
    const values = heats.map((heat) => to(heat[quantity]));
    const plane = kept?.[quantity].plane ?? (yield* fitFreely(rows, values, leastNoise));
    const residuals = yield* mapInSteps(rows, (row, i) => values[i] - heightAt(plane, row));
    const drift = followDrift(residuals, grades);
    const reach = RANGE_SHARES.map((share) => widening * quantile(drift.surprises, share));
    return { plane, drift, reach };
  }

  return {
    span,
    refitIn: kept ? kept.refitIn - 1 : refitInterval(heats.length),
    c: yield* outcomeOf('c'),
    t: yield* outcomeOf('t'),
  };
}

export interface SecondOpinion {
  likelyC: number;
  likelyT: number;
  rangeC: [number, number];
  rangeT: [number, number];
}

export function secondOpinion(history: PlantHistory, run: Run): SecondOpinion {
  const inputs = heldWithin(history.span, inputsOf(run));
  function estimate(quantity: keyof Bath) {
    const { plane, drift, reach } = history[quantity];
    const likely = heightAt(plane, inputs) + drift.offsetFor(gradeKey(run));
    const [below, above] = [Math.min(0, reach[0]), Math.max(0, reach[1])];
    return [likely, likely + below, likely + above].map(SCALES[quantity].from);
  }
  const [likelyC, lowC, highC] = estimate('c');
  const [likelyT, lowT, highT] = estimate('t');
  return { likelyC, likelyT, rangeC: [lowC, highC], rangeT: [lowT, highT] };
}

/** True for a heat that the history has nothing to say about. */
export const isUnlike = ({ span }: PlantHistory, run: Run): boolean =>
  inputsOf(run).some(
    (input, i) => input < span.low[i] - ALIKE_WITHIN[i] || input > span.high[i] + ALIKE_WITHIN[i],
  );
