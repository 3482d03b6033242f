import { Matrix, solve } from 'ml-matrix';

import { median, robustSpread } from './statistics';
import type { Steps } from './steps';
import { clamp } from '../model/precision';
import type { Range } from '../model/range';

/** A constant, and a slope for each input. */
export interface LinearFit {
  constant: number;
  slopes: number[];
}

export function evaluate({ constant, slopes }: LinearFit, inputs: number[]): number {
  let value = constant;
  for (let i = 0; i < slopes.length; i++) value += slopes[i] * inputs[i];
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

/** The weighted sums of products of every pair of columns. */
function* crossProducts(table: number[][], weights: number[]): Steps<Matrix> {
  const sums = Matrix.zeros(table[0].length, table[0].length);
  for (let from = 0; from < table.length; from += ROWS_PER_STEP) {
    const block = new Matrix(table.slice(from, from + ROWS_PER_STEP));
    const weighted = block.transpose().mulRowVector(weights.slice(from, from + ROWS_PER_STEP));
    sums.add(weighted.mmul(block));
    yield;
  }
  return sums;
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
  const table = rows.map((row, i) => [
    1,
    ...row.map((input, j) => (input - origin[j]) * priors[j].spread),
    values[i],
  ]);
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
