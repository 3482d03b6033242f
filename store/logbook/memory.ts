import isEqual from 'lodash/isEqual';

import { choiceOf, type Cover } from './cover';
import { savedError, type MeasuredHeat } from './heat';
import { observe, predictionError } from './measurement';
import { hitRate } from '../learning/accuracy';
import { biasFrom, latestInMemory } from '../learning/bias';
import { modelError } from '../learning/observation';
import type { Bath } from '../model/grades';
import type { ModelChoice } from '../model/models';

/** How many of the latest measured heats another model or calibration may clear of being outliers. */
export const RETRIED_HEATS = 50;

const OUTLIERS_IN_A_ROW = 3;

export interface Memory {
  bias: Bath;
  heatIds: string[];
  /** The last three measurements were all outliers. */
  notLearning: boolean;
}

function errorUnder(choice: ModelChoice, heat: MeasuredHeat): Bath {
  const same = heat.model === choice.model && isEqual(heat.calibration, choice.calibration);
  return same ? savedError(heat.measurement) : modelError(observe(heat, heat.measurement), choice);
}

/** Derived from measured heats, oldest first, with their errors taken under the model now in use. */
export function memoryOf(heats: MeasuredHeat[], cover: Cover): Memory {
  const resetAfter = cover.resets.at(-1)?.afterNumber ?? 0;
  const choice = choiceOf(cover);
  const { memory, outliersSince } = latestInMemory(
    heats.filter(({ number }) => number > resetAfter),
    (heat) => errorUnder(choice, heat),
  );
  return {
    bias: biasFrom(memory, cover.settings.alpha),
    heatIds: memory.map(({ heat }) => heat.id),
    notLearning: outliersSince >= OUTLIERS_IN_A_ROW,
  };
}

export interface HitRates {
  heats: number;
  outliersDropped: number;
  modelAlone: number | null;
  withCorrection: number | null;
}

export const hitRatesOf = (sound: MeasuredHeat[], outliersDropped: number): HitRates => ({
  heats: sound.length,
  outliersDropped,
  modelAlone: hitRate(sound.map(({ measurement }) => savedError(measurement))),
  withCorrection: hitRate(sound.map(predictionError)),
});
