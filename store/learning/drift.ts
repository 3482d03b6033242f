import { robustSpread } from './statistics';
import { clamp } from '../model/precision';

// All fitted, as one set for both plants.

/** Share of a surprise that moves the plant's level for good, and that lasts one heat. */
const GAIN = { level: 0.05, nextHeat: 0.1 };

/** A grade's own offset starts as if it had been seen this often, and averages at most so many. */
const GRADE_HEATS = { prior: 3, most: 30 };

/** In standard deviations. A larger surprise counts as this much. */
const LARGEST_SURPRISE = 2;

/** What a regression leaves over, followed heat by heat. */
export interface Drift {
  offsetFor: (grade: string) => number;
  /** How far each heat was from what the heats before it suggested. */
  surprises: number[];
}

export function followDrift(residuals: number[], grades: string[]): Drift {
  const cap = LARGEST_SURPRISE * robustSpread(residuals);
  const byGrade = new Map<string, { offset: number; heats: number }>();
  let level = 0;
  let carried = 0;

  const surprises = residuals.map((residual, i) => {
    const grade = byGrade.get(grades[i]) ?? { offset: 0, heats: 0 };
    byGrade.set(grades[i], grade);
    const offLevel = residual - level - grade.offset;
    const surprise = offLevel - carried;
    const step = clamp(offLevel, -cap, cap);
    level += GAIN.level * step;
    carried = GAIN.nextHeat * step;
    grade.heats = Math.min(grade.heats + 1, GRADE_HEATS.most);
    grade.offset += step / (grade.heats + GRADE_HEATS.prior);
    return surprise;
  });

  return { surprises, offsetFor: (grade) => level + carried + (byGrade.get(grade)?.offset ?? 0) };
}
