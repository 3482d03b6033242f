import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { FIRST_CONVERTER } from './converter';
import { gradeSchema, identifier, materialsSchema, numberIn, numbersIn, shortText } from './fields';
import { lastLogSchema } from './last-log';
import { aimsSchema, alloysSchema } from './tap-fields';
import { DEFAULT_ALPHA } from '../learning/bias';
import { onceEach } from '../learning/once-each';
import { STANDARD_GRADES, type Grade } from '../model/grades';
import { idsOf, OPTIONAL_MATERIALS, STANDARD_MATERIALS, type Material } from '../model/materials';
import { MODEL_IDS } from '../model/models';
import { DEFAULT_PRACTICE, type Practice } from '../model/plant';
import { TYPICAL_AIMS, type LadleAims } from '../model/tap/aims';
import { STANDARD_ALLOYS, type Alloy } from '../model/tap/alloys';

export const LANGUAGES = ['en', 'el'] as const;

export type Language = (typeof LANGUAGES)[number];

export const ALPHA_LIMITS = { min: 0.1, max: 0.5 };

export const MOST_SHIFTS = 4;

export const PRACTICE_LIMITS = {
  basicityMin: { min: 1, max: 6 },
  basicityMax: { min: 2, max: 12 },
  mgOAim: { min: 1, max: 15 },
  extraSilica: { min: 0, max: 20 },
};

export const practiceSchema = z.object({
  ...numbersIn(PRACTICE_LIMITS),
  mgOAim: numberIn(PRACTICE_LIMITS.mgOAim).nullable(),
  coolant: identifier,
  fuel: identifier.nullable(),
}) satisfies z.ZodType<Practice>;

/** What holds for the whole plant. */
export const settingsSchema = z.object({
  alpha: numberIn(ALPHA_LIMITS),
  language: z.enum(LANGUAGES),
  model: z.enum(MODEL_IDS),
  /** Local times of day, as HH:mm. */
  shiftStarts: z
    .array(z.iso.time({ precision: -1 }))
    .min(1)
    .max(MOST_SHIFTS),
  /** The one that the screens show. */
  converterId: identifier,
  ownGrades: z.array(gradeSchema),
  /** The codes of those that the picker leaves out. */
  hiddenGrades: z.array(shortText),
  materials: materialsSchema,
  /** The ids of those that are switched off. */
  unusedMaterials: z.array(identifier),
  practice: practiceSchema,
  alloysAtTap: z.boolean(),
  alloys: alloysSchema,
  unusedAlloys: z.array(identifier),

  ladleAims: z.array(z.object({ code: shortText, aims: aimsSchema, typical: z.boolean() })),
  lastLog: lastLogSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings = (language: Language): Settings => ({
  alpha: DEFAULT_ALPHA,
  language,
  model: 'balance',
  shiftStarts: ['06:00', '14:00', '22:00'],
  converterId: FIRST_CONVERTER.id,
  ownGrades: [],
  hiddenGrades: [],
  materials: STANDARD_MATERIALS,
  unusedMaterials: idsOf(OPTIONAL_MATERIALS),
  practice: DEFAULT_PRACTICE,
  alloysAtTap: false,
  alloys: STANDARD_ALLOYS,
  unusedAlloys: [],
  ladleAims: [],
  lastLog: null,
});

export const gradesOf = ({ ownGrades }: Settings): Grade[] => [...ownGrades, ...STANDARD_GRADES];

/** Those in the picker. Hiding every grade hides none. */
export function shownGrades(settings: Settings): Grade[] {
  const shown = gradesOf(settings).filter(({ code }) => !settings.hiddenGrades.includes(code));
  return shown.length > 0 ? shown : gradesOf(settings);
}

export const gradeNamed = (settings: Settings, code: string): Grade | undefined =>
  gradesOf(settings).find((grade) => grade.code === code);

/** In the order of the form, where all kinds of scrap stand together. */
export const materialsInUse = onceEach(({ materials, unusedMaterials }: Settings): Material[] =>
  sortBy(
    materials.filter(({ id }) => !unusedMaterials.includes(id)),
    ({ role }) => role !== 'scrap',
  ),
);

export const alloysInUse = ({ alloys, unusedAlloys }: Settings): Alloy[] =>
  alloys.filter(({ id }) => !unusedAlloys.includes(id));

/** `typical` until the plant has saved them itself. */
export function aimsOf(
  { ladleAims }: Settings,
  gradeCode: string,
): { aims: LadleAims; typical: boolean } {
  const own = ladleAims.find(({ code }) => code === gradeCode);
  const aims = own?.aims ?? TYPICAL_AIMS.get(gradeCode) ?? {};
  return { aims, typical: own?.typical ?? TYPICAL_AIMS.has(gradeCode) };
}
