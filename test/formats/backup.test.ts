import * as fc from 'fast-check';

import { fileOf } from '@/dev/file-of';
import { readBackup } from '@/store/formats/backup/read-backup';
import { recordOf } from '@/store/state/app-state';

import { startApp } from '../support/app';
import { fullLogbook } from '../support/full-logbook';
import { mutationsOf } from '../support/mutations';

let text;
beforeAll(async () => {
  text = await (await fullLogbook()).exported();
});

const read = (content) => readBackup(fileOf('backup.json', content), () => {});

function edited(change) {
  const backup = JSON.parse(text);
  change(backup);
  return JSON.stringify(backup);
}

test('export, Delete all data and import give the same heats, logs, settings and bias', async () => {
  const app = await fullLogbook();
  const held = async () => [
    await app.allHeats(),
    app.state().header.settings,
    recordOf(app.state()).memory,
  ];
  const before = await held();
  const exported = await app.exported();

  await app.deleteAllData();
  await app.settled();
  expect([...app.storage.data.keys()]).toEqual(['root/0', 'root/1']);
  expect(await held()).toEqual([
    [],
    expect.objectContaining({ alpha: 0.3 }),
    expect.objectContaining({ heatIds: [] }),
  ]);

  await app.restoreFrom(exported);
  expect(await held()).toEqual(before);
  const { lastExportAt, unexportedSince, ...all } = JSON.parse(exported);
  expect(JSON.parse(await (await app.restart()).exported())).toMatchObject(all);
});

test('it has separate collections, joined by heatId', () => {
  const { heats, measurements, changeLog, modelState } = JSON.parse(text);
  expect(heats.map(({ status }) => status)).toEqual([
    'measured',
    'measured',
    'measured',
    'predicted',
  ]);
  expect(measurements[1]).toMatchObject({ heatId: heats[1].id, errC: 0.5, inMemory: false });
  expect(changeLog[0]).toMatchObject({
    heatId: heats[1].id,
    field: 'lime',
    from: 2,
    reason: 'basicity',
  });
  expect(modelState.memoryHeatIds).toEqual([heats[2].id]);
});

test('it reads the same after an editor has sorted, indented and re-encoded it', async () => {
  const sorted = (_, value) =>
    value?.constructor.name === 'Object' ? Object.fromEntries(Object.entries(value).sort()) : value;
  const reformatted = `\uFEFF${JSON.stringify(JSON.parse(text), sorted, '\t').replaceAll('\n', '\r\n')}\r\n`;
  expect(await read(reformatted)).toEqual({ ok: true, value: (await read(text)).value });
});

test.each([
  [
    { cause: 'newerVersion' },
    () => edited((backup) => Object.assign(backup, { schemaVersion: 3, heats: [{}] })),
  ],
  [{ cause: 'notABackup' }, () => '{"schemaVersion":1,"heats":[]}'],
  [{ cause: 'notABackup' }, () => '[1,2]'],
  [{ cause: 'notABackup' }, () => 'grade,c,t'],
  [{ cause: 'notABackup' }, () => ''],
  [{ cause: 'notABackup' }, () => '['.repeat(4 * 2 ** 20)],
  [
    { cause: 'brokenOff' },
    () => text.replace('"heats":[', `"heats":${'[1,{"a":'.repeat(2 ** 19)}`),
  ],
  [{ cause: 'brokenOff' }, () => text.slice(0, -3)],
  [{ cause: 'brokenOff' }, () => text + text],
  [
    { cause: 'damaged', where: 'schemaVersion' },
    () => edited((backup) => (backup.schemaVersion = 0)),
  ],
  [{ cause: 'damaged', where: 'heats[2].hmC' }, () => edited(({ heats }) => (heats[2].hmC = 45))],
  [{ cause: 'damaged', where: 'heats[1]' }, () => edited(({ heats }) => (heats[1].number = 1))],
  [{ cause: 'damaged', where: 'heats' }, () => edited((backup) => delete backup.heats)],
  [{ cause: 'damaged', where: 'measurements[0]' }, () => edited(({ heats }) => heats.shift())],
  [
    { cause: 'damaged', where: 'measurements' },
    () => edited(({ measurements }) => measurements.pop()),
  ],
  [
    { cause: 'damaged', where: 'settings.alpha' },
    () => edited(({ settings }) => (settings.alpha = 3)),
  ],
])('refused as %j', async (refusal, content) => {
  expect(await read(content())).toEqual({ ok: false, refusal });
});

test('brackets and quotes in a note are no nesting', async () => {
  const notes = [{ at: '2027-01-07T04:00:00.000Z', text: `\\"${'['.repeat(100)}` }];
  expect((await read(edited((backup) => (backup.notes = notes)))).value.contents.notes).toEqual(
    notes,
  );
});

test('a backup that is cut after any bracket is never taken for whole', async () => {
  for (const { index } of [...text.matchAll(/[\]}]/g)].slice(0, -1)) {
    expect(await read(text.slice(0, index + 1))).toEqual({
      ok: false,
      refusal: { cause: 'brokenOff' },
    });
  }
});

test('a file past the size limit is refused unread', async () => {
  const file = { name: 'huge.json', size: 1001 * 2 ** 20, read: jest.fn() };
  expect((await readBackup(file, () => {})).refusal).toEqual({ cause: 'tooLarge' });
  expect(file.read).not.toHaveBeenCalled();
});

test('a mangled backup changes nothing by being opened, and if accepted it is whole', () =>
  fc.assert(
    fc.asyncProperty(mutationsOf(text), async (bytes) => {
      const app = await startApp();
      app.pick(bytes);
      const opened = await app.openBackup();
      expect(app.storage.writes).toBe(0);
      if (!opened.ok) return void expect(opened.refusal.cause).not.toBe('notOpened');
      await app.restore(opened.value);
      const restarted = await app.restart();
      expect(await restarted.allHeats()).toHaveLength(4);
      expect(restarted.state().unreadableKeys).toEqual([]);
    }),
  ));
