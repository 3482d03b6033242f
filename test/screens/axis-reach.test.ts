import { axisReach } from '@/components/trend/axis-reach';

const reachFor = (...errors) =>
  axisReach(
    errors.map((t) => ({ error: { t }, bias: { t: 0 } })),
    't',
  );

test.each([
  ['always shows the band', [1], 20],
  ['ignores one wild outlier', [5, -28, 500], 30],
  ['does so with only two heats', [5, 500], 20],
  ['follows a plant where every heat is an outlier', [-180, -210, -240], 300],
])('the axis %s', (_, errors, reach) => {
  expect(reachFor(...errors)).toBe(reach);
});
