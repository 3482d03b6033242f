// An installed app has these at hand. A browser fetches them later, since Start needs neither.

import { Chart } from './chart';
import { SlidingSheet } from './sliding-sheet';

export const useSheetModule = (): { SlidingSheet: typeof SlidingSheet } | undefined => ({
  SlidingSheet,
});

export const useChartModule = (): { Chart: typeof Chart } | undefined => ({ Chart });

export const canDrawCharts = (): boolean => true;

export function fetchAhead(): void {}
