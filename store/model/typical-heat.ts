import { ADDITIONS, byField, type Plant } from './charge';
import { GRADES } from './grades';
import { INPUT_LIMITS } from './limits';
import { clamp, roundUp } from './precision';
import { limeFor } from './slag';

// All assumed: a starting point for a device's very first heat, and nothing more.
const GRADE = 'S235JR';
const HOT_METAL = { hmTemp: 1340, hmC: 4.5, hmSi: 0.5, hmMn: 0.3, hmP: 0.08, hmS: 0.015 };
const HOT_METAL_SHARE_OF_CAPACITY = 0.8;
/** Per tonne of hot metal: t and Nm³. */
const PER_TONNE = { scrap: 0.22, oxygen: 50 };

/** A common heat, sized to fit the vessel. */
export function typicalHeat(plant: Plant) {
  const { min, max } = INPUT_LIMITS.hmMass;
  const hmMass = clamp(Math.round(plant.capacity * HOT_METAL_SHARE_OF_CAPACITY), min, max);
  const scrap = Math.floor(Math.min(hmMass * PER_TONNE.scrap, plant.capacity - hmMass));
  const charge = { ...byField(ADDITIONS, () => 0), ...HOT_METAL, hmMass, scrap };
  return {
    ...charge,
    gradeCode: GRADE,
    mode: 'recipe',
    lime: roundUp(limeFor(GRADES[GRADE].basicityTarget, charge, plant), 1),
    o2Volume: hmMass * PER_TONNE.oxygen,
  } as const;
}
