import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { FEWEST_CALIBRATION_HEATS } from '@/store/learning/fit-calibration';
import { blankHeader, choiceOf, withSettings } from '@/store/logbook/header';
import type { ModelId } from '@/store/model/models';
import { learnedOf } from '@/store/state/app-state';

import { adviseCase } from './advise-case';
import { fail, MODEL_OPTION, modelNamed, run, typedPath } from './command';
import { LOG_OPTIONS, openLogAt, reportLeftOut } from './read-log';

const USAGE =
  'usage: advise CASES.json [--model balance|linear] [--history LOG [--encoding NAME] [--sheet NAME]]';

/** Imports the log, accepts all that is proposed, and waits until it is learned. */
async function commissionOn(
  path: string,
  model: ModelId,
  options: Parameters<typeof openLogAt>[1],
) {
  const { app, log } = await openLogAt(typedPath(path), options);
  const { actions } = app;
  const preview = await actions.previewImport({ log, mapping: log.mapping });
  reportLeftOut(preview?.leftOut ?? []);
  await actions.changeSettings({ model });
  if (preview) await actions.importHistory(preview);
  await actions.acceptProposal(await actions.readProposal());
  await app.settled();
  const state = app.store.getState();
  if (!choiceOf(state.header).calibration)
    fail(
      `Calibration needs ${FEWEST_CALIBRATION_HEATS} heats; ${path} has ${learnedOf(state)?.heats.length}`,
    );
  return { header: state.header, learned: learnedOf(state) };
}

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { ...MODEL_OPTION, ...LOG_OPTIONS, history: { type: 'string' } },
  });
  const path = typedPath(positionals[0] ?? fail(USAGE));
  const json: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  const cases = z.array(z.record(z.string(), z.unknown())).safeParse(json);
  if (!cases.success) fail(`${path} must hold an array of heats`);

  const model = modelNamed(values.model);
  const blank = withSettings(blankHeader('en'), { model });
  const { header, learned } = values.history
    ? await commissionOn(values.history, model, values)
    : { header: blank };
  const answers = cases.data.map((heat) => adviseCase(heat, header, learned));
  console.log(JSON.stringify(answers, null, 2));
});
