// The index tells which pages hold the heats that a filter wants, without reading them.

import { z } from 'zod';

import { pageSchemaOf } from './checked-store';
import { BLOCK_PAGES, blockOf, firstNumberOn, PAGE_HEATS, pageOf } from './layout';
import { courseOf } from '../logbook/course';
import { count, identifier } from '../logbook/fields';
import { STATUSES, statusOf, type Heat, type HeatStatus } from '../logbook/heat';
import { isDuring, type Shift } from '../logbook/shift';
import { tonnesOf } from '../model/charge';
import { idsOf } from '../model/materials';

const summarySchema = z.object({
  /** For each tag, the heats that have it: a character for each one's place on the page. */
  tags: z.record(z.string(), z.string()),
  /** One to a line, in lower case. */
  plantNumbers: z.string(),
  /** The earliest and latest creation, in epoch milliseconds. */
  from: z.number(),
  to: z.number(),
});

type Summary = z.infer<typeof summarySchema>;

export const blockSchema = pageSchemaOf(z.array(summarySchema.nullable()).length(BLOCK_PAGES));

export type Block = z.infer<typeof blockSchema>;

const placeMark = (place: number) => String.fromCharCode(40 + place);

/** The standard materials and alloys cannot be deleted, so nothing asks for their heats. */
function ownStockIn(heat: Heat): string[] {
  if (!heat.materials.some(({ name }) => name) && !heat.events.some(({ kind }) => kind === 'tap'))
    return [];
  const { total, tap } = courseOf(heat);
  const charged = heat.materials.filter(({ id }) => tonnesOf(heat, id) + tonnesOf(total, id) > 0);
  return idsOf([...charged, ...(tap?.alloys ?? [])].filter(({ name }) => name));
}

const tagsOf = (heat: Heat) => [
  `status:${statusOf(heat)}`,
  `grade:${heat.grade.code}`,
  `converterId:${heat.converterId}`,
  ...ownStockIn(heat).map((id) => `uses:${id}`),
];

export function summarise(heats: Heat[]): Summary | null {
  if (heats.length === 0) return null;
  const tags: Summary['tags'] = {};
  const plantNumbers = new Array<string>(PAGE_HEATS).fill('');
  for (const heat of heats) {
    const slot = (heat.number - 1) % PAGE_HEATS;
    for (const tag of tagsOf(heat)) tags[tag] = (tags[tag] ?? '') + placeMark(slot);
    plantNumbers[slot] = heat.plantNumber.toLowerCase();
  }
  const times = heats.map(({ createdAt }) => Date.parse(createdAt));
  return {
    tags,
    plantNumbers: plantNumbers.join('\n'),
    from: Math.min(...times),
    to: Math.max(...times),
  };
}

export interface HeatFilter {
  grade?: string;
  converterId?: string;
  /** The id of one of the plant's own materials or alloys. */
  uses?: string;
  statuses?: readonly HeatStatus[];
  /** The start of a heat's number, or any part of its plant number. */
  search?: string;
  during?: Shift;
  /** Heat numbers; neither end is included. */
  above?: number;
  below?: number;
}

export function matcherFor(filter: HeatFilter) {
  const { statuses = STATUSES, during, above = 0, below = Infinity } = filter;
  const search = (filter.search ?? '').trim().toLowerCase().replace(/^#/, '');
  const mayBeNumber = /^\d*$/.test(search);
  const statusTags = statuses.map((status) => `status:${status}`);
  const neededTags = (['grade', 'converterId', 'uses'] as const).flatMap((name) =>
    filter[name] ? `${name}:${filter[name]}` : [],
  );

  const accepts = (number: number, has: (tag: string) => boolean, plantNumber = '') =>
    number > above &&
    number < below &&
    (plantNumber.includes(search) || String(number).startsWith(search)) &&
    statusTags.some(has) &&
    neededTags.every(has);

  return {
    heat(heat: Heat): boolean {
      const tags = tagsOf(heat);
      return (
        accepts(heat.number, (tag) => tags.includes(tag), heat.plantNumber.toLowerCase()) &&
        (!during || isDuring(during, heat.createdAt))
      );
    },

    /** How many of a page's heats may match, counting no further than `most`. */
    onPage(page: number, index: Block, most = PAGE_HEATS): number {
      const summary = index[page % BLOCK_PAGES];
      if (!summary) return 0;
      const { tags } = summary;
      if (!statusTags.some((tag) => tags[tag]) || !neededTags.every((tag) => tags[tag])) return 0;
      if (during && (summary.to < during.start || summary.from >= during.end)) return 0;
      const named = summary.plantNumbers.includes(search);
      if (!named && !mayBeNumber) return 0;
      const plantNumbers = named ? summary.plantNumbers.split('\n') : [];
      let heats = 0;
      for (let slot = 0; slot < PAGE_HEATS && heats < most; slot++) {
        const has = (tag: string) => tags[tag]?.includes(placeMark(slot));
        if (accepts(firstNumberOn(page) + slot, has, plantNumbers[slot])) heats += 1;
      }
      return heats;
    },

    block: (block: number, tally: Tally) =>
      totalOf({ tally }, filter) > 0 &&
      block >= blockOf(pageOf(above + 1)) &&
      block <= blockOf(pageOf(below - 1)),
  };
}

/** For each block that holds heats, how many each converter has of each status. */
export const talliesSchema = z.record(
  z.string().regex(/^\d+$/),
  z.record(identifier, z.partialRecord(z.enum(STATUSES), count)),
);

export type Tallies = z.infer<typeof talliesSchema>;

type Tally = Tallies[string];

/** Counts a heat in or out. It changes `tallies`, but never a tally within. */
export function countHeat(tallies: Tallies, heat: Heat, by: 1 | -1): void {
  const block = blockOf(pageOf(heat.number));
  const status = statusOf(heat);
  const counts = tallies[block]?.[heat.converterId];
  tallies[block] = {
    ...tallies[block],
    [heat.converterId]: { ...counts, [status]: Math.max(0, (counts?.[status] ?? 0) + by) },
  };
}

export function totalOf(
  tallies: Tallies,
  { statuses = STATUSES, converterId }: HeatFilter,
): number {
  let heats = 0;
  for (const tally of Object.values(tallies)) {
    for (const id of converterId ? [converterId] : Object.keys(tally)) {
      for (const status of statuses) heats += tally[id]?.[status] ?? 0;
    }
  }
  return heats;
}
