import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

import type { CheckedStore } from './checked-store';
import { createHeatPages } from './heat-pages';
import { firstNumberOn, parseKey, PAST_PAGE_HEATS } from './layout';
import { countHeat } from './page-index';
import { pastPages } from './past-pages';
import { blankRoot, type Root } from './root';
import { FIRST_CONVERTER } from '../logbook/converter';
import type { Header } from '../logbook/header';
import { idsOf } from '../model/materials';

/** A later generation beside an earlier one is a restore or an upgrade that did not finish. */
export async function oldestGeneration(store: CheckedStore): Promise<number> {
  const keys = (await store.keys()).map(parseKey).filter((key) => !Number.isNaN(key.generation));
  // What an upgrade left behind has no index.
  return (
    (
      minBy(
        keys.filter(({ section }) => section === 'index'),
        'generation',
      ) ?? minBy(keys, 'generation')
    )?.generation ?? 0
  );
}

/**
 * A root for storage that has no readable one, made from whatever pages it holds. On a new
 * device that is none. Its sequence starts from the clock, above any that a lost root can have.
 */
export async function recoverRoot(
  store: CheckedStore,
  generation: number,
  blank: Header,
  now: Date,
): Promise<Root> {
  const keys = (await store.keys()).map(parseKey);
  const facts = { ...blank.facts };
  const converterIds = new Set(idsOf(blank.converters));
  const root = blankRoot(blank, generation, now.getTime());
  const pages = createHeatPages(store, generation);

  const namesIn = (section: string) =>
    keys
      .filter((key) => key.generation === generation && key.section === section)
      .map(({ name }) => name);

  for (const page of namesIn('heats').map(Number)) {
    for (const heat of await pages.heatsOn(page, [])) {
      countHeat(root.tallies, heat, 1);
      converterIds.add(heat.converterId);
    }
    // Which of the page's numbers were given out is lost, so all of them count as used.
    facts.lastNumber = Math.max(facts.lastNumber, firstNumberOn(page + 1) - 1);
  }

  for (const [id, count] of Object.entries(countBy(namesIn('past')))) {
    // Among several converters, it is not known whose these are, so they teach none.
    const found = {
      id,
      name: id,
      at: now.toISOString(),
      heats: count * PAST_PAGE_HEATS,
      converterId: FIRST_CONVERTER.id,
      afterNumber: 0,
      newest: {},
      beforeRestart: converterIds.size > 1,
    };
    const heats = (await pastPages(store, generation).latest([found], found.heats)).length;
    facts.imports = [...facts.imports, { ...found, heats }];
  }
  const converters = [...converterIds].map((id, i) => ({
    ...FIRST_CONVERTER,
    id,
    name: `LD${i + 1}`,
  }));
  return { ...root, header: { ...blank, converters, facts } };
}
