/** Scrap counts towards the charge and the yield, and a flux towards basicity. */
export const ROLES = ['scrap', 'flux', 'coolant', 'fuel'] as const;

export type Role = (typeof ROLES)[number];

/** `fe` is metallic iron. `oxideFe` and `oxideO` are the two parts of iron oxide. */
export const COMPONENTS = [
  'fe',
  'oxideFe',
  'oxideO',
  'c',
  'si',
  'mn',
  'p',
  'cao',
  'mgo',
  'sio2',
  'co2',
] as const;

export type Component = (typeof COMPONENTS)[number];

/** All that the models know of an addition. Its cooling and its oxygen follow from the analysis. */
export interface Material {
  id: string;
  /** Only a plant's own materials have one; the others are named in each language. */
  name?: string;
  role: Role;
  /** [%] The rest is inert, and ends in the slag. */
  analysis: Partial<Record<Component, number>>;
}

/** These are always in use, and always on the form. */
export const MAIN_MATERIALS = ['scrap', 'lime', 'dolomite', 'ore'];

/** Starting analyses, all assumed. */
export const STANDARD_MATERIALS: Material[] = [
  { id: 'scrap', role: 'scrap', analysis: { fe: 99.85, c: 0.15 } },
  { id: 'lime', role: 'flux', analysis: { cao: 92 } },
  { id: 'dolomite', role: 'flux', analysis: { cao: 58 } },
  { id: 'ore', role: 'coolant', analysis: { oxideFe: 62.9487, oxideO: 27.0513 } },
  { id: 'limestone', role: 'flux', analysis: { cao: 53, co2: 42 } },
  { id: 'rawDolomite', role: 'flux', analysis: { cao: 30, co2: 45 } },
  { id: 'coal', role: 'fuel', analysis: { c: 75 } },
];

/** [t/t] */
export const shareOf = (material: Material | undefined, component: Component): number =>
  (material?.analysis[component] ?? 0) / 100;

export const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

export const withId = <Record extends { id: string }>(
  records: readonly Record[],
  id: string | null,
) => records.find((record) => record.id === id);
