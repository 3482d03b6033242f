import { act, fireEvent, screen } from '@testing-library/react-native';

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
