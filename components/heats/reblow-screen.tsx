import { finishFrom, sampleToFinish } from '@/store/logbook/blow-log';
import { REBLOW_LIMITS, type Heat } from '@/store/logbook/heat';
import { useActions } from '@/store/state/hooks';

import { HeatFormLayout, HeatFormScreen, useLeaveForm } from './heat-form';
import { useNumbers } from './use-numbers';
import { useWords } from '../i18n/use-words';
import { NumberField } from '../shared/number-field';
import { TaskButton } from '../shared/task-button';
import { Hint } from '../ui/hint';
import { Panel } from '../ui/panel';
import { Grid } from '../ui/stack';

const KEYPAD_FIELDS = () => Object.keys(REBLOW_LIMITS);

function ReblowForm({ heat }: { heat: Heat }) {
  const { t, f } = useWords();
  const { logReblow } = useActions();
  const leaveForm = useLeaveForm(heat);
  const sample = sampleToFinish(heat);
  const advised = sample ? finishFrom(heat, sample) : { o2Volume: 0, ore: 0 };
  const { values, field } = useNumbers(REBLOW_LIMITS, {
    o2Volume: f.figure('o2Volume', advised.o2Volume),
    ore: f.figure('mass', advised.ore),
  });
  const save = (
    <TaskButton
      testID="save-reblow"
      kind="primary"
      once
      label={t('finish.logReblow')}
      disabled={!values || values.o2Volume + values.ore === 0}
      action={async () => values && logReblow(heat.number, values)}
      onDone={() => leaveForm(t('finish.reblowSaved'))}
    />
  );
  return (
    <HeatFormLayout save={save}>
      <Panel>
        <Grid cell={130}>
          <NumberField autoFocus label={t('finish.oxygen')} {...field('o2Volume')} />
          <NumberField label={t('finish.ore')} {...field('ore')} />
        </Grid>
        <Hint>{t('finish.reblowText')}</Hint>
      </Panel>
    </HeatFormLayout>
  );
}

export function ReblowScreen() {
  const { t } = useWords();
  return (
    <HeatFormScreen title={t('finish.reblow')} keypadFields={KEYPAD_FIELDS} form={ReblowForm} />
  );
}
