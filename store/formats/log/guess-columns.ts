// The first guess at a table's columns. Where it could be wrong and no median would show it, it says so.

import compact from 'lodash/compact';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import without from 'lodash/without';

import { cellDate, dateOrderOf } from './cell-date';
import { splitCell } from './cell-number';
import { readColumn, readColumns } from './column';
import { columnsMeaning, UNUSED, type ColumnChoice } from './mapping';
import { isAmount, meaningsFor, UNITS_OF, unitsOf, type Meaning, type Stock } from './meanings';
import { holdsDates } from './questions';
import { headingReader, unitInHeading } from './read-heading';
import { cellIn, type Table } from './table';
import { LOG_UNITS, plain } from './units';
import { INPUT_LIMITS } from '../../model/limits';
import { withId } from '../../model/materials';
import { BATH } from '../../model/quantities';

/** Their usual values in the hot metal, the bath and the ladle overlap, so only a heading tells them apart. */
const PLACED_BY_HEADING = /^(hm|end|ladle)(Mn|P|S)$|^ladle/;

/** The unit that a column's heading, or else most of its cells, give it under that meaning. */
function choiceFor(table: Table, column: number, meaning: Meaning | undefined): ColumnChoice {
  if (!meaning) return UNUSED;
  const cells = table.sample.map((row) => cellIn(row, column)).filter(Boolean);
  if (meaning.kind === 'date') {
    const unit = dateOrderOf(cells);
    return { meaning: meaning.id, unit: unit ?? 'dayFirst', ...(!unit && { doubt: 'dateOrder' }) };
  }
  if (meaning.kind === 'text') return { meaning: meaning.id, unit: 'none' };

  const inCells = cells.flatMap((cell) => splitCell(cell).written ?? []);
  const written =
    unitInHeading(table.headings[column]).written ??
    (inCells.length > cells.length / 2 ? inCells[0] : undefined);
  const units = unitsOf(meaning).filter((unit) => LOG_UNITS[unit].written === written);
  const doubt = units.length > 1 ? 'basis' : written && units.length === 0 ? 'meaning' : undefined;
  return { meaning: meaning.id, unit: units[0] ?? unitsOf(meaning)[0], ...(doubt && { doubt }) };
}

/** The same, for a meaning that the user has chosen. Only its unit can still be in doubt. */
export function chosenFor(
  table: Table,
  column: number,
  meaning: Meaning | undefined,
): ColumnChoice {
  const choice = choiceFor(table, column, meaning);
  return choice.doubt === 'meaning' ? omit(choice, 'doubt') : choice;
}

const isShare = ({ unit }: ColumnChoice) => LOG_UNITS[unit].of !== undefined;

function byHeadings(table: Table, stock: Stock): ColumnChoice[] {
  const meanings = meaningsFor(stock);
  const readings = table.headings.map(headingReader(stock));
  const options = readings.map(({ candidates }, column) =>
    // "Oxygen (ppm)" is no volume, and "Time (min)" no date.
    candidates
      .map((id) => choiceFor(table, column, withId(meanings, id)))
      .filter(({ meaning, doubt, unit }) =>
        meaning === 'date'
          ? holdsDates(table, column, unit) || !readings[column].loose
          : doubt !== 'meaning',
      ),
  );
  const columns = options.map((choices) => (choices.length === 1 ? choices[0] : UNUSED));

  options.forEach((choices, column) => {
    if (choices.length < 2) return;
    const free = choices.filter(
      ({ meaning }) => !columns.some((other) => other.meaning === meaning),
    );
    const fits = ({ meaning, unit }: ColumnChoice) =>
      readColumn(table, column, withId(meanings, meaning), unit, INPUT_LIMITS.hmMass.max).isUsual;
    const choice =
      free.find(fits) ??
      free.find(({ meaning }) => BATH.some((id) => id === meaning)) ??
      free.at(0) ??
      choices[0];
    const besideHotMetal = [column - 1, column + 1].some((other) =>
      (other < column ? [columns[other]] : options[other])?.at(0)?.meaning?.startsWith('hm'),
    );
    const sure =
      !PLACED_BY_HEADING.test(choice.meaning ?? '') || (choice === choices[0] && besideHotMetal);
    columns[column] = sure ? choice : { ...choice, doubt: 'meaning' };
  });

  const taken = compact(columns.map(({ meaning }, column) => !readings[column].loose && meaning));
  return columns.map((choice, column) => {
    if (!readings[column].loose || !choice.meaning) return choice;
    const meaning = withId(meanings, choice.meaning);
    if (meaning?.usual && readColumn(table, column, meaning, choice.unit, 1).median === undefined)
      return UNUSED;
    if (!taken.includes(choice.meaning)) return { ...choice, doubt: 'meaning' };
    return meaning && isAmount(meaning) && !isShare(choice)
      ? { ...UNUSED, doubt: 'total' }
      : UNUSED;
  });
}

/** Dates need no known heading, since nothing else looks like them. */
function withDatesFound(table: Table, columns: ColumnChoice[]): ColumnChoice[] {
  const holdsDays = (column: number) =>
    table.sample
      .map((row) => cellIn(row, column))
      .filter(
        (cell) =>
          /[-/]|\..*\./.test(cell) && UNITS_OF.date.some((unit) => cellDate(cell, unit).day),
      ).length >
    table.sample.length / 2;
  const found = [...columnsMeaning({ columns }, 'date'), ...columns.keys()].find(holdsDays) ?? -1;
  return columns.map((choice, column) =>
    column === found && !choice.meaning
      ? choiceFor(table, column, { id: 'date', kind: 'date' })
      : choice,
  );
}

/** Of several columns of one meaning, one may only repeat the others: as a share, a plan or a total. */
function withoutRepeats(table: Table, columns: ColumnChoice[], stock: Stock): ColumnChoice[] {
  const marks = table.headings.map(headingReader(stock)).map(({ mark }) => mark);
  const displaces = (other: number, column: number) =>
    (isShare(columns[column]) && !isShare(columns[other])) ||
    (marks[other] === 'actual' && !marks[column] && !isShare(columns[other]));
  const kept = columns.map((choice, column) =>
    columnsMeaning({ columns }, choice.meaning ?? '').some((other) => displaces(other, column))
      ? UNUSED
      : choice,
  );
  const readings = readColumns(table, { columns: kept, constants: {} }, stock);
  const meanings = meaningsFor(stock).filter(isAmount);

  kept.forEach((choice, column) => {
    const others = without(columnsMeaning({ columns: kept }, choice.meaning ?? ''), column);
    if (others.length === 0 || !withId(meanings, choice.meaning)) return;
    const ratios = table.sample
      .map(
        (row) =>
          sumBy(others, (other) => readings[other].valueIn(row) ?? 0) /
          (readings[column].valueIn(row) ?? 0),
      )
      .filter(Number.isFinite);
    const addsUp =
      ratios.filter((ratio) => Math.abs(ratio - 1) < 0.01).length > 0.8 * ratios.length;
    const saysTotal = /total|sum\b|συνολ/.test(plain(table.headings[column]));
    if (marks[column] === 'part') return;
    if (addsUp && saysTotal) kept[column] = UNUSED;
    else if (addsUp) kept[column] = { ...UNUSED, doubt: 'total' };
    else if (saysTotal || others.some((other) => other < column && marks[other] !== 'part'))
      kept[column] = { ...choice, doubt: 'total' };
  });
  return kept;
}

export const guessColumns = (table: Table, stock: Stock): ColumnChoice[] =>
  withoutRepeats(table, withDatesFound(table, byHeadings(table, stock)), stock);
