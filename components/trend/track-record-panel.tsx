import { trackRecordOf } from '@/store/logbook/trend';
import { recordOf } from '@/store/state/app-state';
import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';

export function TrackRecordPanel() {
  const { t, f } = useWords();
  const measured = useApp((state) => recordOf(state).measured);
  const record = trackRecordOf(measured);
  return (
    <Panel title={t('record.title')} testID="track-record" fill>
      {record && (
        <Table
          headings={['', t('record.errorC'), t('record.errorT'), t('record.hits')]}
          nameWidth={1.5}
          rows={record.scores.map(({ predictor, error, hitRate }) => ({
            cells: [
              t(`record.${predictor}`),
              f.amount('c', error.c),
              f.amount('t', error.t),
              f.percent(hitRate),
            ],
          }))}
        />
      )}
      <Hint>{record ? t('record.basis', { heats: record.heats }) : t('record.needs')}</Hint>
      {record?.scores.every(({ predictor }) => predictor !== 'history') && (
        <Hint>{t('record.noHistory')}</Hint>
      )}
    </Panel>
  );
}
