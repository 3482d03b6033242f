import Hourglass from 'lucide-react-native/icons/hourglass';

import { TroubleScreen } from './trouble-screen';
import { useWords } from '../i18n/use-words';
import { LongTask } from '../shared/long-task';
import { Panel } from '../ui/panel';

/** Stands in for a screen whose heats a restore or Delete all data is about to take away. */
export function ReplacingScreen() {
  const { t } = useWords();
  return (
    <TroubleScreen icon={Hourglass} title={t('replacing.title')} text={t('replacing.text')}>
      <Panel>
        <LongTask />
      </Panel>
    </TroubleScreen>
  );
}
