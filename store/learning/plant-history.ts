// "Where did heats run like this one end?" It is a second opinion, and drives no advice.

import isEqual from 'lodash/isEqual';

import { featureFields, materialsUsed } from './effects';
import { estimate, FEWEST_FREE_FIT_HEATS, fitFreely, type Case, type FreeFit } from './free-fit';
import type { Observation } from './observation';
import { mapInSteps, type Steps } from './steps';
import { balance } from '../model/balance/balance';
import { bathAfter } from '../model/blow';
import { featuresOf } from '../model/calibration';
import type { Charge } from '../model/charge';
import { byBath, type Bath } from '../model/quantities';
import { widened, within } from '../model/range';

export const HISTORY_WINDOW = 600;

/** Carbon scatters in proportion to its level, so it is fitted on its logarithm. */
const CARBON_OFFSET_PCT = 0.002;
const SCALES = {
  c: {
    to: (c: number) => Math.log(c + CARBON_OFFSET_PCT),
    from: (value: number) => Math.max(0, Math.exp(value) - CARBON_OFFSET_PCT),
    leastNoise: 0.02,
  },
  t: { to: (t: number) => t, from: (value: number) => value, leastNoise: 1 },
};

/** A heat before its measurement. */
type Run = Charge & Pick<Observation, 'gradeName' | 'o2Volume'>;

const casesByRun = new WeakMap<Run, Case & { fields: string[] }>();

/** The charge's features, its oxygen per tonne, and where the heat balance says that it ends. */
function caseOf(run: Run, fields: string[]): Case {
  const known = casesByRun.get(run);
  if (known?.fields === fields) return known;
  const { c, t } = bathAfter(balance(run)(run.o2Volume), run);
  const inputs = [...featuresOf(run, fields), run.o2Volume / run.hmMass, t, c, Math.log(c)];
  const made = { fields, inputs, gradeName: run.gradeName };
  casesByRun.set(run, made);
  return made;
}

export interface PlantHistory extends Record<keyof Bath, FreeFit> {
  fields: string[];
}

/** Learns from heats given oldest first. `previous` is what was learned one heat ago. */
export function* learnHistory(
  observations: Observation[],
  previous: PlantHistory | null,
): Steps<PlantHistory | null> {
  const heats = observations.slice(-HISTORY_WINDOW);
  if (heats.length < FEWEST_FREE_FIT_HEATS) return null;

  const used = featureFields(materialsUsed(heats));
  const kept = isEqual(previous?.fields, used) ? previous : null;
  const fields = kept?.fields ?? used;
  const cases = yield* mapInSteps(heats, (heat) => caseOf(heat, fields));

  function fitOf(quantity: keyof Bath) {
    const { to, leastNoise } = SCALES[quantity];
    return fitFreely(
      cases,
      heats.map((heat) => to(heat[quantity])),
      leastNoise,
      kept?.[quantity],
    );
  }
  return { fields, c: yield* fitOf('c'), t: yield* fitOf('t') };
}

export interface SecondOpinion {
  likelyC: number;
  likelyT: number;
  rangeC: [number, number];
  rangeT: [number, number];
}

export function secondOpinion(history: PlantHistory, run: Run): SecondOpinion {
  const { c, t } = byBath((quantity) =>
    estimate(history[quantity], caseOf(run, history.fields)).map(SCALES[quantity].from),
  );
  return { likelyC: c[0], likelyT: t[0], rangeC: [c[1], c[2]], rangeT: [t[1], t[2]] };
}

/** How far past the history's range a feature may lie in a heat "like these". Assumed. */
const ALIKE_WITHIN: Partial<Record<string, number>> = {
  hmMass: 10,
  hmTemp: 40,
  hmC: 0.4,
  hmSi: 0.25,
  hmMn: 0.3,
  hmP: 0.05,
  scrap: 0.06,
  o2Volume: 4,
};
const ADDITION_ALIKE_WITHIN = 0.02;

/** True for a charge, or an oxygen volume, that the history has nothing to say about. */
export function isUnlike({ fields, t: { ranges } }: PlantHistory, run: Run): boolean {
  const { inputs } = caseOf(run, fields);
  return [...fields, 'o2Volume'].some(
    (field, i) =>
      !within(inputs[i], widened(ranges[i], ALIKE_WITHIN[field] ?? ADDITION_ALIKE_WITHIN)),
  );
}
