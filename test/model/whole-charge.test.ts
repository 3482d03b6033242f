import * as fc from 'fast-check';

import { seededRandom } from '@/dev/random';
import { fitChemistry } from '@/store/learning/fit-chemistry';
import { runAtOnce } from '@/store/learning/steps';
import { advise } from '@/store/model/advice';
import { fieldOf, withField } from '@/store/model/charge';
import { endPhosphorusPct, NO_CHEMISTRY, phosphorusPartition } from '@/store/model/residuals';

import {
  applied,
  between,
  conditions,
  plansOfAnyPlant,
  planWith,
  workablePlans,
} from '../support/heats';

const on = (change, under = {}, wishes = {}) => advise(planWith(change), conditions(under), wishes);
const changed = ({ changes }) =>
  Object.fromEntries(changes.map(({ field, reason }) => [field, reason]));

test('the partition’s known answer', () => {
  expect(phosphorusPartition({ cao: 47.8, mgo: 11, p2o5: 4, mno: 1, fe: 13.99 }, 1650)).toBeCloseTo(
    179.7,
    0,
  );
});

test.each([0.2, 0.3, 0.6])('at %d % carbon the slag holds 8–15 % iron', (targetC) => {
  expect(Math.abs(on({ targetC }).terms.slag.fe - 11.5)).toBeLessThan(3.5);
});

describe('the flux card', () => {
  const RICH_IN_P = {
    gradeCode: 'DC04',
    targetC: 0.035,
    targetT: 1665,
    hmSi: 0.15,
    hmP: 0.15,
    lime: 1.5,
    dolomite: 0,
  };

  test('gives the lime that phosphorus needs, which raises no basicity warning', () => {
    const { warnings, endP, suggestions } = on(RICH_IN_P);
    expect([warnings.includes('phosphorus'), endP > 0.06, changed(suggestions.lime)]).toEqual([
      true,
      true,
      { lime: 'phosphorus' },
    ]);
    const after = advise(suggestions.all.plan, conditions());
    expect([after.endP <= 0.015, after.basicity > 4, after.warnings]).toEqual([
      true,
      true,
      ['sulphur'],
    ]);
  });

  test('takes out lime that was carried over to a heat of little silicon', () => {
    expect(on({ hmSi: 0.25, hmP: 0.04, lime: 5, dolomite: 0 }).suggestions.lime.changes).toEqual([
      { field: 'lime', from: 5, to: 2.5, reason: 'tooBasic' },
    ]);
  });

  test('meets an MgO aim with dolomite', () => {
    const under = conditions({ mgOAim: 9 });
    const { terms, basicity } = advise(
      on({ dolomite: 0 }, { mgOAim: 9 }).suggestions.all.plan,
      under,
    );
    expect([terms.slag.mgo, basicity]).toEqual([expect.closeTo(9, 0), expect.closeTo(3.24, 1)]);
  });

  test.each([
    ['slopping', { hmSi: 1.5 }],
    ['phosphorus', { gradeCode: 'DC04', hmSi: 0.1, hmP: 0.2, targetC: 0.4, targetT: 2150 }],
    [null, {}],
  ])('names %s as what the slag cannot do', (limit, change) => {
    expect(on(change).slagLimit).toBe(limit);
  });
});

test('a cold heat whose scrap is charged gets fuel, with its lime and oxygen', () => {
  const cold = { scrap: 40, lime: 4.1 };
  expect(on(cold, {}, { scrapCharged: true }).shortfalls).toMatchObject([{ limit: 'noOreLeft' }]);
  const {
    shortfalls,
    o2Volume,
    suggestions: { coolant },
  } = on(cold, { fuel: 'fuelFeSi' }, { scrapCharged: true });
  expect([shortfalls, changed(coolant)]).toEqual([[], { lime: 'basicity', fuelFeSi: 'tooCold' }]);
  expect((coolant.after.o2Volume - o2Volume) / coolant.plan.additions.fuelFeSi / 1000).toBeCloseTo(
    0.75,
    0.6,
  );
});

test.each([
  ['sinter', 2.5, 4],
  ['millScale', 2.5, 4],
  ['dri', 1.1, 1.5],
  ['pigIron', 0, 0.7],
  ['magnesite', 1, 1.6],
])('%s cools %d to %d times as much as scrap', (id, least, most) => {
  const ratio = (on({ [id]: 1 }).predT - on({}).predT) / (on({ scrap: 29 }).predT - on({}).predT);
  expect([ratio > least, ratio < most]).toEqual([true, true]);
});

test('an order too large for the vessel is cut down to it, and that is said', () => {
  const { shortfalls, suggestions } = on({}, {}, { tapWeight: 170 });
  expect(shortfalls).toMatchObject([{ limit: 'vessel', nearest: expect.closeTo(147.7, 0) }]);
  expect(suggestions.order.raises).toEqual([]);
});

describe('over random plants and materials', () => {
  const { normal } = seededRandom(5);
  const log = Array.from({ length: 60 }, () => ({
    ...planWith({ lime: normal(5.5, 1), hmP: normal(0.08, 0.01), hmS: normal(0.03, 0.005) }),
    ...{
      gradeName: '',
      o2Volume: 7500,
      c: 0.06,
      t: 1660,
      p: normal(0.012, 0.001),
      s: normal(0.016, 0.001),
    },
  }));
  const learned = runAtOnce(fitChemistry(log));
  const plants = fc
    .record({
      capacity: fc.constant(340),
      chemistry: fc.constantFrom(NO_CHEMISTRY, learned),
      coolant: fc.constantFrom('ore', 'sinter', 'millScale', 'dri'),
      fuel: fc.constantFrom(null, 'fuelFeSi', 'coal'),
      mgOAim: fc.option(between(6, 10, 0)),
      extraSilica: between(0, 6, 0),
    })
    .map(conditions);

  test('following the advice lands on target, leaves no card and raises no new warning', () => {
    const wishes = fc.record({
      scrapCharged: fc.boolean(),
      tapWeight: fc.option(between(90, 250, 0), { nil: undefined }),
    });
    fc.assert(
      fc.property(plants, plansOfAnyPlant, wishes, (under, plan, { scrapCharged, tapWeight }) => {
        const { suggestions, shortfalls, slagLimit, warnings } = advise(plan, under, {
          scrapCharged,
          tapWeight,
        });
        const after = advise(applied(plan, suggestions.order ?? suggestions.all), under, {
          scrapCharged,
        });
        fc.pre(shortfalls.length === 0 && slagLimit !== 'phosphorus');
        expect(Math.abs(after.predT - plan.targetT)).toBeLessThanOrEqual(3);
        expect(after.steelYield).toBeCloseTo(tapWeight ?? after.steelYield, 0.3);
        expect(after.suggestions.all).toBeNull();
        // Without any lime, other fluxes alone may be over the range; the card then says so.
        const raised = after.warnings.filter(
          (each) => each !== 'basicity' || after.lime.tonnes > 0,
        );
        expect(warnings).toEqual(expect.arrayContaining(raised));
      }),
    );
  });

  test('phosphorus rises with temperature and input, and falls with lime', () => {
    fc.assert(
      fc.property(plants, workablePlans, ({ chemistry }, plan) => {
        const at = (t, field = 'lime', step = 0) =>
          endPhosphorusPct(
            withField({ ...plan, hmP: plan.hmP + 0.01 }, field, fieldOf(plan, field) + step),
            { c: plan.targetC, t },
            chemistry,
          );
        expect(Math.min(at(1660), at(1650, 'hmP', 0.02))).toBeGreaterThan(at(1650));
        expect(at(1650, 'lime', 0.5)).toBeLessThan(at(1650));
      }),
    );
  });

  test('from 30 values on, sulphur is what the plant really ends at', () => {
    const endS = (heats) =>
      on({ hmS: 0.03 }, { chemistry: runAtOnce(fitChemistry(log.slice(0, heats))) }).endS;
    expect([endS(29), endS(30)]).toEqual([0.0255, expect.closeTo(0.016, 3)]);
  });
});
