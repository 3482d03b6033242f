import { followDrift } from '@/store/learning/drift';
import { fitLinear } from '@/store/learning/regression';
import { runAtOnce } from '@/store/learning/steps';
import { solve } from '@/store/model/solve';

describe('the solver', () => {
  test.each([
    ['x² = 2', (x) => x * x - 2, 0, 2, Math.SQRT2],
    ['cos x = x, from the far end', (x) => Math.cos(x) - x, 3, 0, 0.7390851332151607],
    ['eˣ = 1000', (x) => Math.exp(x) - 1000, -20, 20, Math.log(1000)],
  ])('finds %s', (_, f, from, to, root) => {
    expect(solve(f, from, to, 1e-12)).toBeCloseTo(root, 10);
  });

  test('gives the nearer end where there is no root', () => {
    expect([solve((x) => x + 1, 0, 5, 1e-9), solve((x) => x - 9, 0, 5, 1e-9)]).toEqual([0, 5]);
  });
});

describe('the regression', () => {
  const FREE = { min: -Infinity, max: Infinity, spread: 1e4 };
  const fit = (rows, values, priors, leastNoise) =>
    runAtOnce(fitLinear({ rows, values, priors, leastNoise, weights: rows.map(() => 1) }));
  const near = (constant, ...slopes) => ({
    constant: expect.closeTo(constant, 3),
    slopes: slopes.map((slope) => expect.closeTo(slope, 3)),
  });
  const LINE = [
    [[-1], [0], [1]],
    [3, 5, 7],
  ];

  test('recovers 3 + 2a − b, and ignores a mistyped value', () => {
    const rows = Array.from({ length: 20 }, (_, i) => [i % 5, Math.floor(i / 5)]);
    const values = rows.map(([a, b], i) => (i === 7 ? 9999 : 3 + 2 * a - b));
    expect(fit(rows, values, [FREE, FREE], 0.1)).toEqual(near(3, 2, -1));
  });

  test('shrinks a slope to Σxy / (Σx² + (noise / spread)²)', () => {
    expect(fit(...LINE, [{ ...FREE, spread: 10 }], 10)).toEqual(near(5, 4 / 3));
  });

  test('holds a slope at its bound', () => {
    expect(fit(...LINE, [{ ...FREE, max: 0.5 }], 10)).toEqual(near(5, 0.5));
  });
});

test('the drift, worked by hand', () => {
  // The first 10 moves the level by 0.5, the next heat by 1, and its grade by 10 / 4. The second leaves 7.
  const { surprises, offsetFor } = followDrift([10, 10], ['A', 'A']);
  expect(surprises).toEqual([10, 6]);
  expect(offsetFor('B')).toBeCloseTo(0.85 + 0.7, 9);
  expect(offsetFor('A')).toBeCloseTo(0.85 + 0.7 + 2.5 + 7 / 5, 9);
});
