import sortBy from 'lodash/sortBy';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { Heat } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { useWords } from '../i18n/use-words';
import { ConfirmButton } from '../shared/confirm-sheet';
import { LogLines } from '../shared/log-lines';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Row } from '../ui/stack';

export function LogPanel({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const { removeLastBlowEvent } = useActions();
  const entries = sortBy([...heat.changeLog, ...heat.blowLog], ({ at }) => Date.parse(at));
  const last = heat.blowLog.at(-1);
  return (
    <Panel title={t('log.title')}>
      {entries.length > 0 ? (
        <LogLines entries={entries} materials={heat.materials} />
      ) : (
        <Hint>{t('log.empty')}</Hint>
      )}
      {last && (
        <Row>
          <ConfirmButton
            testID="remove-blow-event"
            icon={Undo2}
            label={t(`log.remove.${last.kind}`)}
            title={t(`log.remove.${last.kind}`)}
            text={t('log.remove.text')}
            confirm={t('common.remove')}
            action={() => removeLastBlowEvent(heat.number)}
          />
        </Row>
      )}
    </Panel>
  );
}
