// One column's numbers.

import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {
  cellNumber,
  MARKS,
  markShownBy,
  readsEitherWay,
  splitCell,
  type Mark,
} from './cell-number';
import { columnsMeaning, type Mapping } from './mapping';
import {
  isAmount,
  meaningsFor,
  STANDARD_STOCK,
  unitsOf,
  type Meaning,
  type Stock,
} from './meanings';
import { cellIn, type Row, type Table } from './table';
import { LOG_UNITS, type Basis, type Unit } from './units';
import { median } from '../../learning/statistics';
import { YIELD } from '../../model/charge';
import { INPUT_LIMITS } from '../../model/limits';
import { withId } from '../../model/materials';
import { round } from '../../model/precision';
import { within, type Range } from '../../model/range';
import { parseNumber } from '../numbers';

/** [t] What a heat's figures per tonne are taken of. */
export type Bases = Record<Basis, number>;

export const basesOf = (hotMetal: number, scrap: number): Bases => ({
  hotMetal,
  charge: hotMetal + scrap,
  steel: YIELD.hotMetal * hotMetal + YIELD.scrap * scrap,
});

/** [t / t of hot metal] Good enough to judge a column by. */
const USUAL_SCRAP = 0.23;

/** An addition that fewer heats have says too little of its unit. */
const LEAST_SHARE_JUDGED = 0.1;

const BLANK = /^[-–—]?$/;

const usualRange = ({ kind, usual }: Meaning, hotMetalTonnes: number): Range | undefined =>
  usual && kind === 'addition' ? { ...usual, max: round(usual.max * hotMetalTonnes, 0) } : usual;

/** Undefined for an empty cell, and NaN for one that is no number. A cell's own unit wins. */
function valueOf(
  cell: string,
  meaning: Meaning | undefined,
  unit: Unit,
  mark: Mark,
  bases: Bases,
): number | undefined {
  if (BLANK.test(cell)) return undefined;
  const { digits, written = LOG_UNITS[unit].written } = splitCell(cell);
  const own =
    !meaning || written === LOG_UNITS[unit].written
      ? unit
      : unitsOf(meaning).find((each) => LOG_UNITS[each].written === written && !LOG_UNITS[each].of);
  if (!own) return NaN;
  const { factor, zero = 0, of } = LOG_UNITS[own];
  const number = cellNumber(digits, mark);
  return number && (number - zero) * factor * (of ? bases[of] : 1);
}

/** Reads a column with that meaning and unit, in a plant that charges so much hot metal. */
export function readColumn(
  { sample }: Table,
  column: number,
  meaning: Meaning | undefined,
  unit: Unit,
  hotMetalTonnes: number,
) {
  const cells = sample.map((row) => cellIn(row, column));
  const usual = meaning && usualRange(meaning, hotMetalTonnes);
  const typical = basesOf(hotMetalTonnes, USUAL_SCRAP * hotMetalTonnes);
  const valuesOf = (some: string[], mark: Mark) =>
    some.flatMap((cell) => valueOf(cell, meaning, unit, mark, typical) || []);
  const isUsual = (values: number[]) =>
    !usual || values.length === 0 || within(median(values), usual);

  // The two readings of "3.900" are a thousand times apart, so only one of them is a converter's.
  const shown = uniq(cells.flatMap((cell) => markShownBy(splitCell(cell).digits) ?? []));
  const open = cells.filter((cell) => readsEitherWay(splitCell(cell).digits));
  const trial = open.length > 0 ? open : ['2.000'];
  const mark =
    shown.length === 1 ? shown[0] : (MARKS.find((each) => isUsual(valuesOf(trial, each))) ?? '.');

  const values = valuesOf(cells, mark);
  const seldom = meaning && isAmount(meaning) && values.length < LEAST_SHARE_JUDGED * cells.length;
  return {
    valueIn: (row: Row, bases = typical) =>
      valueOf(cellIn(row, column), meaning, unit, mark, bases),
    /** Of the cells that are neither empty nor zero. */
    median: values.length > 0 ? median(values) : undefined,
    usual,
    isUsual: seldom || isUsual(values),
  };
}

export type ColumnReading = ReturnType<typeof readColumn>;

/** [t] The plant's usual hot metal or, while that is unknown, the most that any has. */
function usualHotMetal(table: Table, mapping: Mapping): number {
  const limits = INPUT_LIMITS.hmMass;
  const meaning = withId(meaningsFor(STANDARD_STOCK), 'hmMass');
  const tonnes = sumBy(
    columnsMeaning(mapping, 'hmMass'),
    (column) =>
      readColumn(table, column, meaning, mapping.columns[column].unit, limits.max).median ?? 0,
  );
  return (
    [tonnes, parseNumber(mapping.constants.hmMass ?? '')].find((each) => within(each, limits)) ??
    limits.max
  );
}

export function readColumns(table: Table, mapping: Mapping, stock: Stock): ColumnReading[] {
  const [meanings, hotMetal] = [meaningsFor(stock), usualHotMetal(table, mapping)];
  return mapping.columns.map(({ meaning, unit }, column) =>
    readColumn(table, column, withId(meanings, meaning), unit, hotMetal),
  );
}
