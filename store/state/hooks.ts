import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { App } from './app';
import type { AppState } from './app-state';

export const AppContext = createContext<App | null>(null);

function useAppContext(): App {
  const app = use(AppContext);
  if (!app) throw new Error('AppContext is missing');
  return app;
}

export const useApp = <Slice>(select: (state: AppState) => Slice): Slice =>
  useStore(useAppContext().store, select);

export const useActions = (): App['actions'] => useAppContext().actions;

/**
 * What `read` finds in the logbook, read again after every change. Null until the first answer,
 * and again whenever `read` itself changes, so it must be memoised.
 */
export function useStored<Value>(read: () => Promise<Value>): { value: Value } | null {
  const overview = useApp((state) => state.overview);
  const [answer, setAnswer] = useState<{ read: unknown; value: Value } | null>(null);

  useEffect(() => {
    let current = true;
    void read().then((value) => current && setAnswer({ read, value }));
    return () => {
      current = false;
    };
  }, [read, overview]);

  return answer?.read === read ? answer : null;
}
