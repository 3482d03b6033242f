import { typicalCharge } from './effects';
import type { Observation } from './observation';
import { fitPlane } from './regression';
import { slopeBounds } from './slope-bounds';
import { recencyWeights, spanOf } from './statistics';
import { mapInSteps, type Steps } from './steps';
import { CARBON_FLOOR_PCT, oxygenFor } from '../model/blow';
import { heightAt, traitsOf, type Calibration, type Plane } from '../model/calibration';
import { modelOf, type ModelId } from '../model/models';
import { clamp } from '../model/precision';

export const FEWEST_CALIBRATION_HEATS = 5;

const HALF_LIFE_HEATS = 60;

/** Five half-lives: older heats would weigh 3 % together. */
export const CALIBRATION_WINDOW = 300;

/** The scatter that a sample alone brings: a share of the oxygen, and °C. Assumed. */
const LEAST_NOISE = { oxygen: 0.01, heat: 8 };

/** Heats until the next fit: every five, and sooner while each heat still tells much. */
export const refitInterval = (heatsFitted: number): number =>
  clamp(Math.floor(heatsFitted / 5), 1, 5);

/** Each heat stores its calibration, so digits that mean nothing are dropped. */
const trimmed = (value: number) => Number(value.toPrecision(5)) + 0;
const trimmedPlane = ({ constant, slopes }: Plane): Plane => ({
  constant: trimmed(constant),
  slopes: slopes.map(trimmed),
});

/** Fits the factor on oxygen, then the term on temperature, to heats given oldest first. */
export function* fitCalibration(id: ModelId, observations: Observation[]): Steps<Calibration> {
  const heats = observations.slice(-CALIBRATION_WINDOW);
  const model = modelOf({ model: id, calibration: null });
  const bounds = slopeBounds(model, typicalCharge(heats));
  const rows = yield* mapInSteps(heats, traitsOf);
  const weights = recencyWeights(heats.length, HALF_LIFE_HEATS);

  const oxygenErrors = yield* mapInSteps(heats, (heat) => {
    const neededNm3 = oxygenFor(model(heat), Math.max(heat.c, CARBON_FLOOR_PCT));
    return Math.log(heat.o2Volume / Math.max(neededNm3, 1));
  });
  const oxygen = yield* fitPlane({
    rows,
    weights,
    values: oxygenErrors,
    priors: bounds.oxygen,
    leastNoise: LEAST_NOISE.oxygen,
  });

  const heatErrors = yield* mapInSteps(heats, (heat, i) => {
    const effectiveNm3 = heat.o2Volume / Math.exp(heightAt(oxygen, rows[i]));
    return heat.t - model(heat)(effectiveNm3).temperatureC;
  });
  const heat = yield* fitPlane({
    rows,
    weights,
    values: heatErrors,
    priors: bounds.heatGiven(oxygen.slopes),
    leastNoise: LEAST_NOISE.heat,
  });

  const { low, high } = spanOf(rows);
  return {
    low: low.map(trimmed),
    high: high.map(trimmed),
    oxygen: trimmedPlane(oxygen),
    heat: trimmedPlane(heat),
  };
}
