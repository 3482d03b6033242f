// Predicts each heat from the heats before it, as the app would have, and keeps the errors.

import { biasFrom, latestInMemory } from './bias';
import { fitCalibration, refitInterval } from './fit-calibration';
import { errorOf, modelError, type Observation } from './observation';
import type { Steps } from './steps';
import type { Calibration } from '../model/calibration';
import { modelOf, type ModelChoice, type ModelId } from '../model/models';
import { biased, recipeOxygen } from '../model/prediction';
import type { Bath } from '../model/quantities';

export const BACKTEST_HEATS = 100;

/** Measured minus predicted. Oxygen is what was blown, minus a recipe's for the measured carbon. */
export interface PredictionError extends Bath {
  oxygenNm3: number;
  oxygenShare: number;
}

export interface Backtest {
  /** Null in a backtest of the plain model. */
  fit: { calibration: Calibration | null; refitIn: number } | null;
  /** Oldest first. */
  errors: PredictionError[];
}

export const PLAIN_BACKTEST: Backtest = { fit: null, errors: [] };
export const CALIBRATED_BACKTEST: Backtest = { fit: { calibration: null, refitIn: 0 }, errors: [] };

export interface Method {
  model: ModelId;
  alpha: number;
}

function errorOn(heat: Observation, earlier: Observation[], choice: ModelChoice, alpha: number) {
  const own = earlier.filter(({ imported }) => !imported);
  const bias = biasFrom(latestInMemory(own, (each) => modelError(each, choice)).memory, alpha);
  const curve = modelOf(choice)(heat);
  const oxygenNm3 = heat.o2Volume - recipeOxygen(curve, heat.c, bias);
  return {
    ...errorOf(heat, biased(curve(heat.o2Volume), heat, bias)),
    oxygenNm3,
    oxygenShare: oxygenNm3 / heat.o2Volume,
  };
}

/** Carries a backtest on over the last `count` of the heats, which are given oldest first. */
export function* extendBacktest(
  { fit, errors }: Backtest,
  { model, alpha }: Method,
  heats: Observation[],
  count: number,
): Steps<Backtest> {
  for (let i = Math.max(1, heats.length - count); i < heats.length; i++) {
    const earlier = heats.slice(0, i);
    if (fit?.refitIn === 0) {
      fit = { calibration: yield* fitCalibration(model, earlier), refitIn: refitInterval(i) };
    }
    const choice = { model, calibration: fit?.calibration ?? null };
    errors = [...errors, errorOn(heats[i], earlier, choice, alpha)].slice(-BACKTEST_HEATS);
    fit &&= { ...fit, refitIn: fit.refitIn - 1 };
    yield;
  }
  return { fit, errors };
}
