import { useApp } from '@/store/state/hooks';
import { describeKey } from '@/store/storage/layout';

import { RescuePanel } from './rescue-panel';
import { useWords } from '../i18n/use-words';
import { MendButton } from '../shared/damage-notice';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';
import { Text } from '../ui/text';

export function RecoveryScreen() {
  const { t } = useWords();
  const keys = useApp((state) => state.unreadableKeys);

  const losses = new Set(
    keys.map(describeKey).map(({ part, from, to }) => t(`recovery.part.${part}`, { from, to })),
  );
  return (
    <Screen title={t('recovery.title')} parent="/">
      <Scroller narrow>
        <Panel title={t(losses.size > 0 ? 'recovery.unreadable' : 'recovery.allWell')}>
          {[...losses].map((loss) => (
            <Notice key={loss} tone="warning" text={loss} />
          ))}
          {losses.size > 0 && <Text>{t('recovery.kept')}</Text>}
          <MendButton />
        </Panel>
        <RescuePanel />
      </Scroller>
    </Screen>
  );
}
