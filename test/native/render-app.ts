import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { renderRouter } from 'expo-router/testing-library';

import { asBackup, textOf } from '@/dev/sample-plant';
import { spare } from '@/store/device/spare';

/** In steps, since a screen draws over several frames and each step ends one. */
async function wait(milliseconds) {
  for (let passed = 0; passed < milliseconds; passed += 100)
    await act(() => jest.advanceTimersByTimeAsync(100));
}

/** The whole app on empty storage, with the calls that the acceptance checks need. */
export async function renderApp(now = new Date('2027-01-07T08:00:00Z')) {
  async function open(initialUrl) {
    renderRouter('./app', { initialUrl });
    jest.setSystemTime(now);
    await wait(400);
  }
  await AsyncStorage.clear();
  for (const key of await spare.keys()) await spare.save(key, null);
  await open('/');
  const control = (id) => screen.getByTestId(id);

  const ui = {
    async open(path) {
      screen.unmount();
      await open(path);
    },

    async pick(id, name, content) {
      const file = new File(Paths.document, name);
      file.write(content);
      getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name }] });
      await ui.tap(id);
    },

    async restore(contents) {
      await ui.tap('nav-settings');
      await ui.pick('import-backup', 'backup.json', await textOf(asBackup(contents)));
      await ui.tap('confirm', 'nav-start');
    },

    damage: AsyncStorage.setItem,
    find: (id) => screen.findByTestId(id),
    hideKeypad: async () => screen.queryByTestId('key-hide') && ui.tap('key-hide'),
    chartsDrawn: () => ui.expectCharts(),

    async tap(...ids) {
      for (const id of ids) {
        await waitFor(() => expect(control(id)).toBeEnabled());
        fireEvent.press(control(id));
        await wait(400);
      }
    },

    async type(values) {
      for (const [field, value] of Object.entries(values))
        fireEvent.changeText(control(`input-${field}`), String(value));
      await wait(400);
    },

    read: async (id) => control(id).props.children,
    expectText: (id, text) => expect(control(id)).toHaveTextContent(text),
    expectWords: (words) => expect(screen.getByText(words)).toBeOnTheScreen(),
    expectValue: (field, value) => expect(control(`input-${field}`)).toHaveDisplayValue(value),
    expectDisabled: (id) => expect(control(id)).toBeDisabled(),

    async expectCharts() {
      const chart = control('chart-t');
      const layout = { x: 0, y: 0, width: 300, height: 200 };
      await act(async () =>
        chart
          .findAll((node) => node.props.onLayout)
          .forEach(({ props }) => props.onLayout({ nativeEvent: { layout } })),
      );
      expect(within(chart).UNSAFE_getAllByType('skPath').length).toBeGreaterThanOrEqual(2);
    },

    async offline(work) {
      const network = jest.fn();
      Object.assign(globalThis, { fetch: network, XMLHttpRequest: network, WebSocket: network });
      await work();
      expect(network).not.toHaveBeenCalled();
    },
  };
  return ui;
}
