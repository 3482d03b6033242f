// Many heats share one grade, list of materials or calibration. A page or a backup lists each such
// record once, and its heats give their places in those lists.

import { z } from 'zod';

import { calibrationSchema, count, gradeSchema, materialsSchema } from '../logbook/fields';
import type { Heat } from '../logbook/heat';

export const SHARED_LISTS = {
  grades: gradeSchema,
  materialLists: materialsSchema,
  calibrations: calibrationSchema,
};

export type SharedLists = {
  [List in keyof typeof SHARED_LISTS]: z.infer<(typeof SHARED_LISTS)[List]>[];
};

export const PLACES = { grade: count, materials: count, calibration: count.nullable() };

type Places = z.infer<z.ZodObject<typeof PLACES>>;

/** Gives a record's place in the list, adding it if no equal one is there. */
function placesIn<Shared extends object>(list: Shared[]) {
  const byText = new Map<string, number>();
  const byIdentity = new WeakMap<Shared, number>();
  return (record: Shared): number => {
    let place = byIdentity.get(record);
    if (place === undefined) {
      const text = JSON.stringify(record);
      place = byText.get(text) ?? list.push(record) - 1;
      byText.set(text, place);
      byIdentity.set(record, place);
    }
    return place;
  };
}

export function createSharedLists() {
  const lists: SharedLists = { grades: [], materialLists: [], calibrations: [] };
  const [grade, materials, calibration] = [
    placesIn(lists.grades),
    placesIn(lists.materialLists),
    placesIn(lists.calibrations),
  ];
  const placesOf = (heat: Heat): Places => ({
    grade: grade(heat.grade),
    materials: materials(heat.materials),
    calibration: heat.calibration && calibration(heat.calibration),
  });
  return { lists, placesOf };
}

/** Undefined if a list has no such place. */
export function recordsAt(places: Places, lists: SharedLists) {
  const grade = lists.grades.at(places.grade);
  const materials = lists.materialLists.at(places.materials);
  const calibration =
    places.calibration === null ? null : lists.calibrations.at(places.calibration);
  return grade && materials && calibration !== undefined
    ? { grade, materials, calibration }
    : undefined;
}
