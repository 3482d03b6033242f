import sumBy from 'lodash/sumBy';

import { LOG_LENGTH, type BlowEvent, type Heat } from './heat';
import { blownOf } from './measurement';
import { tonnesOf, withField } from '../model/charge';
import { finishBlow, type Finish } from '../model/finish';
import { inWindow } from '../model/grades';
import type { Bath } from '../model/quantities';

export const withBlowEvent = (heat: Heat, event: BlowEvent): Heat => ({
  ...heat,
  blowLog: [...heat.blowLog, event].slice(-LOG_LENGTH.blow),
});

export const withoutLastBlowEvent = (heat: Heat): Heat => ({
  ...heat,
  blowLog: heat.blowLog.slice(0, -1),
});

/** Ore added without oxygen is logged like a reblow, but is not counted as one. */
export const reblowsOf = (heat: Heat) =>
  heat.blowLog.filter((event) => event.kind === 'reblow').filter(({ o2Volume }) => o2Volume > 0);

/**
 * The sample that the blow can be finished from: the latest word on the bath, if that is an in-blow
 * reading or a measurement outside the window. After a reblow, no earlier sample describes it.
 */
export function sampleToFinish({ grade, measurement, blowLog }: Heat): Bath | null {
  const last = blowLog.at(-1);
  if (last && !(measurement && Date.parse(measurement.takenAt) > Date.parse(last.at))) {
    return last.kind === 'reading' ? last : null;
  }
  return measurement && !inWindow(grade, measurement) ? measurement : null;
}

/** Under the heat's own model and calibration, on the charge as it now stands in the vessel. */
export function finishFrom(heat: Heat, sample: Bath): Finish {
  const blown = blownOf(heat, heat.measurement ?? heat.pending);
  const ore =
    tonnesOf(blown, 'ore') +
    sumBy(heat.blowLog, (event) => (event.kind === 'reblow' ? event.ore : 0));
  return finishBlow(withField({ ...heat, ...blown }, 'ore', ore), sample, heat);
}
