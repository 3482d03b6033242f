import { expect } from '@playwright/test';

import { test } from './fixtures';

test.use({ serviceWorkers: 'allow' });

test('the browser finds the app installable', async ({ ui, page, context }) => {
  await ui.expectWords('No heats yet');
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  // Every test runs in a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('an update waits while the app is open, and the draft is there after it', async ({
  ui,
  page,
  context,
}) => {
  await ui.tap('new-heat');
  await ui.type({ hmMass: '131,' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // To a browser, a worker at another address is a new version.
  await page.evaluate(
    async () => (window.update = await navigator.serviceWorker.register('/sw.js?next')),
  );
  await page.waitForFunction(() => window.update.waiting);
  await ui.expectValue('hmMass', '131,');
  await page.close();

  await expect(async () => {
    const reopened = await context.newPage();
    await reopened.goto('/setup');
    const found = [
      await reopened.evaluate(() => navigator.serviceWorker.controller.scriptURL),
      await reopened.getByTestId('input-hmMass').inputValue(),
    ];
    await reopened.close();
    expect(found).toEqual([expect.stringContaining('?next'), '131,']);
  }).toPass();
});
