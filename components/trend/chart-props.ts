import type { TrendPoint } from '@/store/logbook/trend';
import type { Bath } from '@/store/model/quantities';

export interface ChartProps {
  quantity: keyof Bath;
  points: TrendPoint[];
  /** The position in `points` of the heat that is named. */
  selected: number;
  onSelect: (position: number) => void;
}
