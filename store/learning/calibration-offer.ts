import mean from 'lodash/mean';

import { HIT_TOLERANCE } from './accuracy';
import type { Backtest, PredictionError } from './backtest';
import { median, standardDeviation } from './statistics';
import { byField } from '../model/by-field';

export const COMPARED = ['t', 'c', 'oxygenNm3'] as const;

type TypicalError = Record<(typeof COMPARED)[number], number>;

/** The median size of the error on recent heats, without calibration and with it. */
export interface CalibrationOffer {
  heats: number;
  before: TypicalError;
  after: TypicalError;
  clearGain: boolean;
}

/** A clear gain is this many standard errors, and at least this much of `lossOf`. Assumed. */
const CLEAR = { standardErrors: 3, gain: 0.3 };

/** Share of a blow's oxygen that costs about as much carbon or temperature as a hit allows. */
const OXYGEN_TOLERANCE = 0.015;

/** Logarithmic, so that one mistyped measurement cannot decide. */
const lossOf = ({ c, t, oxygenShare }: PredictionError) =>
  Math.log1p(Math.abs(c) / HIT_TOLERANCE.c) +
  Math.log1p(Math.abs(t) / HIT_TOLERANCE.t) +
  Math.log1p(Math.abs(oxygenShare) / OXYGEN_TOLERANCE);

const typicalError = ({ errors }: Backtest): TypicalError =>
  byField(COMPARED, (figure) => median(errors.map((error) => Math.abs(error[figure]))));

/** Both backtests must be of the same heats. */
export function calibrationOffer(plain: Backtest, calibrated: Backtest): CalibrationOffer {
  const gains = plain.errors.map((error, i) => lossOf(error) - lossOf(calibrated.errors[i]));
  // A handful of heats can agree by chance, so their spread is never taken as less than the gain.
  const standardError = Math.max(standardDeviation(gains), CLEAR.gain) / Math.sqrt(gains.length);
  return {
    heats: gains.length,
    before: typicalError(plain),
    after: typicalError(calibrated),
    clearGain: mean(gains) > Math.max(CLEAR.gain, CLEAR.standardErrors * standardError),
  };
}
