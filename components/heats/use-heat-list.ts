import { startTransition, useEffect, useRef, useState } from 'react';

import type { Heat } from '@/store/logbook/heat';
import type { ListFilter } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { afterPaint } from '../ui/after-paint';
import { useHandler } from '../ui/use-handler';

/** The first rows are few, so that they come at once even from scattered pages. */
export const ROWS = { first: 4, more: 12 };

interface Listed {
  filter: ListFilter;
  heats: Heat[];
  complete: boolean;
}

let place: { filter: ListFilter; row: number } | undefined;

/** The row that the list was scrolled to. It outlasts the screen, but not a change of filter. */
export const scrolledTo = {
  get: (filter: ListFilter) => (place?.filter === filter ? place.row : 0),
  set: (filter: ListFilter, row: number) => void (place = { filter, row }),
};

/** The filtered heats, read a screenful at a time, and again after every change. */
export function useHeatList() {
  const { readList } = useActions();
  const filter = useApp((state) => state.listFilter);
  const overview = useApp((state) => state.overview);
  const [listed, setListed] = useState<Listed | null>(null);
  const extending = useRef<Listed | null>(null);

  useEffect(() => {
    let current = true;
    const row = scrolledTo.get(filter);
    const count = row > 0 ? row + ROWS.more : ROWS.first;
    void readList(filter, [], count).then(
      (heats) => current && setListed({ filter, heats, complete: heats.length < count }),
    );
    return () => {
      current = false;
    };
  }, [readList, filter, overview]);

  async function readMore() {
    if (!listed || listed.complete || extending.current === listed) return;
    extending.current = listed;
    await afterPaint();
    const more = await readList(listed.filter, listed.heats, ROWS.more);
    const extended = {
      ...listed,
      heats: [...listed.heats, ...more],
      complete: more.length < ROWS.more,
    };
    startTransition(() => setListed((now) => (now === listed ? extended : now)));
  }

  return { listed, readMore: useHandler(readMore) };
}
