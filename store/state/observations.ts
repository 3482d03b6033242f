import type { Observation } from '../learning/observation';
import { HISTORY_WINDOW } from '../learning/plant-history';
import type { Converter } from '../logbook/converter';
import { isMeasured, TEACHING } from '../logbook/heat';
import { observe } from '../logbook/measurement';
import { observePast } from '../logbook/past-heat';
import type { Logbook } from '../storage/logbook';

/** What a converter learns from, oldest first: imported heats, then the device's own. */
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
  const imports = facts.imports.filter(
    ({ converterId, beforeRestart }) => converterId === id && !beforeRestart,
  );
  const past = await logbook.past().latest(imports, HISTORY_WINDOW - own.length);
  return [
    ...past.map((heat) => observePast(heat, settings.materials)),
    ...own.map((heat) => observe(heat, heat.measurement)),
  ];
}
