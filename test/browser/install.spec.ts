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

test('an update waits for a restart, and the draft is there after it', async ({ ui, page }) => {
  await ui.tap('new-heat');
  await ui.type({ hmMass: '131,' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // To a browser, a worker at another address is a new version.
  await page.evaluate(
    async () => (window.update = await navigator.serviceWorker.register('/sw.js?next')),
  );
  await page.waitForFunction(() => window.update.waiting);
  await ui.expectValue('hmMass', '131,');
  await ui.tap('back');
  await Promise.all([page.waitForEvent('load'), ui.tap('restart-to-update')]);
  await ui.tap('new-heat');
  await ui.expectValue('hmMass', '131,');
  expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toContain(
    '?next',
  );
});

test('a check for an update says that there is none', async ({ ui, page }) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await ui.tap('nav-settings', 'check-for-update');
  await ui.expectWords('This is the newest version.');
});
