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
  planWith,
  workablePlans,
} from '../support/heats';

describe.each(['balance', 'linear'])('finishing under %s', (model) => {
  const under = conditions({ model, capacity: 220 });
  const plan = applied(BASE, advise(BASE, under).suggestions.all);
  const from = (c, t, heat = plan) => finishBlow(heat, { c, t }, under);

  test.each([0.6, 0.9, 0.95])(
    'from %d of the way along the curve, the rest of the recipe',
    (share) => {
      const { o2Volume } = predict(plan, under);
      const { predC, predT } = predict(forecastOn(plan, share * o2Volume), under);
      const finish = from(predC, predT);
      expect(finish.o2Volume).toBeCloseTo((1 - share) * o2Volume, 3);
      expect(finish.seconds).toBeCloseTo(finish.o2Volume / 10, 9);
      expect(finish).toMatchObject({ coolant: {}, stillOffCelsius: 0 });
    },
  );

  test.each([
    [0.03, 1645],
    [0.08, 1645],
    [0.03, 1675],
    [0.08, 1675],
  ])('%d % and %d °C, in a corner of the window, is Tap', (c, t) => {
    expect(from(c, t)).toMatchObject({
      verdict: 'tap',
      o2Volume: 0,
      coolant: {},
      recarburiseKg: 0,
      stillOffCelsius: 0,
    });
  });

  test('a hot reading gets ore, and ends on target', () => {
    const finish = from(0.5, 1660);
    expect(finish.coolant.ore).toBeGreaterThan(0.5);
    expect(finish).toMatchObject({
      verdict: 'blow',
      predC: expect.closeTo(0.06, 6),
      predT: expect.closeTo(1660, 0),
    });
  });

  test('a heat that no reblow can warm is blown to 0.03 %, and the rest is named', () => {
    const finish = from(0.2, 1500);
    expect(finish.predC).toBeCloseTo(0.03, 6);
    expect(finish.stillOffCelsius).toBe(Math.round(finish.predT) - 1645);
  });

  test('nothing takes carbon under 0.03 %, and no coolant takes it under the grade', () => {
    fc.assert(
      fc.property(
        workablePlans,
        fc.oneof(between(0, 0.3, 3), between(0, 5, 2)),
        between(1200, 2200, 0),
        (heat, c, t) => {
          const { o2Volume, coolant, predC } = from(c, t, heat);
          const lowest = Math.max(0.03, Object.keys(coolant).length > 0 ? heat.grade.cMin : 0);
          expect(Math.min(o2Volume, ...Object.values(coolant))).toBeGreaterThanOrEqual(0);
          expect(predC).toBeGreaterThanOrEqual(Math.min(c, lowest) - 1e-6);
        },
      ),
    );
  });
});

describe('after the turndown', () => {
  const from = (gradeCode, c, t) =>
    finishBlow(forecastOn(planWith({ gradeCode }), 7000), { c, t }, conditions());

  test('a cold heat is reblown into its window, under the grade’s carbon, which is put back', () => {
    const { o2Volume, predC, predT, recarburiseKg } = from('S355J2', 0.09, 1612);
    expect([o2Volume, predT]).toEqual([expect.closeTo(410, -2), expect.closeTo(1642, 0)]);
    expect(recarburiseKg).toBeCloseTo((0.15 - predC) * 1475.6, -0.5);
  });

  test('on temperature but under the carbon is Tap, with the carbon to put back', () => {
    expect(from('S355J2', 0.05, 1640)).toMatchObject({
      verdict: 'tap',
      recarburiseKg: expect.closeTo(147.56, 6),
    });
  });

  test('a hot heat with no carbon to spare gets a coolant that brings no oxygen', () => {
    const { verdict, coolant, predC, predT } = from('DD11', 0.04, 1700);
    expect([verdict, Object.keys(coolant), predC, predT]).toEqual([
      'cool',
      ['rawDolomite'],
      0.04,
      expect.closeTo(1655, 0),
    ]);
  });
});
