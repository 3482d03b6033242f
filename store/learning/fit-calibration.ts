import mapValues from 'lodash/mapValues';

import { featureFields, typicalCharge } from './effects';
import type { Observation } from './observation';
import { evaluate, fitLinear } from './regression';
import { slopeBounds } from './slope-bounds';
import { rangesOf, recencyWeights } from './statistics';
import { mapInSteps, type Steps } from './steps';
import { CARBON_FLOOR_PCT, oxygenFor } from '../model/blow';
import { byField } from '../model/by-field';
import { featuresOf, type Calibration } from '../model/calibration';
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

/** Fits the factor on oxygen, then the term on temperature, to heats given oldest first. */
export function* fitCalibration(id: ModelId, observations: Observation[]): Steps<Calibration> {
  const heats = observations.slice(-CALIBRATION_WINDOW);
  const model = modelOf({ model: id, calibration: null });
  const typical = typicalCharge(heats);
  const fields = featureFields(typical.materials);
  const bounds = slopeBounds(model, typical, fields);
  const rows = yield* mapInSteps(heats, (heat) => featuresOf(heat, fields));
  const weights = recencyWeights(heats.length, HALF_LIFE_HEATS);

  const oxygenErrors = yield* mapInSteps(heats, (heat) => {
    const neededNm3 = oxygenFor(model(heat), Math.max(heat.c, CARBON_FLOOR_PCT));
    return Math.log(heat.o2Volume / Math.max(neededNm3, 1));
  });
  const oxygen = yield* fitLinear({
    rows,
    weights,
    values: oxygenErrors,
    priors: bounds.oxygen,
    leastNoise: LEAST_NOISE.oxygen,
  });

  const heatErrors = yield* mapInSteps(heats, (heat, i) => {
    const effectiveNm3 = heat.o2Volume / Math.exp(evaluate(oxygen, rows[i]));
    return heat.t - model(heat)(effectiveNm3).celsius;
  });
  const heat = yield* fitLinear({
    rows,
    weights,
    values: heatErrors,
    priors: bounds.heatGiven(oxygen.slopes),
    leastNoise: LEAST_NOISE.heat,
  });

  const ranges = rangesOf(rows);
  return {
    constant: mapValues({ oxygen: oxygen.constant, heat: heat.constant }, trimmed),
    slopes: byField(fields, (_, i) =>
      mapValues({ ...ranges[i], oxygen: oxygen.slopes[i], heat: heat.slopes[i] }, trimmed),
    ),
  };
}
