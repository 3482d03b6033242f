import { expect } from '@playwright/test';

import { test } from './fixtures';

const keys = (text) => [...text].map((key) => `key-${key === '.' ? 'point' : key}`);

test.beforeEach(({ ui }) => ui.tap('new-heat', 'save-heat'));

async function expectTheHeat(ui) {
  await ui.expectText('heat-2', /Measured\s0\.118\s%\s1652\s°C/);
  await ui.tap('heat-2');
  await ui.expectText('snapshot', /Mass129\.5t.*1362°C.*Si0\.62%/);
  await ui.expectText('change-log', /Lime.*Scrap 24\.5/);
}

test('a routine heat takes at most 36 touches, with no scrolling', async ({ ui, page }) => {
  await page.evaluate(() => {
    window.touches = 0;
    addEventListener('pointerdown', () => window.touches++, true);
  });
  const setUp = [
    'new-heat',
    ...keys('129.5'),
    'key-next',
    ...keys('1362'),
    'input-hmSi',
    ...keys('0.62'),
    'input-scrap',
    ...keys('24.5'),
    'apply-all',
    'save-heat',
  ];
  const measure = ['measure-2', ...keys('0.118'), 'key-next', ...keys('1652'), 'save-measurement'];
  for (const id of [...setUp, ...measure]) {
    await expect(ui.control(id)).toBeInViewport({ ratio: 1 });
    await ui.tap(id);
  }
  expect(await page.evaluate(() => window.touches)).toBe(35);
  await expectTheHeat(ui);
});

test('the same heat by hardware keyboard alone', async ({ ui, page }) => {
  const { keyboard } = page;
  async function reach(id) {
    await expect(async () => {
      await keyboard.press('Tab');
      expect(await page.evaluate(() => document.activeElement.dataset.testid)).toBe(id);
    }).toPass({ intervals: [0], timeout: 30_000 });
    await keyboard.press('Enter');
  }
  await reach('new-heat');
  await expect(ui.control('input-hmMass')).toBeFocused();
  await keyboard.type('129.5\n1362\n\n0,62\n\n\n\n24.5');
  for (const id of ['grade', 'grade-S355J2', 'apply-all', 'save-heat', 'measure-2'])
    await reach(id);
  await expect(ui.control('input-c')).toBeFocused();
  await keyboard.type('0.118\n1652');
  await reach('save-measurement');
  await ui.expectText('heat-2', /S355J2/);
  await expectTheHeat(ui);
});

test('a heat measured from the waiting list stays on screen, with how to finish it', async ({
  ui,
}) => {
  await ui.tap('new-heat', 'save-heat', 'awaiting', 'enter-measurement');
  await ui.type({ c: 0.2, t: await ui.read('predicted-t') });
  await ui.tap('save-measurement');
  await ui.expectText('detail', /^Heat 2.*Measured/);
  await ui.expectText('finish', /From 0\.200/);
});

for (const [width, height] of [
  [960, 600],
  [1024, 600],
  [1280, 728],
]) {
  test(`at ${width} × ${height} the answer, the warnings and the cards are in view`, async ({
    ui,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await ui.tap('new-heat');
    await ui.type({ hmMass: 160, scrap: 5, hmSi: 1.2, hmS: 0.05 });
    await ui.expectWords('Target not reachable');
    for (const id of [
      'result-o2Volume',
      'warning-overload',
      'warning-sulphur',
      'apply-lime',
      'apply-all',
    ])
      await expect(ui.control(id)).toBeInViewport({ ratio: 1 });
  });
}

test('the address is never behind the screen when a form has been saved', async ({ ui, page }) => {
  await ui.tap('measure-1');
  await ui.type({ t: 1650 });
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (document.querySelector('[data-testid=new-heat]')) window.address ??= location.pathname;
    }).observe(document.body, { childList: true, subtree: true }),
  );
  await ui.tap('save-measurement');
  await expect.poll(() => page.evaluate(() => window.address)).toBe('/');
});

test('the screen is kept awake again after a switch of apps', async ({ ui, page }) => {
  await page.evaluate(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => ({ number: ++window.locks });
  });
  await ui.tap('new-heat');
  await ui.find('save-heat');
  for (const value of ['hidden', 'visible']) {
    await page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
  await expect.poll(() => page.evaluate(() => window.locks)).toBe(2);
});
