// A regression with free slopes, and the drift that it leaves over. It predicts a log well, but its
// slopes are as flat as the operators' corrections make them, so it must never size an addition.

import { followDrift, type Drift } from './drift';
import { refitInterval } from './fit-calibration';
import { evaluate, fitLinear, type LinearFit } from './regression';
import { columnsOf, middleRange, rangesOf, recencyWeights, standardDeviation } from './statistics';
import type { Steps } from './steps';
import { widened, within, type Range } from '../model/range';

/** Fitted. */
const HALF_LIFE_HEATS = 400;

/** The correlation that any one input is expected to have with the outcome. Fitted. */
const PRIOR_CORRELATION = 0.15;

/** About how many slopes the ridge leaves free; errors inside the fit run smaller by that much. */
const FREE_SLOPES = 6;

export const FEWEST_FREE_FIT_HEATS = 30;

export interface Case {
  inputs: number[];
  gradeName: string;
}

export interface FreeFit {
  linear: LinearFit;
  /** Of each input, among the heats fitted. */
  ranges: Range[];
  refitIn: number;
  drift: Drift;
  /** From the likely value to each end of its 80 % range. */
  reach: Range;
}

function* fitSlopes(rows: number[][], values: number[], leastNoise: number) {
  const reach = PRIOR_CORRELATION * standardDeviation(values);
  const priors = columnsOf(rows)
    .map(standardDeviation)
    .map((spread) => ({
      min: -Infinity,
      max: Infinity,
      spread: spread > 1e-9 ? reach / spread : 0,
    }));
  const weights = recencyWeights(rows.length, HALF_LIFE_HEATS);
  return {
    linear: yield* fitLinear({ rows, values, weights, priors, leastNoise }),
    ranges: rangesOf(rows),
    refitIn: refitInterval(rows.length),
  };
}

/** Cases are given oldest first. Pass the fit of one case ago, and its slopes are kept until they are due. */
export function* fitFreely(
  cases: Case[],
  values: number[],
  leastNoise: number,
  previous?: FreeFit,
): Steps<FreeFit> {
  const rows = cases.map(({ inputs }) => inputs);
  const { linear, ranges, refitIn } =
    previous && previous.refitIn > 1
      ? { ...previous, refitIn: previous.refitIn - 1 }
      : yield* fitSlopes(rows, values, leastNoise);
  const residuals = rows.map((row, i) => values[i] - evaluate(linear, row, ranges));
  yield;
  const drift = followDrift(
    residuals,
    cases.map(({ gradeName }) => gradeName.toUpperCase()),
  );
  const widening = Math.sqrt((cases.length + FREE_SLOPES) / (cases.length - FREE_SLOPES));
  const { min, max } = middleRange(drift.surprises, 0.8);
  return {
    linear,
    ranges,
    refitIn,
    drift,
    reach: { min: Math.min(0, widening * min), max: Math.max(0, widening * max) },
  };
}

export function estimate(
  { linear, ranges, drift, reach }: FreeFit,
  { inputs, gradeName }: Case,
): [likely: number, low: number, high: number] {
  const likely = evaluate(linear, inputs, ranges) + drift.offsetFor(gradeName.toUpperCase());
  return [likely, likely + reach.min, likely + reach.max];
}

/** False for a case well outside those fitted, on which the fit would only repeat its nearest. */
export const isWithinFit = ({ ranges }: FreeFit, { inputs }: Case): boolean =>
  inputs.every((input, i) =>
    within(input, widened(ranges[i], (ranges[i].max - ranges[i].min) / 4)),
  );
