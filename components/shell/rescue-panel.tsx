import FileCode from 'lucide-react-native/icons/file-code';

import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { ExportButton } from '../shared/export-button';
import { LongTask } from '../shared/long-task';
import { TaskButton } from '../shared/task-button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Row } from '../ui/stack';

/** The ways to get data off the device when something is wrong. */
export function RescuePanel() {
  const { t } = useWords();
  const { exportRaw } = useActions();
  const open = useApp((state) => state.phase === 'ready');
  return (
    <Panel title={t('recovery.rescue')}>
      {open && <Hint>{t('recovery.backupHolds')}</Hint>}
      <Hint>{t('recovery.rawHolds')}</Hint>
      <Row wrap>
        {open && <ExportButton />}
        <TaskButton
          testID="export-raw"
          icon={FileCode}
          label={t('recovery.exportRaw')}
          action={exportRaw}
        />
      </Row>
      <LongTask />
    </Panel>
  );
}
