import type { Heat } from '@/store/logbook/heat';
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
  // Once a later heat is being blown, an earlier one has left the vessel.
  const isInVessel = (heat: Heat) =>
    !latest.some(
      ({ number, converterId, events }) =>
        number > heat.number && converterId === heat.converterId && events.length > 0,
    );
  return (
    <Panel flush title={t('start.latest')}>
      {latest.map((heat) => (
        <HeatRow key={heat.id} heat={heat} showsNextStep={isInVessel(heat)} />
      ))}
    </Panel>
  );
}
