import isEqual from 'lodash/isEqual';

import {
  BACKTEST_HEATS,
  CALIBRATED_BACKTEST,
  extendBacktest,
  PLAIN_BACKTEST,
  type Backtest,
  type Method,
} from './backtest';
import { calibrationOffer, type CalibrationOffer } from './calibration-offer';
import { FEWEST_CALIBRATION_HEATS } from './fit-calibration';
import { learnLab, type LabHistory } from './lab-estimates';
import type { Observation } from './observation';
import { learnHistory, type PlantHistory } from './plant-history';
import type { Steps } from './steps';

/** All that follows from a converter's heats, but for the bias and the calibration in force. */
export interface Learned {
  method: Method;
  /** Oldest first. */
  heats: Observation[];
  plain: Backtest;
  calibrated: Backtest;
  /** Null while there are too few heats to calibrate on. */
  offer: CalibrationOffer | null;
  history: PlantHistory | null;
  lab: LabHistory;
}

/** Whether `heats` are the last of `earlier`. */
const endAlike = (earlier: Observation[], heats: Observation[]) =>
  heats.length >= earlier.length - 1 &&
  isEqual(earlier.slice(earlier.length - heats.length), heats);

/** Learns from heats given oldest first. If just one is new since `previous`, it carries on from there. */
export function* learn(
  { model, alpha }: Method,
  heats: Observation[],
  previous?: Learned,
): Steps<Learned> {
  const method = { model, alpha };
  const comparable = previous && isEqual(previous.method, method) ? previous : null;
  if (comparable?.heats.length === heats.length && endAlike(comparable.heats, heats))
    return comparable;

  const from = comparable && endAlike(comparable.heats, heats.slice(0, -1)) ? comparable : null;
  const count = from ? 1 : BACKTEST_HEATS;
  const plain = yield* extendBacktest(from?.plain ?? PLAIN_BACKTEST, method, heats, count);
  const calibrated = yield* extendBacktest(
    from?.calibrated ?? CALIBRATED_BACKTEST,
    method,
    heats,
    count,
  );
  return {
    method,
    heats,
    plain,
    calibrated,
    offer: heats.length < FEWEST_CALIBRATION_HEATS ? null : calibrationOffer(plain, calibrated),
    history: yield* learnHistory(heats, from?.history ?? null),
    lab: yield* learnLab(heats, from?.lab),
  };
}
