import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useActions, useApp } from '@/store/state/hooks';

import { TroubleScreen } from './trouble-screen';
import { useWords } from '../i18n/use-words';
import { ConfirmButton } from '../shared/confirm-sheet';
import { LongTask } from '../shared/long-task';
import { TaskButton } from '../shared/task-button';

/** Storage has come up empty. Nothing is written until the user has chosen, so the copy cannot be lost to it. */
export function CopyOffer() {
  const { t } = useWords();
  const { restoreCopy, giveUpCopy } = useActions();
  const heats = t('common.heats', { count: useApp((state) => state.heatsInCopy) });
  return (
    <TroubleScreen icon={DatabaseBackup} title={t('copy.title')} text={t('copy.text', { heats })}>
      <TaskButton
        testID="restore-copy"
        kind="primary"
        large
        label={t('copy.restore')}
        action={restoreCopy}
      />
      <LongTask />
      <ConfirmButton
        testID="give-up-copy"
        icon={Trash2}
        label={t('copy.giveUp')}
        title={t('copy.giveUp')}
        text={t('copy.giveUpText', { heats })}
        confirm={t('common.delete')}
        action={giveUpCopy}
      />
    </TroubleScreen>
  );
}
