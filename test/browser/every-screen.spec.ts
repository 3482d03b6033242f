import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { operatorAt } from '@/dev/operator';
import { NOW, tour } from '@/dev/tour';

import { test } from './fixtures';

/** Runs in the page. Finds text that is cut off or split inside a number, and targets too small. */
function flaws() {
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    let frame = node.parentElement;
    while (frame.parentElement && getComputedStyle(frame).overflowX === 'visible')
      frame = frame.parentElement;
    const { left, right } = frame.getBoundingClientRect();
    for (const { 0: word, index } of node.data.matchAll(/[\d.,/]*\d|\p{L}+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.some((box) => box.left < left - 1 || box.right > right + 1))
        found.push(`clipped: ${node.data}`);
      if (new Set(boxes.map(({ top }) => top)).size > 1 && (!window.largeText || /\d/.test(word)))
        found.push(`split: ${word}`);
    }
  }
  for (const control of document.querySelectorAll(
    'button, input, [role=radio], [role=switch], [role=checkbox]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (control.checkVisibility() && Math.min(width, height) < 47.5)
      found.push(`small: ${control.dataset.testid}`);
    if (control.value && control.scrollWidth > control.clientWidth + 1)
      found.push(`cut: ${control.value}`);
  }
  return found;
}

/** Names, symbols and the files' own headings, which Greek keeps as they are. */
const KEPT_IN_GREEK =
  /Turndown|English|CSV|Excel|ppm|CaO|M[gn]O|SiO|(Fe|Si|Mn|Al|Ca|Cr){2,}|min|log\.csv/g;

const VIEWS = [
  ['1280x800', 'en', 'dark'],
  ['1280x800', 'el', 'light'],
  ['800x1280', 'el', 'dark'],
  ['1024x768', 'el', 'light'],
  ['390x844', 'en', 'light'],
  ['360x640', 'el', 'dark'],
  ['1280x800', 'el', 'dark', 'text at 200 %'],
  ['360x640', 'el', 'light', 'text at 200 %'],
];

for (const view of VIEWS) {
  const [size, locale, colorScheme, largeText] = view;
  const [width, height] = size.split('x').map(Number);

  test.describe(view.join(', '), () => {
    test.use({
      viewport: { width, height },
      locale,
      colorScheme,
      timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });

    test('every screen is whole, accessible and in one language', async ({ page }) => {
      test.slow();
      if (largeText) {
        await page.addInitScript(() => (window.largeText = true));
        await (
          await page.context().newCDPSession(page)
        ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      }
      const found = [];
      await page.clock.install({ time: NOW });
      await tour(operatorAt(page), locale, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const words = (await page.locator('body').innerText()).replace(KEPT_IN_GREEK, '');
        const faults = [
          ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)}`),
          ...(await page.evaluate(flaws)),
          ...((locale === 'el' && words.match(/[a-z]{3,}/gi)) || []),
        ];
        found.push(...new Set(faults.map((fault) => `${screen}: ${fault}`)));
      });
      expect(found).toEqual([]);
      await expect(page.getByRole('heading', { level: 2 }).first()).toHaveCSS(
        'font-size',
        largeText ? '32px' : '16px',
      );
    });
  });
}
