// What the operator does while a long task or a slow write is under way.

import { asBackup, samplePlant, textOf } from '@/dev/sample-plant';
import { shiftAt } from '@/store/logbook/shift';

import { startApp } from '../support/app';
import { plantLog } from '../support/full-logbook';

const PLANT = samplePlant(60, { until: new Date('2027-01-07T10:00Z'), calibrate: false });
const at = '2027-01-07T08:00:00.000Z';

const REMOVALS = [
  ['Delete all data', (app) => app.deleteAllData()],
  ['removing an import', (app) => app.removeImport(app.state().header.facts.imports[0].id)],
];

/** Starts some work, and holds its first read of imported heats until the given function is called. */
async function stopAtImportedHeats({ storage }, start) {
  const { load } = storage;
  const goOn = await new Promise((stopped) => {
    storage.load = (key) =>
      key.includes('/past/') ? new Promise(stopped).then(() => load(key)) : load(key);
    start();
  });
  storage.load = load;
  return goOn;
}

/** An app whose export has begun, and stands still at the imported heats until `finish`. */
async function exporting() {
  const app = await startApp();
  await app.restoreFrom(PLANT);
  await app.importLog(plantLog(6, { seed: 5 }));
  await app.settled();
  let exported;
  const goOn = await stopAtImportedHeats(app, () => (exported = app.exported()));
  return { app, finish: () => (goOn(), exported.then(JSON.parse)) };
}

test('a heat is saved and the next one typed during an export, and is still to be exported', async () => {
  const { app, finish } = await exporting();
  expect(await app.addHeat(0, 5)).toBe(61);
  app.type('hmMass', '123');
  await app.settled();
  expect((await app.restart()).state()).toMatchObject({
    overview: { heats: 61 },
    drafts: { first: { text: { hmMass: '123' } } },
  });
  expect((await finish()).heats).toHaveLength(60);
  expect(app.state().header.facts.unexportedSince).toBe('2027-01-07T10:00:00.000Z');
});

test.each(REMOVALS)('%s takes nothing from an export that has begun', async (_, act) => {
  const { app, finish } = await exporting();
  const acting = act(app);
  await new Promise(setImmediate);
  const { heats, pastHeats } = await finish();
  expect([heats.length, pastHeats.length, (await acting).ok]).toEqual([60, 6, true]);
});

test('a delete that waited for a restore leaves the restored heat of that number', async () => {
  const app = await startApp();
  await app.addHeat();
  app.pick(await textOf(asBackup(PLANT)));
  const backup = (await app.openBackup()).value;
  app.storage.delay = () => new Promise(setImmediate);
  void app.restore(backup);
  await new Promise(setImmediate);
  expect(await app.deleteHeat(1)).toEqual({ ok: false, refusal: 'noSuchHeat' });
  expect(await app.allHeats()).toHaveLength(60);
});

test('a note that was not stored stays as typed, and quick keys share a write', async () => {
  const app = await startApp();
  app.storage.breakAt('fail', 1);
  await app.writeNote({ at, text: 'Lance' });
  expect(app.state().typedNotes[at]).toEqual({ text: 'Lance', fate: 'failed' });

  await Promise.all(['Lance ', 'Lance 2'].map((text) => app.writeNote({ at, text })));
  expect([app.storage.writes, app.state().typedNotes[at].fate]).toEqual([2, 'stored']);
  const notes = await (await app.restart()).readNotes(shiftAt(Date.parse(at), ['06:00']));
  expect(notes).toEqual([{ at, text: 'Lance 2' }]);
});

test.each(REMOVALS)(
  '%s while learning reads those heats is not taken for damage',
  async (_, act) => {
    const app = await startApp();
    await app.importLog(plantLog(6, { seed: 5 }));
    await app.settled();
    const goOn = await stopAtImportedHeats(app, () => app.changeSettings({ alpha: 0.2 }));
    await act(app);
    goOn();
    await app.settled();
    expect(app.state()).toMatchObject({ unreadableKeys: [], learned: { first: { heats: [] } } });
  },
);
