import { chosenFor, guessColumns } from './guess-columns';
import { lackingIn, type ColumnChoice, type Mapping } from './mapping';
import { meaningsFor, unitsOf, type Stock } from './meanings';
import type { Table } from './table';
import { plain } from './units';
import type { Encoding, LastLog } from '../../logbook/last-log';
import { byField } from '../../model/by-field';
import { withId } from '../../model/materials';

/** The same heading may stand twice, so each is known by how often it has come before. */
const namesOf = (headings: string[]) =>
  headings.map(
    (heading, i) =>
      `${headings.slice(0, i).filter((other) => plain(other) === plain(heading)).length} ${plain(heading)}`,
  );

/** A file that has all the columns which the last import used is read as that one was. */
export function firstMapping(table: Table, stock: Stock, last: LastLog | null): Mapping {
  const guessed = guessColumns(table, stock);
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
    const provesOrder = meaning?.kind === 'date' && !chosenFor(table, column, meaning).doubt;
    return provesOrder
      ? chosenFor(table, column, meaning)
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
  const guessed = guessColumns(table, stock);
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
