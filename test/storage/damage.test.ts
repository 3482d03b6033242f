import { samplePlant } from '@/dev/sample-plant';
import { LOG_LENGTH } from '@/store/logbook/heat';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';
import { plantLog } from '../support/full-logbook';

let stored;
beforeAll(async () => {
  const app = await startApp();
  await app.restoreFrom(samplePlant(70, { until: new Date(app.clock.time) }));
  await app.importLog(plantLog(6, { seed: 5 }));
  await app.writeNote({ at: '2027-01-07T08:00:00.000Z', text: 'Note' });
  app.type('hmMass', '130');
  await app.settled();
  stored = app.storage.data;
});

const DAMAGE = {
  'cut short': (storage, key) => storage.data.set(key, storage.data.get(key).slice(0, 30)),
  'of another shape': (storage, key) => storage.data.set(key, '[{"heats":7}]'),
  'past 2 MB': (storage, key) => storage.data.set(key, storage.data.get(key).padEnd(2_200_000)),
};

describe.each(Object.entries(DAMAGE))('a value that is %s', (_, damage) => {
  test.each([
    [['1/heats/0'], 20],
    [['1/heats/1'], 50],
    [['1/index/0'], 70],
    [['1/draft/0'], 70],
    [['1/notes/2027-01'], 70],
    [['1/past/'], 70],
    [['root/0'], 70],
    [['root/0', 'root/1'], 70],
  ])('at %j is named and kept, and work goes on with %d heats', async (prefixes, readable) => {
    const storage = faultyStore(stored);
    const keys = prefixes.map((prefix) => [...stored.keys()].find((key) => key.startsWith(prefix)));
    keys.forEach((key) => damage(storage, key));
    const damaged = keys.map((key) => storage.data.get(key));

    const first = await startApp(storage);
    if (first.state().phase === 'rootSilent') await first.open({ insist: true });
    expect(await first.addHeat(0.01, 5)).toBeGreaterThan(70);
    const app = await first.restart();
    expect(await app.allHeats()).toHaveLength(readable + 1);

    const elsewhere = await startApp();
    await elsewhere.restoreFrom(await app.exported());
    expect(await elsewhere.allHeats()).toEqual(await app.allHeats());
    expect(app.state().unreadableKeys).toEqual(keys);
    expect(app.state().header.facts.imports).toHaveLength(1);
    expect(keys.map((key) => app.storage.data.get(key))).toEqual(damaged);
    expect([...app.storage.data.keys()]).toEqual(expect.arrayContaining([...stored.keys()]));
  });
});

test.each(['1/heats/1', '1/index/0', 'root/0'])(
  'when a fault in reading %s passes, old and new heats are all there',
  async (key) => {
    const storage = faultyStore(stored);
    storage.failingReads.add(key);
    const app = await startApp(storage);
    await app.addHeat(0, 5);
    await app.addHeat();
    const later = await app.restart();
    expect(await later.addHeat()).toBe(73);
    expect(await (await later.restart()).allHeats()).toHaveLength(73);
  },
);

test.each(['1/heats/0', '1/past/'])(
  'a page that has vanished from %s is reported, and the export called partial',
  async (prefix) => {
    const key = [...stored.keys()].find((each) => each.startsWith(prefix));
    const app = await startApp(faultyStore([...stored].filter(([each]) => each !== key)));
    const { header, unreadableKeys } = app.state();
    expect(unreadableKeys).toEqual([key]);
    expect(await app.exportBackup()).toEqual({ ok: false, refusal: 'partlyExported' });
    expect(app.state().header.facts.lastExportAt).toBe(header.facts.lastExportAt);
  },
);

test('a month whose notes cannot be read takes new ones, and has both once the fault passes', async () => {
  const storage = faultyStore(stored);
  storage.failingReads.add('1/notes/2027-01');
  const at = '2027-01-07T16:00:00.000Z';
  const app = await startApp(storage);
  expect((await app.writeNote({ at, text: 'Lime' })).ok).toBe(true);
  const later = await app.restart();
  await later.writeNote({ at, text: 'Lime low' });
  expect(JSON.parse(await later.exported()).notes).toMatchObject([
    { text: 'Note' },
    { text: 'Lime low' },
  ]);
});

test('a key that is dropped after a failed read, as on iOS, is not taken for an empty one', async () => {
  const storage = faultyStore(stored);
  const { load } = storage;
  let reads = 0;
  storage.load = (key) =>
    key !== '1/notes/2027-01'
      ? load(key)
      : reads++
        ? Promise.resolve(null)
        : Promise.reject(new Error('Locked'));
  await (await startApp(storage)).writeNote({ at: '2027-01-07T16:00:00.000Z', text: 'Lime' });
  expect(storage.data.get('1/notes/2027-01')).toBe(stored.get('1/notes/2027-01'));
});

test('roots that do not answer are given up only if the user insists', async () => {
  const storage = faultyStore(stored);
  storage.failingReads.add('root/0').add('root/1');
  const app = await startApp(storage);
  expect([app.state().phase, storage.writes]).toEqual(['rootSilent', 0]);
  await app.open({ insist: true });
  expect(app.state().overview.heats).toBe(70);
});

test('a lost index is not rebuilt without a page that cannot be read just now', async () => {
  const storage = faultyStore(stored);
  storage.data.delete('1/index/0');
  storage.failingReads.add('1/heats/0');
  const app = await startApp(storage);
  await app.addHeat(0, 5);
  await app.settled();
  expect(await (await app.restart()).allHeats()).toHaveLength(71);
});

test('the raw export holds the damaged text, and Delete all data clears it', async () => {
  const app = await startApp(faultyStore([...stored, ['1/heats/1', '[{"id'], ['root/1', '?']]));
  await app.exportRaw();
  expect(JSON.parse(app.lastShared())).toEqual(Object.fromEntries(app.storage.data));
  await app.deleteAllData();
  expect((await app.restart()).state()).toMatchObject({
    unreadableKeys: [],
    overview: { heats: 0 },
  });
});

test('data from a newer version is not touched', async () => {
  const app = await startApp(faultyStore([...stored, ['root/0', '{"schemaVersion":3}']]));
  expect([app.state().phase, app.storage.writes]).toEqual(['newerVersion', 0]);
});

test('storage that does not answer is not taken for empty', async () => {
  const storage = faultyStore(stored);
  const { load } = storage;
  storage.load = () => Promise.reject(new Error('Locked'));
  const app = await startApp(storage);
  expect(app.state().phase).toBe('storageFailed');
  storage.load = load;
  await app.open();
  expect(app.state()).toMatchObject({
    phase: 'ready',
    unreadableKeys: [],
    overview: { heats: 70 },
  });
});

test('a page of heats with the longest logs stays readable', async () => {
  const plant = samplePlant(50);
  const at = plant.heats[0].createdAt;
  for (const heat of plant.heats) {
    heat.changeLog = Array(100).fill({
      at,
      field: 'takenAt',
      from: at,
      to: at,
      reason: 'correction',
    });
    heat.events = Array(LOG_LENGTH.events).fill({
      kind: 'reblow',
      at,
      o2Volume: 19999.999999,
      additions: { ore: 49.999999, lime: 9.999999 },
    });
  }
  const app = await startApp();
  await app.restoreFrom(plant);
  expect(app.storage.data.get('1/heats/0').length).toBeLessThan(1.3e6);
  expect(await (await app.restart()).allHeats()).toHaveLength(50);
});
