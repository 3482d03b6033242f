import { parseArgs } from 'node:util';

import { medianBath } from '@/store/learning/accuracy';
import { errorRange } from '@/store/learning/learn';
import { isUnlike, secondOpinion } from '@/store/learning/plant-history';
import { BASELINE_HEATS } from '@/store/learning/track-record';
import { blankCover } from '@/store/logbook/cover';
import { planOf } from '@/store/model/heat-plan';
import { predict } from '@/store/model/prediction';
import { windowMiddle } from '@/store/model/window';

import { fail, MODEL_OPTION, modelNamed, run, typedPath } from './command';
import { createLearner } from './plant-run';
import { readLog } from './read-log';

const USAGE = 'usage: replay HEATS.csv [--model balance|linear] [--no-calibration]';

/** A prediction does not depend on the grade. Its window gives the very first heat an aim. */
const GRADE = 'DC01';

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { ...MODEL_OPTION, 'no-calibration': { type: 'boolean', default: false } },
  });
  const { heats, names } = await readLog(typedPath(positionals[0] ?? fail(USAGE)));
  const cover = blankCover('en');
  cover.settings.model = modelNamed(values.model);
  const learner = createLearner(cover, { calibrate: !values['no-calibration'] });

  const lines = heats.map((heat, i) => {
    const before = heats.slice(Math.max(0, i - BASELINE_HEATS), i);
    const aim = i > 0 ? medianBath(before) : windowMiddle(GRADE);
    const inputs = { ...heat, targetC: aim.c, targetT: aim.t };
    const conditions = learner.conditions();
    const { predC, predT } = predict(planOf(GRADE, 'forecast', inputs), conditions);
    const advisedO2 = predict(planOf(GRADE, 'recipe', inputs), conditions).o2Volume;

    // The screen gives no figure for an unlike heat. Here it is scored all the same, and flagged.
    const history = learner.history();
    const opinion = history && { ...secondOpinion(history, heat), unlike: isUnlike(history, heat) };

    const range = errorRange(learner.learned(), conditions);
    const ranges = range && {
      modelRangeC: [Math.max(0, predC + range.c.min), predC + range.c.max],
      modelRangeT: [predT + range.t.min, predT + range.t.max],
    };
    const { outlier } = learner.learn(heat, new Date());
    return JSON.stringify({
      heat: names[i],
      predC,
      predT,
      outlier,
      advisedO2,
      ...ranges,
      ...opinion,
    });
  });
  console.log(lines.join('\n'));
});
