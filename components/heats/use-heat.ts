import { useLocalSearchParams } from 'expo-router';

import { useActions, useStored } from '@/store/state/hooks';

/** The heat number in the route, if it has one. */
export function useHeatNumber(): number | undefined {
  const { number } = useLocalSearchParams<{ number?: string }>();
  return number === undefined ? undefined : Number(number);
}

/** Null while it loads; its `value` is undefined if there is no such heat. */
export function useHeat(number: number | undefined) {
  return useStored(useActions().readHeat, number ?? NaN);
}
