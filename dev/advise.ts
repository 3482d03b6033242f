import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { FEWEST_CALIBRATION_HEATS, fitCalibration } from '@/store/learning/fit-calibration';
import { runAtOnce } from '@/store/learning/steps';
import { observePast } from '@/store/logbook/past-heat';
import { STANDARD_MATERIALS } from '@/store/model/materials';
import type { ModelId } from '@/store/model/models';

import { adviseCase } from './advise-case';
import { fail, MODEL_OPTION, modelNamed, run, typedPath } from './command';
import { readLog } from './read-log';

const USAGE = 'usage: advise CASES.json [--model balance|linear] [--history HEATS.csv]';

async function calibrateOn(path: string, model: ModelId) {
  const { heats } = await readLog(typedPath(path));
  if (heats.length < FEWEST_CALIBRATION_HEATS) {
    fail(`Calibration needs ${FEWEST_CALIBRATION_HEATS} heats; ${path} has ${heats.length}`);
  }
  return runAtOnce(
    fitCalibration(
      model,
      heats.map((heat) => observePast(heat, STANDARD_MATERIALS)),
    ),
  );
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
  const calibration = values.history ? await calibrateOn(values.history, model) : null;
  const answers = cases.data.map((heat) => adviseCase(heat, { model, calibration }));
  console.log(JSON.stringify(answers, null, 2));
});
