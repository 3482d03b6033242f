import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { byField } from '@/store/model/by-field';
import { idsOf } from '@/store/model/materials';
import { within } from '@/store/model/range';
import { STANDARD_ALLOYS } from '@/store/model/tap/alloys';
import { ladleAnalysis, responseOf, STARTING_RECOVERIES } from '@/store/model/tap/ladle';
import { alloyMix } from '@/store/model/tap/mix';

const STEEL = { gradeCode: '', steelTonnes: 100, analysis: { c: 0.08, mn: 0.1, p: 0.01 } };
const mixOf = (aims, changes = {}) =>
  alloyMix({
    steel: STEEL,
    aims,
    alloys: STANDARD_ALLOYS,
    recoveries: STARTING_RECOVERIES,
    ...changes,
  });
const only = (...ids) => STANDARD_ALLOYS.filter(({ id }) => ids.includes(id));
const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);

// 0.63 % of 100 t is 630 kg, which at 70 % and 90 % recovery takes 1000 kg.
test('a tonne of FeMn brings its manganese, its carbon and all its phosphorus', () => {
  const { weights, ladle } = mixOf({ mn: { aim: 0.73 } }, { alloys: only('feMn') });
  expect(weights).toEqual({ feMn: 1000 });
  expect(ladle).toMatchObject({
    c: expect.closeTo(0.08 + 0.07 * 0.92, 6),
    p: expect.closeTo(0.012, 6),
  });
});

test('price, stock, a limit and a typed weight each change the choice', () => {
  const aims = { mn: { aim: 0.73 } };
  const [high, medium] = only('feMn', 'feMnMediumC');
  const priced = [
    { ...high, price: 900 },
    { ...medium, price: 1500 },
  ];
  const used = (...given) => Object.keys(mixOf(...given).weights);
  expect(used(aims, { alloys: [high, medium] })).toEqual(['feMnMediumC']);
  expect(used(aims, { alloys: priced })).toEqual(['feMn']);
  expect(used(aims, { alloys: [high, { ...medium, outOfStock: true }] })).toEqual(['feMn']);
  expect(used({ ...aims, c: { max: 0.12 } }, { alloys: priced })).toEqual(['feMn', 'feMnMediumC']);
  expect(mixOf(aims, { alloys: priced, fixed: { feMn: 240 } }).weights).toEqual({
    feMn: 240,
    feMnMediumC: 700,
  });
});

test('a grade that no mix meets names the element, and still gets the rest', () => {
  const { misses, ladle } = mixOf({
    c: { max: 0.05 },
    mn: { min: 0.4, aim: 0.5 },
    nb: { min: 0.02 },
  });
  expect(misses).toEqual(['c', 'nb']);
  expect(ladle.mn).toBeCloseTo(0.5, 2);
  expect(ladle.c).toBeLessThan(0.09);
});

/** The aims are what some mix gives, so there is always one that meets them. */
const feasible = (count) =>
  fc
    .record({
      alloys: fc.shuffledSubarray(STANDARD_ALLOYS, { minLength: count, maxLength: count }),
      prices: fc.array(between(300, 3000), { minLength: count, maxLength: count }),
      kilograms: fc.array(between(0, 600), { minLength: count, maxLength: count }),
      c: between(0.02, 0.3),
      steelTonnes: between(100, 350),
    })
    .map(({ prices, kilograms, c, steelTonnes, ...given }) => {
      const alloys = given.alloys.map((alloy, i) => ({ ...alloy, price: prices[i] }));
      const steel = { ...STEEL, steelTonnes, analysis: { ...STEEL.analysis, c } };
      const ladle = ladleAnalysis(
        steel,
        alloys,
        byField(idsOf(alloys), (_, i) => kilograms[i]),
        STARTING_RECOVERIES,
      );
      const aims = mapValues(ladle, (pct) => ({
        min: 0.7 * pct,
        aim: 0.85 * pct,
        max: pct + 0.02,
      }));
      return { steel, alloys, aims, recoveries: STARTING_RECOVERIES };
    });

/** [%] What rounding every weight to the kilogram can move. */
const ROUNDING = 0.001;

test('no weight is negative, and a feasible mix meets every aim and limit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }).chain(feasible), (request) => {
      const { weights, ladle, misses } = alloyMix(request);
      expect(misses).toEqual([]);
      expect(Object.values(weights).every((kg) => kg > 0)).toBe(true);
      for (const [element, { aim, max }] of Object.entries(request.aims)) {
        expect(ladle[element]).toBeGreaterThan(aim - ROUNDING);
        expect(ladle[element]).toBeLessThan(max + ROUNDING);
      }
    }),
    { numRuns: 300 },
  );
});

test('no mix found by brute force is cheaper', () => {
  const steps = Array.from({ length: 15 }, (_, i) => 50 * i);
  const grid = steps.flatMap((a) => steps.flatMap((b) => steps.map((c) => [a, b, c])));
  let compared = 0;
  fc.assert(
    fc.property(feasible(3), (request) => {
      const { steel, alloys, aims, recoveries } = request;
      const costOf = (weights) => sumBy(alloys, ({ id, price }) => price * (weights[id] ?? 0));
      const responses = Object.entries(aims).map(([element, { aim, max }]) => ({
        min: aim || -Infinity,
        max,
        ...responseOf(element, steel, recoveries),
      }));
      const rivals = grid
        .map((kilograms) => byField(idsOf(alloys), (_, i) => kilograms[i]))
        .filter((weights) =>
          responses.every((response) => within(response.contentWith(alloys, weights), response)),
        );
      compared += rivals.length;
      expect(costOf(alloyMix(request).weights)).toBeLessThanOrEqual(
        Math.min(...rivals.map(costOf)) + sumBy(alloys, 'price') / 2,
      );
    }),
    { numRuns: 30 },
  );
  expect(compared).toBeGreaterThan(100);
});
