import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest `handler`, so that `memo` holds. */
export function useHandler<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args: Args) => latest.current(...args), []);
}
