// The first guess at a table's columns. Where it could be wrong and no median would show it, it says so.

import sumBy from 'lodash/sumBy';

import { dateOrderOf } from './cell-date';
import { splitCell } from './cell-number';
import { readColumn, readColumns } from './column';
import { columnsMeaning, lackingIn, UNUSED, type ColumnChoice, type Mapping } from './mapping';
import { meaningsFor, unitsOf, type Meaning, type Stock } from './meanings';
import { holdsDates } from './questions';
import { headingReader, unitInHeading } from './read-heading';
import { cellIn, type Table } from './table';
import { LOG_UNITS, plain } from './units';
import type { Encoding, LastLog } from '../../logbook/last-log';
import { byField } from '../../model/by-field';
import { INPUT_LIMITS } from '../../model/limits';
import { withId } from '../../model/materials';
import { BATH } from '../../model/quantities';

/** Their usual values in the hot metal, the bath and the ladle overlap, so only a heading tells them apart. */
const PLACED_BY_HEADING = /^(hm|end|ladle)(Mn|P|S)$|^ladle/;

/** The unit that a column's heading, or else most of its cells, give it under that meaning. */
export function choiceFor(
  table: Table,
  column: number,
  meaning: Meaning | undefined,
): ColumnChoice {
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

  return columns.map((choice, column) => {
    if (!readings[column].loose || !choice.meaning) return choice;
    const meaning = withId(meanings, choice.meaning);
    const holdsNothing =
      meaning?.usual && readColumn(table, column, meaning, choice.unit, 1).median === undefined;
    return holdsNothing ? UNUSED : { ...choice, doubt: 'meaning' };
  });
}

/** Of several columns of one meaning, one may only repeat the others: as a share, or as their total. */
function withoutRepeats(table: Table, columns: ColumnChoice[], stock: Stock): ColumnChoice[] {
  const isShare = ({ unit }: ColumnChoice) => LOG_UNITS[unit].of !== undefined;
  const kept = columns.map((choice) =>
    isShare(choice) && columns.some((other) => other.meaning === choice.meaning && !isShare(other))
      ? UNUSED
      : choice,
  );
  const readings = readColumns(table, { columns: kept, constants: {} }, stock);

  kept.forEach((choice, column) => {
    const others = columnsMeaning({ columns: kept }, choice.meaning ?? '').filter(
      (other) => other !== column,
    );
    const rows =
      others.length > 0 && readings[column].usual
        ? table.sample.filter((row) => readings[column].valueIn(row))
        : [];
    const addsUp = rows.filter(
      (row) =>
        Math.abs(
          sumBy(others, (other) => readings[other].valueIn(row) ?? 0) /
            (readings[column].valueIn(row) ?? 0) -
            1,
        ) < 0.01,
    );
    if (addsUp.length > 0.8 * rows.length)
      kept[column] = others.length > 1 ? UNUSED : { ...UNUSED, doubt: 'total' };
    else if (rows.length > 0 && /total|sum\b|συνολ/.test(plain(table.headings[column])))
      kept[column] = { ...choice, doubt: 'total' };
  });
  return kept;
}

/** The same heading may stand twice, so each is known by how often it has come before. */
const namesOf = (headings: string[]) =>
  headings.map(
    (heading, i) =>
      `${headings.slice(0, i).filter((other) => plain(other) === plain(heading)).length} ${plain(heading)}`,
  );

/** A file that has all the columns which the last import used is read as that one was. */
export function firstMapping(table: Table, stock: Stock, last: LastLog | null): Mapping {
  const guessed = withoutRepeats(table, byHeadings(table, stock), stock);
  const [names, lastNames] = [
    table.headings,
    last?.columns.map(({ heading }) => heading) ?? [],
  ].map(namesOf);
  if (!last?.columns.every(({ meaning }, i) => !meaning || names.includes(lastNames[i])))
    return { columns: guessed, constants: {} };

  const meanings = meaningsFor(stock);
  const columns = guessed.map((guess, column): ColumnChoice => {
    const before = last.columns[lastNames.indexOf(names[column])];
    const meaning = withId(meanings, before?.meaning);
    const unit = unitsOf(meaning).find((each) => each === before?.unit);
    const provesOrder = meaning?.kind === 'date' && !choiceFor(table, column, meaning).doubt;
    return provesOrder
      ? choiceFor(table, column, meaning)
      : unit
        ? { meaning: before.meaning, unit }
        : guess;
  });
  return { columns, constants: last.constants };
}

/** What is kept of a mapping: the columns in use, and those that a first guess would wrongly take. */
export function remembered(
  table: Table,
  mapping: Mapping,
  stock: Stock,
  encoding: Encoding = 'utf-8',
): LastLog {
  const guessed = firstMapping(table, stock, null).columns;
  const matters = table.headings
    .filter((_, i) => mapping.columns[i].meaning || guessed[i].meaning || guessed[i].doubt)
    .map(plain);
  return {
    encoding,
    constants: byField(lackingIn(mapping), (id) => mapping.constants[id]?.trim() ?? ''),
    columns: mapping.columns
      .map(({ meaning, unit }, i) => ({ heading: table.headings[i], meaning, unit }))
      .filter(({ heading }) => matters.includes(plain(heading))),
  };
}
