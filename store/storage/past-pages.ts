import { z } from 'zod';

import { pageSchemaOf, UNREADABLE, type CheckedStore } from './checked-store';
import { PAST_PAGE_HEATS, sectionKey } from './layout';
import { isNewer, mergeByAge } from '../logbook/age';
import type { HistoryImport } from '../logbook/facts';
import type { Progress } from '../logbook/outcome';
import { pastHeatSchema, type PastHeat } from '../logbook/past-heat';

export const pastPageSchema = pageSchemaOf(z.array(pastHeatSchema));

const pagesOf = (imports: HistoryImport[]) =>
  imports.flatMap(({ id, heats }) =>
    Array.from({ length: Math.ceil(heats / PAST_PAGE_HEATS) }, (_, page) => ({ id, page })),
  );

/** Imported heats. They count only once the header lists their import, and never change. */
export function pastPages(store: CheckedStore, generation: number) {
  const keyOf = (id: string, page: number) => `${sectionKey(generation, 'past')}/${id}/${page}`;

  async function read(id: string, page: number): Promise<PastHeat[]> {
    const stored = await store.read(keyOf(id, page), pastPageSchema, async () => true);
    return stored === UNREADABLE ? [] : (stored ?? []);
  }

  async function lastOf(one: HistoryImport, count: number): Promise<PastHeat[]> {
    let heats: PastHeat[] = [];
    for (const { id, page } of pagesOf([one]).reverse()) {
      if (heats.length < count) heats = [...(await read(id, page)), ...heats];
    }
    return heats;
  }

  return {
    async write(id: string, heats: PastHeat[], progress: Progress): Promise<void> {
      for (let from = 0; from < heats.length; from += PAST_PAGE_HEATS) {
        await store.writePage(
          keyOf(id, from / PAST_PAGE_HEATS),
          heats.slice(from, from + PAST_PAGE_HEATS),
        );
        await progress(from / heats.length);
      }
    },

    /** The newest `count` heats of these imports, oldest first. */
    async latest(imports: HistoryImport[], count: number): Promise<PastHeat[]> {
      let heats: PastHeat[] = [];
      for (const each of [...imports].reverse()) {
        if (heats.length < count || isNewer(each.newest, heats[0]))
          heats = mergeByAge(await lastOf(each, count), heats).slice(-count);
      }
      return heats;
    },

    async scan(
      imports: HistoryImport[],
      take: (heats: PastHeat[], importId: string) => void,
      progress: Progress,
    ): Promise<void> {
      const pages = pagesOf(imports);
      for (const [i, { id, page }] of pages.entries()) {
        take(await read(id, page), id);
        await progress(i / pages.length);
      }
    },
  };
}
