import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { readMeasurementForm } from '@/store/formats/heat-forms';
import { isOutlier } from '@/store/learning/bias';
import { correctableUntil } from '@/store/logbook/clock';
import { courseOf } from '@/store/logbook/course';
import { isMeasured, type Heat } from '@/store/logbook/heat';
import { blownFields, blownInputs, measure, modelErrorOf } from '@/store/logbook/measurement';
import { wouldTeach } from '@/store/logbook/memory';
import { nextStep } from '@/store/logbook/next-step';
import { refused } from '@/store/logbook/outcome';
import { MAIN_MATERIALS } from '@/store/model/materials';
import { BATH, hasBath, LAB } from '@/store/model/quantities';
import { useActions, useApp } from '@/store/state/hooks';

import { AmountFields } from './amount-fields';
import { FinishAdvice } from './finish-advice';
import { HeatFormLayout, HeatFormScreen } from './heat-form';
import { outlierCause } from './outlier-cause';
import { SampleFields } from './sample-fields';
import { useHeatForm } from './use-heat-form';
import { useWords } from '../i18n/use-words';
import { headlineText } from '../shared/advice-text';
import { ConfirmSheet } from '../shared/confirm-sheet';
import { useLabKnowledge } from '../shared/use-next-step';
import { useNow } from '../shared/use-now';
import { Hint } from '../ui/hint';
import { Notice } from '../ui/notice';
import { Panel } from '../ui/panel';

const keypadFields = (heat: Heat) => [...BATH, 'time', 'date', ...LAB, ...blownFields(heat)];

function MeasureForm({ heat }: { heat: Heat }) {
  const words = useWords();
  const { t, f, language } = words;
  const actions = useActions();
  const header = useApp((state) => state.header);
  const latest = useApp((state) => state.overview.latest);
  const form = useHeatForm(heat, heat.measurement ? 'correct' : 'measure');
  const lab = useLabKnowledge(heat);
  const now = useNow();
  const [asking, setAsking] = useState(false);

  const fields = readMeasurementForm(form.typed, heat, language, now);
  const { entry } = fields;
  const error = entry && modelErrorOf(heat, entry);
  const ifSaved = entry && !heat.measurement ? measure(heat, entry, now) : null;
  const advice = ifSaved?.ok ? { heat: ifSaved.value, step: nextStep(ifSaved.value, lab) } : null;
  const whole = !entry || hasBath(entry);
  const { stage, counter } = courseOf(heat);

  async function save() {
    const atTheTap = readMeasurementForm(form.typed, heat, language, actions.now()).entry;
    return atTheTap ? actions.measure(heat.number, atTheTap) : refused('invalid');
  }

  async function ask() {
    setAsking(true);
    return null;
  }

  const leave = () => form.leave(t(whole ? 'measure.saved' : 'measure.savedHalf'));
  const button = {
    testID: 'save-measurement',
    label: t(whole ? 'measure.save' : 'measure.saveHalf'),
    disabled: !entry,
    action: error && isOutlier(error) ? ask : save,
    onDone: leave,
  };

  return (
    <HeatFormLayout
      save={button}
      answer={
        heat.measurement ? undefined : advice && headlineText(words, advice.heat, advice.step)
      }
    >
      {(stage === 'read' || (stage === 'followed' && counter === undefined)) && (
        <Notice tone="warning" text={t('measure.afterReading')} />
      )}
      <SampleFields heat={heat} form={form} fields={fields} />
      {isMeasured(heat) && (
        <Notice
          text={t('measure.correcting', { until: f.dateTime(correctableUntil(heat, latest, now)) })}
        />
      )}
      {advice?.step.finish && (
        <Panel>
          <FinishAdvice {...advice} />
        </Panel>
      )}
      <Panel title={t('measure.asBlown')}>
        <Hint>{t('measure.asBlownText')}</Hint>
        <AmountFields
          heat={heat}
          form={form}
          fields={fields}
          shown={['o2Volume', ...MAIN_MATERIALS]}
          planned={blownInputs(heat, heat)}
        />
      </Panel>
      {asking && error && (
        <ConfirmSheet
          harmless
          icon={Check}
          title={t('outlier.ask')}
          text={`${outlierCause(words, error)} ${t(wouldTeach(heat, entry, header) ? 'outlier.cleared' : 'outlier.willBe')}`}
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
    <HeatFormScreen
      title={() => t('measure.title')}
      keypadFields={keypadFields}
      form={MeasureForm}
    />
  );
}
