import { advise } from '@/store/model/advice';
import { invalidFields } from '@/store/model/limits';
import { STANDARD_MATERIALS } from '@/store/model/materials';
import { typicalHeat } from '@/store/model/typical-heat';

import { BASE, conditions, forecastOn, gradeOf, planWith } from '../support/heats';

const on = (change, under, scrapCharged) =>
  advise(planWith(change), conditions(under), { scrapCharged });
const moves = ({ changes }) =>
  changes.map(({ field, from, to }) => `${field} ${to > from ? 'up' : 'down'}`);

describe('warnings, on each side of their thresholds', () => {
  const endingAt = (t, change = {}) => on(change, { bias: { c: 0, t: t - on(change).predT } });
  const limeFor = (basicity) => ({ dolomite: 0, lime: (basicity * 2.14 * 0.66) / 0.92 });

  test.each([
    ['overheating', endingAt(1685), endingAt(1686)],
    ['coldCharge', endingAt(1645), endingAt(1644)],
    ['overOxidation', on({ targetC: 0.03 }), on({ targetC: 0.029 })],
    [
      'overOxidation',
      on({ gradeCode: 'DD11', targetC: 0.04 }),
      on({ gradeCode: 'DD11', targetC: 0.039 }),
    ],
    ['carbonOffGrade', on({ targetC: 0.08 }), on({ targetC: 0.081 })],
    ['basicity', on(limeFor(2.796)), on(limeFor(2.79))],
    ['basicity', on(limeFor(4)), on(limeFor(4.01))],
    ['pReversion', endingAt(1670, limeFor(2.9)), endingAt(1671, limeFor(2.9))],
    ['pReversion', endingAt(1671, limeFor(3)), endingAt(1671, limeFor(2.99))],
    ['sulphur', on({ hmS: 0.0235 }), on({ hmS: 0.0236 })],
    ['sulphur', on({ gradeCode: 'DC04', hmS: 0.017 }), on({ gradeCode: 'DC04', hmS: 0.018 })],
    ['overload', on({ hmMass: 131.7, scrap: 28.3 }), on({ hmMass: 131.7, scrap: 28.4 })],
  ])('%s', (warning, quiet, raised) => {
    expect(quiet.warnings).not.toContain(warning);
    expect(raised.warnings).toContain(warning);
  });

  test('an overblow is over-oxidised whatever the bias, and the worst comes first', () => {
    const advice = advise(
      forecastOn(planWith({ scrap: 30, hmS: 0.05 }), 12000),
      conditions({ bias: { c: 0.03, t: 0 } }),
    );
    expect(advice.predC).toBe(0.05);
    expect(advice.warnings).toEqual([
      'overload',
      'overheating',
      'overOxidation',
      'phosphorus',
      'basicity',
      'sulphur',
    ]);
  });
});

describe('coolant', () => {
  test.each([
    ['scrap comes first', { scrap: 20 }, { capacity: 200 }, false, ['scrap up']],
    ['ore follows once the vessel is full', { scrap: 20 }, {}, false, ['scrap up', 'ore up']],
    ['a hot, overloaded heat keeps its scrap', { scrap: 30 }, {}, false, ['ore up']],
    ['a cold heat loses ore first', { ore: 4 }, {}, false, ['ore down']],
    ['and then scrap', { ore: 1, scrap: 45 }, {}, false, ['scrap down', 'ore down']],
    ['charged scrap is left alone', { scrap: 20 }, {}, true, ['ore up']],
  ])('%s', (_, change, under, scrapCharged, expected) => {
    expect(moves(on(change, under, scrapCharged).suggestions.coolant)).toEqual(expected);
  });

  test('a forecast is steered only out of a warning, and not while it lacks oxygen', () => {
    const forecast = (change, o2Volume = 7300) =>
      advise(forecastOn(planWith(change), o2Volume), conditions()).suggestions.coolant;
    expect(moves(forecast({ scrap: 20 }))).toEqual(['scrap up', 'ore up', 'o2Volume down']);
    expect(moves(forecast({ scrap: 50 }, 7700))[0]).toBe('scrap down');
    expect(forecast({ scrap: 32 }, 7400)).toBeNull();
    expect(forecast({ scrap: 50 }, 5000)).toBeNull();
  });

  test('a card says which warning it would raise', () => {
    const { lime, all } = on({ lime: 1, scrap: 40 }, { capacity: 200 }).suggestions;
    expect([lime.raises, all.raises]).toEqual([['coldCharge'], []]);
  });
});

test('lime rounds up to 0.1 t', () => {
  // 3.2 × 1.4124 t SiO₂ / 0.92 is 4.913 t.
  expect(on({ lime: 3, dolomite: 0 }).suggestions.lime.changes).toEqual([
    { field: 'lime', from: 3, to: 5, reason: 'basicity' },
  ]);
});

test.each([
  ['carbonFloor', { targetC: 0.035 }, { bias: { c: 0.03, t: 0 } }, false],
  ['mostOxygen', { hmMass: 400, scrap: 90, lime: 16 }, { capacity: 600 }, false],
  ['coolantFull', { hmMass: 160, scrap: 0, hmSi: 1.2, hmTemp: 1450 }, {}, false],
  ['oreFull', { scrap: 0, hmSi: 1.2 }, {}, true],
  ['noCoolantLeft', { limestone: 25 }, {}, false],
  ['noOreLeft', { scrap: 50 }, {}, true],
])('an unreachable target names its limit: %s', (limit, change, under, scrapCharged) => {
  expect(on(change, under, scrapCharged).shortfalls.map((each) => each.limit)).toEqual([limit]);
});

test.each([
  [1000, 'tooShort'],
  [20000, 'tooLong'],
])('%d Nm³ is noticed as %s, with what the grade needs', (o2Volume, kind) => {
  const neededNm3 = on({ targetC: 0.055 }).o2Volume;
  expect(advise(forecastOn(BASE, o2Volume), conditions()).oddBlow).toEqual({ kind, neededNm3 });
});

test.each([
  ['scrap', 63],
  ['dolomite', 45],
  ['coal', 45],
])('%s may be exactly %d t of a charge of 180', (field, most) => {
  const invalidAt = (tonnes) =>
    invalidFields({ hmMass: 117, scrap: 63, [field]: tonnes }, [field], STANDARD_MATERIALS);
  expect([invalidAt(most), invalidAt(most + 0.01)]).toEqual([[], [field]]);
});

test.each([70, 160, 350, 650])(
  'the first heat in a vessel of %d t raises no warning and no card',
  (capacity) => {
    const under = conditions({ capacity });
    const { warnings, suggestions } = advise(
      typicalHeat(gradeOf('S235JR'), STANDARD_MATERIALS, under),
      under,
    );
    expect([warnings, suggestions.all]).toEqual([[], null]);
  },
);
