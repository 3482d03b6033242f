import type { Additions } from '@/store/model/charge';
import { withId, type Material } from '@/store/model/materials';
import type { Suggestion } from '@/store/model/suggestions';

import { materialName } from '../i18n/names';
import type { Words } from '../i18n/words';

type Write = Words['f']['change'];

/** Fuel is weighed in kilograms. */
export const weightText = (
  { f }: Words,
  materials: Material[],
  id: string,
  tonnes: number,
  write: Write = f.amount,
): string =>
  withId(materials, id)?.role === 'fuel'
    ? write('kilograms', 1000 * tonnes)
    : write('mass', tonnes);

const additionsIn = ({ changes, plan }: Suggestion) =>
  changes.filter(({ field }) => withId(plan.materials, field));

/** "Add 1.2 t lime", for each addition that a suggestion changes. */
export const ordersIn = (words: Words, suggestion: Suggestion): string[] =>
  additionsIn(suggestion).map(({ field, from, to }) =>
    words.t(to > from ? 'suggestion.add' : 'suggestion.remove', {
      amount: weightText(words, suggestion.plan.materials, field, Math.abs(to - from)),
      material: materialName(words, suggestion.plan.materials, field, 'object'),
    }),
  );

/** "+1.2 t lime, −0.5 t scrap" */
export const changesIn = (words: Words, suggestion: Suggestion): string =>
  additionsText(
    words,
    suggestion.plan.materials,
    Object.fromEntries(additionsIn(suggestion).map(({ field, from, to }) => [field, to - from])),
    words.f.change,
  );

export const additionsText = (
  words: Words,
  materials: Material[],
  additions: Additions,
  write: Write = words.f.amount,
): string =>
  Object.entries(additions)
    .map(
      ([id, tonnes]) =>
        `${weightText(words, materials, id, tonnes, write)} ${materialName(words, materials, id, 'object')}`,
    )
    .join(', ');
