import { HIT_RATE_HEATS } from '../learning/accuracy';
import type { Converter } from '../logbook/converter';
import {
  isMeasured,
  TEACHING,
  type Heat,
  type HeatStatus,
  type MeasuredHeat,
} from '../logbook/heat';
import {
  hitRatesOf,
  memoryCandidates,
  memoryOf,
  type HitRates,
  type Memory,
} from '../logbook/memory';
import { TREND_LOOKBACK } from '../logbook/trend';
import type { Logbook } from '../storage/logbook';

const LATEST_HEATS = 5;

export interface ConverterRecord {
  last: Heat | undefined;
  /** Those that teach, oldest first. */
  measured: MeasuredHeat[];
  memory: Memory;
  hitRates: HitRates;
}

/** All that daily work needs of the logbook. It is read from the newest pages alone. */
export interface Overview {
  heats: number;
  waiting: number;
  /** Newest first. */
  latest: Heat[];
  converters: Record<string, ConverterRecord>;
}

export const EMPTY_OVERVIEW: Overview = { heats: 0, waiting: 0, latest: [], converters: {} };

async function readRecord(logbook: Logbook, converter: Converter): Promise<ConverterRecord> {
  const heats = logbook.heats();
  const converterId = converter.id;
  const last = async (count: number, statuses: readonly HeatStatus[]) =>
    (await heats.find({ statuses, converterId }, count)).filter(isMeasured).reverse();

  const measured = await last(TREND_LOOKBACK, TEACHING);
  const rated = await last(HIT_RATE_HEATS, ['measured']);
  const dropped = await heats.outliersAbove(
    rated.length < HIT_RATE_HEATS ? 0 : rated[0].number,
    converterId,
  );

  return {
    last: (await heats.find({ converterId }, 1)).at(0),
    measured,
    memory: memoryOf(memoryCandidates(rated, measured), logbook.header(), converter),
    hitRates: hitRatesOf(rated, dropped),
  };
}

export async function readOverview(logbook: Logbook): Promise<Overview> {
  const converters: Overview['converters'] = {};
  for (const converter of logbook.header().converters)
    converters[converter.id] = await readRecord(logbook, converter);
  return {
    heats: logbook.count(),
    waiting: logbook.count({ statuses: ['predicted'] }),
    latest: await logbook.heats().find({}, LATEST_HEATS),
    converters,
  };
}
