export const GRADE_CODES = [
  'DC04',
  'DC01',
  'DD11',
  'S235JR',
  'S355J2',
  'S420MC',
  'C45',
  '16MnCr5',
] as const;

export type GradeCode = (typeof GRADE_CODES)[number];

/** The window that a heat must end in. Contents in %, temperatures in °C. */
export interface Grade {
  cMin: number;
  cMax: number;
  tMin: number;
  tMax: number;
  pMax: number;
  sMax: number;
  basicityTarget: number;
}

/** A bath's carbon [%] and temperature [°C]: a sample, a target, or the difference of two. */
export interface Bath {
  c: number;
  t: number;
}

const COMMON = { pMax: 0.02, sMax: 0.02, basicityTarget: 3.2 };

export const GRADES: Record<GradeCode, Grade> = {
  DC04: { ...COMMON, cMin: 0.02, cMax: 0.05, tMin: 1650, tMax: 1680, pMax: 0.015, sMax: 0.015 },
  DC01: { ...COMMON, cMin: 0.03, cMax: 0.08, tMin: 1645, tMax: 1675 },
  DD11: { ...COMMON, cMin: 0.04, cMax: 0.1, tMin: 1640, tMax: 1670 },
  S235JR: { ...COMMON, cMin: 0.08, cMax: 0.17, tMin: 1630, tMax: 1660 },
  S355J2: { ...COMMON, cMin: 0.1, cMax: 0.2, tMin: 1630, tMax: 1660 },
  S420MC: { ...COMMON, cMin: 0.05, cMax: 0.1, tMin: 1640, tMax: 1670 },
  C45: { ...COMMON, cMin: 0.35, cMax: 0.45, tMin: 1610, tMax: 1640 },
  '16MnCr5': { ...COMMON, cMin: 0.12, cMax: 0.19, tMin: 1625, tMax: 1655 },
};
