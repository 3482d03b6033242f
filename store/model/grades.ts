import { asShown, BATH, byBath, type Bath, type Sample } from './quantities';
import { within, type Range } from './range';

/** Where a heat must end. Contents in %, temperatures in °C. */
export interface Grade {
  code: string;
  cMin: number;
  cMax: number;
  tMin: number;
  tMax: number;
  pMax: number;
  sMax: number;
  basicityTarget: number;
  /** Its sulphur is taken out in the ladle, so the converter's does not count. */
  ladleDesulphurised?: boolean;
}

const COMMON = { pMax: 0.02, sMax: 0.02, basicityTarget: 3.2 };

/** The grades that every device has. */
export const STANDARD_GRADES: Grade[] = [
  {
    code: 'DC04',
    cMin: 0.02,
    cMax: 0.05,
    tMin: 1650,
    tMax: 1680,
    ...COMMON,
    pMax: 0.015,
    sMax: 0.015,
  },
  { code: 'DC01', cMin: 0.03, cMax: 0.08, tMin: 1645, tMax: 1675, ...COMMON },
  { code: 'DD11', cMin: 0.04, cMax: 0.1, tMin: 1640, tMax: 1670, ...COMMON },
  { code: 'S235JR', cMin: 0.08, cMax: 0.17, tMin: 1630, tMax: 1660, ...COMMON },
  { code: 'S355J2', cMin: 0.1, cMax: 0.2, tMin: 1630, tMax: 1660, ...COMMON },
  { code: 'S420MC', cMin: 0.05, cMax: 0.1, tMin: 1640, tMax: 1670, ...COMMON },
  { code: 'C45', cMin: 0.35, cMax: 0.45, tMin: 1610, tMax: 1640, ...COMMON },
  { code: '16MnCr5', cMin: 0.12, cMax: 0.19, tMin: 1625, tMax: 1655, ...COMMON },
];

export const gradeWindow = ({ cMin, cMax, tMin, tMax }: Grade): Record<keyof Bath, Range> => ({
  c: { min: cMin, max: cMax },
  t: { min: tMin, max: tMax },
});

export function windowMiddle(grade: Grade): Bath {
  const window = gradeWindow(grade);
  return byBath((quantity) => asShown(quantity, (window[quantity].min + window[quantity].max) / 2));
}

export const inWindow = (grade: Grade, bath: Bath): boolean =>
  BATH.every((quantity) => within(bath[quantity], gradeWindow(grade)[quantity]));

/** [%] The most of each that the lab may find at turndown. */
export const labLimits = ({ pMax, sMax, ladleDesulphurised }: Grade): Sample => ({
  p: pMax,
  s: ladleDesulphurised ? undefined : sMax,
});
