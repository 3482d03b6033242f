import meanBy from 'lodash/meanBy';

import { beyond } from './bias';
import { median } from './statistics';
import type { Bath } from '../model/grades';

export const HIT_TOLERANCE: Bath = { c: 0.015, t: 12 };

export const HIT_RATE_HEATS = 20;

export const FEWEST_RATED_HEATS = 3;

export const isHit = (error: Bath): boolean => beyond(error, HIT_TOLERANCE).length === 0;

/** The share of hits, or null when there are too few heats to say. */
export const hitRate = (errors: Bath[]): number | null =>
  errors.length < FEWEST_RATED_HEATS ? null : errors.filter(isHit).length / errors.length;

export const medianBath = (baths: Bath[]): Bath => ({
  c: median(baths.map(({ c }) => c)),
  t: median(baths.map(({ t }) => t)),
});

export const sizeOf = ({ c, t }: Bath): Bath => ({ c: Math.abs(c), t: Math.abs(t) });

export function meanAbsolute(errors: Bath[]): Bath {
  const sizes = errors.map(sizeOf);
  return { c: meanBy(sizes, 'c'), t: meanBy(sizes, 't') };
}
