import type { ChargeField } from './charge';
import { above, below } from './precision';

export type InputField = ChargeField | 'targetC' | 'targetT' | 'o2Volume';

/** Both ends are allowed. */
export interface Range {
  min: number;
  max: number;
}

export const within = (value: number, range: Range): boolean =>
  Number.isFinite(value) && !below(value, range.min) && !above(value, range.max);

const NOT_NEGATIVE: Range = { min: 0, max: Infinity };

/** What a sample can physically read. Anything inside is stored, however odd. */
export const SAMPLE_LIMITS = { c: { min: 0, max: 5 }, t: { min: 1200, max: 2200 } };

export const INPUT_LIMITS: Record<InputField, Range> = {
  hmMass: { min: 50, max: 400 },
  hmTemp: { min: 1250, max: 1450 },
  hmC: { min: 3.5, max: 5 },
  hmSi: { min: 0.1, max: 1.5 },
  hmMn: { min: 0, max: 1.5 },
  hmP: { min: 0, max: 0.2 },
  hmS: { min: 0, max: 0.1 },
  scrap: NOT_NEGATIVE,
  lime: NOT_NEGATIVE,
  dolomite: NOT_NEGATIVE,
  ore: NOT_NEGATIVE,
  limestone: NOT_NEGATIVE,
  rawDolomite: NOT_NEGATIVE,
  coal: NOT_NEGATIVE,
  targetC: { min: 0.01, max: 3 },
  targetT: SAMPLE_LIMITS.t,
  o2Volume: { min: 1000, max: 20000 },
};

/** Of hot metal plus scrap. */
const MAX_SCRAP_SHARE = 0.35;

export const maxScrapTonnes = (hmMass: number): number =>
  (hmMass * MAX_SCRAP_SHARE) / (1 - MAX_SCRAP_SHARE);

/** Of hot metal plus scrap. More of any other addition is a slipped decimal, or kilograms. */
const MAX_ADDITION_SHARE = 0.25;

/** An addition's limit follows the metal charged; while that is invalid, it is not blamed for it. */
export function limitOf(field: InputField, hmMass: number | undefined, scrap?: number): Range {
  if (INPUT_LIMITS[field].max < Infinity) return INPUT_LIMITS[field];
  const hotMetal =
    hmMass !== undefined && within(hmMass, INPUT_LIMITS.hmMass) ? hmMass : INPUT_LIMITS.hmMass.max;
  const scrapRange = { min: 0, max: maxScrapTonnes(hotMetal) };
  if (field === 'scrap') return scrapRange;
  const charged = scrap !== undefined && within(scrap, scrapRange) ? scrap : scrapRange.max;
  return { min: 0, max: MAX_ADDITION_SHARE * (hotMetal + charged) };
}

/** Those of `fields` that are missing or outside their limits. */
export function invalidFields<Field extends InputField>(
  values: Partial<Record<InputField, number>>,
  fields: readonly Field[],
): Field[] {
  return fields.filter(
    (field) => !within(values[field] ?? NaN, limitOf(field, values.hmMass, values.scrap)),
  );
}
