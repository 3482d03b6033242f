import mean from 'lodash/mean';

import type { Span } from '../model/calibration';
import type { Range } from '../model/limits';
import { clamp } from '../model/precision';

/** Interpolates between neighbours. `values` must not be empty. */
export function quantile(values: number[], share: number): number {
  const sorted = Float64Array.from(values).sort();
  const position = (sorted.length - 1) * share;
  const lower = sorted[Math.floor(position)];
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
}

export const median = (values: number[]): number => quantile(values, 0.5);

/** Where the next value falls 8 times in 10. That is wider than the middle 80 % of a few values. */
export function likelyRange(values: number[]): Range {
  const tail = clamp((0.1 * (values.length + 1) - 1) / (values.length - 1), 0, 0.5);
  return { min: quantile(values, tail), max: quantile(values, 1 - tail) };
}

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

export function spanOf(rows: number[][]): Span {
  const columns = columnsOf(rows);
  return {
    low: columns.map((column) => Math.min(...column)),
    high: columns.map((column) => Math.max(...column)),
  };
}
