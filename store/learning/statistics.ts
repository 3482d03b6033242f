import mean from 'lodash/mean';

import type { Range } from '../model/range';

function quantileOfSorted(sorted: Float64Array, share: number): number {
  const position = (sorted.length - 1) * share;
  const lower = sorted[Math.floor(position)];
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
}

/** Interpolates between neighbours. `values` must not be empty. */
export const quantile = (values: number[], share: number): number =>
  quantileOfSorted(new Float64Array(values).sort(), share);

/** Holds that share of the values, and leaves out as many above as below. */
export function middleRange(values: number[], share: number): Range {
  const sorted = new Float64Array(values).sort();
  return {
    min: quantileOfSorted(sorted, (1 - share) / 2),
    max: quantileOfSorted(sorted, (1 + share) / 2),
  };
}

export const median = (values: number[]): number => quantile(values, 0.5);

/** Where the next value falls 8 times in 10. That is wider than the middle 80 % of a few values. */
export const likelyRange = (values: number[]): Range =>
  middleRange(values, Math.min(1, (0.8 * (values.length + 1)) / (values.length - 1)));

/** A normal distribution's standard deviation over its median absolute deviation. */
const SIGMA_PER_MAD = 1.4826;

/** The standard deviation of errors around zero, deaf to the wild ones. */
export const robustSpread = (errors: number[]): number =>
  SIGMA_PER_MAD * median(errors.map(Math.abs));

/** For heats given oldest first: 1 for the newest, halving every `halfLife` heats. */
export const recencyWeights = (count: number, halfLife: number): number[] =>
  Array.from({ length: count }, (_, i) => 0.5 ** ((count - 1 - i) / halfLife));

export function standardDeviation(values: number[]): number {
  const centre = mean(values);
  const squares = values.reduce((sum, value) => sum + (value - centre) ** 2, 0);
  return Math.sqrt(squares / (values.length - 1));
}

export const columnsOf = (rows: number[][]): number[][] =>
  rows[0].map((_, j) => rows.map((row) => row[j]));

export const rangesOf = (rows: number[][]): Range[] =>
  columnsOf(rows).map((column) => ({ min: Math.min(...column), max: Math.max(...column) }));
