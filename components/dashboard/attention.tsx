import { isExportOverdue } from '@/store/logbook/facts';
import { choiceOf } from '@/store/logbook/header';
import { recordOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { LastNote } from './last-note';
import { useWords } from '../i18n/use-words';
import { BackupButtons } from '../shared/backup-buttons';
import { CalibrationOffer, useOffer } from '../shared/calibration-offer';
import { DamageNotice } from '../shared/damage-notice';
import { EvictionNotice, TroubleNotices, UpdateNotice } from '../shared/device-notices';
import { LongTask } from '../shared/long-task';
import { useNow } from '../shared/use-now';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';

/** What the app needs the operator to know or decide, most urgent first. */
export function Attention() {
  const { t } = useWords();
  const notLearning = useApp((state) => recordOf(state).memory.notLearning);
  const calibrated = useApp((state) => choiceOf(state.header).calibration !== null);
  const offer = useOffer();
  const cure = offer?.clearGain ? 'accept' : calibrated ? 'restart' : 'wait';
  return (
    <>
      <DamageNotice />
      <TroubleNotices />
      <UpdateNotice />
      <LastNote />
      {notLearning && (
        <Notice tone="warning" title={t('notLearning.title')} text={t(`notLearning.${cure}`)} />
      )}
      {offer?.clearGain && <CalibrationOffer />}
    </>
  );
}

export function ExportReminder() {
  const { t } = useWords();
  const now = useNow();
  const overdue = useApp((state) => isExportOverdue(state.header.facts, now));
  const hasHeats = useApp((state) => state.overview.heats > 0);
  return (
    <>
      {overdue && (
        <Panel testID="export-reminder">
          <Hint>{t('data.overdue')}</Hint>
          <BackupButtons />
          <LongTask />
        </Panel>
      )}
      {hasHeats && <EvictionNotice />}
    </>
  );
}
