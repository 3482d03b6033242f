import { expect } from '@playwright/test';

import { test } from './fixtures';

test.beforeEach(({ ui }) => ui.tap('new-heat'));

test('a comma and a point are the same number', async ({ ui }) => {
  const untouched = await ui.read('result-o2Volume');
  await ui.type({ hmC: '4,2' });
  const withComma = await ui.read('result-o2Volume');
  await ui.type({ hmC: '4.2' });
  expect(await ui.read('result-o2Volume')).toBe(withComma);
  expect(withComma).not.toBe(untouched);
});

test('bad text is marked in place with its range, and survives a restart', async ({ ui, page }) => {
  for (const text of ['', '-4.5', '1e9', '4.5.1']) {
    await ui.type({ hmC: text });
    await expect(ui.control('input-hmC')).toHaveAttribute('aria-invalid', 'true');
    await expect(ui.control('input-hmC')).toHaveAccessibleDescription(/3\.5–5/);
    expect(await ui.read('result-predT')).toBe('–');
  }
  await page.reload();
  await ui.expectValue('hmC', '4.5.1');
});

test('a blow far from any real one gives figures and a notice', async ({ ui, page }) => {
  await ui.tap('mode-forecast');
  for (const [o2Volume, length] of [
    [1000, 'short'],
    [20000, 'long'],
  ]) {
    await ui.type({ o2Volume });
    await ui.expectWords(`This blow is far too ${length}`);
    await expect(page.getByText(/S235JR needs about 6\d\d0\sNm³/)).toBeVisible();
    await ui.expectText('result-predT', /^\d{4}$/);
  }
});

test('a target that cannot be reached names the limit and the nearest value', async ({ ui }) => {
  await ui.type({ scrap: 50 });
  await ui.tap('scrap-charged');
  await ui.expectWords('Target not reachable');
  await ui.expectWords(
    `Too cold with no ore, and the scrap is charged. The nearest is ${await ui.read('result-predT')} °C.`,
  );
});

test('the other card holds still through an Apply, and Undo takes it back', async ({ ui }) => {
  await ui.type({ lime: 2, scrap: 20 });
  await ui.control('apply-lime').hover();
  const place = await ui.control('suggestion-coolant').boundingBox();
  await ui.tap('apply-lime');
  await expect(ui.control('apply-lime')).toBeHidden();
  expect((await ui.control('suggestion-coolant').boundingBox()).y).toBe(place.y);
  await ui.tap('undo');
  await ui.expectValue('lime', '2');
  await expect(ui.control('change-log')).toBeHidden();
});

test('a failed write keeps the form, and a double tap on Retry makes one heat', async ({
  ui,
  page,
}) => {
  await ui.type({ hmMass: '131,5' });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.full = true;
    IDBObjectStore.prototype.put = function (...args) {
      if (window.full) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, args);
    };
  });
  await ui.tap('save-heat');
  await ui.expectWords('Not saved — retry. Storage is full: free some space first');
  await ui.expectValue('hmMass', '131,5');
  await page.evaluate(() => (window.full = false));
  await ui.control('save-heat').dblclick();
  await ui.expectWords('Heat 1 saved');
  await page.goto('/');
  await ui.expectWords('Awaiting measurement (1)');
});

test('Next keeps each field in view, beside the answer and Save', async ({ ui, page }) => {
  await ui.tap('input-hmMass');
  for (let field = 0; field < 13; field++) {
    await expect(page.locator('input:focus')).toBeInViewport({ ratio: 1 });
    await expect(
      ui.control('answer-strip').or(ui.control('result-o2Volume')).first(),
    ).toBeInViewport();
    await expect(ui.control('save-heat')).toBeInViewport({ ratio: 1 });
    await ui.tap('key-next');
  }
});
