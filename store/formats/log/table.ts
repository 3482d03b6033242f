import isEqual from 'lodash/isEqual';
import once from 'lodash/once';

import { STANDARD_STOCK } from './meanings';
import { headingReader, saysPlanned } from './read-heading';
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

const isWords = (cell: string) => !/^[\s+-]*\d/.test(cell) || unitSpelt(cell) !== undefined;

/** A row of units, or of the parts of merged headings. */
function isSubheading({ cells }: Row): boolean {
  const filled = cells.filter((cell) => /[^\s-]/.test(cell));
  return filled.every(isWords) && (filled.length > 1 || filled.some(unitSpelt));
}

/** A merged cell has its text only in its first column. */
const bandOver = (cells: string[], column: number) =>
  cells.slice(0, column + 1).findLast((cell) => cell.trim()) ?? '';

/** The row above may be a title, so it counts only where it makes sense of a heading or calls it planned. */
function underBands(above: string[], headings: string[]): string[] {
  return headings.map((heading, column) => {
    const band = bandOver(above, column);
    const { candidates, loose } = readHeading()(`${band} ${heading}`);
    const joins = heading.trim()
      ? saysPlanned(band) || (candidates.length > 0 && !loose)
      : above[column] === band;
    return joins ? `${band} ${heading}` : heading;
  });
}

function overParts(headings: string[], parts: Row): string[] {
  return headings.map((heading, column) => {
    const part = cellIn(parts, column)
      .replace(/^[([]|^-$/, '')
      .replace(/^([^([]*)[)\]]$/, '$1');
    return part ? `${bandOver(headings, column)} ${unitSpelt(part) ? `(${part})` : part}` : heading;
  });
}

/** `top` is the number of the row that looks most like headings. */
export function tableOf(filled: Row[], top: number): Outcome<Table, TableRefusal> {
  const [above, named] = [top - 1, top].map(
    (number) => filled.find(({ row }) => row === number)?.cells ?? [],
  );
  const below = filled.filter(({ row }) => row > top);
  const parts = below.slice(0, 1).find(isSubheading);
  const rows = parts ? below.slice(1) : below;
  if (named.length > TABLE_LIMIT.columns) return refused({ cause: 'tooManyColumns' });
  if (rows.length > TABLE_LIMIT.rows) return refused({ cause: 'tooManyRows' });
  if (rows.length === 0) return refused({ cause: 'noTable' });

  const banded = underBands(above.every(isWords) ? above : [], named);
  const headings = (parts && !isEqual(parts.cells, named) ? overParts(banded, parts) : banded).map(
    (heading) => heading.replace(/\s+/g, ' ').trim().slice(0, HEADING_LENGTH),
  );
  const every = Math.ceil(rows.length / SAMPLE_ROWS);
  return accepted({ headings, rows, sample: rows.filter((_, i) => i % every === 0) });
}
