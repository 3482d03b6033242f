import { samplePlant } from '@/dev/sample-plant';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';
import { plantLog } from '../support/full-logbook';
import { offBy } from '../support/heats';

const until = new Date('2027-01-07T10:00Z');
const OTHER_PLANT = samplePlant(55, { until, seed: 2, language: 'el' });
const LOG = plantLog(3, { seed: 3 }).replace(/\n.*\r/, (row) => row.repeat(501));

const ACTIONS = {
  save: (app) => app.saveHeat(),
  measure: async (app) => app.measure(50, offBy(await app.readHeat(50), 0.01, 9)),
  correct: async (app) => app.measure(49, offBy(await app.readHeat(49), 0, 99)),
  delete: (app) => app.deleteHeat(48),
  restore: (app) => app.restoreFrom(OTHER_PLANT),
  'history import': (app) => app.importLog(LOG),
  'Delete all data': (app) => app.deleteAllData(),
};

/** All that a user could find after a restart, by export and through the index. */
async function found(stopped) {
  const app = await stopped.restart();
  const { overview, unreadableKeys } = app.state();
  const listed = async (status) => (await app.list({ status }, 99)).map(({ number }) => number);
  const indexed = [
    overview.heats,
    overview.waiting,
    await listed('predicted'),
    await listed('outlier'),
    unreadableKeys,
  ];
  return (JSON.stringify(indexed) + (await app.exported())).replace(/"new-\d+"/g, '"id"');
}

let stored;
beforeAll(async () => {
  const app = await startApp();
  await app.restoreFrom(samplePlant(50, { until, calibrate: false }));
  stored = app.storage.data;
});
const start = () => startApp(faultyStore(stored));

describe.each(Object.entries(ACTIONS))('%s', (_, action) => {
  const act = (app) => action(app).finally(app.settled);
  let before, after, writes;
  beforeAll(async () => {
    const app = await start();
    before = await found(app);
    await act(app);
    writes = app.storage.writes;
    after = await found(app);
    expect(after === before).toBe(false);
  });

  test.each(['fail', 'cut', 'cutAfter'])(
    'with each write in turn made to %s, leaves the old state or the new',
    async (kind) => {
      for (let nth = 1; nth <= writes; nth++) {
        const app = await start();
        app.storage.breakAt(kind, nth);
        const { ok } = await act(app);
        const state = { [before]: 'old', [after]: 'new' }[await found(app)];
        expect(`${nth}: ${state}`).toMatch(ok ? /new/ : kind === 'fail' ? /old/ : /old|new/);
      }
    },
  );

  test('after any failed write, a retry gives the new state', async () => {
    for (let nth = 1; nth <= writes; nth++) {
      const app = await start();
      app.storage.breakAt('fail', nth);
      if (!(await act(app)).ok) await act(app);
      expect((await found(app)) === after).toBe(true);
    }
  });
});

test.each(['fail', 'cut', 'cutAfter'])(
  'a heat that was confirmed though a write was made to %s outlasts damage to either root',
  async (kind) => {
    for (let nth = 1; nth <= 4; nth++) {
      const app = await start();
      app.storage.breakAt(kind, nth);
      const { ok } = await app.saveHeat().finally(app.settled);
      for (const key of ['root/0', 'root/1']) {
        const damaged = await startApp(faultyStore([...app.storage.data, [key, '?']]));
        expect(ok ? [51] : [50, 51]).toContain((await damaged.allHeats()).length);
      }
    }
  },
);

test.each(['restore', 'Delete all data', 'delete'])(
  'a refused %s stays undone once storage takes a note again',
  async (name) => {
    const app = await start();
    const { save } = app.storage;
    app.storage.save = (key, value) => {
      if (key === 'root/1') app.storage.breakAt('cut', 1);
      return save(key, value);
    };
    expect(await ACTIONS[name](app)).toMatchObject({ refusal: 'notSaved' });
    Object.assign(app.storage, { save, fault: null });
    await app.writeNote({ at: '2027-01-07T08:00:00.000Z', text: 'Lance changed' });

    const later = await app.restart();
    expect(await later.allHeats()).toHaveLength(50);
    expect(await later.exported()).toContain('Lance changed');
  },
);

test('a full disk refuses a save, keeps the form, and loses no confirmed heat', async () => {
  const app = await start();
  app.storage.quota = app.storage.size() + 9000;
  let confirmed = 0;
  do app.type('hmMass', '131,5');
  while ((await app.saveHeat()).ok && ++confirmed < 50);

  expect(confirmed).toBeLessThan(50);
  expect(app.draft().text.hmMass).toBe('131,5');
  expect(await (await app.restart()).allHeats()).toHaveLength(50 + confirmed);
  app.storage.quota = Infinity;
  expect(await app.saveHeat()).toEqual({ ok: true, value: 51 + confirmed });
});

test('a restore that fills the disk gives the room back', async () => {
  const app = await start();
  app.storage.quota = app.storage.size() * 2.5;
  expect(await app.restoreFrom(samplePlant(200, { until, calibrate: false }))).toEqual({
    ok: false,
    refusal: 'storageFull',
  });
  expect(app.storage.data).toEqual(stored);
});

test('on slow storage a heat shows only once it is stored, and a double tap makes one', async () => {
  const app = await start();
  let finishWriting;
  const writing = new Promise((resolve) => (finishWriting = resolve));
  app.storage.delay = () => writing;
  const taps = Promise.all([app.saveHeat(), app.saveHeat()]);
  await new Promise(setImmediate);
  expect(app.state().overview.heats).toBe(50);
  finishWriting();
  expect((await taps).map(({ value }) => value)).toEqual([51, 51]);
  expect(app.state().overview.heats).toBe(51);
});

test('a draft that was saved just before the power went does not come back', async () => {
  const app = await start();
  app.type('hmMass', '99');
  await app.settled();
  app.storage.breakAt('cutAfter', 1);
  await app.saveHeat();
  expect((await app.restart()).state()).toMatchObject({
    overview: { heats: 51 },
    drafts: { first: { edited: false } },
  });
});
