import { Matrix, solve } from 'ml-matrix';

import { median, robustSpread } from './statistics';
import type { Steps } from './steps';
import { clamp } from '../model/precision';
import { heldTo, type Range } from '../model/range';

/** A constant, and a slope for each input. */
export interface LinearFit {
  constant: number;
  slopes: number[];
}

/** With `ranges`, each input is first held within its own. */
export function evaluate(
  { constant, slopes }: LinearFit,
  inputs: number[],
  ranges?: Range[],
): number {
  let value = constant;
  for (let i = 0; i < slopes.length; i++)
    value += slopes[i] * (ranges ? heldTo(inputs[i], ranges[i]) : inputs[i]);
  return value;
}

/** What is believed of a slope before any heat is seen: near zero, and never outside the range. */
export interface Prior extends Range {
  spread: number;
}

interface Regression {
  rows: number[][];
  values: number[];
  weights: number[];
  priors: Prior[];
  /** The noise that even a perfect fit has, in the unit of `values`. */
  leastNoise: number;
}

/** In standard deviations: Huber's usual knee, and where a value counts as mistyped. */
const DOWNWEIGHT_PAST = 1.345;
const SCREEN_PAST = 8;

const PASSES = 2;
const ROWS_PER_STEP = 100;

function trust(deviations: number): number {
  return deviations > SCREEN_PAST ? 0 : Math.min(1, DOWNWEIGHT_PAST / deviations);
}

/** Fills only the lower half of the square, since the upper is its mirror. */
function addProducts(sums: Float64Array, row: number[], weight: number) {
  for (let i = 0; i < row.length; i++) {
    const weighted = weight * row[i];
    for (let j = 0; j <= i; j++) sums[i * row.length + j] += weighted * row[j];
  }
}

/** The weighted sums of products of every pair of columns. */
function* crossProducts(table: number[][], weights: number[]): Steps<Matrix> {
  const size = table[0].length;
  const sums = new Float64Array(size * size);
  for (let n = 0; n < table.length; n++) {
    addProducts(sums, table[n], weights[n]);
    if (n % ROWS_PER_STEP === 0) yield;
  }
  const lower = Matrix.from1DArray(size, size, sums);
  return Matrix.add(lower, lower.transpose()).sub(Matrix.diag(lower.diag()));
}

/** Solves `a x = b`, pinning the unknown furthest outside its range until none is. */
function solveWithin(a: Matrix, b: Matrix, ranges: Range[]): number[] {
  for (;;) {
    const x = solve(a, b).getColumn(0);
    const allowed = x.map((value, i) => clamp(value, ranges[i].min, ranges[i].max));
    const excess = x.map((value, i) => Math.abs(value - allowed[i]));
    const worst = excess.indexOf(Math.max(...excess));
    if (!(excess[worst] > 1e-6)) return allowed;
    a.setRow(worst, Matrix.eye(x.length).getRow(worst));
    b.set(worst, 0, allowed[worst]);
  }
}

/**
 * A robust ridge fit with bounded slopes. It starts from the median, so that values far from the
 * others are screened out, however far all of them lie from zero.
 */
export function* fitLinear({
  rows,
  values,
  weights,
  priors,
  leastNoise,
}: Regression): Steps<LinearFit> {
  // Centred on the newest row and scaled by the priors, so that every slope has the same ridge.
  const origin = rows[rows.length - 1];
  const table = rows.map((row, i) => {
    const line = [1];
    for (let j = 0; j < row.length; j++) line.push((row[j] - origin[j]) * priors[j].spread);
    line.push(values[i]);
    return line;
  });
  const ranges = [
    { min: -Infinity, max: Infinity },
    ...priors.map(({ min, max, spread }) =>
      spread > 0 ? { min: min / spread, max: max / spread } : { min: 0, max: 0 },
    ),
  ];
  const last = priors.length;

  let fit: LinearFit = { constant: median(values), slopes: priors.map(() => 0) };
  for (let pass = 0; pass < PASSES; pass++) {
    yield;
    const errors = rows.map((row, i) => values[i] - evaluate(fit, row));
    const noise = Math.max(leastNoise, robustSpread(errors));
    const trusted = weights.map((weight, i) => weight * trust(Math.abs(errors[i]) / noise));
    const sums = yield* crossProducts(table, trusted);
    const ridge = Matrix.diag([1e-9, ...priors.map(() => noise ** 2)]);
    const [level, ...scaled] = solveWithin(
      sums.subMatrix(0, last, 0, last).add(ridge),
      sums.subMatrix(0, last, last + 1, last + 1),
      ranges,
    );
    const slopes = scaled.map((slope, j) => slope * priors[j].spread);
    fit = { constant: level - evaluate({ constant: 0, slopes }, origin), slopes };
  }
  return fit;
}

/** The same, with a constant that follows the newest rows: a level drifts faster than slopes do. */
export function* fitWithLevel(regression: Regression, gain: number): Steps<LinearFit> {
  const fit = yield* fitLinear(regression);
  const residuals = regression.rows.map((row, i) => regression.values[i] - evaluate(fit, row));
  const cap = DOWNWEIGHT_PAST * robustSpread(residuals);
  const level = residuals.reduce(
    (before, residual) => before + gain * clamp(residual - before, -cap, cap),
    0,
  );
  return { ...fit, constant: fit.constant + level };
}
