// The index tells which pages hold the heats that a filter wants, without reading them.

import { z } from 'zod';

import { blockOf, BLOCK_PAGES, firstNumberOn, PAGE_HEATS, pageOf } from './layout';
import { count } from '../logbook/fields';
import { standingOf, STANDINGS, type Heat, type Standing } from '../logbook/heat';
import { isDuring, type Shift } from '../logbook/shift';
import { GRADE_CODES, type GradeCode } from '../model/grades';

const summarySchema = z.object({
  /** For each heat number on the page, a letter for its grade and standing, or a dot. */
  tags: z.string().length(PAGE_HEATS),
  /** One to a line, in lower case. */
  plantNumbers: z.string(),
  /** The earliest and latest creation, in epoch milliseconds. */
  from: z.number(),
  to: z.number(),
});

type Summary = z.infer<typeof summarySchema>;

export const blockSchema = z.array(summarySchema.nullable()).length(BLOCK_PAGES);

export type Block = z.infer<typeof blockSchema>;

const tagOf = (grade: GradeCode, standing: Standing) =>
  String.fromCharCode(
    65 + GRADE_CODES.indexOf(grade) * STANDINGS.length + STANDINGS.indexOf(standing),
  );

export function summarise(heats: Heat[]): Summary | null {
  if (heats.length === 0) return null;
  const tags = new Array<string>(PAGE_HEATS).fill('.');
  const plantNumbers = new Array<string>(PAGE_HEATS).fill('');
  for (const heat of heats) {
    const slot = (heat.number - 1) % PAGE_HEATS;
    tags[slot] = tagOf(heat.gradeCode, standingOf(heat));
    plantNumbers[slot] = heat.plantNumber.toLowerCase();
  }
  const times = heats.map(({ createdAt }) => Date.parse(createdAt));
  return {
    tags: tags.join(''),
    plantNumbers: plantNumbers.join('\n'),
    from: Math.min(...times),
    to: Math.max(...times),
  };
}

export interface HeatFilter {
  grade?: GradeCode;
  standings?: readonly Standing[];
  /** The start of a heat's number, or any part of its plant number. */
  search?: string;
  during?: Shift;
  /** Heat numbers; neither end is included. */
  above?: number;
  below?: number;
}

export function matcherFor(filter: HeatFilter) {
  const { grade, standings = STANDINGS, during, above = 0, below = Infinity } = filter;
  const search = (filter.search ?? '').trim().toLowerCase().replace(/^#/, '');
  const grades = grade ? [grade] : GRADE_CODES;
  const tags = grades
    .flatMap((code) => standings.map((standing) => tagOf(code, standing)))
    .join('');
  const anyTag = new RegExp(`[${tags}]`);
  const mayBeNumber = /^\d*$/.test(search);

  const accepts = (number: number, tag: string, plantNumber = '') =>
    number > above &&
    number < below &&
    tags.includes(tag) &&
    (plantNumber.includes(search) || String(number).startsWith(search));

  return {
    heat: (heat: Heat) =>
      accepts(
        heat.number,
        tagOf(heat.gradeCode, standingOf(heat)),
        heat.plantNumber.toLowerCase(),
      ) &&
      (!during || isDuring(during, heat.createdAt)),

    page(page: number, index: Block): boolean {
      const summary = index[page % BLOCK_PAGES];
      if (!summary || !anyTag.test(summary.tags)) return false;
      if (during && (summary.to < during.start || summary.from >= during.end)) return false;
      const named = summary.plantNumbers.includes(search);
      if (!named && !mayBeNumber) return false;
      const plantNumbers = named ? summary.plantNumbers.split('\n') : [];
      const first = firstNumberOn(page);
      for (let slot = 0; slot < PAGE_HEATS; slot++) {
        if (accepts(first + slot, summary.tags[slot], plantNumbers[slot])) return true;
      }
      return false;
    },

    block: (block: number, tally: Tally) =>
      standings.some((standing) => tally[STANDINGS.indexOf(standing)] > 0) &&
      block >= blockOf(pageOf(above + 1)) &&
      block <= blockOf(pageOf(below - 1)),
  };
}

/** For each block that holds heats, how many there are of each standing. */
export const talliesSchema = z.record(z.string().regex(/^\d+$/), z.tuple([count, count, count]));

export type Tallies = z.infer<typeof talliesSchema>;

type Tally = Tallies[string];

/** Counts a heat in or out. It changes `tallies`, but never a tally within. */
export function countHeat(tallies: Tallies, heat: Heat, by: 1 | -1): void {
  const block = blockOf(pageOf(heat.number));
  const standing = STANDINGS.indexOf(standingOf(heat));
  const tally: Tally = [...(tallies[block] ?? [0, 0, 0])];
  tally[standing] = Math.max(0, tally[standing] + by);
  tallies[block] = tally;
}

export const totalOf = (tallies: Tallies, standings: readonly Standing[]): number =>
  Object.values(tallies)
    .flatMap((tally) => standings.map((standing) => tally[STANDINGS.indexOf(standing)]))
    .reduce((sum, heats) => sum + heats, 0);
