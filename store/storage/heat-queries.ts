import sumBy from 'lodash/sumBy';

import { pagesIn, type HeatPages } from './heat-pages';
import { BLOCK_PAGES, blockOf, firstNumberOn, pageOf } from './layout';
import { matcherFor, totalOf, type HeatFilter } from './page-index';
import type { Root } from './root';
import type { Heat } from '../logbook/heat';
import type { Progress } from '../logbook/outcome';

/** Reads heats as of one root. */
export function heatQueries(pages: HeatPages, { tallies, journal }: Root) {
  const blocksFor = (wants: ReturnType<typeof matcherFor>) =>
    Object.keys(tallies)
      .map(Number)
      .filter((block) => wants.block(block, tallies[block]));

  /** The newest `limit` heats that match, newest first. */
  async function find(
    filter: HeatFilter,
    limit: number,
    pause?: () => Promise<void>,
  ): Promise<Heat[]> {
    const wants = matcherFor(filter);
    const found: Heat[] = [];
    for (const block of blocksFor(wants).reverse()) {
      const index = await pages.indexOf(block, journal);
      for (const page of pagesIn(block).reverse()) {
        if (wants.onPage(page, index, 1) === 0) continue;
        found.push(...(await pages.heatsOn(page, journal)).filter(wants.heat).reverse());
        if (found.length >= limit) return found.slice(0, limit);
        if (pause) await pause();
      }
    }
    return found;
  }

  /** Hands over what matches, oldest first, a page at a time, until `take` returns false. */
  async function scan(filter: HeatFilter, take: (heats: Heat[]) => unknown, progress: Progress) {
    const wants = matcherFor(filter);
    const blocks = blocksFor(wants);
    for (const [i, block] of blocks.entries()) {
      const index = await pages.indexOf(block, journal);
      for (const page of pagesIn(block).filter((each) => wants.onPage(each, index, 1) > 0)) {
        if (take((await pages.heatsOn(page, journal)).filter(wants.heat)) === false) return;
        await progress((i + (page % BLOCK_PAGES) / BLOCK_PAGES) / blocks.length);
      }
    }
  }

  return {
    find,
    scan,

    /** From the index alone. */
    async count(filter: HeatFilter, pause: () => Promise<void>): Promise<number> {
      if (!filter.grade && !filter.search) return totalOf(tallies, filter);
      const wants = matcherFor(filter);
      let heats = 0;
      for (const block of blocksFor(wants)) {
        const index = await pages.indexOf(block, journal);
        heats += sumBy(pagesIn(block), (page) => wants.onPage(page, index));
        await pause();
      }
      return heats;
    },

    async numbered(number: number): Promise<Heat | undefined> {
      if (!(blockOf(pageOf(number)) in tallies)) return undefined;
      return (await pages.heatsOn(pageOf(number), journal)).find((heat) => heat.number === number);
    },

    async firstSince(time: number, converterId: string): Promise<Heat | undefined> {
      const found: Heat[] = [];
      const during = { start: time, end: Infinity };
      await scan(
        { during, converterId },
        (heats) => found.push(...heats) === 0,
        () => {},
      );
      return found.at(0);
    },

    /** Counts whole blocks by their tallies, and reads only the one that `number` is in. */
    async outliersAbove(number: number, converterId: string): Promise<number> {
      const outliers = { statuses: ['outlier'], converterId } as const;
      const block = blockOf(pageOf(number));
      const later = Object.entries(tallies).filter(([each]) => Number(each) > block);
      const below = firstNumberOn((block + 1) * BLOCK_PAGES);
      const near = await find({ ...outliers, above: number, below }, Infinity);
      return near.length + totalOf(Object.fromEntries(later), outliers);
    },

    /** Brings the index into memory, so that the first search need not wait for it. */
    async warmIndex(pause: () => Promise<void>): Promise<void> {
      for (const block of blocksFor(matcherFor({})).reverse()) {
        await pages.indexOf(block, journal);
        await pause();
      }
    },
  };
}
