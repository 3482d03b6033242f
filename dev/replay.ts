import { parseArgs } from 'node:util';

import pick from 'lodash/pick';

import { columnsMeaning, UNUSED, withColumn } from '@/store/formats/log/mapping';
import { readHeats } from '@/store/formats/log/read-heats';
import { medianBath } from '@/store/learning/accuracy';
import { NO_TAPPING } from '@/store/learning/recoveries';
import { runAtOnce } from '@/store/learning/steps';
import { BASELINE_HEATS } from '@/store/learning/track-record';
import { inAgeOrder, type Age } from '@/store/logbook/age';
import { FIRST_CONVERTER } from '@/store/logbook/converter';
import { blankHeader, converterOf, withSettings, type Header } from '@/store/logbook/header';
import { statusOf } from '@/store/logbook/heat';
import { assessPlan, newHeat } from '@/store/logbook/new-heat';
import { observePast, type PastHeat } from '@/store/logbook/past-heat';
import { steelToTap } from '@/store/logbook/tap';
import { hotMetalOf } from '@/store/model/charge';
import { STANDARD_GRADES, windowMiddle } from '@/store/model/grades';
import { planOf, type Mode } from '@/store/model/heat-plan';
import { predict } from '@/store/model/prediction';
import { ALL_MEASURED } from '@/store/model/quantities';
import type { Range } from '@/store/model/range';
import { ladleAnalysis } from '@/store/model/tap/ladle';

import { fail, MODEL_OPTION, modelNamed, run, typedPath } from './command';
import { createPlantRun } from './plant-run';
import { LOG_OPTIONS, openLogAt, reportLeftOut } from './read-log';

const USAGE =
  'usage: replay LOG [--model balance|linear] [--no-calibration] [--encoding NAME] [--sheet NAME]';

/** Its window gives the very first heat an aim. */
const GRADE = STANDARD_GRADES[1];

const ends = ({ min, max }: Range) => [min, max];

/** An undated log is taken to be in blowing order, one way up or the other, whatever its numbers do. */
function inBlowingOrder<Heat extends Age>(heats: Heat[]): Heat[] {
  const byAge = inAgeOrder(heats);
  return heats[0].at || byAge[0] === heats.at(-1) ? byAge : heats;
}

function replay(heats: PastHeat[], header: Header, calibrate: boolean): string[] {
  const plant = createPlantRun(header, { calibrate });
  return heats.map((heat, i) => {
    const name = heat.number ?? String(i + 1);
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
      id: name,
      number: i + 1,
      converterId: FIRST_CONVERTER.id,
      plantNumber: '',
      createdAt: now.toISOString(),
      changeLog: [],
    };
    const atSample = observePast(heat, header.settings);
    const lab = plant.learned()?.lab ?? {};
    const tapping = converterOf(plant.header()).tapping ?? NO_TAPPING;
    const steel = steelToTap(
      atSample,
      {},
      { history: lab, chemistry: conditions.chemistry },
      tapping,
    );
    const ladle =
      heat.tap &&
      ladleAnalysis(steel, header.settings.alloys, heat.tap.weights, tapping.recoveries);
    const measured = plant.measure(
      newHeat(identity, assessment),
      pick(heat, ALL_MEASURED),
      now,
      atSample.tap,
    );
    return JSON.stringify({
      heat: name,
      predC: advice.predC,
      predT: advice.predT,
      outlier: statusOf(measured) === 'outlier',
      advisedO2: predict(planIn('recipe'), conditions).o2Volume,
      ...(range && { modelRangeC: ends(range.c), modelRangeT: ends(range.t) }),
      endP: advice.endP,
      endS: advice.endS,
      endPAtSample: steel.analysis.p,
      endMnAtSample: steel.analysis.mn,
      ...(ladle && { ladleC: ladle.c, ladleSi: ladle.si, ladleMn: ladle.mn }),
      // The screen gives no figure for an unlike heat. Here it is scored all the same, and flagged.
      ...opinion,
    });
  });
}

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      ...MODEL_OPTION,
      ...LOG_OPTIONS,
      'no-calibration': { type: 'boolean', default: false },
    },
  });
  const header = withSettings(blankHeader('en'), { model: modelNamed(values.model) });
  const path = typedPath(positionals[0] ?? fail(USAGE));
  const { log } = await openLogAt(path, values);
  // Turndown's own export has two numbers, and a line is named by the first.
  const mapping = columnsMeaning(log.mapping, 'heat')
    .slice(1)
    .reduce((each, column) => withColumn(each, column, UNUSED), log.mapping);
  const { heats, leftOut } = runAtOnce(
    readHeats(log.table, mapping, header.settings, inBlowingOrder),
  );
  reportLeftOut(leftOut);
  if (heats.size === 0) fail(`${path} holds no usable heat`);
  console.log(
    [...heats.values()].flatMap((own) => replay(own, header, !values['no-calibration'])).join('\n'),
  );
});
