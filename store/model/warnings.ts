import { basicity } from './basicity';
import { CARBON_FLOOR_PCT } from './blow';
import { chargeTonnes } from './charge';
import { hasSpareLime, limeNeed } from './flux';
import { gradeWindow, windowMiddle, type Grade } from './grades';
import type { HeatPlan } from './heat-plan';
import type { Conditions } from './models';
import { basicityRange } from './plant';
import { above, below, round } from './precision';
import { predict, predictedBath, type Prediction } from './prediction';
import { asShown, type Bath } from './quantities';
import { heldTo, within, type Range } from './range';
import { endSulphurPct, predictedPhosphorus } from './residuals';

/** Worst first: danger to people and vessel, then a lost heat, then its quality. */
export const WARNINGS = [
  'overload',
  'overheating',
  'coldCharge',
  'overOxidation',
  'carbonOffGrade',
  'phosphorus',
  'pReversion',
  'basicity',
  'sulphur',
] as const;

export type Warning = (typeof WARNINGS)[number];

// The thresholds are shop practice; docs/models.md lists them.

/** [°C] Above the grade's window. */
export const OVERHEATING_MARGIN = 10;
/** [%] The first holds for any grade, the second for grades that never go so low. */
export const OVER_OXIDISED_PCT = { always: 0.03, unlessGradeAllows: 0.04 };
export const P_REVERSION = { aboveCelsius: 1670, belowBasicity: 3 };

export const overheats = (grade: Grade, celsius: number): boolean =>
  above(asShown('t', celsius), grade.tMax + OVERHEATING_MARGIN);

/** Figures are judged as shown, so a warning never contradicts the screen. */
export function warningsFor(
  plan: HeatPlan,
  prediction: Prediction,
  conditions: Conditions,
): Warning[] {
  const { plant, chemistry } = conditions;
  const grade = plan.grade;
  const { blow } = prediction;
  const predC = asShown('c', prediction.predC);
  const predT = asShown('t', prediction.predT);
  const b = round(basicity(plan, plant), 2);
  const range = basicityRange(plant, grade);
  const endP = predictedPhosphorus(plan, predictedBath(prediction), conditions);

  const { always, unlessGradeAllows } = OVER_OXIDISED_PCT;
  const lowestCarbonPct = below(grade.cMin, unlessGradeAllows) ? always : unlessGradeAllows;

  /** Lime that the advice itself would ask for is no excess. */
  function limeIsNeeded() {
    const need = limeNeed(plan, conditions);
    return need.tonnes > 0 && !hasSpareLime(plan, need);
  }

  const raised: Record<Warning, boolean> = {
    overload: above(chargeTonnes(plan), plant.capacity),
    overheating: overheats(plan.grade, predT),
    coldCharge: below(predT, grade.tMin),
    overOxidation: below(predC, lowestCarbonPct) || below(blow.carbonPct, CARBON_FLOOR_PCT),
    carbonOffGrade: !within(predC, gradeWindow(plan.grade).c),
    phosphorus: endP !== null && above(asShown('p', endP), grade.pMax),
    pReversion: above(predT, P_REVERSION.aboveCelsius) && below(b, P_REVERSION.belowBasicity),
    basicity: below(b, range.min) || (above(b, range.max) && !limeIsNeeded()),
    sulphur: !grade.ladleDesulphurised && above(endSulphurPct(plan, chemistry), grade.sMax),
  };
  return WARNINGS.filter((warning) => raised[warning]);
}

/** The warnings that stand wherever in this range the heat ends. The others are only likely. */
export function alarmsAmong(
  warnings: Warning[],
  plan: HeatPlan,
  conditions: Conditions,
  range: Record<keyof Bath, Range> | null,
): Warning[] {
  if (!range || warnings.length === 0) return warnings;
  const prediction = predict(plan, conditions);
  const carbons = [range.c.min, range.c.max, heldTo(windowMiddle(plan.grade).c, range.c)];
  const raised = carbons.flatMap((predC) =>
    [range.t.min, range.t.max].map((predT) =>
      warningsFor(plan, { ...prediction, predC, predT }, conditions),
    ),
  );
  return warnings.filter((warning) => raised.every((each) => each.includes(warning)));
}
