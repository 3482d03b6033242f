import isEmpty from 'lodash/isEmpty';
import union from 'lodash/union';
import without from 'lodash/without';

import { withRestart } from './calibrating';
import { FIRST_CONVERTER, MOST_CONVERTERS, withMemoryReset, type Converter } from './converter';
import { converterOf, markerAt, withConverter, withSettings, type Header } from './header';
import { aimsOf, materialsInUse } from './settings';
import type { Grade } from '../model/grades';
import { MAIN_MATERIALS, mayCool, withId, type Material } from '../model/materials';
import { DEFAULT_PRACTICE } from '../model/plant';
import type { LadleAims } from '../model/tap/aims';
import type { Alloy } from '../model/tap/alloys';

// Changes to what a plant has. Saved heats keep copies of their own, so none of these reaches them.

/** The settings are written with every heat, so they must stay small. */
export const MOST_OWN = { grades: 300, materials: 20, alloys: 20 };

/** Of a material or an alloy, whose name is a field's label. */
export const OWN_NAME_LENGTH = 24;

/** In the place of the record that it replaces, or else last. */
const saved = <Record>(
  records: Record[],
  record: Record,
  replaces: (other: Record) => boolean,
): Record[] =>
  records.some(replaces)
    ? records.map((other) => (replaces(other) ? record : other))
    : [...records, record];

const listed = (names: string[], name: string, isIn: boolean): string[] =>
  isIn ? union(names, [name]) : without(names, name);

export function nextConverterName({ converters }: Header): string {
  let number = converters.length + 1;
  while (converters.some(({ name }) => name === `LD${number}`)) number += 1;
  return `LD${number}`;
}

export function withConverterSaved(
  header: Header,
  edited: Partial<Converter> & { id: string },
): Header {
  const converter = { ...(withId(header.converters, edited.id) ?? FIRST_CONVERTER), ...edited };
  return {
    ...header,
    converters: saved(header.converters, converter, ({ id }) => id === edited.id).slice(
      0,
      MOST_CONVERTERS,
    ),
  };
}

export const withoutConverter = (header: Header, id: string): Header => ({
  ...header,
  converters: header.converters.filter((each) => each.id !== id),
});

export const withNewLining = (header: Header, id: string, now: Date): Header =>
  withConverter(
    withRestart(header, now, converterOf(header, id)),
    (converter) => withMemoryReset(converter, markerAt(header, now)),
    id,
  );

/** A copy starts with the ladle aims of the grade that it was made from, and a new code takes them along. */
export function withGrade(
  header: Header,
  grade: Grade,
  { from = grade.code, copy = false } = {},
): Header {
  const { ownGrades, hiddenGrades, ladleAims } = header.settings;
  const isOld = ({ code }: { code: string }) => !copy && code === from;
  const taken = aimsOf(header.settings, from);
  return withSettings(header, {
    ownGrades: saved(ownGrades, grade, isOld),
    hiddenGrades: hiddenGrades.map((code) => (isOld({ code }) ? grade.code : code)),
    ladleAims: isEmpty(taken.aims)
      ? ladleAims
      : saved(ladleAims, { ...taken, code: grade.code }, (other) => isOld(other)),
  });
}

export function withoutGrade(header: Header, code: string): Header {
  const { ownGrades, hiddenGrades, ladleAims } = header.settings;
  return withSettings(header, {
    ownGrades: ownGrades.filter((each) => each.code !== code),
    hiddenGrades: without(hiddenGrades, code),
    ladleAims: ladleAims.filter((each) => each.code !== code),
  });
}

export const withGradeShown = (header: Header, code: string, shown: boolean): Header =>
  withSettings(header, { hiddenGrades: listed(header.settings.hiddenGrades, code, !shown) });

/** Advice may only name a material that is on the form. */
export function withPractice(header: Header, practice = header.settings.practice): Header {
  const inUse = materialsInUse(header.settings);
  const coolant = withId(inUse.filter(mayCool), practice.coolant)?.id ?? DEFAULT_PRACTICE.coolant;
  const fuel = withId(inUse, practice.fuel)?.role === 'fuel' ? practice.fuel : null;
  return withSettings(header, { practice: { ...practice, coolant, fuel } });
}

export const withMaterial = (header: Header, material: Material): Header =>
  withPractice(
    withSettings(header, {
      materials: saved(header.settings.materials, material, ({ id }) => id === material.id),
    }),
  );

export const withMaterialInUse = (header: Header, id: string, inUse: boolean): Header =>
  withPractice(
    withSettings(header, {
      unusedMaterials: listed(
        header.settings.unusedMaterials,
        id,
        !inUse && !MAIN_MATERIALS.includes(id),
      ),
    }),
  );

export const withoutMaterial = (header: Header, id: string): Header =>
  withMaterialInUse(
    withSettings(header, { materials: header.settings.materials.filter((each) => each.id !== id) }),
    id,
    true,
  );

export const withAims = (header: Header, code: string, aims: LadleAims): Header =>
  withSettings(header, {
    ladleAims: saved(
      header.settings.ladleAims,
      { code, aims, typical: false },
      (other) => other.code === code,
    ),
  });

export const withAlloy = (header: Header, alloy: Alloy): Header =>
  withSettings(header, {
    alloys: saved<Alloy>(header.settings.alloys, alloy, ({ id }) => id === alloy.id),
  });

export const withAlloyInStock = (header: Header, id: string, inStock: boolean): Header =>
  withSettings(header, {
    alloys: header.settings.alloys.map((alloy) =>
      alloy.id === id ? { ...alloy, outOfStock: !inStock } : alloy,
    ),
  });

export const withAlloyInUse = (header: Header, id: string, inUse: boolean): Header =>
  withSettings(header, { unusedAlloys: listed(header.settings.unusedAlloys, id, !inUse) });

export const withoutAlloy = (header: Header, id: string): Header =>
  withAlloyInUse(
    withSettings(header, { alloys: header.settings.alloys.filter((each) => each.id !== id) }),
    id,
    true,
  );
