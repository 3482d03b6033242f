import Upload from 'lucide-react-native/icons/upload';

import { useActions } from '@/store/state/hooks';

import { TaskButton } from './task-button';
import { useWords } from '../i18n/use-words';
import { confirmDone } from '../ui/toast';

export function ExportButton() {
  const { t } = useWords();
  const { exportBackup } = useActions();
  return (
    <TaskButton
      testID="export-backup"
      icon={Upload}
      label={t('data.export')}
      action={exportBackup}
      onDone={() => confirmDone(t('data.exported'))}
    />
  );
}
