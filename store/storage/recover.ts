import type { Cover } from '../logbook/cover';
import { createHeatPages } from './heat-pages';
import { firstNumberOn, parseKey } from './layout';
import { countHeat } from './page-index';
import { blankRoot, type Root } from './root';
import type { Vault } from './vault';

/**
 * A root for storage that has no readable one, made from whatever pages of heats it holds. On a new
 * device that is none. Its sequence starts from the clock, above any that a lost root can have.
 */
export async function recoverRoot(vault: Vault, blank: Cover, now: Date): Promise<Root> {
  const keys = (await vault.keys()).map(parseKey).filter(({ section }) => section === 'heats');
  // A later generation beside an earlier one is a restore that did not finish.
  const generation = keys.length > 0 ? Math.min(...keys.map((key) => key.generation)) : 0;
  const root = blankRoot({ ...blank }, generation, now.getTime());
  const pages = createHeatPages(vault, generation);

  for (const key of keys.filter((each) => each.generation === generation)) {
    const page = Number(key.name);
    for (const heat of await pages.heatsOn(page, [])) countHeat(root.tallies, heat, 1);
    // Which of the page's numbers were given out is lost, so all of them count as used.
    root.cover.lastNumber = Math.max(root.cover.lastNumber, firstNumberOn(page + 1) - 1);
  }
  return root;
}
