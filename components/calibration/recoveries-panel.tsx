import { NO_TAPPING } from '@/store/learning/recoveries';
import { converterOf } from '@/store/logbook/header';
import { alloysInUse } from '@/store/logbook/settings';
import { AIMED_ELEMENTS } from '@/store/model/tap/alloys';
import { recoveryAt, USUAL_CARBON_PCT } from '@/store/model/tap/ladle';
import { useApp } from '@/store/state/hooks';

import { symbolOf } from '../i18n/format';
import { useWords } from '../i18n/use-words';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Table } from '../ui/table';

/** [%] */
const SOFT_CARBON_PCT = 0.04;

export function RecoveriesPanel() {
  const { t, f } = useWords();
  const alloys = alloysInUse(useApp((state) => state.header.settings));
  const { recoveries, taps } = useApp((state) => converterOf(state.header).tapping) ?? NO_TAPPING;
  const carbons = [USUAL_CARBON_PCT, SOFT_CARBON_PCT];
  return (
    <Panel title={t('tap.recoveries')} testID="recoveries">
      <Table
        nameWidth={0.5}
        headings={['', ...carbons.map((pct) => `${f.number(pct)}\u00A0%\u00A0C`), t('tap.taps')]}
        rows={AIMED_ELEMENTS.filter((element) =>
          alloys.some(({ analysis }) => analysis[element]),
        ).map((element) => ({
          cells: [
            symbolOf(element),
            ...carbons.map((pct) => f.percent(recoveryAt(element, recoveries[element], pct))),
            taps[element] ? f.number(taps[element]) : t('tap.assumed'),
          ],
        }))}
      />
      <Hint>{t('tap.recoveriesText')}</Hint>
    </Panel>
  );
}
