import { EXPORT_EVERY_DAYS, isExportOverdue } from '@/store/logbook/cover';
import { useActions, useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { CalibrationOffer, useOffer } from '../shared/calibration-offer';
import { DamageNotice } from '../shared/damage-notice';
import { ExportButton } from '../shared/export-button';
import { LongTask } from '../shared/long-task';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';

/** What the app needs the operator to know or decide, most urgent first. */
export function Attention() {
  const { t } = useWords();
  const notLearning = useApp((state) => state.overview.memory.notLearning);
  const calibrated = useApp((state) => state.cover.calibration !== null);
  const cure = useOffer() ? 'accept' : calibrated ? 'restart' : 'wait';
  return (
    <>
      <DamageNotice />
      {notLearning && (
        <Notice tone="warning" title={t('notLearning.title')} text={t(`notLearning.${cure}`)} />
      )}
      <CalibrationOffer />
    </>
  );
}

export function ExportReminder() {
  const { t } = useWords();
  const { now } = useActions();
  const overdue = useApp((state) => isExportOverdue(state.cover, now()));
  return (
    overdue && (
      <Panel testID="export-reminder">
        <Hint>{t('data.overdue', { days: EXPORT_EVERY_DAYS })}</Hint>
        <ExportButton />
        <LongTask />
      </Panel>
    )
  );
}
