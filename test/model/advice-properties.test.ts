import * as fc from 'fast-check';
import sum from 'lodash/sum';

import { simulate } from '@/dev/simulation';
import { fitCalibration } from '@/store/learning/fit-calibration';
import { runAtOnce } from '@/store/learning/steps';
import { observe } from '@/store/logbook/measurement';
import { advise } from '@/store/model/advice';
import { tonnesOf } from '@/store/model/charge';
import { invalidFields } from '@/store/model/limits';
import { predict } from '@/store/model/prediction';

import {
  applied,
  between,
  conditions,
  forecastOn,
  validPlans,
  workablePlans,
} from '../support/heats';

const log = simulate(60, new Date(0)).heats.map((heat) => observe(heat, heat.measurement));
const volumes = between(1000, 20000, 0);

describe.each([
  ['balance', 'plain'],
  ['linear', 'plain'],
  ['balance', 'calibrated'],
  ['linear', 'calibrated'],
])('%s, %s', (model, state) => {
  const calibration = state === 'plain' ? null : runAtOnce(fitCalibration(model, log));
  const situations = fc
    .record({
      bias: fc.record({ c: between(-0.03, 0.015, 4), t: between(-25, 25, 1) }),
      capacity: between(50, 350, 0),
    })
    .map((changes) => conditions({ model, calibration, ...changes }));
  const forAny = (...args) => fc.assert(fc.property(situations, ...args));
  const eitherMode = (plans) =>
    fc.oneof(
      plans,
      fc.tuple(plans, volumes).map(([plan, o2]) => forecastOn(plan, o2)),
    );

  test('a recipe’s oxygen forecasts the target', () => {
    forAny(workablePlans, (under, plan) => {
      const recipe = advise(plan, under);
      const forecast = advise(forecastOn(plan, recipe.o2Volume), under);
      expect(forecast.predC).toBeCloseTo(plan.targetC, 7);
      expect(forecast.predT).toBeCloseTo(recipe.predT, 7);
    });
  });

  test('following the advice lands within 5 °C, or on the nearest value that it named', () => {
    forAny(workablePlans, fc.boolean(), (under, plan, scrapCharged) => {
      const { suggestions, shortfalls } = advise(plan, under, { scrapCharged });
      const { predT } = predict(applied(plan, suggestions.all), under);
      const shortfall = shortfalls.find(({ quantity }) => quantity === 't');
      expect(Math.abs(predT - (shortfall?.nearest ?? plan.targetT))).toBeLessThanOrEqual(
        shortfall ? 0 : 5,
      );
    });
  });

  test('a temperature is called unreachable only with the coolant at its limit', () => {
    forAny(workablePlans, (under, plan) => {
      const { suggestions } = advise(plan, under);
      const {
        hmMass,
        additions: { scrap = 0, ore = 0 },
      } = applied(plan, suggestions.all);
      const atLimit = {
        coolantFull: ore > 0.05 * (hmMass + scrap) - 0.011,
        noCoolantLeft: scrap + ore === 0,
      };
      expect(suggestions.limit === null || atLimit[suggestions.limit]).toBe(true);
    });
  });

  test('advice stays valid, and never causes or worsens an overload', () => {
    forAny(eitherMode(validPlans), (under, plan) => {
      const { lime, coolant, all } = advise(plan, under).suggestions;
      for (const after of [lime, coolant, all].map((suggestion) => applied(plan, suggestion))) {
        expect(
          invalidFields(after.additions, Object.keys(after.additions), plan.materials),
        ).toEqual([]);
        expect(tonnesOf(after, 'scrap')).toBeLessThanOrEqual(
          Math.max(tonnesOf(plan, 'scrap'), under.plant.capacity - plan.hmMass + 1e-9),
        );
        expect(tonnesOf(after, 'ore')).toBeLessThanOrEqual(
          Math.max(tonnesOf(plan, 'ore'), 0.05 * (after.hmMass + tonnesOf(after, 'scrap')) + 1e-9),
        );
      }
    });
  });

  test('an applied card goes away', () => {
    forAny(
      eitherMode(workablePlans),
      fc.constantFrom('lime', 'coolant', 'all'),
      (under, plan, kind) => {
        const after = applied(plan, advise(plan, under).suggestions[kind]);
        expect(advise(after, under).suggestions[kind]).toBeNull();
      },
    );
  });

  test('following the advice holds a forecast’s carbon', () => {
    forAny(workablePlans, (under, recipe) => {
      const plan = forecastOn(recipe, Math.round(predict(recipe, under).o2Volume));
      const { predC, suggestions } = advise(plan, under);
      expect(Math.abs(predict(applied(plan, suggestions.all), under).predC - predC)).toBeLessThan(
        0.0015,
      );
    });
  });

  test('more oxygen never raises carbon', () => {
    forAny(validPlans, volumes, volumes, (under, plan, a, b) => {
      const carbonAt = (o2Volume) => predict(forecastOn(plan, o2Volume), under).predC;
      expect(carbonAt(Math.max(a, b))).toBeLessThanOrEqual(carbonAt(Math.min(a, b)));
    });
  });

  test('no valid input gives NaN or a negative mass, and the terms add up', () => {
    forAny(eitherMode(validPlans), (under, plan) => {
      const advice = advise(plan, under);
      for (const figure of ['o2Volume', 'basicity', 'blowTimeMin', 'slagMass', 'steelYield']) {
        expect(advice[figure]).toBeGreaterThanOrEqual(0);
      }
      expect(advice.predC).toBeGreaterThanOrEqual(0.02);
      expect(advice.predC).toBeLessThanOrEqual(plan.hmC);
      expect(sum(Object.values(advice.terms.oxygen))).toBeCloseTo(advice.o2Volume, 4);
      expect(plan.hmTemp + sum(Object.values(advice.terms.heat)) + under.bias.t).toBeCloseTo(
        advice.predT,
        4,
      );
    });
  });
});
