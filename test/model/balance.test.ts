import * as fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { balance } from '@/store/model/balance/balance';
import * as assumed from '@/store/model/balance/constants';
import { contentsOf, massBalance } from '@/store/model/balance/mass-balance';
import { fieldOf } from '@/store/model/charge';
import { predict } from '@/store/model/prediction';
import { FE2O3_SHARE } from '@/store/model/slag';

import { BASE, between, conditions, plansOfAnyPlant, planWith, validPlans } from '../support/heats';

const recipe = (change = {}) => predict(planWith(change), conditions());

function expectBetween(value, [low, high]) {
  expect(value).toBeGreaterThanOrEqual(low);
  expect(value).toBeLessThanOrEqual(high);
}

test('the base heat needs a real blow and ends at a real temperature', () => {
  expectBetween(recipe().o2Volume, [7000, 8100]);
  expectBetween(recipe().predT, [1660, 1770]);
});

test.each([
  ['scrap', 1, [-12, -6]],
  ['ore', 1, [-45, -27]],
  ['lime', 1, [-20, -10]],
  ['dolomite', 1, [-20, -10]],
  ['limestone', 1, [-32, -20]],
  ['rawDolomite', 1, [-32, -20]],
  ['hmSi', 0.1, [20, 32]],
  ['hmTemp', 10, [6.5, 9.5]],
])('%s up by %d moves the temperature by %j °C', (field, step, range) => {
  expectBetween(recipe({ [field]: fieldOf(BASE, field) + step }).predT - recipe().predT, range);
});

test('a tonne of ore saves 150–220 Nm³', () => {
  expectBetween(recipe().o2Volume - recipe({ ore: 1 }).o2Volume, [150, 220]);
});

test('a point of carbon costs 12–25 Nm³ at 0.40 %, and 3–20 times that at 0.05 %', () => {
  const pointFrom = (targetC) =>
    recipe({ targetC: targetC - 0.01 }).o2Volume - recipe({ targetC }).o2Volume;
  expectBetween(pointFrom(0.4), [12, 25]);
  expectBetween(pointFrom(0.05) / pointFrom(0.4), [3, 20]);
});

const forAnyBlow = (check) =>
  fc.assert(
    fc.property(
      fc.oneof(validPlans, plansOfAnyPlant),
      between(1000, 20000, 0),
      (charge, o2Volume) => {
        const contents = contentsOf(charge);
        check({
          charge,
          lance: (o2Volume * 31.998) / 22414,
          contents,
          out: massBalance(contents, o2Volume),
          blow: balance(charge)(o2Volume),
        });
      },
    ),
  );

/** [t] Of one component, in all additions. */
const added = ({ materials, additions }, component, wanted = (_) => true) =>
  sumBy(
    materials.filter(wanted),
    ({ id, analysis }) => ((additions[id] ?? 0) * (analysis[component] ?? 0)) / 100,
  );

test('mass, carbon, iron and oxygen are conserved', () => {
  forAnyBlow(({ charge: c, lance, contents: { dust, gangue }, out, blow }) => {
    const { burnt, ...masses } = out;
    expect(Math.min(...Object.values(burnt), ...Object.values(masses))).toBeGreaterThanOrEqual(0);

    const solids = c.hmMass + sum(Object.values(c.additions));
    expect(out.steel + out.slag + gangue + out.offGas + dust).toBeCloseTo(solids + lance, 6);

    const carbonLeft = (out.steel * blow.carbonPct) / 100;
    expect(carbonLeft + out.carbonBurnt).toBeCloseTo((c.hmMass * c.hmC) / 100 + added(c, 'c'), 6);

    const metalIn =
      c.hmMass * (1 - c.hmC / 100) +
      sumBy(['fe', 'oxideFe', 'si', 'mn', 'p'], (part) => added(c, part));
    const metalLeft = out.steel - carbonLeft;
    expect(metalLeft + sum(Object.values(burnt)) + out.ironBurnt + dust).toBeCloseTo(metalIn, 6);

    const atoms =
      ((1 + assumed.CO2_SHARE) * out.carbonBurnt) / 12.011 +
      (2 * burnt.si) / 28.085 +
      burnt.mn / 54.938 +
      (2.5 * burnt.p) / 30.974 +
      ((1 + FE2O3_SHARE / 2) * out.ironBurnt) / 55.845;
    expect(15.999 * atoms + out.unusedOxygen).toBeCloseTo(lance + added(c, 'oxideO'), 6);
  });
});

test('energy is conserved', () => {
  forAnyBlow(({ charge: c, contents, out, blow: { celsius: t } }) => {
    const [co2, fe2o3] = [assumed.CO2_SHARE, FE2O3_SHARE];
    const heatIn =
      c.hmMass * (1221 + 0.837 * (c.hmTemp - 1340)) +
      out.carbonBurnt * (11640 * (1 - co2) + 34830 * co2) +
      out.burnt.si * (29200 + 2.1393 * 1620) +
      out.burnt.mn * 6590 +
      out.burnt.p * (18950 + 2.2913 * 4880) +
      out.ironBurnt * (4250 * (1 - fe2o3) + 6460 * fe2o3);
    const heatOut =
      out.steel * (1426 + 0.837 * (t - 1650)) +
      (out.slag + contents.gangue) * (1.247 * (t - 25) + 209) +
      out.offGas * 1620 +
      contents.dust * (1426 - 0.837 * 200) +
      ((added(c, 'oxideO') * 111.69) / 47.997) * 6460 +
      added(c, 'co2') * 4040 +
      added(c, 'c', ({ analysis }) => !analysis.fe) * 2440;
    expect(heatOut / heatIn).toBeCloseTo(1 - assumed.HEAT_LOSS_SHARE, 5);
  });
});
