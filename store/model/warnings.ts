import { CARBON_FLOOR_PCT } from './blow';
import { chargeTonnes, type Charge } from './charge';
import { gradeWindow, type Grade } from './grades';
import type { HeatPlan } from './heat-plan';
import type { Plant } from './plant';
import { above, below, round } from './precision';
import type { Prediction } from './prediction';
import { asShown } from './quantities';
import { within, type Range } from './range';
import { basicity } from './slag';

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
export const OVERHEATING_MARGIN = 10;
/** [%] The first holds for any grade, the second for grades that never go so low. */
export const OVER_OXIDISED_PCT = { always: 0.03, unlessGradeAllows: 0.04 };
export const P_REVERSION = { aboveCelsius: 1670, belowBasicity: 3 };
const SULPHUR_LEFT_SHARE = 0.85;

export const endSulphurPct = (charge: Charge): number => charge.hmS * SULPHUR_LEFT_SHARE;

export const overheats = (grade: Grade, celsius: number): boolean =>
  above(asShown('t', celsius), grade.tMax + OVERHEATING_MARGIN);

/** Figures are judged as shown, so a warning never contradicts the screen. */
export function warningsFor(plan: HeatPlan, prediction: Prediction, plant: Plant): Warning[] {
  const grade = plan.grade;
  const { blow } = prediction;
  const predC = asShown('c', prediction.predC);
  const predT = asShown('t', prediction.predT);
  const b = round(basicity(plan), 2);
  const { always, unlessGradeAllows } = OVER_OXIDISED_PCT;
  const lowestCarbonPct = below(grade.cMin, unlessGradeAllows) ? always : unlessGradeAllows;

  const raised: Record<Warning, boolean> = {
    overload: above(chargeTonnes(plan), plant.capacity),
    overheating: overheats(plan.grade, predT),
    coldCharge: below(predT, grade.tMin),
    overOxidation: below(predC, lowestCarbonPct) || below(blow.carbonPct, CARBON_FLOOR_PCT),
    carbonOffGrade: !within(predC, gradeWindow(plan.grade).c),
    pReversion: above(predT, P_REVERSION.aboveCelsius) && below(b, P_REVERSION.belowBasicity),
    basicity: !within(b, BASICITY_RANGE),
    sulphur: above(endSulphurPct(plan), grade.sMax),
  };
  return WARNINGS.filter((warning) => raised[warning]);
}
