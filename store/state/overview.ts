import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { HIT_RATE_HEATS } from '../learning/accuracy';
import { MEMORY_SIZE, NO_BIAS } from '../learning/bias';
import { isMeasured, type Heat, type MeasuredHeat, type Standing } from '../logbook/heat';
import { hitRatesOf, memoryOf, RETRIED_HEATS, type HitRates, type Memory } from '../logbook/memory';
import { TREND_LOOKBACK } from '../logbook/trend';
import type { Logbook } from '../storage/logbook';

const LATEST_HEATS = 5;

/** All that daily work needs of the logbook. It is read from the newest pages alone. */
export interface Overview {
  heats: number;
  waiting: number;
  /** Newest first. */
  latest: Heat[];
  /** Oldest first. */
  measured: MeasuredHeat[];
  memory: Memory;
  hitRates: HitRates;
}

export const EMPTY_OVERVIEW: Overview = {
  heats: 0,
  waiting: 0,
  latest: [],
  measured: [],
  memory: { bias: NO_BIAS, heatIds: [], notLearning: false },
  hitRates: hitRatesOf([], 0),
};

export async function readOverview(logbook: Logbook): Promise<Overview> {
  const heats = logbook.heats();
  const last = async (count: number, ...standings: Standing[]) =>
    (await heats.find({ standings }, count)).filter(isMeasured).reverse();

  const measured = await last(TREND_LOOKBACK, 'sound', 'outlier');
  const sound = await last(HIT_RATE_HEATS, 'sound');
  const dropped = await heats.outliersAbove(sound.length < HIT_RATE_HEATS ? 0 : sound[0].number);
  const candidates = [...sound.slice(-MEMORY_SIZE), ...measured.slice(-RETRIED_HEATS)];
  return {
    heats: logbook.count(),
    waiting: logbook.count(['predicted']),
    latest: await heats.find({}, LATEST_HEATS),
    measured,
    memory: memoryOf(sortBy(uniqBy(candidates, 'number'), 'number'), logbook.cover()),
    hitRates: hitRatesOf(sound, dropped),
  };
}
