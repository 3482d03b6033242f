import type { Heat } from '@/store/logbook/heat';
import { byBath, MEASURED } from '@/store/model/quantities';
import { useActions } from '@/store/state/hooks';

import { FinishAdvice } from './finish-advice';
import { HeatFormLayout, HeatFormScreen, useLeaveForm } from './heat-form';
import { useNumbers } from './use-numbers';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { TaskButton } from '../shared/task-button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';

const SAMPLE_LIMITS = byBath((quantity) => MEASURED[quantity].limits);
const KEYPAD_FIELDS = () => Object.keys(SAMPLE_LIMITS);

/** The advice follows the typing, since the lance is still blowing. */
function ReadingForm({ heat }: { heat: Heat }) {
  const { t } = useWords();
  const { logReading } = useActions();
  const leaveForm = useLeaveForm(heat);
  const { values, field } = useNumbers(SAMPLE_LIMITS);
  const save = (
    <TaskButton
      testID="save-reading"
      kind="primary"
      once
      label={t('finish.saveReading')}
      disabled={!values}
      action={async () => values && logReading(heat.number, values)}
      onDone={() => leaveForm(t('finish.readingSaved'))}
    />
  );
  return (
    <HeatFormLayout save={save}>
      <Panel>
        <Grid cell={130}>
          <NumberField autoFocus {...field('c')} />
          <NumberField {...field('t')} />
        </Grid>
      </Panel>
      <Panel title={t('finish.title')}>
        {values ? (
          <FinishAdvice heat={heat} sample={values} />
        ) : (
          <Hint>{t('finish.readingText')}</Hint>
        )}
      </Panel>
    </HeatFormLayout>
  );
}

export function ReadingScreen() {
  const { t } = useWords();
  return (
    <HeatFormScreen title={t('finish.reading')} keypadFields={KEYPAD_FIELDS} form={ReadingForm} />
  );
}
