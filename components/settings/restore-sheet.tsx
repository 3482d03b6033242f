import Download from 'lucide-react-native/icons/download';

import type { Backup } from '@/store/formats/backup/check';
import { pastHeatCount } from '@/store/logbook/facts';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { WORDS } from '../i18n/words';
import { ConfirmSheet } from '../shared/confirm-sheet';
import { Table } from '../ui/table';
import { confirmDone } from '../ui/toast';

export function RestoreSheet({ backup, onClose }: { backup: Backup; onClose: () => void }) {
  const { t, f } = useWords();
  const { restore } = useActions();
  const header = useApp((state) => state.header);
  const heats = useApp((state) => state.overview.heats);
  const { contents } = backup;
  const row = (name: string, inFile: number, here: number) => ({
    cells: [name, f.number(inFile), f.number(here)],
  });
  return (
    <ConfirmSheet
      afterPicker
      icon={Download}
      title={t('restore.title')}
      text={t('restore.text', {
        date: f.dateTime(backup.exportedAt),
        heats: t('common.heats', { count: contents.heats.length }),
      })}
      confirm={t('restore.confirm')}
      action={() => restore(backup)}
      onDone={() => confirmDone(WORDS[contents.header.settings.language].t('restore.done'))}
      onClose={onClose}
    >
      <Table
        headings={['', t('restore.inFile'), t('restore.here')]}
        rows={[
          row(t('nav.heats'), contents.heats.length, heats),
          row(
            t('history.imported'),
            pastHeatCount(contents.header.facts),
            pastHeatCount(header.facts),
          ),
        ]}
      />
    </ConfirmSheet>
  );
}
