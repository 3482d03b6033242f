import type { Marker } from './converter';
import { biasOf, savedError, statusOf, type MeasuredHeat } from './heat';
import { BASELINE_HEATS, trackRecord } from '../learning/track-record';
import { predictedBath } from '../model/prediction';
import type { Bath } from '../model/quantities';

const TREND_HEATS = 50;

/** The trend's heats, and those that its first baseline looks back on. */
export const TREND_LOOKBACK = TREND_HEATS + BASELINE_HEATS;

export interface TrendPoint {
  heat: MeasuredHeat;
  error: Bath;
  /** The bias that the heat was predicted with. */
  bias: Bath;
  outlier: boolean;
  /** The memory was reset between this heat and the next point. */
  resetAfter: boolean;
}

/** From measured heats, oldest first. */
export function trendOf(measured: MeasuredHeat[], resets: Marker[]): TrendPoint[] {
  return measured.slice(-TREND_HEATS).map((heat, i, heats) => {
    const next = heats.at(i + 1)?.number ?? Infinity;
    return {
      heat,
      error: savedError(heat.measurement),
      bias: biasOf(heat),
      outlier: statusOf(heat) === 'outlier',
      resetAfter: resets.some(
        ({ afterNumber }) => afterNumber >= heat.number && afterNumber < next,
      ),
    };
  });
}

export const trackRecordOf = (measured: MeasuredHeat[]) =>
  trackRecord(
    measured.map((heat) => ({
      measured: heat.measurement,
      model: predictedBath(heat),
      history: heat.secondOpinion
        ? { c: heat.secondOpinion.likelyC, t: heat.secondOpinion.likelyT }
        : null,
    })),
    TREND_HEATS,
  );
