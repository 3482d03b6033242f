import { parseArgs } from 'node:util';

import { CAPACITY } from '@/store/logbook/facts';

import { fail, run, typedPath } from './command';
import { asBackup, samplePlant, writeFile } from './sample-plant';

const USAGE = `usage: sample HEATS (1 to ${CAPACITY.heats}) [FILE.json] [--greek] [--no-calibration]`;

run(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { greek: { type: 'boolean' }, 'no-calibration': { type: 'boolean' } },
  });
  const count = Number(positionals[0]);
  if (!Number.isInteger(count) || count < 1 || count > CAPACITY.heats) fail(USAGE);

  const path = typedPath(positionals[1] ?? 'turndown-sample.json');
  const plant = samplePlant(count, {
    language: values.greek ? 'el' : 'en',
    calibrate: !values['no-calibration'],
  });
  await writeFile(path, asBackup(plant));
  console.log(`Wrote ${count} simulated heats to ${path}. Import it in Settings.`);
});
