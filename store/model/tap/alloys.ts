import sumBy from 'lodash/sumBy';

const MICROALLOYS = ['nb', 'v', 'ti'] as const;

/** Those that a grade may aim at. */
export const AIMED_ELEMENTS = ['c', 'si', 'mn', 'al', 'cr', ...MICROALLOYS] as const;

export const LADLE_ELEMENTS = [...AIMED_ELEMENTS, 'p'] as const;

export type LadleElement = (typeof LADLE_ELEMENTS)[number];

/** [%] Of an alloy, or of steel. */
export type Analysis = Partial<Record<LadleElement, number>>;

export interface Alloy {
  id: string;
  /** Only a plant's own alloys have one; the others are named in each language. */
  name?: string;
  analysis: Analysis;
  /** For a tonne, in any one currency. */
  price?: number;
  outOfStock?: boolean;
}

/** Starting analyses, all assumed. */
export const STANDARD_ALLOYS: Alloy[] = [
  { id: 'siMn', analysis: { mn: 66, si: 17, c: 1.7, p: 0.18 } },
  { id: 'feSi', analysis: { si: 75, c: 0.1 } },
  { id: 'feMn', analysis: { mn: 70, c: 7, p: 0.2 } },
  { id: 'feMnMediumC', analysis: { mn: 76, c: 1.5, p: 0.2 } },
  { id: 'feCr', analysis: { cr: 62, c: 7 } },
  { id: 'carburiser', analysis: { c: 96 } },
  { id: 'aluminium', analysis: { al: 98 } },
  { id: 'feSiAl', analysis: { al: 32, si: 23 } },
  { id: 'siAlCa', analysis: { si: 34, al: 9 } },
];

/** [kg] By the id of the alloy. */
export type AlloyWeights = Record<string, number>;

/** [kg] */
export const elementIn = (alloys: Alloy[], weights: AlloyWeights, element: LadleElement): number =>
  sumBy(alloys, ({ id, analysis }) => ((weights[id] ?? 0) * (analysis[element] ?? 0)) / 100);
