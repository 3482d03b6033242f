import * as fc from 'fast-check';
import sum from 'lodash/sum';

import { measure } from '@/store/logbook/measurement';
import { assessPlan, newHeat } from '@/store/logbook/new-heat';
import { byField } from '@/store/model/by-field';
import { withField } from '@/store/model/charge';
import { STANDARD_GRADES, windowMiddle } from '@/store/model/grades';
import { planOf } from '@/store/model/heat-plan';
import {
  COMPONENTS,
  idsOf,
  OPTIONAL_MATERIALS,
  ROLES,
  STANDARD_MATERIALS,
} from '@/store/model/materials';
import { DEFAULT_PRACTICE } from '@/store/model/plant';
import { NO_CHEMISTRY } from '@/store/model/residuals';

export const INPUTS = {
  ...{ gradeCode: 'DC01', mode: 'recipe', targetC: 0.06, targetT: 1660 },
  ...{ hmMass: 132, hmTemp: 1340, hmC: 4.5, hmSi: 0.5, hmMn: 0.3, hmP: 0.08, hmS: 0.02 },
  ...{ scrap: 28, lime: 5.5, dolomite: 1.5, ore: 0, limestone: 0, rawDolomite: 0, coal: 0 },
};

/** The base heat with some inputs changed, as a form gives them. */
export function planWith(changes = {}, materials = STANDARD_MATERIALS) {
  const inputs = { ...INPUTS, ...changes };
  return planOf(gradeOf(inputs.gradeCode), inputs.mode, materials, inputs);
}

export const gradeOf = (code) => STANDARD_GRADES.find((grade) => grade.code === code);

export const BASE = planWith();

export const conditions = ({
  model = 'balance',
  calibration = null,
  bias = { c: 0, t: 0 },
  capacity = 160,
  chemistry = NO_CHEMISTRY,
  ...practice
} = {}) => ({
  model,
  calibration,
  bias,
  chemistry,
  plant: { capacity, o2Flow: 600, ...DEFAULT_PRACTICE, ...practice },
});

export const forecastOn = (plan, o2Volume) => ({ ...plan, mode: 'forecast', o2Volume });

export const applied = (plan, suggestion) =>
  (suggestion?.changes ?? []).reduce(
    (changed, { field, to }) =>
      field === 'o2Volume' ? { ...changed, o2Volume: to } : withField(changed, field, to),
    plan,
  );

export function savedHeat({
  number = 1,
  createdAt = '2027-01-07T10:00:30.000Z',
  plan = BASE,
  under = conditions(),
  plantNumber = '',
} = {}) {
  const identity = {
    id: `id-${number}`,
    number,
    createdAt,
    plantNumber,
    converterId: 'first',
    changeLog: [],
  };
  return newHeat(identity, assessPlan(plan, under));
}

/** An entry that is off the heat's model value by so much. */
export const offBy = (heat, c, t, takenAt = heat.createdAt) => ({
  source: 'lab',
  c: Number((heat.modelC + c).toFixed(6)),
  t: heat.modelT + t,
  takenAt,
});

export const measuredHeat = (heat, c, t) =>
  measure(heat, offBy(heat, c, t), new Date(heat.createdAt)).value;

export const between = (min, max, decimals) =>
  fc
    .integer({ min: Math.round(min * 10 ** decimals), max: Math.round(max * 10 ** decimals) })
    .map((n) => n / 10 ** decimals);

const plansWith = (hmMass, additionShare) =>
  fc
    .record({
      gradeCode: fc.constantFrom(...STANDARD_GRADES.map(({ code }) => code)),
      hmMass,
      hmTemp: between(1250, 1450, 0),
      hmC: between(3.5, 5, 2),
      hmSi: between(0.1, 1.5, 2),
      hmMn: between(0, 1.5, 2),
      hmP: between(0, 0.2, 3),
      hmS: between(0, 0.1, 3),
      scrapShare: between(0, 0.538, 3),
      shares: fc.array(additionShare, { minLength: 6, maxLength: 6 }),
    })
    .map(({ scrapShare, shares, ...heat }) => {
      const tonnes = (share) => Math.floor(share * heat.hmMass * 10) / 10;
      const [lime, dolomite, ore, limestone, rawDolomite, coal] = shares.map(tonnes);
      const { c: targetC, t: targetT } = windowMiddle(gradeOf(heat.gradeCode));
      return planWith({
        ...heat,
        scrap: tonnes(scrapShare),
        lime,
        dolomite,
        ore,
        limestone,
        rawDolomite,
        coal,
        mode: 'recipe',
        targetC,
        targetT,
      });
    });

/** Recipes whose oxygen lies within its limits. */
export const workablePlans = plansWith(between(50, 200, 1), between(0, 0.02, 3));

/** Anything that the form accepts, however absurd. */
export const validPlans = plansWith(
  between(50, 400, 1),
  fc.oneof(between(0, 0.05, 3), between(0, 0.25, 3)),
);

const anyMaterial = (id) =>
  fc
    .tuple(fc.constantFrom(...ROLES), fc.array(fc.nat(9), { minLength: 12, maxLength: 12 }))
    .map(([role, parts]) => ({
      id,
      role,
      analysis: byField(COMPONENTS, (_, i) => (100 * parts[i]) / (sum(parts) || 1)),
    }));

/** Workable recipes that also hold each optional material, and two made-up ones. */
export const plansOfAnyPlant = fc
  .tuple(
    workablePlans,
    anyMaterial('one'),
    anyMaterial('other'),
    fc.array(between(0, 0.3, 1), { minLength: 8, maxLength: 8 }),
  )
  .map(([plan, one, other, tonnes]) => ({
    ...plan,
    materials: [...plan.materials, one, other],
    additions: {
      ...plan.additions,
      ...byField(idsOf([...OPTIONAL_MATERIALS, one, other]), (_, i) => tonnes[i]),
    },
  }));
