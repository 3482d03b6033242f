import partition from 'lodash/partition';

import type { Observation } from '../learning/observation';
import { HISTORY_WINDOW } from '../learning/plant-history';
import { mergeByAge, type Age } from '../logbook/age';
import type { Converter } from '../logbook/converter';
import { teachingImports } from '../logbook/facts';
import { isMeasured, TEACHING } from '../logbook/heat';
import { observeMeasured } from '../logbook/measurement';
import { observePast } from '../logbook/past-heat';
import type { Logbook } from '../storage/logbook';

/** What a converter learns from, oldest first. */
export async function readObservations(
  logbook: Logbook,
  { id, restart }: Converter,
  pause: () => Promise<void>,
): Promise<Observation[]> {
  const { facts, settings } = logbook.header();
  const filter = { converterId: id, statuses: TEACHING, above: restart?.afterNumber };
  const own = (await logbook.heats().find(filter, HISTORY_WINDOW, pause))
    .filter(isMeasured)
    .reverse();
  const imports = teachingImports(facts, id);
  const [before, since] = partition(own, ({ number }) =>
    imports.some(({ afterNumber }) => number <= afterNumber),
  );
  const past =
    since.length < HISTORY_WINDOW
      ? await logbook.past().latest(imports, HISTORY_WINDOW - since.length)
      : [];

  const earlier = mergeByAge<Age & { observed: Observation }>(
    past.map((heat) => ({
      number: heat.number,
      at: heat.at,
      observed: observePast(heat, settings),
    })),
    before.map((heat) => ({
      number: heat.plantNumber,
      at: heat.createdAt,
      observed: observeMeasured(heat),
    })),
  );
  return [...earlier.map(({ observed }) => observed), ...since.map(observeMeasured)].slice(
    -HISTORY_WINDOW,
  );
}
