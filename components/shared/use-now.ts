import { useEffect, useState } from 'react';

import { useActions } from '@/store/state/hooks';

const MINUTE_MS = 60_000;

/** The time, for a screen that shows it: the screen is drawn again as each minute begins. */
export function useNow(): Date {
  const { now } = useActions();
  const [time, setTime] = useState(now);
  useEffect(() => {
    const timer = setTimeout(() => setTime(now()), MINUTE_MS - (time.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, time]);
  return time;
}
