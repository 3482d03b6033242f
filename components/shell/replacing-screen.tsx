import { useWords } from '../i18n/use-words';
import { LongTask } from '../shared/long-task';
import { Panel } from '../ui/panel';
import { Screen } from '../ui/screen';
import { Scroller } from '../ui/scroller';

/** Stands in for a screen whose heats a restore or Delete all data is about to take away. */
export function ReplacingScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('common.appName')}>
      <Scroller narrow>
        <Panel>
          <LongTask />
        </Panel>
      </Scroller>
    </Screen>
  );
}
