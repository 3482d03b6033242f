import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { STANDARD_STOCK } from '@/store/formats/log/meanings';
import type { Question } from '@/store/formats/log/questions';
import type { FileChoices } from '@/store/formats/log/read-table';
import { ENCODINGS } from '@/store/logbook/last-log';
import type { OpenLog } from '@/store/state/history-actions';
import { useActions } from '@/store/state/hooks';

import { questionText, refusalText } from './import-text';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';

/** The script of a text file, or the sheet of a workbook, where there is a choice. */
export function FilePanel({
  log,
  question,
  onOpen,
}: {
  log: OpenLog;
  question?: Question;
  onOpen: (log: OpenLog) => void;
}) {
  const words = useWords();
  const { t } = words;
  const { reopenLog } = useActions();
  const [refusal, setRefusal] = useState<string>();
  const { sheets } = log.table;
  const { sheet, encoding } = log.choices;
  if (!question && !sheet && !encoding) return null;

  async function reopen(choices: FileChoices) {
    const opened = await reopenLog(log, choices);
    if (opened?.ok) onOpen(opened.value);
    else if (opened) setRefusal(refusalText(words, opened.refusal));
  }

  const title = t(sheets ? 'history.sheet' : 'history.script');
  const options = sheets
    ? sheets.all.map((value) => ({ value, label: value, choices: { sheet: value } }))
    : ENCODINGS.map((value) => ({
        value,
        label: t(`history.scripts.${value}`),
        choices: { encoding: value },
      }));
  return (
    <Panel title={title} testID="import-file">
      {question && (
        <Notice
          tone="warning"
          text={questionText(words, question, log.table, log.mapping, STANDARD_STOCK)}
        />
      )}
      <Grid cell={150} gap="s">
        {options.map(({ value, label, choices }) => (
          <Button
            key={value}
            testID={`${sheets ? 'sheet' : 'script'}-${value}`}
            kind={value === (sheet ?? encoding) ? 'tinted' : 'plain'}
            icon={value === (sheet ?? encoding) ? Check : undefined}
            label={label}
            onPress={() => void reopen(choices)}
          />
        ))}
      </Grid>
      {refusal !== undefined && <Notice tone="danger" text={refusal} />}
    </Panel>
  );
}
