import { expect } from '@playwright/test';

import { test } from './fixtures';

// The clocks go back tonight, so the shift has nine hours.
test.use({ startsAt: '2026-10-24T22:05:00+03:00' });

const WINDOWS = { S235JR: [0.08, 0.17, 1630, 1660], DD11: [0.04, 0.1, 1640, 1670] };
const NOTE = '<script>alert(1)</script> =1+1';

/** How far each measurement is from its prediction, in 0.001 %C and °C. Heat 12 gets none. */
const ERRORS = [
  [4, 6],
  [-8, -5],
  [60, -20],
  [2, 3],
  [5, 18],
  [-3, 2],
  [40, -4],
  [1, -7],
  [6, 9],
  [-2, -13],
  [0, 80],
];

const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);

test('a night of twelve heats adds up in its report', async ({ ui, page }) => {
  const heats = [];
  const typed = async (field) => Number(await ui.control(`input-${field}`).inputValue());
  let reblown = 0;

  async function setUp(number) {
    await ui.tap('new-heat');
    if (number === 7) await ui.tap('grade', 'grade-DD11');
    await ui.type({
      hmMass: 120 + number,
      hmSi: (0.5 + number / 100).toFixed(2),
      scrap: 20,
      lime: 4,
      plantNumber: number === 12 ? '=1+1' : '',
    });
    await ui.type({ hmS: number === 2 ? 0.03 : 0.015 });
    await ui.tap('apply-all');
    const [scrap, lime] = [await typed('scrap'), await typed('lime')];
    const oxygen = Number(await ui.read('result-o2Volume'));
    await ui.tap('save-heat');
    return {
      grade: number < 7 ? 'S235JR' : 'DD11',
      steel: 0.91 * (120 + number) + 0.98 * scrap,
      lime,
      oxygen,
    };
  }

  async function save(values) {
    await ui.type(values);
    await ui.tap('save-measurement');
  }

  for (let number = 1; number <= 11; number++) {
    const heat = await setUp(number);
    heats.push(heat);
    if (number === 4) {
      await ui.tap('heat-4', 'enter-reading');
      await ui.type({ c: 0.4, t: 1600 });
      await ui.expectText('finish-seconds', /^\d\d$/);
      await ui.tap('save-reading');
      await ui.expectText('change-log', /In-blow reading/);
      await ui.tap('nav-start');
    }

    await ui.tap(`measure-${number}`);
    [heat.errC, heat.errT] = ERRORS[number - 1];
    const c = (heat.c = Number(
      (Number(await ui.read('predicted-c')) + heat.errC / 1000).toFixed(3),
    ));
    const t = (heat.t = Number(await ui.read('predicted-t')) + heat.errT);

    if (number === 3) await save({ c, t, o2Volume: (heat.oxygen -= 250) });
    else if (number === 8) {
      await save({ t });
      await ui.expectText('heat-8', /Awaiting carbon/);
      await page.reload();
      await ui.tap('measure-8', 'source', 'source-lab');
      await ui.expectValue('t', String(t));
      await save({ c });
    } else if (number === 9) {
      await save({ c, t: t + 100 });
      await ui.tap('confirm', 'heat-9', 'correct-measurement');
      await save({ t });
      await ui.expectText('change-log', new RegExp(`${t + 100}.*→ ${t}`));
      await ui.tap('nav-start');
    } else await save({ c, t });

    if (number === 11) await ui.confirm();
    if (number === 7) {
      await ui.tap('heat-7');
      reblown = Number(await ui.read('finish-o2Volume'));
      await ui.tap('log-reblow', 'save-reblow');
      await ui.expectText('change-log', /Reblow/);
      await ui.tap('nav-start');
    }
    await ui.expectText(`heat-${number}`, /Error/);
    await page.clock.fastForward('47:00');
  }
  const measured = [...heats];
  heats.push(await setUp(12));
  const bias = await ui.read('bias-t');

  await page.clock.fastForward('30:00');
  await ui.tap('new-heat', 'save-heat', 'heat-13', 'nav-shift', 'shift-earlier');
  await ui.expectWords('24 Oct 2026, 22:00–06:00');
  await ui.type({ note: NOTE });

  const steel = sum(heats, (heat) => heat.steel);
  const inside = sum(measured, ({ grade, c, t }) => {
    const [cMin, cMax, tMin, tMax] = WINDOWS[grade];
    return c >= cMin && c <= cMax && t >= tMin && t <= tMax;
  });
  const hits = sum(measured, ({ errC, errT }) => Math.abs(errC) <= 15 && Math.abs(errT) <= 12);
  const figures = {
    heats: '12',
    steel: steel.toFixed(1),
    inWindow: ((100 * inside) / 11).toFixed(0),
    oxygen: ((sum(heats, (heat) => heat.oxygen) + reblown) / steel).toFixed(1),
    flux: ((1000 * sum(heats, (heat) => heat.lime)) / steel).toFixed(1),
    reblows: '1',
  };
  for (const [name, figure] of Object.entries(figures))
    await ui.expectText(`shift-${name}`, figure);
  await ui.expectText('shift-grades', 'DD116S235JR6');
  await ui.expectText(
    'shift-accuracy',
    new RegExp(`${inside} of 11.*with correction${10 * hits}\\s%Outliers1$`),
  );
  await ui.expectText('shift-warnings', 'Sulphur1');
  await expect(ui.control('shift-bias')).toContainText(`0.0 → ${bias} °C`);
  await ui.expectText('shift-waiting', /\(1\)#12 DD11\s+=1\+1/);

  await ui.tap('share-report');
  const printed = page.frameLocator('#print-frame');
  await expect(printed.locator('.figures b')).toHaveText(Object.values(figures));
  await expect(printed.locator('p')).toHaveText(['#12 (=1+1)', NOTE]);
  await expect(printed.locator('script')).toHaveCount(0);
});
