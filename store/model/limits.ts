import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';

import { withId, type Material } from './materials';
import { MEASURED } from './quantities';
import { within, type Range } from './range';

export const INPUT_LIMITS = {
  hmMass: { min: 50, max: 400 },
  hmTemp: { min: 1250, max: 1450 },
  hmC: { min: 3.5, max: 5 },
  hmSi: { min: 0.1, max: 1.5 },
  hmMn: { min: 0, max: 1.5 },
  hmP: { min: 0, max: 0.2 },
  hmS: { min: 0, max: 0.1 },
  targetC: { min: 0.01, max: 3 },
  targetT: MEASURED.t.limits,
  tapWeight: { min: 45, max: 580 },
  o2Volume: { min: 1000, max: 20000 },
} satisfies Record<string, Range>;

const FIXED_LIMITS = new Map<string, Range>(
  Object.entries({
    ...INPUT_LIMITS,
    ...mapValues(MEASURED, ({ limits }) => limits),
    counter: INPUT_LIMITS.o2Volume,
  }),
);

/** Of hot metal plus scrap. More of another addition is a slipped decimal, or kilograms. */
export const MAX_SHARE = { scrap: 0.35, addition: 0.25 };

export const maxScrapTonnes = (hmMass: number): number =>
  (hmMass * MAX_SHARE.scrap) / (1 - MAX_SHARE.scrap);

/** Numbers as a form or a log gives them: by the name of the input, or the id of the material. */
export type Inputs = Partial<Record<string, number>>;

/** An addition's limit follows the metal charged; while that is invalid, it is not blamed for it. */
export function limitOf(field: string, inputs: Inputs, materials: Material[]): Range {
  const fixed = FIXED_LIMITS.get(field);
  if (fixed) return fixed;

  const { hmMass = NaN } = inputs;
  const hotMetal = within(hmMass, INPUT_LIMITS.hmMass) ? hmMass : INPUT_LIMITS.hmMass.max;
  const allScrap = { min: 0, max: maxScrapTonnes(hotMetal) };
  const scrap = materials
    .filter(({ id, role }) => role === 'scrap' && id !== field)
    .map(({ id }) => inputs[id] ?? 0);
  if (withId(materials, field)?.role === 'scrap') {
    return {
      min: 0,
      max: Math.max(0, allScrap.max - sum(scrap.filter((tonnes) => within(tonnes, allScrap)))),
    };
  }
  const charge = hotMetal + (within(sum(scrap), allScrap) ? sum(scrap) : allScrap.max);
  return { min: 0, max: MAX_SHARE.addition * charge };
}

/** Those of `fields` that are missing or outside their limits. */
export const invalidFields = (
  inputs: Inputs,
  fields: readonly string[],
  materials: Material[],
): string[] =>
  fields.filter((field) => !within(inputs[field] ?? NaN, limitOf(field, inputs, materials)));
