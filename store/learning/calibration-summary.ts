import { effectsIn } from './effects';
import { correctionFor, type Calibration, type Trait } from '../model/calibration';
import { MORE_ADDITIONS, type Charge } from '../model/charge';
import { modelOf, type ModelId } from '../model/models';

/** The step of each input that an operator thinks in. */
const STEPS = [
  ['scrap', 1],
  ['ore', 1],
  ['lime', 1],
  ['dolomite', 1],
  ['limestone', 1],
  ['rawDolomite', 1],
  ['coal', 1],
  ['hmSi', 0.1],
  ['hmTemp', 10],
] as const;

/** What a calibration does around a plant's typical charge. Effects are in °C, at equal carbon. */
export function summarise(model: ModelId, calibration: Calibration, typical: Charge) {
  const physics = effectsIn(modelOf({ model, calibration: null }), typical);
  const plant = effectsIn(modelOf({ model, calibration }), typical);
  const unused = (trait: Trait) =>
    typical[trait] === 0 && MORE_ADDITIONS.some((addition) => addition === trait);
  return {
    ...correctionFor(calibration, typical),
    effects: STEPS.filter(([trait]) => !unused(trait)).map(([trait, step]) => ({
      trait,
      step,
      here: plant.of(trait).recipeHeat * step,
      uncalibrated: physics.of(trait).recipeHeat * step,
    })),
  };
}
