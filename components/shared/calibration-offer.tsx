import { useActions, useApp } from '@/store/state/hooks';

import { TaskButton } from './task-button';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';
import { confirmDone } from '../ui/toast';

export const useOffer = () =>
  useApp((state) => (state.cover.calibration ? null : state.learned?.offer));

export function CalibrationOffer() {
  const { t, f } = useWords();
  const { calibrate } = useActions();
  const offer = useOffer();
  if (!offer) return null;
  return (
    <Panel title={t('offer.title')} testID="calibration-offer">
      <Hint>{t('offer.text', { heats: offer.heats })}</Hint>
      <Table
        nameWidth={1.3}
        headings={[t('offer.error'), t('offer.before'), t('offer.after')]}
        rows={(['t', 'c'] as const).map((quantity) => ({
          cells: [
            t(`quantity.${quantity}`),
            f.amount(quantity, offer.before[quantity]),
            f.amount(quantity, offer.after[quantity]),
          ],
        }))}
      />
      <TaskButton
        testID="calibrate"
        kind="tinted"
        label={t('offer.accept')}
        busyLabel={t('offer.accepting')}
        action={calibrate}
        onDone={() => confirmDone(t('offer.accepted'))}
      />
    </Panel>
  );
}
