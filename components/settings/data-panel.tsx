import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { Backup } from '@/store/formats/backup/check';
import { BACKUP_LIMIT_MEGABYTES } from '@/store/formats/backup/schema';
import { CAPACITY } from '@/store/logbook/facts';
import { useActions, useApp, useQuery } from '@/store/state/hooks';

import { RestoreSheet } from './restore-sheet';
import { useWords } from '../i18n/use-words';
import { BackupButtons } from '../shared/backup-buttons';
import { ConfirmButton } from '../shared/confirm-sheet';
import { DamageNotice } from '../shared/damage-notice';
import { EvictionNotice, TroubleNotices } from '../shared/device-notices';
import { LongTask } from '../shared/long-task';
import { useTask } from '../shared/use-task';
import { Button } from '../ui/button';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Text } from '../ui/text';

const LIMITS = { megabytes: BACKUP_LIMIT_MEGABYTES, heats: CAPACITY.heats };

export function DataPanel() {
  const { t, f } = useWords();
  const { openBackup, deleteAllData, repeatsDaily } = useActions();
  const daily = useQuery(repeatsDaily, null).found?.value;
  const lastExportAt = useApp((state) => state.header.facts.lastExportAt);
  const [backup, setBackup] = useState<Backup | null>(null);
  const { run, refusal } = useTask(openBackup, setBackup);

  return (
    <Panel title={t('data.title')} fill>
      <Hint>{t('data.text')}</Hint>
      <Text variant="label" testID="last-export">
        {lastExportAt
          ? t('data.lastExport', { date: f.dateTime(lastExportAt) })
          : t('data.neverExported')}
      </Text>
      {daily && <Hint>{t('data.daily')}</Hint>}
      <DamageNotice />
      <TroubleNotices />
      <BackupButtons>
        <Button testID="import-backup" icon={Download} label={t('data.import')} onPress={run} />
      </BackupButtons>
      {!backup && <LongTask />}
      {refusal && (
        <Notice
          tone="danger"
          title={t('common.nothingChanged')}
          text={t(`restore.refusal.${refusal.cause}`, { where: '', ...LIMITS, ...refusal })}
        />
      )}
      <ConfirmButton
        testID="delete-all"
        icon={Trash2}
        label={t('data.deleteAll')}
        title={t('data.deleteTitle')}
        text={t('data.deleteText')}
        confirm={t('data.deleteConfirm')}
        action={deleteAllData}
        onDone={() => router.dismissTo('/')}
      />
      <EvictionNotice />
      {backup && <RestoreSheet backup={backup} onClose={() => setBackup(null)} />}
    </Panel>
  );
}
