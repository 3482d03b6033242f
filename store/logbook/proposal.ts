import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import { isCalibrated } from './calibrating';
import {
  CONVERTER_NAME_LENGTH,
  converterKey,
  FIRST_CONVERTER,
  VESSEL_LIMITS,
  type Converter,
} from './converter';
import type { Header } from './header';
import {
  MOST_OWN,
  nextConverterName,
  withConverterSaved,
  withGrade,
  withMaterialInUse,
  withPractice,
} from './plant-edits';
import { gradesOf, PRACTICE_LIMITS } from './settings';
import { materialsUsed } from '../learning/effects';
import { CALIBRATION_WINDOW, FEWEST_CALIBRATION_HEATS } from '../learning/fit-calibration';
import { fitChemistry } from '../learning/fit-chemistry';
import {
  endOf,
  usualBasicity,
  usualCapacity,
  usualGrades,
  usualPractice,
} from '../learning/habits';
import type { Observation } from '../learning/observation';
import { mapInSteps, type Steps } from '../learning/steps';
import { byField } from '../model/by-field';
import { tonnesOf } from '../model/charge';
import type { Grade } from '../model/grades';
import { idsOf, withId } from '../model/materials';
import { DEFAULT_PRACTICE, DEFAULT_VESSEL, type Practice } from '../model/plant';
import { heldTo } from '../model/range';

// The plant that a log describes, as far as the settings do not have it yet.

/** The newest so many heats of each converter speak for the plant. */
export const PROPOSAL_HEATS = 1500;

/** A plant's level of lime shifts from week to week, so it is taken from fewer. */
const RECENT_HEATS = 300;

export type Proposed = { key: string } & (
  | { kind: 'converter'; converter: Pick<Converter, 'id' | 'name' | 'capacity'>; heats: number }
  | { kind: 'material'; id: string; heats: number }
  | { kind: 'practice'; practice: Practice }
  | { kind: 'grade'; grade: Grade; heats: number }
  | { kind: 'calibration'; converterId: string; name: string; heats: number }
);

/** One converter's imported heats, oldest first, with what the log called it. */
export interface LoggedConverter {
  id: string;
  name?: string;
  heats: Observation[];
}

function proposeConverter(
  header: Header,
  { id, name: called, heats }: LoggedConverter,
): Proposed[] {
  const known = withId(header.converters, id);
  const short =
    called && (/^\d+$/.test(called) || called.length > CONVERTER_NAME_LENGTH)
      ? `LD${converterKey(called)}`
      : called;
  const isFree =
    short &&
    short.length <= CONVERTER_NAME_LENGTH &&
    !header.converters.some((other) => other.name === short);
  const keepsName = known && (!isFree || known.name !== FIRST_CONVERTER.name);
  const name = keepsName ? known.name : isFree ? short : nextConverterName(header);
  const least = known && known.capacity !== DEFAULT_VESSEL.capacity ? known.capacity : 0;
  const capacity = heldTo(Math.max(least, usualCapacity(heats)), VESSEL_LIMITS.capacity);
  return compact<Proposed>([
    (name !== known?.name || capacity !== known.capacity) && {
      key: `converter-${name}`,
      kind: 'converter',
      converter: { id, name, capacity },
      heats: heats.length,
    },
    !(known && isCalibrated(known)) &&
      heats.length >= FEWEST_CALIBRATION_HEATS && {
        key: `calibration-${name}`,
        kind: 'calibration',
        converterId: id,
        name,
        heats: Math.min(heats.length, CALIBRATION_WINDOW),
      },
  ]);
}

/** What the plant has set itself is never proposed over. */
export function* proposePlant(header: Header, logged: LoggedConverter[]): Steps<Proposed[]> {
  const { settings } = header;
  const heats = logged.flatMap((converter) => converter.heats);
  if (heats.length === 0) return [];
  const recent = logged.flatMap((converter) => converter.heats.slice(-RECENT_HEATS));
  const habit = usualPractice(heats, recent, PRACTICE_LIMITS.extraSilica.max);
  const isSet = !isEqual(settings.practice, DEFAULT_PRACTICE);
  const practice = isSet
    ? settings.practice
    : {
        ...habit,
        ...byField(['basicityMin', 'basicityMax'], (end) =>
          heldTo(habit[end], PRACTICE_LIMITS[end]),
        ),
      };

  const ends = [];
  for (const converter of logged) {
    const chemistry = yield* fitChemistry(converter.heats);
    ends.push(...(yield* mapInSteps(converter.heats, (heat) => endOf(heat, practice, chemistry))));
  }
  const grades = usualGrades(ends, usualBasicity(recent, practice))
    .filter(
      ({ grade }) =>
        !gradesOf(settings).some(({ code }) => code.toLowerCase() === grade.code.toLowerCase()),
    )
    .slice(0, MOST_OWN.grades - settings.ownGrades.length);

  const converters: Proposed[] = [];
  for (const each of logged)
    converters.push(...proposeConverter(converters.reduce(withProposed, header), each));

  return [
    ...converters,
    ...idsOf(materialsUsed(heats))
      .filter((id) => settings.unusedMaterials.includes(id))
      .map((id): Proposed => ({
        key: `material-${id}`,
        kind: 'material',
        id,
        heats: heats.filter((heat) => tonnesOf(heat, id) > 0).length,
      })),
    ...(isEqual(practice, settings.practice)
      ? []
      : [{ key: 'practice', kind: 'practice', practice } as const]),
    ...grades.map((each): Proposed => ({
      key: `grade-${each.grade.code}`,
      kind: 'grade',
      ...each,
    })),
  ];
}

/** All but calibration, which needs the heats. */
export function withProposed(header: Header, proposed: Proposed): Header {
  switch (proposed.kind) {
    case 'converter':
      return withConverterSaved(header, proposed.converter);
    case 'material':
      return withMaterialInUse(header, proposed.id, true);
    case 'practice':
      return withPractice(header, proposed.practice);
    case 'grade':
      return withGrade(header, proposed.grade);
    case 'calibration':
      return header;
  }
}
