import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { accepted } from '@/store/logbook/outcome';
import type { Hosting, UpdateState } from '@/store/state/device';
import { useApp } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { UpdateNotice } from '../shared/device-notices';
import { TaskButton } from '../shared/task-button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { space } from '../ui/theme';

/** Only the web app updates itself. */
export function ReleasePanel({ hosting }: { hosting: Hosting }) {
  const { t } = useWords();
  const waiting = useApp((state) => state.updateWaiting);
  const [found, setFound] = useState<UpdateState>();
  if (waiting) return <UpdateNotice />;
  return (
    <Panel fill style={{ justifyContent: 'center', paddingVertical: space.s }}>
      <TaskButton
        testID="check-for-update"
        icon={RefreshCw}
        label={t('release.check')}
        busyLabel={t('release.checking')}
        action={() => hosting.checkForUpdate().then(accepted)}
        onDone={setFound}
      />
      {found && <Hint>{t(`release.${found}`)}</Hint>}
    </Panel>
  );
}
