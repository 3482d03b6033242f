import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { courseOf } from './course';
import { converterOf, type Header } from './header';
import type { Heat } from './heat';
import { observeNow, type LabKnowledge } from './next-step';
import { aimsOf, alloysInUse } from './settings';
import type { Tap } from './tap-fields';
import { likelyManganese, likelyPhosphorus } from '../learning/lab-estimates';
import type { Observation } from '../learning/observation';
import { NO_TAPPING, type Tapping } from '../learning/recoveries';
import { byField } from '../model/by-field';
import { steelYield } from '../model/charge';
import { round } from '../model/precision';
import { byBath, type Sample } from '../model/quantities';
import { elementsShown } from '../model/tap/aims';
import type { Tapped } from '../model/tap/ladle';
import type { Mix, MixRequest } from '../model/tap/mix';

/** The steel in the vessel, by its last sample. What the lab has not reported is estimated. */
export function steelToTap(
  observed: Observation,
  lab: Sample,
  { history, chemistry }: LabKnowledge,
  { yieldFactor }: Tapping,
): Tapped {
  return {
    gradeCode: observed.gradeName,
    steelTonnes: round(steelYield(observed) * yieldFactor, 1),
    analysis: {
      c: observed.c,
      mn: lab.mn ?? likelyManganese(observed, history),
      p: lab.p ?? likelyPhosphorus(observed, history, chemistry).likely,
    },
  };
}

export function mixRequestFor(heat: Heat, header: Header, knowledge: LabKnowledge): MixRequest {
  const tapping = converterOf(header, heat.converterId).tapping ?? NO_TAPPING;
  const { sample, expected } = courseOf(heat);
  const observed = observeNow(
    heat,
    byBath((quantity) => sample[quantity] ?? expected[quantity]),
  );
  return {
    steel: steelToTap(observed, sample, knowledge, tapping),
    aims: aimsOf(header.settings, heat.grade.code).aims,
    alloys: alloysInUse(header.settings),
    recoveries: tapping.recoveries,
  };
}

export const tapOf = (
  { steel, alloys, aims }: MixRequest,
  { weights, ladle }: Mix,
  weighed: boolean,
): Tap => ({
  weights,
  weighed,
  steelTonnes: steel.steelTonnes,
  alloys: alloys.filter(({ id }) => id in weights).map(({ price, outOfStock, ...alloy }) => alloy),
  expected: byField(elementsShown(aims), (element) => round(ladle[element], 4)),
});

/** [kg/t] Undefined if none of them has a tap on record. */
export function alloysPerTonne(heats: Heat[]): number | undefined {
  const taps = heats.flatMap((heat) => courseOf(heat).tap ?? []);
  return taps.length > 0
    ? round(
        sumBy(taps, ({ weights }) => sum(Object.values(weights))) / sumBy(taps, 'steelTonnes'),
        2,
      )
    : undefined;
}
