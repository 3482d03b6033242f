import { STANDARD_MATERIALS } from '@/store/model/materials';
import { NO_FILTER } from '@/store/state/app-state';
import { assess, draftReading } from '@/store/state/assess';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';
import { gradeOf } from '../support/heats';

const BRIQUETTES = {
  id: 'briquettes',
  name: 'Briquettes',
  role: 'flux',
  analysis: { cao: 40, oxideFe: 35, oxideO: 15 },
};
const GRADES = Array.from({ length: 60 }, (_, i) => ({
  ...gradeOf('DD11'),
  code: `Q${i}]\\^`,
  tMin: 1600 + i,
}));

test('a material and 60 grades are data alone', async () => {
  const first = await startApp();
  await first.changeSettings({ ownGrades: GRADES, materials: [...STANDARD_MATERIALS, BRIQUETTES] });
  const plain = assess(first.state()).advice;
  first.type('briquettes', '99');
  expect(draftReading(first.state()).problems).toHaveProperty('briquettes');
  first.type('briquettes', '2');
  const { basicity, predT, o2Volume, slagMass } = assess(first.state()).advice;
  expect([
    basicity > plain.basicity,
    slagMass > plain.slagMass,
    predT < plain.predT,
    o2Volume < plain.o2Volume,
  ]).not.toContain(false);

  for (const { code } of GRADES) {
    first.chooseGrade(code);
    await first.addHeat(0, 20);
  }
  await first.changeSettings({ ownGrades: GRADES.map((grade) => ({ ...grade, tMin: 1500 })) });
  const app = await startApp(faultyStore(), first.clock);
  await app.restoreFrom(await (await first.restart()).exported());

  expect(app.bias().t).toBeCloseTo(20 * (1 - 0.7 ** 10), 6);
  expect(await app.list({ grade: GRADES[41].code })).toMatchObject([
    { number: 42, grade: { tMin: 1641 }, additions: { briquettes: 2 } },
  ]);
  expect((await app.readReport({ start: 0, end: app.clock.time + 1 })).grades).toHaveLength(60);
  await app.exportList(NO_FILTER);
  expect(app.lastShared()).toContain('Briquettes (t)');
  await app.calibrate();
  expect(app.calibration().fit.slopes).toHaveProperty('briquettes');
});
