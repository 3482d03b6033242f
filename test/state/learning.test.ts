import { recordOf } from '@/store/state/app-state';

import { startApp } from '../support/app';
import { plantLog } from '../support/full-logbook';
import { offBy } from '../support/heats';

async function withErrors(...errors) {
  const app = await startApp();
  for (const t of errors) await app.addHeat(0, t);
  await app.settled();
  return app;
}

test('the next heat takes the bias, and a saved prediction never changes', async () => {
  const app = await withErrors(10);
  const second = await app.readHeat(await app.addHeat());
  await app.addHeat(0.02, 40);
  await app.changeSettings({ model: 'linear' });
  expect(second.biasT).toBe(3);
  expect(await app.readHeat(2)).toEqual(second);
});

test('the memory runs in heat order, not in the order of measuring', async () => {
  const app = await startApp();
  await app.addHeat();
  await app.addHeat(0, 20);
  await app.measure(1, offBy(await app.readHeat(1), 0, 10));
  expect(app.bias().t).toBe(8.1);
});

test('a delete lets an older heat back in', async () => {
  const app = await withErrors(50, ...Array(10).fill(0));
  expect(app.bias().t).toBe(0);
  await app.deleteHeat(5);
  expect(app.bias().t).toBeCloseTo(15 * 0.7 ** 9, 9);
});

test('a correction or a new α recomputes', async () => {
  const app = await withErrors(100);
  await app.measure(1, offBy(await app.readHeat(1), 0, 10));
  expect(app.bias().t).toBe(3);
  await app.changeSettings({ alpha: 0.5 });
  expect(app.bias().t).toBe(5);
});

test('after a reset no earlier heat comes back, even one measured later; the hit rate stays', async () => {
  const app = await withErrors(10, 10, 20);
  await app.addHeat();
  await app.resetMemory();
  await app.measure(4, offBy(await app.readHeat(4), 0, 10));
  await app.deleteHeat(await app.addHeat(0, 30));
  const { memory, hitRates } = recordOf((await app.restart()).state());
  expect(memory).toMatchObject({ bias: { c: 0, t: 0 }, heatIds: [] });
  expect(hitRates.modelAlone).toBe(0.75);
});

test('the hit rate drops outliers first, then takes 20, and says how many it dropped', async () => {
  const app = await withErrors(99, 0, ...Array(15).fill(20), 99, 99, ...Array(5).fill(10));
  // With the bias at 0 and then 6, the first two of the 20s are still misses.
  expect(recordOf(app.state()).hitRates).toEqual({
    heats: 20,
    outliersDropped: 2,
    modelAlone: 0.25,
    withCorrection: 0.9,
  });
});

test('a sound heat stays in memory behind any number of outliers', async () => {
  const app = await withErrors(10, ...Array(80).fill(99));
  expect(app.bias().t).toBe(3);
});

test('readings and reblows never teach', async () => {
  const app = await startApp();
  await app.logReading(await app.addHeat(), { c: 0.14, t: 1700 });
  await app.logReblow(1, { o2Volume: 100, ore: 0 });
  await app.settled();
  expect(app.state()).toMatchObject({
    overview: { waiting: 1, converters: { first: { memory: { heatIds: [] } } } },
    learned: { first: { heats: [] } },
  });
});

describe('calibration', () => {
  test('waits for a tap, and then nothing is corrected twice', async () => {
    const app = await withErrors(...Array(8).fill(-50));
    expect([app.calibration(), app.learned().offer.clearGain]).toEqual([undefined, true]);
    expect(app.bias().t).toBe(-25);

    await app.calibrate();
    expect(Math.abs(app.bias().t)).toBeLessThan(1);
    const [first, next] = [await app.readHeat(1), await app.readHeat(await app.addHeat())];
    expect(Math.abs(next.predT - first.measurement.t)).toBeLessThanOrEqual(1);

    await app.removeCalibration();
    expect(app.bias().t).toBe(-25);
  });

  test('ends the notice that three outliers in a row raise', async () => {
    const app = await withErrors(-90, -90);
    const notLearning = () => recordOf(app.state()).memory.notLearning;
    expect(notLearning()).toBe(false);
    await app.addHeat(0, -90);
    expect(notLearning()).toBe(true);
    await app.addHeat(0, -90);
    await app.addHeat(0, -90);
    await app.calibrate();
    expect(notLearning()).toBe(false);
  });

  test('can be chosen from five heats on, with or without a clear gain', async () => {
    const app = await withErrors(1, -1, 2, 0, -2);
    expect(app.learned().offer.clearGain).toBe(false);
    await app.calibrate();
    expect(app.calibration().heats).toBe(5);
  });

  test('outlasts a deleted heat, and a look at the other model after a restart', async () => {
    const app = await withErrors(...Array(5).fill(-50));
    await app.calibrate();
    const { fit } = app.calibration();
    for (const step of [
      () => app.deleteHeat(1),
      app.restartCalibration,
      () => app.changeSettings({ model: 'linear' }),
      () => app.changeSettings({ model: 'balance' }),
    ]) {
      await step();
      await app.settled();
    }
    expect((await app.restart()).calibration().fit).toEqual(fit);
  });

  test('follows a change of model', async () => {
    const app = await withErrors(...Array(6).fill(-50));
    await app.calibrate();
    await app.changeSettings({ model: 'linear' });
    expect(app.state().results.assessment.advice.predT).toBeCloseTo(
      (await app.readHeat(1)).measurement.t,
      -0.5,
    );
  });

  test('after a restart stands in for five heats, then rests on those alone', async () => {
    const app = await withErrors(...Array(8).fill(-50));
    await app.calibrate();
    const { fit } = app.calibration();
    await app.restartCalibration();
    for (let i = 0; i < 5; i++) {
      await app.settled();
      expect(app.calibration().fit).toBe(fit);
      await app.addHeat(0, 80);
    }
    await app.settled();
    expect(app.calibration().heats).toBe(5);
    expect(app.state().results.assessment.advice.terms.heat.calibration).toBeCloseTo(30, -0.5);
  });
});

describe('imported heats', () => {
  test('feed calibration and history alone, add nothing twice, and can be removed', async () => {
    const app = await startApp();
    await app.importLog(plantLog(40));
    await app.settled();
    expect(app.learned()).toMatchObject({
      heats: { length: 40 },
      offer: { heats: 39 },
      history: expect.anything(),
    });
    expect(app.state().overview).toMatchObject({
      heats: 0,
      converters: { first: { memory: { heatIds: [] }, hitRates: { heats: 0 } } },
    });
    expect(await app.importLog(plantLog(40))).toMatchObject({ added: 0, held: 40 });

    await app.calibrate();
    await app.removeImport(app.state().header.facts.imports[0].id);
    await app.settled();
    expect(app.learned()).toMatchObject({ heats: [], history: null });
    expect(app.calibration().heats).toBe(40);
    expect([...app.storage.data.keys()]).toEqual(['root/0', 'root/1']);
  });

  test('skip those that the device exported itself', async () => {
    const app = await withErrors(5, 5, 9);
    await app.exportList({ grade: 'all', status: 'measured', search: '' });
    expect(await app.importLog(app.lastShared())).toMatchObject({
      added: 0,
      leftOut: [],
      held: 3,
    });
    expect((await (await startApp()).importLog(app.lastShared())).added).toBe(3);
  });
});

test('learning from an import tells how far it is, until the offer stands', async () => {
  const app = await startApp();
  const shares = new Set();
  app.subscribe(({ learning, learned }) => learned.first.offer || shares.add(learning));
  await app.importLog(plantLog(40));
  await app.settled();
  expect([...shares]).toEqual([null, 0, 1 / 3, 2 / 3]);
  expect(app.state()).toMatchObject({
    learning: null,
    learned: { first: { offer: expect.anything() } },
  });
});
