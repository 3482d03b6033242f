import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { cellDate } from './cell-date';
import { columnsMeaning, type Mapping } from './mapping';
import type { Stock } from './meanings';
import { rowReader, type CellFault } from './read-row';
import { cellIn, isFilled, type Row, type Table } from './table';
import { plain } from './units';
import { median } from '../../learning/statistics';
import { mapInSteps, type Steps } from '../../learning/steps';
import { inAgeOrder } from '../../logbook/age';
import { converterKey } from '../../logbook/converter';
import { NAME_LENGTH } from '../../logbook/fields';
import type { PastHeat } from '../../logbook/past-heat';
import { isSameHeat } from '../../logbook/same-heat';
import { HOT_METAL_FIELDS } from '../../model/charge';
import { BATH } from '../../model/quantities';

type RowFault = CellFault | { cause: 'misaligned' | 'summary' | 'repeated' | 'noConverter' };

/** A row that is not imported. */
export type LeftOut = RowFault & { row: number };

export interface LogReading {
  /** Oldest first, by the file's name for their converter, which is empty if it gives none. */
  heats: Map<string, PastHeat[]>;
  leftOut: LeftOut[];
}

const SUMMARY =
  /(^|[^a-zα-ω])(totals?|subtotals?|sum|summary|averages?|ave|avg|means?|median|min|minimum|max|maximum|std|stdev|count|συνολ[οα]|αθροισμα|μεσ(οσ|οι|η)|μ\.?ο|διαμεσοσ|ελαχιστ[οηα]|μεγιστ[οηα])($|[\s:.()])/;

/** The hot metal has some of each, so zero says that it was not analysed. */
const CARRIED_OVER = ['hmMn', 'hmP', 'hmS'] as const;

/** An unquoted "0,045" between commas makes a cell too many, and a row that is cut off too few. */
function alignmentTest({ headings, sample }: Table, mapping: Mapping) {
  const usual = median(sample.map(({ cells }) => cells.length));
  const needed =
    1 +
    Math.max(
      ...[...HOT_METAL_FIELDS, 'o2Volume', ...BATH].flatMap((id) => columnsMeaning(mapping, id)),
    );
  return ({ cells }: Row) =>
    cells.length >= needed &&
    cells.length <= Math.max(usual, headings.length) &&
    !isFilled(cells.slice(headings.length));
}

function labelReader(table: Table, mapping: Mapping) {
  const [numbered, dates, converters, grades] = ['heat', 'date', 'converter', 'grade'].map((id) =>
    columnsMeaning(mapping, id),
  );
  // Of several numbers, a heat's own is the one that changes most often.
  const numbers = sortBy(
    numbered,
    (column) => new Set(table.sample.map((row) => cellIn(row, column))).size,
  ).slice(-1);
  const labels = [...numbers, ...dates, ...converters, ...grades];
  const textIn = (row: Row, columns: number[]) =>
    (columns.map((column) => cellIn(row, column)).findLast(Boolean) ?? '').slice(0, NAME_LENGTH);
  const isUsuallyFilled = (columns: number[]) =>
    table.sample.filter((row) => textIn(row, columns)).length > table.sample.length / 2;
  const hasNumber = (row: Row) => /\d/.test(textIn(row, numbers));
  const countsHeats = table.sample.filter(hasNumber).length > table.sample.length / 2;
  const isSummaryWord = memoize((text: string) => SUMMARY.test(plain(text)));
  /** A typed log gives the day only on that day's first heat. */
  let day: Date | undefined;

  return {
    namesConverters: isUsuallyFilled(converters),
    converterIn: (row: Row) => textIn(row, converters),

    isSummary(row: Row): boolean {
      const named = [0, ...labels].some(
        (column) => /[^\d\s:./-]/.test(cellIn(row, column)) && isSummaryWord(cellIn(row, column)),
      );
      return (
        named ||
        (countsHeats && !hasNumber(row) && (textIn(row, numbers) !== '' || !textIn(row, labels)))
      );
    },

    labelsIn(row: Row): Pick<PastHeat, 'grade' | 'number' | 'at'> {
      const times = dates.map((column) =>
        cellDate(cellIn(row, column), mapping.columns[column].unit),
      );
      day = times.find((time) => time.day)?.day ?? day;
      const minutes = times.find((time) => time.minutes)?.minutes ?? 0;
      // A spreadsheet rounds a long number to something like 2.02611E+11.
      const number = textIn(row, numbers).replace(/^[\d.,]+e\+\d+$/i, '');
      return {
        grade: textIn(row, grades),
        ...(number && { number }),
        ...(day && {
          at: new Date(day.getFullYear(), day.getMonth(), day.getDate(), 0, minutes).toISOString(),
        }),
      };
    },
  };
}

function carryOverAnalyses(heats: PastHeat[]): PastHeat[] {
  for (const field of CARRIED_OVER) {
    let last = heats.find((heat) => heat[field])?.[field] ?? 0;
    for (const heat of heats) last = heat[field] ||= last;
  }
  return heats;
}

/** Turns rows into heats. The mapping must leave no question open. */
export function* readHeats(
  table: Table,
  mapping: Mapping,
  stock: Stock,
  inOrder = inAgeOrder,
): Steps<LogReading> {
  const figuresIn = rowReader(table, mapping, stock);
  const linesUp = alignmentTest(table, mapping);
  const { namesConverters, converterIn, isSummary, labelsIn } = labelReader(table, mapping);
  const converters = new Map<
    string,
    { name: string; heats: PastHeat[]; seen: Map<string, PastHeat> }
  >();
  const leftOut: LeftOut[] = [];

  function take(row: Row): RowFault | undefined {
    if (isSummary(row)) return { cause: 'summary' };
    if (!linesUp(row)) return { cause: 'misaligned' };
    const [labels, figures] = [labelsIn(row), figuresIn(row)];
    if ('cause' in figures) return figures;
    const name = namesConverters ? converterIn(row) : '';
    if (namesConverters && !name) return { cause: 'noConverter' };

    const converter = converters.get(converterKey(name)) ?? {
      name,
      heats: [],
      seen: new Map<string, PastHeat>(),
    };
    converters.set(converterKey(name), converter);
    const heat = { ...labels, ...figures };
    const key = heat.number ? `${heat.number} ${heat.at?.slice(0, 10)}` : JSON.stringify(heat);
    const earlier = converter.seen.get(key);
    if (earlier && isSameHeat(earlier, heat)) return { cause: 'repeated' };
    converter.seen.set(key, heat);
    converter.heats.push(heat);
    return undefined;
  }

  yield* mapInSteps(table.rows, (row) => {
    const fault = take(row);
    if (fault) leftOut.push({ row: row.row, ...fault });
  });
  const sorted = sortBy([...converters.values()], 'name');
  return {
    leftOut,
    heats: new Map(sorted.map(({ name, heats }) => [name, carryOverAnalyses(inOrder(heats))])),
  };
}
