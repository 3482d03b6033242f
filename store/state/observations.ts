import { LIST_STATUSES } from './app-state';
import type { Observation } from '../learning/observation';
import { HISTORY_WINDOW } from '../learning/plant-history';
import { isMeasured } from '../logbook/heat';
import { observe } from '../logbook/measurement';
import type { Logbook } from '../storage/logbook';

/** What calibration and plant history learn from, oldest first: imported heats, then the device's. */
export async function readObservations(
  logbook: Logbook,
  pause: () => Promise<void>,
): Promise<Observation[]> {
  const { restart, imports } = logbook.cover();
  const filter = { standings: LIST_STATUSES.measured, above: restart?.afterNumber };
  const own = (await logbook.heats().find(filter, HISTORY_WINDOW, pause))
    .filter(isMeasured)
    .reverse();
  const current = imports.filter(({ at }) => !restart || Date.parse(at) > Date.parse(restart.at));
  const past = await logbook.past().latest(current, HISTORY_WINDOW - own.length);
  return [
    ...past.map((heat) => ({ ...heat, imported: true })),
    ...own.map((heat) => observe(heat, heat.measurement)),
  ];
}
