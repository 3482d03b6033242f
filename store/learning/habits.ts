import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { HIT_TOLERANCE } from './accuracy';
import { materialsUsed } from './effects';
import type { Observation } from './observation';
import { median, middleRange, quantile } from './statistics';
import { basicity } from '../model/basicity';
import { CARBON_FLOOR_PCT } from '../model/blow';
import { byField } from '../model/by-field';
import { chargeTonnes, tonnesOf, type Charge } from '../model/charge';
import { STANDARD_GRADES, type Grade } from '../model/grades';
import type { Material, Role } from '../model/materials';
import { DEFAULT_PRACTICE, type Practice } from '../model/plant';
import { clamp, round, roundDown, roundUp } from '../model/precision';
import { BATH, byBath } from '../model/quantities';
import { endPhosphorusPct, endSulphurPct, type Chemistry } from '../model/residuals';
import { solve } from '../model/solve';

// What a plant usually does, read from its log. These are habits, and no specification.

/** The share of heats that each proposed figure takes in. Assumed. */
const COVERED = { window: 0.8, basicity: 0.98, limit: 0.98, capacity: 0.995 };

/** A grade with fewer heats borrows the plant's spread, and part of its level. */
const OWN_SPREAD_HEATS = 20;
const BORROWED_HEATS = 3;

/** Of the heats. A fuel that fewer have is no habit. */
const HABIT_SHARE = 0.2;

const { basicityTarget: USUAL_BASICITY, pMax: USUAL_LIMIT_PCT } = STANDARD_GRADES[1];

/** What a window's ends and a limit are rounded to. */
const STEP = { c: 0.005, t: 5, limit: 0.005, capacity: 5 };

const upTo = (step: number, value: number) => round(step * roundUp(value / step, 0), 6);
const downTo = (step: number, value: number) => round(step * roundDown(value / step, 0), 6);

export const usualCapacity = (heats: Charge[]): number =>
  upTo(STEP.capacity, quantile(heats.map(chargeTonnes), COVERED.capacity));

export const usualBasicity = (heats: Charge[], practice: Practice): number =>
  median(heats.map((heat) => basicity(heat, practice)));

/** With the silica from elsewhere that brings the middling one of the `recent` heats to the usual basicity. */
export function usualPractice(heats: Charge[], recent: Charge[], mostSilica: number): Practice {
  const extraSilica = round(
    solve(
      (silica) =>
        usualBasicity(recent, { ...DEFAULT_PRACTICE, extraSilica: silica }) - USUAL_BASICITY,
      0,
      mostSilica,
      0.001,
    ),
    1,
  );
  const { min, max } = middleRange(
    heats.map((heat) => basicity(heat, { ...DEFAULT_PRACTICE, extraSilica })),
    COVERED.basicity,
  );
  const heatsWith = ({ id }: Material) => heats.filter((heat) => tonnesOf(heat, id) > 0).length;
  const commonest = (role: Role) =>
    maxBy(
      materialsUsed(heats).filter(
        (each) => each.role === role && heatsWith(each) >= HABIT_SHARE * heats.length,
      ),
      heatsWith,
    )?.id;
  return {
    ...DEFAULT_PRACTICE,
    extraSilica,
    basicityMin: Math.min(roundDown(min, 1), DEFAULT_PRACTICE.basicityMin),
    basicityMax: Math.max(roundUp(max, 1), DEFAULT_PRACTICE.basicityMax),
    coolant: commonest('coolant') ?? DEFAULT_PRACTICE.coolant,
    fuel: commonest('fuel') ?? null,
  };
}

/** Where one heat ended. Its phosphorus and sulphur are the lab's, or what Turndown would expect if that is more. */
export function endOf(heat: Observation, practice: Practice, chemistry: Chemistry) {
  return {
    ...pick(heat, 'gradeName', ...BATH),
    basicity: basicity(heat, practice),
    p: Math.max(heat.p ?? 0, endPhosphorusPct(heat, heat, chemistry)),
    s: Math.max(heat.s ?? 0, endSulphurPct(heat, chemistry)),
  };
}

type End = ReturnType<typeof endOf>;

/** A log that names no grade has this one. */
const ONLY_GRADE = 'STD';

/** The commonest first. */
export function usualGrades(ends: End[], plantBasicity: number): { grade: Grade; heats: number }[] {
  const named = ends.filter(({ gradeName }) => gradeName);
  const groups = Object.values(
    groupBy(named.length > 0 ? named : ends, ({ gradeName }) => ` ${gradeName.toLowerCase()}`),
  );
  const inPlant = byField(['c', 't', 'basicity', 'p', 's'], (figure) => {
    const valuesOf = (some: End[]) => some.map((end) => end[figure]);
    const common = groups.filter((own) => own.length > 2 * BORROWED_HEATS);
    const scatter = (common.length > 0 ? common : [ends]).map(valuesOf).flatMap((values) => {
      const middle = median(values);
      return values.map((value) => value - middle);
    });
    const middle = median(valuesOf(ends));
    return {
      middle,
      window: mapValues(middleRange(scatter, COVERED.window), (end) => middle + end),
      limit: quantile(valuesOf(ends), COVERED.limit),
    };
  });

  return sortBy(groups, (own) => -own.length).map((own) => {
    const valuesOf = (figure: keyof typeof inPlant) => own.map((end) => end[figure]);
    const shiftOf = (figure: keyof typeof inPlant) =>
      ((median(valuesOf(figure)) - inPlant[figure].middle) * own.length) /
      (own.length + BORROWED_HEATS);
    const many = own.length >= OWN_SPREAD_HEATS;
    const { c, t } = byBath((quantity) => {
      const { min, max } = many
        ? middleRange(valuesOf(quantity), COVERED.window)
        : mapValues(inPlant[quantity].window, (end) => end + shiftOf(quantity));
      const lacking = Math.max(0, HIT_TOLERANCE[quantity] - (max - min) / 2);
      return {
        min: downTo(STEP[quantity], min - lacking),
        max: upTo(STEP[quantity], max + lacking),
      };
    });
    const limitOn = (element: 'p' | 's') =>
      Math.max(
        USUAL_LIMIT_PCT,
        upTo(
          STEP.limit,
          Math.max(quantile(valuesOf(element), COVERED.limit), many ? 0 : inPlant[element].limit),
        ),
      );
    const grade = {
      code: own[0].gradeName || ONLY_GRADE,
      cMin: Math.max(c.min, CARBON_FLOOR_PCT),
      cMax: Math.max(c.max, CARBON_FLOOR_PCT + STEP.c),
      tMin: t.min,
      tMax: t.max,
      pMax: limitOn('p'),
      sMax: limitOn('s'),
      basicityTarget: round(clamp(plantBasicity + shiftOf('basicity'), 2, 6), 1),
    };
    return { grade, heats: own.length };
  });
}
