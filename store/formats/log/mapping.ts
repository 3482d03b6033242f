import { REQUIRED } from './meanings';
import type { Unit } from './units';
import { limitOf } from '../../model/limits';
import { STANDARD_MATERIALS } from '../../model/materials';
import { numberProblem } from '../numbers';

/** Why a first guess at a column needs the user's word. */
export type Doubt = 'meaning' | 'basis' | 'total' | 'dateOrder';

export interface ColumnChoice {
  /** Null for a column that is not used. */
  meaning: string | null;
  unit: Unit;
  doubt?: Doubt;
}

/** How a table is read. */
export interface Mapping {
  /** One for each of the table's columns. */
  columns: ColumnChoice[];
  /** As typed: one value for every heat, by the meaning that has no column. */
  constants: Partial<Record<string, string>>;
}

export const UNUSED: ColumnChoice = { meaning: null, unit: 'none' };

export const columnsMeaning = ({ columns }: Pick<Mapping, 'columns'>, id: string): number[] =>
  columns.flatMap(({ meaning }, column) => (meaning === id ? column : []));

export const withColumn = (mapping: Mapping, column: number, choice: ColumnChoice): Mapping => ({
  ...mapping,
  columns: mapping.columns.map((each, i) => (i === column ? choice : each)),
});

/** What a heat needs and no column gives. */
export const lackingIn = (mapping: Mapping): string[] =>
  REQUIRED.filter((id) => columnsMeaning(mapping, id).length === 0);

export const constantProblem = ({ constants }: Mapping, id: string) =>
  numberProblem(constants[id] ?? '', limitOf(id, {}, STANDARD_MATERIALS));
