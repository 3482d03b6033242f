import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { HIT_RATE_HEATS } from '../learning/accuracy';
import { MEMORY_SIZE, NO_BIAS } from '../learning/bias';
import { converterOf } from '../logbook/header';
import {
  isMeasured,
  WITH_MEASUREMENT,
  type Heat,
  type HeatStatus,
  type MeasuredHeat,
} from '../logbook/heat';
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
  /** The rest is of the converter that the screens show. */
  last: Heat | undefined;
  /** Oldest first. */
  measured: MeasuredHeat[];
  memory: Memory;
  hitRates: HitRates;
}

export const EMPTY_OVERVIEW: Overview = {
  heats: 0,
  waiting: 0,
  latest: [],
  last: undefined,
  measured: [],
  memory: { bias: NO_BIAS, heatIds: [], notLearning: false },
  hitRates: hitRatesOf([], 0),
};

export async function readOverview(logbook: Logbook): Promise<Overview> {
  const heats = logbook.heats();
  const converterId = converterOf(logbook.header()).id;
  const last = async (count: number, statuses: readonly HeatStatus[]) =>
    (await heats.find({ statuses, converterId }, count)).filter(isMeasured).reverse();

  const measured = await last(TREND_LOOKBACK, WITH_MEASUREMENT);
  const rated = await last(HIT_RATE_HEATS, ['measured']);
  const dropped = await heats.outliersAbove(
    rated.length < HIT_RATE_HEATS ? 0 : rated[0].number,
    converterId,
  );
  const candidates = [...rated.slice(-MEMORY_SIZE), ...measured.slice(-RETRIED_HEATS)];
  return {
    heats: logbook.count(),
    waiting: logbook.count({ statuses: ['predicted'] }),
    latest: await heats.find({}, LATEST_HEATS),
    last: (await heats.find({ converterId }, 1)).at(0),
    measured,
    memory: memoryOf(sortBy(uniqBy(candidates, 'number'), 'number'), logbook.header()),
    hitRates: hitRatesOf(rated, dropped),
  };
}
