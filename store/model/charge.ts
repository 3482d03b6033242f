import { byField } from './by-field';
import { shareOf, type Component, type Material, type Role } from './materials';
import { round } from './precision';

export const HOT_METAL_FIELDS = ['hmMass', 'hmTemp', 'hmC', 'hmSi', 'hmMn', 'hmP', 'hmS'] as const;

/** `hmMass` in t, `hmTemp` in °C, analysis in %. */
export type HotMetal = Record<(typeof HOT_METAL_FIELDS)[number], number>;

/** [t] By the id of their material. One that is not listed is none. */
export type Additions = Record<string, number>;

/** All that goes into the vessel but oxygen. */
export interface Charge extends HotMetal {
  additions: Additions;
  /** What may be added, with the analyses that hold for this heat. */
  materials: Material[];
}

export const isHotMetalField = (field: string): field is keyof HotMetal =>
  HOT_METAL_FIELDS.some((each) => each === field);

export const hotMetalOf = (charge: HotMetal): HotMetal =>
  byField(HOT_METAL_FIELDS, (field) => charge[field]);

export const tonnesOf = ({ additions }: Pick<Charge, 'additions'>, id: string): number =>
  additions[id] ?? 0;

/** A field of a charge is one of the hot metal's, or a material's id. */
export const fieldOf = (charge: Omit<Charge, 'materials'>, field: string): number =>
  isHotMetalField(field) ? charge[field] : tonnesOf(charge, field);

export const withField = <Given extends Charge>(
  charge: Given,
  field: string,
  value: number,
): Given =>
  isHotMetalField(field)
    ? { ...charge, [field]: value }
    : { ...charge, additions: { ...charge.additions, [field]: value } };

/** Lists only what there is some of. */
export function additionsOf(ids: string[], tonnes: (id: string) => number): Additions {
  return byField(
    ids.filter((id) => tonnes(id) !== 0),
    tonnes,
  );
}

export const plus = (some: Additions, more: Additions): Additions =>
  additionsOf(Object.keys({ ...some, ...more }), (id) =>
    round((some[id] ?? 0) + (more[id] ?? 0), 9),
  );

/** [t] All additions of one role, or just one component of them. */
export function roleTonnes(
  charge: Pick<Charge, 'additions' | 'materials'>,
  role: Role,
  component?: Component,
): number {
  let tonnes = 0;
  for (const material of charge.materials) {
    if (material.role !== role) continue;
    tonnes += tonnesOf(charge, material.id) * (component ? shareOf(material, component) : 1);
  }
  return tonnes;
}

/** The metallic charge: hot metal plus scrap. */
export const chargeTonnes = (charge: Charge): number => charge.hmMass + roleTonnes(charge, 'scrap');

/** [t steel / t] The shop's rule of thumb, used under both models. */
export const YIELD = { hotMetal: 0.91, scrap: 0.98 };

export const steelYield = (charge: Charge): number =>
  YIELD.hotMetal * charge.hmMass + YIELD.scrap * roleTonnes(charge, 'scrap');
