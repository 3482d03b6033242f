import countBy from 'lodash/countBy';

import { createHeatPages } from './heat-pages';
import { firstNumberOn, parseKey, PAST_PAGE_HEATS } from './layout';
import { countHeat } from './page-index';
import { pastPages } from './past-pages';
import { blankRoot, type Root } from './root';
import type { Vault } from './vault';
import type { Cover } from '../logbook/cover';

/**
 * A root for storage that has no readable one, made from whatever pages it holds. On a new
 * device that is none. Its sequence starts from the clock, above any that a lost root can have.
 */
export async function recoverRoot(vault: Vault, blank: Cover, now: Date): Promise<Root> {
  const keys = (await vault.keys()).map(parseKey).filter((key) => !Number.isNaN(key.generation));
  // A later generation beside an earlier one is a restore that did not finish.
  const generation = keys.length > 0 ? Math.min(...keys.map((key) => key.generation)) : 0;
  const root = blankRoot({ ...blank }, generation, now.getTime());
  const pages = createHeatPages(vault, generation);

  const namesIn = (section: string) =>
    keys
      .filter((key) => key.generation === generation && key.section === section)
      .map(({ name }) => name);

  for (const page of namesIn('heats').map(Number)) {
    for (const heat of await pages.heatsOn(page, [])) countHeat(root.tallies, heat, 1);
    // Which of the page's numbers were given out is lost, so all of them count as used.
    root.cover.lastNumber = Math.max(root.cover.lastNumber, firstNumberOn(page + 1) - 1);
  }

  for (const [id, count] of Object.entries(countBy(namesIn('past')))) {
    const found = { id, name: id, at: now.toISOString(), heats: count * PAST_PAGE_HEATS };
    const heats = (await pastPages(vault, generation).latest([found], found.heats)).length;
    root.cover.imports = [...root.cover.imports, { ...found, heats }];
  }
  return root;
}
