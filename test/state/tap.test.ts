import pick from 'lodash/pick';

import { seededRandom } from '@/dev/random';
import { readTapForm } from '@/store/formats/heat-forms';
import { converterOf } from '@/store/logbook/header';
import { aimsOf } from '@/store/logbook/settings';
import { mixRequestFor } from '@/store/logbook/tap';
import { byField } from '@/store/model/by-field';
import { STANDARD_GRADES } from '@/store/model/grades';
import { idsOf } from '@/store/model/materials';
import { elementIn, STANDARD_ALLOYS } from '@/store/model/tap/alloys';
import { recoveryAt } from '@/store/model/tap/ladle';
import { NO_FILTER } from '@/store/state/app-state';

import { startApp } from '../support/app';

async function tapOn(app, typed = {}) {
  const number = await app.addHeat(0, 0);
  await app.settled();
  const { header } = app.state();
  const knowledge = { history: app.learned().lab, chemistry: converterOf(header).chemistry };
  const { request, advice } = readTapForm(
    typed,
    'en',
    mixRequestFor(await app.readHeat(number), header, knowledge),
  );
  await app.logEvent(number, { kind: 'tap', ...advice.tap });
  return { number, ...request, ...advice.tap };
}

async function runPlant(recovery, heats, mistyped = -1) {
  const app = await startApp();
  const { normal } = seededRandom(3);
  app.chooseGrade('S355J2');
  const found = [];
  for (let i = 0; i < heats; i++) {
    const { number, steel, alloys, weights } = await tapOn(app);
    found.push(
      steel.analysis.mn + (recovery * elementIn(alloys, weights, 'mn')) / (10 * steel.steelTonnes),
    );
    await app.logEvent(number, {
      kind: 'ladle',
      analysis: { mn: normal(found[i], 0.01) / (i === mistyped ? 10 : 1) },
    });
  }
  await app.settled();
  return {
    app,
    misses: found.map((mn) => Math.abs(mn - 1.4)),
    manganese: () => converterOf(app.state().header).tapping.recoveries.mn,
  };
}

test('with a manganese recovery of 80 %, the ladle is on aim within 15 heats, a mistyped analysis or not', async () => {
  const { app, misses, manganese } = await runPlant(0.8, 15, 6);
  expect(misses[0]).toBeGreaterThan(0.1);
  expect(Math.max(...misses.slice(10))).toBeLessThan(0.02);

  const before = manganese();
  await app.newLining('first');
  await app.settled();
  expect(manganese()).toEqual(before);
});

test('a mistyped first analysis teaches nothing', async () => {
  expect((await runPlant(0.9, 2, 0)).misses[1]).toBeLessThan(0.02);
});

test('a recovery stays physical, and lower for a softer blow', async () => {
  const learned = (await runPlant(1.05, 8)).manganese();
  expect(recoveryAt('mn', learned, 0.15)).toBeLessThanOrEqual(1);
  expect(recoveryAt('mn', learned, 0.03)).toBeLessThan(recoveryAt('mn', learned, 0.15));
});

test('alloys never enter the converter’s balance, bias or calibration', async () => {
  const { app: tapped } = await runPlant(0.8, 6);
  const plain = await startApp();
  plain.chooseGrade('S355J2');
  for (let i = 0; i < 6; i++) await plain.addHeat(0, 0);
  await Promise.all([tapped.calibrate(), plain.calibrate()]);
  const [one, other] = [tapped, plain].map((app) => [
    app.calibration().fit,
    app.bias(),
    pick(app.state().results.assessment.advice, 'o2Volume', 'predC', 'predT'),
  ]);
  expect(one).toEqual(other);
});

test('a tap is recorded once, and reaches the shift report, the CSV, a backup and another device’s learning', async () => {
  const app = await startApp();
  await app.changeSettings({ alloysAtTap: true });
  const none = byField(idsOf(STANDARD_ALLOYS), () => '0');
  const { number, ...tap } = await tapOn(app, {
    ...none,
    siMn: '1000',
    aluminium: '120',
    steelYield: '140',
  });
  await app.logEvent(number, { kind: 'tap', ...tap });
  await app.logEvent(number, { kind: 'ladle', analysis: { mn: 0.5 } });
  expect((await app.readHeat(number)).events.map(({ kind }) => kind)).toEqual([
    'turndown',
    'tap',
    'ladle',
  ]);
  expect(await app.readReport({ start: 0, end: app.clock.time + 1 })).toMatchObject({
    alloyKgPerTonne: 8,
  });

  const restored = await startApp();
  await restored.restoreFrom(await app.exported());
  expect(await restored.allHeats()).toEqual(await app.allHeats());

  await app.exportList(NO_FILTER);
  expect(app.lastShared()).toMatch(/Alloys \(kg\/t\).*,8,140,1000,/s);
  const other = await startApp();
  await other.importLog(app.lastShared());
  await other.settled();
  expect(converterOf(other.state().header).tapping.taps).toEqual({ mn: 1 });
});

test('typical aims stay typical in a copy of their grade, until they are confirmed', async () => {
  const app = await startApp();
  await app.saveGrade({ ...STANDARD_GRADES[4], code: 'K-1' }, { from: 'S355J2', copy: true });
  const { aims, typical } = aimsOf(app.state().header.settings, 'K-1');
  expect([aims.mn.aim, typical]).toEqual([1.4, true]);
  await app.saveAims('K-1', aims);
  expect(aimsOf(app.state().header.settings, 'K-1').typical).toBe(false);
});
