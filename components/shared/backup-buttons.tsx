import FileCheck from 'lucide-react-native/icons/file-check';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';

import type { Written } from '@/store/state/export-actions';
import { useActions } from '@/store/state/hooks';

import { TaskButton } from './task-button';
import { useWords } from '../i18n/use-words';
import { Notice } from '../ui/notice';
import { Grid } from '../ui/stack';
import { confirmDone } from '../ui/toast';

/** The ways to take a backup off the device. */
export function BackupButtons({ children }: { children?: ReactNode }) {
  const { t } = useWords();
  const { exportBackup, checkExport, saveToFolder, canSaveToFolder } = useActions();
  const [shared, setShared] = useState<Written>();

  function known() {
    setShared(undefined);
    confirmDone(t('data.exported'));
  }

  return (
    <>
      <Grid cell={200} gap="s">
        {canSaveToFolder && (
          <TaskButton
            testID="save-to-folder"
            kind="tinted"
            icon={FolderDown}
            label={t('data.saveToFolder')}
            action={saveToFolder}
            onDone={known}
          />
        )}
        <TaskButton
          testID="export-backup"
          icon={Upload}
          label={t('data.export')}
          action={exportBackup}
          onDone={setShared}
        />
        {children}
      </Grid>
      {shared && (
        <Notice text={t('data.unchecked')}>
          <TaskButton
            testID="check-export"
            icon={FileCheck}
            label={t('data.check')}
            action={() => checkExport(shared)}
            onDone={known}
          />
        </Notice>
      )}
    </>
  );
}
