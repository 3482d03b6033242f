// One log of forty simulated heats, as plants save it.

import { strToU8, unzipSync, zipSync } from 'fflate';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { columnsMeaning, withColumn } from '@/store/formats/log/mapping';
import { STANDARD_STOCK } from '@/store/formats/log/meanings';
import { STANDARD_MATERIALS } from '@/store/model/materials';

import { editedLog, logFile } from '../support/log-files';
import { readLog } from '../support/logs';

let clean;
beforeAll(async () => (clean = (await readLog(logFile('clean.csv'))).heats));

const renamed = (names) =>
  editedLog((row) => mapKeys(row, (_, heading) => names[heading] ?? heading));
const withUnit = (meaning, unit) => (mapping) =>
  withColumn(mapping, columnsMeaning(mapping, meaning)[0], { meaning, unit });

test('the clean one has its numbers and dates', () => {
  expect(clean).toHaveLength(40);
  expect(clean[0]).toMatchObject({
    number: '4101',
    at: '2026-11-12T04:00:00.000Z',
    c: 0.184,
    additions: { scrap: 29.9, lime: 3.9 },
  });
});

test.each(
  [
    ['excel-western.csv'],
    ['excel-unicode.txt'],
    ['workbook.xlsx'],
    ['newest-first.csv'],
    ['planned-and-actual.csv'],
    ['units-in-cells.csv'],
    ['carbon-in-points.csv'],
    ['two-scrap-columns.csv'],
    ['kg-with-point-thousands.csv'],
    ['bare-c-among-hot-metal.csv'],
    ['repeated-rows.csv', Array(5).fill('repeated')],
    ['summary-rows.csv', Array(4).fill('summary')],
    ['zero-for-not-measured.csv', Array(4).fill('notMeasured')],
  ].map(([name, causes = []]) => ({ name, causes })),
)('$name is the same heats, with no question', async ({ name, causes }) => {
  const { heats, leftOut } = await readLog(logFile(name));
  expect(heats).toEqual(clean);
  expect(leftOut.map(({ cause }) => cause)).toEqual(causes);
});

test.each([
  ['scrap-percent.csv', 'basis Scrap %', withUnit('scrap', 'percentOfCharge')],
  ['units-row-kg-per-t.csv', 'basis lime (kg/t)', withUnit('lime', 'kgPerCharge')],
  ['carbon-as-fraction.csv', 'median c', withUnit('c', 'fraction')],
])('%s asks, and is then the same heats', async (name, question, answer) => {
  expect(await readLog(logFile(name))).toEqual({ questions: [question] });
  const { heats } = await readLog(logFile(name), answer);
  expect(heats).toEqual(
    clean.map((heat) => ({
      ...heat,
      additions: mapValues(heat.additions, (tonnes) => expect.closeTo(tonnes, 0.6)),
    })),
  );
});

test('Greek that is not Unicode asks for its script', async () => {
  expect(await readLog(logFile('excel-greek.csv'))).toEqual({ questions: ['script'] });
  expect(
    (await readLog(logFile('excel-greek.csv'), undefined, { encoding: 'windows-1253' })).heats,
  ).toEqual(clean);
});

const dated = (write) => editedLog((row) => ({ ...row, date: write(...row.date.split(/\D/)) }));

test.each([
  [
    'a plan that only its twin marks',
    editedLog(({ o2Volume, ...row }) => ({
      ...row,
      Oxygen: 7000,
      'Oxygen actual': o2Volume,
      'Lime Est.': 4,
    })),
  ],
  [
    'plan and actual under a merged heading',
    editedLog(({ lime, ...row }) => ({ ...row, Lime: 4.5, '': lime })).replace(
      '\n',
      `\n${','.repeat(16)}Plan,Actual\n`,
    ),
  ],
  [
    'a band over its planned columns',
    `Actual${','.repeat(17)}Planned,\n${editedLog((row) => ({ ...row, Lime: 4.5, Oxygen: 7000 }))}`,
  ],
  ['labels of its own', renamed({ heat: 'Charge No.', date: 'Prod. day' })],
  [
    'a mean under a number',
    `${renamed({})}\n40,,Ave.,127,1346,4.5,0.5,0.3,0.08,0.017,29,3.9,1.5,0.1,7155,0.105,1647`,
  ],
  [
    'one part as large as the others',
    editedLog(({ scrap, ...row }) => ({
      ...row,
      'Heavy scrap': scrap / 2,
      'Light scrap': scrap / 4,
      'Home scrap': scrap / 4,
    })),
  ],
  ['the day first', dated((y, m, d, h, min) => `${d}.${m}.${y.slice(2)} ${h}:${min}:00`)],
  [
    'a twelve-hour clock',
    dated((y, m, d, h, min) => `${m}/${d}/${y} ${h % 12 || 12}:${min} ${h < 12 ? 'AM' : 'PM'}`),
  ],
  ['a month by name', dated((y, m, d, h, min) => `${d}-Nov-${y} ${h}:${min}`)],
  [
    'spreadsheet day numbers',
    dated((y, m, d, h, min) => (46326 + Number(d) + h / 24 + min / 1440).toFixed(5)),
  ],
  [
    'the time in a column of its own',
    editedLog((row) => ({ ...row, date: row.date.slice(0, 10), time: row.date.slice(11) })),
  ],
  [
    'a total beside its parts',
    editedLog(({ scrap, ...row }) => ({
      ...row,
      'Heavy scrap': 9,
      'Light scrap': (scrap - 9).toFixed(1),
      'Scrap total': scrap,
    })),
  ],
  [
    'a share beside the tonnes',
    editedLog((row) => ({
      ...row,
      'Scrap %': 18.7,
      'Oxygen (ppm)': 600,
      'Target C': 0.1,
      'Lime calc': 4,
    })),
  ],
  [
    'kilograms in some cells',
    editedLog((row, i) => ({
      ...row,
      lime: i % 3 ? row.lime : `${Math.round(row.lime * 1000)} kg`,
    })),
  ],
  ['carbon in ppm', editedLog(({ c, ...row }) => ({ ...row, 'C [ppm]': Math.round(c * 1e4) }))],
  [
    'the hot metal under bare names',
    renamed({ hmMass: 'HM_t', hmTemp: 'Temp', hmC: 'Carbon', t: 'Tap temperature' }),
  ],
  [
    'rows sorted by grade',
    (([headings, ...rows]) => [headings, ...sortBy(rows, (row) => row.split(',')[2])].join('\n'))(
      renamed({}).split('\n'),
    ),
  ],
  [
    'a mean with no label',
    `${renamed({})}\n,,,127,1346,4.5,0.5,0.3,0.08,0.017,29,3.9,1.5,0.1,7155,0.105,1647`,
  ],
])('a log with %s is the same heats', async (_, text) => {
  expect(await readLog(text)).toMatchObject({ heats: clean });
});

test.each([
  ['median lime', editedLog((row) => ({ ...row, lime: row.lime * 6 }))],
  ['median lime (kg)', renamed({ lime: 'lime (kg)' })],
  ['median c', editedLog((row) => ({ ...row, c: Math.round(row.c * 40) }))],
  ['median t', editedLog((row) => ({ ...row, t: Number(row.t) + 273 }))],
  ['total Scrap box', editedLog((row) => ({ ...row, 'Scrap box': 3 }))],
  ['total Returns', editedLog((row) => ({ ...row, Returns: 3 }))],
  ['basis lime_kg_t', renamed({ lime: 'lime_kg_t' })],
  ['total Scrap price', editedLog((row) => ({ ...row, 'Scrap price': 31 }))],
  ['total scrap', editedLog((row) => ({ ...row, 'Scrap (t)': row.scrap }))],
  ['twice End C', editedLog(({ c, ...row }) => ({ ...row, 'End C': c, 'Tap C': 0.12 }))],
  ['dateOrder date', dated(() => '12/11/2026')],
  ['script', Buffer.from(renamed({}).replace('DD11', 'Qualité'), 'latin1')],
  ['script', Buffer.from(renamed({}), 'utf16le')],
])('asks: %s', async (question, text) => {
  expect((await readLog(text)).questions).toContain(question);
});

test('the lab and the ladle are read, and a slip in them costs no heat', async () => {
  const { heats } = await readLog(
    editedLog((row, i) => ({
      ...row,
      endP: ['0.012', '0', '12'][i] ?? 0.015,
      'Ladle Mn': 0.5,
      'SiMn (kg)': 600,
      'FeSi (kg)': 0,
      steel: i ? 0 : 146,
    })),
  );
  expect(heats.slice(0, 3).map(({ p }) => p)).toEqual([0.012, undefined, undefined]);
  expect(heats[0].tap).toEqual({ weights: { siMn: 600 }, ladle: { mn: 0.5 }, steelTonnes: 146 });
  expect(heats).toHaveLength(40);
});

test('a plant’s own material is known by its name', async () => {
  const materials = [
    ...STANDARD_MATERIALS,
    { ...STANDARD_MATERIALS[0], id: 'own', name: 'Scrap 2' },
  ];
  const { heats } = await readLog(
    logFile('two-scrap-columns.csv'),
    undefined,
    {},
    { ...STANDARD_STOCK, materials },
  );
  expect(heats[0].additions).toMatchObject({ scrap: 21.9, own: 8 });
});

describe('a workbook', () => {
  const parts = unzipSync(logFile('workbook.xlsx'));
  const withSheet = (content) =>
    zipSync({ ...parts, 'xl/worksheets/sheet1.xml': content }, { level: 1 });
  const withCell = (at) =>
    withSheet(
      strToU8(`<worksheet><sheetData><row><c r="${at}"><v>1</v></c></row></sheetData></worksheet>`),
    );

  test.each([
    ['unpacksTooLarge', () => withSheet(new Uint8Array(101 * 2 ** 20))],
    ['tooManyRows', () => withCell('A1048576')],
    ['tooManyColumns', () => withCell('XFD1')],
    ['unpacksTooLarge', () => withCell('RZ99999')],
    ['notAWorkbook', () => logFile('workbook.xlsx').subarray(0, 4000)],
    ['notAWorkbook', () => new Uint8Array([208, 207, 17, 224, 161, 177, 26, 225])],
  ])('is refused as %s', async (cause, content) => {
    expect(await readLog(content())).toEqual({ cause });
  });

  test('with two logs asks which', async () => {
    const twice = withSheet(parts['xl/worksheets/sheet2.xml']);
    expect(await readLog(twice)).toEqual({ questions: ['sheet'] });
    expect((await readLog(twice, undefined, { sheet: 'Notes' })).heats).toEqual(clean);
  });
});
