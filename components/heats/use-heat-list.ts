import { useState } from 'react';

import type { ListFilter } from '@/store/state/app-state';
import { useActions, useApp, useQuery } from '@/store/state/hooks';

/** About a screenful. */
export const ROWS_AT_ONCE = 10;

let place: { filter: ListFilter; row: number } | undefined;

/** The row that the list was scrolled to. It outlasts the screen, but not a change of filter. */
export const scrolledTo = {
  get: (filter: ListFilter) => (place?.filter === filter ? place.row : 0),
  set: (filter: ListFilter, row: number) => void (place = { filter, row }),
};

/** The filtered heats, read a screenful at a time. */
export function useHeatList() {
  const filter = useApp((state) => state.listFilter);
  const first = () => ({ filter, rows: scrolledTo.get(filter) + ROWS_AT_ONCE });
  const [query, setQuery] = useState(first);
  if (query.filter !== filter) setQuery(first);
  const answer = useQuery(useActions().readList, query, { keepLast: true });
  const listed = answer.found?.value;

  function readMore() {
    if (listed?.heats.length === query.rows) setQuery({ filter, rows: query.rows + ROWS_AT_ONCE });
  }

  return { answer, listed, readMore };
}
