import { balance } from './balance/balance';
import type { Model } from './blow';
import { calibrated, type Calibration } from './calibration';
import { linear } from './linear';
import { MAIN_MATERIALS, type Material } from './materials';
import type { Plant } from './plant';
import type { Bath } from './quantities';
import type { Chemistry } from './residuals';

export const MODEL_IDS = ['balance', 'linear'] as const;

export type ModelId = (typeof MODEL_IDS)[number];

const MODELS: Record<ModelId, Model> = { balance, linear };

/** A model as plain data, which is how each heat stores it. */
export interface ModelChoice {
  model: ModelId;
  calibration: Calibration | null;
}

/** Everything beside the heat itself that advice depends on. */
export interface Conditions extends ModelChoice {
  plant: Plant;
  bias: Bath;
  chemistry: Chemistry;
}

/** Whether the model has a heat term for a material. */
export const knows = ({ model }: Pick<ModelChoice, 'model'>, { id, role }: Material): boolean =>
  model !== 'linear' || role === 'scrap' || MAIN_MATERIALS.includes(id);

export const modelOf = ({ model, calibration }: ModelChoice): Model =>
  calibration ? calibrated(MODELS[model], calibration) : MODELS[model];
