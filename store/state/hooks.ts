import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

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

export interface QueryResult<Value> {
  /** Null until it is known. */
  found: { value: Value } | null;
  failed: boolean;
  retry: () => void;
}

/**
 * What `read` finds for the query, read again after every change to the logbook. Queries are
 * compared by their fields. With `keepLast`, the last answer stays until the next one comes.
 */
export function useQuery<Query, Value>(
  read: (query: Query, signal: AbortSignal) => Promise<Value>,
  asked: Query,
  { keepLast = false } = {},
): QueryResult<Value> {
  const overview = useApp((state) => state.overview);
  const [query, setQuery] = useState(asked);
  if (!shallow(query, asked)) setQuery(asked);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ query: Query; found: { value: Value } | null }>();

  useEffect(() => {
    const superseded = new AbortController();
    void read(query, superseded.signal)
      .then(
        (value) => ({ value }),
        () => null,
      )
      .then((found) => superseded.signal.aborted || setAnswer({ query, found }));
    return () => superseded.abort();
  }, [read, query, overview, attempt]);

  const shown = keepLast || Object.is(answer?.query, query) ? answer : undefined;
  return {
    found: shown?.found ?? null,
    failed: shown?.found === null,
    retry: () => setAttempt(attempt + 1),
  };
}
