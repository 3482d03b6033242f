import { TABLE_LIMIT, type Table, type TableRefusal } from './table';
import { textTable } from './text-table';
import type { Encoding } from '../../logbook/last-log';
import { refused, type Outcome, type Progress } from '../../logbook/outcome';
import { MEGABYTE, type SourceFile } from '../file';

/** What the user may have to say before a file is a table. */
export interface FileChoices {
  encoding?: Encoding;
  sheet?: string;
}

/** The first bytes of a zip archive, and of an older or password-protected workbook. */
const WORKBOOK_STARTS = ['80,75,3,4', '208,207,17,224'];

/** Reads a workbook, or text with separators, into its headings and the rows under them. */
export async function readTable(
  file: SourceFile,
  { encoding = 'utf-8', sheet }: FileChoices,
  progress: Progress,
): Promise<Outcome<Table, TableRefusal>> {
  if (file.size > TABLE_LIMIT.megabytes * MEGABYTE) return refused({ cause: 'tooLarge' });
  const bytes = await file.read(0, file.size);
  return WORKBOOK_STARTS.includes(bytes.subarray(0, 4).join())
    ? (await import('./workbook-table')).workbookTable(bytes, sheet)
    : textTable(bytes, encoding, progress);
}
