import mean from 'lodash/mean';

import { simulate } from '@/dev/simulation';
import { isUnlike, learnHistory, secondOpinion } from '@/store/learning/plant-history';
import { runAtOnce } from '@/store/learning/steps';
import { observe } from '@/store/logbook/measurement';

const { heats } = simulate(500, new Date(0));
const log = heats.map((heat) => observe(heat, heat.measurement));
const learn = (observations) => runAtOnce(learnHistory(observations, null));

test('it speaks from 30 heats on', () => {
  expect(learn(log.slice(0, 29))).toBeNull();
  expect(heats.findIndex((heat) => heat.secondOpinion)).toBe(30);
});

test.each([
  ['c', 'rangeC'],
  ['t', 'rangeT'],
])('its range for %s holds about 80 % of the heats that follow', (quantity, range) => {
  const held = heats.slice(30).map(({ secondOpinion: opinion, measurement }) => {
    const [low, high] = opinion[range];
    return Number(low <= measurement[quantity] && measurement[quantity] <= high);
  });
  expect(mean(held)).toBeGreaterThan(0.76);
  expect(mean(held)).toBeLessThan(0.87);
});

test.each([
  [{}, false],
  [{ hmMass: 200 }, true],
  [{ additions: { scrap: 5, lime: 4 } }, true],
  [{ o2Volume: 4000 }, true],
])('a heat changed by %j is unlike the history: %s', (change, unlike) => {
  expect(isUnlike(learn(log), { ...log.at(-1), ...change })).toBe(unlike);
});

test('identical heats give their own result back, for any grade name', () => {
  const opinion = secondOpinion(learn(Array(30).fill(log[0])), {
    ...log[0],
    gradeName: '__proto__',
  });
  expect([opinion.likelyC, opinion.likelyT]).toEqual([
    expect.closeTo(log[0].c, 5),
    expect.closeTo(log[0].t, 3),
  ]);
});
