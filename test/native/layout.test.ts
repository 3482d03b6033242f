import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Dimensions, Platform } from 'react-native';

import { NOW, tour } from '@/dev/tour';

import { faultsIn } from './layout-faults';
import { renderApp } from './render-app';
import { layOut } from './yoga';

/** Width, height, language and text scale. Each platform gets the sizes of its own devices. */
const VIEWS = Platform.select({
  ios: [
    [1180, 820, 'en', 1],
    [1180, 820, 'el', 1.35],
    [820, 1180, 'el', 1],
    [390, 844, 'en', 2],
  ],
  android: [
    [960, 600, 'el', 1],
    [800, 1280, 'en', 1.3],
    [360, 640, 'el', 1],
    [390, 844, 'el', 2],
  ],
});

test.each(VIEWS)(
  'every screen is whole at %d × %d in %s, with text × %d',
  async (width, height, language, fontScale) => {
    const window = { width, height, fontScale, scale: 2 };
    act(() => Dimensions.set({ window, screen: window }));
    getLocales.mockReturnValue([{ languageCode: language }]);
    const found = [];
    await tour(await renderApp(NOW), language, async (name) => {
      found.push(
        ...new Set(
          layOut(screen.toJSON(), window)
            .flatMap(faultsIn)
            .map((fault) => `${name}, ${fault}`),
        ),
      );
    });
    expect(found).toEqual([]);
  },
);

test('a row that grows inside a row, which a browser forgives, is found to push Save off the screen', () => {
  const view = (style, ...children) => ({ type: 'View', props: { style }, children });
  const button = (testID, style) => ({
    type: 'View',
    props: { testID, role: 'button', style: { minWidth: 48, height: 48, ...style } },
  });
  const bar = view(
    { flexDirection: 'row', alignItems: 'center' },
    view({ flexDirection: 'row' }, button('mode', { flexGrow: 1 })),
    button('save'),
  );
  expect(layOut(bar, { width: 400, height: 400 }).flatMap(faultsIn)).toEqual(['off screen: save']);
});
