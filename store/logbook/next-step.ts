import { courseOf } from './course';
import type { Blown, Heat } from './heat';
import { observe } from './measurement';
import { likelyPhosphorus, type LabHistory } from '../learning/lab-estimates';
import type { Observation } from '../learning/observation';
import { finishBlow, type Finish } from '../model/finish';
import { labLimits } from '../model/grades';
import { above, round } from '../model/precision';
import { asShown, LAB, type Bath, type Measured } from '../model/quantities';
import type { Chemistry } from '../model/residuals';

export interface SampleAdvice {
  /** The one thing to do now. The lab may stand in the way of a tap. */
  headline: Finish['verdict'] | 'turnDown' | 'overLimit' | 'waitForLab';
  sample: Bath;
  carbonAssumed: boolean;
  finish: Finish;
  /** [Nm³] What the counter should show at the end of the blow. */
  stopAt: number | undefined;
  /** The lab's values that are over the grade's limits. */
  overLimit: { quantity: Measured; value: number; limit: number }[];
  /** [%] Until the lab has reported it. */
  likelyP: number | undefined;
}

export type NextStep =
  | SampleAdvice
  | {
      headline: 'firstBlow' | 'measure' | 'takeTemperature' | 'sampleAgain' | 'tapped';
      finish?: never;
    };

/** What a converter's lab results have taught. */
export interface LabKnowledge {
  history: LabHistory;
  chemistry: Chemistry;
}

/** The heat as it stands in the vessel, at that carbon and temperature. */
export const observeNow = (heat: Heat, bath: Bath): Observation =>
  observe(heat, { ...bath, asBlown: courseOf(heat).total });

export function nextStep(heat: Heat, { history, chemistry }: LabKnowledge): NextStep {
  const { stage, sample: known, expected, total, counter } = courseOf(heat);
  if (stage === 'charged') return { headline: 'firstBlow' };
  if (stage === 'tapped') return { headline: 'tapped' };
  if (stage === 'followed') return { headline: 'measure' };
  if (stage === 'reblown') return { headline: 'sampleAgain' };
  if (known.t === undefined) return { headline: 'takeTemperature' };

  const { grade } = heat;
  const sample = { c: known.c ?? expected.c, t: known.t };
  const carbonAssumed = known.c === undefined;
  const finish = finishBlow({ ...heat, ...total }, sample, heat);
  const overLimit = LAB.flatMap((quantity) => {
    const [value = 0, limit = Infinity] = [known[quantity], labLimits(grade)[quantity]];
    return above(value, limit) ? { quantity, value, limit } : [];
  });
  const estimates =
    stage === 'sampled' && !carbonAssumed && known.p === undefined && heat.model !== 'linear';
  const phosphorus = estimates
    ? likelyPhosphorus(observeNow(heat, sample), history, chemistry)
    : undefined;

  function headline(): SampleAdvice['headline'] {
    if (finish.verdict !== 'tap') return finish.verdict;
    if (stage === 'read') return 'turnDown';
    if (overLimit.length > 0) return 'overLimit';
    return phosphorus && above(asShown('p', phosphorus.high), grade.pMax) ? 'waitForLab' : 'tap';
  }

  return {
    headline: headline(),
    sample,
    carbonAssumed,
    finish,
    stopAt:
      stage === 'read' && counter !== undefined ? counter + round(finish.o2Volume, 0) : undefined,
    overLimit,
    likelyP: phosphorus?.likely,
  };
}

export const advisedAmounts = ({ o2Volume, coolant }: Finish): Blown => ({
  o2Volume: round(o2Volume, 0),
  additions: coolant,
});
