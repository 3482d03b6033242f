import { sampleToFinish } from '@/store/logbook/blow-log';
import type { Heat } from '@/store/logbook/heat';

import { FinishAdvice } from './finish-advice';
import { openForm } from './heat-form';
import { useIsClosed } from './use-heat';
import { useWords } from '../i18n/use-words';
import { Button } from '../ui/button';
import { Panel } from '../ui/panel';
import { Row } from '../ui/stack';

export function FinishPanel({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const closed = useIsClosed(heat);
  const sample = sampleToFinish(heat);
  if (!sample || closed) return null;
  return (
    <Panel title={t('finish.title')} testID="finish">
      <FinishAdvice heat={heat} sample={sample} />
      <Row>
        <Button
          testID="log-reblow"
          kind="tinted"
          label={t('finish.logReblow')}
          onPress={() => openForm(heat, 'reblow')}
        />
      </Row>
    </Panel>
  );
}
