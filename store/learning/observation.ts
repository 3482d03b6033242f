import { bathAfter } from '../model/blow';
import type { Charge } from '../model/charge';
import type { Bath } from '../model/grades';
import { modelOf, type ModelChoice } from '../model/models';
import { round, roundCarbon, roundTemperature } from '../model/precision';

/** What went into one heat, and what was measured at its end. */
export interface Observation extends Charge, Bath {
  /** Any name, or none: a plant's log has its own grades. */
  grade: string;
  o2Volume: number;
  /** It comes from the plant's log, and so never gave a bias. */
  imported?: boolean;
}

/** Measured minus predicted, free of floating-point noise. */
export const errorOf = (measured: Bath, predicted: Bath): Bath => ({
  c: round(measured.c - predicted.c, 6),
  t: round(measured.t - predicted.t, 6),
});

/** A model's error on a heat, against its value as it would be saved. */
export function modelError(observation: Observation, choice: ModelChoice): Bath {
  const { c, t } = bathAfter(modelOf(choice)(observation)(observation.o2Volume), observation);
  return errorOf(observation, { c: roundCarbon(c), t: roundTemperature(t) });
}
