import { router } from 'expo-router';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';

import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { TaskButton } from './task-button';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Shows only where the automatic copy has something that could not be read. */
export function MendButton() {
  const { t } = useWords();
  const { copyHolds, mendFromCopy } = useActions();
  const mendable = useQuery(
    copyHolds,
    useApp((state) => state.unreadableKeys),
  ).found?.value;
  return (
    mendable && (
      <TaskButton
        testID="restore-copy"
        kind="primary"
        icon={DatabaseBackup}
        label={t('copy.mend')}
        action={mendFromCopy}
      />
    )
  );
}

export function DamageNotice() {
  const { t } = useWords();
  const damaged = useApp((state) => state.unreadableKeys.length > 0);
  return (
    damaged && (
      <Notice tone="danger" title={t('recovery.unreadable')} text={t('recovery.carryOn')}>
        <MendButton />
        <Button
          testID="open-recovery"
          label={t('recovery.open')}
          onPress={() => router.navigate('/recovery')}
        />
      </Notice>
    )
  );
}
