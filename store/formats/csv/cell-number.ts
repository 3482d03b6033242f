// Unlike a typed number, a spreadsheet's may be grouped, so "1,250" can be 1.25 or 1250. Which one
// is never guessed from the cell: the rest of its column, or else of its file, must show the mark.

export type Mark = '.' | ',';

const LONGEST_CELL = 40;

const EITHER_WAY = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

const WRITTEN_WITH: Record<Mark, RegExp> = {
  '.': /^[+-]?(?=\.?\d)([1-9]\d{0,2}([,\s'’]\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=,?\d)([1-9]\d{0,2}([.\s'’]\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};

const tidy = (cell: string) =>
  cell.length > LONGEST_CELL ? '' : cell.trim().replace('−', '-').replace(/\s?%$/, '');

/** The decimal mark that a cell proves, if any. */
export function markShownBy(cell: string): Mark | undefined {
  const text = tidy(cell);
  const point = WRITTEN_WITH['.'].test(text);
  if (point === WRITTEN_WITH[','].test(text)) return undefined;
  return point ? '.' : ',';
}

export function cellNumber(
  cell: string,
  known: Mark | undefined,
): number | 'notANumber' | 'ambiguous' {
  const text = tidy(cell);
  const mark = EITHER_WAY.test(text) ? known : WRITTEN_WITH['.'].test(text) ? '.' : ',';
  if (!mark) return 'ambiguous';
  if (mark === '.') return Number(text.replace(/[,\s'’]/g, ''));
  if (!WRITTEN_WITH[','].test(text)) return 'notANumber';
  return Number(text.replace(/[.\s'’]/g, '').replace(',', '.'));
}
