import { advise } from '@/store/model/advice';

import { conditions, forecastOn, planWith } from '../support/heats';

const TYPED = { hmMass: 150, scrap: 30, lime: 8, dolomite: 2, ore: 1, targetC: 0.1 };
const HEAT = planWith(TYPED);
const shop = (plan) => advise(plan, conditions({ model: 'linear' }));

test('the shop formula, worked by hand', () => {
  const advice = shop(HEAT);
  const demand = 10 * (0.933 * 4.4 + 0.8 * 0.5 + 0.204 * 0.3 + 0.903 * 0.08) * 150;
  expect(advice.steelYield).toBeCloseTo(165.9, 9);
  expect(advice.o2Volume).toBeCloseTo(demand / 0.9 + 3.5 * 165.9, 5);
  expect(advice.predT).toBeCloseTo(
    1340 + 180 + 190 + 396 - (9.5 * 100) / 6 - ((35 + 96 + 20) * 160) / 180,
    6,
  );
  expect(advice.basicity).toBeCloseTo((7.36 + 1.16) / 1.605, 9);
  expect(advice.blowTimeMin).toBeCloseTo(advice.o2Volume / 600, 9);
  // 10 t of flux, 1.604 t SiO₂, 0.581 t MnO, 0.275 t P₂O₅, and 3.722 t FeO from 580.65 Nm³.
  expect(advice.slagMass).toBeCloseTo(16.182, 2);
});

test('carbon stops at its floor, and so does the heat from it', () => {
  const [long, longer] = [9000, 20000].map((o2Volume) => shop(forecastOn(HEAT, o2Volume)));
  expect([long.predC, longer.predC]).toEqual([0.02, 0.02]);
  expect(longer.predT).toBe(long.predT);
});

test('raw stone counts toward basicity but has no heat term', () => {
  const withStone = shop(planWith({ ...TYPED, limestone: 2, rawDolomite: 1, coal: 1 }));
  expect(withStone.predT).toBe(shop(HEAT).predT);
  expect(withStone.basicity - shop(HEAT).basicity).toBeCloseTo(1.36 / 1.605, 9);
});
