import type { Bath } from '../model/grades';
import { above, clamp, round } from '../model/precision';

export const NO_BIAS: Bath = { c: 0, t: 0 };

export const BIAS_LIMIT: Bath = { c: 0.03, t: 25 };

export const OUTLIER_LIMIT: Bath = { c: 0.1, t: 60 };

export const MEMORY_SIZE = 10;

export const DEFAULT_ALPHA = 0.3;

/** Which of carbon and temperature are past the limit. An error exactly on it is not. */
export const beyond = (error: Bath, limit: Bath): (keyof Bath)[] =>
  (['c', 't'] as const).filter((quantity) => above(Math.abs(error[quantity]), limit[quantity]));

export const isOutlier = (error: Bath): boolean => beyond(error, OUTLIER_LIMIT).length > 0;

/** The last ten that are no outliers, of heats given oldest first. */
export const remembered = <Lesson extends { error: Bath }>(lessons: Lesson[]): Lesson[] =>
  lessons.filter(({ error }) => !isOutlier(error)).slice(-MEMORY_SIZE);

/** Folds the memory from zero, oldest first, clamping at each step. */
export function biasFrom(memory: { error: Bath }[], alpha: number): Bath {
  function fold(quantity: keyof Bath): number {
    const limit = BIAS_LIMIT[quantity];
    const folded = memory.reduce(
      (bias, { error }) => clamp(bias + alpha * (error[quantity] - bias), -limit, limit),
      0,
    );
    return round(folded, 10);
  }
  return { c: fold('c'), t: fold('t') };
}
