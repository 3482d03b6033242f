import { expect } from '@playwright/test';

import { emptyContents } from '@/store/logbook/contents';
import { blankHeader } from '@/store/logbook/header';

import { INK, pixelsOf, test } from './fixtures';
import { conditions, measuredHeat, savedHeat } from '../support/heats';

const middleOf = (pixels, axis) =>
  pixels.reduce((sum, pixel) => sum + pixel[axis], 0) / pixels.length;

test.beforeEach(async ({ ui }) => {
  const under = conditions({ bias: { c: 0, t: 6 } });
  const heats = [12, 3, -3, 400, 0, 3, -3].map((t, i) =>
    measuredHeat(savedHeat({ number: i + 1, under, createdAt: '2027-01-07T06:00:00.000Z' }), 0, t),
  );
  await ui.restore({ ...emptyContents({ ...blankHeader('en'), lastNumber: 7 }), heats });
  await ui.tap('nav-trend');
  await ui.expectCharts();
});

test('points, band, bias and outlier are drawn where their figures say', async ({ ui }) => {
  const [points, bias, outlier, band] = await pixelsOf(ui.control('chart-t'), Object.values(INK));
  const greyRows = [...new Set(band.map(({ y }) => y))].filter(
    (y) => band.filter((pixel) => pixel.y === y).length > 300,
  );
  // A grid line has the same grey, but no neighbour two rows away.
  const bandRows = greyRows.filter((y) => greyRows.includes(y - 2) || greyRows.includes(y + 2));
  const [top, bottom] = [bandRows[0], bandRows.at(-1)];
  const degreesAt = (y) => 12 - (24 * (y - top)) / (bottom - top);

  // A scale that took in the error of 400 °C would leave the band 6 pixels.
  expect(bottom - top).toBeGreaterThan(80);
  const left = Math.min(...points.map(({ x }) => x));
  expect(
    degreesAt(
      middleOf(
        points.filter(({ x }) => x < left + 8),
        'y',
      ),
    ),
  ).toBeCloseTo(12, 0);
  expect(degreesAt(middleOf(bias, 'y'))).toBeCloseTo(6, 0);
  expect(degreesAt(middleOf(outlier, 'y'))).toBeGreaterThan(18);

  await ui
    .control('chart-t')
    .click({ position: { x: middleOf(outlier, 'x'), y: middleOf(outlier, 'y') } });
  await ui.expectText('trend-selected', /#4 .*Outlier.*\+394/s);
});

test('a reset asks first, and is marked on the chart and in the table', async ({ ui }) => {
  const inked = async () => (await pixelsOf(ui.control('chart-c'), [INK.point]))[0].length;
  const before = await inked();
  await ui.tap('reset-memory', 'cancel');
  await ui.expectText('memory-count', /^6 of 10/);
  await ui.tap('reset-memory');
  await ui.confirm();
  await ui.expectText('bias-t', '0.0');
  await expect.poll(inked).toBeGreaterThan(before + 50);
  await ui.tap('trend-view');
  await ui.expectText('trend-table', /Memory reset#7.*#4 Outlier0\.0000\.000\+400\+6\.0/);
});
