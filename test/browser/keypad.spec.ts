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
  await ui.expectText('heat-1', /Measured\s0\.120/);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  /** "key-1" touches that control, "~key-1" rolls the finger on it, and "-key-1" lets it go. */
  async function play(page, script) {
    const screen = await page.context().newCDPSession(page);
    const fingers = {};
    const events = [];
    for (const [, sign, name] of script.matchAll(/([-~]?)(\w\S*)/g)) {
      const { x, y } = await page.getByTestId(name).boundingBox();
      if (sign === '') fingers[name] = { id: events.length, x: x + 20, y: y + 20 };
      if (sign === '~') fingers[name] = { ...fingers[name], y: y + 39 };
      const type = { '': 'touchStart', '~': 'touchMove', '-': 'touchEnd' }[sign];
      events.push({ type, touchPoints: [fingers[name]] });
    }
    await Promise.all(events.map((event) => screen.send('Input.dispatchTouchEvent', event)));
  }

  for (const [how, script, lime, dolomite] of [
    ['one finger', 'key-point -key-point key-2 -key-2 key-2 -key-2', '6.221', '0'],
    ['a finger that rolls', 'key-point ~key-point -key-point key-2 -key-2', '6.21', '0'],
    ['fingers that overlap', 'key-point key-2 -key-point -key-2 key-5 -key-5', '6.251', '0'],
    ['a finger that lingers', 'key-point key-2 -key-2 -key-point key-5 -key-5', '6.251', '0'],
    ['an overlap with Next', 'key-2 key-next -key-2 key-3 -key-next -key-3', '62', '31'],
    ['an overlap with a field', 'key-2 input-dolomite -key-2 -input-dolomite', '62', '1'],
  ]) {
    test(`each key counts once and in order, with ${how}`, async ({ ui, page }) => {
      await ui.tap('input-lime', 'key-6');
      await ui.settle();
      await play(page, script);
      await ui.tap('key-1');
      await ui.expectValue('lime', lime);
      await ui.expectValue('dolomite', dolomite);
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

test('a tap on a field starts it over, in Settings too, and Forecast moves on to the oxygen', async ({
  ui,
  page,
}) => {
  await ui.tap('input-lime', 'key-4', 'input-lime', 'key-5', 'mode-forecast', 'key-7');
  await ui.expectValue('lime', '5');
  await ui.expectValue('o2Volume', '7');
  await ui.tap('back', 'nav-settings');
  for (const capacity of ['170', '180']) {
    await ui.tap('input-capacity');
    await page.keyboard.type(capacity);
    await ui.expectValue('capacity', capacity);
  }
});

test('a double tap on a field types nothing on the keypad that opens under it', async ({ ui }) => {
  const scrap = await ui.control('input-scrap').inputValue();
  await ui.control('input-scrap').dblclick({ delay: 20 });
  await ui.settle();
  await ui.expectValue('scrap', scrap);
});
