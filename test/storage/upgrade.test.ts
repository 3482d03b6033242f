import { readFileSync } from 'node:fs';

import { headlessDevice } from '@/dev/headless-device';
import { NO_BIAS } from '@/store/learning/bias';
import { pastHeatCount } from '@/store/logbook/facts';
import { predict } from '@/store/model/prediction';
import { createApp } from '@/store/state/app';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';
import { forecastOn } from '../support/heats';

const VERSION_1 = Object.entries(
  JSON.parse(readFileSync(`${__dirname}/../fixtures/version-1/storage.json`, 'utf8')),
);

const found = async (app) => [
  await app.allHeats(),
  app.draft().text,
  app.learned().heats,
  app.state().unreadableKeys,
];

let whole, writes;
beforeAll(async () => {
  const app = await startApp(faultyStore(VERSION_1));
  [whole, writes] = [await found(app), app.storage.writes];
});

test('it shows progress, and leaves only pages that say their version', async () => {
  const storage = faultyStore(VERSION_1);
  const app = createApp(headlessDevice(storage));
  const seen = new Set();
  app.store.subscribe(({ phase, progress }) => seen.add(`${phase} ${progress?.task}`));
  await app.actions.open();
  await app.settled();
  expect(seen).toContain('upgrading upgrading');
  for (const text of storage.data.values()) expect(text).toMatch(/^\{"(schemaVersion|version)":2,/);
});

test.each(['fail', 'cut', 'cutAfter'])(
  'with each write in turn made to %s, it loses nothing',
  async (kind) => {
    for (let nth = 1; nth <= writes; nth++) {
      const storage = faultyStore(VERSION_1);
      storage.breakAt(kind, nth);
      const app = await startApp(storage);
      expect(['ready', 'upgradeUnwritten']).toContain(app.state().phase);
      expect(await found(await app.restart())).toEqual(whole);
    }
  },
);

test('on a full disk it gives the room back, and goes through once there is more', async () => {
  const storage = faultyStore(VERSION_1);
  storage.quota = 1.4 * storage.size();
  const app = await startApp(storage);
  expect([app.state().phase, [...storage.data]]).toEqual(['upgradeUnwritten', VERSION_1]);
  storage.quota = Infinity;
  await app.open();
  await app.settled();
  expect(await found(app)).toEqual(whole);
});

test('a page that does not answer holds it up until the user insists, and is then kept and named', async () => {
  const storage = faultyStore(VERSION_1);
  storage.failingReads.add('0/heats/0');
  const app = await startApp(storage);
  expect(app.state().phase).toBe('upgradeUnread');
  await app.open({ insist: true });
  await app.settled();
  const later = await app.restart();
  expect(later.state().unreadableKeys).toEqual(['0/heats/0']);
  expect(later.storage.data.get('0/heats/0')).toBe(new Map(VERSION_1).get('0/heats/0'));
});

test('with both roots damaged it still takes the heats and the imported ones', async () => {
  const app = await startApp(faultyStore([...VERSION_1, ['root/0', '?'], ['root/1', '?']]));
  expect((await (await app.restart()).allHeats()).slice(0, 3)).toEqual(whole[0].slice(0, 3));
  expect(pastHeatCount(app.state().header.facts)).toBe(32);
});

test('a heat that today’s limits would refuse opens, and exports', async () => {
  const odd = VERSION_1.map(([key, text]) => [
    key,
    key === '0/heats/0' ? text.replace('"dolomite":0', '"dolomite":1500') : text,
  ]);
  const elsewhere = await startApp();
  await elsewhere.restoreFrom(await (await startApp(faultyStore(odd))).exported());
  expect((await elsewhere.readHeat(1)).additions.dolomite).toBe(1500);
});

test('each heat’s own calibration still gives nearly the prediction that was saved', () => {
  const calibratedHeats = whole[0].filter((heat) => heat.calibration);
  expect(calibratedHeats).not.toEqual([]);
  for (const heat of calibratedHeats) {
    const { predC, predT } = predict(forecastOn(heat, heat.o2Volume), { ...heat, bias: NO_BIAS });
    expect(Math.abs(predC - heat.modelC)).toBeLessThan(0.01);
    expect(Math.abs(predT - heat.modelT)).toBeLessThan(5);
  }
});
