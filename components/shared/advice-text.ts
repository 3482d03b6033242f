import type { Heat } from '@/store/logbook/heat';
import type { NextStep } from '@/store/logbook/next-step';
import type { Tap } from '@/store/logbook/tap-fields';
import type { Additions } from '@/store/model/charge';
import { withId, type Material } from '@/store/model/materials';
import { predictedBath } from '@/store/model/prediction';
import { ALL_MEASURED, type Sample } from '@/store/model/quantities';
import type { Suggestion } from '@/store/model/suggestions';
import type { Analysis } from '@/store/model/tap/alloys';

import { symbolOf } from '../i18n/format';
import { alloyName, materialName } from '../i18n/names';
import type { Words } from '../i18n/words';

type Write = Words['f']['change'];

/** Fuel is weighed in kilograms. */
const weightText = (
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

export function sampleText({ f }: Words, sample: Sample): string {
  return ALL_MEASURED.filter((quantity) => sample[quantity] !== undefined)
    .map(
      (quantity) =>
        f.amount(quantity, sample[quantity]) +
        (quantity === 't' ? '' : `\u00A0${symbolOf(quantity)}`),
    )
    .join(', ');
}

/** What to do now, in one line. */
export function headlineText(words: Words, heat: Heat, step: NextStep): string {
  const { t, f } = words;
  if (!step.finish)
    return t(`next.${step.headline}`, { oxygen: f.amount('o2Volume', heat.o2Volume) });

  const { headline, finish, stopAt, overLimit } = step;
  const figures = {
    oxygen: f.amount('o2Volume', stopAt ?? finish.o2Volume),
    coolant: additionsText(words, heat.materials, finish.coolant),
    elements: overLimit.map(({ quantity }) => t(`quantity.${quantity}`)).join(', '),
    gap: f.amount('t', Math.abs(finish.stillOffCelsius)),
  };
  if (headline === 'tap' && finish.stillOffCelsius < 0) return t('next.tapCold', figures);
  if (headline !== 'blow') return t(`next.${headline}`, figures);
  const blow = t(stopAt === undefined ? 'next.blow' : 'next.stopAt', figures);
  return figures.coolant ? t('next.withCoolant', { ...figures, blow }) : blow;
}

export const recipeText = (
  words: Words,
  figures: Pick<Heat, 'o2Volume' | 'predC' | 'predT'>,
): string =>
  `${words.f.amount('o2Volume', figures.o2Volume)} → ${sampleText(words, predictedBath(figures))}`;

export const alloysText = (words: Words, { alloys, weights }: Tap): string =>
  alloys
    .map((alloy) => `${words.f.amount('kilograms', weights[alloy.id])} ${alloyName(words, alloy)}`)
    .join(', ') || words.t('tap.none');

export const analysisText = ({ f }: Words, analysis: Analysis): string =>
  Object.entries(analysis)
    .map(([element, pct]) => `${symbolOf(element)}\u00A0${f.amount('content', pct)}`)
    .join(', ');
