import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { median } from './statistics';
import { oxygenFor, type Model } from '../model/blow';
import { byField } from '../model/by-field';
import { READINGS } from '../model/calibration';
import { fieldOf, HOT_METAL_FIELDS, tonnesOf, withField, type Charge } from '../model/charge';
import { idsOf, type Material } from '../model/materials';

/** The materials that any of the charges holds, each with its latest analysis. */
export function materialsUsed(charges: Charge[]): Material[] {
  const lists = uniq(charges.map(({ materials }) => materials)).reverse();
  return uniqBy(lists.flat(), 'id').filter(({ id }) =>
    charges.some((charge) => tonnesOf(charge, id) > 0),
  );
}

/** The fields of a charge that are learned on. */
export const featureFields = (materials: Material[]): string[] => [
  ...READINGS,
  ...idsOf(materials),
];

/** The charge around which a plant's slopes are judged. */
export function typicalCharge(charges: Charge[]): Charge {
  const materials = materialsUsed(charges);
  const middle = (field: string) => median(charges.map((charge) => fieldOf(charge, field)));
  return {
    ...byField(HOT_METAL_FIELDS, middle),
    materials,
    additions: byField(idsOf(materials), middle),
  };
}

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
  const { celsius } = curve(o2Volume);
  return {
    o2Volume,
    /** [°C/Nm³] */
    heatOfOxygen: curve(o2Volume + 1).celsius - celsius,
    of(field: string): Effect {
      const nudged = model(withField(charge, field, fieldOf(charge, field) + NUDGE));
      const needed = oxygenFor(nudged, END_CARBON_PCT);
      return {
        oxygen: (needed - o2Volume) / NUDGE,
        recipeHeat: (nudged(needed).celsius - celsius) / NUDGE,
        forecastHeat: (nudged(o2Volume).celsius - celsius) / NUDGE,
      };
    },
  };
}
