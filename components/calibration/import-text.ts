import { meaningName } from '@/store/formats/log/headings';
import type { Mapping } from '@/store/formats/log/mapping';
import { meaningsFor, type Meaning, type Stock } from '@/store/formats/log/meanings';
import type { Question } from '@/store/formats/log/questions';
import type { LeftOut } from '@/store/formats/log/read-heats';
import { TABLE_LIMIT, type Table, type TableRefusal } from '@/store/formats/log/table';
import { withId } from '@/store/model/materials';

import { quantityOf, UNITS, withUnit, type Quantity } from '../i18n/format';
import { allowedText } from '../i18n/names';
import type { Words } from '../i18n/words';

const CELL_EXCERPT = 20;

const UNIT_OF_KIND: Partial<Record<Meaning['kind'], Quantity>> = {
  mass: 'mass',
  addition: 'mass',
  alloy: 'kilograms',
  content: 'hmC',
  temperature: 't',
  oxygen: 'o2Volume',
};

/** A column's figures, in the unit that Turndown keeps them in. */
export function figuresText(
  { f }: Words,
  meaning: Meaning | undefined,
  ...values: number[]
): string {
  const quantity = meaning && UNIT_OF_KIND[meaning.kind];
  const shown = values
    .map((value) => (quantity === 'kilograms' ? 1000 * value : value))
    .map((value) => f.number(Number(value.toPrecision(Math.abs(value) < 100 ? 3 : 4))));
  return withUnit(shown.join('–'), quantity ? UNITS[quantity] : '');
}

export const columnName = ({ t }: Words, { headings }: Table, column: number): string =>
  headings[column] || t('history.unnamed', { number: column + 1 });

export const refusalText = ({ t }: Words, refusal: TableRefusal | { cause: 'notOpened' }): string =>
  t(`history.refusal.${refusal.cause}`, { row: 0, ...TABLE_LIMIT, ...refusal });

export function questionText(
  words: Words,
  question: Question,
  table: Table,
  mapping: Mapping,
  stock: Stock,
): string {
  const { t, language } = words;
  if (question.kind === 'lacking')
    return t('history.question.lacking', {
      names: question.meanings.map((id) => meaningName(id, stock, language)).join(', '),
    });
  if (!('column' in question))
    return t(`history.question.${question.kind}`, { names: table.sheets?.all.join(', ') ?? '' });

  const meaning = withId(meaningsFor(stock), mapping.columns[question.column].meaning);
  const named = {
    column: columnName(words, table, question.column),
    meaning: meaning ? meaningName(meaning.id, stock, language) : '',
  };
  if (question.kind !== 'median') return t(`history.question.${question.kind}`, named);
  const { min, max } = question.usual;
  return t('history.question.median', {
    ...named,
    median: figuresText(words, meaning, question.median),
    usual: figuresText(words, meaning, min, max),
  });
}

export function leftOutText(words: Words, row: LeftOut, stock: Stock): string {
  const { t, language } = words;
  if (!('cell' in row)) return t(`history.cause.${row.cause}`);
  const details = {
    cell: row.cell.slice(0, CELL_EXCERPT),
    range: allowedText(words, quantityOf(row.meaning), row.range),
  };
  return `${meaningName(row.meaning, stock, language)}: ${t(`history.cause.${row.cause}`, details)}`;
}
