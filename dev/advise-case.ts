import { z } from 'zod';

import { bathFields } from '@/store/logbook/fields';
import { advise } from '@/store/model/advice';
import { byField, DEFAULT_PLANT, MORE_ADDITIONS } from '@/store/model/charge';
import { finishBlow } from '@/store/model/finish';
import { GRADE_CODES } from '@/store/model/grades';
import { MODES, planFields, planOf } from '@/store/model/heat-plan';
import { invalidFields } from '@/store/model/limits';
import type { ModelChoice } from '@/store/model/models';

const setting = (fallback: number) => z.number().positive().default(fallback);

/** All of a case but its inputs, which the model's own limits judge. */
const contextSchema = z.object({
  gradeCode: z.enum(GRADE_CODES),
  mode: z.enum(MODES),
  biasC: z.number().default(0),
  biasT: z.number().default(0),
  capacity: setting(DEFAULT_PLANT.capacity),
  o2Flow: setting(DEFAULT_PLANT.o2Flow),
  limeCaO: setting(DEFAULT_PLANT.limeCaO),
  scrapCharged: z.boolean().default(false),
  sample: z.object(bathFields).optional(),
});

/** Answers one case of `npm run advise`. */
export function adviseCase(heat: Record<string, unknown>, choice: ModelChoice) {
  const given: Record<string, unknown> = { ...byField(MORE_ADDITIONS, () => 0), ...heat };
  const fields = planFields(given.mode === 'forecast' ? 'forecast' : 'recipe');
  const values = byField(fields, (field) =>
    typeof given[field] === 'number' ? given[field] : NaN,
  );
  const context = contextSchema.safeParse(given);
  const badContext = context.error?.issues.map(({ path }) => String(path[0])) ?? [];
  const invalid = [...new Set(badContext), ...invalidFields(values, fields)];
  if (!context.success || invalid.length > 0) return { invalid };

  const { gradeCode, mode, biasC, biasT, scrapCharged, sample, ...plant } = context.data;
  const plan = planOf(gradeCode, mode, values);
  const conditions = { ...choice, plant, bias: { c: biasC, t: biasT } };
  const advice = advise(plan, conditions, scrapCharged);
  const { o2Volume, predC, predT, basicity, blowTimeMin, slagMass, steelYield, warnings } = advice;
  return {
    ...{ o2Volume, predC, predT, basicity, blowTimeMin, slagMass, steelYield },
    reachable: advice.shortfalls.length === 0,
    warnings,
    suggestions: advice.suggestions.all?.changes ?? [],
    finish: sample && finishBlow(plan, sample, conditions),
  };
}
