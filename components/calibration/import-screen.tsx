import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';

import { TABLE_LIMIT } from '@/store/formats/log/table';
import type { OpenLog } from '@/store/state/history-actions';
import { useActions } from '@/store/state/hooks';

import { ImportReview } from './import-review';
import { refusalText } from './import-text';
import { useWords } from '../i18n/use-words';
import { LongTask } from '../shared/long-task';
import { TaskButton } from '../shared/task-button';
import { useTask } from '../shared/use-task';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';

function FileChoice({ onOpen }: { onOpen: (log: OpenLog) => void }) {
  const words = useWords();
  const { t } = words;
  const { openLog, exportTemplate } = useActions();
  const { run, refusal } = useTask(openLog, onOpen);
  return (
    <Scroller narrow>
      {refusal && (
        <Notice
          tone="danger"
          title={t('common.nothingChanged')}
          text={refusalText(words, refusal)}
        />
      )}
      <Panel>
        <EmptyState
          icon={FileSpreadsheet}
          title={t('history.pickTitle')}
          text={t('history.pickText', TABLE_LIMIT)}
        >
          <Button testID="pick-log" kind="primary" label={t('history.pick')} onPress={run} />
          <TaskButton
            testID="export-template"
            kind="quiet"
            label={t('history.template')}
            action={exportTemplate}
          />
        </EmptyState>
        <LongTask />
      </Panel>
    </Scroller>
  );
}

export function ImportScreen() {
  const { t } = useWords();
  const [log, setLog] = useState<OpenLog | null>(null);
  return (
    <Screen title={t('history.import')} subtitle={log?.file.name} parent="/calibration">
      {log ? (
        <ImportReview key={log.id} log={log} onOpen={setLog} />
      ) : (
        <FileChoice onOpen={setLog} />
      )}
    </Screen>
  );
}
