import once from 'lodash/once';

import { STANDARD_STOCK } from './meanings';
import { headingReader } from './read-heading';
import { unitSpelt } from './units';
import { HEADING_LENGTH } from '../../logbook/last-log';
import { accepted, refused, type Outcome } from '../../logbook/outcome';

export const TABLE_LIMIT = { megabytes: 20, unpackedMegabytes: 100, rows: 100_000, columns: 500 };

export type TableRefusal =
  | {
      cause:
        | 'tooLarge'
        | 'unpacksTooLarge'
        | 'tooManyRows'
        | 'tooManyColumns'
        | 'notAWorkbook'
        | 'noTable';
    }
  | { cause: 'openQuote'; row: number };

/** `row` counts from 1 and includes empty rows, as a spreadsheet does. */
export interface Row {
  row: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  rows: Row[];
  /** Rows spread over the file, which stand for it wherever a column is judged. */
  sample: Row[];
  /** Of a workbook: the sheet that this is, and all that look like logs. */
  sheets?: { shown: string; all: string[] };
}

/** How far down the headings may stand. */
export const TOP_ROWS = 50;

const SAMPLE_ROWS = 200;

const readHeading = once(() => headingReader(STANDARD_STOCK));

export const knownNamesIn = (cells: string[]): number =>
  new Set(
    cells
      .slice(0, TABLE_LIMIT.columns)
      .flatMap((cell) =>
        /^[\d\s.,:;/-]*$/.test(cell) ? [] : readHeading()(cell).candidates.slice(0, 1),
      ),
  ).size;

/** Known names count most; words in a language that we do not know break a tie. */
export const headingScore = (cells: string[]): number =>
  1000 * knownNamesIn(cells) + cells.filter((cell) => /[^\d\s.,:/-]/.test(cell)).length;

export const cellIn = ({ cells }: Row, column: number): string => cells[column]?.trim() ?? '';

export const isFilled = (cells: string[]): boolean => cells.some((cell) => cell.trim() !== '');

function isUnitsRow({ cells }: Row): boolean {
  const filled = cells.filter((cell) => /[^\s-]/.test(cell));
  return filled.filter(unitSpelt).length > filled.length / 2;
}

/** A row of units under the headings becomes part of them. */
export function tableOf(top: string[], below: Row[]): Outcome<Table, TableRefusal> {
  const units = below.slice(0, 1).find(isUnitsRow);
  const rows = units ? below.slice(1) : below;
  if (top.length > TABLE_LIMIT.columns) return refused({ cause: 'tooManyColumns' });
  if (rows.length > TABLE_LIMIT.rows) return refused({ cause: 'tooManyRows' });
  if (rows.length === 0) return refused({ cause: 'noTable' });

  const headings = top.map((heading, column) => {
    const unit = units ? cellIn(units, column).replace(/[()[\]]|^-$/g, '') : '';
    return (unit ? `${heading} (${unit})` : heading)
      .replace(/\s+/g, ' ')
      .trim()
      .slice(0, HEADING_LENGTH);
  });
  const every = Math.ceil(rows.length / SAMPLE_ROWS);
  return accepted({ headings, rows, sample: rows.filter((_, i) => i % every === 0) });
}
