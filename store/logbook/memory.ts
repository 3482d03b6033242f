import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { choiceOf, converterOf, type Header } from './header';
import { savedError, statusOf, type Heat, type MeasuredHeat, type MeasurementEntry } from './heat';
import { modelErrorOf, observe, predictionError } from './measurement';
import { hitRate } from '../learning/accuracy';
import { biasFrom, isOutlier, latestInMemory, MEMORY_SIZE } from '../learning/bias';
import { modelError } from '../learning/observation';
import type { ModelChoice } from '../model/models';
import type { Bath } from '../model/quantities';

/** How many of the latest measured heats another model or calibration may clear of being outliers. */
export const RETRIED_HEATS = 50;

export const OUTLIERS_IN_A_ROW = 3;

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

/** Derived from a converter's measured heats, oldest first, with their errors taken under the model now in use. */
export function memoryOf(
  heats: MeasuredHeat[],
  header: Header,
  converter = converterOf(header),
): Memory {
  const resetAfter = converter.resets.at(-1)?.afterNumber ?? 0;
  const choice = choiceOf(header, converter);
  const mayEnter = (heat: Heat, i: number) =>
    heat.number > resetAfter &&
    (i >= heats.length - RETRIED_HEATS || statusOf(heat) === 'measured');
  const { memory, outliersSince } = latestInMemory(heats.filter(mayEnter), (heat) =>
    errorUnder(choice, heat),
  );
  return {
    bias: biasFrom(memory, header.settings.alpha),
    heatIds: memory.map(({ heat }) => heat.id),
    notLearning: outliersSince >= OUTLIERS_IN_A_ROW,
  };
}

/** Whether a sample would move the bias, under the model and calibration now in use. */
export function wouldTeach(heat: Heat, entry: MeasurementEntry, header: Header): boolean {
  const converter = converterOf(header, heat.converterId);
  const afterReset = heat.number > (converter.resets.at(-1)?.afterNumber ?? 0);
  return (
    afterReset && !heat.spoilt && !isOutlier(modelErrorOf(heat, entry, choiceOf(header, converter)))
  );
}

export interface HitRates {
  heats: number;
  outliersDropped: number;
  modelAlone: number | null;
  withCorrection: number | null;
}

export const hitRatesOf = (rated: MeasuredHeat[], outliersDropped: number): HitRates => ({
  heats: rated.length,
  outliersDropped,
  modelAlone: hitRate(rated.map(({ measurement }) => savedError(measurement))),
  withCorrection: hitRate(rated.map(predictionError)),
});

/** All that `memoryOf` can need of the heats that were no outliers, and of all that teach. */
export const memoryCandidates = (rated: MeasuredHeat[], measured: MeasuredHeat[]): MeasuredHeat[] =>
  sortBy(
    uniqBy([...rated.slice(-MEMORY_SIZE), ...measured.slice(-RETRIED_HEATS)], 'number'),
    'number',
  );
