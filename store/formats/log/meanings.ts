// What a column of a plant's log can mean. The ids are the headings of docs/formats.md.

import upperFirst from 'lodash/upperFirst';

import type { Unit } from './units';
import type { Settings } from '../../logbook/settings';
import { byField } from '../../model/by-field';
import { HOT_METAL_FIELDS } from '../../model/charge';
import { INPUT_LIMITS } from '../../model/limits';
import { MAIN_MATERIALS, STANDARD_MATERIALS, type Role } from '../../model/materials';
import { BATH, LAB } from '../../model/quantities';
import type { Range } from '../../model/range';
import { LADLE_ELEMENTS, STANDARD_ALLOYS, type LadleElement } from '../../model/tap/alloys';

/** What a plant has that a log may name. */
export type Stock = Pick<Settings, 'materials' | 'alloys'>;

export const STANDARD_STOCK: Stock = { materials: STANDARD_MATERIALS, alloys: STANDARD_ALLOYS };

/** The first of each is the one that a column has unless it says otherwise. */
export const UNITS_OF = {
  text: ['none'],
  date: ['dayFirst', 'monthFirst'],
  mass: ['t', 'kg'],
  addition: [
    't',
    'kg',
    'kgPerCharge',
    'kgPerHotMetal',
    'kgPerSteel',
    'percentOfCharge',
    'percentOfHotMetal',
    'fractionOfCharge',
  ],
  alloy: ['kg', 't', 'kgPerSteel'],
  content: ['percent', 'perMille', 'points', 'thousandths', 'ppm', 'fraction'],
  temperature: ['celsius', 'fahrenheit', 'kelvin'],
  oxygen: ['nm3', 'thousandNm3', 'nm3PerSteel', 'nm3PerCharge', 'nm3PerHotMetal'],
} satisfies Record<string, Unit[]>;

export interface Meaning {
  id: string;
  kind: keyof typeof UNITS_OF;
  /** Where any converter's median lies; an addition's `max` is for each tonne of hot metal. Assumed. */
  usual?: Range;
}

export const LAB_COLUMNS = { p: 'endP', mn: 'endMn', s: 'endS' } satisfies Record<
  (typeof LAB)[number],
  string
>;

export const LADLE_COLUMNS = byField(LADLE_ELEMENTS, (element) => `ladle${upperFirst(element)}`);

/** A log must have a column for each of these, or be given one value for all its heats. */
export const REQUIRED = [...HOT_METAL_FIELDS, ...MAIN_MATERIALS, 'o2Volume', ...BATH];

const figure = (id: string, kind: Meaning['kind'], min: number, max: number): Meaning => ({
  id,
  kind,
  usual: { min, max },
});

const USUAL_ADDITION: Record<Role, [number, number]> = {
  scrap: [0.5, 0.54],
  flux: [0.03, 0.12],
  coolant: [0.03, 0.15],
  fuel: [0.02, 0.04],
};

const USUAL_IN_LADLE: Partial<Record<LadleElement, [number, number]>> = {
  c: [0.01, 1.2],
  si: [0.004, 3.5],
  mn: [0.03, 3],
  p: [0.002, 0.15],
};

export const meaningsFor = ({ materials, alloys }: Stock): Meaning[] => [
  { id: 'heat', kind: 'text' },
  { id: 'date', kind: 'date' },
  { id: 'converter', kind: 'text' },
  { id: 'grade', kind: 'text' },
  { id: 'hmMass', kind: 'mass', usual: INPUT_LIMITS.hmMass },
  { id: 'hmTemp', kind: 'temperature', usual: INPUT_LIMITS.hmTemp },
  { id: 'hmC', kind: 'content', usual: INPUT_LIMITS.hmC },
  { id: 'hmSi', kind: 'content', usual: INPUT_LIMITS.hmSi },
  figure('hmMn', 'content', 0.02, 1.5),
  figure('hmP', 'content', 0.01, 0.2),
  figure('hmS', 'content', 0.0008, 0.1),
  ...materials.map(({ id, role }) => figure(id, 'addition', ...USUAL_ADDITION[role])),
  { id: 'o2Volume', kind: 'oxygen', usual: INPUT_LIMITS.o2Volume },
  figure('c', 'content', 0.012, 1),
  figure('t', 'temperature', 1500, 1800),
  figure(LAB_COLUMNS.p, 'content', 0.002, 0.1),
  figure(LAB_COLUMNS.mn, 'content', 0.01, 0.8),
  figure(LAB_COLUMNS.s, 'content', 0.001, 0.09),
  { id: 'steel', kind: 'mass', usual: INPUT_LIMITS.tapWeight },
  ...LADLE_ELEMENTS.map((element) =>
    figure(LADLE_COLUMNS[element], 'content', ...(USUAL_IN_LADLE[element] ?? [0.0005, 3])),
  ),
  ...alloys.map(({ id }) => figure(id, 'alloy', 0.008, 8)),
];

/** Two columns of these add up. */
export const isAmount = ({ kind }: Meaning): boolean =>
  kind === 'addition' || kind === 'alloy' || kind === 'oxygen' || kind === 'mass';

export const unitsOf = (meaning: Meaning | undefined): Unit[] => UNITS_OF[meaning?.kind ?? 'text'];
