import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { matchColumns, unmappedFields } from '@/store/formats/csv/mapping';
import { readHeats } from '@/store/formats/csv/read-heats';
import { readTable } from '@/store/formats/csv/table';
import { LAB, MEASURED } from '@/store/model/quantities';
import { within } from '@/store/model/range';

import { fail } from './command';
import { fileOf } from './file-of';

const noProgress = () => {};

/** A plant's log through the app's own importer, with each heat's name in that log. */
export async function readLog(path: string) {
  const table = await readTable(fileOf(basename(path), readFileSync(path)), noProgress);
  if (!table.ok) fail(`${path} was refused: ${JSON.stringify(table.refusal)}`);
  const { headings, rows } = table.value;

  const mapping = matchColumns(headings);
  const unmapped = unmappedFields(mapping);
  if (unmapped.length > 0) fail(`${path} needs exactly one column for: ${unmapped.join(', ')}`);

  const { heats, leftOut, misaligned } = await readHeats(table.value, mapping, noProgress);
  for (const { row, field, cell, cause } of leftOut) {
    console.error(`Row ${row} left out: ${field} "${cell}" (${cause})`);
  }
  for (const row of misaligned)
    console.error(`Row ${row} left out: it has too many or too few cells`);
  if (heats.length === 0) fail(`${path} holds no usable heat`);

  const nameColumn = headings.findIndex((heading) => /^(heat|χύτευση)$/i.test(heading));
  const skipped = new Set([...misaligned, ...leftOut.map(({ row }) => row)]);
  const names = rows
    .filter(({ row }) => !skipped.has(row))
    .map(({ cells }, i) => cells[nameColumn]?.trim() ?? String(i + 1));
  const lab = { p: 'endP', mn: 'endMn', s: 'endS' } as const;
  heats.forEach((heat, i) =>
    LAB.forEach((q) => {
      const v = Number(rows[i].cells[headings.indexOf(lab[q])]);
      if (within(v, MEASURED[q].limits)) heat[q] = v;
    }),
  );
  return { heats, names };
}
