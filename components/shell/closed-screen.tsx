import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { AppState } from '@/store/state/app-state';
import { useActions } from '@/store/state/hooks';

import { CopyOffer } from './copy-offer';
import { RescuePanel } from './rescue-panel';
import { TroubleScreen } from './trouble-screen';
import { useWords } from '../i18n/use-words';
import { LongTask } from '../shared/long-task';
import { Button } from '../ui/button';
import { Panel } from '../ui/panel';

/** Shown while the logbook cannot be opened. Nothing is written meanwhile. */
export function ClosedScreen({
  reason,
}: {
  reason: Exclude<AppState['phase'], 'opening' | 'ready'>;
}) {
  const { t } = useWords();
  const { open } = useActions();
  if (reason === 'copyFound') return <CopyOffer />;
  const trouble = { title: t(`recovery.${reason}.title`), text: t(`recovery.${reason}.text`) };
  if (reason === 'otherTab') return <TroubleScreen icon={AppWindow} {...trouble} />;
  if (reason === 'upgrading')
    return (
      <TroubleScreen icon={Hourglass} {...trouble}>
        <Panel>
          <LongTask />
        </Panel>
      </TroubleScreen>
    );
  return (
    <TroubleScreen
      icon={DatabaseZap}
      {...trouble}
      way={{ label: t('common.tryAgain'), onPress: open }}
    >
      <RescuePanel />
      {(reason === 'rootSilent' || reason === 'upgradeUnread') && (
        <Button label={t(`recovery.${reason}.insist`)} onPress={() => open({ insist: true })} />
      )}
    </TroubleScreen>
  );
}
