import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { FEWEST_CALIBRATION_HEATS } from '@/store/learning/fit-calibration';
import { HISTORY_WINDOW } from '@/store/learning/plant-history';
import { runAtOnce } from '@/store/learning/steps';
import { keepLearning, withFreshFit } from '@/store/logbook/calibrating';
import { FIRST_CONVERTER } from '@/store/logbook/converter';
import { blankHeader, withConverter, withSettings, type Header } from '@/store/logbook/header';
import { observePast } from '@/store/logbook/past-heat';
import { STANDARD_MATERIALS } from '@/store/model/materials';

import { adviseCase } from './advise-case';
import { fail, MODEL_OPTION, modelNamed, run, typedPath } from './command';
import { readLog } from './read-log';

const USAGE = 'usage: advise CASES.json [--model balance|linear] [--history HEATS.csv]';

async function calibrateOn(path: string, blank: Header) {
  const { heats } = await readLog(typedPath(path));
  if (heats.length < FEWEST_CALIBRATION_HEATS) {
    fail(`Calibration needs ${FEWEST_CALIBRATION_HEATS} heats; ${path} has ${heats.length}`);
  }
  const observations = heats
    .slice(-HISTORY_WINDOW)
    .map((heat) => observePast(heat, STANDARD_MATERIALS));
  const fitted = runAtOnce(
    withFreshFit(FIRST_CONVERTER, blank.settings.model, observations, new Date()),
  );
  const { converter, learned } = runAtOnce(
    keepLearning(fitted, blank.settings, observations, undefined, new Date()),
  );
  return { header: withConverter(blank, () => converter), learned };
}

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { ...MODEL_OPTION, history: { type: 'string' } },
  });
  const path = typedPath(positionals[0] ?? fail(USAGE));
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  const cases = z.array(z.record(z.string(), z.unknown())).safeParse(json);
  if (!cases.success) fail(`${path} must hold an array of heats`);

  const model = modelNamed(values.model);
  const blank = withSettings(blankHeader('en'), { model });
  const { header, learned } = values.history
    ? await calibrateOn(values.history, blank)
    : { header: blank };
  const answers = cases.data.map((heat) => adviseCase(heat, header, learned));
  console.log(JSON.stringify(answers, null, 2));
});
