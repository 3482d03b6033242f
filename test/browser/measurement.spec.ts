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

  const besideDetail = page.viewportSize().width > 700;
  if (besideDetail) await ui.tap('heat-110');
  await ui.type({ search: '109' });
  if (besideDetail) await ui.expectText('detail', /^Heat 109/);
  await ui.expectWords('1 of 160 heats');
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

test('a correction that is abandoned does not come back', async ({ ui }) => {
  await ui.tap('new-heat', 'save-heat', 'heat-1', 'enter-measurement');
  await ui.type({ c: 0.12, t: 1645 });
  await ui.tap('save-measurement', 'correct-measurement');
  await ui.type({ t: 1699 });
  await ui.tap('back', 'correct-measurement');
  await ui.expectValue('t', '1645');
});

test('a temperature alone is advised on in view, outlasts Back, and asks if it is wild', async ({
  ui,
  page,
}) => {
  await ui.tap('new-heat', 'save-heat', 'heat-1', 'enter-reading');
  await ui.type({ c: 0.4, t: 1600, counter: 6200 });
  await expect(page.getByText(/^Blow on, stop at \d{4}/).first()).toBeInViewport({ ratio: 1 });
  await ui.tap('back', 'enter-reading');
  await ui.expectValue('t', '1600');
  await ui.tap('back', 'enter-measurement');
  await ui.type({ t: 1945 });
  await ui.tap('save-measurement');
  await ui.expectWords('Is this right?');
});

test('on a small phone Start shows the bias, and with large text Save stays in reach of the keypad', async ({
  ui,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await ui.tap('new-heat', 'save-heat');
  await expect(ui.control('bias-t')).toBeInViewport({ ratio: 1 });
  await (
    await context.newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await ui.open('/heats/1/measure');
  await ui.type({ c: 0.12, t: 1645 });
  for (const id of ['key-1', 'input-t', 'save-measurement'])
    await expect(ui.control(id)).toBeInViewport({ ratio: 1 });
  await ui.tap('save-measurement');
  await ui.expectWords('Measurement saved');
});

test('with As blown changed, the model’s value and its error add up to the measurement', async ({
  ui,
}) => {
  await ui.tap('new-heat', 'save-heat', 'heat-1', 'enter-measurement');
  await ui.type({ c: 0.12, t: 1630, ore: 0.5 });
  await ui.tap('save-measurement');
  const celsiusIn = async (name) =>
    Number(
      (
        await ui
          .control('outcome')
          .getByRole('row')
          .filter({ hasText: name })
          .getByRole('cell')
          .last()
          .innerText()
      )
        .replace('−', '-')
        .replace(/\s°C/, ''),
    );
  expect((await celsiusIn('Model, as blown')) + (await celsiusIn('Model error'))).toBe(1630);
});
