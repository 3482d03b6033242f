import sumBy from 'lodash/sumBy';

import { cellDate } from './cell-date';
import { readColumns } from './column';
import { columnsMeaning, constantProblem, lackingIn, type Doubt, type Mapping } from './mapping';
import { isAmount, meaningsFor, type Stock } from './meanings';
import type { FileChoices } from './read-table';
import { cellIn, type Table } from './table';
import type { Unit } from './units';
import { MOST_CONVERTERS } from '../../logbook/converter';
import { withId } from '../../model/materials';
import { within, type Range } from '../../model/range';

/** What must be answered before any heat is stored. */
export type Question =
  | { kind: 'script' | 'sheet' }
  | { kind: 'lacking'; meanings: string[] }
  | { kind: Doubt | 'twice' | 'noDates' | 'manyConverters'; column: number }
  | { kind: 'median'; column: number; median: number; usual: Range };

export function holdsDates({ sample }: Table, column: number, unit: Unit): boolean {
  const cells = sample.map((row) => cellIn(row, column)).filter(Boolean);
  const read = cells
    .map((cell) => cellDate(cell, unit))
    .filter(({ day, minutes }) => (day ?? minutes) !== undefined);
  // A cell that is more than a time of day must give its day.
  const dayless = cells.filter((cell) => cell.length > 11 && !cellDate(cell, unit).day);
  return read.length - dayless.length >= cells.length / 2;
}

/** Text that was saved in another script loses whole words. A lost ° or ³ does no harm. */
export function isGarbled(table: Table, mapping: Mapping): boolean {
  const names = [...columnsMeaning(mapping, 'grade'), ...columnsMeaning(mapping, 'converter')];
  return (
    !table.sheets &&
    (table.headings.some((heading) => /\uFFFD.?\uFFFD/.test(heading) || heading.includes('\0')) ||
      table.rows.some((row) => names.some((column) => row.cells[column]?.includes('\uFFFD'))))
  );
}

function columnQuestions(table: Table, mapping: Mapping, stock: Stock): Question[] {
  const meanings = meaningsFor(stock);
  const readings = readColumns(table, mapping, stock);
  return mapping.columns.flatMap(({ meaning: id, unit, doubt }, column): Question | [] => {
    const meaning = withId(meanings, id);
    if (doubt) return { kind: doubt, column };
    if (!meaning) return [];
    if (meaning.kind === 'date')
      return holdsDates(table, column, unit) ? [] : { kind: 'noDates', column };

    const alike = columnsMeaning(mapping, meaning.id);
    if (alike.length > 1 && !isAmount(meaning) && id !== 'heat') return { kind: 'twice', column };
    if (
      id === 'converter' &&
      new Set(table.rows.map((row) => cellIn(row, column))).size > 2 * MOST_CONVERTERS
    )
      return { kind: 'manyConverters', column };

    // Hot metal or oxygen in two columns is judged by its sum.
    const { median = 0, usual, isUsual } = readings[column];
    const total = sumBy(alike, (other) => readings[other].median ?? 0);
    const isPart =
      usual && meaning.kind !== 'addition' && meaning.kind !== 'alloy' && within(total, usual);
    return !usual || isUsual || isPart ? [] : { kind: 'median', column, median, usual };
  });
}

export function questionsAbout(
  table: Table,
  choices: FileChoices,
  mapping: Mapping,
  stock: Stock,
): Question[] {
  if (!choices.encoding && isGarbled(table, mapping)) return [{ kind: 'script' }];
  if (!choices.sheet && table.sheets && table.sheets.all.length > 1) return [{ kind: 'sheet' }];
  const meanings = lackingIn(mapping).filter((id) => constantProblem(mapping, id));
  return [
    ...columnQuestions(table, mapping, stock),
    ...(meanings.length > 0 ? [{ kind: 'lacking', meanings } as const] : []),
  ];
}
