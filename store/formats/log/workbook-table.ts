import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import maxBy from 'lodash/maxBy';
import readWorkbook, { type Sheet } from 'read-excel-file/universal';

import { readsEitherWay } from './cell-number';
import {
  headingScore,
  isFilled,
  knownNamesIn,
  TABLE_LIMIT,
  tableOf,
  TOP_ROWS,
  type Table,
  type TableRefusal,
} from './table';
import { accepted, refused, type Outcome } from '../../logbook/outcome';
import { MEGABYTE } from '../file';

/** The reader fills in every cell up to the furthest that holds a value. */
const MOST_CELLS = 10_000_000;

const MINUTE_MS = 60_000;

const isXml = (name: string) => /\.(xml|rels)$/.test(name);

/** As the archive declares it. Nothing is unpacked past its declared size. */
function unpackedBytes(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (isXml(name)) total += Math.max(size, originalSize);
      return false;
    },
  });
  return total;
}

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => 26 * number + parseInt(letter, 36) - 9, 0);

function sizeRefusal(parts: Unzipped): TableRefusal | undefined {
  let cells = 0;
  for (const part of Object.values(parts)) {
    let [rows, column] = [0, ''];
    for (const [, letters, row] of strFromU8(part).matchAll(/\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g)) {
      rows = Math.max(rows, Number(row));
      if ((letters.length - column.length || Number(letters > column)) > 0) column = letters;
      if (rows > TABLE_LIMIT.rows + TOP_ROWS) return { cause: 'tooManyRows' };
    }
    if (columnNumber(column) > TABLE_LIMIT.columns) return { cause: 'tooManyColumns' };
    cells += rows * columnNumber(column);
  }
  return cells > MOST_CELLS ? { cause: 'unpacksTooLarge' } : undefined;
}

/** A cell as a text file would have it, but that a number is never open to two readings. */
function textOf(cell: unknown): string {
  if (typeof cell === 'number') return readsEitherWay(String(cell)) ? `${cell}0` : String(cell);
  if (!(cell instanceof Date)) return typeof cell === 'string' ? cell : '';
  const [day, time = ''] = (
    new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS).toJSON() ?? ''
  ).split('T');
  const clock = time.slice(0, 5);
  return cell.getUTCFullYear() < 1905 ? clock : `${day} ${clock}`.replace(' 00:00', '');
}

function logIn({ sheet, data }: Sheet) {
  const rows = data
    .map((cells, i) => ({ row: i + 1, cells: cells.map(textOf) }))
    .filter(({ cells }) => isFilled(cells));
  const top = maxBy(rows.slice(0, TOP_ROWS), ({ cells }) => headingScore(cells));
  return top && top !== rows.at(-1)
    ? { sheet, rows, top: top.row, known: knownNamesIn(top.cells) }
    : [];
}

/** Without a sheet's name, it takes the one that has most of a log's headings. */
export async function workbookTable(
  bytes: Uint8Array,
  sheet?: string,
): Promise<Outcome<Table, TableRefusal>> {
  let sheets: Sheet[];
  try {
    if (unpackedBytes(bytes) > TABLE_LIMIT.unpackedMegabytes * MEGABYTE)
      return refused({ cause: 'unpacksTooLarge' });
    const parts = unzipSync(bytes, { filter: ({ name }) => isXml(name) });
    const tooLarge = sizeRefusal(parts);
    if (tooLarge) return refused(tooLarge);
    // The reader would unpack a large part in a Worker, which Hermes lacks, so it gets them unpacked.
    sheets = await readWorkbook(zipSync(parts, { level: 0 }));
  } catch {
    return refused({ cause: 'notAWorkbook' });
  }

  const logs = sheets.flatMap(logIn);
  const best = maxBy(logs, 'known');
  if (!best) return refused({ cause: 'noTable' });
  const shown = logs.find((log) => log.sheet === sheet) ?? best;
  const all = logs.filter(({ known }) => known >= 0.75 * best.known).map((log) => log.sheet);
  const table = tableOf(shown.rows, shown.top);
  return table.ok ? accepted({ ...table.value, sheets: { shown: shown.sheet, all } }) : table;
}
