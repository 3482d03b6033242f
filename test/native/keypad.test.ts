import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderApp } from './render-app';

test('keys that a busy phone takes before it draws, or reports the focus, all count', async () => {
  const ui = await renderApp();
  await ui.tap('new-heat');
  fireEvent(screen.getByTestId('input-lime'), 'focus', {});
  await ui.tap('key-6');
  await act(async () => {
    for (const key of ['point', '5', 'next', '2'])
      fireEvent.press(screen.getByTestId(`key-${key}`));
  });
  fireEvent(screen.getByTestId('input-dolomite'), 'focus', {});
  await ui.tap('key-point', 'key-4');
  ui.expectValue('lime', '6.5');
  ui.expectValue('dolomite', '2.4');
});

test('a tap selects the value for a hardware keyboard, and the keypad follows the caret', async () => {
  const ui = await renderApp();
  await ui.tap('new-heat', 'input-hmTemp', 'key-1', 'key-4', 'input-hmTemp');
  const field = () => screen.getByTestId('input-hmTemp');
  expect(field().props).toMatchObject({
    selection: { start: 0, end: 2 },
    disableKeyboardShortcuts: true,
  });
  await act(() => jest.advanceTimersByTimeAsync(500));
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
  await ui.tap('key-3', 'key-0');
  ui.expectValue('hmTemp', '1304');
});

test('nothing that scrolls swallows a tap while a field has the focus', async () => {
  const ui = await renderApp();
  await ui.tap('new-heat', 'why');
  const scrollers = screen.UNSAFE_getAllByType('RCTScrollView');
  expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual(
    Array(3).fill('handled'),
  );
});

if (Platform.OS === 'android') {
  test('Back puts the keypad away and stays on the screen', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const ui = await renderApp();
    await ui.tap('new-heat', 'input-lime');
    await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.queryByTestId('key-1')).toBeNull();
  });
} else {
  test('VoiceOver is told of an error, and reaches each of a picker’s rows', async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    const ui = await renderApp();
    await ui.tap('new-heat', 'input-hmC', 'key-6', 'grade');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]).toMatch(
      /Only 3.5–5/,
    );
    const row = screen.getByTestId('grade-C45');
    const wrappers = [];
    for (let view = row.parent; view; view = view.parent)
      if (typeof view.type === 'string') wrappers.push(view);
    expect(wrappers.filter(({ props }) => props.accessible)).toEqual([]);
    await ui.tap('grade-C45');
    ui.expectValue('targetC', '0.4');
  });
}
