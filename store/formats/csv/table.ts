import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import { accepted, refused, type Outcome, type Progress } from '../../logbook/outcome';
import { MEGABYTE, readPieces, type SourceFile } from '../file';
import { fieldNamed } from './column-names';

export const TABLE_LIMIT = { megabytes: 20, rows: 100_000, columns: 500 };

export type TableRefusal =
  | { cause: 'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'notUtf8' | 'noTable' }
  | { cause: 'openQuote'; row: number };

/** `row` counts from 1 and includes empty rows, as a spreadsheet does. */
export interface Row {
  row: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  rows: Row[];
}

const SEPARATORS = [',', ';', '\t', '|'];

/** How far down the headings may stand. */
const TOP = { rows: 50, characters: 2 ** 16 };

const CHUNK_CHARACTERS = 2 ** 16;

async function readUtf8(file: SourceFile, progress: Progress): Promise<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  let afterReturn = false;
  function take(bytes: Uint8Array, last: boolean) {
    try {
      const piece = decoder.decode(bytes, { stream: !last });
      const splitsLineEnd = afterReturn && piece.startsWith('\n');
      pieces.push(piece.slice(Number(splitsLineEnd)).replace(/\r\n?/g, '\n'));
      afterReturn = piece.endsWith('\r');
      // No text holds a NUL, but UTF-16 does, and passes for UTF-8 when it has no byte-order mark.
      return !piece.includes('\0');
    } catch {
      return false;
    }
  }
  const read = await readPieces(file, take, progress);
  return read === 'whole' ? pieces.join('') : null;
}

/** Known names count most; words in a language that we do not know break a tie. */
const headingScore = (cells: string[]) =>
  1000 * new Set(cells.map(fieldNamed).filter(Boolean)).size +
  cells.filter((cell) => /[^\d\s.,:/-]/.test(cell)).length;

/** The separator and the row that together look most like headings. */
function findHeadings(top: string) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: TOP.rows })
      .data.map((cells, i) => ({ delimiter, row: i + 1, cells }))
      .filter(({ cells }) => cells.length > 1),
  );
  return maxBy(candidates, ({ cells }) => headingScore(cells.slice(0, TABLE_LIMIT.columns)));
}

function parseRows(
  text: string,
  { delimiter, row: after, cells: headings }: Row & { delimiter: string },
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
          if (row > after && cells.some((cell) => cell.trim() !== '')) rows.push({ row, cells });
        }
        if (rows.length > TABLE_LIMIT.rows) return resolve(refused({ cause: 'tooManyRows' }));
        Promise.resolve(progress(meta.cursor / text.length))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(accepted(rows)),
    });
  });
}

/** Reads a CSV or TSV file into its headings and the rows under them. */
export async function readTable(
  file: SourceFile,
  progress: Progress,
): Promise<Outcome<Table, TableRefusal>> {
  if (file.size > TABLE_LIMIT.megabytes * MEGABYTE) return refused({ cause: 'tooLarge' });

  const text = await readUtf8(file, (done) => progress(done / 4));
  if (text === null) return refused({ cause: 'notUtf8' });

  const top = findHeadings(text.slice(0, TOP.characters));
  if (!top) return refused({ cause: 'noTable' });
  if (top.cells.length > TABLE_LIMIT.columns) return refused({ cause: 'tooManyColumns' });

  const rows = await parseRows(text, top, (done) => progress((1 + 3 * done) / 4));
  if (!rows.ok) return rows;
  if (rows.value.length === 0) return refused({ cause: 'noTable' });
  return accepted({ headings: top.cells.map((cell) => cell.trim()), rows: rows.value });
}
