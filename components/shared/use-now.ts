import { useEffect, useReducer } from 'react';

import { useActions } from '@/store/state/hooks';

const MINUTE_MS = 60_000;

/** The time, for a screen that shows it: the screen is drawn again as each minute begins. */
export function useNow(): Date {
  const { now } = useActions();
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(tick, MINUTE_MS - (now().getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, ticks]);
  return now();
}
