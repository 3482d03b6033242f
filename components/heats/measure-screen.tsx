import Check from 'lucide-react-native/icons/check';
import { useCallback, useEffect, useState } from 'react';

import {
  measurementFormFor,
  readMeasurementForm,
  type MeasurementForm,
} from '@/store/formats/measurement-form';
import { isOutlier } from '@/store/learning/bias';
import { BLOWN_FIELDS, type Heat } from '@/store/logbook/heat';
import { correctableUntil, isClosed, modelErrorOf } from '@/store/logbook/measurement';
import { refused } from '@/store/logbook/outcome';
import { byField } from '@/store/model/charge';
import { inWindow } from '@/store/model/window';
import { useActions } from '@/store/state/hooks';

import { AsBlownFields } from './as-blown-fields';
import { FinishAdvice } from './finish-advice';
import { HeatFormLayout, HeatFormScreen, useLeaveForm } from './heat-form';
import { outlierCause } from './outlier-cause';
import { SampleFields } from './sample-fields';
import { useWords } from '../i18n/use-words';
import { ConfirmSheet } from '../shared/confirm-sheet';
import { TaskButton } from '../shared/task-button';
import { useNow } from '../shared/use-now';
import { Later } from '../ui/later';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Scroller } from '../ui/scroller';

const KEYPAD_FIELDS = ['c', 't', 'time', 'date', ...BLOWN_FIELDS];

function MeasureForm(props: { heat: Heat }) {
  const words = useWords();
  const { t, f } = words;
  const { now, measure, keptMeasurementForm, keepMeasurementForm } = useActions();
  // As it was opened, so that the form does not turn into a correction while it leaves.
  const [heat] = useState(props.heat);
  const [form, setForm] = useState(
    () => keptMeasurementForm(heat.id) ?? measurementFormFor(heat, words.language),
  );
  const [asking, setAsking] = useState(false);
  const time = useNow();
  const leaveForm = useLeaveForm(heat);

  const edit = useCallback(
    (changes: Partial<MeasurementForm>) => setForm((typed) => ({ ...typed, ...changes })),
    [],
  );
  useEffect(() => keepMeasurementForm(heat.id, form), [keepMeasurementForm, heat, form]);

  if (isClosed(heat, time)) {
    return (
      <Scroller narrow>
        <Notice text={t('measure.closed')} />
      </Scroller>
    );
  }

  const reading = readMeasurementForm(form, heat, time);
  const { entry } = reading;
  const sample =
    entry?.c !== undefined && entry.t !== undefined ? { ...entry, c: entry.c, t: entry.t } : null;
  const error = sample && modelErrorOf(heat, sample);

  async function save() {
    const atTheTap = readMeasurementForm(form, heat, now()).entry;
    return atTheTap ? measure(heat.number, atTheTap) : refused('invalid');
  }

  async function ask() {
    setAsking(true);
    return null;
  }

  function leave() {
    keepMeasurementForm(heat.id, undefined);
    leaveForm(t(sample ? 'measure.saved' : 'measure.savedHalf'));
  }

  const button = (
    <TaskButton
      testID="save-measurement"
      kind="primary"
      once
      label={t(entry && !sample ? 'measure.saveHalf' : 'measure.save')}
      disabled={!entry}
      action={error && isOutlier(error) ? ask : save}
      onDone={leave}
    />
  );

  return (
    <HeatFormLayout save={button}>
      {heat.blowLog.length > 0 && !heat.measurement && (
        <Notice tone="warning" text={t('measure.afterReading')} />
      )}
      <SampleFields heat={heat} form={form} reading={reading} onEdit={edit} />
      {heat.measurement && (
        <Notice
          text={t('measure.correcting', { until: f.dateTime(correctableUntil(heat.measurement)) })}
        />
      )}
      {sample && !heat.measurement && !inWindow(heat.gradeCode, sample) && (
        <Panel title={t('finish.outside')}>
          <FinishAdvice heat={{ ...heat, pending: sample }} sample={sample} />
        </Panel>
      )}
      <Later>
        <AsBlownFields
          heat={heat}
          onEdit={edit}
          {...byField(BLOWN_FIELDS, (field) => form[field])}
        />
      </Later>
      {asking && error && (
        <ConfirmSheet
          harmless
          icon={Check}
          title={t('outlier.ask')}
          text={`${outlierCause(words, error)} ${t('outlier.willBe')}`}
          confirm={t('outlier.confirm')}
          action={save}
          onDone={leave}
          onClose={() => setAsking(false)}
        />
      )}
    </HeatFormLayout>
  );
}

export function MeasureScreen() {
  const { t } = useWords();
  return (
    <HeatFormScreen title={t('measure.title')} keypadFields={KEYPAD_FIELDS} form={MeasureForm} />
  );
}
