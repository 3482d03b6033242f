import { textOf, samplePlant } from '@/dev/sample-plant';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';
import { plantLog } from '../support/full-logbook';

const NOTE = { at: '2027-01-07T04:00:00.000Z', text: 'Lance changed' };

/** `again` starts the app anew, on what `harm` leaves of its storage. */
async function inUse(heats = 60) {
  const spare = faultyStore();
  const app = await startApp(undefined, undefined, { spare });
  await app.restoreFrom(samplePlant(heats));
  await app.importLog(plantLog(6, { seed: 5 }));
  await app.writeNote(NOTE);
  await app.addHeat(0, 5);
  await app.settled();
  const again = (harm) => {
    const storage = faultyStore(app.storage.data);
    harm(storage.data, storage);
    return startApp(storage, app.clock, { spare });
  };
  return { app, spare, again, backup: JSON.parse(await app.exported()) };
}

test('storage that comes up empty offers the copy, touches nothing, and is then whole again', async () => {
  const { spare, again, backup } = await inUse();
  const { writes } = spare;
  const wiped = await again((data) => data.clear());
  expect(wiped.state()).toMatchObject({ phase: 'copyFound', heatsInCopy: 61 });
  expect([spare.writes, wiped.storage.writes]).toEqual([writes, 0]);
  await wiped.restoreCopy();
  expect(JSON.parse(await wiped.exported())).toEqual(backup);
});

test('a restore of the copy that is cut off anywhere is offered again', async () => {
  const { app, spare, again, backup } = await inUse(3);
  for (let write = 1; write < app.storage.data.size; write++) {
    const cut = await again((data, storage) => [data.clear(), storage.breakAt('cut', write)]);
    expect(await cut.restoreCopy()).toMatchObject({ ok: false });
    const next = await startApp(faultyStore(cut.storage.data), app.clock, { spare });
    await next.restoreCopy();
    expect(JSON.parse(await next.exported())).toEqual(backup);
  }
});

test.each([
  ['a damaged page', (data) => data.set('1/heats/1', '[')],
  ['a page of the wrong shape', (data) => data.set('1/heats/1', '{}')],
  ['a month of notes that has vanished', (data) => data.delete('1/notes/2027-01')],
])(
  '%s never reaches the copy, and is mended from it without losing later heats',
  async (_, harm) => {
    const { again, backup } = await inUse();
    const damaged = await again(harm);
    await damaged.addHeat();
    await damaged.settled();
    expect(await damaged.copyHolds(damaged.state().unreadableKeys)).toBe(true);
    await damaged.mendFromCopy();
    const { heats, notes } = JSON.parse(await damaged.exported());
    expect([heats.slice(0, 61), heats.length, notes, damaged.state().unreadableKeys]).toEqual([
      backup.heats,
      62,
      [NOTE],
      [],
    ]);
  },
);

test('a copy that is cut off anywhere catches up at the next start', async () => {
  for (let write = 1; write <= 6; write++) {
    const { app, spare, again } = await inUse(3);
    spare.breakAt('cut', write);
    await app.addHeat();
    await app.settled();
    expect(app.state().troubles.copyFailed).toBe(true);
    spare.fault = null;
    expect(spare.data).toEqual((await again(() => {})).storage.data);
  }
});

describe('a copy that is behind', () => {
  async function behind() {
    const used = await inUse();
    used.spare.breakAt('cut', 1);
    await used.app.addHeat();
    await used.app.settled();
    used.spare.fault = null;
    return used;
  }

  test.each([(data) => data.delete('1/heats/0'), (data) => data.set('1/heats/0', '{}')])(
    'keeps its good page while it catches up',
    async (harm) => {
      const damaged = await (await behind()).again(harm);
      await damaged.mendFromCopy();
      expect(await damaged.allHeats()).toHaveLength(62);
    },
  );

  test('gives back lost roots without taking the newer heats away', async () => {
    const rootless = await (
      await behind()
    ).again((data) => [0, 1].forEach((slot) => data.set(`root/${slot}`, '[')));
    await rootless.restoreCopy();
    expect(await rootless.addHeat()).toBeGreaterThan(62);
    expect([(await rootless.allHeats()).length, rootless.state().overview.heats]).toEqual([63, 63]);
  });
});

test('a heat costs the copy as many writes in a large logbook as in a small one', async () => {
  const costs = [];
  for (const heats of [10, 1210]) {
    const { app, spare } = await inUse(heats);
    const before = spare.writes;
    await app.addHeat();
    await app.settled();
    costs.push(spare.writes - before);
  }
  expect(costs[1]).toBe(costs[0]);
});

test('full storage is named, and Delete all data still works and removes the copy', async () => {
  const { app, spare, again } = await inUse();
  const { save } = app.storage;
  const size = app.storage.size();
  app.storage.save = (key, value) =>
    value !== null && app.storage.size() >= size
      ? Promise.reject(new Error('database or disk is full'))
      : save(key, value);
  expect(await app.saveHeat()).toEqual({ ok: false, refusal: 'storageFull' });
  expect(app.state().troubles.storageFull).toBe(true);

  expect(await app.deleteAllData()).toMatchObject({ ok: true });
  await app.settled();
  expect([spare.data.size, app.state().troubles.storageFull]).toEqual([0, false]);
  expect((await again((data) => data.clear())).state().phase).toBe('ready');
});

test('a restore with no room writes nothing', async () => {
  const app = await startApp(undefined, undefined, { freeBytes: async () => 20_000 });
  expect([await app.restoreFrom(samplePlant(60)), app.storage.writes]).toEqual([
    { ok: false, refusal: 'noRoom' },
    0,
  ]);
});

describe('the reminder', () => {
  const isDue = (app) => app.state().header.facts.unexportedSince !== null;

  test('stays after a share, and goes once that very file has been read back whole', async () => {
    const app = await startApp();
    await app.addHeat();
    const { value: written } = await app.exportBackup();
    app.pick(app.lastShared().slice(0, -9));
    expect([await app.checkExport(written), isDue(app)]).toEqual([
      { ok: false, refusal: 'notThatExport' },
      true,
    ]);
    app.pick(app.lastShared());
    await app.checkExport(written);
    expect(isDue(app)).toBe(false);
  });

  test('goes with a save to a folder, which is repeated once on each day with changes', async () => {
    const files = [];
    const folder = {
      write: async (name, content) =>
        void files.push([name, JSON.parse(await textOf(content)).heats.length]),
    };
    let picked = null;
    const app = await startApp(undefined, undefined, {
      folders: { pick: async () => (picked = folder), remembered: async () => picked },
    });
    const nextDay = async () => {
      app.clock.time += 24 * 3600_000;
      await app.addHeat();
      await app.settled();
    };
    await app.addHeat();
    await app.saveToFolder();
    expect(isDue(app)).toBe(false);
    await nextDay();
    await app.addHeat();
    await app.settled();
    expect(files).toEqual([
      ['turndown-backup-2027-01-07-1201.json', 1],
      ['turndown-daily-fri.json', 2],
    ]);

    folder.write = () => Promise.reject(new Error('No stick'));
    await nextDay();
    expect([isDue(app), app.state().troubles.folderFailed]).toEqual([true, true]);
  });
});
