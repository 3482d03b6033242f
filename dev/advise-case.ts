import { z } from 'zod';

import { MORE_ADDITIONS } from '@/store/formats/csv/column-names';
import { draftGrade } from '@/store/formats/draft';
import { limeCaOIn, withLimeCaO } from '@/store/logbook/basic-settings';
import { bathFields } from '@/store/logbook/fields';
import { defaultSettings } from '@/store/logbook/settings';
import { advise } from '@/store/model/advice';
import { byField } from '@/store/model/by-field';
import { finishBlow } from '@/store/model/finish';
import { STANDARD_GRADES } from '@/store/model/grades';
import { MODES, planFields, planOf } from '@/store/model/heat-plan';
import { invalidFields } from '@/store/model/limits';
import { STANDARD_MATERIALS } from '@/store/model/materials';
import type { ModelChoice } from '@/store/model/models';
import { DEFAULT_VESSEL } from '@/store/model/plant';

const setting = (fallback: number) => z.number().positive().default(fallback);

/** All of a case but its inputs, which the model's own limits judge. */
const contextSchema = z.object({
  gradeCode: z.enum(STANDARD_GRADES.map(({ code }) => code)),
  mode: z.enum(MODES),
  biasC: z.number().default(0),
  biasT: z.number().default(0),
  capacity: setting(DEFAULT_VESSEL.capacity),
  o2Flow: setting(DEFAULT_VESSEL.o2Flow),
  limeCaO: setting(limeCaOIn(STANDARD_MATERIALS)),
  scrapCharged: z.boolean().default(false),
  sample: z.object(bathFields).optional(),
});

/** Answers one case of `npm run advise`. */
export function adviseCase(heat: Record<string, unknown>, choice: ModelChoice) {
  const given: Record<string, unknown> = { ...byField(MORE_ADDITIONS, () => 0), ...heat };
  const fields = planFields(given.mode === 'forecast' ? 'forecast' : 'recipe', STANDARD_MATERIALS);
  const values = byField(fields, (field) =>
    typeof given[field] === 'number' ? given[field] : NaN,
  );
  const context = contextSchema.safeParse(given);
  const badContext = context.error?.issues.map(({ path }) => String(path[0])) ?? [];
  const invalid = [...new Set(badContext), ...invalidFields(values, fields, STANDARD_MATERIALS)];
  if (!context.success || invalid.length > 0) return { invalid };

  const { gradeCode, mode, biasC, biasT, scrapCharged, sample, limeCaO, ...plant } = context.data;
  const plan = planOf(
    draftGrade({ gradeCode }, defaultSettings('en')),
    mode,
    withLimeCaO(STANDARD_MATERIALS, limeCaO),
    values,
  );
  const conditions = { ...choice, plant, bias: { c: biasC, t: biasT } };
  const advice = advise(plan, conditions, scrapCharged);
  const { o2Volume, predC, predT, basicity, blowTimeMin, slagMass, steelYield, warnings } = advice;
  return {
    ...{ o2Volume, predC, predT, basicity, blowTimeMin, slagMass, steelYield },
    reachable: advice.shortfalls.length === 0,
    warnings,
    suggestions: advice.suggestions.all?.changes.map(({ reason, ...change }) => change) ?? [],
    finish: sample && finishBlow(plan, sample, conditions),
  };
}
