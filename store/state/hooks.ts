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
 * What `read` finds for the query, read again after every change. Null until it is known.
 */
export function useStored<Query, Value>(
  read: (query: Query) => Promise<Value>,
  query: Query,
): { value: Value } | null {
  const overview = useApp((state) => state.overview);
  const [answer, setAnswer] = useState<{ query: Query; value: Value } | null>(null);

  useEffect(() => {
    let current = true;
    void read(query).then((value) => current && setAnswer({ query, value }));
    return () => {
      current = false;
    };
  }, [read, query, overview]);

  return Object.is(answer?.query, query) ? answer : null;
}
