import { expect } from '@playwright/test';

import { operatorAt } from '@/dev/operator';
import { asPlantLog, samplePlant } from '@/dev/sample-plant';

import { holdStorage, storedValues, test } from './fixtures';

const until = new Date('2027-01-07T08:00Z');

test('export, Delete all data and import give everything back', async ({ ui, page }) => {
  await ui.restore(samplePlant(60, { until }));
  await ui.tap('nav-settings');
  await ui.type({ capacity: 175, alpha: '0,2' });
  const exported = await ui.download('export-backup');
  await ui.pick('check-export', 'backup.json', exported);
  await ui.expectText('last-export', /7 Jan 2027 10:0/);
  await ui.tap('delete-all', 'confirm');
  await ui.expectWords('No heats yet');

  await ui.tap('nav-settings');
  await ui.pick('import-backup', 'backup.json', exported);
  await expect(page.getByText(/from 7 Jan 2027 10:0\d and holds 60 heats/)).toBeVisible();
  await ui.confirm();
  await ui.expectValue('capacity', '175');
  const held = (text) =>
    JSON.parse(text, (key, value) =>
      /^(exportedAt|lastExportAt|updatedAt)$/.test(key) ? undefined : value,
    );
  expect(held(await ui.download('export-backup'))).toEqual(held(exported));
});

test('a file that is refused says why, and changes nothing', async ({ ui, page }) => {
  await ui.tap('new-heat', 'save-heat', 'heat-1', 'nav-settings');
  const good = await ui.download('export-backup');
  await ui.find('check-export');
  const before = await storedValues(page);
  for (const [cause, text] of [
    ['newer version', good.replace('"schemaVersion":2', '"schemaVersion":3')],
    ['damaged', good.slice(0, 900)],
    ['not a Turndown backup', '{"name":"x"}'],
  ]) {
    await ui.pick('import-backup', 'file.json', text);
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  expect(await storedValues(page)).toEqual(before);
});

test('a plant’s log is mapped, previewed and imported, and calibrates on a tap', async ({ ui }) => {
  const log = asPlantLog(samplePlant(41, { until, language: 'el' }))
    .replace('Οξυγόνο', 'Blown')
    .replace('C χυτοσιδήρου', 'Unknown');
  await ui.tap('open-calibration', 'open-import');
  await ui.pick('pick-log', 'log.csv', log);
  await ui.expectDisabled('confirm-import');
  await ui.tap('column-o2Volume', 'column-o2Volume-12');
  await ui.type({ hmC: '4,5' });
  await ui.expectText('preview-new', '40');
  await ui.expectWords('Measured C: The cell is empty. Row 42.');
  await ui.tap('unit-hmMass', 'unit-hmMass-kg');
  await ui.expectText('import-questions', /has a median of 0\.127\st/);
  await ui.expectDisabled('confirm-import');
  await ui.tap('unit-hmMass', 'unit-hmMass-t', 'confirm-import', 'accept-proposal');
  await ui.expectWords('No heats yet');
  await ui.expectText('open-calibration', /, calibrated/);
  await ui.tap('open-calibration');
  await ui.expectText('import-row', /log\.csv40 heats/);
  await ui.expectText('learned', /Scrap \+1\st cools \d+\s°C here/);
  await ui.tap('nav-start', 'new-heat');
  await ui.expectText('results', /8 in 10: 16\d\d–16\d\d\s°C/);
});

test('a setting out of range is not used, and a change of language keeps the draft', async ({
  ui,
}) => {
  await ui.tap('new-heat', 'mode-forecast');
  await ui.type({ o2Volume: 6600 });
  await ui.tap('nav-settings');
  await ui.control('input-o2Flow').clear();
  await ui.control('input-o2Flow').pressSequentially('7000');
  await ui.tap('language-el');
  await ui.expectWords('Μόνο 100–2000 Nm³/min');
  await ui.tap('nav-start', 'new-heat');
  await ui.expectText('result-blowTimeMin', '11,0');
});

test('a second tab waits for the first, and then has its heats', async ({ ui, page, context }) => {
  await ui.expectWords('No heats yet');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Turndown is open in another tab')).toBeVisible();
  await ui.tap('new-heat', 'save-heat', 'heat-1');
  await page.close();
  await expect(second.getByTestId('heat-1')).toBeVisible();
});

test('without locks, as on plain http, the tab that is behind cannot write', async ({
  page,
  context,
}) => {
  await context.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  const second = await context.newPage();
  for (const tab of [page, second]) {
    await tab.goto('/');
    await operatorAt(tab).tap('new-heat');
  }
  await operatorAt(second).tap('save-heat', 'heat-1');
  const before = await storedValues(second);
  await operatorAt(page).tap('save-heat');
  await expect(page.getByText('Not saved — retry')).toBeVisible();
  expect(await storedValues(second)).toEqual(before);
});

test('a damaged page is named, and can be exported raw', async ({ ui, page }) => {
  await ui.restore(samplePlant(60, { until }));
  await ui.damage('1/heats/0', '[{"broken');
  await page.reload();
  await ui.expectText('heat-60', /Awaiting/);
  await ui.tap('open-recovery');
  await expect(page.getByText(/^Heats 1 to 50/)).toBeVisible();
  expect(JSON.parse(await ui.download('export-raw'))['1/heats/0']).toBe('[{"broken');
  await ui.tap('nav-shift');
  await ui.expectWords('Some stored heats could not be read, so this report may lack heats.');
});

test('storage that has been wiped is restored from the automatic copy', async ({ ui, page }) => {
  await ui.tap('new-heat', 'save-heat', 'heat-1');
  await expect
    .poll(() => page.evaluate(async () => Boolean(await caches.match('/copy/0/index/0'))))
    .toBe(true);
  await page.evaluate(() => void indexedDB.deleteDatabase('turndown'));
  await ui.open('/');
  await ui.tap('restore-copy');
  await ui.expectText('heat-1', /S235JR/);
});

test('the dashboard reminds of a backup after a week, until one is known to be written', async ({
  ui,
  page,
}) => {
  await ui.tap('new-heat', 'save-heat', 'heat-1');
  await page.clock.fastForward(8 * 86_400_000);
  await ui.tap('nav-start');
  await ui.download('export-backup');
  await ui.find('check-export');
  // The browser's own private folder stands in for the one that its picker would give.
  await page.evaluate(() => (window.showDirectoryPicker = () => navigator.storage.getDirectory()));
  await ui.tap('save-to-folder');
  await expect(ui.control('export-reminder')).toBeHidden();
  const saved = await page.evaluate(async () => {
    const [file] = await Array.fromAsync((await navigator.storage.getDirectory()).values());
    return (await file.getFile()).text();
  });
  expect(JSON.parse(saved).heats).toHaveLength(1);
});

test('the browser’s Back gives no way to the heats that are being deleted', async ({
  ui,
  page,
}) => {
  await ui.tap('new-heat', 'save-heat');
  await ui.expectWords('Heat 1 saved');
  await ui.tap('nav-settings', 'delete-all');
  const letGo = await holdStorage(page);
  await ui.tap('confirm');
  await page.goBack();
  await expect(page.getByRole('main').getByRole('progressbar', { name: 'Deleting' })).toBeVisible();
  await expect(ui.control('confirm').or(ui.control('heat-1'))).toBeHidden();
  await letGo();
  await ui.expectWords('No heats yet');
});

test('a slow save does not close the screen that was opened meanwhile', async ({ ui, page }) => {
  await ui.tap('new-heat');
  const letGo = await holdStorage(page);
  await ui.tap('save-heat', 'nav-settings');
  await letGo();
  await ui.expectWords('Heat 1 saved');
  await ui.settle();
  await expect(page).toHaveURL(/settings/);
});

test('Shift tells when its shift has ended, and its tab then opens the new one', async ({
  ui,
  page,
}) => {
  await ui.tap('nav-shift');
  await ui.type({ note: 'Lance 2 leaks' });
  await page.clock.fastForward('04:30:00');
  await expect(ui.control('shift-now')).toBeVisible();
  await ui.expectValue('note', 'Lance 2 leaks');
  await ui.tap('nav-shift');
  await ui.expectWords('In progress');
  await ui.expectValue('note', '');
});

test('a report prints its note as typed though storage fails, and its Day is the report’s', async ({
  ui,
  page,
}) => {
  await ui.tap('nav-shift');
  await page.evaluate(() => (IDBObjectStore.prototype.put = undefined));
  await ui.type({ day: '31/02', note: 'Lance 2 leaks' });
  await ui.expectValue('day', '07/01/2027');
  await ui.tap('share-report');
  await expect(page.frameLocator('#print-frame').locator('p')).toHaveText(['Lance 2 leaks']);
});
