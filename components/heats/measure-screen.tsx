import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { readMeasurementForm } from '@/store/formats/measurement-form';
import { isOutlier } from '@/store/learning/bias';
import { correctableUntil } from '@/store/logbook/clock';
import { isMeasured, type Heat } from '@/store/logbook/heat';
import { blownFields, modelErrorOf } from '@/store/logbook/measurement';
import { refused } from '@/store/logbook/outcome';
import { inWindow } from '@/store/model/grades';
import { BATH } from '@/store/model/quantities';
import { useActions, useApp } from '@/store/state/hooks';

import { AsBlownFields } from './as-blown-fields';
import { FinishAdvice } from './finish-advice';
import { HeatFormLayout, HeatFormScreen, useLeaveForm } from './heat-form';
import { outlierCause } from './outlier-cause';
import { SampleFields, type FieldsProps } from './sample-fields';
import { useIsClosed } from './use-heat';
import { useWords } from '../i18n/use-words';
import { ConfirmSheet } from '../shared/confirm-sheet';
import { TaskButton } from '../shared/task-button';
import { useNow } from '../shared/use-now';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';
import { Scroller } from '../ui/scroller';

const KEYPAD_FIELDS = (heat: Heat) => [...BATH, 'time', 'date', ...blownFields(heat)];

function MeasureForm(props: { heat: Heat }) {
  const words = useWords();
  const { t, f } = words;
  const { now, measure, typeMeasurement } = useActions();
  // As it was opened, so that the form does not turn into a correction while it leaves.
  const [heat] = useState(props.heat);
  const typed = useApp((state) => state.measurementForms[heat.id]) ?? {};
  const closed = useIsClosed(heat);
  const [asking, setAsking] = useState(false);
  const time = useNow();
  const leaveForm = useLeaveForm(heat);

  const edit: FieldsProps['onEdit'] = (field, untyped, make) =>
    typeMeasurement(heat.id, (text) => ({ ...text, [field]: make(text[field] ?? untyped) }));

  if (closed) {
    return (
      <Scroller narrow>
        <Notice text={t('measure.closed')} />
      </Scroller>
    );
  }

  const form = readMeasurementForm(typed, heat, words.language, time);
  const { entry } = form;
  const sample =
    entry?.c !== undefined && entry.t !== undefined ? { ...entry, c: entry.c, t: entry.t } : null;
  const error = sample && modelErrorOf(heat, sample);

  async function save() {
    const atTheTap = readMeasurementForm(typed, heat, words.language, now()).entry;
    return atTheTap ? measure(heat.number, atTheTap) : refused('invalid');
  }

  async function ask() {
    setAsking(true);
    return null;
  }

  function leave() {
    typeMeasurement(heat.id, () => ({}));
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
      <SampleFields heat={heat} form={form} onEdit={edit} />
      {isMeasured(heat) && (
        <Notice
          text={t('measure.correcting', { until: f.dateTime(correctableUntil(heat, [], time)) })}
        />
      )}
      {sample && !heat.measurement && !inWindow(heat.grade, sample) && (
        <Panel title={t('finish.outside')}>
          <FinishAdvice heat={{ ...heat, pending: sample }} sample={sample} />
        </Panel>
      )}

      <AsBlownFields heat={heat} onEdit={edit} form={form} />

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
