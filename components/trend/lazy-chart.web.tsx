import once from 'lodash/once';
import { lazy, Suspense } from 'react';

import type { ChartProps } from './series';
import { Loading } from '../ui/empty-state';

/** Skia is 8 MB of WebAssembly, so a browser loads it only when a chart is shown. */
const Chart = lazy(async () => {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('./chart');
});

export function LazyChart(props: ChartProps) {
  return (
    <Suspense fallback={<Loading />}>
      <Chart {...props} />
    </Suspense>
  );
}

export const canDrawCharts = once(
  (): boolean => document.createElement('canvas').getContext('webgl2') !== null,
);
