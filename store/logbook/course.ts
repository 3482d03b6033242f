// A heat's events, added up once for its page, the learning, the CSV and the shift report.

import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { entryOf, type Blown, type Heat } from './heat';
import type { Tap } from './tap-fields';
import { onceEach } from '../learning/once-each';
import { plus } from '../model/charge';
import { bathAfterMore } from '../model/finish';
import { predictedBath } from '../model/prediction';
import {
  ALL_MEASURED,
  BATH,
  bathAsShown,
  byBath,
  type Bath,
  type Sample,
} from '../model/quantities';
import type { Analysis } from '../model/tap/alloys';

export interface Course {
  /** Up to the turndown. Once there is a measurement, its As blown has the last word. */
  atTurndown: Blown;
  /** With all reblows and coolings. */
  total: Blown;
  reblows: number;
  /** The last event that bears on what to do next. */
  stage: 'charged' | 'read' | 'followed' | 'sampled' | 'reblown' | 'tapped';
  /** The latest value of each quantity, as far as it still describes the bath. */
  sample: Sample;
  /** Stands in for what `sample` lacks: the prediction, or what a reblow should have made of the last sample. */
  expected: Bath;
  /** [Nm³] At the last reading. */
  counter: number | undefined;
  /** The last sample after the blow, which says whether the heat was in its window. */
  final: Bath | null;
  tap?: Tap;
  ladle?: Analysis;
}

export const courseOf = onceEach((heat: Heat): Course => {
  const planned = { o2Volume: heat.o2Volume, additions: heat.additions };
  const course: Course = {
    atTurndown: planned,
    total: planned,
    reblows: 0,
    stage: 'charged',
    sample: {},
    expected: predictedBath(heat),
    counter: undefined,
    final: null,
  };
  let turnedDown = false;

  function take(sample: Sample) {
    const given = ALL_MEASURED.filter((quantity) => sample[quantity] !== undefined);
    course.sample = { ...(turnedDown && course.sample), ...pick(sample, given) };
    if (given.some((quantity) => quantity in course.expected))
      course.stage = turnedDown ? 'sampled' : 'read';
    const { c = course.expected.c, t } = course.sample;
    if (turnedDown && t !== undefined) course.final = { c, t };
  }

  function add({ o2Volume, additions }: Blown) {
    const { total, counter, sample, expected } = course;
    // Before the turndown, oxygen is the rest of the planned blow, and only a counter tells its sum.
    const blown = turnedDown
      ? total.o2Volume + o2Volume
      : counter === undefined
        ? total.o2Volume
        : counter + o2Volume;
    course.total = { o2Volume: blown, additions: plus(total.additions, additions) };
    course.stage = turnedDown ? 'reblown' : 'followed';
    if (!turnedDown) {
      course.atTurndown = course.total;
      course.counter &&= blown;
      return;
    }
    const before = byBath((quantity) => sample[quantity] ?? expected[quantity]);
    course.expected = bathAsShown(
      bathAfterMore({ ...heat, ...total }, before, heat, o2Volume, additions),
    );
    course.sample = omit(sample, BATH);
  }

  for (const event of heat.events) {
    if (event.kind === 'reading') {
      take(event);
      course.counter = event.counter;
    } else if (event.kind === 'turndown') {
      const entry = entryOf(heat);
      turnedDown = true;
      course.sample = {};
      course.atTurndown = course.total = entry?.asBlown ?? planned;
      take(entry ?? {});
    } else if (event.kind === 'followed' || event.kind === 'reblow') {
      add(event);
      if (event.kind === 'reblow' && event.o2Volume > 0) course.reblows += 1;
    } else if (event.kind === 'tap') course.tap = event;
    else if (event.kind === 'ladle') course.ladle = event.analysis;
  }
  return course.tap ? { ...course, stage: 'tapped' } : course;
});
