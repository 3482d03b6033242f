import { effectsIn } from './effects';
import { byField } from '../model/by-field';
import { correctionFor, type Calibration } from '../model/calibration';
import { fieldOf, type Charge } from '../model/charge';
import { idsOf, MAIN_MATERIALS } from '../model/materials';
import { modelOf, type ModelId } from '../model/models';

/** The steps that an operator thinks in. Of a material it is one tonne. */
const HOT_METAL_STEPS = { hmSi: 0.1, hmTemp: 10 };

/** What a calibration does around a plant's typical charge. Effects are in °C, at equal carbon. */
export function summarise(model: ModelId, calibration: Calibration, typical: Charge) {
  const physics = effectsIn(modelOf({ model, calibration: null }), typical);
  const plant = effectsIn(modelOf({ model, calibration }), typical);
  const steps = { ...byField(idsOf(typical.materials), () => 1), ...HOT_METAL_STEPS };
  const shown = (field: string) => fieldOf(typical, field) > 0 || MAIN_MATERIALS.includes(field);
  return {
    ...correctionFor(calibration, typical),
    effects: Object.entries(steps)
      .filter(([field]) => shown(field))
      .map(([field, step]) => ({
        field,
        step,
        here: plant.of(field).recipeHeat * step,
        uncalibrated: physics.of(field).recipeHeat * step,
      })),
  };
}
