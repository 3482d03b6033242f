import { median } from './statistics';
import { oxygenFor, type Model } from '../model/blow';
import type { Trait } from '../model/calibration';
import { byField, CHARGE_FIELDS, type Charge } from '../model/charge';

/** The charge around which a plant's slopes are judged. */
export const typicalCharge = (charges: Charge[]): Charge =>
  byField(CHARGE_FIELDS, (field) => median(charges.map((charge) => charge[field])));

/** [%] Late in the blow, where oxygen moves temperature most and bounds are hardest to keep. */
const END_CARBON_PCT = 0.04;

/** Small enough to stay on the tangent, large enough to stand clear of the solver's tolerance. */
const NUDGE = 1e-3;

/** What one more unit of an input does. */
export interface Effect {
  /** [Nm³] and [°C] when blown to the same carbon, as a recipe is. */
  oxygen: number;
  recipeHeat: number;
  /** [°C] On the same oxygen, as a forecast is. */
  forecastHeat: number;
}

/** How a model responds around a charge. */
export function effectsIn(model: Model, charge: Charge) {
  const curve = model(charge);
  const o2Volume = oxygenFor(curve, END_CARBON_PCT);
  const { temperatureC } = curve(o2Volume);
  return {
    o2Volume,
    /** [°C/Nm³] */
    heatOfOxygen: curve(o2Volume + 1).temperatureC - temperatureC,
    of(trait: Trait): Effect {
      const nudged = model({ ...charge, [trait]: charge[trait] + NUDGE });
      const needed = oxygenFor(nudged, END_CARBON_PCT);
      return {
        oxygen: (needed - o2Volume) / NUDGE,
        recipeHeat: (nudged(needed).temperatureC - temperatureC) / NUDGE,
        forecastHeat: (nudged(o2Volume).temperatureC - temperatureC) / NUDGE,
      };
    },
  };
}
