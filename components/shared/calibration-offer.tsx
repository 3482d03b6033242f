import { COMPARED } from '@/store/learning/calibration-offer';
import { choiceOf } from '@/store/logbook/header';
import { learnedOf } from '@/store/state/app-state';
import { useActions, useApp } from '@/store/state/hooks';

import { TaskButton } from './task-button';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';
import { confirmDone } from '../ui/toast';

export const useOffer = () =>
  useApp((state) => (choiceOf(state.header).calibration ? null : learnedOf(state)?.offer));

export function CalibrationOffer() {
  const { t, f } = useWords();
  const { calibrate } = useActions();
  const offer = useOffer();
  if (!offer) return null;
  const gain = offer.clearGain ? 'clear' : 'unclear';
  return (
    <Panel title={t(`offer.${gain}.title`)} testID="calibration-offer">
      <Hint>{t(`offer.${gain}.text`, { heats: offer.heats })}</Hint>
      <Table
        nameWidth={1.3}
        headings={[t('offer.error'), t('offer.before'), t('offer.after')]}
        rows={COMPARED.map((figure) => {
          const quantity = figure === 'oxygenNm3' ? 'o2Volume' : figure;
          return {
            cells: [
              t(`quantity.${quantity}`),
              f.amount(quantity, offer.before[figure]),
              f.amount(quantity, offer.after[figure]),
            ],
          };
        })}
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
