import * as fc from 'fast-check';
import pick from 'lodash/pick';
import Papa from 'papaparse';

import { fileOf } from '@/dev/file-of';
import { firstMapping } from '@/store/formats/log/first-mapping';
import { readTable } from '@/store/formats/log/read-table';
import { heatsCsv, historyTemplate } from '@/store/formats/log/write-heats';
import { blankHeader } from '@/store/logbook/header';
import { observe } from '@/store/logbook/measurement';
import { pastHeatSchema } from '@/store/logbook/past-heat';

import { measuredHeat, savedHeat } from '../support/heats';
import { readLog as read } from '../support/logs';
import { mutationsOf } from '../support/mutations';

const HEADINGS = 'grade,hmMass,hmTemp,hmC,hmSi,hmMn,hmP,hmS,scrap,lime,dolomite,ore,o2Volume,c,t';
const ROWS = [
  'Ст3,131.5,1340,4.5,0.5,0.3,0.08,0.02,28,5.25,1.5,0,7400,0.045,1660',
  'X 1,128,1355,4.42,0.61,0.3,0.08,0.02,26.5,6,1.125,0.4,7150,0.12,1648',
];
const CLEAN = [HEADINGS, ...ROWS].join('\n');
const EUROPEAN = CLEAN.replaceAll(',', ';').replaceAll('.', ',');

test('a clean log', async () => {
  expect(await read(CLEAN)).toMatchObject({
    heats: [{ grade: 'Ст3', hmMass: 131.5, c: 0.045 }, { additions: { dolomite: 1.125 } }],
    leftOut: [],
  });
});

test.each([
  ['semicolons and decimal commas', EUROPEAN],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['quoted decimal commas', EUROPEAN.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ',')],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
  [
    'titles and empty rows',
    `sep=;\nConverter 2, January, all shifts\n;;;\n${EUROPEAN.replaceAll('\n', '\n\n ; ;\n')}`,
  ],
  ['capitals', [HEADINGS.toUpperCase(), ...ROWS].join('\n')],
  ['another column order', CLEAN.replace(/.+/g, (line) => line.split(',').reverse().join(','))],
  ['grouped thousands', EUROPEAN.replace(/;([17])(\d{3})(?=;|$)/gm, ';$1.$2')],
  [
    'kilograms',
    CLEAN.replace('lime', 'Lime [kg]').replace('5.25', '5250').replace(',6,', ',6000,'),
  ],
  ['an empty addition', CLEAN.replace('1.5,0,', '1.5,,')],
  [
    'Greek headings',
    EUROPEAN.replace('lime', 'ΑΣΒΕΣΤΟΣ')
      .replace('hmMass', 'Υγρός χυτοσίδηρος, t')
      .replace('o2Volume', 'O₂ (Nm³)'),
  ],
])('reads the same with %s', async (_, text) => {
  expect(await read(text)).toEqual(await read(CLEAN));
});

test('a row is left out with its line, its cell and the cause', async () => {
  const spoilt = [
    ['1340', '134'],
    ['0.045', 'n/a'],
    [',28,', ',,'],
    ['5.25', '5250'],
  ].map(([good, bad]) => ROWS[0].replace(good, bad));
  const { heats, leftOut } = await read(['Title', CLEAN, '', ...spoilt].join('\n'));
  expect(heats).toHaveLength(2);
  expect(leftOut.map(({ row, meaning, cause }) => `${row} ${meaning} ${cause}`)).toEqual([
    '6 hmTemp outOfRange',
    '7 c notANumber',
    '8 scrap empty',
    '9 lime outOfRange',
  ]);
});

test('a row with a cell too many or too few is left out, not shifted', async () => {
  const { heats, leftOut } = await read(
    [
      CLEAN,
      ...ROWS.map((row) => `2${row}`),
      ROWS[0].replace('28', '28,5'),
      ROWS[0].slice(0, 45),
    ].join('\n'),
  );
  expect([heats.length, leftOut]).toEqual([4, [6, 7].map((row) => ({ row, cause: 'misaligned' }))]);
});

test('a column that is missing takes one value for every heat', async () => {
  const text = CLEAN.replace('hmC', 'remark');
  expect(await read(text)).toEqual({ questions: ['lacking hmC'] });
  const { heats } = await read(text, (mapping) => ({ ...mapping, constants: { hmC: '4,6' } }));
  expect(heats).toMatchObject([{ hmC: 4.6 }, { hmC: 4.6 }]);
});

test('a long file loses no row between its pieces', async () => {
  const rows = Array.from({ length: 20_000 }, (_, i) => ROWS[0].replace('Ст3', `"Ст\n${i}"`));
  const { heats } = await read([HEADINGS, ...rows].join('\r\n'));
  expect(heats.map(({ grade }) => grade)).toEqual(rows.map((_, i) => `Ст\n${i}`));
});

test.each([
  ['tooLarge', new Uint8Array(20 * 2 ** 20 + 1)],
  ['tooManyRows', `c,t${'\n1,2'.repeat(100_001)}`],
  ['noTable', ''],
  ['noTable', HEADINGS],
  ['openQuote', CLEAN.replace(/Ст3|X 1/g, '"')],
  ['openQuote', CLEAN.replace('Ст3', '"Ст3')],
])('refused as %s', async (cause, content) => {
  expect(await read(content)).toMatchObject({ cause });
});

test('a mangled file gives valid heats or a refusal', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(mutationsOf(CLEAN), mutationsOf(EUROPEAN), fc.uint8Array()),
      async (bytes) => {
        const { heats, cause, questions } = await read(bytes);
        expect(heats ?? cause ?? questions).toBeDefined();
        heats?.forEach((heat) => expect(pastHeatSchema.parse(heat)).toEqual(heat));
      },
    ),
    { numRuns: 600 },
  ));

describe.each([
  ['en', ','],
  ['el', ';'],
])('what is written in %s', (language, delimiter) => {
  const header = blankHeader(language);
  const csv = heatsCsv(header);

  test('reads back', async () => {
    const heat = measuredHeat(savedHeat(), -0.015, -7);
    const text = csv.headings + csv.lines([heat]);
    expect(text).toMatch(
      language === 'en'
        ? /^\uFEFFHeat,.*,-0\.015,-7,.*\r\n$/s
        : /^\uFEFFΧύτευση;.*;-0,015;-7;.*\r\n$/s,
    );
    expect((await read(text)).heats).toMatchObject([
      pick(observe(heat, heat.measurement), 'hmMass', 'additions', 'o2Volume', 'c', 't'),
    ]);
  });

  test('as a template, gives every column a meaning and asks nothing', () => {
    const headings = historyTemplate(header.settings).trim().split(delimiter);
    const { columns } = firstMapping({ headings, rows: [], sample: [] }, header.settings, null);
    expect(columns.map(({ meaning, doubt }) => doubt ?? meaning).join()).toBe(
      'heat,date,converter,grade,hmMass,hmTemp,hmC,hmSi,hmMn,hmP,hmS,scrap,lime,dolomite,ore,limestone,rawDolomite,coal,o2Volume,c,t,endP,endMn,endS',
    );
  });

  test.each(['=1+1', '+A1', '-1+1', '@SUM(A1)', '=HYPERLINK("x";"y")'])(
    'keeps %s as text',
    (plantNumber) => {
      const [cells] = Papa.parse(csv.lines([savedHeat({ plantNumber })]), {
        delimiter,
      }).data;
      expect(cells[1]).toBe(`'${plantNumber}`);
    },
  );
});

test('rows keep their numbers wherever in a long file a CRLF falls', async () => {
  for (const shift of ['', ' ']) {
    const text = `${HEADINGS}${shift}${'\r\n'.repeat(20_000)}${ROWS[0]}`;
    const table = await readTable(fileOf('log.csv', text), {}, () => {});
    expect(table.value.rows.map(({ row }) => row)).toEqual([20_001]);
  }
});
