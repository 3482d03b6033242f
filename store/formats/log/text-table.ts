import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import {
  headingScore,
  isFilled,
  TABLE_LIMIT,
  tableOf,
  TOP_ROWS,
  type Row,
  type Table,
  type TableRefusal,
} from './table';
import type { Encoding } from '../../logbook/last-log';
import { accepted, refused, type Outcome, type Progress } from '../../logbook/outcome';

const SEPARATORS = [',', ';', '\t', '|'];

const CHUNK_CHARACTERS = 2 ** 16;

/** The separator and the row that together look most like headings. */
function findHeadings(top: string) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: TOP_ROWS })
      .data.map((cells, i) => ({ delimiter, row: i + 1, cells }))
      .filter(({ cells }) => cells.length > 1),
  );
  return maxBy(candidates, ({ cells }) => headingScore(cells));
}

function parseRows(
  text: string,
  { delimiter, cells: headings }: Row & { delimiter: string },
  progress: Progress,
) {
  return new Promise<Outcome<Row[], TableRefusal>>((resolve, reject) => {
    const rows: Row[] = [];
    let row = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        const badlyQuoted = new Set(errors.map((error) => error.row));
        for (const [i, cells] of data.entries()) {
          row += 1;
          // A stray quote swallows the rows after it, and they would go missing without a word.
          const swallows = (cell: string) =>
            cell.includes('\n') &&
            (badlyQuoted.has(i) || cell.split(delimiter).length >= headings.length);
          if (cells.some(swallows)) return resolve(refused({ cause: 'openQuote', row }));
          if (isFilled(cells)) rows.push({ row, cells });
        }
        if (rows.length > TABLE_LIMIT.rows + TOP_ROWS)
          return resolve(refused({ cause: 'tooManyRows' }));
        Promise.resolve(progress(meta.cursor / text.length))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(accepted(rows)),
    });
  });
}

/** A byte-order mark overrides the encoding. */
export async function textTable(
  bytes: Uint8Array,
  encoding: Encoding,
  progress: Progress,
): Promise<Outcome<Table, TableRefusal>> {
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, '\n');
  const top = findHeadings(text.slice(0, CHUNK_CHARACTERS));
  if (!top) return refused({ cause: 'noTable' });
  const rows = await parseRows(text, top, progress);
  return rows.ok ? tableOf(rows.value, top.row) : rows;
}
