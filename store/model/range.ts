import { above, below, clamp } from './precision';

/** Both ends are allowed. */
export interface Range {
  min: number;
  max: number;
}

export const within = (value: number, range: Range): boolean =>
  Number.isFinite(value) && !below(value, range.min) && !above(value, range.max);

export const heldTo = (value: number, { min, max }: Range): number => clamp(value, min, max);

export const widened = ({ min, max }: Range, by: number): Range => ({
  min: min - by,
  max: max + by,
});
