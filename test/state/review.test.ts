import { samplePlant } from '@/dev/sample-plant';
import { statusOf } from '@/store/logbook/heat';
import { shiftAt } from '@/store/logbook/shift';
import { NO_FILTER } from '@/store/state/app-state';

import { startApp } from '../support/app';
import { faultyStore } from '../support/faulty-store';
import { gradeOf } from '../support/heats';

const numbers = (heats) => heats.map(({ number }) => number);

describe('a logbook of 3,100 heats', () => {
  const plant = samplePlant(3100, { until: new Date('2027-01-07T10:00Z') });
  plant.heats[6].grade = gradeOf('C45');
  let app;
  beforeAll(async () => {
    const first = await startApp();
    await first.restoreFrom(plant);
    app = await first.restart();
  });

  test.each([
    [
      { grade: 'DD11', status: 'outlier' },
      (heat) => heat.grade.code === 'DD11' && statusOf(heat) === 'outlier',
    ],
    [{ status: 'predicted' }, (heat) => !heat.measurement],
    [{ search: ' k2-0010' }, ({ number }) => number >= 1000 && number < 1100],
    [{ search: 'nothing' }, () => false],
  ])('lists %j newest first, a screenful at a time', async (changes, wanted) => {
    const filter = { ...NO_FILTER, ...changes };
    let shown = [];
    for (let rows = 7; shown.length === rows - 7; rows += 7)
      shown = (await app.readList({ filter, rows })).heats;
    expect(numbers(shown)).toEqual(numbers(plant.heats.filter(wanted)).reverse());
  });

  test('puts the heat that is searched by number on top', async () => {
    expect(numbers(await app.list({ search: '#30' }, 3))).toEqual([30, 3099, 3098]);
  });

  test('reads one page to find one old heat, and none that are old to save a new one', async () => {
    const fresh = await startApp(faultyStore(app.storage.data), app.clock, {
      spare: faultyStore(app.storage.data),
    });
    expect(fresh.storage.reads.filter((key) => key.includes('heats')).length).toBeLessThan(15);
    fresh.storage.reads = [];
    expect(numbers(await fresh.list({ grade: 'C45' }, 10))).toEqual([7]);
    await fresh.addHeat();
    expect(fresh.storage.reads).toEqual(['1/heats/0', '1/heats/62']);
  });
});

test.each([
  [7, '2027-03-27T20:00:00Z'],
  [9, '2026-10-24T19:00:00Z'],
])('the %d-hour night at a clock change holds the right heats', async (hours, tenInAthens) => {
  const app = await startApp();
  const start = Date.parse(tenInAthens);
  const end = start + hours * 3_600_000;
  for (const time of [
    start - 1,
    start,
    start + 5.5 * 3_600_000,
    start + 6.5 * 3_600_000,
    end - 1,
    end,
  ]) {
    app.clock.time = time;
    await app.saveHeat();
  }
  const shift = shiftAt(end - 1, app.state().header.settings.shiftStarts);
  expect(shift).toEqual({ start, end });
  expect(numbers((await app.readReport(shift)).waiting)).toEqual([2, 3, 4, 5]);
});

test('an earlier shift ends with the bias that the next heat was given', async () => {
  const app = await startApp();
  const shift = shiftAt(app.clock.time, ['06:00', '14:00']);
  await app.addHeat(0, 10);
  app.clock.time = shift.end;
  await app.addHeat(0, 50);
  expect(await app.readReport(shift)).toMatchObject({
    heats: 1,
    biases: [{ atStart: { t: 0 }, atEnd: { t: 3 } }],
  });
});
