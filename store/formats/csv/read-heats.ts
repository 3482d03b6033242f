import { cellNumber, markShownBy, type Mark } from './cell-number';
import { OBSERVED_FIELDS, type ObservedField } from './column-names';
import { isMass, isSmallAddition, loggedLimit, type Mapping } from './mapping';
import type { Row, Table } from './table';
import { median } from '../../learning/statistics';
import { NAME_LENGTH } from '../../logbook/fields';
import type { Progress } from '../../logbook/outcome';
import type { PastHeat } from '../../logbook/past-heat';
import { round } from '../../model/precision';
import { within, type Range } from '../../model/range';
import { nested } from '../backup/schema';
import { MOST_DECIMALS, parseNumber } from '../numbers';

/** A row that is not imported, with the first cell that is wrong in it. */
export interface LeftOut {
  row: number;
  field: ObservedField;
  cell: string;
  cause: 'empty' | 'notANumber' | 'ambiguous' | 'outOfRange';
  range: Range;
}

export interface LogReading {
  heats: PastHeat[];
  leftOut: LeftOut[];
  /** Rows whose cells do not line up with the headings, so that none of them can be trusted. */
  misaligned: number[];
}

/** Rows, spread over the file, that tell its decimal mark and its usual number of cells. */
const SAMPLE_ROWS = 200;

const ROWS_PER_STEP = 50;

const onlyOne = (marks: Mark[]) => (new Set(marks).size === 1 ? marks[0] : undefined);

const sampleOf = (rows: Row[]) =>
  rows.filter((_, i) => i % Math.ceil(rows.length / SAMPLE_ROWS) === 0);

/** An unquoted "0,045" between commas makes a cell too many, and a row that is cut off too few. */
function alignmentTest({ headings, rows }: Table, mapping: Mapping) {
  const usual = median(sampleOf(rows).map(({ cells }) => cells.length));
  const needed = 1 + Math.max(...OBSERVED_FIELDS.map((field) => mapping[field].column ?? -1));
  return ({ cells }: Row) =>
    cells.length >= needed &&
    cells.length <= Math.max(usual, headings.length) &&
    cells.slice(headings.length).every((cell) => cell.trim() === '');
}

/** For each field, a function from a row to its value. */
function readersFor({ rows }: Table, mapping: Mapping) {
  const sample = sampleOf(rows);
  const cellOf = (field: ObservedField, { cells }: Row) => cells[mapping[field].column ?? -1] ?? '';
  const marks = OBSERVED_FIELDS.map((field) =>
    sample.flatMap((row) => markShownBy(cellOf(field, row)) ?? []),
  );
  const fileMark = onlyOne(marks.flat());

  return OBSERVED_FIELDS.map((field, i) => {
    const { column, unit, value } = mapping[field];
    const fixed = parseNumber(value);
    const mark = marks[i].length > 0 ? onlyOne(marks[i]) : fileMark;
    const perUnit = isMass(field) && unit === 'kg' ? 1000 : 1;
    const whenEmpty = isSmallAddition(field) ? 0 : ('empty' as const);
    function valueOf(cell: string) {
      if (column === null) return fixed;
      if (cell === '' || cell === '-') return whenEmpty;
      const number = cellNumber(cell, mark);
      return typeof number === 'number' ? round(number / perUnit, MOST_DECIMALS) : number;
    }
    return { field, valueOf, cellIn: (row: Row) => cellOf(field, row).trim() };
  });
}

/** Turns rows into heats. The mapping must leave no field unmapped. */
export async function readHeats(
  table: Table,
  mapping: Mapping,
  progress: Progress,
): Promise<LogReading> {
  const readers = readersFor(table, mapping);
  const reading: LogReading = { heats: [], leftOut: [], misaligned: [] };
  const linesUp = alignmentTest(table, mapping);

  function read(row: Row) {
    if (!linesUp(row)) return void reading.misaligned.push(row.row);
    const grade = (row.cells[mapping.grade.column ?? -1] ?? '').trim().slice(0, NAME_LENGTH);
    const heat = {} as Record<ObservedField, number>;
    for (const { field, valueOf, cellIn } of readers) {
      const cell = cellIn(row);
      const value = valueOf(cell);
      const range = loggedLimit(field, heat.hmMass);
      if (typeof value !== 'number' || !within(value, range)) {
        const cause = typeof value === 'number' ? 'outOfRange' : value;
        reading.leftOut.push({ row: row.row, field, cell, cause, range });
        return;
      }
      heat[field] = value;
    }
    reading.heats.push({ grade, ...nested(heat) });
  }

  for (let from = 0; from < table.rows.length; from += ROWS_PER_STEP) {
    table.rows.slice(from, from + ROWS_PER_STEP).forEach(read);
    await progress(from / table.rows.length);
  }
  return reading;
}
