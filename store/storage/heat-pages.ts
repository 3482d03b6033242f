import sortBy from 'lodash/sortBy';

import { UNREADABLE, type CheckedStore } from './checked-store';
import { BLOCK_PAGES, blockOf, pageOf, sectionKey } from './layout';
import { createPageCache } from './page-cache';
import { heatPageSchema, packPage } from './page-format';
import { blockSchema, countHeat, summarise, type Block, type Tallies } from './page-index';
import type { Root } from './root';
import type { Heat } from '../logbook/heat';
import type { Progress } from '../logbook/outcome';

/** Pages enough for plant history and a screen of scattered rows; blocks for the whole index. */
const KEPT = { pages: 80, blocks: 256 };

type Journal = Root['journal'];

export const entriesOn = (page: number, journal: Journal) =>
  journal.filter(({ number }) => pageOf(number) === page);

export function withJournal(stored: Heat[], entries: Journal): Heat[] {
  if (entries.length === 0) return stored;
  return stored
    .filter((heat) => entries.every(({ number }) => number !== heat.number))
    .concat(entries.flatMap(({ heat }) => heat ?? []))
    .sort((a, b) => a.number - b.number);
}

export const pagesIn = (block: number): number[] =>
  Array.from({ length: BLOCK_PAGES }, (_, i) => block * BLOCK_PAGES + i);

/** One generation's pages of heats and their index, as they stand with a journal laid over them. */
export function createHeatPages(store: CheckedStore, generation: number) {
  const blocks = createPageCache(store, sectionKey(generation, 'index'), blockSchema, {
    keep: KEPT.blocks,
  });
  const pages = createPageCache(store, sectionKey(generation, 'heats'), heatPageSchema, {
    keep: KEPT.pages,
    mustExist: isIndexed,
    pack: packPage,
  });

  async function isIndexed(page: number): Promise<boolean> {
    const index = await blocks.read(blockOf(page));
    return index !== UNREADABLE && Boolean(index?.[page % BLOCK_PAGES]);
  }

  async function heatsOn(page: number, journal: Journal): Promise<Heat[]> {
    const stored = await pages.read(page);
    return withJournal(stored === UNREADABLE ? [] : (stored ?? []), entriesOn(page, journal));
  }

  /** What the stored index lacks, or has wrong, is taken from the pages. */
  async function indexOf(block: number, journal: Journal): Promise<Block> {
    const stored = await blocks.read(block);
    return Promise.all(
      pagesIn(block).map((page, i) =>
        stored && stored !== UNREADABLE && entriesOn(page, journal).length === 0
          ? stored[i]
          : heatsOn(page, journal).then(summarise),
      ),
    );
  }

  /** A new index must not record an unreadable page as empty. */
  async function canIndex(block: number): Promise<boolean> {
    const stored = await blocks.read(block);
    if (stored) return stored !== UNREADABLE;
    return !(await Promise.all(pagesIn(block).map(pages.read))).includes(UNREADABLE);
  }

  return {
    heatsOn,
    indexOf,

    /** Writes the journal into its pages, then into the index. Returns the entries still needed. */
    async settle(journal: Journal): Promise<Journal> {
      const kept: Journal = [];
      /** One entry for each page written. */
      const changed: Journal = [];
      for (const page of new Set(journal.map(({ number }) => pageOf(number)))) {
        const entries = entriesOn(page, journal);
        const stored = await pages.read(page);
        if (stored === UNREADABLE) kept.push(...entries);
        else {
          await pages.write(page, withJournal(stored ?? [], entries));
          changed.push(entries[0]);
        }
      }
      for (const block of new Set(changed.map(({ number }) => blockOf(pageOf(number))))) {
        const index = await indexOf(block, changed);
        // An unreadable index may come back stale, so its entries stay to mark their pages as changed.
        if (await canIndex(block)) await blocks.write(block, index);
        else kept.push(...pagesIn(block).flatMap((page) => entriesOn(page, changed)));
      }
      return kept;
    },

    /** Fills an empty generation. The pages of one block are written while the next are made ready. */
    async fill(
      pageNumbers: number[],
      heatsFor: (page: number) => Heat[] | Promise<Heat[]>,
      progress: Progress,
    ): Promise<Tallies> {
      const filled = new Set(pageNumbers);
      const tallies: Tallies = {};
      let written = 0;
      for (const block of new Set(pageNumbers.map(blockOf))) {
        const index: Block = [];
        const failures: Promise<unknown>[] = [];
        try {
          for (const page of pagesIn(block)) {
            const onPage = filled.has(page) ? sortBy(await heatsFor(page), 'number') : [];
            index.push(summarise(onPage));
            if (onPage.length === 0) continue;
            failures.push(pages.write(page, onPage).catch((error: unknown) => error));
            for (const heat of onPage) countHeat(tallies, heat, 1);
            await progress(++written / filled.size);
          }
        } finally {
          await Promise.all(failures);
        }
        for (const failure of await Promise.all(failures)) if (failure) throw failure;
        await blocks.write(block, index);
      }
      return tallies;
    },
  };
}

export type HeatPages = ReturnType<typeof createHeatPages>;
