import { useLocalSearchParams } from 'expo-router';

import { isClosed } from '@/store/logbook/clock';
import type { Heat } from '@/store/logbook/heat';
import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { useNow } from '../shared/use-now';

/** The heat number in the route, if it has one. */
export function useHeatNumber(): number | undefined {
  const { number } = useLocalSearchParams<{ number?: string }>();
  return number === undefined ? undefined : Number(number);
}

/** Its `value` is undefined if there is no such heat. */
export function useHeat(number: number | undefined) {
  return useQuery(useActions().readHeat, number ?? NaN);
}

export function useIsClosed(heat: Heat): boolean {
  const now = useNow();
  return useApp((state) => isClosed(heat, state.overview.latest, now));
}
