import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { z } from 'zod';

import { draftGrade } from '@/store/formats/draft';
import type { Learned } from '@/store/learning/learn';
import type { Observation } from '@/store/learning/observation';
import { NO_TAPPING } from '@/store/learning/recoveries';
import { withLimeCaO } from '@/store/logbook/basic-settings';
import { bathFields, numberIn, sampleFields } from '@/store/logbook/fields';
import { conditionsOf, converterOf, type Header } from '@/store/logbook/header';
import { assessPlan } from '@/store/logbook/new-heat';
import { gradesOf, practiceSchema, type Settings } from '@/store/logbook/settings';
import { steelToTap } from '@/store/logbook/tap';
import { ladleSchema } from '@/store/logbook/tap-fields';
import { byField } from '@/store/model/by-field';
import { OXYGEN_IN } from '@/store/model/chemistry';
import { finishBlow } from '@/store/model/finish';
import { MODES, planFields, planOf } from '@/store/model/heat-plan';
import { INPUT_LIMITS, invalidFields } from '@/store/model/limits';
import { idsOf, MAIN_MATERIALS, mayCool, withId, type Material } from '@/store/model/materials';
import { elementsShown } from '@/store/model/tap/aims';
import { elementIn, type Analysis } from '@/store/model/tap/alloys';
import { alloyMix } from '@/store/model/tap/mix';

const positive = z.number().positive().optional();

/** All of a case but its inputs, which the model's own limits judge. */
const contextSchemaFor = (settings: Settings) =>
  z.object({
    gradeCode: z.enum(gradesOf(settings).map(({ code }) => code)),
    mode: z.enum(MODES),
    biasC: z.number().default(0),
    biasT: z.number().default(0),
    capacity: positive,
    o2Flow: positive,
    limeCaO: positive,
    coolant: z.enum(idsOf(settings.materials.filter(mayCool))).optional(),
    fuel: z.enum(idsOf(settings.materials.filter(({ role }) => role === 'fuel'))).nullish(),
    mgOAim: practiceSchema.shape.mgOAim.optional(),
    tapWeight: numberIn(INPUT_LIMITS.tapWeight).optional(),
    scrapCharged: z.boolean().default(false),
    sample: z.object({ ...sampleFields, t: bathFields.t }).optional(),
    ladle: ladleSchema.optional(),
  });

/** A case gives no limits, so each aim is also the most that is allowed. */
function adviseTap(observed: Observation, wanted: Analysis, header: Header, learned?: Learned) {
  const { chemistry, tapping } = converterOf(header);
  const { alloys } = header.settings;
  const steel = steelToTap(
    observed,
    observed,
    { history: learned?.lab ?? {}, chemistry },
    tapping ?? NO_TAPPING,
  );
  const aims = mapValues(wanted, (aim = 0) => ({ min: aim, aim, max: Math.max(aim, 1e-6) }));
  const { weights, ladle } = alloyMix({
    steel,
    aims,
    alloys,
    recoveries: (tapping ?? NO_TAPPING).recoveries,
  });
  return {
    alloys: weights,
    addedKg: byField(['c', 'si', 'mn'], (element) => elementIn(alloys, weights, element)),
    ladle: pick(ladle, elementsShown(aims)),
  };
}

/** Answers one case of `npm run advise`, on a device with that header that has learned that much. */
export function adviseCase(given: Record<string, unknown>, header: Header, learned?: Learned) {
  const { settings } = header;
  const inUse = ({ id }: Material) =>
    !settings.unusedMaterials.includes(id) ||
    id in given ||
    id === given.coolant ||
    id === given.fuel;
  const materials = settings.materials.filter(inUse);
  const fields = planFields(given.mode === 'forecast' ? 'forecast' : 'recipe', materials);
  const mayLack = (field: string) => withId(materials, field) && !MAIN_MATERIALS.includes(field);
  const inputs = byField(fields, (field) => {
    const value = given[field] ?? (mayLack(field) ? 0 : NaN);
    return typeof value === 'number' ? value : NaN;
  });
  const parsed = contextSchemaFor(settings).safeParse(given);
  const badContext = parsed.error?.issues.map(({ path }) => String(path[0])) ?? [];
  const invalid = [...new Set(badContext), ...invalidFields(inputs, fields, materials)];
  if (!parsed.success || invalid.length > 0) return { invalid };

  const {
    gradeCode,
    mode,
    biasC,
    biasT,
    limeCaO,
    tapWeight,
    scrapCharged,
    sample,
    ladle,
    ...plant
  } = parsed.data;
  const plan = planOf(
    draftGrade({ gradeCode }, settings),
    mode,
    limeCaO ? withLimeCaO(materials, limeCaO) : materials,
    inputs,
  );
  const inForce = conditionsOf(header, { c: biasC, t: biasT });
  const conditions = { ...inForce, plant: { ...inForce.plant, ...plant } };
  const { advice, quiet } = assessPlan(plan, conditions, learned, { scrapCharged, tapWeight });
  const {
    suggestions,
    terms: { slag },
  } = advice;
  const followed = tapWeight === undefined ? suggestions.all : suggestions.order;
  const bath = sample && { c: sample.c ?? advice.predC, t: sample.t };
  const finish = bath && finishBlow(plan, bath, conditions);
  const observed = bath && {
    ...plan,
    ...sample,
    ...bath,
    gradeName: gradeCode,
    o2Volume: advice.o2Volume,
  };
  return {
    ...pick(
      advice,
      'o2Volume',
      'predC',
      'predT',
      'basicity',
      'blowTimeMin',
      'slagMass',
      'steelYield',
      'endP',
      'endS',
      'warnings',
    ),
    slagMgO: slag.mgo,
    slagFeO: slag.fe * (1 + OXYGEN_IN.feo),
    reachable: advice.shortfalls.length === 0,
    alarms: advice.warnings.filter((warning) => !quiet.includes(warning)),
    suggestions: followed?.changes.map(({ reason, ...change }) => change) ?? [],
    finish: finish && { ...finish, ore: finish.coolant.ore ?? 0 },
    tap: observed && ladle && adviseTap(observed, ladle, header, learned),
  };
}
