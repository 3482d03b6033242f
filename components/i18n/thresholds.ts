import { FEWEST_RATED_HEATS, HIT_RATE_HEATS, HIT_TOLERANCE } from '@/store/learning/accuracy';
import { BIAS_LIMIT, MEMORY_SIZE, OUTLIER_LIMIT } from '@/store/learning/bias';
import { FEWEST_CALIBRATION_HEATS } from '@/store/learning/fit-calibration';
import { FEWEST_FREE_FIT_HEATS } from '@/store/learning/free-fit';
import { BASELINE_HEATS } from '@/store/learning/track-record';
import { CORRECTION_HOURS } from '@/store/logbook/clock';
import { EXPORT_EVERY_DAYS } from '@/store/logbook/facts';
import { OUTLIERS_IN_A_ROW } from '@/store/logbook/memory';
import { CRITICAL_PCT } from '@/store/model/balance/decarburisation';
import { CARBON_FLOOR_PCT } from '@/store/model/blow';
import { PHYSICAL_SHARE } from '@/store/model/calibration';
import { INPUT_LIMITS } from '@/store/model/limits';
import { OVER_OXIDISED_PCT, OVERHEATING_MARGIN, P_REVERSION } from '@/store/model/warnings';

import { formatsFor, withUnit } from './format';

/** The rules' own figures, which any sentence may quote by these names. */
export const thresholdsIn = (f: ReturnType<typeof formatsFor>) => ({
  overheatingMargin: f.amount('t', OVERHEATING_MARGIN),
  reversionTemperature: f.amount('t', P_REVERSION.aboveCelsius),
  reversionBasicity: f.number(P_REVERSION.belowBasicity, 1),
  carbonFloor: f.amount('hmC', CARBON_FLOOR_PCT),
  reblowFloor: f.amount('hmC', OVER_OXIDISED_PCT.always),
  criticalCarbon: f.amount('hmC', CRITICAL_PCT),
  leastOxygen: f.amount('o2Volume', INPUT_LIMITS.o2Volume.min),
  mostOxygen: f.amount('o2Volume', INPUT_LIMITS.o2Volume.max),
  physicalShare: withUnit(`${100 * PHYSICAL_SHARE.min}–${100 * PHYSICAL_SHARE.max}`, '%'),
  biasCarbon: f.amount('hmC', BIAS_LIMIT.c),
  biasTemperature: f.amount('t', BIAS_LIMIT.t),
  outlierCarbon: f.amount('hmC', OUTLIER_LIMIT.c),
  outlierTemperature: f.amount('t', OUTLIER_LIMIT.t),
  hitCarbon: f.amount('c', HIT_TOLERANCE.c),
  hitTemperature: f.amount('t', HIT_TOLERANCE.t),
  memoryHeats: MEMORY_SIZE,
  hitRateHeats: HIT_RATE_HEATS,
  baselineHeats: BASELINE_HEATS,
  recordHeats: FEWEST_RATED_HEATS + 1,
  calibrationHeats: FEWEST_CALIBRATION_HEATS,
  historyHeats: FEWEST_FREE_FIT_HEATS,
  outliersInARow: OUTLIERS_IN_A_ROW,
  correctionHours: CORRECTION_HOURS,
  exportDays: EXPORT_EVERY_DAYS,
});
