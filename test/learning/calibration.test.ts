import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import mean from 'lodash/mean';

import { seededRandom } from '@/dev/random';
import { simulate } from '@/dev/simulation';
import { NO_BIAS } from '@/store/learning/bias';
import { summarise } from '@/store/learning/calibration-summary';
import { typicalCharge } from '@/store/learning/effects';
import { fitCalibration } from '@/store/learning/fit-calibration';
import { learn } from '@/store/learning/learn';
import { runAtOnce } from '@/store/learning/steps';
import { calibrationSchema } from '@/store/logbook/fields';
import { choiceOf, conditionsOf } from '@/store/logbook/header';
import { observe } from '@/store/logbook/measurement';
import { assessPlan } from '@/store/logbook/new-heat';
import { fieldOf, withField } from '@/store/model/charge';
import { predict } from '@/store/model/prediction';

import { BASE, conditions, forecastOn, planWith } from '../support/heats';

const run = (count, converter) => simulate(count, new Date(0), converter);
const logOf = ({ heats }) => heats.map((heat) => observe(heat, heat.measurement));

describe.each([
  { seed: 1, offsetCelsius: 80, oxygenFactor: 1.06 },
  { seed: 2, offsetCelsius: -80, oxygenFactor: 1.06 },
  { seed: 3, offsetCelsius: 80, oxygenFactor: 0.94 },
  { seed: 4, offsetCelsius: -80, oxygenFactor: 0.94 },
])(
  'an operator follows the advice on a plant off by $offsetCelsius °C and × $oxygenFactor',
  (converter) => {
    const { heats, ends, header } = run(150, { ...converter, typoEvery: 13 });
    const misses = ends.map((end, i) => ({
      c: end.c - heats[i].targetC,
      t: end.t - heats[i].targetT,
    }));

    test('by heat 30 it is on target, and every ten heats after that stay there', () => {
      expect(Math.abs(misses[0].c)).toBeGreaterThan(0.03);
      for (const ten of chunk(misses.slice(20), 10)) {
        expect(Math.abs(mean(ten.map(({ t }) => t)))).toBeLessThan(12);
        expect(Math.abs(mean(ten.map(({ c }) => c)))).toBeLessThan(0.015);
      }
    });

    test('it does not oscillate: the scatter stays near the plant’s own 7 °C', () => {
      expect(Math.sqrt(mean(misses.slice(30).map(({ t }) => t ** 2)))).toBeLessThan(10);
    });

    test('what was learned is the hidden offset', () => {
      const { oxygenFactor, shiftCelsius } = summarise(
        'balance',
        choiceOf(header).calibration,
        typicalCharge(heats),
      );
      expect(Math.abs(oxygenFactor - converter.oxygenFactor)).toBeLessThan(0.01);
      expect(Math.abs(shiftCelsius - converter.offsetCelsius)).toBeLessThan(12);
    });
  },
);

test.each([1, 2, 3, 4, 5, 6])(
  'a plant that matches the model is never offered calibration (seed %d)',
  (seed) => {
    expect(
      choiceOf(
        run(60, { seed, offsetCelsius: 0, oxygenFactor: 1, driftCelsius: 0, typoEvery: 13 }).header,
      ).calibration,
    ).toBeNull();
  },
);

test('the offer comes at five heats, not four, with the error before and after', () => {
  const log = logOf(run(5, { offsetCelsius: -90, oxygenFactor: 1, calibrate: false }));
  const weigh = (heats) => runAtOnce(learn({ model: 'balance', alpha: 0.3 }, heats)).offer;
  expect(weigh(log.slice(0, 4))).toBeNull();
  expect(weigh(log).before.t).toBeGreaterThan(75);
  expect(weigh(log).after.t).toBeLessThan(15);
});

test.each(['balance', 'linear'])('five identical heats calibrate %s onto themselves', (model) => {
  const heat = { ...BASE, grade: '', o2Volume: 7800, c: 0.08, t: 1640 };
  const calibration = calibrationSchema.parse(
    runAtOnce(fitCalibration(model, Array(5).fill(heat))),
  );
  const { predC, predT } = predict(forecastOn(BASE, 7800), conditions({ model, calibration }));
  expect([predC, predT]).toEqual([expect.closeTo(0.08, 3), expect.closeTo(1640, 1)]);
});

describe.each(['balance', 'linear'])(
  '%s, fitted to a log in which operators hid every slope',
  (model) => {
    const { normal } = seededRandom(7);
    const typical = planWith({ ore: 1.5, limestone: 1.5, rawDolomite: 1.5 });
    const scatter = {
      hmMass: 3,
      hmTemp: 25,
      hmC: 0.15,
      hmSi: 0.1,
      scrap: 4,
      lime: 1,
      dolomite: 0.5,
      ore: 0.5,
      limestone: 0.5,
      rawDolomite: 0.5,
    };
    const log = Array.from({ length: 300 }, () => ({
      ...planWith(mapValues(scatter, (by, field) => normal(fieldOf(typical, field), by))),
      ...{ grade: '', o2Volume: normal(7300, 50), c: normal(0.06, 0.005), t: normal(1660, 4) },
    }));
    const calibration = runAtOnce(fitCalibration(model, log));

    function kept(field, step, { mode = 'recipe', figure = 'predT', plan = typical } = {}) {
      const [fitted, physical] = [calibration, null].map((fit) => {
        const under = conditions({ model, calibration: fit });
        const start = mode === 'recipe' ? plan : forecastOn(plan, predict(plan, under).o2Volume);
        return (
          predict(
            field === 'targetC'
              ? { ...start, targetC: start.targetC + step }
              : withField(start, field, fieldOf(start, field) + step),
            under,
          )[figure] - predict(start, under)[figure]
        );
      });
      return fitted / physical;
    }

    const coolants = [
      'scrap',
      'ore',
      'lime',
      'dolomite',
      ...(model === 'balance' ? ['limestone', 'rawDolomite'] : []),
    ];
    describe.each(['recipe', 'forecast'])('in a %s', (mode) => {
      test.each(coolants)('%s keeps 50–150 % of its cooling', (field) => {
        expect(Math.abs(kept(field, 0.5, { mode }) - 1)).toBeLessThanOrEqual(0.5);
      });

      test('hotter or richer metal never reads colder', () => {
        expect(kept('hmTemp', 10, { mode })).toBeGreaterThan(0);
        expect(kept('hmSi', 0.1, { mode })).toBeGreaterThan(0);
      });
    });

    test('a point of carbon keeps its oxygen', () => {
      expect(Math.abs(kept('targetC', -0.01, { figure: 'o2Volume' }) - 1)).toBeLessThan(0.5);
    });

    test('beyond the log’s range physics alone acts', () => {
      expect(kept('hmTemp', 10, { plan: { ...typical, hmTemp: 1430 } })).toBeCloseTo(1, 6);
    });
  },
);

test('even an absurd log leaves a point of carbon 50–150 % of its oxygen', () => {
  for (const o2Volume of [1000, 20000]) {
    const calibration = runAtOnce(
      fitCalibration('balance', Array(9).fill({ ...BASE, o2Volume, c: 0.06, t: 1650 })),
    );
    expect(Math.abs(summarise('balance', calibration, BASE).oxygenFactor - 1)).toBeLessThanOrEqual(
      0.5,
    );
  }
});

test('an oxygen error that the carbon floor hides is a clear gain', () => {
  const { normal } = seededRandom(3);
  const { predT } = predict(forecastOn(BASE, 8400), conditions());
  const log = Array.from({ length: 30 }, () => ({
    ...BASE,
    gradeName: '',
    imported: true,
    o2Volume: normal(8400, 30),
    c: 0.03,
    t: normal(predT, 5),
  }));
  const { before, after, clearGain } = runAtOnce(
    learn({ model: 'balance', alpha: 0.3 }, log),
  ).offer;
  expect([before.c, clearGain]).toEqual([0.01, true]);
  expect(before.oxygenNm3).toBeGreaterThan(10 * after.oxygenNm3);
});

test('imported heats are credited with no bias', () => {
  const log = logOf(
    run(20, { offsetCelsius: 20, oxygenFactor: 1, driftCelsius: 0, calibrate: false }),
  );
  const before = (imported) =>
    runAtOnce(
      learn(
        { model: 'balance', alpha: 0.3 },
        log.map((heat) => ({ ...heat, imported })),
      ),
    ).offer.before.t;
  expect([before(false) < 10, before(true) > 15]).toEqual([true, true]);
});

describe('what earlier heats say of a prediction', () => {
  const plant = run(120);
  const learned = runAtOnce(learn(plant.header.settings, logOf(plant)));
  const outlookOf = (changes) =>
    assessPlan(
      planWith({ hmMass: 127, lime: 4, ...changes }),
      conditionsOf(plant.header, NO_BIAS),
      learned,
    ).outlook;

  test('the range stands around the prediction, also for a grade that the plant has never made', () => {
    const { range, opinion } = outlookOf({ gradeCode: 'C45', targetC: 0.4 });
    expect([range.c.min < 0.4, range.c.max > 0.4, opinion.unlike]).toEqual([true, true, true]);
    expect(outlookOf({})).toMatchObject({ farFrom: null, opinion: { unlike: false } });
  });

  test('a prediction far from any heat questions the weights', () => {
    expect(outlookOf({ scrap: 50 })).toMatchObject({
      farFrom: { min: expect.any(Number) },
      opinion: { unlike: true },
    });
  });
});
