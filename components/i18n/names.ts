import { withId, type Material } from '@/store/model/materials';
import { roundDown } from '@/store/model/precision';
import type { Range } from '@/store/model/range';
import type { Alloy } from '@/store/model/tap/alloys';

import { en } from './en';
import { quantityOf, UNITS, withUnit, type Quantity } from './format';
import type { Words } from './words';

const isStandard = (id: string): id is keyof typeof en.material => id in en.material;

/** `name` stands alone, and `object` inside a sentence. A plant's own material has one name for both. */
export function materialName(
  { t }: Words,
  materials: { id: string; name?: string }[],
  id: string,
  form: 'name' | 'object' = 'name',
): string {
  return withId(materials, id)?.name ?? (isStandard(id) ? t(`material.${id}.${form}`) : id);
}

export function fieldName(words: Words, materials: Material[], field: string): string {
  const quantity = quantityOf(field);
  return quantity === 'mass'
    ? materialName(words, materials, field)
    : words.t(`quantity.${quantity}`);
}

export const allowedText = ({ f }: Words, quantity: Quantity, { min, max }: Range): string =>
  withUnit(`${f.number(min)}–${f.number(max < 1 ? max : roundDown(max, 2))}`, UNITS[quantity]);

const isStandardAlloy = (id: string): id is keyof typeof en.alloy => id in en.alloy;

export const alloyName = ({ t }: Words, { id, name }: Alloy): string =>
  name ?? (isStandardAlloy(id) ? t(`alloy.${id}`) : id);
