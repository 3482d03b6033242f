import { expect } from '@playwright/test';

import { test } from './fixtures';
import { editedLog, logFile } from '../support/log-files';

test('from a new device to a calibrated recipe in the plant’s own grade takes six taps and a file', async ({
  ui,
}) => {
  await ui.tap('open-calibration', 'open-import');
  await ui.pick(
    'pick-log',
    'log.csv',
    editedLog((row, i) => ({ ...row, grade: 'K-1', converter: 1 + (i % 2) })),
  );
  await ui.tap('confirm-import', 'accept-proposal', 'new-heat');
  await ui.expectWords('LD1 · Heat 1');
  await ui.expectText('grade', /K-1/);
  await ui.expectText('results', /8 in 10.*No warnings/);

  await ui.tap('save-heat', 'converter-first');
  await ui.control(/^converter-(?!first)/).click();
  await ui.expectText('new-heat', /LD2/);
  await ui.tap('new-heat', 'save-heat', 'heat-2', 'nav-shift');
  await ui.expectText('shift-heats', '2');
  await ui.tap('report-converter-first');
  await ui.expectText('shift-heats', '1');
  await ui.tap('nav-heats', 'filter-converter-first');
  await expect(ui.control(/^heat-\d$/)).toHaveText([/^LD1 · #1/]);
});

test('a workbook opens, and a garbled script or a share is asked about first', async ({
  ui,
  page,
}) => {
  const another = () => page.getByText('Choose another file').click();
  await ui.tap('open-calibration', 'open-import');
  await ui.pick('pick-log', 'log.xlsx', logFile('workbook.xlsx'));
  await ui.expectText('preview-new', '40');

  await another();
  await ui.pick('pick-log', 'log.csv', logFile('excel-greek.csv'));
  await ui.tap('script-windows-1253');
  await ui.expectText('column-lime', /Άσβεστος \(t\)Median 3\.9\st/);

  await another();
  await ui.pick('pick-log', 'log.csv', logFile('scrap-percent.csv'));
  await ui.expectDisabled('confirm-import');
  await ui.tap('confirm-column-10');
  await ui.expectText('preview-new', '40');
});

test('a grade and a kind of scrap of the plant’s own reach the form', async ({ ui }) => {
  await ui.tap('nav-settings', 'open-grades', 'record-DD11', 'copy-grade');
  await ui.type({ name: 'K/7', cMax: '0,08' });
  await ui.tap('save-record');
  await ui.find('record-K/7');
  await ui.tap('nav-settings', 'open-materials', 'add-record');
  await ui.type({ name: 'Heavy' });
  await ui.tap('save-record');
  await expect(ui.control(/^record-/).filter({ hasText: 'Heavy' })).toBeVisible();
  await ui.tap('nav-start', 'new-heat');
  await ui.expectValue('targetC', '0.06');
  await ui.expectWords('Heavy');
});

test('a heat that is ready to tap shows its alloys, and one tap records them', async ({ ui }) => {
  await ui.tap('nav-settings', 'open-alloys', 'alloys-at-tap');
  await ui.find('add-record');
  await ui.tap('nav-start', 'new-heat', 'save-heat', 'heat-1', 'enter-measurement');
  await ui.type({ c: 0.1, t: 1645 });
  await ui.tap('save-measurement');
  await ui.expectText('alloy-siMn', /^\d{3,4}$/);
  await ui.expectText('alloys', /typical/);

  await ui.tap('change-tap', 'in-stock-siMn');
  await ui.type({ aluminium: 150 });
  await ui.tap('back');
  await expect(ui.control('alloy-siMn')).toBeHidden();
  await ui.tap('record-tap');
  await ui.expectText('next-step', 'Tapped');
  await ui.expectText('change-log', /150\skg Aluminium/);
});
