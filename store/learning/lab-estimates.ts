// What the lab is likely to report, once carbon and temperature are known. It sizes no flux.

import {
  estimate,
  FEWEST_FREE_FIT_HEATS,
  fitFreely,
  isWithinFit,
  type Case,
  type FreeFit,
} from './free-fit';
import { withValue, type Observation } from './observation';
import { onceEach } from './once-each';
import { mapInSteps, type Steps } from './steps';
import { chargeTonnes, steelYield } from '../model/charge';
import { inventoryOf } from '../model/inventory';
import type { Measured } from '../model/quantities';
import { endPhosphorusPct, physicalPhosphorus, type Chemistry } from '../model/residuals';
import { burnableIn } from '../model/slag';

const ESTIMATED = ['p', 'mn'] as const satisfies Measured[];

export type LabHistory = Partial<Record<(typeof ESTIMATED)[number], FreeFit>>;

/** A logarithm that an analysis of 0 does not send to infinity. */
const logOf = (pct: number) => Math.log(pct + 0.005);

const caseOf = onceEach((heat: Observation): Case => {
  const tonnes = chargeTonnes(heat);
  const { cao, mgo, oxideO } = inventoryOf(heat);
  const inputs = [
    ...[heat.c, heat.hmSi, heat.hmMn, heat.hmP].map(logOf),
    ...[heat.hmMass, heat.o2Volume, cao, mgo, oxideO].map((amount) => amount / tonnes),
    heat.t,
    heat.hmTemp,
    physicalPhosphorus(heat, heat).slag,
  ];
  return { inputs, gradeName: heat.gradeName };
});

/** `previous` is what was learned one heat ago. */
export function* learnLab(heats: Observation[], previous: LabHistory = {}): Steps<LabHistory> {
  const history: LabHistory = {};
  for (const quantity of ESTIMATED) {
    const known = withValue(heats, quantity);
    if (known.length < FEWEST_FREE_FIT_HEATS) continue;
    const cases = yield* mapInSteps(known, ({ heat }) => caseOf(heat));
    history[quantity] = yield* fitFreely(
      cases,
      known.map(({ value }) => Math.log(value)),
      0.05,
      previous[quantity],
    );
  }
  return history;
}

/** How far above an unlearned estimate one heat in ten ends. Assumed. */
const UNLEARNED_REACH = 1.4;

/** [%] The likely value, and the one that only one heat in ten exceeds. */
export function likelyPhosphorus(heat: Observation, { p: fit }: LabHistory, chemistry: Chemistry) {
  if (fit && isWithinFit(fit, caseOf(heat))) {
    const [likely, , high] = estimate(fit, caseOf(heat)).map(Math.exp);
    return { likely, high };
  }
  const likely = endPhosphorusPct(heat, heat, chemistry);
  return { likely, high: likely * UNLEARNED_REACH };
}

/** [%] */
export function likelyManganese(heat: Observation, { mn: fit }: LabHistory): number {
  if (fit) return Math.exp(estimate(fit, caseOf(heat))[0]);
  const inventory = inventoryOf(heat);
  return (100 * (inventory.mn - burnableIn(inventory).mn)) / steelYield(heat);
}
