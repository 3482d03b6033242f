// A made-up converter whose operator follows the app's advice.

import { FIRST_CONVERTER } from '@/store/logbook/converter';
import { blankHeader, withFacts, type Header } from '@/store/logbook/header';
import type { Heat } from '@/store/logbook/heat';
import { assessPlan, newHeat } from '@/store/logbook/new-heat';
import { materialsInUse } from '@/store/logbook/settings';
import { advise } from '@/store/model/advice';
import { balance } from '@/store/model/balance/balance';
import { bathAfter } from '@/store/model/blow';
import { withField } from '@/store/model/charge';
import { STANDARD_GRADES, windowMiddle } from '@/store/model/grades';
import { planOf } from '@/store/model/heat-plan';
import { round } from '@/store/model/precision';
import { asShown, type Bath } from '@/store/model/quantities';

import { createPlantRun } from './plant-run';
import { seededRandom } from './random';

export const MINUTES_PER_HEAT = 48;

const GRADE_RUN = ['S235JR', 'DD11', 'S355J2', 'DC01', 'S420MC', '16MnCr5'].flatMap((code) =>
  STANDARD_GRADES.filter((grade) => grade.code === code),
);

const DEFAULTS = {
  seed: 1,
  /** How the converter differs from the heat balance, unknown to the app. */
  offsetCelsius: -35,
  oxygenFactor: 1.04,
  /** [°C] The swing of a slow wave, as of a lining that wears. */
  driftCelsius: 12,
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
): { header: Header; heats: Heat[]; ends: Bath[] } {
  const { seed, offsetCelsius, oxygenFactor, driftCelsius, typoEvery, calibrate } = {
    ...DEFAULTS,
    ...converter,
  };
  const { normal } = seededRandom(seed);
  const plant = createPlantRun(blankHeader('en'), { calibrate });
  const materials = materialsInUse(plant.header().settings);
  const ends: Bath[] = [];

  function setUp(number: number, createdAt: string): Heat {
    const grade = GRADE_RUN[Math.floor(number / 4) % GRADE_RUN.length];
    const entered = planOf(grade, 'recipe', materials, {
      scrap: 28,
      hmP: 0.08,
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
    const conditions = plant.conditions();
    const changes = advise(entered, conditions).suggestions.all?.changes ?? [];
    const plan = changes.reduce((changed, { field, to }) => withField(changed, field, to), entered);

    const identity = {
      id: `simulated-${number}`,
      number,
      converterId: FIRST_CONVERTER.id,
      plantNumber: '',
      createdAt,
      changeLog: changes.map((change) => ({ ...change, at: createdAt })),
    };
    return newHeat(identity, assessPlan(plan, conditions, plant.learned()));
  }

  function blow(heat: Heat): Bath {
    const { c, t } = bathAfter(balance(heat)(heat.o2Volume / normal(oxygenFactor, 0.006)), heat);
    return { c, t: normal(t + offsetCelsius + driftCelsius * Math.sin(heat.number / 40), 5) };
  }

  const heats = Array.from({ length: count }, (_, i) => {
    const created = until.getTime() - (count - i) * MINUTES_PER_HEAT * 60_000;
    const heat = setUp(i + 1, new Date(created).toISOString());
    const end = blow(heat);
    const typo = heat.number % typoEvery === 0 ? 100 : 0;
    const sample = {
      c: asShown('c', normal(end.c, 0.004)),
      t: asShown('t', normal(end.t + typo, 3)),
    };
    ends.push(end);
    return plant.measure(heat, sample, new Date(created + 20 * 60_000));
  });
  return { header: withFacts(plant.header(), { lastNumber: count }), heats, ends };
}
