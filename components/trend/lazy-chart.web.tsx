import { WithSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import once from 'lodash/once';

import type { ChartProps } from './chart-props';
import { Loading } from '../ui/empty-state';

const loadChart = () => import('./chart');
const SKIA = { locateFile: (file: string) => `/${file}` };

/** Skia is 8 MB of WebAssembly, so a browser loads it only when a chart is shown. */
export function LazyChart(props: ChartProps) {
  return (
    <WithSkiaWeb
      opts={SKIA}
      getComponent={loadChart}
      componentProps={props}
      fallback={<Loading />}
    />
  );
}

export const canDrawCharts = once(
  (): boolean => document.createElement('canvas').getContext('webgl2') !== null,
);
