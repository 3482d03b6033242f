import { GRADES, type Bath, type GradeCode } from './grades';
import { within, type Range } from './limits';
import { roundCarbon, roundTemperature } from './precision';

export function gradeWindow(code: GradeCode): Record<keyof Bath, Range> {
  const { cMin, cMax, tMin, tMax } = GRADES[code];
  return { c: { min: cMin, max: cMax }, t: { min: tMin, max: tMax } };
}

export function windowMiddle(code: GradeCode): Bath {
  const { cMin, cMax, tMin, tMax } = GRADES[code];
  return { c: roundCarbon((cMin + cMax) / 2), t: roundTemperature((tMin + tMax) / 2) };
}

export function inWindow(code: GradeCode, bath: Bath): boolean {
  const { c, t } = gradeWindow(code);
  return within(bath.c, c) && within(bath.t, t);
}
