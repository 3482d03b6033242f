import { hitRate, isHit } from '@/store/learning/accuracy';
import { biasFrom, isOutlier, latestInMemory } from '@/store/learning/bias';
import { errorOf } from '@/store/learning/observation';
import { trackRecord } from '@/store/learning/track-record';

const lessons = (...errors) => errors.map(([c, t]) => ({ error: { c, t } }));

test('the bias folds from zero, in order', () => {
  expect(biasFrom(lessons([0.02, 10]), 0.3)).toEqual({ c: 0.006, t: 3 });
  expect(biasFrom(lessons([0.02, 10], [-0.01, 20]), 0.3)).toEqual({ c: 0.0012, t: 8.1 });
});

test('it is clamped at each step, not at the end', () => {
  expect(biasFrom(lessons([-0.1, 60], [-0.1, 60]), 0.5)).toEqual({ c: -0.03, t: 25 });
  expect(biasFrom(lessons([-0.1, 60], [-0.1, 60], [0, 0]), 0.5)).toEqual({ c: -0.015, t: 12.5 });
});

test('the memory is the last ten that are no outliers', () => {
  const all = lessons(...Array.from({ length: 12 }, (_, i) => [0, i]), [0, 61]);
  expect(latestInMemory(all, ({ error }) => error).memory.map(({ error }) => error.t)).toEqual([
    2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
  ]);
});

// In floating point 0.14 − 0.125 is above 0.015, and 0.4 − 0.3 is above 0.1.
test.each([
  [{ c: 0.14, t: 1662 }, 0.125, { hit: true, outlier: false }],
  [{ c: 0.11, t: 1638 }, 0.125, { hit: true, outlier: false }],
  [{ c: 0.141, t: 1650 }, 0.125, { hit: false, outlier: false }],
  [{ c: 0.125, t: 1662.1 }, 0.125, { hit: false, outlier: false }],
  [{ c: 0.4, t: 1590 }, 0.3, { hit: false, outlier: false }],
  [{ c: 0.401, t: 1650 }, 0.3, { hit: false, outlier: true }],
  [{ c: 0.3, t: 1710.1 }, 0.3, { hit: false, outlier: true }],
])('%j against %d % and 1650 °C is %j', (measured, c, expected) => {
  const error = errorOf(measured, { c, t: 1650 });
  expect({ hit: isHit(error), outlier: isOutlier(error) }).toEqual(expected);
});

test('a hit rate takes three heats', () => {
  const [hit, miss] = [
    { c: 0, t: 0 },
    { c: 0, t: 13 },
  ];
  expect(hitRate([hit, miss])).toBeNull();
  expect(hitRate([hit, miss, hit])).toBe(2 / 3);
});

test('the track record scores all three on the same heats, the median from earlier ones only', () => {
  const at = (t) => ({ c: 0.1, t });
  const calls = [1600, 1620, 1640, 1660, 1680].map((t, i) => ({
    measured: at(t),
    model: at(t - 20),
    history: i > 1 ? at(t + 5) : null,
  }));
  const { heats, scores } = trackRecord(calls, 50);
  expect(heats).toBe(3);
  expect(scores.map(({ predictor, error, hitRate: rate }) => [predictor, error.t, rate])).toEqual([
    ['model', 20, 0],
    ['history', 5, 1],
    ['median', 40, 0],
  ]);
});
