import { unitSpelt, type Spelling } from './units';

// Unlike a typed number, a spreadsheet's may be grouped, so "1,250" can be 1.25 or 1250. That is
// settled for a whole column, and never cell by cell.

export const MARKS = ['.', ','] as const;

export type Mark = (typeof MARKS)[number];

const LONGEST_CELL = 40;

const EITHER_WAY = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const WRITTEN_WITH: Record<Mark, RegExp> = {
  '.': /^[+-]?(?=\.?\d)([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)([1-9]\d{0,2}([.\s'’]\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};

/** A cell's digits, and the unit that follows them. */
export function splitCell(cell: string): { digits: string; written?: Spelling } {
  if (cell.length > LONGEST_CELL) return { digits: '' };
  if (/^[\d.,]*$/.test(cell)) return { digits: cell };
  const text = cell.normalize('NFKC').replace('−', '-').replace(/^'/, '');
  const [, digits, suffix] = /^(.*?\d)\s*([^\d\s.,'’].*)$/.exec(text) ?? [];
  const written = suffix ? unitSpelt(suffix) : undefined;
  return written ? { digits, written } : { digits: text };
}

export const readsEitherWay = (digits: string): boolean => EITHER_WAY.test(digits);

/** The decimal mark that these digits prove, if any. */
export function markShownBy(digits: string): Mark | undefined {
  const possible = MARKS.filter((mark) => WRITTEN_WITH[mark].test(digits));
  return possible.length === 1 ? possible[0] : undefined;
}

/** NaN if they are no number. */
export function cellNumber(digits: string, columnMark: Mark): number {
  const mark = readsEitherWay(digits)
    ? columnMark
    : MARKS.find((each) => WRITTEN_WITH[each].test(digits));
  if (!mark) return NaN;
  return Number(
    mark === '.'
      ? digits.replace(/[,\s'’]/g, '')
      : digits.replace(/[.\s'’]/g, '').replace(',', '.'),
  );
}
