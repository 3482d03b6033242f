import { expect } from '@playwright/test';

import { samplePlant } from '@/dev/sample-plant';

import { test } from './fixtures';

test('the list filters, searches, scrolls on and keeps its place', async ({ ui, page }) => {
  await ui.restore(samplePlant(160, { until: new Date('2027-01-07T08:00Z') }));
  const rows = page.getByTestId(/^heat-\d+$/);
  await ui.tap('awaiting');
  await expect(rows).toHaveText([/#160/]);
  await ui.tap(
    'filter-status',
    'filter-status-all',
    'filter-grade',
    'filter-grade-C45',
    'clear-filters',
  );
  await ui.type({ search: 'k2-000077' });
  await expect(rows).toHaveText([/#77 /]);
  expect((await ui.download('export-list')).trim().split('\r\n')).toEqual([
    expect.stringMatching(/^Heat,/),
    expect.stringMatching(/^77,K2-000077,/),
  ]);

  await ui.tap('nav-heats');
  await ui.control('heat-159').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(ui.control('heat-110')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await ui.tap('heat-110');
  await ui.expectText('detail', /K2-000110/);
  await expect(ui.control('correct-measurement')).toBeHidden();
  await ui.tap('nav-start', 'nav-heats');
  await expect(ui.control('heat-110')).toBeInViewport();
});

test('Delete asks first, and a typed measurement outlasts a look elsewhere', async ({ ui }) => {
  await ui.tap('new-heat', 'save-heat', 'measure-1');
  await ui.type({ c: '0,13', time: '0959' });
  await ui.expectText('error-c', '+0.005');
  await ui.expectWords('Before the heat was saved, 7 Jan 2027 10:00');
  await ui.expectDisabled('save-measurement');
  await ui.tap('back', 'heat-1', 'delete-heat');
  await ui.expectWords('Delete heat 1?');
  await ui.tap('cancel', 'enter-measurement');
  await ui.expectValue('c', '0,13');
});

test('a double tap cannot pass a confirmation', async ({ ui, page }) => {
  await ui.tap('nav-settings');
  await ui.control('delete-all').waitFor();
  await page.clock.pauseAt('2027-01-07T10:30:00+02:00');
  await ui.tap('delete-all');
  await page.clock.runFor(400);
  await ui.expectDisabled('confirm');
  await page.clock.runFor(400);
  await expect(ui.control('confirm')).toBeEnabled();
});

test('the time that a waiting form shows is the one that it stores', async ({ ui, page }) => {
  await ui.tap('new-heat', 'save-heat', 'measure-1');
  await ui.type({ c: await ui.read('predicted-c'), t: await ui.read('predicted-t') });
  await page.clock.pauseAt('2027-01-07T10:25:01+02:00');
  await page.clock.resume();
  await ui.expectValue('time', '10:25');
  await ui.tap('save-measurement', 'heat-1');
  await ui.expectText('outcome', /7 Jan 2027 10:25/);
});
