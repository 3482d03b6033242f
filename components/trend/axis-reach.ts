import { HIT_TOLERANCE } from '@/store/learning/accuracy';
import { OUTLIER_LIMIT } from '@/store/learning/bias';
import type { TrendPoint } from '@/store/logbook/trend';
import type { Bath } from '@/store/model/quantities';

const ROUND_REACHES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];

/**
 * How far the axis runs each way from zero. It takes in every sound heat and the bulk of the rest,
 * so that one wild error is drawn at the edge rather than flattening all the others.
 */
export function axisReach(points: TrendPoint[], quantity: keyof Bath): number {
  const sizes = points.map(({ error }) => Math.abs(error[quantity])).sort((a, b) => a - b);
  // The lower median, so that of two heats the wild one does not set the scale.
  const usual = sizes[Math.floor((sizes.length - 1) / 2)];
  const wild = Math.max(OUTLIER_LIMIT[quantity], 2.5 * usual);
  const needed = Math.max(
    1.5 * HIT_TOLERANCE[quantity],
    ...sizes.filter((size) => size <= wild),
    ...points.map(({ bias }) => Math.abs(bias[quantity])),
  );
  const decade = 10 ** Math.floor(Math.log10(needed));
  return decade * (ROUND_REACHES.find((reach) => reach * decade >= needed) ?? 10);
}
