import { CARBON_FLOOR_PCT } from './blow';
import { chargeTonnes, type Charge, type Plant } from './charge';
import { GRADES, type GradeCode } from './grades';
import type { HeatPlan } from './heat-plan';
import { within, type Range } from './limits';
import { above, below, round, roundCarbon, roundTemperature } from './precision';
import type { Prediction } from './prediction';
import { basicity } from './slag';
import { gradeWindow } from './window';

/** Worst first: danger to people and vessel, then a lost heat, then its quality. */
export const WARNINGS = [
  'overload',
  'overheating',
  'coldCharge',
  'overOxidation',
  'carbonOffGrade',
  'pReversion',
  'basicity',
  'sulphur',
] as const;

export type Warning = (typeof WARNINGS)[number];

// The thresholds are shop practice; docs/models.md lists them.
export const BASICITY_RANGE: Range = { min: 2.8, max: 4 };
/** [°C] Above the grade's window. */
const OVERHEATING_MARGIN = 10;
/** [%] The first holds for any grade, the second for grades that never go so low. */
export const OVER_OXIDISED_PCT = { always: 0.03, unlessGradeAllows: 0.04 };
const P_REVERSION = { aboveC: 1670, belowBasicity: 3 };
const SULPHUR_LEFT_SHARE = 0.85;

export const endSulphurPct = (charge: Charge): number => charge.hmS * SULPHUR_LEFT_SHARE;

export const overheats = (code: GradeCode, celsius: number): boolean =>
  above(roundTemperature(celsius), GRADES[code].tMax + OVERHEATING_MARGIN);

/** Carbon and temperature are judged as shown, so a warning never contradicts the screen. */
export function warningsFor(plan: HeatPlan, prediction: Prediction, plant: Plant): Warning[] {
  const grade = GRADES[plan.gradeCode];
  const { blow } = prediction;
  const predC = roundCarbon(prediction.predC);
  const predT = roundTemperature(prediction.predT);
  const b = round(basicity(plan, plant), 2);
  const { always, unlessGradeAllows } = OVER_OXIDISED_PCT;
  const lowestSoundC = below(grade.cMin, unlessGradeAllows) ? always : unlessGradeAllows;

  const raised: Record<Warning, boolean> = {
    overload: above(chargeTonnes(plan), plant.capacity),
    overheating: overheats(plan.gradeCode, predT),
    coldCharge: below(predT, grade.tMin),
    overOxidation: below(predC, lowestSoundC) || below(blow.carbonPct, CARBON_FLOOR_PCT),
    carbonOffGrade: !within(predC, gradeWindow(plan.gradeCode).c),
    pReversion: above(predT, P_REVERSION.aboveC) && below(b, P_REVERSION.belowBasicity),
    basicity: !within(b, BASICITY_RANGE),
    sulphur: above(endSulphurPct(plan), grade.sMax),
  };
  return WARNINGS.filter((warning) => raised[warning]);
}
