import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

/** In steps, since a screen draws over several frames and each step ends one. */
async function wait(milliseconds) {
  for (let passed = 0; passed < milliseconds; passed += 100)
    await act(() => jest.advanceTimersByTimeAsync(100));
}

/** The whole app on empty storage, with the calls that the acceptance checks need. */
export async function renderApp() {
  await AsyncStorage.clear();
  renderRouter('./app');
  jest.setSystemTime(new Date('2027-01-07T08:00:00Z'));
  await wait(400);
  const control = (id) => screen.getByTestId(id);

  return {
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
}
