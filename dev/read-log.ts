import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { leftOutText, questionText, refusalText } from '@/components/calibration/import-text';
import { WORDS } from '@/components/i18n/words';
import { STANDARD_STOCK } from '@/store/formats/log/meanings';
import { questionsAbout } from '@/store/formats/log/questions';
import type { LeftOut } from '@/store/formats/log/read-heats';
import { ENCODINGS } from '@/store/logbook/last-log';
import { createApp } from '@/store/state/app';

import { fail } from './command';
import { fileOf } from './file-of';
import { headlessDevice, memoryStore } from './headless-device';

export const LOG_OPTIONS = { encoding: { type: 'string' }, sheet: { type: 'string' } } as const;

/** A new device without screens, on which a log has been opened. Where the screens would ask, it fails with the question. */
export async function openLogAt(path: string, options: { encoding?: string; sheet?: string }) {
  const file = fileOf(basename(path), readFileSync(path));
  const app = createApp({ ...headlessDevice(memoryStore()), pickFile: async () => file });
  await app.actions.open();

  const choices = {
    sheet: options.sheet,
    encoding: ENCODINGS.find((each) => each === options.encoding),
  };
  if (options.encoding && !choices.encoding) fail(`--encoding is one of ${ENCODINGS.join(', ')}`);
  let opened = await app.actions.openLog();
  if (opened?.ok && (choices.sheet ?? choices.encoding))
    opened = await app.actions.reopenLog(opened.value, choices);
  if (!opened?.ok)
    return fail(`${path} was refused. ${opened && refusalText(WORDS.en, opened.refusal)}`);

  const log = opened.value;
  const questions = questionsAbout(log.table, log.choices, log.mapping, STANDARD_STOCK);
  if (questions.length > 0)
    fail(
      questions
        .map(
          (question) =>
            `${path}: ${questionText(WORDS.en, question, log.table, log.mapping, STANDARD_STOCK)}`,
        )
        .join('\n'),
    );
  return { app, log };
}

export function reportLeftOut(rows: LeftOut[]): void {
  for (const row of rows)
    console.error(`Row ${row.row} left out. ${leftOutText(WORDS.en, row, STANDARD_STOCK)}`);
}
