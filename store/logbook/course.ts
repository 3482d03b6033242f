// A heat's events, added up once for its page, the learning, the CSV and the shift report.

import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { entryOf, type Blown, type Heat } from './heat';
import type { Tap } from './tap-fields';
import { onceEach } from '../learning/once-each';
import { plus } from '../model/charge';
import { bathAfterMore } from '../model/finish';
import { predictedBath } from '../model/prediction';
import {
  ALL_MEASURED,
  bathAsShown,
  byBath,
  hasBath,
  LAB,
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
  /** Stands in for what `sample` lacks: the prediction or the last sample, carried on by all that was blown since. */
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

  /** The bath moves on, and what was sampled before no longer describes it. */
  function advance({ o2Volume, additions }: Blown) {
    const { total, sample, expected } = course;
    const before = byBath((quantity) => sample[quantity] ?? expected[quantity]);
    const still = o2Volume === 0 && isEmpty(additions);
    course.expected = still
      ? before
      : bathAsShown(bathAfterMore({ ...heat, ...total }, before, heat, o2Volume, additions));
    course.sample = pick(sample, o2Volume > 0 ? ['s'] : LAB);
  }

  function take(sample: Sample) {
    const given = ALL_MEASURED.filter((quantity) => sample[quantity] !== undefined);
    course.sample = { ...course.sample, ...pick(sample, given) };
    if (given.some((quantity) => quantity in course.expected))
      course.stage = turnedDown ? 'sampled' : 'read';
    const { c = course.expected.c, t } = course.sample;
    if (turnedDown && t !== undefined) course.final = { c, t };
  }

  /** Where no counter tells, `expected` is for the end of the blow as it is planned by now. */
  function moveTo({ o2Volume, additions }: Blown) {
    const { total, counter, stage } = course;
    if (stage === 'read' && counter === undefined) course.sample = {};
    advance({
      o2Volume: o2Volume - (counter ?? total.o2Volume),
      additions: plus(
        additions,
        mapValues(total.additions, (tonnes) => -tonnes),
      ),
    });
  }

  function read(reading: Sample & { counter?: number }) {
    const { counter = course.total.o2Volume } = reading;
    moveTo({ ...course.total, o2Volume: counter });
    course.counter = reading.counter;
    course.atTurndown = course.total = {
      ...course.total,
      o2Volume: Math.max(counter, course.total.o2Volume),
    };
  }

  function add(blown: Blown) {
    advance(blown);
    const { total, counter } = course;
    // Before the turndown, oxygen is the rest of the planned blow, and only a counter tells its sum.
    const start = turnedDown ? total.o2Volume : (counter ?? total.o2Volume - blown.o2Volume);
    course.total = {
      o2Volume: start + blown.o2Volume,
      additions: plus(total.additions, blown.additions),
    };
    course.stage = turnedDown ? 'reblown' : 'followed';
    if (turnedDown) return;
    course.atTurndown = course.total;
    course.counter &&= course.total.o2Volume;
  }

  for (const event of heat.events) {
    if (event.kind === 'reading') {
      if (!turnedDown) read(event);
      take(event);
    } else if (event.kind === 'turndown') {
      const { asBlown = planned, ...entry } = entryOf(heat) ?? {};
      if (!hasBath(entry)) moveTo(asBlown);
      turnedDown = true;
      course.sample = {};
      course.atTurndown = course.total = asBlown;
      take(entry);
    } else if (event.kind === 'followed' || event.kind === 'reblow') {
      add(event);
      if (event.kind === 'reblow' && event.o2Volume > 0) course.reblows += 1;
    } else if (event.kind === 'tap') course.tap = event;
    else if (event.kind === 'ladle') course.ladle = event.analysis;
  }
  return course.tap ? { ...course, stage: 'tapped' } : course;
});
