import {
  ADDITIONS,
  fieldNamed,
  LOG_FIELDS,
  MORE_ADDITIONS,
  OBSERVED_FIELDS,
  type LogField,
  type ObservedField,
} from './column-names';
import { byField } from '../../model/by-field';
import { limitOf } from '../../model/limits';
import { STANDARD_MATERIALS } from '../../model/materials';
import { MEASURED } from '../../model/quantities';
import type { Range } from '../../model/range';
import { numberProblem } from '../numbers';

export const MASS_UNITS = ['t', 'kg'] as const;

/** Where a field's values come from: a column, or else one typed value for every heat. */
export interface FieldSource {
  column: number | null;
  unit: (typeof MASS_UNITS)[number];
  value: string;
}

export type Mapping = Record<LogField, FieldSource>;

const MASSES: readonly LogField[] = ['hmMass', ...ADDITIONS];
const SELDOM_CHARGED: readonly LogField[] = MORE_ADDITIONS;

export const isMass = (field: LogField): boolean => MASSES.includes(field);

/** Fluxes, ore and coal: what a typed log leaves blank when none was added. */
export const isSmallAddition = (field: LogField): boolean =>
  isMass(field) && field !== 'hmMass' && field !== 'scrap';

/** The input limits, and no more of any one addition than of scrap: that would be kilograms. */
export function loggedLimit(field: ObservedField, hmMass?: number): Range {
  if (field === 'c' || field === 't') return MEASURED[field].limits;
  return limitOf(field, { hmMass }, STANDARD_MATERIALS);
}

/** Matches columns by name. One of two alike, or a mass in kg/t or %, is left for the user. */
export function matchColumns(headings: string[]): Mapping {
  const named = headings.map(fieldNamed);
  return byField(LOG_FIELDS, (field): FieldSource => {
    const column = named.indexOf(field);
    const ratio =
      isMass(field) && /%|\/\s*(t|τ)/i.test(headings[column]?.replace(/^[^([]*/, '') ?? '');
    if (column < 0 || column !== named.lastIndexOf(field) || ratio) {
      const unused = column < 0 && SELDOM_CHARGED.includes(field);
      return { column: null, unit: 't', value: unused ? '0' : '' };
    }
    return { column, unit: /kg|κιλ/i.test(headings[column]) ? 'kg' : 't', value: '' };
  });
}

export const sourceProblem = (field: ObservedField, { column, value }: FieldSource) =>
  column === null ? numberProblem(value, loggedLimit(field)) : null;

/** The fields that have neither a column nor a valid value. The grade needs neither. */
export const unmappedFields = (mapping: Mapping): ObservedField[] =>
  OBSERVED_FIELDS.filter((field) => sourceProblem(field, mapping[field]));
