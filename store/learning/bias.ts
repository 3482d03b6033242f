import { above, clamp, round } from '../model/precision';
import { BATH, byBath, type Bath } from '../model/quantities';

export const NO_BIAS: Bath = { c: 0, t: 0 };

export const BIAS_LIMIT: Bath = { c: 0.03, t: 25 };

export const OUTLIER_LIMIT: Bath = { c: 0.1, t: 60 };

export const MEMORY_SIZE = 10;

export const DEFAULT_ALPHA = 0.3;

/** Which of carbon and temperature are past the limit. An error exactly on it is not. */
export const beyond = (error: Bath, limit: Bath): (keyof Bath)[] =>
  BATH.filter((quantity) => above(Math.abs(error[quantity]), limit[quantity]));

export const isOutlier = (error: Bath): boolean => beyond(error, OUTLIER_LIMIT).length > 0;

/**
 * Of heats given oldest first, the last ten that are no outliers, with their errors; and how many
 * outliers have come since the last of them.
 */
export function latestInMemory<Heat>(heats: Heat[], errorOn: (heat: Heat) => Bath) {
  const memory: { heat: Heat; error: Bath }[] = [];
  let outliersSince = 0;
  for (let i = heats.length - 1; i >= 0 && memory.length < MEMORY_SIZE; i--) {
    const error = errorOn(heats[i]);
    if (!isOutlier(error)) memory.unshift({ heat: heats[i], error });
    else if (memory.length === 0) outliersSince += 1;
  }
  return { memory, outliersSince };
}

/** Folds the memory from zero, oldest first, clamping at each step. */
export function biasFrom(memory: { error: Bath }[], alpha: number): Bath {
  return byBath((quantity) => {
    const limit = BIAS_LIMIT[quantity];
    const folded = memory.reduce(
      (bias, { error }) => clamp(bias + alpha * (error[quantity] - bias), -limit, limit),
      0,
    );
    return round(folded, 10);
  });
}
