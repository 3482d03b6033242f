import { markerAt, type Cover } from './cover';
import { typicalCharge } from '../learning/effects';
import {
  CALIBRATION_WINDOW,
  FEWEST_CALIBRATION_HEATS,
  fitCalibration,
  refitInterval,
} from '../learning/fit-calibration';
import type { Observation } from '../learning/observation';
import type { Steps } from '../learning/steps';

/** The cover with a fresh fit to its model, or with none if there are too few heats. */
export function* withFreshFit(cover: Cover, observations: Observation[], now: Date): Steps<Cover> {
  const heats = observations.slice(-CALIBRATION_WINDOW);
  if (heats.length < FEWEST_CALIBRATION_HEATS) return { ...cover, calibration: null };
  const calibration = {
    fit: yield* fitCalibration(cover.settings.model, heats),
    fittedAt: now.toISOString(),
    heats: heats.length,
    typical: typicalCharge(heats),
    refitIn: refitInterval(heats.length),
  };
  return { ...cover, calibration };
}

function amended(cover: Cover, change: (heatsToGo: number) => { refitIn: number; heats?: number }) {
  const { calibration } = cover;
  return {
    ...cover,
    calibration: calibration && { ...calibration, ...change(calibration.refitIn) },
  };
}

export const afterMeasurement = (cover: Cover): Cover =>
  amended(cover, (heatsToGo) => ({ refitIn: Math.max(0, heatsToGo - 1) }));

/** For when heats that the fit rests on have changed or gone. */
export const withRefitDue = (cover: Cover): Cover => amended(cover, () => ({ refitIn: 0 }));

/** The old fit, now resting on no heats, stays until a new one can be made: it beats none at all. */
export const withRestart = (cover: Cover, now: Date): Cover => ({
  ...amended(cover, () => ({ refitIn: 0, heats: 0 })),
  restart: markerAt(cover, now),
});

export function isRefitDue({ calibration }: Cover, heatsAtHand: number): boolean {
  if (!calibration || calibration.refitIn > 0) return false;
  return calibration.heats > 0 || heatsAtHand >= FEWEST_CALIBRATION_HEATS;
}
