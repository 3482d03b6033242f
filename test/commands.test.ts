import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { samplePlant } from '@/dev/sample-plant';
import { fieldOf } from '@/store/model/charge';
import { chargeFields } from '@/store/model/heat-plan';

import { startApp } from './support/app';
import { plantLog } from './support/full-logbook';
import { INPUTS } from './support/heats';

const folder = mkdtempSync(join(tmpdir(), 'turndown-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

const command = (name, ...args) =>
  execFileSync('npm', ['run', '-s', name, '--', ...args], { encoding: 'utf8', stdio: 'pipe' });
const log = file('log.csv', plantLog(40));

test('advise answers each case, names invalid fields, and calibrates on a history', () => {
  const cases = file(
    'cases.json',
    JSON.stringify([
      { ...INPUTS, sample: { c: 0.06, t: 1660 } },
      { ...INPUTS, hmC: 6, gradeCode: 'X', lime: '5' },
    ]),
  );
  const [plain, invalid] = JSON.parse(command('advise', cases));
  expect(plain).toMatchObject({
    predC: expect.closeTo(0.06, 6),
    steelYield: 147.56,
    reachable: true,
    warnings: ['overheating', 'basicity'],
    suggestions: [
      { field: 'lime', from: 5.5 },
      { field: 'ore', from: 0 },
    ],
    finish: { o2Volume: 0, ore: 0 },
  });
  expect(invalid).toEqual({ invalid: ['gradeCode', 'hmC', 'lime'] });

  const [calibrated] = JSON.parse(command('advise', cases, '--history', log));
  expect(Math.abs(calibrated.o2Volume / plain.o2Volume - 1.04)).toBeLessThan(0.015);
});

test('advise fails with the question that the screens would ask', () => {
  const asking = () =>
    command(
      'advise',
      file('none.json', '[]'),
      '--history',
      `${__dirname}/fixtures/logs/scrap-percent.csv`,
    );
  expect(asking).toThrow('Column “Scrap %” is a share');
});

test('replay predicts what the app does when the same heats are typed into it', async () => {
  const lines = command('replay', log)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.findIndex(({ rangeT }) => rangeT)).toBe(30);

  const app = await startApp();
  for (const [i, heat] of samplePlant(41, { until: new Date(0) })
    .heats.slice(0, 40)
    .entries()) {
    app.chooseMode('forecast');
    for (const field of chargeFields(heat.materials)) app.type(field, String(fieldOf(heat, field)));
    app.type('o2Volume', String(heat.o2Volume));
    const { number, predC, predT, createdAt } = await app.readHeat(await app.addHeat());
    expect(lines[i]).toMatchObject({
      heat: String(number),
      predC: expect.closeTo(predC, 2.5),
      predT: expect.closeTo(predT, -0.5),
    });

    await app.measure(number, {
      source: 'lab',
      takenAt: createdAt,
      c: heat.measurement.c,
      t: heat.measurement.t,
    });
    await app.settled();
    if (app.learned().offer?.clearGain && !app.calibration()) await app.calibrate();
  }
  expect(app.calibration()).not.toBeNull();
});
