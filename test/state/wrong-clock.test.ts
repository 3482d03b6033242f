import { isExportOverdue } from '@/store/logbook/facts';

import { startApp } from '../support/app';
import { plantLog } from '../support/full-logbook';
import { offBy } from '../support/heats';

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;

const measureNow = async (app, number, t = 0) =>
  app.measure(number, offBy(await app.readHeat(number), 0, t, app.now().toISOString()));

describe.each([
  ['an hour', HOUR],
  ['a year', YEAR],
])('once a clock that was %s ahead is put right', (_, ahead) => {
  let app;
  beforeEach(async () => {
    app = await startApp();
    app.clock.time += ahead;
    await app.addHeat();
    await app.restartCalibration();
    app.clock.time -= ahead;
  });

  test('the heat can be measured', async () => {
    expect((await measureNow(app, 1)).ok).toBe(true);
  });

  test('the export reminder comes within a week', async () => {
    await app.addHeat();
    expect(isExportOverdue(app.state().header.facts, new Date(app.clock.time + 168 * HOUR))).toBe(
      true,
    );
  });

  test('a log imported after the restart teaches', async () => {
    await app.importLog(plantLog(6));
    await app.settled();
    expect(app.learned().heats).toHaveLength(6);
  });
});

test.each([
  ['a year behind on a new device', YEAR, 0],
  ['three days behind an earlier heat', 72 * HOUR, 1],
])(
  'a measurement taken %s has its 24 hours once the clock is right',
  async (_, behind, earlier) => {
    const app = await startApp();
    if (earlier) await app.addHeat();
    app.clock.time -= behind;
    const number = await app.addHeat(0, 0);
    app.clock.time += behind;
    expect((await measureNow(app, number, 1)).ok).toBe(true);
    await app.addHeat();
    expect((await measureNow(app, number, 2)).ok).toBe(true);
    app.clock.time += 25 * HOUR;
    expect((await measureNow(app, number, 3)).refusal).toBe('tooLate');
  },
);
