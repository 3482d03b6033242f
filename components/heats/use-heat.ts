import { useLocalSearchParams } from 'expo-router';

import { useActions, useQuery } from '@/store/state/hooks';

/** The heat number in the route, if it has one. */
export function useHeatNumber(): number | undefined {
  const { number } = useLocalSearchParams<{ number?: string }>();
  return number === undefined ? undefined : Number(number);
}

/** Its `value` is undefined if there is no such heat. */
export function useHeat(number: number | undefined) {
  return useQuery(useActions().readHeat, number ?? NaN);
}
