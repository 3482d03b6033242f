/* eslint-disable @typescript-eslint/no-require-imports -- an import would run at once, and `import()` would make another chunk */

// The sheet and the chart share Reanimated, and Expo loads what two chunks share at the start. So they are one.

export { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export const sheetModule = () => require('./sliding-sheet') as typeof import('./sliding-sheet');

/** Only once Skia is loaded. */
export const chartModule = () => require('./chart') as typeof import('./chart');
