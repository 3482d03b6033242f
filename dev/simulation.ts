// A made-up converter whose operator follows the app's advice.

import { loggedChanges } from '@/store/formats/draft';
import { secondOpinion } from '@/store/learning/plant-history';
import { blankCover, type Cover } from '@/store/logbook/cover';
import type { Heat } from '@/store/logbook/heat';
import { measure, observe } from '@/store/logbook/measurement';
import { newHeat } from '@/store/logbook/new-heat';
import { advise } from '@/store/model/advice';
import { balance } from '@/store/model/balance/balance';
import { bathAfter } from '@/store/model/blow';
import { DEFAULT_PLANT } from '@/store/model/charge';
import type { Bath, GradeCode } from '@/store/model/grades';
import { planOf } from '@/store/model/heat-plan';
import { round, roundCarbon, roundTemperature } from '@/store/model/precision';
import { typicalHeat } from '@/store/model/typical-heat';
import { windowMiddle } from '@/store/model/window';

import { createLearner } from './plant-run';
import { seededRandom } from './random';

export const MINUTES_PER_HEAT = 48;

const GRADE_RUN: GradeCode[] = ['S235JR', 'DD11', 'S355J2', 'DC01', 'S420MC', '16MnCr5'];

const DEFAULTS = {
  seed: 1,
  /** How the converter differs from the heat balance, unknown to the app. */
  offsetC: -35,
  oxygenFactor: 1.04,
  /** [°C] The swing of a slow wave, as of a lining that wears. */
  driftC: 12,
  /** Every so many heats, the temperature is typed 100 °C wrong. */
  typoEvery: 37,
  calibrate: true,
};

export type Converter = Partial<typeof DEFAULTS>;

/** `ends` are where the heats truly ended, which no measurement tells exactly. */
export function simulate(
  count: number,
  until: Date,
  converter: Converter = {},
): { cover: Cover; heats: Heat[]; ends: Bath[] } {
  const { seed, offsetC, oxygenFactor, driftC, typoEvery, calibrate } = {
    ...DEFAULTS,
    ...converter,
  };
  const { normal } = seededRandom(seed);
  const learner = createLearner(blankCover('en'), { calibrate });
  const ends: Bath[] = [];

  function setUp(number: number, createdAt: string): Heat {
    const grade = GRADE_RUN[Math.floor(number / 4) % GRADE_RUN.length];
    const entered = planOf(grade, 'recipe', {
      ...typicalHeat(DEFAULT_PLANT),
      hmMass: round(normal(127, 2), 1),
      hmTemp: round(normal(1345, 18), 0),
      hmC: round(normal(4.5, 0.1), 2),
      hmSi: round(normal(0.5, 0.09), 2),
      hmMn: round(normal(0.3, 0.03), 2),
      hmS: round(normal(0.017, 0.004), 3),
      lime: 3,
      dolomite: 1.5,
      targetC: windowMiddle(grade).c,
      targetT: windowMiddle(grade).t,
    });
    const conditions = learner.conditions();
    const changes = advise(entered, conditions).suggestions.all?.changes ?? [];
    const plan = changes.reduce((changed, { field, to }) => ({ ...changed, [field]: to }), entered);
    const advice = advise(plan, conditions);
    const history = learner.history();
    const opinion =
      history && secondOpinion(history, { ...plan, grade, o2Volume: advice.o2Volume });
    const identity = {
      id: `simulated-${number}`,
      number,
      plantNumber: '',
      createdAt,
      changeLog: loggedChanges(changes, createdAt),
    };
    return newHeat(identity, { plan, conditions, advice, opinion });
  }

  function blow(heat: Heat): Bath {
    const { c, t } = bathAfter(balance(heat)(heat.o2Volume / normal(oxygenFactor, 0.006)), heat);
    return { c, t: normal(t + offsetC + driftC * Math.sin(heat.number / 40), 5) };
  }

  const heats = Array.from({ length: count }, (_, i) => {
    const created = until.getTime() - (count - i) * MINUTES_PER_HEAT * 60_000;
    const heat = setUp(i + 1, new Date(created).toISOString());
    const end = blow(heat);
    const typo = heat.number % typoEvery === 0 ? 100 : 0;
    const sample = {
      c: roundCarbon(normal(end.c, 0.004)),
      t: roundTemperature(normal(end.t + typo, 3)),
    };
    const sampled = new Date(created + 20 * 60_000);
    const measured = measure(
      heat,
      { source: 'sublance', takenAt: sampled.toISOString(), ...sample },
      sampled,
    );
    if (!measured.ok) throw new Error(measured.refusal);
    learner.learn(observe(heat, sample), sampled);
    ends.push(end);
    return measured.value;
  });
  return { cover: { ...learner.cover(), lastNumber: count }, heats, ends };
}
