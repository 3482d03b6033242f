import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import * as trend from '@/store/logbook/trend';

import { renderApp } from './render-app';
import { logFile } from '../support/log-files';

test('a backup leaves by the share sheet and comes back by the document picker', async () => {
  const ui = await renderApp();
  await ui.tap('new-heat', 'save-heat', 'nav-settings', 'export-backup');
  const [uri, type] = shareAsync.mock.lastCall;
  expect([uri, type]).toEqual([
    expect.stringMatching(/turndown-backup-2027-01-07-1000\.json$/),
    { mimeType: 'application/json', UTI: 'public.json' },
  ]);
  const kept = new File(Paths.document, 'kept.json');
  kept.write(await new File(uri).text());

  await ui.tap('delete-all', 'confirm');
  ui.expectWords('No heats yet');
  expect(new File(uri).exists).toBe(false);

  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: kept.uri, name: 'kept.json' }],
  });
  await ui.tap('nav-settings', 'import-backup', 'confirm', 'nav-start');
  ui.expectText('heat-1', /S235JR/);
});

test('a backup is written to a picked folder, and a wiped database comes back from the app’s own files', async () => {
  const stick = new Directory(Paths.document, 'stick');
  stick.create({ idempotent: true });
  Directory.pickDirectoryAsync = async () => stick;
  const ui = await renderApp();
  await ui.tap('new-heat', 'save-heat', 'nav-settings', 'save-to-folder');
  expect(JSON.parse(await stick.list()[0].text()).heats).toHaveLength(1);
  ui.expectText('last-export', /7 Jan 2027/);

  await AsyncStorage.clear();
  await ui.open('/');
  await ui.tap('restore-copy');
  ui.expectText('heat-1', /S235JR/);
});

test.each(['workbook.xlsx', 'excel-unicode.txt', 'excel-greek.csv'])(
  '%s is read with a phone’s own decoder',
  async (name) => {
    const ui = await renderApp();
    await ui.tap('open-calibration', 'open-import');
    await ui.pick('pick-log', name, new Uint8Array(logFile(name)));
    if (name.includes('greek')) await ui.tap('script-windows-1253');
    await ui.find('preview-new');
    ui.expectText('preview-new', '40');
  },
);

test('the shift report is shared as an A4 PDF', async () => {
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  const ui = await renderApp();
  await ui.tap('nav-shift');
  await ui.type({ note: '<b>Lance</b>' });
  await ui.tap('share-report');
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    html: expect.stringContaining('&lt;b&gt;Lance'),
  });
  expect(shareAsync.mock.lastCall[0]).toMatch(/turndown-shift-2027-01-07-0600\.pdf$/);
});

test('setup keeps the screen awake, and its keypad stands in for the system keyboard', async () => {
  const ui = await renderApp();
  useKeepAwake.mockClear();
  await ui.tap('new-heat');
  expect(useKeepAwake).toHaveBeenCalled();
  const mass = screen.getByTestId('input-hmMass');
  expect(mass.props.inputMode).toBe('none');
  fireEvent(mass, 'focus', { target: mass });
  await ui.tap('key-9', 'key-8', 'key-backspace', 'key-9', 'key-point', 'key-5');
  ui.expectValue('hmMass', '99.5');
});

test('a failed write says so, keeps the form, and a retry makes one heat', async () => {
  const ui = await renderApp();
  await ui.tap('new-heat');
  await ui.type({ hmMass: '131,5' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Locked'));
  await ui.tap('save-heat');
  ui.expectWords('Not saved — retry');
  ui.expectValue('hmMass', '131,5');
  await ui.tap('save-heat');
  ui.expectWords('Awaiting measurement (1)');
});

test('a crash in one screen leaves the draft and the way to export', async () => {
  const ui = await renderApp();
  await ui.tap('new-heat');
  await ui.type({ hmMass: '131,5' });
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(trend, 'trendOf').mockReturnValue(null),
  ];
  shareAsync.mockClear();
  await ui.tap('back', 'nav-trend', 'export-backup');
  ui.expectWords('This screen has failed');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  await ui.tap('nav-start', 'new-heat');
  ui.expectValue('hmMass', '131,5');
  spies.forEach((spy) => spy.mockRestore());
});
