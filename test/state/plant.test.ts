import { readGradeForm, readMaterialForm } from '@/store/formats/plant-forms';
import { defaultSettings } from '@/store/logbook/settings';
import { balance } from '@/store/model/balance/balance';
import { bathAfter } from '@/store/model/blow';
import { STANDARD_GRADES } from '@/store/model/grades';
import { STANDARD_MATERIALS } from '@/store/model/materials';
import { bathAsShown } from '@/store/model/quantities';

import { startApp } from '../support/app';

async function withTwoConverters() {
  const app = await startApp();
  await app.saveConverter({ id: 'second', name: 'LD2', capacity: 200 });
  return app;
}

test('two converters 60 °C apart, blown in turn, each settle on target', async () => {
  const app = await withTwoConverters();
  const misses = { first: [], second: [] };
  for (let i = 0; i < 30; i++) {
    const [converterId, offset] = i % 2 ? ['second', 30] : ['first', -30];
    await app.changeSettings({ converterId });
    app.apply('all');
    const heat = await app.readHeat(await app.addHeat());
    const { c, t } = bathAsShown(bathAfter(balance(heat)(heat.o2Volume), heat));
    await app.measure(heat.number, { source: 'lab', takenAt: heat.createdAt, c, t: t + offset });
    misses[converterId].push(Math.abs(t + offset - heat.targetT));
  }
  for (const own of Object.values(misses)) {
    expect(own[0]).toBeGreaterThan(25);
    expect(Math.max(...own.slice(-5))).toBeLessThan(8);
  }
});

test('each converter keeps its own draft, also over a restart', async () => {
  const app = await withTwoConverters();
  app.type('hmSi', '0.71');
  await app.changeSettings({ converterId: 'second' });
  expect(app.draft().text.hmSi).toBe('0.5');
  app.type('hmSi', '0.33');
  await app.addHeat();
  await app.settled();

  const later = await app.restart();
  await later.changeSettings({ converterId: 'first' });
  expect(later.draft().text.hmSi).toBe('0.71');
  expect(await later.list({ converter: 'second' })).toMatchObject([
    { hmSi: 0.33, plant: { capacity: 200 } },
  ]);
});

test('a new lining resets the bias and restarts the learning of that converter alone', async () => {
  const app = await withTwoConverters();
  await app.addHeat(0, 10);
  await app.changeSettings({ converterId: 'second' });
  await app.addHeat(0, 20);
  await app.newLining('first');
  await app.settled();
  expect(app.state().overview.converters).toMatchObject({
    first: { memory: { bias: { t: 0 } } },
    second: { memory: { bias: { t: 6 } } },
  });
  expect(app.state().learned).toMatchObject({ first: { heats: [] }, second: { heats: [{}] } });
});

test('what a saved heat uses cannot be deleted until that heat is', async () => {
  const app = await withTwoConverters();
  await app.changeSettings({ converterId: 'second' });
  await app.saveGrade({ ...STANDARD_GRADES[3], code: 'K-1' });
  await app.saveMaterial({ ...STANDARD_MATERIALS[0], id: 'heavy', name: 'Heavy' });
  app.chooseGrade('K-1');
  app.type('heavy', '2');
  const number = await app.addHeat();
  const deleteAll = () =>
    Promise.all([
      app.deleteGrade('K-1'),
      app.deleteMaterial('heavy'),
      app.deleteConverter('second'),
    ]);
  expect(await deleteAll()).toEqual(Array(3).fill({ ok: false, refusal: 'inUse' }));

  await app.deleteHeat(number);
  expect(await deleteAll()).toMatchObject(Array(3).fill({ ok: true }));
  expect(await app.readHeat(await app.addHeat())).toMatchObject({
    converterId: 'first',
    grade: { code: 'S235JR' },
  });
});

test('a grade that is desulphurised in the ladle stays so when it is stored', async () => {
  const app = await startApp();
  await app.saveGrade({ ...STANDARD_GRADES[3], code: 'K-1', ladleDesulphurised: true });
  const later = await app.restart();
  later.chooseGrade('K-1');
  later.type('hmS', '0.06');
  expect((await later.readHeat(await later.addHeat())).warnings).toEqual([]);
});

test('the plant’s forms refuse a window upside down, a taken name and an analysis over 100 %', () => {
  const settings = defaultSettings('en');
  const grade = readGradeForm(
    { name: ' dc01 ', cMin: '0,2' },
    { ...STANDARD_GRADES[3], code: '' },
    settings,
  );
  expect(grade).toMatchObject({
    record: null,
    name: { problem: 'taken' },
    numbers: { cMin: { problem: null }, cMax: { problem: { kind: 'outOfRange' } } },
  });
  const lime = readMaterialForm({ mgo: '10' }, STANDARD_MATERIALS[1], [], 'en');
  expect(lime).toMatchObject({
    record: null,
    numbers: { cao: { problem: { range: { min: 50, max: 88 } } } },
  });
  expect(
    readMaterialForm({ mgo: '6', sio2: '' }, STANDARD_MATERIALS[1], [], 'en').record.analysis,
  ).toEqual({ cao: 92, mgo: 6 });
});
