import { expect } from '@playwright/test';
import * as fc from 'fast-check';

import { holdStorage, storedValues, test } from './fixtures';

test.beforeEach(({ ui }) => ui.tap('new-heat'));

test('the keypad types at the caret, and replaces a value that Apply has set', async ({
  ui,
  page,
}) => {
  await ui.tap('input-lime', 'key-2', 'key-5');
  await page.keyboard.press('ArrowLeft');
  await ui.tap('key-point', 'key-1');
  await ui.expectValue('lime', '2.15');
  await ui.tap('apply-lime', 'key-8');
  await ui.expectValue('lime', '8');
  await ui.control('scrap-charged').press('Space');
  await expect(ui.control('scrap-charged')).toBeChecked();
});

test('a digit from the keypad that a keyboard erases is gone from the heat too', async ({
  ui,
  page,
}) => {
  await ui.type({ scrap: 2 });
  const withTwoTonnes = await ui.read('result-predT');
  await ui.type({ scrap: 30 });
  await ui.tap('input-lime', 'input-scrap', 'key-2', 'key-5');
  await page.keyboard.press('Backspace');
  await ui.expectValue('scrap', '2');
  expect(await ui.read('result-predT')).toBe(withTwoTonnes);
});

test('a first key that equals the old value still begins the number', async ({ ui }) => {
  await ui.type({ lime: 5 });
  await ui.tap('input-ore', 'input-lime', 'key-5', 'key-point', 'key-2');
  await ui.expectValue('lime', '5.2');
});

test('the first key goes where the arrow keys have put the caret', async ({ ui, page }) => {
  await ui.type({ hmTemp: 1345 });
  await ui.tap('input-lime', 'input-hmTemp');
  for (const key of ['End', 'ArrowLeft']) await page.keyboard.press(key);
  await ui.tap('key-backspace', 'key-9');
  await ui.expectValue('hmTemp', '1395');
});

test('undo and redo do not splice old digits into what the keypad typed', async ({ ui, page }) => {
  await ui.tap('input-hmTemp');
  await page.keyboard.type('13');
  await ui.tap('key-5', 'key-0');
  for (const key of ['Control+z', 'Control+Shift+z']) await page.keyboard.press(key);
  await ui.expectValue('hmTemp', '1350');
});

test('turning the device keeps the field, the keypad and the number so far', async ({
  ui,
  page,
}) => {
  await ui.tap('input-hmSi', 'key-0', 'key-point');
  for (const [width, height, digit] of [
    [800, 1280, 6],
    [1280, 800, 7],
    [844, 390, 8],
  ]) {
    await ui.settle();
    await page.setViewportSize({ width, height });
    await expect(ui.control('key-hide')).toBeVisible({ visible: width < 1000 });
    await expect(ui.control('nav-start')).toBeVisible();
    await expect(ui.control('input-hmSi')).toBeInViewport({ ratio: 1 });
    await ui.tap(`key-${digit}`);
  }
  await ui.expectValue('hmSi', '0.678');

  await ui.tap('save-heat', 'measure-1', 'input-ore', 'key-1', 'key-point');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(ui.control('nav-start')).toBeHidden();
  await ui.tap('key-5');
  await ui.expectValue('ore', '1.5');
});

test('a form takes no key while it is being saved', async ({ ui, page }) => {
  await ui.tap('save-heat', 'measure-1');
  await ui.type({ t: await ui.read('predicted-t'), c: '0.12' });
  const letGo = await holdStorage(page);
  await ui.tap('save-measurement', 'key-9');
  await ui.control('input-c').press('8');
  await ui.expectValue('c', '0.12');
  await letGo();
  await ui.expectText('heat-1', /Measured0\.120/);
});

test.describe('with two fingers', () => {
  test.use({ hasTouch: true });

  for (const firstUp of [0, 1]) {
    test(`keys count in the order touched when finger ${firstUp + 1} lifts first`, async ({
      ui,
      page,
    }) => {
      await ui.tap('input-ore', 'key-0');
      const fingers = [];
      for (const [id, key] of ['point', '2'].entries()) {
        const { x, y } = await ui.control(`key-${key}`).boundingBox();
        fingers.push({ id, x: x + 20, y: y + 20 });
      }
      const screen = await page.context().newCDPSession(page);
      for (const [type, touchPoints] of [
        ['touchStart', [fingers[0]]],
        ['touchStart', fingers],
        ['touchEnd', [fingers[firstUp]]],
        ['touchEnd', []],
      ])
        await screen.send('Input.dispatchTouchEvent', { type, touchPoints });
      await ui.control('key-5').tap();
      await ui.tap('key-1');
      await ui.expectValue('ore', '0.251');
    });
  }
});

test('the keypad, a keyboard or any mix of them give the same text, and store it', async ({
  ui,
  page,
}) => {
  const strokes = fc.array(fc.tuple(fc.constantFrom('1', '2', '.', 'Backspace'), fc.boolean()), {
    maxLength: 6,
  });
  const KEYS = { '.': 'point', Backspace: 'backspace' };
  for (const rest of fc.sample(strokes, { seed: 1, numRuns: 20 })) {
    await ui.tap('input-ore', 'input-lime');
    let text = '';
    for (const [key, onKeypad] of [['1', rest.length % 2 === 0], ...rest]) {
      await (onKeypad ? ui.tap(`key-${KEYS[key] ?? key}`) : page.keyboard.press(key));
      text = key === 'Backspace' ? text.slice(0, -1) : text + key;
    }
    await ui.expectValue('lime', text);
    await expect.poll(async () => (await storedValues(page)).join()).toContain(`"lime":"${text}"`);
  }
});
