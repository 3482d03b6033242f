import mean from 'lodash/mean';

import { HIT_TOLERANCE, medianBath, sizeOf } from './accuracy';
import { biasFrom, remembered } from './bias';
import { FEWEST_CALIBRATION_HEATS, fitCalibration } from './fit-calibration';
import { errorOf, modelError, type Observation } from './observation';
import { standardDeviation } from './statistics';
import { mapInSteps, type Steps } from './steps';
import type { Bath } from '../model/grades';
import type { ModelId } from '../model/models';

/** The typical (median) error on recent heats, as the app stands and as calibrated. */
export interface CalibrationOffer {
  heats: number;
  before: Bath;
  after: Bath;
}

const TRIAL_HEATS = 100;
const FOLDS = 5;

/** A clear gain is this many standard errors, and shrinks the errors by about a quarter. */
const CLEAR = { standardErrors: 3, gain: 0.3 };

/** Logarithmic, so that one mistyped measurement cannot decide the trial. */
const lossOf = ({ c, t }: Bath) =>
  Math.log1p(Math.abs(c) / HIT_TOLERANCE.c) + Math.log1p(Math.abs(t) / HIT_TOLERANCE.t);

function clearlyBeats(challenger: Bath[], holder: Bath[]): boolean {
  const gains = holder.map((error, i) => lossOf(error) - lossOf(challenger[i]));
  // A handful of heats can agree by chance, so their spread is never taken as less than the gain.
  const standardError = Math.max(standardDeviation(gains), CLEAR.gain) / Math.sqrt(gains.length);
  return mean(gains) > Math.max(CLEAR.gain, CLEAR.standardErrors * standardError);
}

/** Each heat's error under a calibration that was fitted without it. */
function* leftOutErrors(model: ModelId, heats: Observation[]): Steps<Bath[]> {
  const errors: Bath[] = [];
  for (let fold = 0; fold < FOLDS; fold++) {
    const others = heats.filter((_, i) => i % FOLDS !== fold);
    const calibration = yield* fitCalibration(model, others);
    for (let i = fold; i < heats.length; i += FOLDS) {
      errors[i] = modelError(heats[i], { model, calibration });
    }
  }
  return errors;
}

/** An offer, if calibration clearly beats the model both with and without its bias memory. */
export function* weighCalibration(
  { model, alpha }: { model: ModelId; alpha: number },
  observations: Observation[],
): Steps<CalibrationOffer | null> {
  const heats = observations.slice(-TRIAL_HEATS);
  if (heats.length < FEWEST_CALIBRATION_HEATS) return null;

  const plain = yield* mapInSteps(heats, (heat) => modelError(heat, { model, calibration: null }));
  const lessons = plain.map((error) => ({ error }));
  const corrected = yield* mapInSteps(plain, (error, i) =>
    errorOf(error, biasFrom(remembered(lessons.slice(0, i)), alpha)),
  );
  const calibrated = yield* leftOutErrors(model, heats);
  if (!clearlyBeats(calibrated, corrected) || !clearlyBeats(calibrated, plain)) return null;

  return {
    heats: heats.length,
    before: medianBath(corrected.map(sizeOf)),
    after: medianBath(calibrated.map(sizeOf)),
  };
}
