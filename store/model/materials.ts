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

/** Off until a plant switches them on. */
export const OPTIONAL_MATERIALS: Material[] = [
  { id: 'sinter', role: 'coolant', analysis: { oxideFe: 56, oxideO: 23, cao: 10, sio2: 5.5 } },
  { id: 'millScale', role: 'coolant', analysis: { oxideFe: 72, oxideO: 24 } },
  {
    id: 'dri',
    role: 'coolant',
    analysis: { fe: 84.6, oxideFe: 6.4, oxideO: 1.8, c: 1.5, sio2: 3 },
  },
  { id: 'pigIron', role: 'scrap', analysis: { fe: 95.2, c: 4.2, si: 0.6 } },
  { id: 'magnesite', role: 'flux', analysis: { mgo: 88, sio2: 2 } },
  { id: 'fuelFeSi', role: 'fuel', analysis: { fe: 25, si: 75 } },
];

/** Starting analyses, all assumed. */
export const STANDARD_MATERIALS: Material[] = [
  { id: 'scrap', role: 'scrap', analysis: { fe: 99.65, c: 0.15, si: 0.2 } },
  { id: 'lime', role: 'flux', analysis: { cao: 92, sio2: 2 } },
  { id: 'dolomite', role: 'flux', analysis: { cao: 58, mgo: 38, sio2: 2 } },
  { id: 'ore', role: 'coolant', analysis: { oxideFe: 63, oxideO: 27, sio2: 6 } },
  { id: 'limestone', role: 'flux', analysis: { cao: 53, sio2: 2, co2: 42 } },
  { id: 'rawDolomite', role: 'flux', analysis: { cao: 30, mgo: 20, sio2: 2, co2: 45 } },
  { id: 'coal', role: 'fuel', analysis: { c: 75 } },
  ...OPTIONAL_MATERIALS,
];

/** [t/t] */
export const shareOf = (material: Material | undefined, component: Component): number =>
  (material?.analysis[component] ?? 0) / 100;

export const idsOf = (records: readonly { id: string }[]): string[] => records.map(({ id }) => id);

export const withId = <Record extends { id: string }>(
  records: readonly Record[],
  id: string | null,
) => records.find((record) => record.id === id);

/** What a plant may choose to follow scrap: a coolant, or raw stone. */
export const mayCool = ({ role, analysis }: Material): boolean =>
  role === 'coolant' || (role === 'flux' && (analysis.co2 ?? 0) > 20);
