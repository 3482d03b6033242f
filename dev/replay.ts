import { parseArgs } from 'node:util';

import pick from 'lodash/pick';

import { medianBath } from '@/store/learning/accuracy';
import { likelyManganese, likelyPhosphorus } from '@/store/learning/lab-estimates';
import { BASELINE_HEATS } from '@/store/learning/track-record';
import { FIRST_CONVERTER } from '@/store/logbook/converter';
import { blankHeader } from '@/store/logbook/header';
import { statusOf } from '@/store/logbook/heat';
import { assessPlan, newHeat } from '@/store/logbook/new-heat';
import { observePast } from '@/store/logbook/past-heat';
import { hotMetalOf } from '@/store/model/charge';
import { STANDARD_GRADES, windowMiddle } from '@/store/model/grades';
import { planOf, type Mode } from '@/store/model/heat-plan';
import { predict } from '@/store/model/prediction';
import { ALL_MEASURED } from '@/store/model/quantities';
import type { Range } from '@/store/model/range';

import { fail, MODEL_OPTION, modelNamed, run, typedPath } from './command';
import { createPlantRun } from './plant-run';
import { readLog } from './read-log';

const USAGE = 'usage: replay HEATS.csv [--model balance|linear] [--no-calibration]';

/** Its window gives the very first heat an aim. */
const GRADE = STANDARD_GRADES[1];

const ends = ({ min, max }: Range) => [min, max];

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { ...MODEL_OPTION, 'no-calibration': { type: 'boolean', default: false } },
  });
  const { heats, names } = await readLog(typedPath(positionals[0] ?? fail(USAGE)));
  const header = blankHeader('en');
  header.settings.model = modelNamed(values.model);
  const plant = createPlantRun(header, { calibrate: !values['no-calibration'] });

  const lines = heats.map((heat, i) => {
    const before = heats.slice(Math.max(0, i - BASELINE_HEATS), i);
    const aim = i > 0 ? medianBath(before) : windowMiddle(GRADE);
    const inputs = {
      ...hotMetalOf(heat),
      ...heat.additions,
      o2Volume: heat.o2Volume,
      targetC: aim.c,
      targetT: aim.t,
    };
    // A log has no windows, so each heat aims at where the last ones ended.
    const grade = {
      ...GRADE,
      code: heat.grade,
      cMin: aim.c,
      cMax: aim.c,
      tMin: aim.t,
      tMax: aim.t,
    };
    const planIn = (mode: Mode) => planOf(grade, mode, header.settings.materials, inputs);
    const assessment = assessPlan(planIn('forecast'), plant.conditions(), plant.learned());
    const {
      advice,
      conditions,
      outlook: { range, opinion },
    } = assessment;

    const now = new Date();
    const identity = {
      id: names[i],
      number: i + 1,
      converterId: FIRST_CONVERTER.id,
      plantNumber: '',
      createdAt: now.toISOString(),
      changeLog: [],
    };
    const atSample = observePast(heat, header.settings.materials);
    const lab = plant.learned()?.lab ?? {};
    const measured = plant.measure(newHeat(identity, assessment), pick(heat, ALL_MEASURED), now);
    return JSON.stringify({
      heat: names[i],
      predC: advice.predC,
      predT: advice.predT,
      outlier: statusOf(measured) === 'outlier',
      advisedO2: predict(planIn('recipe'), conditions).o2Volume,
      ...(range && { modelRangeC: ends(range.c), modelRangeT: ends(range.t) }),
      endP: advice.endP,
      endS: advice.endS,
      endPAtSample: likelyPhosphorus(atSample, lab, conditions.chemistry).likely,
      endMnAtSample: likelyManganese(atSample, lab),
      // The screen gives no figure for an unlike heat. Here it is scored all the same, and flagged.
      ...opinion,
    });
  });
  console.log(lines.join('\n'));
});
