import AppWindow from 'lucide-react-native/icons/app-window';
import DatabaseZap from 'lucide-react-native/icons/database-zap';

import type { AppState } from '@/store/state/app-state';
import { useActions } from '@/store/state/hooks';

import { RescuePanel } from './rescue-panel';
import { TroubleScreen } from './trouble-screen';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';

/** Shown while the logbook cannot be opened. Nothing is written meanwhile. */
export function ClosedScreen({
  reason,
}: {
  reason: Exclude<AppState['phase'], 'opening' | 'ready'>;
}) {
  const { t } = useWords();
  const { open } = useActions();
  const trouble = { title: t(`recovery.${reason}.title`), text: t(`recovery.${reason}.text`) };
  if (reason === 'otherTab') return <TroubleScreen icon={AppWindow} {...trouble} />;
  return (
    <TroubleScreen
      icon={DatabaseZap}
      {...trouble}
      way={{ label: t('common.tryAgain'), onPress: open }}
    >
      <RescuePanel />
      {reason === 'rootSilent' && (
        <Button label={t('recovery.rootSilent.insist')} onPress={() => open({ insist: true })} />
      )}
    </TroubleScreen>
  );
}
