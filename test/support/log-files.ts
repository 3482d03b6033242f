import { readFileSync } from 'node:fs';

export const logFile = (name) => readFileSync(`${__dirname}/../fixtures/logs/${name}`);

/** The log with each row, as an object by heading, changed. A row may become none, or several. */
export function editedLog(edit, text = String(logFile('clean.csv'))) {
  const [headings, ...lines] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const rows = lines.flatMap((cells, i) =>
    edit(Object.fromEntries(headings.map((heading, column) => [heading, cells[column]])), i),
  );
  return [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n');
}
