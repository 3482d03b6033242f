import * as fc from 'fast-check';
import pick from 'lodash/pick';
import Papa from 'papaparse';

import { fileOf } from '@/dev/file-of';
import { matchColumns, unmappedFields } from '@/store/formats/csv/mapping';
import { readHeats } from '@/store/formats/csv/read-heats';
import { readTable } from '@/store/formats/csv/table';
import { heatsCsv, historyTemplate } from '@/store/formats/csv/write-heats';
import { observe } from '@/store/logbook/measurement';
import { pastHeatSchema } from '@/store/logbook/past-heat';
import { STANDARD_MATERIALS } from '@/store/model/materials';

import { measuredHeat, savedHeat } from '../support/heats';
import { mutationsOf } from '../support/mutations';

const HEADINGS = 'grade,hmMass,hmTemp,hmC,hmSi,hmMn,hmP,hmS,scrap,lime,dolomite,ore,o2Volume,c,t';
const ROWS = [
  'Ст3,131.5,1340,4.5,0.5,0.3,0.08,0.02,28,5.25,1.5,0,7400,0.045,1660',
  'X 1,128,1355,4.42,0.61,0.3,0.08,0.02,26.5,6,1.125,0.4,7150,0.12,1648',
];
const CLEAN = [HEADINGS, ...ROWS].join('\n');
const EUROPEAN = CLEAN.replaceAll(',', ';').replaceAll('.', ',');

async function read(content, remap = {}) {
  const table = await readTable(fileOf('log.csv', content), () => {});
  if (!table.ok) return table.refusal;
  const mapping = { ...matchColumns(table.value.headings), ...remap };
  const unmapped = unmappedFields(mapping);
  return unmapped.length > 0 ? { unmapped } : readHeats(table.value, mapping, () => {});
}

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
  expect(leftOut.map(({ row, field, cause }) => `${row} ${field} ${cause}`)).toEqual([
    '6 hmTemp outOfRange',
    '7 c notANumber',
    '8 scrap empty',
    '9 lime outOfRange',
  ]);
});

test('a row with a cell too many or too few is left out, not shifted', async () => {
  const { heats, misaligned } = await read(
    [CLEAN, ...ROWS, ROWS[0].replace('28', '28,5'), ROWS[0].slice(0, 45)].join('\n'),
  );
  expect([heats.length, misaligned]).toEqual([4, [6, 7]]);
});

test('a mass per tonne is not taken for a mass', async () => {
  expect(await read(CLEAN.replace('lime', 'Lime (kg/t)').replace('scrap', 'Scrap (%)'))).toEqual({
    unmapped: ['scrap', 'lime'],
  });
});

test('a number that the file cannot settle is not guessed', async () => {
  const { leftOut } = await read(EUROPEAN.replace('131,5', '131.5').replace('7400', '7.400'));
  expect(leftOut).toMatchObject([{ cell: '7.400', cause: 'ambiguous' }]);
});

test('a column that is missing or doubled needs a choice, such as one value', async () => {
  const text = CLEAN.replace('hmC', 'scrap');
  expect(await read(text)).toEqual({ unmapped: ['hmC', 'scrap'] });
  const { heats } = await read(text, {
    hmC: { column: null, value: '4,6' },
    scrap: { column: 8, unit: 't', value: '' },
  });
  expect(heats).toMatchObject([{ hmC: 4.6, additions: { scrap: 28 } }, { hmC: 4.6 }]);
});

test('a long file loses no row between its pieces', async () => {
  const rows = Array.from({ length: 20_000 }, (_, i) => ROWS[0].replace('Ст3', `"Ст\n${i}"`));
  const { heats } = await read([HEADINGS, ...rows].join('\r\n'));
  expect(heats.map(({ grade }) => grade)).toEqual(rows.map((_, i) => `Ст\n${i}`));
});

test.each([
  ['notUtf8', Buffer.from(CLEAN.replace('Ст3', 'é'), 'latin1')],
  ['notUtf8', Buffer.from(HEADINGS, 'utf16le')],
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
        const { heats, cause, unmapped } = await read(bytes);
        expect(heats ?? cause ?? unmapped).toBeDefined();
        heats?.forEach((heat) => expect(pastHeatSchema.parse(heat)).toEqual(heat));
      },
    ),
    { numRuns: 600 },
  ));

describe.each([
  ['en', ','],
  ['el', ';'],
])('what is written in %s', (language, delimiter) => {
  test('reads back', async () => {
    const heat = measuredHeat(savedHeat(), -0.015, -7);
    const text =
      heatsCsv(STANDARD_MATERIALS, language).headings +
      heatsCsv(STANDARD_MATERIALS, language).lines([heat]);
    expect(text).toMatch(
      language === 'en'
        ? /^\uFEFFHeat,.*,-0\.015,-7,.*\r\n$/s
        : /^\uFEFFΧύτευση;.*;-0,015;-7;.*\r\n$/s,
    );
    expect((await read(text)).heats).toMatchObject([
      pick(observe(heat, heat.measurement), 'hmMass', 'additions', 'o2Volume', 'c', 't'),
    ]);
  });

  test('as a template, matches every field', () => {
    const mapping = matchColumns(historyTemplate(language).trim().split(delimiter));
    expect(Object.values(mapping).map(({ column }) => column)).toEqual([...Array(18).keys()]);
  });

  test.each(['=1+1', '+A1', '-1+1', '@SUM(A1)', '=HYPERLINK("x";"y")'])(
    'keeps %s as text',
    (plantNumber) => {
      const [cells] = Papa.parse(
        heatsCsv(STANDARD_MATERIALS, language).lines([savedHeat({ plantNumber })]),
        {
          delimiter,
        },
      ).data;
      expect(cells[1]).toBe(`'${plantNumber}`);
    },
  );
});

test('rows keep their numbers wherever in a long file a CRLF falls', async () => {
  for (const shift of ['', ' ']) {
    const text = `${HEADINGS}${shift}${'\r\n'.repeat(20_000)}${ROWS[0]}`;
    const table = await readTable(fileOf('log.csv', text), () => {});
    expect(table.value.rows.map(({ row }) => row)).toEqual([20_001]);
  }
});
