export const HOT_METAL_FIELDS = ['hmMass', 'hmTemp', 'hmC', 'hmSi', 'hmMn', 'hmP', 'hmS'] as const;
export const MAIN_ADDITIONS = ['scrap', 'lime', 'dolomite', 'ore'] as const;
export const MORE_ADDITIONS = ['limestone', 'rawDolomite', 'coal'] as const;
export const ADDITIONS = [...MAIN_ADDITIONS, ...MORE_ADDITIONS] as const;
export const CHARGE_FIELDS = [...HOT_METAL_FIELDS, ...ADDITIONS] as const;

export type ChargeField = (typeof CHARGE_FIELDS)[number];

/** All that goes into the vessel but oxygen. Masses in t, `hmTemp` in °C, analysis in %. */
export type Charge = Record<ChargeField, number>;

/** The settings that a calculation depends on. */
export interface Plant {
  /** [t] Hot metal plus scrap. */
  capacity: number;
  /** [Nm³/min] */
  o2Flow: number;
  /** [t CaO / t lime] */
  limeCaO: number;
}

export const DEFAULT_PLANT: Plant = { capacity: 160, o2Flow: 600, limeCaO: 0.92 };

/** The metallic charge: hot metal plus scrap. */
export const chargeTonnes = (charge: Charge): number => charge.hmMass + charge.scrap;

/** [t] The shop's rule of thumb, used under both models. */
export const steelYield = (charge: Charge): number => 0.91 * charge.hmMass + 0.98 * charge.scrap;

/** Builds a record with one entry for each field. */
export function byField<Field extends string, Value>(
  fields: readonly Field[],
  valueOf: (field: Field) => Value,
): Record<Field, Value> {
  const record = {} as Record<Field, Value>;
  for (const field of fields) record[field] = valueOf(field);
  return record;
}
