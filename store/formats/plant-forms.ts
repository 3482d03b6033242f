import pickBy from 'lodash/pickBy';
import without from 'lodash/without';

import type { FormText } from './heat-forms';
import { formReader, type RecordForm } from './record-form';
import { SETTING_LIMITS } from '../logbook/basic-settings';
import { VESSEL_LIMITS, type Converter } from '../logbook/converter';
import type { Header } from '../logbook/header';
import { gradesOf, PRACTICE_LIMITS, type Language, type Settings } from '../logbook/settings';
import { LADLE_LIMITS, PRICE_LIMITS } from '../logbook/tap-fields';
import { byField } from '../model/by-field';
import type { Grade } from '../model/grades';
import { INPUT_LIMITS } from '../model/limits';
import type { Component, Material, Role } from '../model/materials';
import type { Practice } from '../model/plant';
import { round } from '../model/precision';
import { MEASURED } from '../model/quantities';
import type { LadleAims } from '../model/tap/aims';
import { LADLE_ELEMENTS, type Alloy } from '../model/tap/alloys';

const GRADE_LIMITS = {
  c: INPUT_LIMITS.targetC,
  t: { min: 1500, max: 1800 },
  pMax: { min: 0.002, max: MEASURED.p.limits.max },
  sMax: { min: 0.001, max: MEASURED.s.limits.max },
  basicityTarget: { min: 1, max: 8 },
};

/** What a material of each role is made of; and the least of its main part, without which advice could not size it. */
const MAKE_UP: Record<Role, { parts: Component[]; least?: Material['analysis'] }> = {
  scrap: { parts: ['fe', 'c', 'si', 'mn', 'p', 'sio2', 'oxideFe', 'oxideO'], least: { fe: 50 } },
  flux: { parts: ['cao', 'mgo', 'sio2', 'co2'] },
  coolant: { parts: ['oxideFe', 'oxideO', 'fe', 'c', 'cao', 'mgo', 'sio2', 'p'] },
  fuel: { parts: ['c', 'si', 'fe', 'sio2'] },
};

export function readConverterForm(
  typed: FormText,
  converter: Converter,
  { converters, settings }: Header,
) {
  const read = formReader(typed, settings.language);
  const { id } = converter;
  return read.formOf({
    id,
    name: read.name(
      converter.name,
      converters.flatMap((other) => (other.id === id ? [] : other.name)),
    ),
    ...byField(['capacity', 'o2Flow'], (field) =>
      read.number(field, converter[field], VESSEL_LIMITS[field]),
    ),
  });
}

export function readGradeForm(
  typed: FormText,
  grade: Grade,
  settings: Settings,
): RecordForm<Grade> {
  const read = formReader(typed, settings.language);
  const cMin = read.number('cMin', grade.cMin, GRADE_LIMITS.c);
  const cMax = read.number('cMax', grade.cMax, { ...GRADE_LIMITS.c, min: round(cMin + 0.005, 6) });
  const tMin = read.number('tMin', grade.tMin, GRADE_LIMITS.t);
  const tMax = read.number('tMax', grade.tMax, { ...GRADE_LIMITS.t, min: tMin + 5 });
  return read.formOf({
    code: read.name(
      grade.code,
      without(
        gradesOf(settings).map(({ code }) => code),
        grade.code,
      ),
    ),
    cMin,
    cMax,
    tMin,
    tMax,
    ...byField(['pMax', 'sMax', 'basicityTarget'], (field) =>
      read.number(field, grade[field], GRADE_LIMITS[field]),
    ),
    ...(isLadleDesulphurised(typed, grade) && { ladleDesulphurised: true }),
  });
}

export const isLadleDesulphurised = (typed: FormText, grade: Grade): boolean =>
  Boolean(typed.ladleDesulphurised ?? grade.ladleDesulphurised);

/** `names` are those of the other materials, as the screen shows them. */
export function readMaterialForm(
  typed: FormText,
  material: Material,
  names: string[],
  language: Language,
): RecordForm<Material> {
  const read = formReader(typed, language);
  const { parts, least } = MAKE_UP[material.role];
  return read.formOf({
    ...material,
    ...(material.name !== undefined && { name: read.name(material.name, names) }),
    analysis: read.analysis(
      parts,
      material.analysis,
      material.id === 'lime' ? { cao: 100 * SETTING_LIMITS.limeCaO.min } : least,
    ),
  });
}

export function readPracticeForm(
  typed: FormText,
  { practice, language }: Settings,
): RecordForm<Practice> {
  const read = formReader(typed, language);
  const basicityMin = read.number('basicityMin', practice.basicityMin, PRACTICE_LIMITS.basicityMin);
  const { min, max } = PRACTICE_LIMITS.basicityMax;
  return read.formOf({
    basicityMin,
    basicityMax: read.number('basicityMax', practice.basicityMax, {
      min: Math.max(min, round(basicityMin + 0.2, 6)),
      max,
    }),
    mgOAim: read.optional('mgOAim', practice.mgOAim, PRACTICE_LIMITS.mgOAim) ?? null,
    extraSilica: read.number('extraSilica', practice.extraSilica, PRACTICE_LIMITS.extraSilica),
    coolant: typed.coolant ?? practice.coolant,
    fuel: typed.fuel ?? practice.fuel,
  });
}

export function readAlloyForm(
  typed: FormText,
  { price, ...alloy }: Alloy,
  names: string[],
  language: Language,
): RecordForm<Alloy> {
  const read = formReader(typed, language);
  return read.formOf({
    ...alloy,
    ...(alloy.name !== undefined && { name: read.name(alloy.name, names) }),
    ...pickBy({ price: read.optional('price', price, PRICE_LIMITS) }),
    analysis: read.analysis(LADLE_ELEMENTS, alloy.analysis),
  });
}

export const AIM_PARTS = ['min', 'aim', 'max'] as const;

/** Each of an element's three is optional, and no less than those before it. */
export function readAimsForm(
  typed: FormText,
  before: LadleAims,
  language: Language,
): RecordForm<LadleAims> {
  const read = formReader(typed, language);
  const aims: LadleAims = {};
  for (const element of LADLE_ELEMENTS) {
    let min = 0.001;
    for (const part of AIM_PARTS) {
      const value = read.optional(`${element}-${part}`, before[element]?.[part], {
        ...LADLE_LIMITS,
        min: part === 'min' ? 0 : min,
      });
      if (value) aims[element] = { ...aims[element], [part]: (min = value) };
    }
  }
  return read.formOf(aims);
}
