import * as fc from 'fast-check';

import { advise } from '@/store/model/advice';
import { finishBlow } from '@/store/model/finish';
import { predict } from '@/store/model/prediction';

import {
  applied,
  BASE,
  between,
  conditions,
  forecastOn,
  gradeOf,
  workablePlans,
} from '../support/heats';

describe.each(['balance', 'linear'])('finishing under %s', (model) => {
  const under = conditions({ model, capacity: 220 });
  const plan = applied(BASE, advise(BASE, under).suggestions.all);
  const from = (c, t, heat = plan) => finishBlow(heat, { c, t }, under);

  test.each([0.6, 0.9, 0.99])(
    'from %d of the way along the curve, the rest of the recipe',
    (share) => {
      const { o2Volume } = predict(plan, under);
      const { predC, predT } = predict(forecastOn(plan, share * o2Volume), under);
      const finish = from(predC, predT);
      expect(finish.o2Volume).toBeCloseTo((1 - share) * o2Volume, 3);
      expect(finish.seconds).toBeCloseTo(finish.o2Volume / 10, 9);
      expect(finish).toMatchObject({ ore: 0, shortfall: null });
    },
  );

  test('a heat on target needs nothing', () => {
    expect(from(0.06, 1660)).toMatchObject({
      o2Volume: 0,
      ore: 0,
      predC: expect.closeTo(0.06, 8),
      predT: 1660,
      shortfall: null,
    });
  });

  test('a hot reading gets ore, and ends on target', () => {
    const finish = from(0.5, 1660);
    expect(finish.ore).toBeGreaterThan(0.5);
    expect(finish).toMatchObject({
      predC: expect.closeTo(0.06, 6),
      predT: expect.closeTo(1660, 0),
      shortfall: null,
    });
  });

  test.each([
    ['S235JR', 0.08],
    ['DC04', 0.03],
  ])('a cold %s is blown to %d % and no further, and that is said', (gradeCode, lowest) => {
    const finish = from(0.2, 1500, forecastOn({ ...plan, grade: gradeOf(gradeCode) }, 7000));
    expect(finish).toMatchObject({
      ore: 0,
      predC: expect.closeTo(lowest, 6),
      shortfall: 'stillCold',
    });
  });

  test('a forecast heat aims at the middle of its window', () => {
    const finish = from(0.6, 1640, forecastOn({ ...plan, grade: gradeOf('S235JR') }, 7000));
    expect(finish).toMatchObject({
      predC: expect.closeTo(0.125, 6),
      predT: expect.closeTo(1645, 0),
    });
  });

  test('neither oxygen nor ore ever takes carbon under the grade', () => {
    fc.assert(
      fc.property(
        workablePlans,
        fc.oneof(between(0, 0.3, 3), between(0, 5, 2)),
        between(1200, 2200, 0),
        (heat, c, t) => {
          const finish = from(c, t, heat);
          expect(Math.min(finish.o2Volume, finish.ore, finish.predT)).toBeGreaterThanOrEqual(0);
          expect(finish.predC).toBeGreaterThanOrEqual(
            Math.min(c, Math.max(0.03, heat.grade.cMin)) - 1e-6,
          );
        },
      ),
    );
  });
});
