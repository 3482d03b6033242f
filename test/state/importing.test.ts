import omit from 'lodash/omit';

import { withColumn } from '@/store/formats/log/mapping';

import { startApp } from '../support/app';
import { editedLog } from '../support/log-files';

const CLEAN = editedLog((row) => row);
const rows = (from, to, edit = (row) => row) =>
  editedLog((row, i) => (i >= from && i < to ? edit(row, i) : []));

async function taught(app) {
  await app.settled();
  return app.learned().heats.map(({ o2Volume }) => o2Volume);
}

let inOrder;
beforeAll(async () => {
  const app = await startApp();
  await app.importLog(CLEAN);
  inOrder = await taught(app);
});

describe.each([
  ['numbers and dates', []],
  ['numbers', ['date']],
  ['dates', ['heat']],
  ['neither', ['heat', 'date']],
])('a log with %s', (_, lacking) => {
  const log = (edit = (row) => row) => editedLog((row, i) => omit(edit(row, i), lacking));

  test('keeps its order when old rows are mended and it is imported again', async () => {
    const app = await startApp();
    await app.importLog(
      log((row, i) => ({ ...row, ...(i < 5 && { t: 0 }), ...(i === 8 && { o2Volume: 9999 }) })),
    );
    expect(await app.importLog(log())).toMatchObject({ added: 5, mended: 1, held: 34, ok: true });
    expect(await taught(await app.restart())).toEqual(inOrder);
  });

  test('does not go in twice when one typed value differs', async () => {
    const app = await startApp();
    const text = log(({ hmC, ...row }) => row);
    await app.importLog(text, {}, { hmC: '4.5' });
    expect(await app.importLog(text, {}, { hmC: '4.6' })).toMatchObject({ added: 0, mended: 40 });
    expect(JSON.parse(await app.exported()).pastHeats.map(({ hmC }) => hmC)).toEqual(
      Array(40).fill(4.6),
    );
  });
});

test.each([[[]], [['date']], [['heat']]])(
  'an older month that is imported later stays older, without %p',
  async (lacking) => {
    const app = await startApp();
    await app.importLog(rows(15, 40, (row) => omit(row, lacking)));
    await app.importLog(rows(0, 20, (row) => omit(row, lacking)));
    expect(await taught(app)).toEqual(inOrder);
  },
);

test('a number that is given again replaces no heat', async () => {
  const app = await startApp();
  const counted = ({ date, ...row }, i) => ({ ...row, heat: 1 + (i % 20) });
  await app.importLog(rows(0, 20, counted));
  expect(await app.importLog(rows(20, 40, counted))).toMatchObject({ added: 20, mended: 0 });

  const other = await startApp();
  await other.importLog(rows(0, 40, counted));
  expect(await taught(other)).toEqual(inOrder);
});

test('two shifts of one day that both count from 1 are both kept', async () => {
  const app = await startApp();
  const counted = (row, i) => ({ ...row, heat: 1 + (i % 8), date: '2026-11-12' });
  await app.importLog(rows(0, 8, counted));
  expect(await app.importLog(rows(8, 16, counted))).toMatchObject({ added: 8, mended: 0 });
});

test('heats are held once when their numbers are respelt, or a later file names their converters', async () => {
  const app = await startApp();
  await app.importLog(CLEAN);
  await app.importLog(rows(0, 40, (row) => ({ ...row, heat: `H${row.heat}` })));
  await app.commission(
    rows(0, 40, (row, i) => ({ ...row, 'Conv. No': `Μεταλλάκτης ${'ΑΒ'[i % 2]}` })),
  );
  await app.importLog(CLEAN);
  expect(app.state().header).toMatchObject({
    converters: [{ name: 'LD1' }, { name: 'LDΒ' }],
    facts: { imports: [{ heats: 20 }, { heats: 20 }] },
  });
});

test('the second converter’s file may come first', async () => {
  const app = await startApp();
  await app.commission(rows(0, 20, (row) => ({ ...row, converter: 2 })));
  await app.commission(rows(20, 40, (row) => ({ ...row, converter: 1 })));
  expect(app.state().header.converters.map(({ name }) => name)).toEqual(['LD2', 'LD1']);
});

test('after a new lining, only heats that are known to be newer teach', async () => {
  const app = await startApp(undefined, { time: Date.parse('2026-11-13T10:00:00+02:00') });
  await app.commission(rows(0, 10));
  const { fit } = app.calibration();
  await app.newLining('first');
  await app.importLog(rows(10, 20));
  await app.importLog(rows(20, 25, ({ date, ...row }) => row));
  expect(await taught(app)).toEqual([]);
  expect(app.calibration().fit).toEqual(fit);

  await app.importLog(rows(30, 40));
  expect(await taught(app)).toEqual(inOrder.slice(34));
  await app.importLog(
    rows(25, 30, ({ date, ...row }) => row),
    { undatedAreNew: true },
  );
  expect(await taught(app)).toHaveLength(11);
});

test('answers are remembered for next month’s file, and for no other layout', async () => {
  const app = await startApp();
  const inPercent = ({ scrap, ...row }) => ({ ...row, 'Scrap %': 20 });
  app.pick(rows(0, 20, inPercent));
  const { value: log } = await app.openLog();
  expect(await app.previewImport({ log, mapping: log.mapping })).toBeNull();
  await app.importHistory(
    await app.previewImport({
      log,
      mapping: withColumn(log.mapping, 16, { meaning: 'scrap', unit: 'percentOfCharge' }),
    }),
  );

  const later = await app.restart();
  expect(await later.importLog(rows(20, 39, inPercent))).toMatchObject({ added: 19 });
  await later.importLog(rows(39, 40));
  await later.settled();
  expect(
    later
      .learned()
      .heats.slice(-2)
      .map(({ additions }) => additions.scrap),
  ).toEqual([123.6 / 4, 28]);
});

test('one preview is stored once', async () => {
  const app = await startApp();
  app.pick(CLEAN);
  const { value: log } = await app.openLog();
  const preview = await app.previewImport({ log, mapping: log.mapping });
  await Promise.all([app.importHistory(preview), app.importHistory(preview)]);
  expect(await taught(app)).toEqual(inOrder);
});

describe('the proposal', () => {
  const SHOP = editedLog((row, i) => ({
    ...row,
    grade: i < 30 ? 'K-1' : 'K-2',
    Vessel: 1 + (i % 2),
    sinter: 0.5,
  }));

  test('sets up converters, grades, materials and calibration at once, but for what is unticked', async () => {
    const app = await startApp();
    await app.commission(SHOP, ['grade-K-2']);
    const { converters, settings } = app.state().header;
    expect(converters).toMatchObject(
      ['LD1', 'LD2'].map((name) => ({
        name,
        capacity: 160,
        calibrations: { balance: { heats: 20 } },
      })),
    );
    expect(settings).toMatchObject({
      ownGrades: [{ code: 'K-1' }],
      practice: { coolant: 'sinter' },
    });
    expect(app.draft().gradeCode).toBe('K-1');
    expect(app.state().results.assessment.advice.warnings).toEqual([]);
    expect((await app.readProposal()).map(({ key }) => key)).toEqual(['grade-K-2']);
  });

  test('leaves no coolant in force that was unticked, and no heats with a converter that is not theirs', async () => {
    const app = await startApp();
    await app.commission(SHOP, ['material-sinter', 'converter-LD2']);
    expect(app.state().header).toMatchObject({
      converters: [{}],
      settings: { practice: { coolant: 'ore' } },
    });
    expect(await taught(app)).toHaveLength(20);
    expect(await app.importLog(SHOP)).toMatchObject({ added: 0, held: 40 });
  });
});
