import { HIT_TOLERANCE } from '@/store/learning/accuracy';
import { quantile } from '@/store/learning/statistics';
import type { TrendPoint } from '@/store/logbook/trend';
import { above } from '@/store/model/precision';
import type { Bath } from '@/store/model/quantities';
import type { Range } from '@/store/model/range';

import { axisReach } from './axis-reach';
import type { ChartPoint } from '../ui/animated/chart';

export interface Series {
  quantity: keyof Bath | 'p';
  points: ChartPoint[];
  axis: Range;
  band: Range;
}

const around = (reach: number): Range => ({ min: -reach, max: reach });

const placeOf = ({ heat, resetAfter }: TrendPoint) => ({ label: heat.number, resetAfter });

export const errorSeries = (points: TrendPoint[], quantity: keyof Bath): Series => ({
  quantity,
  axis: around(axisReach(points, quantity)),
  band: around(HIT_TOLERANCE[quantity]),
  points: points.map((point) => ({
    ...placeOf(point),
    value: point.error[quantity],
    guide: point.bias[quantity],
    flagged: point.outlier,
  })),
});

/** The lab's phosphorus against what was predicted, or null if there is none. */
export function phosphorusSeries(points: TrendPoint[]): Series | null {
  const found = points.flatMap(({ heat }) => heat.measurement.p ?? []);
  if (found.length === 0) return null;
  const limits = points.map(({ heat }) => heat.grade.pMax);
  return {
    quantity: 'p',
    axis: { min: 0, max: 0.02 * Math.ceil(Math.max(quantile(found, 0.95), ...limits) / 0.02) },
    band: { min: 0, max: Math.min(...limits) },
    points: points.map((point) => {
      const { measurement, endP = null, grade } = point.heat;
      return {
        ...placeOf(point),
        resetAfter: false,
        value: measurement.p ?? null,
        guide: endP,
        flagged: above(measurement.p ?? 0, grade.pMax),
      };
    }),
  };
}
