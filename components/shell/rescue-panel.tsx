import FileCode from 'lucide-react-native/icons/file-code';

import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { BackupButtons } from '../shared/backup-buttons';
import { LongTask } from '../shared/long-task';
import { TaskButton } from '../shared/task-button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';

/** The ways to get data off the device when something is wrong. */
export function RescuePanel() {
  const { t } = useWords();
  const { exportRaw } = useActions();
  const open = useApp((state) => state.phase === 'ready');
  return (
    <Panel title={t('recovery.rescue')}>
      {open && <Hint>{t('recovery.backupHolds')}</Hint>}
      {open && <BackupButtons />}
      <Hint>{t('recovery.rawHolds')}</Hint>

      <TaskButton
        testID="export-raw"
        icon={FileCode}
        label={t('recovery.exportRaw')}
        action={exportRaw}
      />

      <LongTask />
    </Panel>
  );
}
