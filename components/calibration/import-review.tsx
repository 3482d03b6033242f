import { useCallback, useState } from 'react';

import type { LogField } from '@/store/formats/csv/column-names';
import { matchColumns, unmappedFields, type FieldSource } from '@/store/formats/csv/mapping';
import type { OpenLog } from '@/store/state/history-actions';
import { useActions, useQuery } from '@/store/state/hooks';

import { ColumnsPanel, logFieldName } from './columns-panel';
import { Preview } from './preview';
import { useWords } from '../i18n/use-words';
import { Awaited } from '../shared/awaited';
import { LongTask } from '../shared/long-task';
import { TaskButton } from '../shared/task-button';
import { Button } from '../ui/button';
import { goBack } from '../ui/go-back';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { useIsStillHere } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Grid, Split } from '../ui/stack';
import { confirmDone } from '../ui/toast';

export function ImportReview({ log, onCancel }: { log: OpenLog; onCancel: () => void }) {
  const words = useWords();
  const { t } = words;
  const { importHistory, previewImport } = useActions();
  const isStillHere = useIsStillHere();
  const [mapping, setMapping] = useState(() => matchColumns(log.table.headings));
  const answer = useQuery(previewImport, { log, mapping });
  const preview = answer.found?.value;
  const unmapped = unmappedFields(mapping);
  const heats = preview?.heats ?? [];
  const remap = useCallback(
    (field: LogField, source: FieldSource) => setMapping((now) => ({ ...now, [field]: source })),
    [],
  );

  function leave() {
    confirmDone(t('history.done', { count: heats.length }));
    if (isStillHere()) goBack('/calibration');
  }

  return (
    <Scroller>
      <Split
        ratio={1.5}
        first={<ColumnsPanel table={log.table} mapping={mapping} onChange={remap} />}
        second={
          <Panel title={t('history.preview')} testID="import-preview">
            {unmapped.length > 0 && (
              <Notice
                tone="warning"
                title={t('history.unmapped')}
                text={unmapped.map((field) => logFieldName(words, field)).join(', ')}
              />
            )}
            {unmapped.length === 0 &&
              (preview ? <Preview {...preview} /> : <Awaited {...answer} />)}
            <LongTask />
            <Grid cell={240} gap="s">
              <TaskButton
                testID="confirm-import"
                kind="primary"
                once
                label={t('history.confirm', { count: heats.length })}
                disabled={heats.length === 0}
                action={() => importHistory(log, heats)}
                onDone={leave}
              />
              <Button label={t('history.otherFile')} onPress={onCancel} />
            </Grid>
          </Panel>
        }
      />
    </Scroller>
  );
}
