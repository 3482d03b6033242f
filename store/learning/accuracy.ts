import meanBy from 'lodash/meanBy';

import { beyond } from './bias';
import { median } from './statistics';
import { byBath, type Bath } from '../model/quantities';

export const HIT_TOLERANCE: Bath = { c: 0.015, t: 12 };

export const HIT_RATE_HEATS = 20;

export const FEWEST_RATED_HEATS = 3;

export const isHit = (error: Bath): boolean => beyond(error, HIT_TOLERANCE).length === 0;

/** The share of hits, or null when there are too few heats to say. */
export const hitRate = (errors: Bath[]): number | null =>
  errors.length < FEWEST_RATED_HEATS ? null : errors.filter(isHit).length / errors.length;

export const medianBath = (baths: Bath[]): Bath =>
  byBath((quantity) => median(baths.map((bath) => bath[quantity])));

export const meanAbsolute = (errors: Bath[]): Bath =>
  byBath((quantity) => meanBy(errors, (error) => Math.abs(error[quantity])));
