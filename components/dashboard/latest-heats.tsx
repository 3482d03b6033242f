import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { HeatRow } from '../shared/heat-row';
import { NoHeats } from '../shared/no-heats';
import { Panel } from '../ui/panel';

export function LatestHeats() {
  const { t } = useWords();
  const latest = useApp((state) => state.overview.latest);
  if (latest.length === 0) {
    return (
      <Panel fill>
        <NoHeats />
      </Panel>
    );
  }
  return (
    <Panel flush title={t('start.latest')}>
      {latest.map((heat) => (
        <HeatRow key={heat.id} heat={heat} showsNextStep />
      ))}
    </Panel>
  );
}
